"""Edits to the draft schedule, which only the event's organisers see."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from featherline.core.database import db
from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.modules.events.locking import lock_event
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import IS_COURT_MATCH
from featherline.modules.scheduling.models import DraftAssignment, MatchPin
from featherline.modules.scheduling.queries import CALLED_AT
from featherline.modules.scheduling.schemas import DraftChange
from featherline.rules.scoring import MatchStatus


def change_draft(event_id: UUID, changes: Sequence[DraftChange]) -> None:
    """Apply all of `changes` or none. The last change of a match wins."""
    lock_event(event_id, emit_update=False)
    change_by_id = {change.match_id: change for change in changes}
    statement = select(Match).where(Match.event_id == event_id, Match.id.in_(change_by_id), IS_COURT_MATCH)
    match_by_id = {match.id: match for match in db.session.scalars(statement)}
    for index, change in enumerate(changes):
        if change.match_id not in match_by_id:
            raise InvalidFieldsError({f"changes.{index}.matchId": "This match is no longer in the event"})
        if match_by_id[change.match_id].status is not MatchStatus.SCHEDULED:
            raise ConflictError("match_started", "A match that has started can’t be moved")
    if db.session.scalar(statement.where(CALLED_AT.is_not(None)).limit(1)):
        raise ConflictError("match_called", "A match that has been called to court can’t be moved")

    db.session.execute(delete(DraftAssignment).where(DraftAssignment.match_id.in_(change_by_id)))
    for match_id, change in change_by_id.items():
        match = match_by_id[match_id]
        if (change.scheduled_at, change.court) != (match.scheduled_at, match.court):
            db.session.add(DraftAssignment(match_id=match_id, scheduled_at=change.scheduled_at, court=change.court))
    update_pins(change_by_id.values())


def update_pins(changes: Collection[DraftChange]) -> None:
    unpinned_ids = [change.match_id for change in changes if change.is_pinned is False or not change.scheduled_at]
    db.session.execute(delete(MatchPin).where(MatchPin.match_id.in_(unpinned_ids)))
    if pins := [{"match_id": change.match_id} for change in changes if change.is_pinned]:
        db.session.execute(insert(MatchPin).on_conflict_do_nothing(), pins)


def discard_draft(event_id: UUID) -> None:
    """Return to the published schedule. A pin on a discarded time is removed with it."""
    lock_event(event_id, emit_update=False)
    drafted_ids = select(DraftAssignment.match_id).join(Match).where(Match.event_id == event_id)
    db.session.execute(delete(MatchPin).where(MatchPin.match_id.in_(drafted_ids)))
    delete_draft_assignments(event_id)


def delete_draft_assignments(event_id: UUID) -> None:
    match_ids = select(Match.id).where(Match.event_id == event_id)
    db.session.execute(delete(DraftAssignment).where(DraftAssignment.match_id.in_(match_ids)))
