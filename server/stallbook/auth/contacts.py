"""A contact is an e-mail address in lower case or a phone number in E.164."""

import re
import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator

from stallbook.ledger.limits import MAX_NAME_LENGTH
from stallbook.schemas import constrain_length

MAX_CONTACT_LENGTH = 254
DEFAULT_COUNTRY_CODE = "+86"

# Numbers copied from a phone's address book carry invisible direction marks.
PHONE_SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]")
MAINLAND_MOBILE_NUMBER = re.compile(r"(?:\+86|0086|86)?(1[3-9][0-9]{9})")
INTERNATIONAL_NUMBER = re.compile(r"(?:\+|00)(?!86)([1-9][0-9]{6,14})")


def is_email_address(contact: str) -> bool:
    return "@" in contact


def normalize_contact(text: str) -> str:
    # NFKC maps the full-width characters of a Chinese keyboard to ASCII.
    contact = unicodedata.normalize("NFKC", text).strip()
    return _normalize_email(contact) if is_email_address(contact) else _normalize_phone(contact)


def derive_display_name(contact: str) -> str:
    return contact.partition("@")[0].removeprefix(DEFAULT_COUNTRY_CODE)[:MAX_NAME_LENGTH]


def _normalize_email(text: str) -> str:
    try:
        # test_environment admits the .test domain, which a staging mail server uses.
        address = validate_email(
            text, allow_smtputf8=False, check_deliverability=False, test_environment=True
        )
    except EmailNotValidError as error:
        raise ValueError("contact is not a valid e-mail address") from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


def _normalize_phone(text: str) -> str:
    number = PHONE_SEPARATORS.sub("", text)
    if match := MAINLAND_MOBILE_NUMBER.fullmatch(number):
        return f"{DEFAULT_COUNTRY_CODE}{match[1]}"
    if match := INTERNATIONAL_NUMBER.fullmatch(number):
        return f"+{match[1]}"
    raise ValueError("contact is not a valid mobile phone number")


Contact = Annotated[str, constrain_length(1, MAX_CONTACT_LENGTH), AfterValidator(normalize_contact)]
