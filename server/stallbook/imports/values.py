"""Parses the text of one cell. Every parser raises CellValueError rather than guess."""

import re
import unicodedata
from contextlib import suppress
from datetime import date, datetime
from decimal import Decimal

from stallbook.imports.errors import CellValueError
from stallbook.imports.schemas import ImportErrorCode
from stallbook.ledger import limits

# The accounting number format shows zero as a dash.
EMPTY_VALUE = re.compile(r"[-–—/]*|无")
SCIENTIFIC_NOTATION = re.compile(r"[0-9]([.,][0-9]+)?E[+-]?[0-9]+", re.IGNORECASE)
NUMERIC_PHONE = re.compile(r"(?P<digits>[0-9]{7,}|[0-9]{1,3}(,[0-9]{3})+)(\.0{1,2})?")

CURRENCY = re.compile(r"^(CN¥|¥|RMB|CNY|人民币)|(元整|元|块|¥|RMB|CNY|yuan)$", re.IGNORECASE)
NEGATIVE_AMOUNT = re.compile(r"[-−–][¥ ]*[0-9,.]+|[0-9,.]+-|\([¥ ]*[0-9,.]+\)")
AMOUNT = re.compile(r"\+?([0-9]+|[1-9][0-9]{0,2}([, ][0-9]{3})+)(\.[0-9]{0,2}0*)?|\.[0-9]{1,2}")
# 1.200 is 1200 where the point separates thousands.
POINT_GROUPED_AMOUNT = re.compile(r"\+?[1-9][0-9]{0,2}\.[0-9]{3}")
DIGITS_AND_SEPARATORS = re.compile(r"[0-9][0-9,. ]*")

MIN_YEAR = 1990
TIME_SUFFIX = re.compile(r"[ T][0-9]{1,2}:[0-9]{2}(:[0-9]{2}(\.[0-9]+)?)?( ?[AP]M)?$")
DATE_SEPARATORS = re.compile(r"[-/.,年月日号 ]+")
COMPACT_DATE = re.compile(r"^([0-9]{4})([0-9]{2})([0-9]{2})$")
DATE_FORMATS = ["%Y %m %d", "%d %m %Y", "%m %d %Y", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y"]
DATE_WITHOUT_FULL_YEAR = re.compile(r"[0-9]{1,2}( [0-9]{1,2}){1,2}")


def parse_name(text: str) -> str:
    if not text:
        raise CellValueError(ImportErrorCode.MISSING_NAME)
    _check_length(text, limits.MAX_NAME_LENGTH)
    return text


def parse_note(text: str) -> str | None:
    _check_length(text, limits.MAX_NOTE_LENGTH)
    return text or None


def parse_phone(text: str) -> str | None:
    phone = _normalize_value(text)
    if EMPTY_VALUE.fullmatch(phone):
        return None
    _reject_scientific_notation(phone)
    _check_length(phone, limits.MAX_NAME_LENGTH)
    number = NUMERIC_PHONE.fullmatch(phone)
    return number["digits"].replace(",", "") if number else phone


def parse_amount(text: str) -> int:
    """Parse yuan to fen; an empty cell is 0."""
    number = CURRENCY.sub("", _normalize_value(text)).strip()
    if EMPTY_VALUE.fullmatch(number):
        return 0
    _reject_scientific_notation(number)
    if NEGATIVE_AMOUNT.fullmatch(number):
        raise CellValueError(ImportErrorCode.NEGATIVE_AMOUNT)
    if not AMOUNT.fullmatch(number) or POINT_GROUPED_AMOUNT.fullmatch(number):
        if DIGITS_AND_SEPARATORS.fullmatch(number):
            raise CellValueError(ImportErrorCode.AMBIGUOUS_AMOUNT)
        raise CellValueError(ImportErrorCode.INVALID_AMOUNT)
    yuan = Decimal(number.replace(",", "").replace(" ", ""))
    if yuan > Decimal(limits.MAX_AMOUNT) / 100:
        raise CellValueError(ImportErrorCode.AMOUNT_TOO_LARGE)
    return int(yuan * 100)


def parse_date(text: str, today: date) -> date | None:
    value = _normalize_value(text)
    if EMPTY_VALUE.fullmatch(value):
        return None
    value = COMPACT_DATE.sub(r"\1 \2 \3", TIME_SUFFIX.sub("", value))
    value = DATE_SEPARATORS.sub(" ", value).strip()
    candidates = _find_date_candidates(value)
    if len(candidates) > 1 or DATE_WITHOUT_FULL_YEAR.fullmatch(value):
        raise CellValueError(ImportErrorCode.AMBIGUOUS_DATE)
    parsed_date = next(iter(candidates), None)
    if parsed_date is None or parsed_date.year < MIN_YEAR:
        raise CellValueError(ImportErrorCode.INVALID_DATE)
    if parsed_date > today:
        raise CellValueError(ImportErrorCode.FUTURE_DATE)
    return parsed_date


def _find_date_candidates(text: str) -> set[date]:
    candidates = set()
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            candidates.add(datetime.strptime(text, date_format).date())  # noqa: DTZ007
    return candidates


def _normalize_value(text: str) -> str:
    """Convert full-width characters, and remove the apostrophe that marks a cell as text."""
    return unicodedata.normalize("NFKC", text).removeprefix("'").strip()


def _reject_scientific_notation(text: str) -> None:
    """A spreadsheet drops digits when it saves a number as 1.38E+10."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellValueError(ImportErrorCode.SCIENTIFIC_NOTATION)


def _check_length(text: str, max_length: int) -> None:
    if len(text) > max_length:
        raise CellValueError(ImportErrorCode.TEXT_TOO_LONG)
