from unittest.mock import Mock

import pytest
from flask_jwt_extended import create_access_token

from milepost.auth import passwords, tokens
from tests.support.device import EMAIL, PASSWORD, Device, get_error


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_signup_returns_token_of_unconfirmed_account(device):
    assert device.client.get("/account").json == {
        "userId": device.user_id,
        "isEmailConfirmed": False,
        "hasPassword": True,
    }


def test_signup_with_registered_email_returns_409(client, device):
    response = client.post("/auth/signup", json={"email": EMAIL, "password": "other password"})

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "no-at-sign"),
        ("email", "a@example.com\r\nBcc: b@example.com"),
        ("email", "a" * 250 + "@example.com"),
        ("email", "zoë@example.com"),
        ("email", None),
        ("password", "7 chars"),
        ("password", "x" * 257),
    ],
)
def test_signup_with_invalid_field_returns_422_naming_it(client, field, value):
    body = {"email": EMAIL, "password": PASSWORD, field: value}

    response = client.post("/auth/signup", json=body)

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_login_with_other_letter_case_and_spaces_finds_account(client, device):
    assert log_in(client, email=f" {EMAIL.upper()} ").json["userId"] == device.user_id


def test_login_with_wrong_password_returns_401(client, device):
    assert get_error(log_in(client, password="wrong password")) == (401, "invalid_credentials")


def test_login_with_unknown_email_returns_401(client):
    assert get_error(log_in(client)) == (401, "invalid_credentials")


def test_login_with_unknown_email_still_verifies_one_hash(client, monkeypatch):
    hasher = Mock(wraps=passwords._hasher)
    monkeypatch.setattr(passwords, "_hasher", hasher)

    log_in(client)

    assert hasher.verify.call_count == 1


def test_login_beyond_token_limit_revokes_oldest_token(app, device, monkeypatch):
    monkeypatch.setattr(tokens, "MAX_TOKENS_PER_USER", 2)

    devices = [device, Device.log_in(app), Device.log_in(app)]

    assert [each.is_signed_in() for each in devices] == [False, True, True]


def test_logout_revokes_only_its_token(app, device):
    other_device = Device.log_in(app)

    device.client.post("/auth/logout")

    assert (device.is_signed_in(), other_device.is_signed_in()) == (False, True)


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_header_returns_401(client, header):
    response = client.get("/sync", headers={"Authorization": header})

    assert get_error(response) == (401, "invalid_token")


def test_token_signed_with_another_secret_returns_401(app, client, device, monkeypatch):
    with app.app_context(), monkeypatch.context() as patch:
        token_id = tokens.decode_claims(device.token).token_id
        patch.setitem(app.config, "JWT_SECRET_KEY", "another-jwt-secret-key-of-32-characters")
        token = create_access_token(device.user_id, additional_claims={"jti": str(token_id)})

    response = client.get("/sync", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "invalid_token")
