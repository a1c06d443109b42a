"""flask-smorest, adapted to this API's error shape and JSON decoding."""

from collections.abc import Callable
from typing import Any, NoReturn, TypeVar

import flask_smorest
import orjson
from flask import Request, Response, request
from flask.json.provider import DefaultJSONProvider
from marshmallow import EXCLUDE, Schema, ValidationError
from webargs.flaskparser import FlaskParser

from milepost.errors import ApiError, ErrorCode, ErrorSchema, flatten_field_errors

View = TypeVar("View", bound=Callable[..., Any])

BODY_ERRORS = (
    ErrorCode.BAD_REQUEST,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.VALIDATION_FAILED,
)
BEARER_AUTH: list[dict[str, list[str]]] = [{"bearerAuth": []}]


class RequestSchema(Schema):
    """Ignores unknown fields, so that a newer app works with an older server."""

    class Meta:
        unknown = EXCLUDE


class EmptySchema(Schema):
    """An empty JSON object."""


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        # Unlike the standard library, orjson rejects lone surrogates and unbounded nesting.
        return orjson.loads(s)

    def response(self, body: Any) -> Response:
        # Without no-store, a phone's HTTP cache may keep a token or replay an old sync page.
        headers = {"Cache-Control": "no-store"}
        return Response(orjson.dumps(body), content_type=self.mimetype, headers=headers)


def read_json_body() -> Any:
    # Werkzeug truncates a chunked body at the limit instead of refusing it.
    if request.content_length is None and len(request.get_data()) == request.max_content_length:
        raise ApiError(ErrorCode.BODY_TOO_LARGE)
    return request.get_json()


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        return read_json_body()

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under their location, such as "json" or "query".
        (messages,) = error.messages_dict.values()
        field_errors = dict(flatten_field_errors(messages))
        raise ApiError(ErrorCode.VALIDATION_FAILED, field_errors=field_errors)


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = ArgumentsParser()

    def errors(self, *error_codes: ErrorCode) -> Callable[[View], View]:
        """Document the error responses of a view, with the codes that each status carries."""

        def decorate(view: View) -> View:
            for status in sorted({error.status for error in error_codes}):
                codes = ", ".join(error.code for error in error_codes if error.status == status)
                view = self.alt_response(status, schema=ErrorSchema, description=codes)(view)
            return view

        return decorate
