from datetime import timedelta

from sqlalchemy import func, update

from milepost.extensions import db
from milepost.sync.models import SyncAccount, SyncPosition
from tests.support.device import get_error
from tests.support.records import build_position, build_subscription, build_timestamp


def test_cursor_of_empty_account_finds_first_upload(device):
    cursor = device.pull()["cursor"]
    device.put_positions(build_position())

    assert device.pull(cursor)["positions"] == [build_position()]


def test_pull_without_changes_returns_same_cursor_and_no_rows(device):
    device.put_positions(build_position())
    cursor = device.pull()["cursor"]

    page = device.pull(cursor)

    assert (page["cursor"], page["positions"], page["hasMore"]) == (cursor, [], False)


def test_late_upload_of_old_record_appears_after_cursor(device):
    device.put_positions(build_position("recent", updatedAt=build_timestamp(1000)))
    cursor = device.pull()["cursor"]

    device.put_positions(build_position("old"))

    assert device.pull(cursor)["positions"] == [build_position("old")]


def test_resent_record_does_not_appear_after_cursor(device):
    device.put_positions(build_position())
    cursor = device.pull()["cursor"]

    device.put_positions(build_position())

    assert device.pull(cursor)["positions"] == []


def test_upload_after_database_clock_steps_back_appears_after_cursor(app, device):
    device.put_positions(build_position("before"))
    with app.app_context(), db.engine.begin() as connection:
        future_time = func.now() + timedelta(hours=1)
        connection.execute(update(SyncAccount).values(last_changed_at=future_time))
        connection.execute(update(SyncPosition).values(changed_at=future_time))
    cursor = device.pull()["cursor"]

    device.put_positions(build_position("after"))

    assert device.pull(cursor)["positions"] == [build_position("after")]


def test_page_boundary_inside_batch_returns_every_row_once(device):
    device.put_subscriptions(*map(build_subscription, range(300)))
    device.put_positions(*map(build_position, range(500)))
    device.put_positions(*map(build_position, range(500, 1000)))

    first = device.pull()
    second = device.pull(first["cursor"])

    assert (len(first["subscriptions"]), len(first["positions"])) == (300, 700)
    assert first["positions"] + second["positions"] == list(map(build_position, range(1000)))
    assert (first["hasMore"], second["hasMore"]) == (True, False)


def test_exactly_one_full_page_has_no_more(device):
    device.put_subscriptions(*map(build_subscription, range(500)))
    device.put_positions(*map(build_position, range(500)))

    assert device.pull()["hasMore"] is False


def test_malformed_cursor_returns_422_naming_since(device):
    assert list(device.pull("yesterday")["fields"]) == ["since"]


def test_pull_with_revoked_token_returns_401(device):
    device.put_positions(build_position())
    device.client.post("/auth/logout")

    assert get_error(device.client.get("/sync")) == (401, "invalid_token")


def test_pull_response_forbids_caching(device):
    assert device.client.get("/sync").cache_control.no_store
