from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response, request

from featherline.core.access import allow_guests
from featherline.core.errors import NotFoundError
from featherline.core.resources import get_settings
from featherline.modules.sharing import previews
from featherline.modules.web_pages.rendering import render_web_page

APP_ROOT_URL = "featherline://"

PREVIEW_LOADERS = {
    "events": previews.load_event_preview,
    "matches": previews.load_match_preview,
    "players": previews.load_player_preview,
    "sessions": previews.load_session_preview,
    "clubs": previews.load_club_preview,
}

blueprint = Blueprint("sharing", __name__, template_folder="templates")


@blueprint.get("/share/<collection>/<raw_id>")
@allow_guests
def get_share_page(collection: str, raw_id: str) -> Response:
    """Parses the path itself, so that a truncated link gets the HTML 404 page instead of the API's JSON."""
    try:
        load_preview, subject_id = PREVIEW_LOADERS[collection], UUID(raw_id)
    except (KeyError, ValueError):
        raise NotFoundError from None

    return render_web_page(
        "sharing/preview.html",
        preview=load_preview(subject_id),
        page_url=get_settings().public_origin + request.path,
        app_url=f"{APP_ROOT_URL}{collection}/{subject_id}",
    )


@blueprint.errorhandler(NotFoundError)
def render_not_found_page(_error: NotFoundError) -> Response:
    return render_web_page("sharing/not_found.html", HTTPStatus.NOT_FOUND, app_url=APP_ROOT_URL)
