import pytest

from stallbook.auth.contacts import derive_display_name, normalize_contact


@pytest.mark.parametrize(
    "text",
    [
        "138 0013 8000",
        "+86 138-0013-8000",
        "8613800138000",
        "(0086) 13800138000",
        "＋８６　１３８００１３８０００",
        "\u202d138 0013 8000\u202c",
    ],
)
def test_mainland_number_is_normalized_to_e164(text):
    assert normalize_contact(text) == "+8613800138000"


def test_foreign_number_keeps_its_country_code():
    assert normalize_contact("+1 (202) 555-0123") == "+12025550123"


@pytest.mark.parametrize("text", [" Owner@Example.COM ", "ｏｗｎｅｒ＠example。com"])
def test_email_address_is_normalized_to_lower_case_ascii(text):
    assert normalize_contact(text) == "owner@example.com"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "1380013800",
        "+86138001380000",
        "老王",
        "owner@",
        "owner@example",
        "a@example.com,b@example.com",
        "a@example.com\r\nBcc: b@example.com",
    ],
)
def test_invalid_contact_is_refused(text):
    with pytest.raises(ValueError, match="contact is not a valid"):
        normalize_contact(text)


@pytest.mark.parametrize(
    ("contact", "expected"),
    [
        ("owner@example.com", "owner"),
        ("+8613800138000", "13800138000"),
        ("a" * 60 + "@example.com", "a" * 40),
    ],
)
def test_display_name_is_derived_from_contact(contact, expected):
    assert derive_display_name(contact) == expected
