from concurrent.futures import ThreadPoolExecutor

import gevent
import pytest

from milepost.auth import tokens
from milepost.sync import sockets as handshake
from tests.support.device import Device
from tests.support.records import build_position, build_subscription


@pytest.fixture
def connect_socket(app):
    sockets = []

    def connect(auth):
        sockets.append(app.extensions["socketio"].test_client(app, auth=auth))
        return sockets[-1]

    yield connect
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


def run_background_tasks():
    gevent.idle()


def receive_events(socket):
    run_background_tasks()
    return [(event["name"], event["args"]) for event in socket.get_received()]


def is_connected(socket):
    run_background_tasks()
    return socket.is_connected()


@pytest.mark.parametrize("auth", [None, {}, {"token": 5}, {"token": "a.b.c"}, "token"])
def test_handshake_without_valid_token_is_refused(connect_socket, auth):
    assert not is_connected(connect_socket(auth))


def test_handshake_with_revoked_token_is_refused(connect_socket, device):
    device.client.post("/auth/logout")

    assert not is_connected(connect_socket({"token": device.token}))


def test_each_upload_sends_payload_free_event_to_other_device(app, connect_socket, device):
    socket = connect_socket({"token": Device.log_in(app).token})

    device.put_positions(build_position())
    device.put_subscriptions(build_subscription())

    assert receive_events(socket) == [("sync_changed", [])] * 2


def test_upload_sends_no_event_to_uploading_device(connect_socket, device):
    socket = connect_socket({"token": device.token})

    device.put_positions(build_position())

    assert receive_events(socket) == []


def test_upload_sends_no_event_to_another_account(app, connect_socket, device):
    Device.log_in(app)
    socket = connect_socket({"token": Device.sign_up(app, "stranger@example.com").token})

    device.put_positions(build_position())

    assert receive_events(socket) == []


def test_upload_that_changes_nothing_sends_no_event(app, connect_socket, device):
    device.put_positions(build_position())
    socket = connect_socket({"token": Device.log_in(app).token})

    device.put_positions(build_position())

    assert receive_events(socket) == []


@pytest.mark.parametrize(
    ("method", "path", "expected_connections"),
    [
        ("POST", "/auth/logout", [False, True]),
        ("PUT", "/account/password", [True, False]),
        ("DELETE", "/account", [False, False]),
    ],
)
def test_revocation_closes_sockets_of_revoked_tokens(
    app, connect_socket, device, method, path, expected_connections
):
    sockets = [connect_socket({"token": each.token}) for each in (device, Device.log_in(app))]

    device.client.open(path, method=method, json={"password": "battery staple"})

    assert [is_connected(socket) for socket in sockets] == expected_connections


def test_login_beyond_token_limit_closes_socket_of_oldest_token(
    app, connect_socket, device, monkeypatch
):
    monkeypatch.setattr(tokens, "MAX_TOKENS_PER_USER", 1)
    socket = connect_socket({"token": device.token})

    Device.log_in(app)

    assert not is_connected(socket)


def test_logout_during_handshake_closes_socket(connect_socket, device, monkeypatch):
    def log_out():
        device.client.post("/auth/logout")
        run_background_tasks()

    def log_out_after_check(claims):
        tokens.reject_revoked_token(claims)
        with ThreadPoolExecutor() as executor:
            executor.submit(log_out).result()

    monkeypatch.setattr(handshake, "reject_revoked_token", log_out_after_check)

    socket = connect_socket({"token": device.token})

    assert not is_connected(socket)
