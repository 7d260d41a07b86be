from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from featherline.core.clock import get_current_time
from featherline.core.database import db, get_or_404, lock_or_404
from featherline.core.errors import ConflictError
from featherline.modules.accounts.models import User
from featherline.modules.clubs.membership import lock_membership, move_user
from featherline.modules.clubs.models import IS_APPLICATION_PENDING, Club, ClubApplication, ClubApplicationStatus
from featherline.modules.clubs.permissions import list_admin_ids
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.notifications.service import notify_users


def create_application(club_id: UUID, user: User, message: str | None) -> ClubApplication:
    """A club without members has nobody to decide, so its applicant is approved at once and becomes its admin."""
    lock_membership(user, club_id)
    if user.club_id == club_id:
        raise ConflictError("already_member", "You’re already a member of this club")

    statement = insert(ClubApplication).values(club_id=club_id, user_id=user.id, message=message or None)
    application_id = db.session.scalar(statement.on_conflict_do_nothing().returning(ClubApplication.id))
    if application_id is None:
        raise ConflictError("application_pending", "Application pending")
    application = get_or_404(ClubApplication, application_id)

    admin_ids = list_admin_ids(club_id)
    if not admin_ids:
        return approve_application(application)
    kind = NotificationKind.CLUB_APPLICATION_RECEIVED
    notify_users(admin_ids, kind, club_id=club_id, actor_player_id=user.player_id)
    return application


def withdraw_application(club_id: UUID, user: User) -> None:
    lock_or_404(Club, club_id)
    db.session.execute(
        delete(ClubApplication).filter_by(club_id=club_id, user_id=user.id).where(IS_APPLICATION_PENDING)
    )


def approve_application(application: ClubApplication) -> ClubApplication:
    application_id = application.id
    lock_membership(application.user, application.club_id)
    record_decision(application_id, ClubApplicationStatus.APPROVED, NotificationKind.CLUB_APPLICATION_APPROVED)

    move_user(application.user, get_or_404(Club, application.club_id))
    return application


def reject_application(application: ClubApplication) -> ClubApplication:
    record_decision(application.id, ClubApplicationStatus.REJECTED, NotificationKind.CLUB_APPLICATION_REJECTED)
    return application


def record_decision(application_id: UUID, status: ClubApplicationStatus, kind: NotificationKind) -> None:
    application = lock_or_404(ClubApplication, application_id)
    if application.status is not ClubApplicationStatus.PENDING:
        raise ConflictError("application_decided", f"This application has already been {application.status}")

    application.status = status
    application.decided_at = get_current_time()
    notify_users([application.user_id], kind, by_email=True, club_id=application.club_id)
