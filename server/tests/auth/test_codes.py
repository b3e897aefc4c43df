import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

from passlib.hash import pbkdf2_sha256
from sqlalchemy import select

from stallbook.models import sign_in_codes
from tests.api_client import get_refusal


def test_code_has_six_digits(auth):
    assert re.fullmatch(r"[0-9]{6}", auth.obtain_code())


def test_code_is_stored_as_a_hash(auth, sync_engine):
    code = auth.obtain_code()

    with sync_engine.connect() as connection:
        code_hash = connection.scalar(
            select(sign_in_codes.c.code_hash).where(sign_in_codes.c.contact == auth.contact)
        )

    assert pbkdf2_sha256.verify(code, code_hash)


def test_right_code_signs_the_contact_in(auth):
    assert auth.sign_in()["user"]["contact"] == auth.contact


def test_code_may_be_typed_in_full_width_digits(auth):
    code = auth.obtain_code().translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    assert auth.verify_code(code).status_code == 200


def test_two_spellings_of_a_contact_are_one_user(auth, advance_clock):
    first_user = auth.sign_in()["user"]
    advance_clock(minutes=1)

    auth.contact = auth.contact.upper()

    assert auth.sign_in()["user"] == first_user


def test_wrong_code_is_refused(auth):
    auth.obtain_code()

    assert get_refusal(auth.send_wrong_code()) == (400, "invalid_code")


def test_code_of_another_contact_is_refused(auth):
    code = auth.obtain_code()

    auth.contact = f"other-{auth.contact}"

    assert get_refusal(auth.verify_code(code)) == (400, "invalid_code")


def test_code_is_valid_for_five_minutes(auth, advance_clock):
    code = auth.obtain_code()

    advance_clock(minutes=4, seconds=59)

    assert auth.verify_code(code).status_code == 200


def test_expired_code_is_refused(auth, advance_clock):
    code = auth.obtain_code()

    advance_clock(minutes=5)

    assert get_refusal(auth.verify_code(code)) == (400, "invalid_code")


def test_code_is_accepted_once_among_concurrent_requests(auth):
    code = auth.obtain_code()

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(auth.verify_code, [code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_resend_invalidates_the_previous_code(auth, advance_clock):
    previous_code = auth.obtain_code()
    advance_clock(minutes=1)

    auth.obtain_code()

    assert get_refusal(auth.verify_code(previous_code)) == (400, "invalid_code")


def test_phone_number_gets_its_code_by_sms(http_client, gateways):
    http_client.post("/auth/request-code", json={"contact": "138 0013 8000"})

    assert gateways.sms_sender.find_latest_code().contact == "+8613800138000"


def test_phone_sign_in_is_refused_without_an_sms_sender(create_http_client, gateways):
    http_client = create_http_client(replace(gateways, sms_sender=None))

    response = http_client.post("/auth/request-code", json={"contact": "13800138001"})

    assert get_refusal(response) == (503, "sms_not_configured")


def test_invalid_contact_fails_validation(auth):
    assert get_refusal(auth.request_code("12345")) == (422, "validation_failed")


def test_failed_delivery_is_reported(auth):
    auth.sender.is_failing = True

    assert get_refusal(auth.request_code()) == (502, "code_delivery_failed")


def test_failed_resend_keeps_the_previous_code_valid(auth, advance_clock):
    code = auth.obtain_code()
    advance_clock(minutes=1)
    auth.sender.is_failing = True

    auth.request_code()

    assert auth.verify_code(code).status_code == 200
