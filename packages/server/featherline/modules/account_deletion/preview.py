from sqlalchemy import select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.account_deletion.entries import list_entry_outcomes
from featherline.modules.account_deletion.schemas import (
    DeletionEffect,
    DeletionOutcome,
    DeletionPreviewResponse,
    SessionDeletionEffect,
)
from featherline.modules.account_deletion.staff_roles import compute_event_outcome, list_staffed_events, list_successors
from featherline.modules.accounts.models import User
from featherline.modules.entries.models import Entry
from featherline.modules.events.models import Event
from featherline.modules.personal_area.entry_queries import IS_ENTRY_CURRENT
from featherline.modules.play_sessions.models import Attendance, PlaySession

OUTCOME_DESCRIPTIONS = {
    DeletionOutcome.STAFF_ROLE_REMOVED: "You’ll be removed from its staff.",
    DeletionOutcome.EVENT_TRANSFERRED: "Your co-organiser {successor_email} will become its owner.",
    DeletionOutcome.EVENT_DELETED: "This draft will be deleted, with its entries, draws and results.",
    DeletionOutcome.EVENT_OWNERLESS: "It will stay visible, with registration closed and no owner.",
    DeletionOutcome.ENTRY_WITHDRAWN: "Your entry will be withdrawn.",
    DeletionOutcome.ENTRY_LEFT: "You’ll leave this entry, and its other players will be told.",
    DeletionOutcome.ENTRY_ANONYMISED: "You’ll stay in the published draw as “Anonymous player”.",
    DeletionOutcome.SESSION_CANCELLED: "It will be cancelled, and everyone going will be told.",
    DeletionOutcome.SESSION_LEFT: "You’ll give up your place.",
}


def build_deletion_preview(user: User) -> DeletionPreviewResponse:
    session_statement = (
        select(PlaySession)
        .join(Attendance)
        .where(Attendance.player_id == user.player_id)
        .where(PlaySession.start_at > get_current_time(), PlaySession.cancelled_at.is_(None))
        .order_by(PlaySession.start_at, PlaySession.id)
    )
    return DeletionPreviewResponse(
        events=[build_event_effect(event, user) for event in list_staffed_events(user)],
        entries=[build_entry_effect(entry, outcome) for entry, outcome in list_entry_outcomes(user, IS_ENTRY_CURRENT)],
        sessions=[build_session_effect(play_session, user) for play_session in db.session.scalars(session_statement)],
    )


def build_event_effect(event: Event, user: User) -> DeletionEffect:
    outcome = compute_event_outcome(event, user)
    successor_email = next((staff.user.email for staff in list_successors(event)), None)
    description = OUTCOME_DESCRIPTIONS[outcome].format(successor_email=successor_email)
    return DeletionEffect(id=event.id, name=event.name, outcome=outcome, description=description)


def build_entry_effect(entry: Entry, outcome: DeletionOutcome) -> DeletionEffect:
    name = f"{entry.category.name} at {entry.category.event.name}"
    return DeletionEffect(id=entry.id, name=name, outcome=outcome, description=OUTCOME_DESCRIPTIONS[outcome])


def build_session_effect(play_session: PlaySession, user: User) -> SessionDeletionEffect:
    outcome = DeletionOutcome.SESSION_CANCELLED if play_session.host_id == user.id else DeletionOutcome.SESSION_LEFT
    return SessionDeletionEffect(
        id=play_session.id,
        name=play_session.title,
        outcome=outcome,
        description=OUTCOME_DESCRIPTIONS[outcome],
        start_at=play_session.start_at,
        time_zone=play_session.time_zone,
    )
