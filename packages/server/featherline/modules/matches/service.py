"""The one way to change a match's score, for tournaments and sessions alike."""

from collections.abc import Sequence
from dataclasses import asdict

from blinker import Signal

from featherline.core.clock import get_current_time
from featherline.core.errors import ConflictError
from featherline.core.realtime import LIVE_ROOM, emit_after_commit
from featherline.modules.events.locking import emit_event_update
from featherline.modules.events.models import EventStatus
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import load_match
from featherline.modules.matches.schemas import MatchUpdate, StaleVersionDetails
from featherline.rules.scoring import GameScore, MatchStatus, Side

match_status_changed = Signal("Sent with the match, inside the transaction, when its status or winner has changed.")


def require_current_version(match: Match, version: int) -> None:
    if version != match.version:
        details = StaleVersionDetails(match=load_match(match.id))
        raise ConflictError("stale_version", "Someone else has just changed this match", details=details)


def apply_score(match: Match, status: MatchStatus, games: Sequence[GameScore], winner: Side | None) -> None:
    """Store a validated score on a flushed match and emit `match:update`. The caller holds the parent's lock."""
    has_status_changed = (status, winner) != (match.status, match.winner)

    match.status = status
    match.games = [asdict(game) for game in games]
    match.winner = winner
    match.version += 1
    update_actual_times(match)

    emit_match_update(match)
    if has_status_changed:
        match_status_changed.send(match)


def update_actual_times(match: Match) -> None:
    """A correction keeps the original times; a cleared result loses them."""
    match.finished_at = (match.finished_at or get_current_time()) if match.status.is_complete else None
    if match.status is MatchStatus.SCHEDULED:
        match.started_at = None
    elif match.status is MatchStatus.LIVE:
        match.started_at = match.started_at or get_current_time()


def emit_match_update(match: Match) -> None:
    if match.event and match.event.status is EventStatus.DRAFT:
        # Spectators who subscribed before the event stepped back to draft are still in its rooms.
        emit_event_update(match.event)
        return

    rooms = [f"match:{match.id}"]
    if match.event is None:
        rooms.append(f"session:{match.session_id}")
    elif match.is_published:
        rooms.append(f"event:{match.event_id}")
        if match.event.is_listed:
            rooms.append(LIVE_ROOM)

    update = MatchUpdate(
        match_id=match.id, version=match.version, games=match.games, status=match.status, winner=match.winner
    )
    emit_after_commit(update, rooms)
