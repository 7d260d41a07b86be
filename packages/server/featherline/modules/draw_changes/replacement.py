from uuid import UUID

from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.draw_changes.schemas import ReplacePlayerRequest
from featherline.modules.draw_changes.withdrawal import list_published_entry_draws
from featherline.modules.draws.member_replacement import complete_member_replacement
from featherline.modules.entrants.resolution import resolve_entrant
from featherline.modules.entrants.service import add_or_invite_player
from featherline.modules.entries.invites import remove_invite
from featherline.modules.entries.models import Entry, InviteStatus
from featherline.modules.entry_management.guards import lock_entry
from featherline.modules.entry_management.review import require_not_withdrawn
from featherline.modules.entry_management.service import record_entry_audit
from featherline.modules.players.models import Player


def replace_player(entry_id: UUID, actor: User, request: ReplacePlayerRequest) -> Entry:
    """Replace a member of a drawn entry. An account holder is invited, and replaces the member on accepting."""
    entry = lock_entry(entry_id)
    require_not_withdrawn(entry)
    if not list_published_entry_draws(entry):
        raise ConflictError("draw_not_published", "This entry isn’t in a published draw. Edit the entry instead.")
    if entry.find_member(request.player_id) is None:
        raise InvalidFieldsError({"playerId": "This player isn’t in the entry"})

    replacement = resolve_entrant(entry.category.event, actor, request.replacement, "replacement")
    remove_superseded_invites(entry, request.player_id, replacement.player)
    add_or_invite_player(entry, actor, replacement)

    if entry.find_member(replacement.player.id):
        complete_member_replacement(entry, request.player_id, replacement.player.id, actor)
    else:
        entry.invites[-1].replaced_player_id = request.player_id
        record_entry_audit(entry, actor, AuditAction.ENTRY_EDITED)
    return entry


def remove_superseded_invites(entry: Entry, old_player_id: UUID, new_player: Player) -> None:
    for invite in [invite for invite in entry.invites if invite.status is not InviteStatus.ACCEPTED]:
        if invite.replaced_player_id == old_player_id or invite.invitee_user_id == new_player.user_id:
            remove_invite(invite)
