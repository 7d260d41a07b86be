"""Who may read an event, and who may manage it."""

from uuid import UUID

from featherline.core.database import db, get_or_404
from featherline.core.errors import ForbiddenError, NotFoundError
from featherline.core.realtime import register_room_guard
from featherline.modules.accounts.authentication import get_current_user, get_optional_user
from featherline.modules.events.models import Category, Event, EventStaff, EventStatus, StaffRole


def find_staff_role(event_id: UUID, user_id: UUID | None) -> StaffRole | None:
    staff = db.session.get(EventStaff, (event_id, user_id)) if user_id else None
    return staff.role if staff else None


@register_room_guard("event")
def can_view_event(event_id: UUID, user_id: UUID | None) -> bool:
    """A draft is visible to its staff only. An unlisted event is visible to anyone who has its id."""
    event = db.session.get(Event, event_id)
    return event is not None and (event.status is not EventStatus.DRAFT or bool(find_staff_role(event_id, user_id)))


def get_visible_event(event_id: UUID) -> Event:
    """Return the event if the current user or guest may read it."""
    event = get_or_404(Event, event_id)
    user = get_optional_user()
    if not can_view_event(event_id, user.id if user else None):
        raise NotFoundError
    return event


def get_managed_event(event_id: UUID | None, required_role: StaffRole = StaffRole.ORGANISER) -> Event:
    """Return the event if the current user has at least `required_role` in it."""
    if event_id is None:
        raise NotFoundError
    event = get_visible_event(event_id)
    role = find_staff_role(event_id, get_current_user().id)
    if role is None or not role.includes_role(required_role):
        raise ForbiddenError
    return event


def get_managed_category(category_id: UUID, required_role: StaffRole = StaffRole.ORGANISER) -> Category:
    category = get_or_404(Category, category_id)
    get_managed_event(category.event_id, required_role)
    return category
