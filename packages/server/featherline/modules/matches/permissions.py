from uuid import UUID

from featherline.core.database import db, get_or_404
from featherline.core.errors import NotFoundError
from featherline.core.realtime import register_room_guard
from featherline.modules.accounts.authentication import get_optional_user
from featherline.modules.events.models import StaffRole
from featherline.modules.events.permissions import can_view_event, find_staff_role, get_managed_event
from featherline.modules.matches.models import Match


@register_room_guard("match")
def can_view_match(match_id: UUID, user_id: UUID | None) -> bool:
    match = db.session.get(Match, match_id)
    if match is None:
        return False
    if match.event_id is None:
        return True
    if match.tie_id:
        return can_view_match(match.tie_id, user_id)
    if not match.is_published:
        return find_staff_role(match.event_id, user_id) is not None
    return can_view_event(match.event_id, user_id)


def get_visible_match(match_id: UUID) -> Match:
    match = get_or_404(Match, match_id)
    user = get_optional_user()
    if not can_view_match(match_id, user.id if user else None):
        raise NotFoundError
    return match


def get_managed_match(match_id: UUID, required_role: StaffRole = StaffRole.ORGANISER) -> Match:
    match = get_or_404(Match, match_id)
    get_managed_event(match.event_id, required_role)
    return match
