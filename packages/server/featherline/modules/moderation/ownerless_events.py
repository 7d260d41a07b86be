"""Events whose owner deleted their account without leaving a co-organiser."""

from uuid import UUID

from featherline.core.database import db
from featherline.core.errors import ConflictError
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.accounts.service import get_or_create_user
from featherline.modules.event_listing.queries import SELECT_EVENT_SUMMARIES, build_event_summary
from featherline.modules.event_listing.schemas import EventPage
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Event, EventStaff, StaffRole
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.notifications.service import notify_users
from featherline.modules.players.models import Source


def list_ownerless_events(query: PageQuery) -> EventPage:
    statement = SELECT_EVENT_SUMMARIES.where(Event.source == Source.PLATFORM, ~Event.staff.any(role=StaffRole.OWNER))
    rows, next_cursor = paginate_rows(statement.order_by(Event.sort_key, Event.id), query)
    return EventPage(items=[build_event_summary(*row) for row in rows], next_cursor=next_cursor)


def assign_event_owner(event_id: UUID, email: str) -> None:
    event = lock_event(event_id, emit_update=False)
    if any(staff.role is StaffRole.OWNER for staff in event.staff):
        raise ConflictError("event_has_owner", "This event already has an owner")

    owner = get_or_create_user(email)
    # `merge` promotes a scorer of the event instead of inserting a second row.
    db.session.merge(EventStaff(event_id=event.id, user_id=owner.id, role=StaffRole.OWNER))
    notify_users([owner.id], NotificationKind.STAFF_ADDED, by_email=True, event_id=event.id)
