"""Merges uploaded batches into the sync tables."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from operator import itemgetter
from typing import Any

from flask import current_app
from sqlalchemy import TextClause, text, update
from sqlalchemy.orm import InstrumentedAttribute

from milepost.auth.tokens import Claims, list_token_ids
from milepost.errors import ApiError, ErrorCode
from milepost.extensions import db
from milepost.keys import derive_user_key
from milepost.sync.cipher import RecordCipher
from milepost.sync.live_updates import notify_devices
from milepost.sync.models import SyncAccount
from milepost.timestamps import format_timestamp

Record = dict[str, Any]

MAX_CLOCK_SKEW = timedelta(seconds=60)

# The UPDATE locks the account until commit and reserves one microsecond of changed_at per record.
# xmax is 0 in a row that the upsert inserted.
MERGE_TEMPLATE = """
    WITH account AS (
        UPDATE sync_accounts
        SET last_changed_at = greatest(last_changed_at, clock_timestamp())
            + :record_count * interval '1 microsecond'
        WHERE user_key = :user_key
        RETURNING user_key, last_changed_at
    ), written AS ({upsert} RETURNING xmax = 0 AS is_inserted)
    SELECT (SELECT count(*) FROM written) AS written_count,
           (SELECT count(*) FROM written WHERE is_inserted) AS inserted_count
    FROM account
"""

UPSERT_SUBSCRIPTIONS = """
    INSERT INTO sync_subscriptions AS stored
        (user_key, feed_key, feed_url, subscribed, updated_at, changed_at)
    SELECT user_key, feed_key, feed_url, subscribed, date_trunc('milliseconds', updated_at),
           last_changed_at - (:record_count - number) * interval '1 microsecond'
    FROM account, unnest(
        CAST(:feed_keys AS bytea[]), CAST(:feed_urls AS bytea[]),
        CAST(:subscribed AS boolean[]), CAST(:updated_at AS timestamptz[])
    ) WITH ORDINALITY AS batch (feed_key, feed_url, subscribed, updated_at, number)
    ON CONFLICT (user_key, feed_key) DO UPDATE
    SET feed_url = excluded.feed_url, subscribed = excluded.subscribed,
        updated_at = excluded.updated_at, changed_at = excluded.changed_at
    WHERE (excluded.updated_at, excluded.subscribed) > (stored.updated_at, stored.subscribed)
"""

UPSERT_POSITIONS = """
    INSERT INTO sync_positions AS stored
        (user_key, episode_key, position_sec, played, updated_at, changed_at)
    SELECT user_key, episode_key, position_sec, played, date_trunc('milliseconds', updated_at),
           last_changed_at - (:record_count - number) * interval '1 microsecond'
    FROM account, unnest(
        CAST(:episode_keys AS bytea[]), CAST(:position_sec AS integer[]),
        CAST(:played AS boolean[]), CAST(:updated_at AS timestamptz[])
    ) WITH ORDINALITY AS batch (episode_key, position_sec, played, updated_at, number)
    ON CONFLICT (user_key, episode_key) DO UPDATE
    SET position_sec = excluded.position_sec, played = excluded.played,
        updated_at = excluded.updated_at, changed_at = excluded.changed_at
    WHERE (excluded.updated_at, excluded.played, excluded.position_sec)
        > (stored.updated_at, stored.played, stored.position_sec)
"""


@dataclass(frozen=True)
class RecordKind:
    name: str
    merge_statement: TextClause
    count_column: InstrumentedAttribute[int]
    limit_setting: str


SUBSCRIPTIONS = RecordKind(
    "subscriptions",
    text(MERGE_TEMPLATE.format(upsert=UPSERT_SUBSCRIPTIONS)),
    SyncAccount.subscription_count,
    "MAX_SUBSCRIPTIONS_PER_ACCOUNT",
)
POSITIONS = RecordKind(
    "positions",
    text(MERGE_TEMPLATE.format(upsert=UPSERT_POSITIONS)),
    SyncAccount.position_count,
    "MAX_POSITIONS_PER_ACCOUNT",
)


def upload_subscriptions(claims: Claims, batch: list[Record]) -> None:
    _reject_future_timestamps(batch)
    records = _keep_greatest(batch, "feed_key", order=("updated_at", "subscribed"))
    user_key = derive_user_key(claims.user_id)
    cipher = RecordCipher(user_key)
    columns = {
        "feed_keys": [cipher.encrypt_key(r["feed_key"]) for r in records],
        "feed_urls": [cipher.encrypt_feed_url(r["feed_url"], r["feed_key"]) for r in records],
        "subscribed": [r["subscribed"] for r in records],
        "updated_at": [r["updated_at"] for r in records],
    }
    _merge(SUBSCRIPTIONS, claims, user_key, len(records), columns)


def upload_positions(claims: Claims, batch: list[Record]) -> None:
    _reject_future_timestamps(batch)
    records = _keep_greatest(batch, "episode_key", order=("updated_at", "played", "position_sec"))
    user_key = derive_user_key(claims.user_id)
    cipher = RecordCipher(user_key)
    columns = {
        "episode_keys": [cipher.encrypt_key(r["episode_key"]) for r in records],
        "position_sec": [r["position_sec"] for r in records],
        "played": [r["played"] for r in records],
        "updated_at": [r["updated_at"] for r in records],
    }
    _merge(POSITIONS, claims, user_key, len(records), columns)


def _reject_future_timestamps(batch: list[Record]) -> None:
    now = datetime.now(UTC)
    limit = now + MAX_CLOCK_SKEW
    field_errors = {
        f"{index}.updatedAt": ["Must be at most 60 seconds after serverTime."]
        for index, record in enumerate(batch)
        if record["updated_at"] > limit
    }
    if field_errors:
        raise ApiError(
            ErrorCode.TIMESTAMP_IN_FUTURE,
            field_errors=field_errors,
            server_time=format_timestamp(now),
        )


def _keep_greatest(batch: list[Record], key: str, *, order: tuple[str, ...]) -> list[Record]:
    """Reduce repeated keys to their greatest record: an upsert cannot touch a row twice."""
    return list({record[key]: record for record in sorted(batch, key=itemgetter(*order))}.values())


def _merge(
    kind: RecordKind, claims: Claims, user_key: bytes, record_count: int, columns: dict[str, Any]
) -> None:
    parameters = {"user_key": user_key, "record_count": record_count, **columns}
    result = db.session.execute(kind.merge_statement, parameters).first()
    if result is None:
        raise ApiError(ErrorCode.INVALID_TOKEN)
    if result.inserted_count:
        _add_to_row_count(kind, user_key, result.inserted_count)
    token_ids = list_token_ids(claims.user_id)
    db.session.commit()
    if result.written_count:
        notify_devices([token_id for token_id in token_ids if token_id != claims.token_id])


def _add_to_row_count(kind: RecordKind, user_key: bytes, inserted_count: int) -> None:
    row_count = db.session.execute(
        update(SyncAccount)
        .where(SyncAccount.user_key == user_key)
        .values({kind.count_column: kind.count_column + inserted_count})
        .returning(kind.count_column)
    ).scalar_one()
    limit = current_app.config[kind.limit_setting]
    if row_count > limit:
        raise ApiError(
            ErrorCode.ACCOUNT_LIMIT_REACHED,
            field_errors={kind.name: [f"An account holds at most {limit} {kind.name}."]},
        )
