import gzip
import itertools
import json

import brotli
import pytest
from flask import Flask

from ngwee.audiences import add_response_headers
from ngwee.feed import build_cached_response, clear_feed_cache, init_feed_cache, serialize_json
from tests.packs import build_pack, publish_test_pack

PACK_PATH = "/rate-pack/latest"


@pytest.fixture
def published_pack(app, clock):
    publish_test_pack(app, build_pack())


def test_feed_without_a_pack_gets_the_error_shape(client):
    response = client.get(PACK_PATH)

    assert response.status_code == 404
    assert response.json == {
        "error": {"code": "not_found", "message": "No rate pack is published."}
    }


def test_wrong_method_gets_the_error_shape_and_the_allowed_methods(client):
    response = client.delete(PACK_PATH)

    assert response.json["error"]["code"] == "method_not_allowed"
    assert "GET" in response.allow


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding", "decompress"),
    [
        ("", None, bytes),
        ("gzip", "gzip", gzip.decompress),
        ("gzip, deflate, br", "br", brotli.decompress),
        ("br;q=0, gzip", "gzip", gzip.decompress),
    ],
)
def test_pack_is_served_in_an_accepted_encoding(
    client, published_pack, accept_encoding, expected_encoding, decompress
):
    response = client.get(PACK_PATH, headers={"Accept-Encoding": accept_encoding})

    assert response.content_encoding == expected_encoding
    assert json.loads(decompress(response.data)) == build_pack()


def test_current_etag_gets_304_with_no_body(client, published_pack):
    etag = client.get(PACK_PATH).headers["ETag"]

    response = client.get(PACK_PATH, headers={"If-None-Match": etag})

    assert (response.status_code, response.data, response.headers["ETag"]) == (304, b"", etag)


def test_etag_of_an_earlier_pack_gets_the_new_pack(app, client, published_pack):
    etag = client.get(PACK_PATH).headers["ETag"]
    publish_test_pack(app, build_pack(version="2027.01.02.01"))

    response = client.get(PACK_PATH, headers={"If-None-Match": etag})

    assert response.json["version"] == "2027.01.02.01"


def test_feed_ignores_an_operators_session(console, published_pack):
    headers = console.get(PACK_PATH).headers

    assert "Set-Cookie" not in headers
    assert headers["Vary"] == "Accept-Encoding"


def test_browser_on_another_origin_can_revalidate(client, published_pack):
    preflight_headers = client.options(PACK_PATH).headers
    headers = client.get(PACK_PATH).headers

    assert "If-None-Match" in preflight_headers["Access-Control-Allow-Headers"]
    assert headers["Access-Control-Allow-Origin"] == "*"
    assert headers["Access-Control-Expose-Headers"] == "ETag"


@pytest.fixture
def caching_app():
    """An application whose cache does not expire. /count serves how often its body was loaded."""
    app = Flask(__name__)
    app.config["FEED_CACHE_SECONDS"] = 3600
    init_feed_cache(app)
    app.after_request(add_response_headers)
    load_counts = itertools.count(1)

    @app.get("/count")
    def get_count():
        return build_cached_response("count", lambda: serialize_json(next(load_counts)))

    return app


def test_body_is_loaded_once_until_the_cache_is_cleared(caching_app):
    client = caching_app.test_client()

    counts = [client.get(path).json for path in ("/count", "/count", "/count?unused=1")]
    with caching_app.app_context():
        clear_feed_cache()

    assert [*counts, client.get("/count").json] == [1, 1, 1, 2]


@pytest.mark.parametrize("headers", [{}, {"Accept-Encoding": "gzip"}, {"If-None-Match": "*"}])
def test_cached_reply_equals_the_reply_of_the_view(caching_app, headers):
    client = caching_app.test_client()

    first, second = (client.get("/count", headers=headers) for _ in range(2))

    assert (second.status, second.data) == (first.status, first.data)
    assert dict(second.headers) == dict(first.headers)


def test_cached_reply_runs_no_request_hook(caching_app):
    hook_calls = []
    caching_app.before_request(lambda: hook_calls.append(1))
    client = caching_app.test_client()

    for _ in range(3):
        client.get("/count")

    assert len(hook_calls) == 1


def test_cache_answers_only_get_requests(caching_app):
    client = caching_app.test_client()
    client.get("/count")

    assert client.post("/count").status_code == 405


def test_body_that_was_loading_while_the_cache_was_cleared_is_not_kept(caching_app):
    def load_old_body():
        clear_feed_cache()
        return b"1"

    with caching_app.test_request_context():
        build_cached_response("key", load_old_body)

        assert build_cached_response("key", lambda: b"2").data == b"2"
