import subprocess
from hashlib import sha256

import pytest
from sqlalchemy import func, select

from milepost.extensions import db
from milepost.sync.models import SyncPosition, SyncSubscription
from tests.support.database import format_libpq_url
from tests.support.device import EMAIL, PASSWORD, Device
from tests.support.records import build_position, build_subscription, build_timestamp


@pytest.fixture
def stranger(app):
    return Device.sign_up(app, "stranger@example.com")


def dump_database(database_url, *options):
    command = ["pg_dump", "--data-only", *options, format_libpq_url(database_url)]
    return subprocess.run(command, capture_output=True, check=True, text=True).stdout


def select_distinct(app, column):
    with app.app_context():
        return set(db.session.scalars(select(column)))


def test_token_reads_nothing_from_another_account(device, stranger):
    device.put_positions(build_position())
    device.put_subscriptions(build_subscription())

    page = stranger.pull()

    assert (page["positions"], page["subscriptions"]) == ([], [])


def test_upload_of_same_keys_leaves_another_account_unchanged(device, stranger):
    device.put_positions(build_position())
    device.put_subscriptions(build_subscription())

    stranger.put_positions(build_position(updatedAt=build_timestamp(1)))
    stranger.put_subscriptions(build_subscription(updatedAt=build_timestamp(1)))

    page = device.pull()
    assert page["positions"] == [build_position()]
    assert page["subscriptions"] == [build_subscription()]


def test_deletion_leaves_another_account_unchanged(device, stranger):
    device.put_positions(build_position())

    stranger.client.delete("/account")

    assert device.pull()["positions"] == [build_position()]


def test_dump_holds_no_address_credential_url_or_key(device, database_url):
    position, subscription = build_position(), build_subscription()
    device.put_positions(position)
    device.put_subscriptions(subscription)
    secrets = [
        EMAIL,
        sha256(EMAIL.encode()).hexdigest(),
        PASSWORD,
        device.token,
        "publisher.example",
        subscription["feedKey"],
        position["episodeKey"],
    ]

    dump = dump_database(database_url)

    assert f"\t{position['positionSec']}\t" in dump
    assert [secret for secret in secrets if secret in dump or secret.encode().hex() in dump] == []


def test_dump_of_sync_tables_holds_no_user_id(device, database_url):
    device.put_positions(build_position())

    dump = dump_database(database_url, "--table=sync_*")

    assert device.user_id.replace("-", "") not in dump.replace("-", "")


def test_one_episode_has_different_stored_keys_in_two_accounts(app, device, stranger):
    device.put_positions(build_position())
    stranger.put_positions(build_position())

    assert len(select_distinct(app, SyncPosition.episode_key)) == 2


def test_feed_urls_of_different_lengths_have_equal_stored_lengths(app, device):
    device.put_subscriptions(build_subscription("a"), build_subscription("a" * 60))

    assert len(select_distinct(app, func.length(SyncSubscription.feed_url))) == 1
