"""Enters, corrects and clears the results of tournament matches."""

from dataclasses import asdict, replace

from pydantic import JsonValue

from featherline.core.database import db, get_or_404
from featherline.core.errors import ConflictError, NotFoundError
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from featherline.modules.draws.models import Draw
from featherline.modules.draws.recomputation import recompute_draws
from featherline.modules.draws.state import get_match_result, get_match_state, load_withdrawn_entry_ids
from featherline.modules.draws.ties import is_cancelled_rubber, recompute_tie, store_result
from featherline.modules.events.locking import emit_event_update, invalidate_cached_bodies, lock_event
from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match
from featherline.modules.matches.service import require_current_version
from featherline.rules.advancement import is_automatic_walkover
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus, Side, validate_result
from featherline.rules.team_ties import MatchResult


def save_result(match: Match, actor: User, version: int, result: MatchResult) -> Match:
    """Store a result, or a running score if its status is `live`, and update everything that follows from it."""
    event = lock_playable_match(match, version, is_score_only=True)
    require_result_allowed(match, result.status)
    winner = validate_result(result.status, result.games, result.winner, match.scoring)

    change_result(event, match, actor, replace(result, winner=winner))
    return match


def clear_result(match: Match, actor: User, version: int) -> Match:
    event = lock_playable_match(match, version)
    if match.status is MatchStatus.SCHEDULED:
        return match
    require_result_allowed(match, MatchStatus.SCHEDULED)
    if is_automatic_walkover(get_match_state(match), load_withdrawn_entry_ids(match.category_id)):
        raise ConflictError("automatic_walkover", "This walkover follows from a withdrawal, so it can’t be cleared")

    change_result(event, match, actor, MatchResult())
    return match


def lock_playable_match(match: Match, version: int, *, is_score_only: bool = False) -> Event:
    """Lock the match's event, and require a published match with both sides at `version`."""
    match_id = match.id
    if match.event_id is None:
        raise NotFoundError
    event = lock_event(match.event_id, emit_update=False, is_score_only=is_score_only)
    # The transaction that held the lock before may have deleted the match.
    require_current_version(get_or_404(Match, match_id), version)

    if is_cancelled_rubber(match):
        raise ConflictError("tie_decided", "This tie is already decided, so this rubber isn’t played")
    if not match.is_published:
        raise ConflictError("draw_not_published", "Publish the draw first")
    if match.entry_a_id is None or match.entry_b_id is None:
        raise ConflictError("sides_unknown", "Both sides of this match must be known first")
    return event


def require_result_allowed(match: Match, status: MatchStatus) -> None:
    unplayed_statuses = {MatchStatus.SCHEDULED, MatchStatus.WALKOVER}
    if match.discipline is Discipline.TEAM and not {match.status, status} <= unplayed_statuses:
        raise ConflictError("result_from_rubbers", "This tie’s result follows from its rubbers. Change those instead.")
    if match.tie_id and status not in unplayed_statuses and not all(match.get_player_ids(side) for side in Side):
        raise ConflictError("lineup_missing", "Set both line-ups for this rubber first")

    is_resumed = status is MatchStatus.LIVE and match.status.is_complete
    if is_resumed and load_withdrawn_entry_ids(match.category_id) & {match.entry_a_id, match.entry_b_id}:
        raise ConflictError("entry_withdrawn", "One side has withdrawn, so this match can’t be in play")


def change_result(event: Event, match: Match, actor: User, result: MatchResult) -> None:
    """A running score affects no other match, except that a rubber's first one starts its tie."""
    previous_result = get_match_result(match)
    store_result(match, result)
    if previous_result.status is result.status is MatchStatus.LIVE:
        return

    invalidate_cached_bodies(event)
    draw_match = get_or_404(Match, match.tie_id) if match.tie_id else match
    draw = db.session.get_one(Draw, draw_match.draw_id)
    if match.tie_id:
        recompute_tie(draw_match, draw)
    if previous_result.status.is_complete or result.status.is_complete:
        recompute_draws([draw])
        emit_event_update(event)
    if previous_result.status.is_complete or result.status is not MatchStatus.LIVE:
        record_result_audit(event, match, actor, previous_result)


def record_result_audit(event: Event, match: Match, actor: User, previous_result: MatchResult) -> None:
    if match.status is MatchStatus.SCHEDULED:
        action = AuditAction.RESULT_CLEARED
    else:
        action = AuditAction.RESULT_CORRECTED if previous_result.status.is_complete else AuditAction.RESULT_ENTERED

    details = serialize_result(get_match_result(match)) | {"previous": serialize_result(previous_result)}
    record_audit(event.id, actor, action, category_id=match.category_id, match_id=match.id, details=details)


def serialize_result(result: MatchResult) -> dict[str, JsonValue]:
    return {"status": result.status, "games": [asdict(game) for game in result.games], "winner": result.winner}
