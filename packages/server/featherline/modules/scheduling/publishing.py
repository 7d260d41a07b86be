"""Changes to the times and courts that players see."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, exists, func, select, union, update

from featherline.core.database import db, get_or_404
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from featherline.modules.entries.models import EntryMember
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Event, EventStatus
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.notifications.service import notify_users
from featherline.modules.players.models import Player
from featherline.modules.scheduling.draft import delete_draft_assignments
from featherline.modules.scheduling.models import DraftAssignment, MatchPin
from featherline.modules.scheduling.queries import HAS_DRAFT_CHANGE, Tie
from featherline.modules.scheduling.schemas import MatchScheduleRequest
from featherline.rules.scoring import MatchStatus, Side


class ScheduleChange(NamedTuple):
    match: Match
    scheduled_at: datetime | None
    court: str | None


def publish_draft(event_id: UUID, actor: User) -> None:
    event = lock_event(event_id)
    rows = db.session.execute(
        select(Match, DraftAssignment.scheduled_at, DraftAssignment.court)
        .join(DraftAssignment)
        .where(Match.event_id == event_id, HAS_DRAFT_CHANGE)
    )
    if changes := [ScheduleChange(*row) for row in rows]:
        publish_changes(event, changes, actor)
    delete_draft_assignments(event_id)


def reschedule_match(event_id: UUID, match_id: UUID, request: MatchScheduleRequest, actor: User) -> None:
    """Publish one match's time and court at once, in place of any draft of them."""
    event = lock_event(event_id)
    match = get_or_404(Match, match_id)
    db.session.execute(delete(DraftAssignment).where(DraftAssignment.match_id == match_id))
    if request.scheduled_at is None:
        db.session.execute(delete(MatchPin).where(MatchPin.match_id == match_id))
    if (request.scheduled_at, request.court) != (match.scheduled_at, match.court):
        publish_changes(event, [ScheduleChange(match, request.scheduled_at, request.court)], actor)


def publish_changes(event: Event, changes: Sequence[ScheduleChange], actor: User) -> None:
    matches = [change.match for change in changes]
    moved_ids = {match.id for match in matches if match.scheduled_at}
    for match, scheduled_at, court in changes:
        match.scheduled_at, match.court = scheduled_at, court
    update_tie_times({match.tie_id for match in matches if match.tie_id})

    if event.status is not EventStatus.DRAFT:
        upcoming_ids = [match.id for match in matches if match.is_published and match.status is MatchStatus.SCHEDULED]
        notify_players(event.id, upcoming_ids, moved_ids)
    record_audit(
        event.id,
        actor,
        AuditAction.SCHEDULE_PUBLISHED,
        match_id=matches[0].id if len(matches) == 1 else None,
        details={"matchCount": len(matches)},
    )


def update_tie_times(tie_ids: set[UUID]) -> None:
    """A tie starts with its first rubber."""
    first_start = select(func.min(Match.scheduled_at)).where(Match.tie_id == Tie.id).scalar_subquery()
    db.session.execute(update(Tie).where(Tie.id.in_(tie_ids)).values(scheduled_at=first_start))


def notify_players(event_id: UUID, match_ids: Sequence[UUID], moved_ids: set[UUID]) -> None:
    """Send each affected player one notification, which names the match if just one of theirs has moved."""
    user_ids_by_match: dict[UUID | None, list[UUID]] = defaultdict(list)
    for user_id, own_ids in load_match_ids_by_user(match_ids).items():
        is_single_move = len(own_ids) == 1 and own_ids[0] in moved_ids
        user_ids_by_match[own_ids[0] if is_single_move else None].append(user_id)

    for match_id, user_ids in user_ids_by_match.items():
        kind = NotificationKind.MATCH_RESCHEDULED if match_id else NotificationKind.SCHEDULE_PUBLISHED
        notify_users(user_ids, kind, by_email=True, event_id=event_id, match_id=match_id)


def load_match_ids_by_user(match_ids: Sequence[UUID]) -> dict[UUID, list[UUID]]:
    """A rubber's side without a line-up affects the whole team."""
    rosters = (
        select(Match.id, EntryMember.player_id)
        .join(Tie, Tie.id == Match.tie_id)
        .join(EntryMember, EntryMember.entry_id == entry_id)
        .where(~exists().where(MatchPlayer.match_id == Match.id, MatchPlayer.side == side))
        for side, entry_id in ((Side.A, Tie.entry_a_id), (Side.B, Tie.entry_b_id))
    )
    affected = union(select(MatchPlayer.match_id, MatchPlayer.player_id), *rosters).subquery()
    rows = db.session.execute(
        select(Player.user_id, func.array_agg(affected.c.match_id))
        .join(affected, affected.c.player_id == Player.id)
        .where(affected.c.match_id.in_(match_ids), ~Player.anonymised)
        .group_by(Player.user_id)
    )
    return {user_id: list(own_ids) for user_id, own_ids in rows if user_id}
