import pytest

from milepost.sync import pull
from tests.support.device import get_error


def put_body(device, body, content_type="application/json"):
    return device.client.put("/sync/positions", data=body, content_type=content_type)


@pytest.mark.parametrize(
    "body",
    [b"", b"[{", b"\xff\xfe", b'["\\ud800"]', b"[" * 100_000, b"[NaN]"],
    ids=["empty", "truncated", "not UTF-8", "lone surrogate", "deep nesting", "NaN"],
)
def test_malformed_json_returns_400(device, body):
    assert get_error(put_body(device, body)) == (400, "bad_request")


@pytest.mark.parametrize("body", ["{}", "null", "5", '"text"', "[5]", "[null]"])
def test_json_of_wrong_type_returns_422(device, body):
    assert get_error(put_body(device, body)) == (422, "validation_failed")


def test_body_over_4_mib_returns_413(device):
    assert get_error(put_body(device, b" " * (4 * 1024 * 1024 + 1))) == (413, "body_too_large")


def test_body_that_is_not_json_returns_415(device):
    assert get_error(put_body(device, "[]", "text/plain")) == (415, "unsupported_media_type")


def test_unknown_path_returns_404(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_returns_405_with_allow_header(client):
    response = client.post("/sync")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.allow


def test_unexpected_exception_returns_500_without_its_text(device, monkeypatch):
    def fail(*arguments):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(pull, "read_page", fail)

    response = device.client.get("/sync")

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
