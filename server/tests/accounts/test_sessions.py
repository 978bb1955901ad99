import dataclasses

import jwt
import pytest
from fastapi.testclient import TestClient

from tests.accounts.builders import PASSWORD, create_signed_in_user
from tests.fakes import FakeCache
from vieiro.accounts.models import UserRow
from vieiro.app import create_app


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_account(client, access_token):
    return client.get("/account", headers={"Authorization": f"Bearer {access_token}"})


def change_password(client, user, current_password):
    body = {"currentPassword": current_password, "newPassword": "a-new-password"}
    return client.put("/account/password", json=body, headers=user.headers)


def test_login_ignores_case_and_spaces_in_the_address(client, pilgrim):
    access_token = log_in(client, " Uxia@Example.com ").json()["accessToken"]
    assert get_account(client, access_token).json()["email"] == "uxia@example.com"


def test_wrong_password_and_unknown_address_get_the_same_response(client, pilgrim):
    responses = [log_in(client, email, "wrong") for email in (pilgrim.email, "no@example.com")]
    assert [(item.status_code, item.json()) for item in responses] == [
        (401, {"code": "invalid_credentials", "detail": "email or password is wrong"})
    ] * 2


def test_60_pilgrims_sign_in_from_one_client_address(client, services, settings):
    users = [
        create_signed_in_user(services, settings, f"pilgrim{index}@example.com")
        for index in range(60)
    ]
    assert {log_in(client, user.email).status_code for user in users} == {200}


def test_wrong_passwords_throttle_only_their_account(client, pilgrim, other_pilgrim):
    statuses = [log_in(client, pilgrim.email, "wrong").status_code for _ in range(20)]
    statuses.append(log_in(client, other_pilgrim.email).status_code)
    assert statuses == [401] * 10 + [429] * 10 + [200]


def test_throttle_ends_after_15_minutes(client, pilgrim, clock):
    for _ in range(11):
        log_in(client, pilgrim.email, "wrong")
    clock.advance(minutes=15)
    assert log_in(client, pilgrim.email).status_code == 200


def test_access_token_expires_after_30_minutes(client, pilgrim, clock):
    clock.advance(minutes=30)
    assert get_account(client, pilgrim.access_token).json()["code"] == "token_expired"


def test_refresh_token_is_not_an_access_token(client, pilgrim):
    assert get_account(client, pilgrim.refresh_token).json()["code"] == "invalid_token"


@pytest.mark.parametrize(
    ("key", "algorithm"), [(None, "none"), (jwt.Key.load("another-key" * 4, "HS256"), "HS256")]
)
def test_token_without_the_server_signature_is_refused(client, pilgrim, key, algorithm):
    claims = jwt.decode(pilgrim.access_token, options={"verify_signature": False})
    assert get_account(client, jwt.encode(claims, key, algorithm)).status_code == 401


def test_refresh_gives_a_working_access_token(client, pilgrim, clock):
    clock.advance(days=30)
    access_token = refresh_tokens(client, pilgrim.refresh_token).json()["accessToken"]
    assert get_account(client, access_token).status_code == 200


def test_refresh_can_be_repeated_when_its_response_is_lost(client, pilgrim, clock):
    refresh_tokens(client, pilgrim.refresh_token)
    clock.advance(hours=6)
    assert refresh_tokens(client, pilgrim.refresh_token).status_code == 200


def test_replaying_a_replaced_refresh_token_ends_the_session(client, pilgrim):
    access_token = refresh_tokens(client, pilgrim.refresh_token).json()["accessToken"]
    get_account(client, access_token)
    responses = [refresh_tokens(client, pilgrim.refresh_token), get_account(client, access_token)]
    assert [response.json()["code"] for response in responses] == ["session_ended"] * 2


def test_session_expires_after_180_idle_days(client, pilgrim, clock):
    clock.advance(days=180)
    assert refresh_tokens(client, pilgrim.refresh_token).status_code == 401


def test_logout_stops_both_tokens(client, pilgrim):
    client.post("/auth/logout", json={"refreshToken": pilgrim.refresh_token})
    responses = [
        get_account(client, pilgrim.access_token),
        refresh_tokens(client, pilgrim.refresh_token),
    ]
    assert [response.status_code for response in responses] == [401, 401]


def test_password_change_ends_only_the_other_sessions(client, pilgrim):
    other_token = log_in(client, pilgrim.email).json()["accessToken"]
    change_password(client, pilgrim, PASSWORD)
    responses = [get_account(client, token) for token in (pilgrim.access_token, other_token)]
    assert [response.status_code for response in responses] == [200, 401]


def test_password_change_needs_the_current_password(client, pilgrim):
    response = change_password(client, pilgrim, "wrong")
    assert (response.status_code, response.json()["code"]) == (422, "invalid_credentials")


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/login", rb'{"email": "\ud83d@example.com", "password": "x"}'),
        ("/auth/login", rb'{"email": "a\u0000@example.com", "password": "x"}'),
        ("/auth/login", rb'{"email": "a@example.com", "password": "\ud83d"}'),
        ("/auth/login", rb'{"email": "a@example.com", "password": "\u0000"}'),
        ("/auth/register", rb'{"email": "a@example.com", "language": "xx"}'),
        ("/auth/verify", rb'{"email": "a@example.com", "password": "12345678", "code": 1}'),
        ("/auth/refresh", rb'{"refreshToken": "\ud83d"}'),
        ("/auth/refresh", rb'{"refreshToken": "\u00f1.\u00f1.\u00f1"}'),
        ("/auth/logout", rb'{"refreshToken": ""}'),
    ],
)
def test_invalid_request_is_refused_in_the_error_schema(client, path, body):
    response = client.post(path, content=body, headers={"Content-Type": "application/json"})
    assert response.json()["code"] in ("invalid_input", "invalid_token")


def test_login_fails_if_the_password_changes_while_it_is_checked(
    settings, services, clock, pilgrim
):
    class PasswordChangingCache(FakeCache):
        """The attempts are reset right after a correct password."""

        def delete(self, key):
            with services.database.begin_transaction() as session:
                session.get(UserRow, pilgrim.id).password_hash = "changed"

    app = create_app(settings, dataclasses.replace(services, cache=PasswordChangingCache(clock)))
    assert log_in(TestClient(app), pilgrim.email).status_code == 401
