from uuid import UUID

import structlog
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from featherline.core.database import db, lock_or_404
from featherline.core.errors import ConflictError, NotFoundError
from featherline.modules.accounts.models import User
from featherline.modules.clubs.models import Club
from featherline.modules.moderation.models import Flag, FlagSubject, FlagSubjectType
from featherline.modules.moderation.removal import remove_content
from featherline.modules.moderation.schemas import CreateFlagRequest
from featherline.modules.play_sessions.models import PlaySession
from featherline.modules.players.models import Player, Source
from featherline.modules.session_reports.models import SessionReport

SUBJECT_MODELS: dict[FlagSubjectType, type[FlagSubject]] = {
    FlagSubjectType.REPORT: SessionReport,
    FlagSubjectType.SESSION: PlaySession,
    FlagSubjectType.CLUB: Club,
    FlagSubjectType.PLAYER: Player,
}

logger = structlog.get_logger()


def create_flag(reporter: User, request: CreateFlagRequest) -> None:
    """A user has one open flag per subject. Flagging it again replaces the reason and the note."""
    subject = lock_or_404(SUBJECT_MODELS[request.subject_type], request.subject_id)
    if isinstance(subject, Player) and (subject.anonymised or subject.source is Source.BWF):
        raise ConflictError("not_flaggable", "This profile can’t be reported")

    values = {"reason": request.reason, "note": request.note, f"{request.subject_type}_id": subject.id}
    db.session.execute(
        insert(Flag)
        .values(reporter_id=reporter.id, **values)
        .on_conflict_do_update(index_elements=[Flag.subject_id, Flag.reporter_id], set_=values)
    )


def resolve_flags(subject_id: UUID, admin: User, *, should_remove_content: bool) -> None:
    flag = db.session.scalar(select(Flag).where(Flag.subject_id == subject_id).limit(1))
    if flag is None:
        raise NotFoundError("This has already been reviewed")

    if should_remove_content:
        remove_content(flag.subject)
    db.session.execute(delete(Flag).where(Flag.subject_id == subject_id))
    logger.info("flags_resolved", subject_id=str(subject_id), admin_id=str(admin.id), is_removed=should_remove_content)
