"""Compressed response bodies, each valid for one revision of its subject. Processes share them through Redis."""

import gzip
from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from hashlib import blake2b
from http import HTTPStatus
from threading import Lock

import structlog
from flask import Response, request
from redis import RedisError

from featherline.core.resources import get_redis

CACHE_TTL_SECONDS = 300
LOCAL_ENTRY_COUNT = 256

logger = structlog.get_logger()


@dataclass(frozen=True)
class CachedBody:
    revision: int
    compressed_data: bytes

    def decompress_data(self) -> bytes:
        return gzip.decompress(self.compressed_data)


BodyRenderer = Callable[[CachedBody | None], bytes]
"""Takes the outdated body, if there is one, and returns the current body."""


class LocalEntry:
    """This process's copy of a body. Concurrent requests that miss it wait for a single render."""

    def __init__(self, key: str) -> None:
        self.key = key
        self.lock = Lock()
        self.body: CachedBody | None = None

    def get_body(self, revision: int, render_body: BodyRenderer) -> CachedBody:
        with self.lock:
            if self.body is None or self.body.revision < revision:
                self.body = read_shared_body(self.key) or self.body
            if self.body is None or self.body.revision < revision:
                self.body = CachedBody(revision, gzip.compress(render_body(self.body), compresslevel=3))
                write_shared_body(self.key, self.body)
            return self.body


get_local_entry = lru_cache(maxsize=LOCAL_ENTRY_COUNT)(LocalEntry)


def serve_cached_response(namespace: str, revision: int, render_body: BodyRenderer) -> Response:
    """Answer the current request from the cache, or call `render_body` and cache its result.

    The caller reads `revision` before `render_body` runs, so a cached body is never older than its revision.
    """
    headers = {"ETag": f'W/"{revision}"', "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if request.if_none_match.contains_weak(str(revision)):
        return Response(status=HTTPStatus.NOT_MODIFIED, headers=headers)

    key = f"response:{namespace}:{blake2b(request.full_path.encode(), digest_size=16).hexdigest()}"
    body = get_local_entry(key).get_body(revision, render_body)

    if request.accept_encodings["gzip"]:
        headers["Content-Encoding"] = "gzip"
        return Response(body.compressed_data, mimetype="application/json", headers=headers)
    return Response(body.decompress_data(), mimetype="application/json", headers=headers)


def delete_cached_responses(namespace: str) -> None:
    """Remove the bodies from Redis and from this process. A new revision only stops them from being served."""
    get_local_entry.cache_clear()
    redis = get_redis()
    for key in redis.scan_iter(f"response:{namespace}:*", count=1000):
        redis.delete(key)


def read_shared_body(key: str) -> CachedBody | None:
    try:
        value = get_redis().get(key)
    except RedisError:
        logger.warning("response_cache_unavailable")
        return None

    if not isinstance(value, bytes):
        return None
    revision, _, compressed_data = value.partition(b":")
    return CachedBody(int(revision), compressed_data)


def write_shared_body(key: str, body: CachedBody) -> None:
    try:
        get_redis().set(key, b"%d:%b" % (body.revision, body.compressed_data), ex=CACHE_TTL_SECONDS)
    except RedisError:
        logger.warning("response_cache_unavailable")
