import importlib
import pkgutil
from typing import Literal

from flask import Blueprint, Flask

from featherline import modules
from featherline.config import load_settings
from featherline.core.access import assert_access_declared
from featherline.core.database import init_database
from featherline.core.error_handlers import init_error_handlers
from featherline.core.http import init_http
from featherline.core.jobs import init_jobs
from featherline.core.logs import init_logging
from featherline.core.mail import init_mail
from featherline.core.rate_limits import init_rate_limits
from featherline.core.realtime import init_realtime
from featherline.core.resources import init_resources
from featherline.modules.accounts.authentication import init_authentication


def create_app(async_mode: Literal["threading", "gevent"] = "threading") -> Flask:
    settings = load_settings()
    app = Flask("featherline", static_folder=None)

    # Importing the modules also registers their models, tasks and socket handlers, so it comes first.
    for blueprint in import_blueprints():
        app.register_blueprint(blueprint)
    assert_access_declared(app)

    init_resources(app, settings)
    init_logging(app)
    init_database(app, settings, is_api_process=async_mode == "gevent")
    init_error_handlers(app)
    init_authentication(app)
    init_rate_limits(app, settings)
    init_mail(app, settings)
    init_jobs(app, settings)
    init_realtime(app, settings, async_mode)
    init_http(app, settings)
    return app


def import_blueprints() -> list[Blueprint]:
    """Import every file under `modules` and return the blueprints that they define."""
    module_infos = pkgutil.walk_packages(modules.__path__, f"{modules.__name__}.")
    imported_modules = [importlib.import_module(module_info.name) for module_info in module_infos]
    return [module.blueprint for module in imported_modules if hasattr(module, "blueprint")]
