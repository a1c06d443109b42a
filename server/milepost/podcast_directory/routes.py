from flask import current_app
from marshmallow import Schema, fields, validate

from milepost.api import Blueprint, RequestSchema
from milepost.errors import ErrorCode
from milepost.extensions import db, limiter
from milepost.podcast_directory.queries import SearchResult
from milepost.podcast_directory.search import search_podcasts

MAX_QUERY_LENGTH = 200

blueprint = Blueprint("directory", __name__, description="Podcast search")


class SearchQuerySchema(RequestSchema):
    query = fields.String(
        data_key="q", required=True, validate=validate.Length(min=1, max=MAX_QUERY_LENGTH)
    )


class SearchResultSchema(Schema):
    feed_url = fields.String(data_key="feedUrl", required=True)
    title = fields.String(required=True)
    author = fields.String(required=True, metadata={"description": "Empty when unknown."})
    artwork_url = fields.String(data_key="artworkUrl", required=True, allow_none=True)


@blueprint.route("/search")
@limiter.limit(lambda: current_app.config["SEARCH_RATE_LIMIT"])
@blueprint.arguments(SearchQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, SearchResultSchema(many=True))
@blueprint.errors(
    ErrorCode.VALIDATION_FAILED, ErrorCode.RATE_LIMITED, ErrorCode.SERVICE_UNAVAILABLE
)
def search_directory(query: str) -> list[SearchResult]:
    """Find at most 20 podcasts by title, author or category."""
    with db.engine.begin() as connection:
        return search_podcasts(connection, query)
