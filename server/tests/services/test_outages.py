import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from functools import partial
from threading import Event
from uuid import uuid4

import pytest
import requests

from tests.support.processes import Gunicorn, wait_until
from tests.support.records import build_position
from tests.support.remote_device import TIMEOUT_SECONDS, RemoteDevice, build_email, post_json

pytestmark = pytest.mark.services

WRITER_COUNT = 4


@contextmanager
def stop_temporarily(process):
    process.kill()
    try:
        yield
    finally:
        process.start()


@contextmanager
def suspend_temporarily(process):
    process.popen.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        process.popen.send_signal(signal.SIGCONT)


@contextmanager
def upload_continuously(device):
    """Yield a growing list of the episode keys whose upload was acknowledged."""
    acknowledged_keys, stop_event = [], Event()

    def upload():
        while not stop_event.wait(0.005):
            positions = [build_position(uuid4()) for _ in range(5)]
            with suppress(requests.RequestException):
                if device.put_positions(*positions).ok:
                    acknowledged_keys.extend(position["episodeKey"] for position in positions)

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(upload) for _ in range(WRITER_COUNT)]
        try:
            yield acknowledged_keys
        finally:
            stop_event.set()
    for writer in writers:
        writer.result()


def wait_for_more_uploads(acknowledged_keys):
    expected_count = len(acknowledged_keys) + 200
    wait_until(lambda: len(acknowledged_keys) >= expected_count)


@pytest.mark.parametrize("name", ["server", "postgres", "redis"])
def test_acknowledged_writes_survive_crash_under_load(devices, servers, postgres, redis, name):
    process = {"server": servers[0], "postgres": postgres, "redis": redis}[name]

    with upload_continuously(devices[0]) as acknowledged_keys:
        wait_for_more_uploads(acknowledged_keys)
        process.kill()
        process.start()
        wait_for_more_uploads(acknowledged_keys)

    positions, _ = devices[1].pull_all()
    assert set(acknowledged_keys) <= {position["episodeKey"] for position in positions}


@pytest.mark.parametrize("path", ["/health", "/sync"])
def test_request_while_postgres_is_down_returns_503(devices, postgres, path):
    with stop_temporarily(postgres):
        response = devices[0].request("GET", path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_first_request_after_postgres_restart_succeeds(devices, postgres):
    postgres.kill()
    postgres.start()

    assert devices[0].put_positions(build_position()).status_code == 200


def test_signup_login_and_sync_work_while_redis_is_down(servers, redis):
    email = build_email()

    with stop_temporarily(redis):
        RemoteDevice.sign_up(servers[0].url, email).put_positions(build_position())
        positions, _ = RemoteDevice.log_in(servers[1].url, email).pull_all()

    assert positions == [build_position()]


def test_concurrent_searches_succeed_when_redis_stops_answering(environment, redis):
    with Gunicorn(environment) as server, suspend_temporarily(redis):
        device = RemoteDevice(server.url, token=None)
        with ThreadPoolExecutor(3) as executor:
            responses = executor.map(partial(device.request, "GET"), ["/search?q=history"] * 3)

    assert [response.status_code for response in responses] == [200] * 3


def test_link_request_while_redis_is_down_returns_503(servers, redis):
    with stop_temporarily(redis):
        response = post_json(f"{servers[0].url}/auth/link-request", email=build_email())

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_socket_is_told_to_pull_while_redis_is_down(devices, redis):
    with devices[1].open_socket() as events, stop_temporarily(redis):
        assert events.get(timeout=TIMEOUT_SECONDS) == "sync_changed"


def test_socket_is_told_to_pull_again_when_redis_returns(devices, redis):
    with devices[1].open_socket() as events:
        with stop_temporarily(redis):
            events.get(timeout=TIMEOUT_SECONDS)

        assert events.get(timeout=TIMEOUT_SECONDS) == "sync_changed"
