import json
from pathlib import Path

from ngwee.openapi import render_openapi_document


def test_openapi_file_matches_the_routes():
    committed_document = json.loads((Path(__file__).parent.parent / "openapi.json").read_text())

    assert committed_document == json.loads(render_openapi_document()), (
        "Run: poetry run python -m ngwee.openapi > openapi.json"
    )
