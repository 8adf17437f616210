"""GET /fx/latest and GET /fx/history."""

from flask import Response, abort
from flask_smorest import Blueprint

from ngwee.errors import ApiErrorSchema
from ngwee.feed import build_cached_response, serialize_json
from ngwee.fx.payloads import build_history_payload, build_latest_payload
from ngwee.fx.schemas import FxHistoryQuerySchema, FxHistorySchema, FxLatestSchema
from ngwee.notifications import start_event_listener

blueprint = Blueprint("fx", __name__, url_prefix="/fx", description="Kwacha exchange rates.")


@blueprint.get("/latest")
@blueprint.doc(operationId="getLatestFxRates")
@blueprint.alt_response(200, schema=FxLatestSchema, success=True)
@blueprint.alt_response(304, description="If-None-Match holds the current ETag.")
@blueprint.alt_response(404, schema=ApiErrorSchema, description="No rate is stored.")
@blueprint.alt_response(503, schema=ApiErrorSchema, description="The database is unavailable.")
def get_latest_rates() -> Response:
    """Get each currency's newest rate, in foreign units per kwacha."""
    return build_cached_response("fx-latest", _load_latest_body)


@blueprint.get("/history")
@blueprint.doc(operationId="getFxHistory")
@blueprint.arguments(FxHistoryQuerySchema(), location="query")
@blueprint.alt_response(200, schema=FxHistorySchema, success=True)
@blueprint.alt_response(304, description="If-None-Match holds the current ETag.")
@blueprint.alt_response(503, schema=ApiErrorSchema, description="The database is unavailable.")
def get_history(query: dict[str, str]) -> Response:
    """Get at most 600 observations of one currency, in kwacha per unit."""
    currency, range_name = query["pair"], query["range"]
    return build_cached_response(
        f"fx-history:{currency}:{range_name}", lambda: _load_history_body(currency, range_name)
    )


def _load_latest_body() -> bytes:
    start_event_listener()  # It clears the cached body when another process writes a rate.
    payload = build_latest_payload()
    if payload is None:
        abort(404, "No exchange rate is stored.")
    return serialize_json(payload)


def _load_history_body(currency: str, range_name: str) -> bytes:
    start_event_listener()
    return serialize_json(build_history_payload(currency, range_name))
