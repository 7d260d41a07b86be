"""A member's changes to an entry: their own details, leaving and withdrawing."""

from featherline.core.errors import ConflictError, ForbiddenError
from featherline.modules.accounts.models import User
from featherline.modules.entries.forms import EntryForm
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.entries.status import deactivate_entry, refresh_entry_status, remove_member
from featherline.modules.events.locking import lock_event
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.notifications.service import notify_users
from featherline.modules.registration.permissions import get_own_member, require_active_entry, require_unpublished_draw
from featherline.modules.registration.profile_sync import fill_empty_profile_fields


def update_own_form(entry: Entry, user: User, form: EntryForm) -> None:
    """Change the fields that `form` sets, and keep the others."""
    lock_event(entry.event_id)
    member = get_own_member(entry, user)
    require_active_entry(entry)

    member.form_data = member.form_data | form.model_dump(mode="json", exclude_unset=True)
    fill_empty_profile_fields(user, form)


def withdraw_own_entry(entry: Entry, user: User) -> None:
    lock_event(entry.event_id)
    if entry.submitted_by != user.id:
        raise ForbiddenError("Only the player who submitted this entry can withdraw it")
    if entry.status is EntryStatus.WITHDRAWN:
        return
    require_active_entry(entry)
    require_unpublished_draw(entry.category_id)

    deactivate_entry(entry, EntryStatus.WITHDRAWN)
    notify_other_members(entry, user, NotificationKind.ENTRY_WITHDRAWN)


def leave_entry(entry: Entry, user: User) -> None:
    lock_event(entry.event_id)
    member = get_own_member(entry, user)
    if entry.submitted_by == user.id:
        raise ConflictError("submitter_cannot_leave", "You submitted this entry, so withdraw it instead")
    require_active_entry(entry)
    require_unpublished_draw(entry.category_id)

    remove_member(entry, member)
    refresh_entry_status(entry)
    notify_other_members(entry, user, NotificationKind.ENTRY_MEMBER_LEFT)


def notify_other_members(entry: Entry, actor: User, kind: NotificationKind) -> None:
    user_ids = set(entry.user_ids) - {actor.id}
    notify_users(
        user_ids, kind, by_email=True, actor_player_id=actor.player_id, event_id=entry.event_id, entry_id=entry.id
    )
