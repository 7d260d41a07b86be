from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db, get_or_404
from featherline.core.errors import ForbiddenError
from featherline.modules.accounts.authentication import get_current_user
from featherline.modules.clubs.models import Club, ClubAdmin, ClubApplication


def list_admin_ids(club_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(select(ClubAdmin.user_id).where(ClubAdmin.club_id == club_id)).all()


def get_managed_club(club_id: UUID) -> Club:
    club = get_or_404(Club, club_id)
    if get_current_user().id not in list_admin_ids(club_id):
        raise ForbiddenError("Only the club’s admins can do this")
    return club


def get_managed_application(application_id: UUID) -> ClubApplication:
    application = get_or_404(ClubApplication, application_id)
    get_managed_club(application.club_id)
    return application
