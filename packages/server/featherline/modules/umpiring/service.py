"""Saves a pad's log. Every write holds the whole log, so a repeated or reordered request counts nothing twice."""

from featherline.core.database import db, get_or_404
from featherline.core.errors import ConflictError, InvalidFieldsError, NotFoundError
from featherline.modules.accounts.models import User
from featherline.modules.events.locking import emit_event_update, lock_event
from featherline.modules.matches.models import Match
from featherline.modules.results.service import save_result
from featherline.modules.umpiring.models import RallyLog
from featherline.modules.umpiring.queries import load_umpire_pad
from featherline.modules.umpiring.schemas import SaveRallyLogRequest
from featherline.rules.rallies import INITIAL_SCORE, GameLog, validate_game_logs
from featherline.rules.scoring import MatchStatus, ScoringFormat, get_match_winner
from featherline.rules.team_ties import MatchResult


def save_rally_log(match: Match, actor: User, request: SaveRallyLogRequest) -> RallyLog:
    match_id = match.id
    if match.event_id is None:
        raise NotFoundError
    event = lock_event(match.event_id, emit_update=False, is_score_only=True)
    match = get_or_404(Match, match_id)
    log = db.session.get(RallyLog, match_id)

    if log and is_already_saved(match, log, request):
        return log
    require_write_access(match, log, request)
    require_match_players(match, request)
    if match.status is MatchStatus.SCHEDULED:
        emit_event_update(event)

    game_logs = request.to_game_logs()
    save_result(match, actor, match.version, derive_result(game_logs, match.scoring))

    log = log or RallyLog(match_id=match_id)
    log.match_version, log.game_logs = match.version, game_logs
    log.device_id, log.sequence_number = request.device_id, request.sequence_number
    log.serving_side, log.server_id = request.serving_side, request.server_id
    db.session.add(log)
    return log


def is_already_saved(match: Match, log: RallyLog, request: SaveRallyLogRequest) -> bool:
    """Return whether the request repeats or precedes the write that produced the match's current score."""
    if log.match_version != match.version or log.device_id != request.device_id:
        return False
    if request.sequence_number == log.sequence_number:
        return request.to_game_logs() == log.game_logs
    return request.sequence_number < log.sequence_number


def require_write_access(match: Match, log: RallyLog | None, request: SaveRallyLogRequest) -> None:
    """The pad that wrote the current score may continue. Any other writer must have seen that score."""
    if log and log.match_version == match.version:
        if log.device_id == request.device_id and request.sequence_number > log.sequence_number:
            return
        if not request.is_takeover:
            raise build_conflict_error(match, "scored_on_another_device", "Another device is scoring this match")
    elif match.status.is_complete:
        raise build_conflict_error(match, "result_entered", "The match desk has entered this match’s result")

    if request.version != match.version and not is_only_started_since(match, log, request.version):
        raise build_conflict_error(match, "stale_version", "Someone else has changed this match")


def is_only_started_since(match: Match, log: RallyLog | None, version: int) -> bool:
    """The desk often starts a match after the pad has loaded it, which leaves no score to overwrite."""
    return log is None and match.version == version + 1 and match.game_scores == [INITIAL_SCORE]


def build_conflict_error(match: Match, code: str, message: str) -> ConflictError:
    return ConflictError(code, message, details=load_umpire_pad(match))


def require_match_players(match: Match, request: SaveRallyLogRequest) -> None:
    sides_by_player_id = {participant.player_id: participant.side for participant in match.participants}
    if request.server_id and (request.server_id, request.serving_side) not in sides_by_player_id.items():
        raise InvalidFieldsError({"serverId": "Choose a player of the serving side"})

    for game_index, game in enumerate(request.games):
        if not {game.first_server_id, game.first_receiver_id} <= {None, *sides_by_player_id}:
            raise InvalidFieldsError({f"games.{game_index}": "Choose a server and a receiver from this match"})


def derive_result(game_logs: list[GameLog], scoring: ScoringFormat) -> MatchResult:
    validate_game_logs(game_logs, scoring)
    games = tuple(game_log.score for game_log in game_logs)
    winner = get_match_winner(games, scoring)
    return MatchResult(MatchStatus.FINISHED if winner else MatchStatus.LIVE, games, winner)
