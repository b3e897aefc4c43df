from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from stallbook.auth.rate_limits import normalize_client_address
from tests.api_client import get_refusal


def count_concurrent_statuses(send_request, request_count):
    with ThreadPoolExecutor(10) as executor:
        responses = executor.map(send_request, range(request_count))
    return Counter(response.status_code for response in responses)


def test_resend_within_a_minute_names_the_remaining_time(auth, advance_clock):
    auth.obtain_code()
    advance_clock(seconds=20)

    response = auth.request_code()

    assert get_refusal(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "40"


def test_failed_delivery_does_not_start_the_resend_interval(auth):
    auth.sender.is_failing = True
    auth.request_code()

    auth.sender.is_failing = False

    assert auth.request_code().status_code == 204


def test_concurrent_requests_send_one_code(auth):
    assert count_concurrent_statuses(lambda _: auth.request_code(), 8) == {204: 1, 429: 7}


def test_contact_gets_ten_codes_per_hour(auth, advance_clock):
    for _ in range(10):
        auth.obtain_code()
        advance_clock(minutes=1)

    assert auth.request_code().headers["Retry-After"] == str(50 * 60)


def test_address_gets_sixty_codes_per_hour(auth):
    statuses = count_concurrent_statuses(
        lambda index: auth.request_code(f"{index}{auth.contact}"), 65
    )

    assert statuses == {204: 60, 429: 5}


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("2001:db8:0:1:aaaa:bbbb:cccc:dddd", "2001:db8:0:1::/64"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("192.0.2.7", "192.0.2.7"),
    ],
)
def test_client_address_is_an_ipv4_address_or_an_ipv6_network(host, expected):
    assert normalize_client_address(host) == expected


def test_limits_are_shared_between_servers(auth, create_http_client):
    auth.obtain_code()

    auth.http_client = create_http_client()

    assert auth.request_code().status_code == 429


def test_right_code_is_accepted_after_four_wrong_codes(auth):
    code = auth.obtain_code()

    auth.send_wrong_codes(4)

    assert auth.verify_code(code).status_code == 200


def test_right_code_is_refused_after_five_wrong_codes(auth):
    code = auth.obtain_code()

    auth.send_wrong_codes(5)

    assert get_refusal(auth.verify_code(code)) == (429, "rate_limited")


def test_only_five_concurrent_guesses_are_checked(auth):
    auth.obtain_code()

    assert count_concurrent_statuses(lambda _: auth.send_wrong_code(), 20) == {400: 5, 429: 15}


def test_resend_does_not_reset_the_failure_count(auth, advance_clock):
    auth.obtain_code()
    auth.send_wrong_codes(4)
    advance_clock(minutes=1)

    code = auth.obtain_code()
    auth.send_wrong_codes(1)

    assert auth.verify_code(code).status_code == 429


def test_resend_during_the_cooldown_names_the_remaining_time(auth, advance_clock):
    auth.obtain_code()
    auth.send_wrong_codes(5)

    advance_clock(minutes=14)

    assert auth.request_code().headers["Retry-After"] == "60"


def test_failure_count_restarts_after_the_cooldown(auth, advance_clock):
    auth.obtain_code()
    auth.send_wrong_codes(5)
    advance_clock(minutes=15)

    code = auth.obtain_code()
    auth.send_wrong_codes(4)

    assert auth.verify_code(code).status_code == 200


def test_sign_in_clears_the_failure_count(auth, advance_clock):
    first_code = auth.obtain_code()
    auth.send_wrong_codes(4)
    auth.verify_code(first_code)
    advance_clock(minutes=1)

    second_code = auth.obtain_code()
    auth.send_wrong_codes(4)

    assert auth.verify_code(second_code).status_code == 200
