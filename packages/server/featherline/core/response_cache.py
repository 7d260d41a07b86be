"""Compressed response bodies in Redis, each valid for one revision of its subject."""

import gzip
from collections.abc import Callable
from hashlib import blake2b
from http import HTTPStatus

import structlog
from flask import Response, request
from redis import RedisError

from featherline.core.resources import get_redis

CACHE_TTL_SECONDS = 300

logger = structlog.get_logger()


def serve_cached_response(namespace: str, revision: int, render_response: Callable[[], Response]) -> Response:
    """Answer the current request from the cache, or call `render_response` and cache its body.

    The caller reads `revision` before `render_response` runs, so a cached body is never older than its revision.
    """
    headers = {"ETag": f'W/"{revision}"', "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if request.if_none_match.contains_weak(str(revision)):
        return Response(status=HTTPStatus.NOT_MODIFIED, headers=headers)

    key = f"response:{namespace}:{blake2b(request.full_path.encode(), digest_size=16).hexdigest()}"
    compressed_body = read_body(key, revision)
    if compressed_body is None:
        compressed_body = gzip.compress(render_response().get_data(), compresslevel=4)
        write_body(key, revision, compressed_body)

    if request.accept_encodings["gzip"]:
        return Response(compressed_body, mimetype="application/json", headers=headers | {"Content-Encoding": "gzip"})
    return Response(gzip.decompress(compressed_body), mimetype="application/json", headers=headers)


def delete_cached_responses(namespace: str) -> None:
    """Remove the bodies at once. A new revision only stops them from being served."""
    redis = get_redis()
    for key in redis.scan_iter(f"response:{namespace}:*", count=1000):
        redis.delete(key)


def read_body(key: str, revision: int) -> bytes | None:
    try:
        value = get_redis().get(key)
    except RedisError:
        logger.warning("response_cache_unavailable")
        return None

    prefix = b"%d:" % revision
    return value.removeprefix(prefix) if isinstance(value, bytes) and value.startswith(prefix) else None


def write_body(key: str, revision: int, compressed_body: bytes) -> None:
    try:
        get_redis().set(key, b"%d:%b" % (revision, compressed_body), ex=CACHE_TTL_SECONDS)
    except RedisError:
        logger.warning("response_cache_unavailable")
