from datetime import UTC, datetime, timedelta
from typing import Annotated, NotRequired

from pydantic import AfterValidator, BeforeValidator, ConfigDict, Field, with_config
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# Before Python 3.12, pydantic does not accept typing.TypedDict.
from typing_extensions import TypedDict

MAX_BATCH_SIZE = 500
MAX_FEED_URL_LENGTH = 4096
MAX_POSITION_SEC = 2**31 - 1
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)

# Requests may have unknown fields, so that a newer app works with an older server.
REQUEST_CONFIG = ConfigDict(alias_generator=to_camel, extra="ignore")
RESPONSE_CONFIG = ConfigDict(alias_generator=to_camel, extra="forbid")


def _parse_timestamp(value: str) -> datetime:
    """Return UTC, because PostgreSQL accepts fewer offsets than ISO 8601 does."""
    try:
        moment = datetime.fromisoformat(value)
        is_in_range = EPOCH <= moment < MAX_TIMESTAMP
    except (TypeError, ValueError):
        raise PydanticCustomError("timestamp", "Must be an ISO 8601 time with an offset.") from None
    if not is_in_range:
        raise PydanticCustomError("timestamp", "Must be between the years 1970 and 9998.")
    return moment.astimezone(UTC)


def _truncate_to_milliseconds(moment: datetime) -> datetime:
    """Makes the server order records exactly as the app does."""
    excess = moment.microsecond % 1000
    return moment - timedelta(microseconds=excess) if excess else moment


def _reject_oversize_batch(body: object) -> object:
    if isinstance(body, list) and len(body) > MAX_BATCH_SIZE:
        raise PydanticCustomError(
            "batch_size", "Must have at most {limit} records.", {"limit": MAX_BATCH_SIZE}
        )
    return body


Key = Annotated[str, Field(min_length=64, max_length=64, pattern="^[0-9a-f]{64}$")]
Timestamp = Annotated[datetime, BeforeValidator(_parse_timestamp)]
UpdatedAt = Annotated[Timestamp, AfterValidator(_truncate_to_milliseconds)]


@with_config(REQUEST_CONFIG)
class Subscription(TypedDict):
    updated_at: UpdatedAt
    feed_key: Key
    feed_url: Annotated[
        str, Field(max_length=MAX_FEED_URL_LENGTH, pattern="^[Hh][Tt][Tt][Pp][Ss]?://.")
    ]
    subscribed: bool


@with_config(REQUEST_CONFIG)
class Position(TypedDict):
    updated_at: UpdatedAt
    episode_key: Key
    position_sec: Annotated[int, Field(ge=0, le=MAX_POSITION_SEC)]
    played: bool


SubscriptionBatch = Annotated[list[Subscription], BeforeValidator(_reject_oversize_batch)]
PositionBatch = Annotated[list[Position], BeforeValidator(_reject_oversize_batch)]


@with_config(REQUEST_CONFIG)
class PullQuery(TypedDict):
    since: NotRequired[Timestamp]


@with_config(RESPONSE_CONFIG)
class UploadResult(TypedDict):
    server_time: datetime


@with_config(RESPONSE_CONFIG)
class SyncPage(TypedDict):
    subscriptions: list[Subscription]
    positions: list[Position]
    cursor: str
    has_more: bool
    server_time: datetime
