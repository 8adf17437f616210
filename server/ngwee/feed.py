"""Cached, precompressed JSON responses for the feed endpoints."""

import gzip
import hashlib
import json
import threading
from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from typing import Any

import brotli
from cachetools import TTLCache, cached
from flask import Flask, Response, current_app, request
from werkzeug.http import parse_accept_header, parse_etags

MAX_CACHE_ENTRIES = 64
BROTLI_QUALITY = 9
# Phones always revalidate. A shared cache may answer for 30 seconds.
CACHE_CONTROL = "public, max-age=0, s-maxage=30"
CORS_HEADERS = (("Access-Control-Allow-Origin", "*"), ("Access-Control-Expose-Headers", "ETag"))
CORS_PREFLIGHT_HEADERS = (
    ("Access-Control-Allow-Methods", "GET, POST"),
    ("Access-Control-Allow-Headers", "Content-Type, If-None-Match"),
    ("Access-Control-Max-Age", "86400"),
)


@dataclass(frozen=True)
class EncodedBody:
    etag: str
    content_by_encoding: dict[str, bytes]


def serialize_json(value: Any) -> bytes:
    """Serialize `value` as compact UTF-8 JSON."""
    return json.dumps(value, ensure_ascii=False, separators=(",", ":"), allow_nan=False).encode()


@lru_cache(maxsize=MAX_CACHE_ENTRIES)
def _encode_body(body: bytes) -> EncodedBody:
    return EncodedBody(
        etag=hashlib.sha256(body).hexdigest()[:32],
        content_by_encoding={
            "br": brotli.compress(body, quality=BROTLI_QUALITY),
            "gzip": gzip.compress(body, mtime=0),
            "identity": body,
        },
    )


@lru_cache(maxsize=128)
def _select_encoding(accept_encoding: str) -> str:
    return parse_accept_header(accept_encoding).best_match(("br", "gzip"), default="identity")


def init_feed_cache(app: Flask) -> None:
    # The condition makes concurrent requests for an expired key share one database query.
    @cached(
        TTLCache(MAX_CACHE_ENTRIES, ttl=app.config["FEED_CACHE_SECONDS"]),
        key=lambda cache_key, _load_body: cache_key,
        condition=threading.Condition(),
    )
    def load_encoded_body(_cache_key: str, load_body: Callable[[], bytes]) -> EncodedBody:
        return _encode_body(load_body())

    app.extensions["feed_cache"] = load_encoded_body


def clear_feed_cache() -> None:
    """Empty this process's cache. Other processes follow within FEED_CACHE_SECONDS."""
    current_app.extensions["feed_cache"].cache_clear()


def build_cached_response(cache_key: str, load_body: Callable[[], bytes]) -> Response:
    """Answer with the JSON that `load_body` returns, calling it only on a cache miss.

    An exception from `load_body`, such as a 404 abort, propagates and is not cached.
    """
    body: EncodedBody = current_app.extensions["feed_cache"](cache_key, load_body)
    environ = request.environ
    headers = [
        ("ETag", f'W/"{body.etag}"'),
        ("Cache-Control", CACHE_CONTROL),
        ("Vary", "Accept-Encoding"),
    ]
    if_none_match = environ.get("HTTP_IF_NONE_MATCH")
    if if_none_match and parse_etags(if_none_match).contains_weak(body.etag):
        return Response(status=304, headers=headers)
    encoding = _select_encoding(environ.get("HTTP_ACCEPT_ENCODING", ""))
    if encoding != "identity":
        headers.append(("Content-Encoding", encoding))
    return Response(
        body.content_by_encoding[encoding], headers=headers, content_type="application/json"
    )


def add_cors_headers(response: Response) -> None:
    """Open `response` to every origin. The API is public and takes no credentials."""
    response.headers.extend(CORS_HEADERS)
    if request.method == "OPTIONS":
        response.headers.extend(CORS_PREFLIGHT_HEADERS)
