import secrets
from http import HTTPStatus

from flask import Blueprint, Response, render_template

# Has no routes: it puts `web_pages/base.html` on the template search path.
blueprint = Blueprint("web_pages", __name__, template_folder="templates")


def render_web_page(template_name: str, status: HTTPStatus = HTTPStatus.OK, **context: object) -> Response:
    """Render a template that extends `web_pages/base.html`. Its policy allows the inline styles and nothing else."""
    style_nonce = secrets.token_urlsafe(16)
    directives = [
        "default-src 'none'",
        f"style-src 'nonce-{style_nonce}'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
    html = render_template(template_name, style_nonce=style_nonce, **context)
    return Response(html, status, {"Content-Security-Policy": "; ".join(directives)})
