from functools import partial

import pytest
from sqlalchemy import select

from tests.support.concurrency import run_concurrently
from tests.support.mailbox import reserve_port
from tests.support.responses import read_body, read_error, read_invalid_paths
from zebulab.models.accounts import OneTimeCode

EMAIL = "ana@example.com"


@pytest.fixture
def request_code(anonymous):
    return lambda email=EMAIL: anonymous.post("/auth/code/request", {"email": email})


@pytest.fixture
def verify_code(anonymous):
    return lambda code, email=EMAIL: anonymous.post(
        "/auth/code/verify", {"email": email, "code": code}
    )


@pytest.fixture
def code(request_code, mailbox):
    read_body(request_code())
    return mailbox.read_latest_code()


@pytest.fixture
def incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def register_user(anonymous, verify_code, code):
    body = {"displayName": "Ana Ruiz", "role": "client"} | read_body(verify_code(code))
    return lambda **overrides: anonymous.post("/auth/register", body | overrides)


def test_request_code_responds_identically_for_known_and_unknown_address(request_code, client):
    responses = [request_code(client.user["email"]), request_code()]

    assert [(item.status_code, item.content) for item in responses] == [(204, b"")] * 2


def test_request_code_with_smtp_down_is_503_for_all(request_code, client, settings, monkeypatch):
    with reserve_port() as port:
        monkeypatch.setattr(settings, "smtp_port", port)
        responses = [request_code(client.user["email"]), request_code()]

    assert [read_error(item) for item in responses] == [(503, "mail_unavailable")] * 2


@pytest.mark.parametrize(
    "email", ["o'brien@example.com", "ana+lab@example.com", "a@żółta.example.com"]
)
def test_request_code_for_unusual_address_sends_mail(request_code, verify_code, mailbox, email):
    read_body(request_code(email))

    assert verify_code(mailbox.read_latest_code(), email).status_code == 200


@pytest.mark.parametrize("email", ["ana", "ana@", "ana@example.com\nBcc: bo@example.com"])
def test_request_code_for_invalid_address_is_refused(request_code, email):
    assert read_invalid_paths(request_code(email)) == ["email"]


def test_request_code_stores_no_plain_code(code, database):
    code_hmac = database.fetch_value(select(OneTimeCode.code_hmac))

    assert len(code_hmac) == 32
    assert code.encode() not in code_hmac


def test_request_code_over_address_limit_is_429_until_window_ends(request_code, clock):
    status_codes = [request_code().status_code for _ in range(6)]
    clock.advance(minutes=15)

    assert status_codes == [204] * 5 + [429]
    assert request_code().status_code == 204


def test_request_code_over_ip_limit_is_429(request_code, settings, monkeypatch):
    monkeypatch.setattr(settings, "code_requests_per_ip", 2)

    status_codes = [request_code(f"user{index}@example.com").status_code for index in range(3)]

    assert status_codes == [204, 204, 429]


def test_verify_code_ignores_case_and_spaces_of_address(request_code, verify_code, mailbox, lab):
    request_code(f" {lab.user['email'].upper()} ")

    result = read_body(verify_code(mailbox.read_latest_code(), lab.user["email"].title()))

    assert result["session"]["user"] == lab.user


def test_verify_code_that_is_incorrect_is_400(verify_code, incorrect_code):
    assert read_error(verify_code(incorrect_code)) == (400, "code_incorrect")


def test_verify_code_of_another_address_is_refused(verify_code, code):
    assert verify_code(code, "bo@example.com").status_code == 400


@pytest.mark.parametrize(("seconds", "expected_status_code"), [(599, 200), (600, 400)])
def test_verify_code_expires_after_ten_minutes(
    verify_code, code, clock, seconds, expected_status_code
):
    clock.advance(seconds=seconds)

    assert verify_code(code).status_code == expected_status_code


def test_verify_code_concurrently_succeeds_once(verify_code, code):
    responses = run_concurrently(*[partial(verify_code, code)] * 4)

    assert sorted(item.status_code for item in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("failure_count", "expected_status_code"), [(4, 200), (5, 400)])
def test_verify_code_allows_five_attempts(
    verify_code, code, incorrect_code, failure_count, expected_status_code
):
    run_concurrently(*[partial(verify_code, incorrect_code)] * failure_count)

    assert verify_code(code).status_code == expected_status_code


@pytest.mark.parametrize("limit_name", ["code_attempts_per_address", "code_attempts_per_ip"])
def test_verify_code_over_limit_is_429(
    verify_code, code, incorrect_code, settings, monkeypatch, limit_name
):
    monkeypatch.setattr(settings, limit_name, 1)
    verify_code(incorrect_code)

    assert read_error(verify_code(code)) == (429, "rate_limited")


@pytest.mark.parametrize("role", ["client", "vet"])
def test_register_user_with_customer_role(register_user, role):
    user = read_body(register_user(role=role))["user"]

    assert (user["email"], user["role"], user["business"]) == (EMAIL, role, None)


def test_register_user_with_lab_role_is_refused(register_user):
    assert read_invalid_paths(register_user(role="lab")) == ["role"]


def test_register_user_again_cannot_change_role(register_user):
    read_body(register_user(role="client"))

    assert read_error(register_user(role="vet")) == (409, "account_exists")


def test_register_user_with_expired_token_is_refused(register_user, clock):
    clock.advance(minutes=30)

    assert read_error(register_user()) == (400, "registration_expired")


def test_register_user_with_session_token_is_refused(register_user, client):
    assert register_user(registrationToken=client.token).status_code == 400
