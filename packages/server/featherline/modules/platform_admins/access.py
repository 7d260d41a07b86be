from functools import wraps

from flask import Response

from featherline.core.access import declare_access
from featherline.core.api import View
from featherline.modules.accounts.authentication import get_platform_admin


def require_platform_admin(view: View) -> View:
    """Use in place of `@require_sign_in`. Other users are refused before the request body is read."""

    @wraps(view)
    def run_as_platform_admin(**arguments: object) -> Response:
        get_platform_admin()
        return view(**arguments)

    return declare_access(run_as_platform_admin, "user")
