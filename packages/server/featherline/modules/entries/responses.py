"""Builds an entry's response for one viewer, without the personal data that the viewer may not see."""

from typing import Any

from sqlalchemy.orm import joinedload, selectinload

from featherline.modules.accounts.models import User
from featherline.modules.entries.forms import list_missing_fields
from featherline.modules.entries.models import Entry, EntryMember, Invite
from featherline.modules.entries.schemas import EntryMemberResponse, EntryResponse, InviteResponse
from featherline.modules.events.models import Category
from featherline.modules.players.schemas import PlayerSummary

# With these options, building the responses of a list of entries issues no further query.
ENTRY_LOAD_OPTIONS = (
    selectinload(Entry.category).joinedload(Category.event),
    selectinload(Entry.members),
    selectinload(Entry.invites).options(joinedload(Invite.inviter), joinedload(Invite.invitee)),
)


def build_entry_response(entry: Entry, viewer: User, *, is_organiser: bool = False) -> EntryResponse:
    readable_members = [member for member in entry.members if is_organiser or member.player.id == viewer.player_id]
    members = [
        EntryMemberResponse(player=member.player, form_data=member.form_data if member in readable_members else None)
        for member in entry.members
    ]
    return EntryResponse(**collect_entry_fields(entry, viewer, readable_members), members=members)


def collect_entry_fields(entry: Entry, viewer: User, readable_members: list[EntryMember]) -> dict[str, Any]:
    """Return every field of `EntryResponse` except `members`. `viewer` may read the forms of `readable_members`."""
    category, event = entry.category, entry.category.event
    form_member = next(iter(readable_members), None)

    return {
        "id": entry.id,
        "event_id": event.id,
        "event_name": event.name,
        "event_status": event.status,
        "event_start_date": event.start_date,
        "event_end_date": event.end_date,
        "category_id": category.id,
        "category_name": category.name,
        "discipline": category.discipline,
        "status": entry.status,
        "status_reason": entry.status_reason,
        "team_name": entry.team_name,
        "submitted_by": entry.submitted_by,
        "created_at": entry.created_at,
        "player_ids": entry.player_ids,
        "invites": [build_invite_response(invite, viewer) for invite in entry.invites],
        "form_data": form_member.form_data if form_member else None,
        "missing_fields": list_missing_fields(form_member) if form_member else [],
    }


def build_invite_response(invite: Invite, viewer: User) -> InviteResponse:
    player = invite.visible_player
    return InviteResponse(
        id=invite.id,
        entry_id=invite.entry.id,
        status=invite.current_status,
        expires_at=invite.expires_at,
        inviter=PlayerSummary.model_validate(invite.inviter.player),
        is_from_organiser=invite.is_from_organiser,
        invitee_user_id=player.user_id if player else None,
        invitee=PlayerSummary.model_validate(player) if player else None,
        email=invite.invitee.email if invite.is_by_email and invite.inviter.id == viewer.id else None,
    )
