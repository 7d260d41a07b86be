"""Corrections to an entrant's name, gender, birth year, phone and club."""

from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db, get_or_404
from featherline.core.errors import NotFoundError
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.entries.models import Entry, EntryMember
from featherline.modules.entry_management.guards import lock_entry
from featherline.modules.entry_management.schemas import EditEntrantRequest
from featherline.modules.entry_management.service import record_entry_audit
from featherline.modules.matches.player_events import lock_player_events


def edit_entrant(entry_id: UUID, player_id: UUID, actor: User, request: EditEntrantRequest) -> Entry:
    """Update the player's forms throughout the event. An account holder's profile is never changed."""
    player = get_editable_member(get_or_404(Entry, entry_id), player_id).player
    if player.user_id is None:
        lock_player_events([player_id])
        player.name = request.name or player.name
        if "club" in request.model_fields_set:
            player.club_name = request.club

    entry = lock_entry(entry_id)
    statement = (
        select(EntryMember).join(Entry).where(Entry.event_id == entry.event_id, EntryMember.player_id == player_id)
    )
    for member in db.session.scalars(statement):
        member.form_data = member.form_data | request.model_dump(mode="json", exclude_unset=True)

    record_entry_audit(entry, actor, AuditAction.ENTRY_EDITED, field="formData")
    return entry


def get_editable_member(entry: Entry, player_id: UUID) -> EntryMember:
    member = entry.find_member(player_id)
    if member is None or member.player.anonymised:
        raise NotFoundError("This player is no longer in the entry")
    return member
