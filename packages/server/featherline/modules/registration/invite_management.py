"""The captain's changes to the invites of a submitted entry."""

from uuid import UUID

from featherline.core.errors import ConflictError, ForbiddenError, NotFoundError
from featherline.modules.accounts.models import User
from featherline.modules.entries.invites import remove_invite
from featherline.modules.entries.models import Entry, EntryStatus, InviteStatus
from featherline.modules.entries.status import refresh_entry_status
from featherline.modules.events.locking import lock_event
from featherline.modules.registration.invitees import send_invites
from featherline.modules.registration.permissions import (
    is_captain,
    require_active_entry,
    require_open_registration,
    require_unpublished_draw,
)
from featherline.modules.registration.schemas import InviteeRequest


def invite_players(entry: Entry, user: User, invitee_requests: list[InviteeRequest]) -> None:
    """Send new invites, which replace the declined and expired ones."""
    lock_captained_entry(entry, user)
    require_open_registration(entry.category.event)
    if entry.status is EntryStatus.APPROVED:
        raise ConflictError("entry_approved", "This entry has been approved. Ask the organiser to add a player.")

    for invite in entry.failed_invites:
        remove_invite(invite)
    send_invites(entry, user, invitee_requests)
    entry.is_preapproved = False
    refresh_entry_status(entry)


def cancel_invite(entry: Entry, user: User, invite_id: UUID) -> None:
    lock_captained_entry(entry, user)
    invite = next((invite for invite in entry.invites if invite.id == invite_id), None)
    if invite is None:
        raise NotFoundError
    if invite.status is InviteStatus.ACCEPTED:
        raise ConflictError("invite_accepted", f"{invite.invitee.player.name} has already accepted this invite")

    remove_invite(invite)
    refresh_entry_status(entry)


def drop_invites(entry: Entry, user: User) -> None:
    """Complete a team with the members who have accepted."""
    lock_captained_entry(entry, user)
    if not entry.has_enough_members:
        min_count = entry.category.discipline.min_player_count
        raise ConflictError("too_few_players", f"This entry needs at least {min_count} players")

    for invite in entry.unaccepted_invites:
        remove_invite(invite)
    refresh_entry_status(entry)


def lock_captained_entry(entry: Entry, user: User) -> None:
    lock_event(entry.event_id)
    if not is_captain(entry, user):
        raise ForbiddenError("Only the first player of this entry can change its invites")
    require_active_entry(entry)
    require_unpublished_draw(entry.category_id)
