from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from featherline.core.database import db
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.clubs.models import Club
from featherline.modules.moderation.models import Flag, FlagSubject, FlagSubjectType
from featherline.modules.moderation.schemas import FlaggedSubjectPage, FlaggedSubjectResponse, FlagSubjectContent
from featherline.modules.play_sessions.models import PlaySession
from featherline.modules.players.models import Player
from featherline.modules.session_reports.models import SessionReport

LATEST_FLAG_COUNT = 10

FLAGGED_SUBJECTS = (
    select(
        Flag.subject_id,
        Flag.session_id,
        func.count().label("flag_count"),
        func.min(Flag.created_at).label("first_flagged_at"),
    )
    .group_by(Flag.subject_id, Flag.session_id)
    .subquery()
)


def list_flagged_subjects(query: PageQuery) -> FlaggedSubjectPage:
    """Return one item per subject, the one that has waited longest first."""
    statement = (
        select(FLAGGED_SUBJECTS.c.subject_id, FLAGGED_SUBJECTS.c.flag_count, Player.name.label("host_name"))
        .outerjoin_from(FLAGGED_SUBJECTS, PlaySession, PlaySession.id == FLAGGED_SUBJECTS.c.session_id)
        .outerjoin(Player, Player.user_id == PlaySession.host_id)
        .order_by(FLAGGED_SUBJECTS.c.first_flagged_at, FLAGGED_SUBJECTS.c.subject_id)
    )
    rows, next_cursor = paginate_rows(statement, query)
    flags_by_subject_id = load_latest_flags([row.subject_id for row in rows])

    items = [
        FlaggedSubjectResponse(
            **dict(describe_subject(flags[0].subject, row.host_name)),
            subject_id=row.subject_id,
            flag_count=row.flag_count,
            latest_flags=flags,
        )
        for row in rows
        # Another admin may have resolved the subject between the two queries.
        if (flags := flags_by_subject_id[row.subject_id])
    ]
    return FlaggedSubjectPage(items=items, next_cursor=next_cursor)


def load_latest_flags(subject_ids: list[UUID]) -> dict[UUID, list[Flag]]:
    position = func.row_number().over(partition_by=Flag.subject_id, order_by=Flag.created_at.desc())
    ranked_flags = select(Flag.id, position.label("position")).where(Flag.subject_id.in_(subject_ids)).subquery()
    statement = (
        select(Flag)
        .join(ranked_flags, ranked_flags.c.id == Flag.id)
        .where(ranked_flags.c.position <= LATEST_FLAG_COUNT)
        .options(joinedload(Flag.reporter), joinedload(Flag.session).selectinload(PlaySession.attendances))
        .order_by(ranked_flags.c.position)
    )
    flags_by_subject_id = defaultdict(list)
    for flag in db.session.scalars(statement):
        flags_by_subject_id[flag.subject_id].append(flag)
    return flags_by_subject_id


def describe_subject(subject: FlagSubject, host_name: str | None) -> FlagSubjectContent:
    match subject:
        case SessionReport():
            return build_content(
                FlagSubjectType.REPORT, f"By {subject.author.name}", [subject.text], subject.photo_urls
            )
        case PlaySession():
            guests = [f"Guest: {attendance.player.name}" for attendance in subject.attendances if attendance.is_guest]
            paragraphs = [f"Hosted by {host_name}", subject.venue, subject.level_note, subject.fee_note, *guests]
            return build_content(FlagSubjectType.SESSION, subject.title, paragraphs, [])
        case Club():
            return build_content(FlagSubjectType.CLUB, subject.name, [subject.city], [subject.logo_url])
        case Player():
            return build_content(FlagSubjectType.PLAYER, subject.name, [subject.club_name], [subject.avatar_url])


def build_content(
    subject_type: FlagSubjectType, title: str, paragraphs: Iterable[str | None], image_urls: Iterable[str | None]
) -> FlagSubjectContent:
    return FlagSubjectContent(
        subject_type=subject_type,
        title=title,
        paragraphs=list(filter(None, paragraphs)),
        image_urls=list(filter(None, image_urls)),
    )
