"""A blueprint whose routes declare pydantic types, for the routes where speed matters.

flask-smorest supports only marshmallow, which loads a batch of records many times more slowly.
"""

from collections.abc import Callable
from functools import wraps
from typing import Any

from apispec import APISpec
from flask import Flask, request
from pydantic import TypeAdapter, ValidationError
from pydantic.json_schema import GenerateJsonSchema

from milepost.api import Api, Blueprint, read_json_body
from milepost.errors import ApiError, ErrorCode, format_field_path

ViewDecorator = Callable[[Callable[..., Any]], Callable[..., Any]]


class UntitledSchemaGenerator(GenerateJsonSchema):
    def field_title_should_be_set(self, schema: object) -> bool:
        return False


class TypedBlueprint(Blueprint):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self._component_schemas: dict[str, Any] = {}

    def typed_body(self, body_type: Any) -> ViewDecorator:
        """Validate and document the JSON body, and pass it as the view's next argument."""
        content = {"application/json": {"schema": self._build_schema(body_type)}}
        document = self.doc(requestBody={"required": True, "content": content})
        return lambda view: document(_pass_argument(view, body_type, read_json_body))

    def typed_query(self, query_type: Any) -> ViewDecorator:
        """Validate and document the query string, and pass it as the view's next argument."""
        schema = self._build_schema(query_type)
        required_names = schema.get("required", [])
        parameters = [
            {"in": "query", "name": name, "schema": field, "required": name in required_names}
            for name, field in schema["properties"].items()
        ]
        document = self.doc(parameters=parameters)
        return lambda view: document(
            _pass_argument(view, query_type, lambda: request.args.to_dict())
        )

    def typed_response(self, response_type: Any) -> ViewDecorator:
        """Document the body that the view returns with status 200."""
        self._component_schemas[response_type.__name__] = self._build_schema(response_type)
        document: ViewDecorator = self.alt_response(
            200, schema=response_type.__name__, success=True
        )
        return document

    def register_views_in_doc(self, api: Api, app: Flask, spec: APISpec, **kwargs: Any) -> None:
        for name, schema in self._component_schemas.items():
            spec.components.schema(name, schema)
        super().register_views_in_doc(api, app, spec, **kwargs)

    def _build_schema(self, value_type: Any) -> dict[str, Any]:
        schema = TypeAdapter(value_type).json_schema(
            ref_template="#/components/schemas/{model}", schema_generator=UntitledSchemaGenerator
        )
        self._component_schemas.update(schema.pop("$defs", {}))
        return schema


def _pass_argument(
    view: Callable[..., Any], argument_type: Any, read_input: Callable[[], object]
) -> Callable[..., Any]:
    adapter = TypeAdapter(argument_type)

    @wraps(view)
    def validate(*args: Any, **kwargs: Any) -> Any:
        try:
            argument = adapter.validate_python(read_input(), strict=True)
        except ValidationError as error:
            field_errors = {
                format_field_path(item["loc"]): [item["msg"]] for item in error.errors()
            }
            raise ApiError(ErrorCode.VALIDATION_FAILED, field_errors=field_errors) from None
        return view(*args, argument, **kwargs)

    return validate
