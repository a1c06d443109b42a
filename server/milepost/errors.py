"""The one error shape of the API, and the handlers that convert every failure to it."""

import logging
from collections.abc import Iterable, Iterator
from enum import Enum
from typing import Any

import marshmallow as ma
from flask import Flask, Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)


class ErrorCode(Enum):
    """Each member's lowercase name is the `code` of the response."""

    BAD_REQUEST = 400, "The request is malformed. A body must be valid JSON."
    INVALID_CODE = 400, "The code is wrong, expired or already used."
    INVALID_CREDENTIALS = 401, "The email or password is wrong."
    INVALID_TOKEN = 401, "The bearer token is missing, invalid or revoked."
    RECENT_SIGN_IN_REQUIRED = 403, "The token is from a sign-in more than 15 minutes ago."
    NOT_FOUND = 404, "No route has this path."
    METHOD_NOT_ALLOWED = 405, "The route does not accept this method."
    ACCOUNT_UNCONFIRMED = 409, "The account is unconfirmed. Send password or resetAccount."
    EMAIL_TAKEN = 409, "An account with this email already exists."
    TIMESTAMP_IN_FUTURE = 409, "updatedAt is more than 60 seconds after serverTime."
    BODY_TOO_LARGE = 413, "The request body exceeds 4 MiB."
    UNSUPPORTED_MEDIA_TYPE = 415, "Content-Type must be application/json."
    ACCOUNT_LIMIT_REACHED = 422, "The batch would exceed the account's row limit."
    VALIDATION_FAILED = 422, "The request has invalid fields."
    RATE_LIMITED = 429, "Too many requests. Retry later."
    INTERNAL_ERROR = 500, "The server failed to handle the request."
    SERVICE_UNAVAILABLE = 503, "A service that the server depends on is unavailable. Retry later."

    def __init__(self, status: int, message: str) -> None:
        self.status = status
        self.message = message
        self.code = self.name.lower()


ERROR_CODES_BY_HTTP_STATUS = {
    400: ErrorCode.BAD_REQUEST,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}


class ErrorSchema(ma.Schema):
    code = ma.fields.String(
        required=True, validate=ma.validate.OneOf([error.code for error in ErrorCode])
    )
    message = ma.fields.String(required=True)
    field_errors = ma.fields.Dict(
        data_key="fields",
        keys=ma.fields.String(),
        values=ma.fields.List(ma.fields.String()),
        metadata={"description": "Messages by field path, such as `email` or `3.positionSec`."},
    )
    server_time = ma.fields.String(data_key="serverTime", metadata={"format": "date-time"})


class ApiError(Exception):
    def __init__(
        self,
        error_code: ErrorCode,
        *,
        field_errors: dict[str, list[str]] | None = None,
        server_time: str | None = None,
    ) -> None:
        super().__init__(error_code.message)
        self.error_code = error_code
        self.field_errors = field_errors
        self.server_time = server_time


def create_error_response(error: ApiError) -> Response:
    body: dict[str, Any] = {"code": error.error_code.code, "message": error.error_code.message}
    if error.field_errors:
        body["fields"] = error.field_errors
    if error.server_time:
        body["serverTime"] = error.server_time
    response = jsonify(body)
    response.status_code = error.error_code.status
    return response


def format_field_path(path: Iterable[int | str]) -> str:
    return ".".join(map(str, path)) or "body"


def flatten_field_errors(
    messages: Any, path: tuple[str, ...] = ()
) -> Iterator[tuple[str, list[str]]]:
    """Yield (dotted path, messages) pairs from marshmallow's nested error dictionary."""
    if not isinstance(messages, dict):
        yield format_field_path(path), messages
        return
    for key, nested_messages in messages.items():
        nested_path = path if key == ma.exceptions.SCHEMA else (*path, str(key))
        yield from flatten_field_errors(nested_messages, nested_path)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, create_error_response)
    app.register_error_handler(HTTPException, _handle_http_exception)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, _handle_database_outage)


def _handle_http_exception(exception: HTTPException) -> Response:
    status = exception.code or 500
    error_code = ERROR_CODES_BY_HTTP_STATUS.get(status, ErrorCode.BAD_REQUEST)
    response = create_error_response(ApiError(error_code))
    response.status_code = status
    response.headers.extend(
        header for header in exception.get_headers() if header[0] != "Content-Type"
    )
    return response


def _handle_database_outage(exception: Exception) -> Response:
    logger.error("Database unavailable: %s", exception)
    return create_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE))
