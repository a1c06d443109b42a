from datetime import UTC, datetime
from typing import Any

from flask import Response, jsonify, request

from milepost.api import BEARER_AUTH, BODY_ERRORS
from milepost.auth.tokens import Claims, signed_token_required
from milepost.errors import ErrorCode
from milepost.extensions import limiter
from milepost.sync import pull, schemas, upload
from milepost.timestamps import format_timestamp
from milepost.typed_blueprint import TypedBlueprint

blueprint = TypedBlueprint("sync", __name__, description="Subscriptions and listening positions")

UPLOAD_ERRORS = (
    *BODY_ERRORS,
    ErrorCode.ACCOUNT_LIMIT_REACHED,
    ErrorCode.INVALID_TOKEN,
    ErrorCode.SERVICE_UNAVAILABLE,
    ErrorCode.TIMESTAMP_IN_FUTURE,
)


@limiter.request_filter
def is_sync_request() -> bool:
    """Sync has no rate limit. Saying so spares each request the limiter's search for one."""
    return request.blueprint == "sync"


@blueprint.route("/sync")
@blueprint.doc(security=BEARER_AUTH)
@signed_token_required
@blueprint.typed_query(schemas.PullQuery)
@blueprint.typed_response(schemas.SyncPage)
@blueprint.errors(
    ErrorCode.INVALID_TOKEN, ErrorCode.SERVICE_UNAVAILABLE, ErrorCode.VALIDATION_FAILED
)
def pull_changes(claims: Claims, query: schemas.PullQuery) -> Response:
    """Return up to 1,000 records that changed after `since`, the previous page's `cursor`."""
    return _respond_with_server_time(pull.read_page(claims, query.get("since", schemas.EPOCH)))


@blueprint.route("/sync/subscriptions", methods=["PUT"])
@blueprint.doc(security=BEARER_AUTH)
@signed_token_required
@blueprint.typed_body(schemas.SubscriptionBatch)
@blueprint.typed_response(schemas.UploadResult)
@blueprint.errors(*UPLOAD_ERRORS)
def upload_subscriptions(claims: Claims, batch: list[upload.Record]) -> Response:
    """Merge up to 500 subscriptions. The greater (updatedAt, subscribed) wins."""
    upload.merge_batch(upload.SUBSCRIPTIONS, claims, batch)
    return _respond_with_server_time({})


@blueprint.route("/sync/positions", methods=["PUT"])
@blueprint.doc(security=BEARER_AUTH)
@signed_token_required
@blueprint.typed_body(schemas.PositionBatch)
@blueprint.typed_response(schemas.UploadResult)
@blueprint.errors(*UPLOAD_ERRORS)
def upload_positions(claims: Claims, batch: list[upload.Record]) -> Response:
    """Merge up to 500 positions. The greater (updatedAt, played, positionSec) wins."""
    upload.merge_batch(upload.POSITIONS, claims, batch)
    return _respond_with_server_time({})


def _respond_with_server_time(body: dict[str, Any]) -> Response:
    return jsonify({**body, "serverTime": format_timestamp(datetime.now(UTC))})
