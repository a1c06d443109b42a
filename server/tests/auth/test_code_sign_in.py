from datetime import timedelta
from unittest.mock import Mock
from urllib.parse import parse_qs, urlsplit

import pytest
from kombu.exceptions import OperationalError as BrokerError

from milepost.auth import codes
from milepost.auth.mail import send_queued_email
from tests.support.database import count_rows
from tests.support.device import EMAIL, PASSWORD, Device, extract_code, get_error
from tests.support.records import build_position


@pytest.fixture
def request_code(client, mailbox):
    def request(email=EMAIL):
        client.post("/auth/link-request", json={"email": email})
        return extract_code(mailbox[-1].subject)

    return request


def verify_code(client, code, **extra_fields):
    return client.post("/auth/link-verify", json={"email": EMAIL, "code": code, **extra_fields})


def submit_wrong_codes(client, code, attempt_count):
    wrong_code = "111111" if code == "000000" else "000000"
    for _ in range(attempt_count):
        verify_code(client, wrong_code)


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_link_request_returns_202_whether_or_not_account_exists(client, device, email):
    response = client.post("/auth/link-request", json={"email": email})

    assert (response.status_code, response.json) == (202, {})


def test_email_links_to_https_page_with_values_in_fragment(request_code, mailbox):
    code = request_code("first+tag@example.com")

    link = urlsplit(next(word for word in mailbox[0].body.split() if "://" in word))

    assert link[:4] == ("https", "milepost.example", "/sign-in", "")
    assert parse_qs(link.fragment) == {"email": ["first+tag@example.com"], "code": [code]}


def test_fetching_link_page_leaves_code_valid(client, request_code):
    code = request_code()

    with client.get("/sign-in") as page:
        assert "Open Milepost" in page.text
    assert verify_code(client, code).status_code == 200


def test_code_for_new_address_creates_confirmed_account(app, client, request_code):
    device = Device(app, verify_code(client, request_code()).json)

    assert device.client.get("/account").json == {
        "userId": device.user_id,
        "isEmailConfirmed": True,
        "hasPassword": False,
    }


def test_code_for_confirmed_address_signs_in_to_same_account(client, request_code):
    user_id = verify_code(client, request_code()).json["userId"]

    assert verify_code(client, request_code()).json["userId"] == user_id


def test_used_code_returns_400(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_code_of_another_address_returns_400(client, request_code):
    code = request_code("other@example.com")

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_expired_code_returns_400(client, request_code, monkeypatch):
    monkeypatch.setattr(codes, "CODE_LIFETIME", timedelta(0))

    assert get_error(verify_code(client, request_code())) == (400, "invalid_code")


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_correct_code_works_only_within_five_attempts(
    client, request_code, wrong_count, expected_status
):
    code = request_code()
    submit_wrong_codes(client, code, wrong_count)

    assert verify_code(client, code).status_code == expected_status


def test_link_request_while_broker_is_down_leaves_earlier_code_valid(
    client, request_code, monkeypatch
):
    code = request_code()
    monkeypatch.setattr(send_queued_email, "apply_async", Mock(side_effect=BrokerError))

    client.post("/auth/link-request", json={"email": EMAIL})

    assert verify_code(client, code).status_code == 200


def test_queued_task_holds_no_address_or_code(request_code, monkeypatch):
    apply_async = Mock(wraps=send_queued_email.apply_async)
    monkeypatch.setattr(send_queued_email, "apply_async", apply_async)

    code = request_code()

    assert [text for text in (EMAIL, code) if text in str(apply_async.call_args.args)] == []


def test_purge_deletes_only_expired_codes(app, request_code, monkeypatch):
    request_code("valid@example.com")
    monkeypatch.setattr(codes, "CODE_LIFETIME", timedelta(0))
    request_code("expired@example.com")

    app.extensions["celery"].signature(
        app.extensions["celery"].conf.beat_schedule["purge-expired-codes"]["task"]
    ).apply()

    assert count_rows(app) == {"sign_in_codes": 1}


def test_signup_code_entered_while_signed_in_confirms_address(app, mailbox):
    device = Device.sign_up(app)

    verify_code(device.client, extract_code(mailbox[0].subject))

    assert device.client.get("/account").json["isEmailConfirmed"] is True


def test_code_without_token_on_unconfirmed_account_returns_409(client, device, request_code):
    assert get_error(verify_code(client, request_code())) == (409, "account_unconfirmed")


def test_code_with_another_accounts_token_returns_409(app, device, request_code):
    stranger = Device.sign_up(app, "stranger@example.com")

    assert get_error(verify_code(stranger.client, request_code())) == (409, "account_unconfirmed")


def test_same_code_with_password_after_409_confirms_and_keeps_account(client, device, request_code):
    code = request_code()
    verify_code(client, code)

    session = verify_code(client, code, password=PASSWORD).json

    assert (session["userId"], session["isEmailConfirmed"]) == (device.user_id, True)


def test_code_with_wrong_password_returns_401_and_stays_valid(client, device, request_code):
    code = request_code()

    assert get_error(verify_code(client, code, password="wrong")) == (401, "invalid_credentials")
    assert verify_code(client, code, password=PASSWORD).status_code == 200


def test_reset_replaces_unconfirmed_account_with_empty_one(app, client, device, request_code):
    device.put_positions(build_position())

    verify_code(client, request_code(), resetAccount=True)

    assert not device.is_signed_in()
    assert count_rows(app) == {"users": 1, "auth_tokens": 1, "sync_accounts": 1}


def test_reset_with_wrong_code_keeps_account(client, device, request_code):
    verify_code(client, request_code("other@example.com"), resetAccount=True)

    assert device.is_signed_in()


def test_reset_keeps_confirmed_account(client, device, request_code):
    verify_code(device.client, request_code())

    assert verify_code(client, request_code(), resetAccount=True).json["userId"] == device.user_id


def test_reset_combined_with_password_returns_422(client):
    response = verify_code(client, "123456", password=PASSWORD, resetAccount=True)

    assert (response.status_code, list(response.json["fields"])) == (422, ["resetAccount"])
