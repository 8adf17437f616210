import jsonschema_rs
import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from ngwee.audit import CLI_ACTOR
from ngwee.extensions import db, limiter
from ngwee.fx.currencies import CURRENCIES
from ngwee.fx.import_plan import apply_import, check_rate_file
from tests.fx.rate_files import build_daily_csv
from tests.packs import build_pack, publish_test_pack
from tests.system.processes import SERVER_DIRECTORY

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


def check_response_body(_context, response, case):
    """Schemathesis's own check rewrites `prefixItems` into a form that it then rejects."""
    document = schema.raw_schema
    responses = document["paths"][case.path][case.operation.method]["responses"]
    definition = responses.get(str(response.status_code), responses["default"])
    if "$ref" in definition:
        definition = document["components"]["responses"][definition["$ref"].rpartition("/")[2]]
    if "content" in definition and case.method not in ("HEAD", "OPTIONS"):
        body_schema = definition["content"]["application/json"]["schema"]
        validator = jsonschema_rs.Draft202012Validator(
            body_schema | {"components": document["components"]}, validate_formats=True
        )
        validator.validate(response.json())


CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    check_response_body,
]


@pytest.fixture(params=["empty", "populated"])
def served_app(request, app, clock):
    if request.param == "populated":
        publish_test_pack(app, build_pack())
        with app.app_context():
            content = build_daily_csv(700, CURRENCIES[:-1])
            apply_import(check_rate_file(content), "rates.csv", CLI_ACTOR)
            db.session.commit()
    return app


@schema.parametrize()
@settings(max_examples=60, suppress_health_check=list(HealthCheck))
def test_reply_is_no_5xx_and_matches_the_openapi_document(served_app, case):
    with served_app.app_context():
        limiter.reset()

    # The WSGI transport does not decompress.
    response = case.call(app=served_app, headers={"Accept-Encoding": "identity"})

    case.validate_response(response, checks=CHECKS)
