"""Who may read and change an entry, and until when."""

from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db, get_or_404
from featherline.core.errors import ConflictError, ForbiddenError, NotFoundError
from featherline.modules.accounts.models import User
from featherline.modules.draws.state import require_unpublished_category
from featherline.modules.entries.models import Entry, EntryMember, Invite
from featherline.modules.events.models import Category, Event
from featherline.modules.events.permissions import get_visible_event


def get_visible_category(category_id: UUID) -> Category:
    category = get_or_404(Category, category_id)
    get_visible_event(category.event_id)
    return category


def get_visible_entry(entry_id: UUID, user: User) -> Entry:
    """Return the entry if `user` is one of its members or invitees."""
    entry = get_or_404(Entry, entry_id)
    if not entry.find_member(user.player_id) and all(invite.invitee_user_id != user.id for invite in entry.invites):
        raise NotFoundError
    return entry


def get_received_invite(invite_id: UUID, user: User) -> Invite:
    invite = db.session.scalar(select(Invite).where(Invite.id == invite_id, Invite.invitee_user_id == user.id))
    if invite is None:
        raise NotFoundError("This invite is no longer available")
    return invite


def get_own_member(entry: Entry, user: User) -> EntryMember:
    member = entry.find_member(user.player_id)
    if member is None:
        raise ForbiddenError("You aren’t in this entry")
    return member


def is_captain(entry: Entry, user: User) -> bool:
    """The captain manages the invites: the first member with an account, who is normally the submitter."""
    return entry.user_ids[:1] == [user.id]


def require_active_entry(entry: Entry) -> None:
    if not entry.is_active:
        raise ConflictError("entry_inactive", f"This entry has been {entry.status}")


def require_open_registration(event: Event) -> None:
    if not event.is_registration_open:
        raise ConflictError("registration_closed", "Registration is closed")


def require_unpublished_draw(category_id: UUID) -> None:
    require_unpublished_category(category_id, "The draw has been published. Ask the organiser to make this change.")
