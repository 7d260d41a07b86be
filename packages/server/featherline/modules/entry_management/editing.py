from uuid import UUID

from sqlalchemy import update

from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.entrants.resolution import resolve_entrants
from featherline.modules.entrants.schemas import EntrantInput
from featherline.modules.entrants.service import add_or_invite_player, validate_player_count
from featherline.modules.entries.invites import remove_invite
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.entries.status import refresh_entry_status, remove_member
from featherline.modules.entry_management.guards import (
    lock_entry,
    require_outside_published_draw,
    require_unpublished_draw,
)
from featherline.modules.entry_management.schemas import EditEntryRequest
from featherline.modules.entry_management.seeds import require_unused_seed
from featherline.modules.entry_management.service import notify_members, record_entry_audit
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import IS_COURT_MATCH
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.registration.permissions import require_active_entry


def edit_entry(entry_id: UUID, actor: User, request: EditEntryRequest) -> Entry:
    entry = lock_entry(entry_id)
    if request.players:
        set_players(entry, actor, request.players)
    if "seed" in request.model_fields_set:
        set_seed(entry, actor, request.seed)
    if request.team_name:
        set_team_name(entry, actor, request.team_name)
    if request.is_paid is not None:
        set_paid_mark(entry, actor, request.is_paid)
    return entry


def set_paid_mark(entry: Entry, actor: User, is_paid: bool) -> None:
    if entry.is_paid != is_paid:
        entry.is_paid = is_paid
        record_entry_audit(entry, actor, AuditAction.ENTRY_EDITED, field="isPaid", value=is_paid)


def set_seed(entry: Entry, actor: User, seed: int | None) -> None:
    if entry.seed == seed:
        return
    require_active_entry(entry)
    require_unpublished_draw(entry.category)
    require_unused_seed(entry.category, seed)

    entry.seed = seed
    record_entry_audit(entry, actor, AuditAction.ENTRY_EDITED, field="seed", value=seed)


def set_team_name(entry: Entry, actor: User, team_name: str) -> None:
    if entry.team_name == team_name:
        return

    entry.team_name = team_name
    for entry_column, label_column in ((Match.entry_a_id, Match.label_a), (Match.entry_b_id, Match.label_b)):
        db.session.execute(
            update(Match).where(entry_column == entry.id, ~IS_COURT_MATCH).values({label_column: team_name})
        )
    record_entry_audit(entry, actor, AuditAction.ENTRY_EDITED, field="teamName")


def set_players(entry: Entry, actor: User, entrants: list[EntrantInput]) -> None:
    """Make `entrants` the line-up. Members and open invites that it lists are kept, and the others are removed."""
    validate_player_count(entry.category, len(entrants))
    event_players = resolve_entrants(entry.category.event, actor, entrants)
    player_ids = {event_player.player.id for event_player in event_players}
    current_player_ids = {*entry.player_ids, *(invite.invitee.player_id for invite in entry.open_invites)}
    if player_ids == current_player_ids and entry.unaccepted_invites == entry.open_invites:
        return
    require_active_entry(entry)
    require_outside_published_draw(entry)

    notify_members(entry, NotificationKind.ENTRY_MEMBER_REPLACED)
    remove_other_players(entry, player_ids)
    for event_player in event_players:
        if event_player.player.id not in current_player_ids:
            add_or_invite_player(entry, actor, event_player)

    entry.is_preapproved |= entry.status is EntryStatus.APPROVED
    refresh_entry_status(entry)
    record_entry_audit(entry, actor, AuditAction.ENTRY_EDITED, field="players")


def remove_other_players(entry: Entry, kept_player_ids: set[UUID]) -> None:
    for invite in entry.unaccepted_invites:
        if not invite.is_open or invite.invitee.player_id not in kept_player_ids:
            remove_invite(invite)
    for member in list(entry.members):
        if member.player_id not in kept_player_ids:
            remove_member(entry, member)
