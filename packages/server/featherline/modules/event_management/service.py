from datetime import date
from uuid import UUID

from sqlalchemy import exists, select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.draws.models import IS_DRAW_PUBLISHED, Draw
from featherline.modules.entrants.name_only_players import list_event_players, refresh_player_searchability
from featherline.modules.entries.models import EntryMember
from featherline.modules.event_management.schemas import CreateEventRequest, UpdateEventRequest
from featherline.modules.events.limits import MAX_DAY_COUNT
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Event, EventStaff, EventStatus, StaffRole
from featherline.modules.players.models import Player

NULLABLE_FIELDS = frozenset({"city", "registration_closes_at"})


def create_event(owner: User, request: CreateEventRequest) -> Event:
    validate_date_range(request.start_date, request.end_date)

    event = Event(**dict(request), staff=[EventStaff(user_id=owner.id, role=StaffRole.OWNER)])
    db.session.add(event)
    db.session.flush()
    return event


def update_event(event_id: UUID, request: UpdateEventRequest) -> Event:
    event = lock_event(event_id)
    validate_date_range(request.start_date or event.start_date, request.end_date or event.end_date)
    validate_closing_time(event, request)

    was_listed = event.is_listed
    for name, value in request.get_changes(nullable=NULLABLE_FIELDS).items():
        setattr(event, name, value)

    # A closing time that has passed would close a reopened registration again at once.
    if request.status is EventStatus.REGISTRATION_OPEN and not event.is_registration_open:
        event.registration_closes_at = None
    if event.is_listed != was_listed:
        refresh_player_searchability(event.id)
    return event


def validate_date_range(start_date: date, end_date: date) -> None:
    if end_date < start_date:
        raise InvalidFieldsError({"endDate": "The last day can’t be before the first"})
    if (end_date - start_date).days >= MAX_DAY_COUNT:
        raise InvalidFieldsError({"endDate": f"An event can last at most {MAX_DAY_COUNT} days"})


def validate_closing_time(event: Event, request: UpdateEventRequest) -> None:
    closes_at = request.registration_closes_at
    if closes_at and closes_at != event.registration_closes_at and closes_at <= get_current_time():
        raise InvalidFieldsError({"registrationClosesAt": "Choose a time in the future"})


def delete_draft_event(event_id: UUID) -> None:
    """An event can step back to draft, so its status alone does not show that nobody depends on it."""
    event = lock_event(event_id)
    if event.status is not EventStatus.DRAFT:
        raise ConflictError("event_not_draft", "Only a draft can be deleted")
    if db.session.scalar(select(exists().where(Draw.event_id == event.id, IS_DRAW_PUBLISHED))):
        raise ConflictError("draw_published", "An event with a published draw can’t be deleted")
    if list_event_players(event.id, Player.user_id.is_not(None), EntryMember.is_active.is_(True)):
        raise ConflictError("event_has_entries", "Players have entered this event. Reject their entries first.")

    db.session.delete(event)
