"""GET /rate-pack/latest."""

from flask import Response, abort
from flask_smorest import Blueprint

from ngwee.errors import ApiErrorSchema
from ngwee.feed import build_cached_response
from ngwee.rate_packs.queries import find_latest_pack
from ngwee.rate_packs.schemas import RatePackSchema

blueprint = Blueprint("rate_packs", __name__, description="Rates, fees and tariffs.")


@blueprint.get("/rate-pack/latest")
@blueprint.doc(operationId="getLatestRatePack")
@blueprint.alt_response(200, schema=RatePackSchema, success=True)
@blueprint.alt_response(304, description="If-None-Match holds the current ETag.")
@blueprint.alt_response(404, schema=ApiErrorSchema, description="No pack is published.")
@blueprint.alt_response(503, schema=ApiErrorSchema, description="The database is unavailable.")
def get_latest_rate_pack() -> Response:
    """Get the published pack with the highest version."""
    return build_cached_response("rate-pack", _load_latest_body)


def _load_latest_body() -> bytes:
    published_pack = find_latest_pack()
    if published_pack is None:
        abort(404, "No rate pack is published.")
    return published_pack.body
