from uuid import UUID

from featherline.core.database import db
from featherline.core.errors import ConflictError, ForbiddenError
from featherline.modules.accounts.models import User
from featherline.modules.accounts.service import get_or_create_user, has_blocked
from featherline.modules.event_staff.schemas import AddStaffRequest
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import EventStaff, StaffRole
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.notifications.service import notify_users

MAX_STAFF_COUNT = 100


def add_staff_member(event_id: UUID, owner: User, request: AddStaffRequest) -> EventStaff:
    """Add the account of `request.email` to the staff, or change its role if it is there already."""
    event = lock_event(event_id, emit_update=False)
    user = get_or_create_user(request.email)
    if staff := db.session.get(EventStaff, (event.id, user.id)):
        require_not_owner(staff)
        staff.role = StaffRole(request.role)
        return staff

    if len(event.staff) >= MAX_STAFF_COUNT:
        raise ConflictError("too_many_staff", f"An event can have at most {MAX_STAFF_COUNT} staff")
    if has_blocked(user.id, owner.id):
        raise ForbiddenError(f"You can’t add {request.email}")

    staff = EventStaff(event_id=event.id, user_id=user.id, role=StaffRole(request.role))
    event.staff.append(staff)
    notify_users(
        [user.id], NotificationKind.STAFF_ADDED, by_email=True, actor_player_id=owner.player_id, event_id=event.id
    )
    return staff


def remove_staff_member(event_id: UUID, user_id: UUID) -> None:
    lock_event(event_id, emit_update=False)
    if staff := db.session.get(EventStaff, (event_id, user_id)):
        require_not_owner(staff)
        db.session.delete(staff)


def require_not_owner(staff: EventStaff) -> None:
    if staff.role is StaffRole.OWNER:
        raise ConflictError("owner_required", "The event’s owner can’t be removed or given another role")
