"""Cached, precompressed JSON responses for the feed endpoints."""

import gzip
import hashlib
import json
import threading
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import brotli
from cachetools import Cache, LRUCache, TTLCache, cachedmethod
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

Headers = list[tuple[str, str]]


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


def _build_reply(body: EncodedBody, environ: WSGIEnvironment) -> tuple[str, Headers, bytes]:
    headers = [
        ("ETag", f'W/"{body.etag}"'),
        ("Cache-Control", CACHE_CONTROL),
        ("Vary", "Accept-Encoding"),
    ]
    if_none_match = environ.get("HTTP_IF_NONE_MATCH")
    if if_none_match and parse_etags(if_none_match).contains_weak(body.etag):
        return "304 NOT MODIFIED", headers, b""
    encoding = _select_encoding(environ.get("HTTP_ACCEPT_ENCODING", ""))
    content = body.content_by_encoding[encoding]
    if encoding != "identity":
        headers.append(("Content-Encoding", encoding))
    headers += [("Content-Type", "application/json"), ("Content-Length", str(len(content)))]
    return "200 OK", headers, content


def _get_request_target(environ: WSGIEnvironment) -> tuple[str, str]:
    return environ.get("PATH_INFO", ""), environ.get("QUERY_STRING", "")


class FeedCache:
    """A per-process cache of feed bodies, and the WSGI middleware that serves them.

    A GET for a URL whose body is cached is answered here, before Flask's routing and hooks.
    """

    def __init__(self, wsgi_app: WSGIApplication, ttl_seconds: float) -> None:
        self._wsgi_app = wsgi_app
        self._ttl_seconds = ttl_seconds
        self._condition = threading.Condition()
        self._bodies: Cache[str, EncodedBody] = TTLCache(MAX_CACHE_ENTRIES, ttl=ttl_seconds)
        self._keys_by_target: Cache[tuple[str, str], str] = LRUCache(MAX_CACHE_ENTRIES)

    # The condition makes concurrent requests for an expired key share one database query.
    @cachedmethod(
        lambda self: self._bodies,
        key=lambda _self, cache_key, _load_body: cache_key,
        condition=lambda self: self._condition,
    )
    def load_body(self, _cache_key: str, load_body: Callable[[], bytes]) -> EncodedBody:
        return _encode_body(load_body())

    def register_target(self, environ: WSGIEnvironment, cache_key: str) -> None:
        with self._condition:
            self._keys_by_target[_get_request_target(environ)] = cache_key

    def clear(self) -> None:
        with self._condition:
            # A load that is in progress writes to the replaced cache, so its old body is dropped.
            self._bodies = TTLCache(MAX_CACHE_ENTRIES, ttl=self._ttl_seconds)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        with self._condition:
            cache_key = self._keys_by_target.get(_get_request_target(environ))
            body = self._bodies.get(cache_key) if cache_key else None
        if body is None or environ["REQUEST_METHOD"] != "GET":
            return self._wsgi_app(environ, start_response)
        status, headers, content = _build_reply(body, environ)
        start_response(status, [*headers, *CORS_HEADERS])
        return [content]


def init_feed_cache(app: Flask) -> None:
    feed_cache = FeedCache(app.wsgi_app, app.config["FEED_CACHE_SECONDS"])
    app.wsgi_app = app.extensions["feed_cache"] = feed_cache  # type: ignore[method-assign]


def clear_feed_cache() -> None:
    """Empty this process's cache. Other processes follow within FEED_CACHE_SECONDS."""
    current_app.extensions["feed_cache"].clear()


def build_cached_response(cache_key: str, load_body: Callable[[], bytes]) -> Response:
    """Answer with the JSON that `load_body` returns, calling it only on a cache miss.

    The reply must be public and depend on the URL alone: while it is cached, the view is skipped.
    An exception from `load_body`, such as a 404 abort, propagates and is not cached.
    """
    feed_cache: FeedCache = current_app.extensions["feed_cache"]
    body = feed_cache.load_body(cache_key, load_body)
    feed_cache.register_target(request.environ, cache_key)
    status, headers, content = _build_reply(body, request.environ)
    return Response(content, status, headers)


def add_cors_headers(response: Response) -> None:
    """Open `response` to every origin. The API is public and takes no credentials."""
    response.headers.extend(CORS_HEADERS)
    if request.method == "OPTIONS":
        response.headers.extend(CORS_PREFLIGHT_HEADERS)
