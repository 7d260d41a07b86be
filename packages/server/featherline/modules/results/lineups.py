"""Chooses the players of a rubber from the two teams' rosters."""

from uuid import UUID

from featherline.core.database import db
from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from featherline.modules.draws.state import get_match_state
from featherline.modules.entries.models import Entry
from featherline.modules.events.locking import emit_event_update
from featherline.modules.matches.models import Match
from featherline.modules.results.schemas import SetLineupRequest
from featherline.modules.results.service import lock_playable_match
from featherline.rules.scoring import MatchStatus, Side


def set_lineup(rubber: Match, actor: User, lineup: SetLineupRequest) -> Match:
    """The line-up of a played rubber can be corrected, but not cleared."""
    event = lock_playable_match(rubber, lineup.version)
    if rubber.tie_id is None:
        raise ConflictError("not_a_rubber", "Only the rubbers of a team tie have line-ups")

    rubber.set_player_ids(resolve_side(rubber, Side.A, lineup.side_a), resolve_side(rubber, Side.B, lineup.side_b))
    rubber.version += 1

    emit_event_update(event)
    record_audit(event.id, actor, AuditAction.LINEUP_SET, category_id=rubber.category_id, match_id=rubber.id)
    return rubber


def resolve_side(rubber: Match, side: Side, player_ids: list[UUID] | None) -> list[UUID]:
    if player_ids is None:
        return rubber.get_player_ids(side)
    if not player_ids and rubber.status in (MatchStatus.SCHEDULED, MatchStatus.WALKOVER):
        return []

    player_count = rubber.discipline.min_player_count
    if not len(player_ids) == len(set(player_ids)) == player_count:
        message = "Choose 1 player" if player_count == 1 else f"Choose {player_count} different players"
        raise InvalidFieldsError({f"side{side}": message})

    team = db.session.get_one(Entry, get_match_state(rubber).get_entry_id(side))
    if not set(player_ids) <= set(team.player_ids) - set(rubber.get_player_ids(side.opponent)):
        raise InvalidFieldsError({f"side{side}": f"Choose players from {team.team_name}"})
    return player_ids
