"""Sample data with invented people, dated relative to today and written through the service layer."""

import importlib
import pkgutil

from sqlalchemy import select

from dev.seed import steps
from dev.seed.people import TEST_LOGINS
from featherline.core.database import commit_transaction, db
from featherline.modules.accounts.models import User


def seed_database_once() -> None:
    """Run `create_sample_data` of each file in `steps`, in name order and in one transaction."""
    if db.session.scalar(select(User.id).where(User.email.in_(TEST_LOGINS)).limit(1)):
        return

    for module_info in pkgutil.iter_modules(steps.__path__, f"{steps.__name__}."):
        importlib.import_module(module_info.name).create_sample_data()
        db.session.flush()
    commit_transaction()
