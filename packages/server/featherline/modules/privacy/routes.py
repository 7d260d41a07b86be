from datetime import timedelta

from flask import Blueprint, Response

from featherline.core.access import allow_guests
from featherline.core.resources import get_settings
from featherline.modules.accounts.sign_in import CODE_LIFETIME
from featherline.modules.accounts.tokens import TOKEN_LIFETIME
from featherline.modules.web_pages.rendering import render_web_page

blueprint = Blueprint("privacy", __name__, template_folder="templates")


@blueprint.get("/privacy")
@allow_guests
def get_privacy_page() -> Response:
    return render_web_page(
        "privacy/privacy.html",
        code_lifetime_minutes=CODE_LIFETIME // timedelta(minutes=1),
        token_lifetime_days=TOKEN_LIFETIME.days,
        contact_email=get_settings().contact_email,
    )
