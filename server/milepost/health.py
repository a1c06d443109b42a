from marshmallow import Schema, fields
from sqlalchemy import text

from milepost.api import Blueprint
from milepost.errors import ErrorCode
from milepost.extensions import db

blueprint = Blueprint("health", __name__, description="Readiness check")


class HealthSchema(Schema):
    status = fields.String(required=True)


@blueprint.route("/health")
@blueprint.response(200, HealthSchema)
@blueprint.errors(ErrorCode.SERVICE_UNAVAILABLE)
def get_health() -> dict[str, str]:
    """Answer 200 when the database answers."""
    db.session.execute(text("SELECT 1"))
    return {"status": "ok"}
