import re

import pytest
import requests

from tests.support.processes import CeleryWorker, Gunicorn, wait_until
from tests.support.records import build_position
from tests.support.remote_device import TIMEOUT_SECONDS, build_email, post_json

pytestmark = pytest.mark.services


@pytest.fixture(scope="module")
def worker(environment):
    with CeleryWorker(environment) as process:
        yield process


def test_code_emailed_by_one_instance_signs_in_on_the_other(servers, worker, smtp):
    email = build_email()
    post_json(f"{servers[0].url}/auth/link-request", email=email)

    code = smtp.handler.wait_for_code(email)
    response = post_json(f"{servers[1].url}/auth/link-verify", email=email, code=code)

    assert (response.status_code, response.json()["isEmailConfirmed"]) == (200, True)


def test_email_deferred_by_smtp_server_is_retried(servers, worker, smtp):
    email = build_email()
    smtp.handler.addresses_to_defer_once.add(email)

    post_json(f"{servers[0].url}/auth/link-request", email=email)

    assert smtp.handler.wait_for_code(email).isdigit()


def test_write_to_one_instance_reaches_socket_on_the_other(devices):
    with devices[1].open_socket() as events:
        devices[0].put_positions(build_position())

        assert events.get(timeout=TIMEOUT_SECONDS) == "sync_changed"


def test_write_right_after_a_live_update_also_reaches_the_socket(devices):
    with devices[1].open_socket() as events:
        for episode in range(10):
            devices[0].put_positions(build_position(episode))

            assert events.get(timeout=TIMEOUT_SECONDS) == "sync_changed"


def test_deletion_on_one_instance_closes_socket_on_the_other(devices):
    with devices[1].open_socket() as events:
        devices[0].request("DELETE", "/account")

        assert events.get(timeout=TIMEOUT_SECONDS) == "disconnect"


def test_logs_hold_no_query_address_code_or_token(servers, worker, smtp, devices):
    email = build_email()
    smtp.handler.addresses_to_defer_once.add(email)
    post_json(f"{servers[0].url}/auth/link-request", email=email)
    code = smtp.handler.wait_for_code(email)
    devices[0].request("GET", "/search", params={"q": "privatequery"})
    wait_until(lambda: "GET /search" in servers[0].read_log())

    log = servers[0].read_log() + worker.read_log()

    assert [text for text in ("privatequery", email, devices[0].token) if text in log] == []
    assert not re.search(rf"(?<![\w.]){code}\b", log)


def test_ip_limit_is_shared_by_instances_and_uses_the_address_that_the_proxy_appends(environment):
    limited_environment = {**environment, "AUTH_IP_RATE_LIMIT": "1/day"}

    def request_link(server, forwarded_for):
        return requests.post(
            f"{server.url}/auth/link-request",
            json={"email": build_email()},
            headers={"X-Forwarded-For": forwarded_for},
            timeout=TIMEOUT_SECONDS,
        ).status_code

    with Gunicorn(limited_environment) as first, Gunicorn(limited_environment) as second:
        assert request_link(first, "192.0.2.1") == 202
        assert request_link(second, "192.0.2.9, 192.0.2.1") == 429
        assert request_link(second, "192.0.2.2") == 202
