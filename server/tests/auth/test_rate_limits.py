import pytest

from tests.support.device import EMAIL, PASSWORD, get_error


def post(client, path, *, email=EMAIL, ip_address="192.0.2.1"):
    body = {"email": email, "password": PASSWORD, "code": "123456"}
    return client.post(path, json=body, environ_base={"REMOTE_ADDR": ip_address})


def test_ip_limit_counts_requests_across_routes_and_addresses(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "AUTH_IP_RATE_LIMIT", "1/hour")
    post(client, "/auth/link-request", email="other@example.com")

    assert get_error(post(client, "/auth/login")) == (429, "rate_limited")


def test_ip_limit_does_not_affect_another_ip(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "AUTH_IP_RATE_LIMIT", "1/hour")
    post(client, "/auth/link-request")

    assert post(client, "/auth/link-request", ip_address="192.0.2.2").status_code == 202


def test_address_limit_counts_logins_across_ips_and_letter_case(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "AUTH_ADDRESS_RATE_LIMIT", "1/hour")
    post(client, "/auth/login", email=EMAIL.upper(), ip_address="192.0.2.2")

    assert post(client, "/auth/login").status_code == 429


def test_exhausted_login_limit_still_allows_code_attempts(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "AUTH_ADDRESS_RATE_LIMIT", "1/hour")
    post(client, "/auth/login")

    assert get_error(post(client, "/auth/link-verify")) == (400, "invalid_code")


def test_mail_limit_counts_signups_and_link_requests(app, client, mailbox, monkeypatch):
    monkeypatch.setitem(app.config, "MAIL_ADDRESS_RATE_LIMIT", "1/hour")
    post(client, "/auth/signup", ip_address="192.0.2.2")

    assert (post(client, "/auth/link-request").status_code, len(mailbox)) == (429, 1)


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 202),
    ],
    ids=["one /64 network", "two /64 networks", "IPv4-mapped"],
)
def test_ip_limit_counts_an_ipv6_network_as_one_client(
    app, client, monkeypatch, first_ip, second_ip, expected_status
):
    monkeypatch.setitem(app.config, "AUTH_IP_RATE_LIMIT", "1/hour")
    post(client, "/auth/link-request", ip_address=first_ip)

    assert post(client, "/auth/link-request", ip_address=second_ip).status_code == expected_status
