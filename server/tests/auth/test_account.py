from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from milepost.auth import accounts, tokens
from milepost.auth.passwords import verify_password
from tests.support.database import count_rows
from tests.support.device import EMAIL, PASSWORD, Device, extract_code, get_error
from tests.support.records import build_position, build_subscription

NEW_PASSWORD = "battery staple"


@pytest.fixture
def stale_device(app, monkeypatch):
    """A device that signed in longer ago than RECENT_SIGN_IN_PERIOD."""
    with monkeypatch.context() as patch:
        patch.setattr(tokens, "RECENT_SIGN_IN_PERIOD", timedelta(seconds=-1))
        return Device.sign_up(app)


def change_password(device):
    return device.client.put("/account/password", json={"password": NEW_PASSWORD})


def get_login_status(client, password):
    return client.post("/auth/login", json={"email": EMAIL, "password": password}).status_code


def test_password_change_replaces_password(client, device):
    change_password(device)

    assert get_login_status(client, PASSWORD) == 401
    assert get_login_status(client, NEW_PASSWORD) == 200


def test_password_change_revokes_only_other_tokens(app, device):
    other_device = Device.log_in(app)

    change_password(device)

    assert (device.is_signed_in(), other_device.is_signed_in()) == (True, False)


def test_password_change_without_recent_sign_in_returns_403(stale_device):
    assert get_error(change_password(stale_device)) == (403, "recent_sign_in_required")


def test_password_change_after_entering_code_succeeds(app, mailbox, stale_device):
    body = {"email": EMAIL, "code": extract_code(mailbox[0].subject)}
    renewed_device = Device(app, stale_device.client.post("/auth/link-verify", json=body).json)

    assert change_password(renewed_device).status_code == 200


def test_deletion_leaves_no_row_in_any_table(app, device):
    device.put_positions(build_position())
    device.put_subscriptions(build_subscription())

    response = device.client.delete("/account")

    assert (response.status_code, count_rows(app)) == (200, {})


def test_login_after_deletion_returns_401(client, device):
    device.client.delete("/account")

    assert get_login_status(client, PASSWORD) == 401


def test_repeated_deletion_returns_200(device):
    device.client.delete("/account")

    assert device.client.delete("/account").status_code == 200


def test_repeated_deletion_keeps_new_account_with_same_email(app, device):
    device.client.delete("/account")
    new_device = Device.sign_up(app)

    device.client.delete("/account")

    assert new_device.is_signed_in()


def test_deletion_with_revoked_token_returns_401_and_keeps_account(app, device):
    other_device = Device.log_in(app)
    device.client.post("/auth/logout")

    assert get_error(device.client.delete("/account")) == (401, "invalid_token")
    assert other_device.is_signed_in()


def test_login_overtaken_by_password_change_returns_401(client, device, monkeypatch):
    def verify_during_change(*arguments):
        with ThreadPoolExecutor() as executor:
            executor.submit(change_password, device).result()
        return verify_password(*arguments)

    monkeypatch.setattr(accounts, "verify_password", verify_during_change)

    assert get_login_status(client, PASSWORD) == 401
