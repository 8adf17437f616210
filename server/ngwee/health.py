"""GET /health."""

from flask_smorest import Blueprint
from marshmallow import Schema, fields, validate
from sqlalchemy import select

from ngwee.errors import ApiErrorSchema
from ngwee.extensions import db

blueprint = Blueprint("health", __name__, description="Service status.")


class HealthSchema(Schema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth")
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, schema=ApiErrorSchema, description="The database is unavailable.")
def get_health() -> tuple[dict[str, str], dict[str, str]]:
    """Check that the server can query its database."""
    db.session.execute(select(1))
    return {"status": "ok"}, {"Cache-Control": "no-store"}
