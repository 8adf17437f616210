"""POST /crash-reports."""

from typing import Any

from flask import Response, request
from flask_smorest import Blueprint
from werkzeug.exceptions import BadRequest

from ngwee.crash_reports.schemas import CrashReportSchema
from ngwee.crash_reports.store import store_crash_report
from ngwee.errors import ApiErrorSchema, render_json_error
from ngwee.extensions import limiter

MAX_REPORT_BYTES = 16 * 1024
# Mobile carriers put many phones behind one address.
CLIENT_RATE_LIMIT = "60 per hour"
TOTAL_RATE_LIMIT = "1000 per hour"

blueprint = Blueprint("crash_reports", __name__, description="Crash diagnostics.")


@blueprint.before_request
def limit_request_size() -> None:
    request.max_content_length = MAX_REPORT_BYTES


@blueprint.errorhandler(RecursionError)
def refuse_nested_body(_error: RecursionError) -> Response:
    return render_json_error(BadRequest("The JSON body is nested too deeply."))


@blueprint.post("/crash-reports")
@limiter.limit(CLIENT_RATE_LIMIT)
@limiter.limit(
    TOTAL_RATE_LIMIT,
    key_func=lambda: "all-clients",
    deduct_when=lambda response: response.status_code == 202,
)
@blueprint.doc(operationId="createCrashReport")
@blueprint.arguments(CrashReportSchema)
@blueprint.alt_response(202, description="The report is stored.", success=True)
@blueprint.alt_response(400, schema=ApiErrorSchema, description="The body is not JSON.")
@blueprint.alt_response(413, schema=ApiErrorSchema, description="The body is over 16 KB.")
@blueprint.alt_response(429, schema=ApiErrorSchema, description="The rate limit is exceeded.")
@blueprint.alt_response(503, schema=ApiErrorSchema, description="The database is unavailable.")
def create_crash_report(report: dict[str, Any]) -> Response:
    """Store a crash report. The client's address is not stored."""
    store_crash_report(report)
    return Response(status=202)
