"""Changes to an entry's status and members. The caller holds the event's lock."""

from featherline.modules.entries.invites import remove_invite
from featherline.modules.entries.models import Entry, EntryMember, EntryStatus, InviteStatus


def refresh_entry_status(entry: Entry) -> None:
    """Recompute an active entry's status after a change to its members or invites."""
    if entry.is_active:
        entry.set_status(compute_entry_status(entry))


def compute_entry_status(entry: Entry) -> EntryStatus:
    if not entry.members and not entry.open_invites:
        return EntryStatus.WITHDRAWN
    # A declined or expired invite counts until it is replaced or removed, so the status does not depend on the clock.
    if entry.unaccepted_invites or not entry.has_enough_members:
        return EntryStatus.PENDING_PARTNER
    if entry.is_preapproved or entry.status is EntryStatus.APPROVED:
        return EntryStatus.APPROVED
    return EntryStatus.PENDING_REVIEW


def deactivate_entry(entry: Entry, status: EntryStatus, reason: str | None = None) -> None:
    """Set `status` to rejected or withdrawn, and remove the open invites."""
    for invite in entry.open_invites:
        remove_invite(invite)
    entry.set_status(status)
    entry.status_reason = reason


def remove_member(entry: Entry, member: EntryMember) -> None:
    """Remove `member` and the invites that added or would replace them. The caller then refreshes the status."""
    for invite in list(entry.invites):
        would_replace_member = (
            invite.replaced_player_id == member.player.id and invite.status is not InviteStatus.ACCEPTED
        )
        if would_replace_member or invite.invitee.id == member.player.user_id:
            remove_invite(invite)
    entry.members.remove(member)
