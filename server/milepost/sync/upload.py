"""Merges uploaded batches into the sync tables."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from operator import itemgetter
from typing import Any

import orjson
from flask import current_app
from sqlalchemy import Connection, TextClause, text, update
from sqlalchemy.orm import InstrumentedAttribute

from milepost.auth.tokens import Claims
from milepost.errors import ApiError, ErrorCode
from milepost.extensions import db
from milepost.sync.cipher import RecordCipher, get_record_cipher
from milepost.sync.live_updates import notify_devices
from milepost.sync.models import SyncAccount
from milepost.timestamps import format_timestamp

Record = dict[str, Any]

MAX_CLOCK_SKEW = timedelta(seconds=60)

# The UPDATE locks the account until commit and reserves one microsecond of changed_at per record.
# A revoked token or a deleted account gives no row. xmax is 0 in a row that the upsert inserted.
MERGE_TEMPLATE = """
    WITH account AS (
        UPDATE sync_accounts
        SET last_changed_at = greatest(last_changed_at, clock_timestamp())
            + :record_count * interval '1 microsecond'
        WHERE user_key = :user_key AND EXISTS (SELECT FROM auth_tokens WHERE id = :token_id)
        RETURNING user_key, last_changed_at - :record_count * interval '1 microsecond' AS start
    ), written AS ({upsert} RETURNING xmax = 0 AS is_inserted)
    SELECT (SELECT count(*) FROM written) AS written_count,
           (SELECT count(*) FROM written WHERE is_inserted) AS inserted_count,
           ARRAY(SELECT id FROM auth_tokens WHERE user_id = :user_id AND id <> :token_id)
               AS other_token_ids
    FROM account
"""

UPSERT_SUBSCRIPTIONS = """
    INSERT INTO sync_subscriptions AS stored
        (user_key, feed_key, feed_url, subscribed, updated_at, changed_at)
    SELECT user_key, decode(feed_key, 'hex'), decode(feed_url, 'hex'), subscribed, updated_at,
           start + row_number() OVER () * interval '1 microsecond'
    FROM account, json_to_recordset(CAST(:records AS json))
        AS batch (feed_key text, feed_url text, subscribed boolean, updated_at timestamptz)
    ON CONFLICT (user_key, feed_key) DO UPDATE
    SET feed_url = excluded.feed_url, subscribed = excluded.subscribed,
        updated_at = excluded.updated_at, changed_at = excluded.changed_at
    WHERE (excluded.updated_at, excluded.subscribed) > (stored.updated_at, stored.subscribed)
"""

UPSERT_POSITIONS = """
    INSERT INTO sync_positions AS stored
        (user_key, episode_key, position_sec, played, updated_at, changed_at)
    SELECT user_key, decode(episode_key, 'hex'), position_sec, played, updated_at,
           start + row_number() OVER () * interval '1 microsecond'
    FROM account, json_to_recordset(CAST(:records AS json))
        AS batch (episode_key text, position_sec integer, played boolean, updated_at timestamptz)
    ON CONFLICT (user_key, episode_key) DO UPDATE
    SET position_sec = excluded.position_sec, played = excluded.played,
        updated_at = excluded.updated_at, changed_at = excluded.changed_at
    WHERE (excluded.updated_at, excluded.played, excluded.position_sec)
        > (stored.updated_at, stored.played, stored.position_sec)
"""


@dataclass(frozen=True)
class RecordKind:
    name: str
    key_field: str
    order_fields: tuple[str, ...]
    encrypt_record: Callable[[RecordCipher, Record], Record]
    merge_statement: TextClause
    count_column: InstrumentedAttribute[int]
    limit_setting: str


def _encrypt_subscription(cipher: RecordCipher, record: Record) -> Record:
    return {
        **record,
        "feed_key": cipher.encrypt_key(record["feed_key"]).hex(),
        "feed_url": cipher.encrypt_feed_url(record["feed_url"], record["feed_key"]).hex(),
    }


def _encrypt_position(cipher: RecordCipher, record: Record) -> Record:
    return {**record, "episode_key": cipher.encrypt_key(record["episode_key"]).hex()}


SUBSCRIPTIONS = RecordKind(
    name="subscriptions",
    key_field="feed_key",
    order_fields=("updated_at", "subscribed"),
    encrypt_record=_encrypt_subscription,
    merge_statement=text(MERGE_TEMPLATE.format(upsert=UPSERT_SUBSCRIPTIONS)),
    count_column=SyncAccount.subscription_count,
    limit_setting="MAX_SUBSCRIPTIONS_PER_ACCOUNT",
)
POSITIONS = RecordKind(
    name="positions",
    key_field="episode_key",
    order_fields=("updated_at", "played", "position_sec"),
    encrypt_record=_encrypt_position,
    merge_statement=text(MERGE_TEMPLATE.format(upsert=UPSERT_POSITIONS)),
    count_column=SyncAccount.position_count,
    limit_setting="MAX_POSITIONS_PER_ACCOUNT",
)


def merge_batch(kind: RecordKind, claims: Claims, batch: list[Record]) -> None:
    """Apply the whole batch or none of it, then tell the account's other devices."""
    _reject_future_timestamps(batch)
    cipher = get_record_cipher(claims.user_id)
    records = [kind.encrypt_record(cipher, record) for record in _keep_greatest(kind, batch)]
    parameters = {
        "record_count": len(records),
        # One JSON parameter is much cheaper to encode than one array per column.
        "records": orjson.dumps(records).decode(),
        "token_id": claims.token_id,
        "user_id": claims.user_id,
        "user_key": cipher.user_key,
    }
    with db.engine.begin() as connection:
        result = connection.execute(kind.merge_statement, parameters).first()
        if result is None:
            raise ApiError(ErrorCode.INVALID_TOKEN)
        if result.inserted_count:
            _add_to_row_count(connection, kind, cipher.user_key, result.inserted_count)
    if result.written_count:
        notify_devices(result.other_token_ids)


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


def _keep_greatest(kind: RecordKind, batch: list[Record]) -> Iterable[Record]:
    """Reduce repeated keys to their greatest record: an upsert cannot touch a row twice."""
    ascending_records = sorted(batch, key=itemgetter(*kind.order_fields))
    return {record[kind.key_field]: record for record in ascending_records}.values()


def _add_to_row_count(
    connection: Connection, kind: RecordKind, user_key: bytes, inserted_count: int
) -> None:
    row_count = connection.execute(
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
