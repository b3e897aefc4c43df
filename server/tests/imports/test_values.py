from datetime import date

import pytest

from stallbook.imports.errors import CellValueError
from stallbook.imports.values import parse_amount, parse_date, parse_name, parse_note, parse_phone
from tests.imports.import_files import TODAY


@pytest.mark.parametrize(
    "text",
    [
        "1200.5",
        "1200.500",
        "¥1,200.50",
        "￥ 1200.50",
        "RMB 1 200.50",
        "1200.50元",
        "１，２００．５０",
        "'1200.50",
    ],
)
def test_amount_spellings(text):
    assert parse_amount(text) == 120_050


@pytest.mark.parametrize("text", ["", "0", "0.00", "-", "¥ -", "无"])
def test_empty_amount_is_zero(text):
    assert parse_amount(text) == 0


def test_largest_amount_is_accepted():
    assert parse_amount("9,999,999.99") == 999_999_999


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1.234", "ambiguous_amount"),
        ("1.200", "ambiguous_amount"),
        ("1,23", "ambiguous_amount"),
        ("1.200,50", "ambiguous_amount"),
        ("-50", "negative_amount"),
        ("-¥50", "negative_amount"),
        ("¥-50.00", "negative_amount"),
        ("(50.00)", "negative_amount"),
        ("1.2E+03", "scientific_notation"),
        ("10000000", "amount_too_large"),
        ("1.2万", "invalid_amount"),
        ("$50", "invalid_amount"),
        ("NaN", "invalid_amount"),
    ],
)
def test_unusable_amount_is_an_error(text, expected_code):
    with pytest.raises(CellValueError, match=expected_code):
        parse_amount(text)


@pytest.mark.parametrize(
    "text",
    [
        "2027-01-05",
        "2027/1/5",
        "2027年1月5日",
        "2027.1.5",
        "20270105",
        "２０２７／１／５",
        "2027/1/5 5:42",
        "2027-01-05T00:00:00",
        "5-Jan-2027",
        "January 5, 2027",
    ],
)
def test_date_spellings(text):
    assert parse_date(text, TODAY) == date(2027, 1, 5)


@pytest.mark.parametrize("text", ["28/12/2026", "12/28/2026"])
def test_year_last_date_with_one_valid_reading_is_accepted(text):
    assert parse_date(text, TODAY) == date(2026, 12, 28)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("01/02/2027", "ambiguous_date"),
        ("26/1/5", "ambiguous_date"),
        ("1月5日", "ambiguous_date"),
        ("2026-02-30", "invalid_date"),
        ("2026.12", "invalid_date"),
        ("1905-07-18", "invalid_date"),
        ("46384", "invalid_date"),
        ("2027-01-09", "future_date"),
    ],
)
def test_unusable_date_is_an_error(text, expected_code):
    with pytest.raises(CellValueError, match=expected_code):
        parse_date(text, TODAY)


@pytest.mark.parametrize(
    "text", ["１３９００００００１２", "'13900000012", "13900000012.00", "13,900,000,012"]
)
def test_phone_spellings(text):
    assert parse_phone(text) == "13900000012"


def test_landline_keeps_its_leading_zero_and_hyphen():
    assert parse_phone("0536-8812345") == "0536-8812345"


def test_phone_in_scientific_notation_is_an_error():
    with pytest.raises(CellValueError, match="scientific_notation"):
        parse_phone("1.39E+10")


@pytest.mark.parametrize(
    ("parse_text", "length"), [(parse_name, 41), (parse_phone, 41), (parse_note, 201)]
)
def test_text_over_its_limit_is_an_error(parse_text, length):
    with pytest.raises(CellValueError, match="text_too_long"):
        parse_text("1" * length)
