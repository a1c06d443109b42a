from datetime import UTC, datetime, timedelta
from typing import Any

from marshmallow import Schema, ValidationError, fields, pre_load, validate

from milepost.api import RequestSchema

MAX_BATCH_SIZE = 500
MAX_FEED_URL_LENGTH = 4096
MAX_POSITION_SEC = 2**31 - 1
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


class KeyField(fields.String):
    def __init__(self, data_key: str) -> None:
        super().__init__(
            required=True,
            data_key=data_key,
            validate=[
                validate.Length(equal=64),
                validate.Regexp("^[0-9a-f]{64}$", error="Must be lowercase hexadecimal."),
            ],
        )


class FlagField(fields.Boolean):
    def __init__(self) -> None:
        super().__init__(required=True, truthy={True}, falsy={False})


class TimestampField(fields.AwareDateTime):
    """Loads UTC, because PostgreSQL accepts fewer offsets than ISO 8601 does."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> datetime:
        moment = super()._deserialize(*args, **kwargs)
        if not EPOCH <= moment < MAX_TIMESTAMP:
            raise ValidationError("Must be between the years 1970 and 9998.")
        return moment.astimezone(UTC)


class UpdatedAtField(TimestampField):
    """Truncates to milliseconds, so that the server orders records exactly as the app does."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> datetime:
        moment = super()._deserialize(*args, **kwargs)
        excess = moment.microsecond % 1000
        return moment - timedelta(microseconds=excess) if excess else moment


class RecordSchema(RequestSchema):
    updated_at = UpdatedAtField(required=True, data_key="updatedAt")

    @pre_load(pass_collection=True)
    def reject_oversize_batch(self, body: Any, **kwargs: Any) -> Any:
        if isinstance(body, list) and len(body) > MAX_BATCH_SIZE:
            raise ValidationError(f"Must have at most {MAX_BATCH_SIZE} records.")
        return body


class SubscriptionSchema(RecordSchema):
    feed_key = KeyField("feedKey")
    feed_url = fields.String(
        required=True,
        data_key="feedUrl",
        validate=[
            validate.Length(max=MAX_FEED_URL_LENGTH),
            validate.Regexp("^[Hh][Tt][Tt][Pp][Ss]?://.", error="Must be an HTTP or HTTPS URL."),
        ],
    )
    subscribed = FlagField()


class PositionSchema(RecordSchema):
    episode_key = KeyField("episodeKey")
    position_sec = fields.Integer(
        required=True,
        strict=True,
        data_key="positionSec",
        validate=validate.Range(0, MAX_POSITION_SEC),
    )
    played = FlagField()


class PullQuerySchema(RequestSchema):
    since = TimestampField(
        metadata={"description": "The `cursor` of the previous page. Omit it to start over."},
    )


class UploadResultSchema(Schema):
    server_time = fields.AwareDateTime(required=True, data_key="serverTime")


class SyncPageSchema(Schema):
    subscriptions = fields.List(fields.Nested(SubscriptionSchema), required=True)
    positions = fields.List(fields.Nested(PositionSchema), required=True)
    cursor = fields.String(required=True)
    has_more = fields.Boolean(required=True, data_key="hasMore")
    server_time = fields.AwareDateTime(required=True, data_key="serverTime")
