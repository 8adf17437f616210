import gzip
import json

import brotli
import pytest
from flask import Flask

from ngwee.feed import build_cached_response, clear_feed_cache, init_feed_cache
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


def test_body_is_loaded_once_until_the_cache_is_cleared():
    app = Flask(__name__)
    app.config["FEED_CACHE_SECONDS"] = 3600
    init_feed_cache(app)
    load_body = iter([b"1", b"2"]).__next__

    with app.test_request_context():
        bodies = [build_cached_response("key", load_body).data for _ in range(2)]
        clear_feed_cache()
        bodies.append(build_cached_response("key", load_body).data)

    assert bodies == [b"1", b"1", b"2"]
