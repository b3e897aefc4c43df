"""Parametrizes tests from the JSON cases that the app's tests also read."""

import json
from pathlib import Path

import pytest

FIXTURE_DIRECTORY = Path(__file__).parents[2] / "test" / "fixtures"


def parametrize_cases(file_name, group_name):
    cases = json.loads((FIXTURE_DIRECTORY / file_name).read_text(encoding="utf-8"))[group_name]
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])
