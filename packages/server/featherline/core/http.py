"""Request size, CORS, proxy trust and response headers."""

from http import HTTPStatus

from flask import Flask, Response, request
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from featherline.config import Settings

MEGABYTE = 1024 * 1024
HSTS_MAX_AGE_SECONDS = 365 * 24 * 60 * 60


def init_http(app: Flask, settings: Settings) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MEGABYTE
    app.before_request(answer_unrouted_preflight)
    app.after_request(add_security_headers)
    if settings.public_url.scheme == "https":
        app.after_request(add_transport_security_header)
    CORS(
        app,
        origins=settings.allowed_origins,
        expose_headers=["Retry-After", "Content-Disposition"],
        always_send=False,
        max_age=3600,
    )

    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]


def answer_unrouted_preflight() -> Response | None:
    """A browser reports a failed preflight as a network error, which would hide the 404 of the request itself."""
    is_unrouted_preflight = request.method == "OPTIONS" and request.url_rule is None
    return Response(status=HTTPStatus.NO_CONTENT) if is_unrouted_preflight else None


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'")
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "no-referrer"
    return response


def add_transport_security_header(response: Response) -> Response:
    response.headers["Strict-Transport-Security"] = f"max-age={HSTS_MAX_AGE_SECONDS}"
    return response
