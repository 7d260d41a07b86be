"""Serves the built workspace, a single-page application."""

from datetime import timedelta

from flask import Blueprint, Response, send_from_directory

from featherline.core.access import allow_guests
from featherline.core.resources import get_settings

ASSET_MAX_AGE = timedelta(days=365)

blueprint = Blueprint("workspace", __name__, url_prefix="/workspace")


@blueprint.get("/assets/<path:filename>")
@allow_guests
def get_workspace_asset(filename: str) -> Response:
    asset_directory = get_settings().workspace_directory / "assets"
    return send_from_directory(asset_directory, filename, max_age=int(ASSET_MAX_AGE.total_seconds()))


@blueprint.get("/")
@blueprint.get("/<path:_client_route>")
@allow_guests
def get_workspace_page(_client_route: str = "") -> Response:
    settings = get_settings()
    response = send_from_directory(settings.workspace_directory, "index.html")
    response.headers["Content-Security-Policy"] = "; ".join(
        [
            "default-src 'self'",
            # Safari does not match WebSocket URLs against 'self'.
            f"connect-src 'self' {settings.public_origin.replace('http', 'ws', 1)}",
            "style-src 'self' 'unsafe-inline'",
            "img-src 'self' data:",
            "font-src 'self' data:",
            "base-uri 'none'",
            f"frame-ancestors {' '.join(settings.allowed_origins)}",
        ]
    )
    return response
