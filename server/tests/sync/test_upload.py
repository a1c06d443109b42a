from datetime import UTC, datetime, timedelta

import pytest

from milepost.timestamps import format_timestamp
from tests.support.device import Device, get_error
from tests.support.records import build_key, build_position, build_subscription, build_timestamp

LATER = build_timestamp(0.001)

ordered_positions = pytest.mark.parametrize(
    ("lesser", "greater"),
    [
        (build_position(played=True), build_position(updatedAt=LATER, positionSec=1)),
        (build_position(), build_position(played=True, positionSec=1)),
        (build_position(positionSec=1), build_position(positionSec=2)),
    ],
    ids=["updatedAt", "played", "positionSec"],
)
ordered_subscriptions = pytest.mark.parametrize(
    ("lesser", "greater"),
    [
        (build_subscription(), build_subscription(updatedAt=LATER, subscribed=False)),
        (build_subscription(subscribed=False), build_subscription()),
        (build_subscription(), build_subscription(updatedAt=LATER, feedUrl="https://é.example/")),
    ],
    ids=["updatedAt", "subscribed", "moved feed"],
)
either_order = pytest.mark.parametrize("step", [1, -1], ids=["ascending", "descending"])


def build_future_timestamp(seconds):
    return format_timestamp(datetime.now(UTC) + timedelta(seconds=seconds))


@ordered_positions
@either_order
def test_greater_position_wins_across_requests(device, lesser, greater, step):
    for position in [lesser, greater][::step]:
        device.put_positions(position)

    assert device.pull()["positions"] == [greater]


@ordered_positions
@either_order
def test_greater_position_wins_within_batch(device, lesser, greater, step):
    device.put_positions(*[lesser, greater][::step])

    assert device.pull()["positions"] == [greater]


@ordered_subscriptions
@either_order
def test_greater_subscription_wins_across_requests(device, lesser, greater, step):
    for subscription in [lesser, greater][::step]:
        device.put_subscriptions(subscription)

    assert device.pull()["subscriptions"] == [greater]


@ordered_subscriptions
@either_order
def test_greater_subscription_wins_within_batch(device, lesser, greater, step):
    device.put_subscriptions(*[lesser, greater][::step])

    assert device.pull()["subscriptions"] == [greater]


def test_timestamp_with_offset_and_microseconds_is_stored_as_utc_milliseconds(device):
    device.put_positions(build_position(updatedAt="2024-01-01T23:00:00.123456+23:00"))

    assert device.pull()["positions"][0]["updatedAt"] == "2024-01-01T00:00:00.123Z"


def test_empty_batch_returns_server_time(device):
    assert list(device.put_positions().json) == ["serverTime"]


def test_timestamp_within_clock_skew_is_accepted(device):
    position = build_position(updatedAt=build_future_timestamp(59))

    assert device.put_positions(position).status_code == 200


def test_timestamp_beyond_clock_skew_returns_409_with_server_time(device):
    position = build_position(updatedAt=build_future_timestamp(120))

    response = device.put_positions(build_position("valid"), position)

    assert get_error(response) == (409, "timestamp_in_future")
    assert list(response.json["fields"]) == ["1.updatedAt"]
    assert response.json["serverTime"] < position["updatedAt"]


@pytest.mark.parametrize("overrides", [{"updatedAt": "2999-01-01T00:00:00Z"}, {"played": None}])
def test_batch_with_one_rejected_record_stores_nothing(device, overrides):
    device.put_positions(build_position("valid"), build_position(**overrides))

    assert device.pull()["positions"] == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("episodeKey", build_key("episode").upper()),
        ("episodeKey", build_key("episode") + "\n"),
        ("episodeKey", 5),
        ("positionSec", -1),
        ("positionSec", 1.5),
        ("positionSec", 2**31),
        ("positionSec", "5"),
        ("positionSec", True),
        ("played", "true"),
        ("updatedAt", "2024-01-01T00:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+10:00"),
        ("updatedAt", 1704067200),
    ],
)
def test_invalid_position_field_returns_422_naming_it(device, field, value):
    response = device.put_positions(build_position("valid"), build_position(**{field: value}))

    assert (response.status_code, list(response.json["fields"])) == (422, [f"1.{field}"])


@pytest.mark.parametrize("feed_url", ["", "file:///feed.xml", "https://a.example/" + "x" * 4096])
def test_invalid_feed_url_returns_422_naming_it(device, feed_url):
    response = device.put_subscriptions(build_subscription(feedUrl=feed_url))

    assert (response.status_code, list(response.json["fields"])) == (422, ["0.feedUrl"])


def test_batch_of_501_returns_422(device):
    response = device.put_positions(*map(build_position, range(501)))

    assert response.json["fields"] == {"body": ["Must have at most 500 records."]}


def test_batch_beyond_position_limit_is_rejected_whole(app, device, monkeypatch):
    monkeypatch.setitem(app.config, "MAX_POSITIONS_PER_ACCOUNT", 2)
    device.put_positions(build_position(1))

    response = device.put_positions(build_position(2), build_position(3))

    assert get_error(response) == (422, "account_limit_reached")
    assert device.pull()["positions"] == [build_position(1)]


def test_batch_beyond_subscription_limit_returns_422(app, device, monkeypatch):
    monkeypatch.setitem(app.config, "MAX_SUBSCRIPTIONS_PER_ACCOUNT", 1)

    response = device.put_subscriptions(build_subscription(1), build_subscription(2))

    assert get_error(response) == (422, "account_limit_reached")


def test_account_at_position_limit_can_update_stored_position(app, device, monkeypatch):
    monkeypatch.setitem(app.config, "MAX_POSITIONS_PER_ACCOUNT", 1)
    device.put_positions(build_position())

    assert device.put_positions(build_position(updatedAt=LATER)).status_code == 200


def test_upload_with_revoked_token_returns_401_and_stores_nothing(app, device):
    other_device = Device.log_in(app)
    device.client.post("/auth/logout")

    assert get_error(device.put_positions(build_position())) == (401, "invalid_token")
    assert other_device.pull()["positions"] == []
