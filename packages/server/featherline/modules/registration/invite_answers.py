"""An invitee's answers. Repeating an answer changes nothing, so a client can retry it."""

from uuid import UUID

from featherline.core.errors import ConflictError
from featherline.modules.accounts.models import User
from featherline.modules.draws.member_replacement import complete_member_replacement
from featherline.modules.entries.checks import require_not_entered
from featherline.modules.entries.forms import EntryForm
from featherline.modules.entries.invites import resolve_invite
from featherline.modules.entries.models import Entry, Invite, InviteStatus
from featherline.modules.entries.status import refresh_entry_status
from featherline.modules.events.locking import lock_event
from featherline.modules.registration.permissions import (
    get_received_invite,
    require_active_entry,
    require_unpublished_draw,
)
from featherline.modules.registration.profile_sync import build_profile_form_data, fill_empty_profile_fields

CLOSED_INVITE_MESSAGES = {
    InviteStatus.ACCEPTED: "You’ve already accepted this invite",
    InviteStatus.DECLINED: "You’ve already declined this invite",
    InviteStatus.EXPIRED: "This invite has expired",
}


def accept_invite(invite_id: UUID, user: User, form: EntryForm | None = None) -> Entry:
    """Add `user` to the invite's entry. The fields that `form` omits come from the profile."""
    invite = lock_received_invite(invite_id, user)
    entry = invite.entry
    if invite.status is InviteStatus.ACCEPTED:
        return entry

    require_acceptable_invite(invite)

    form = form or EntryForm()
    entry.add_member(user.player, build_profile_form_data(user) | form.model_dump(mode="json", exclude_unset=True))
    resolve_invite(invite, InviteStatus.ACCEPTED)
    if invite.replaced_player_id:
        complete_member_replacement(entry, invite.replaced_player_id, user.player_id, invite.inviter)
    refresh_entry_status(entry)
    fill_empty_profile_fields(user, form)
    return entry


def decline_invite(invite_id: UUID, user: User) -> Entry:
    invite = lock_received_invite(invite_id, user)
    if invite.status is not InviteStatus.DECLINED:
        require_open_invite(invite)
        resolve_invite(invite, InviteStatus.DECLINED)
        refresh_entry_status(invite.entry)
    return invite.entry


def lock_received_invite(invite_id: UUID, user: User) -> Invite:
    lock_event(get_received_invite(invite_id, user).entry.event_id)
    # The transaction that held the lock before may have deleted the invite.
    return get_received_invite(invite_id, user)


def require_acceptable_invite(invite: Invite) -> None:
    require_open_invite(invite)
    if invite.is_past_registration:
        raise ConflictError("registration_closed", "Registration is closed, so this invite can’t be accepted")
    if not invite.is_from_organiser:
        require_unpublished_draw(invite.entry.category_id)
    require_not_entered(invite.entry.category, [invite.invitee.player_id], invite.invitee)


def require_open_invite(invite: Invite) -> None:
    require_active_entry(invite.entry)
    if not invite.is_open:
        raise ConflictError(f"invite_{invite.current_status}", CLOSED_INVITE_MESSAGES[invite.current_status])
