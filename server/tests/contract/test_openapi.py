import json

from tests.contract.operations import OPENAPI, OPERATIONS
from tests.servers import run_module


def test_export_needs_no_settings():
    assert json.loads(run_module(["stallbook.export_openapi"], {}).stdout) == OPENAPI


def test_default_validation_schema_is_absent():
    assert "HTTPValidationError" not in OPENAPI["components"]["schemas"]


def test_operation_ids_are_unique():
    assert len({str(operation) for operation in OPERATIONS}) == len(OPERATIONS)


def test_parameter_names_are_not_snake_case():
    names = {parameter["name"] for operation in OPERATIONS for parameter in operation.parameters}

    assert [name for name in names if "_" in name] == []
