"""A signed-in API client over real HTTP and WebSocket connections."""

from contextlib import contextmanager
from queue import Queue
from uuid import uuid4

import requests
import socketio

from tests.support.device import PASSWORD

TIMEOUT_SECONDS = 30


def build_email():
    return f"{uuid4().hex}@example.com"


def post_json(url, **body):
    return requests.post(url, json=body, timeout=TIMEOUT_SECONDS)


class RemoteDevice:
    def __init__(self, server_url, token):
        self.server_url = server_url
        self.token = token

    @classmethod
    def sign_up(cls, server_url, email):
        response = post_json(f"{server_url}/auth/signup", email=email, password=PASSWORD)
        return cls(server_url, response.json()["token"])

    @classmethod
    def log_in(cls, server_url, email):
        response = post_json(f"{server_url}/auth/login", email=email, password=PASSWORD)
        return cls(server_url, response.json()["token"])

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def request(self, method, path, **options):
        return requests.request(
            method, self.server_url + path, headers=self.headers, timeout=TIMEOUT_SECONDS, **options
        )

    def put_positions(self, *positions):
        return self.request("PUT", "/sync/positions", json=positions)

    def pull_all(self, cursor=None):
        """Return every position after `cursor`, and the new cursor."""
        positions, has_more = [], True
        while has_more:
            page = self.request("GET", "/sync", params={"since": cursor}).json()
            positions += page["positions"]
            cursor, has_more = page["cursor"], page["hasMore"]
        return positions, cursor

    @contextmanager
    def open_socket(self):
        """Yield a queue of the names of the socket's events, including "disconnect"."""
        events = Queue()
        client = socketio.Client(reconnection=False, handle_sigint=False)
        client.on("sync_changed", lambda: events.put("sync_changed"))
        client.on("disconnect", lambda reason: events.put("disconnect"))
        client.connect(
            self.server_url,
            auth={"token": self.token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        try:
            yield events
        finally:
            client.disconnect()
