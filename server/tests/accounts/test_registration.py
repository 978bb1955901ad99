from typing import get_args

import pytest

from tests.accounts.builders import PASSWORD
from vieiro.accounts.mail_texts import MAIL_TEXTS
from vieiro.schemas import Language

EMAIL = "sabela@example.com"
NEW_PASSWORD = "a-new-password"


def verify_code(client, code, password=PASSWORD, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code, "password": password})


def reset_password(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=body)


def log_in(client, email, password):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_mailed_code_creates_a_pilgrim_who_can_sign_in(client, request_code):
    verify_code(client, request_code("/auth/register", EMAIL))
    account = log_in(client, EMAIL, PASSWORD).json()["account"]
    assert (account["email"], account["role"]) == (EMAIL, "pilgrim")


def test_mail_is_in_the_requested_language(client, read_mails):
    client.post("/auth/register", json={"email": EMAIL, "language": "de"})
    assert read_mails()[0].subject[6:] == " ist dein Vieiro-Code"


def test_every_language_has_mail_texts():
    assert set(MAIL_TEXTS) == set(get_args(Language))


@pytest.mark.parametrize("path", ["/auth/register", "/auth/forgot-password"])
def test_response_is_the_same_for_known_and_unknown_addresses(client, pilgrim, path):
    responses = [client.post(path, json={"email": email}) for email in (pilgrim.email, EMAIL)]
    assert [(item.status_code, item.content) for item in responses] == [(204, b""), (204, b"")]


def test_registering_a_known_address_mails_a_reminder_without_a_code(client, pilgrim, read_mails):
    client.post("/auth/register", json={"email": pilgrim.email, "language": "en"})
    assert [mail.subject for mail in read_mails()] == ["You already have a Vieiro account"]


def test_code_expires_after_15_minutes(client, request_code, clock):
    code = request_code("/auth/register", EMAIL)
    clock.advance(minutes=15)
    assert verify_code(client, code).json()["code"] == "invalid_code"


def test_code_works_once(client, request_code, pilgrim):
    code = request_code("/auth/forgot-password", pilgrim.email)
    assert [reset_password(client, pilgrim.email, code).status_code for _ in range(2)] == [200, 422]


def test_code_works_only_for_its_address(client, request_code):
    code = request_code("/auth/register", EMAIL)
    assert verify_code(client, code, email="other@example.com").status_code == 422


def test_wrong_codes_are_throttled_even_when_the_right_one_follows(client, request_code):
    code = request_code("/auth/register", EMAIL)
    wrong_code = "000000" if code != "000000" else "000001"
    statuses = [verify_code(client, wrong_code).status_code for _ in range(20)]
    assert [*statuses, verify_code(client, code).status_code] == [422] * 10 + [429] * 11


def test_mails_to_one_address_are_limited(client):
    responses = [client.post("/auth/register", json={"email": EMAIL}) for _ in range(6)]
    assert [response.status_code for response in responses] == [204] * 5 + [429]


@pytest.mark.parametrize(
    ("password", "message"),
    [
        ("ñ" * 37, "password has 74 bytes; the limit is 72"),
        ("short", "at least 8 characters"),
        ("with-\x00-inside", "U+0000"),
    ],
)
def test_invalid_password_is_refused_with_its_cause(client, password, message):
    assert message in verify_code(client, "123456", password).json()["detail"]


def test_address_with_a_line_break_is_refused(client):
    body = {"email": "sabela@example.com\r\nBcc: other@example.com"}
    assert client.post("/auth/register", json=body).status_code == 422


def test_reset_replaces_the_password(client, request_code, pilgrim):
    reset_password(client, pilgrim.email, request_code("/auth/forgot-password", pilgrim.email))
    responses = [log_in(client, pilgrim.email, password) for password in (PASSWORD, NEW_PASSWORD)]
    assert [response.status_code for response in responses] == [401, 200]


def test_reset_ends_the_earlier_sessions(client, request_code, pilgrim):
    reset_password(client, pilgrim.email, request_code("/auth/forgot-password", pilgrim.email))
    assert client.get("/account", headers=pilgrim.headers).json()["code"] == "session_ended"
