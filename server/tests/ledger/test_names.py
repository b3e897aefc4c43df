from stallbook.ledger.names import add_numeric_suffix, normalize_name
from tests.shared_cases import parametrize_cases


@parametrize_cases("arithmetic.json", "normalizedNames")
def test_name_normalization(case):
    assert normalize_name(case["text"]) == case["expectedText"]


def test_numeric_suffix_keeps_name_within_length_limit():
    assert add_numeric_suffix("王" * 40, 12) == "王" * 37 + " 12"
