from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import load_match
from featherline.modules.umpiring.models import RallyLog
from featherline.modules.umpiring.schemas import GameLogResponse, RallyLogResponse, UmpirePadResponse
from featherline.rules.rallies import reconcile_game_logs
from featherline.rules.scoring import MatchStatus


def refresh_match_with_log(match: Match) -> RallyLog | None:
    """Reload `match` and read its log in one statement, so that no rally can be saved between the two reads."""
    statement = select(Match, RallyLog).outerjoin(RallyLog).where(Match.id == match.id)
    _, log = db.session.execute(statement.execution_options(populate_existing=True)).one()
    return log


def load_rally_log(match: Match) -> RallyLogResponse:
    return build_rally_log(match, refresh_match_with_log(match))


def load_umpire_pad(match: Match) -> UmpirePadResponse:
    log = refresh_match_with_log(match)
    return UmpirePadResponse(
        match=load_match(match.id),
        rally_log=build_rally_log(match, log),
        device_id=log.device_id if log and log.match_version == match.version else None,
        sequence_number=log.sequence_number if log else 0,
    )


def build_rally_log(match: Match, log: RallyLog | None) -> RallyLogResponse:
    game_logs = reconcile_game_logs(log.game_logs if log else [], match.game_scores)
    live_log = log if log and log.match_version == match.version and match.status is MatchStatus.LIVE else None
    return RallyLogResponse(
        version=match.version,
        games=[GameLogResponse.model_validate(game_log) for game_log in game_logs],
        serving_side=live_log.serving_side if live_log else None,
        server_id=live_log.server_id if live_log else None,
    )
