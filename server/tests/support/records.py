"""Builders for sync records as the API exchanges them."""

from datetime import UTC, datetime, timedelta
from hashlib import sha256

from milepost.timestamps import format_timestamp

BASE_TIME = datetime(2024, 1, 1, tzinfo=UTC)


def build_key(name):
    return sha256(str(name).encode()).hexdigest()


def build_timestamp(seconds_after_base):
    return format_timestamp(BASE_TIME + timedelta(seconds=seconds_after_base))


def build_position(episode="episode", **overrides):
    return {
        "episodeKey": build_key(episode),
        "positionSec": 750,
        "played": False,
        "updatedAt": build_timestamp(0),
        **overrides,
    }


def build_subscription(feed="feed", **overrides):
    return {
        "feedKey": build_key(feed),
        "feedUrl": f"https://publisher.example/{feed}.xml",
        "subscribed": True,
        "updatedAt": build_timestamp(0),
        **overrides,
    }
