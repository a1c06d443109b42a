"""Requests that Flask's test client cannot reproduce."""

import pytest
import requests

from tests.support.remote_device import TIMEOUT_SECONDS

pytestmark = pytest.mark.services


def test_chunked_body_over_4_mib_returns_413(servers):
    response = requests.post(
        f"{servers[0].url}/auth/login",
        data=iter([b"{}", b" " * 4 * 1024 * 1024]),
        headers={"Content-Type": "application/json"},
        timeout=TIMEOUT_SECONDS,
    )

    assert response.status_code == 413


def test_websocket_upgrade_without_required_headers_returns_400(servers):
    response = requests.get(
        f"{servers[0].url}/socket.io/?EIO=4&transport=websocket",
        headers={"Connection": "Upgrade", "Upgrade": "websocket"},
        timeout=TIMEOUT_SECONDS,
    )

    assert response.status_code == 400
