"""What deleting an account does to the events that it owns or helps to run."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from featherline.core.database import db
from featherline.modules.account_deletion.schemas import DeletionOutcome
from featherline.modules.accounts.models import User
from featherline.modules.events.models import Event, EventStaff, EventStatus, StaffRole


def list_staffed_events(user: User) -> Sequence[Event]:
    statement = (
        select(Event)
        .where(Event.staff.any(user_id=user.id))
        .options(selectinload(Event.staff).joinedload(EventStaff.user))
        .order_by(Event.sort_key, Event.id)
    )
    return db.session.scalars(statement).all()


def get_staff_member(event: Event, user: User) -> EventStaff:
    return next(staff for staff in event.staff if staff.user_id == user.id)


def list_successors(event: Event) -> list[EventStaff]:
    """Return the co-organisers, longest-standing first."""
    organisers = [staff for staff in event.staff if staff.role is StaffRole.ORGANISER and not staff.user.deleted_at]
    return sorted(organisers, key=lambda staff: (staff.created_at, staff.user_id))


def compute_event_outcome(event: Event, user: User) -> DeletionOutcome:
    if get_staff_member(event, user).role is not StaffRole.OWNER:
        return DeletionOutcome.STAFF_ROLE_REMOVED
    if list_successors(event):
        return DeletionOutcome.EVENT_TRANSFERRED
    return DeletionOutcome.EVENT_DELETED if event.status is EventStatus.DRAFT else DeletionOutcome.EVENT_OWNERLESS


def erase_staff_roles(user: User) -> None:
    """The caller holds the locks of the events."""
    for event in list_staffed_events(user):
        outcome = compute_event_outcome(event, user)
        event.staff.remove(get_staff_member(event, user))
        # The unique index allows one owner, so the old row must be deleted before the successor's is updated.
        db.session.flush()

        if outcome is DeletionOutcome.EVENT_TRANSFERRED:
            list_successors(event)[0].role = StaffRole.OWNER
        elif outcome is DeletionOutcome.EVENT_DELETED:
            db.session.delete(event)
        elif outcome is DeletionOutcome.EVENT_OWNERLESS and event.status is EventStatus.REGISTRATION_OPEN:
            event.status = EventStatus.REGISTRATION_CLOSED
