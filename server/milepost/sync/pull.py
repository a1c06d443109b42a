"""Reads the rows that changed after a cursor."""

from datetime import datetime
from typing import Any

from sqlalchemy import Row, text

from milepost.auth.tokens import Claims
from milepost.database import AUTOCOMMIT_BIND
from milepost.errors import ApiError, ErrorCode
from milepost.extensions import db
from milepost.sync.cipher import RecordCipher, get_record_cipher
from milepost.timestamps import format_timestamp

PAGE_SIZE = 1000

# One statement reads one snapshot. With one per table, a commit between them could be skipped.
# A revoked token gives no row. A valid token without changes gives one row of nulls.
SELECT_CHANGES = text(f"""
    WITH changes AS (
        (SELECT feed_key AS key, feed_url, subscribed,
                NULL AS position_sec, NULL AS played, updated_at, changed_at
         FROM sync_subscriptions WHERE user_key = :user_key AND changed_at > :since
         ORDER BY changed_at LIMIT {PAGE_SIZE + 1})
        UNION ALL
        (SELECT episode_key, NULL, NULL, position_sec, played, updated_at, changed_at
         FROM sync_positions WHERE user_key = :user_key AND changed_at > :since
         ORDER BY changed_at LIMIT {PAGE_SIZE + 1})
    )
    SELECT changes.* FROM auth_tokens LEFT JOIN changes ON true
    WHERE auth_tokens.id = :token_id
    ORDER BY changed_at LIMIT {PAGE_SIZE + 1}
""")


def read_page(claims: Claims, since: datetime) -> dict[str, Any]:
    """Return the body of GET /sync, except for serverTime."""
    cipher = get_record_cipher(claims.user_id)
    parameters = {"token_id": claims.token_id, "user_key": cipher.user_key, "since": since}
    with db.engines[AUTOCOMMIT_BIND].connect() as connection:
        rows = connection.execute(SELECT_CHANGES, parameters).all()
    if not rows:
        raise ApiError(ErrorCode.INVALID_TOKEN)

    page = rows[:PAGE_SIZE] if rows[0].key else []
    return {
        "subscriptions": [_format_subscription(row, cipher) for row in page if row.feed_url],
        "positions": [_format_position(row, cipher) for row in page if not row.feed_url],
        "cursor": format_timestamp(page[-1].changed_at if page else since, timespec="microseconds"),
        "hasMore": len(rows) > PAGE_SIZE,
    }


def _format_subscription(row: Row[Any], cipher: RecordCipher) -> dict[str, Any]:
    feed_key = cipher.decrypt_key(row.key)
    return {
        "feedKey": feed_key,
        "feedUrl": cipher.decrypt_feed_url(row.feed_url, feed_key),
        "subscribed": row.subscribed,
        "updatedAt": format_timestamp(row.updated_at),
    }


def _format_position(row: Row[Any], cipher: RecordCipher) -> dict[str, Any]:
    return {
        "episodeKey": cipher.decrypt_key(row.key),
        "positionSec": row.position_sec,
        "played": row.played,
        "updatedAt": format_timestamp(row.updated_at),
    }
