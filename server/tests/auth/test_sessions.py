from uuid import UUID, uuid4

from pydantic import SecretStr

from stallbook.auth.access_tokens import encode_access_token
from tests.api_client import get_refusal, parse_success

INVALID_TOKEN = (401, "invalid_token")


def test_access_token_authorizes_requests(auth):
    assert parse_success(auth.list_businesses(auth.sign_in()["accessToken"])) == []


def test_access_token_expires_after_fifteen_minutes(auth, advance_clock):
    session = auth.sign_in()

    advance_clock(minutes=15)

    assert get_refusal(auth.list_businesses(session["accessToken"])) == INVALID_TOKEN


def test_access_token_signed_with_another_secret_is_refused(auth, settings):
    other_settings = settings.model_copy(update={"jwt_secret": SecretStr(uuid4().hex)})

    response = auth.list_businesses(encode_access_token(other_settings, uuid4()))

    assert get_refusal(response) == INVALID_TOKEN


def test_refresh_issues_a_valid_access_token(auth, advance_clock):
    refresh_token = auth.sign_in()["refreshToken"]
    advance_clock(hours=1)

    session = parse_success(auth.refresh_session(refresh_token))

    assert auth.list_businesses(session["accessToken"]).status_code == 200


def test_lost_refresh_response_does_not_sign_out(auth):
    session = auth.sign_in()

    auth.refresh_session(session["refreshToken"])

    assert parse_success(auth.refresh_session(session["refreshToken"]))["user"] == session["user"]


def test_unused_refresh_token_expires_after_ninety_days(auth, advance_clock):
    refresh_token = auth.sign_in()["refreshToken"]

    advance_clock(days=90)

    assert get_refusal(auth.refresh_session(refresh_token)) == INVALID_TOKEN


def test_refresh_extends_the_refresh_token(auth, advance_clock):
    refresh_token = auth.sign_in()["refreshToken"]
    advance_clock(days=89)
    auth.refresh_session(refresh_token)

    advance_clock(days=89)

    assert auth.refresh_session(refresh_token).status_code == 200


def test_refresh_token_is_not_an_access_token(auth):
    assert get_refusal(auth.list_businesses(auth.sign_in()["refreshToken"])) == INVALID_TOKEN


def test_access_token_is_not_a_refresh_token(auth):
    assert get_refusal(auth.refresh_session(auth.sign_in()["accessToken"])) == INVALID_TOKEN


def test_sign_out_revokes_the_refresh_token(auth):
    refresh_token = auth.sign_in()["refreshToken"]

    auth.sign_out(refresh_token)

    assert get_refusal(auth.refresh_session(refresh_token)) == INVALID_TOKEN


def test_sign_out_keeps_the_session_of_another_device(auth, advance_clock):
    first_token = auth.sign_in()["refreshToken"]
    advance_clock(minutes=1)
    second_token = auth.sign_in()["refreshToken"]

    auth.sign_out(first_token)

    assert auth.refresh_session(second_token).status_code == 200


def test_sign_out_with_an_invalid_token_succeeds(auth):
    assert auth.sign_out("not-a-token").status_code == 204


def test_push_token_is_registered_for_the_caller(api, gateways):
    response = api.post("/push-tokens", {"token": "device-token"})

    assert response.status_code == 204
    assert (UUID(api.user_id), "device-token") in gateways.push_gateway.registrations
