"""Plays an event's matches through the match desk's and the umpire pad's services."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from random import Random
from uuid import UUID

from sqlalchemy import select

from dev.random_rallies import append_random_rally
from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.events.models import Event
from featherline.modules.match_desk.queries import load_match_desk
from featherline.modules.match_desk.schemas import (
    CourtAssignmentRequest,
    CourtState,
    MatchDeskQuery,
    MatchDeskResponse,
)
from featherline.modules.match_desk.service import call_match, start_match
from featherline.modules.matches.models import Match
from featherline.modules.matches.schemas import MatchResponse
from featherline.modules.results.service import clear_result
from featherline.modules.umpiring.models import RallyLog
from featherline.modules.umpiring.schemas import SaveRallyLogRequest
from featherline.modules.umpiring.service import save_rally_log
from featherline.rules.rallies import GameLog
from featherline.rules.scoring import MatchStatus, Side

DEVICE_ID = "simulator"
LIVE_MATCH_COUNT = 4
RECYCLED_MATCH_COUNT = 12


@dataclass
class SimulatedPlay:
    """Changes only the scores that it wrote itself, and starts no match of a player in `excluded_player_ids`."""

    event: Event
    umpire: User
    excluded_player_ids: set[UUID]
    random: Random

    def play_rally(self) -> None:
        if live_matches := self.list_own_matches(MatchStatus.LIVE):
            match = self.random.choice(live_matches)
            game_logs = db.session.get_one(RallyLog, match.id).game_logs
            self.save_game_logs(match, append_random_rally(game_logs, match.scoring, self.random))

    def replenish_live_matches(self) -> None:
        """Start one more match if too few are live. When none can start, clear a recent result to free one."""
        if len(self.list_own_matches(MatchStatus.LIVE)) >= LIVE_MATCH_COUNT:
            return

        if assignment := self.find_next_assignment():
            match, court = assignment
            call_match(match, CourtAssignmentRequest(version=match.version, court=court, ignore_rest=True))
            self.start_match(match, court)
        elif finished_matches := self.list_own_matches(MatchStatus.FINISHED):
            match = self.random.choice(finished_matches[:RECYCLED_MATCH_COUNT])
            clear_result(match, self.umpire, match.version)

    def find_next_assignment(self) -> tuple[Match, str] | None:
        """Return the next match that can start, with its scheduled court if that is free, or else another."""
        desk = load_match_desk(self.event, MatchDeskQuery())
        free_courts = [court.name for court in desk.courts if court.state is CourtState.FREE]
        matches = self.list_startable_matches(desk)
        if not (free_courts and matches):
            return None
        court = next((court for court in free_courts if court == matches[0].court), free_courts[0])
        return db.session.get_one(Match, matches[0].id), court

    def list_startable_matches(self, desk: MatchDeskResponse) -> list[MatchResponse]:
        """Return the ready matches, then those that wait only for rest."""
        resting_matches = [
            waiting.match
            for waiting in desk.waiting_matches
            if not waiting.is_lineup_missing and all(player.available_at for player in waiting.unavailable_players)
        ]
        return [
            match
            for match in desk.ready_matches + resting_matches
            if self.excluded_player_ids.isdisjoint(player.id for player in match.side_a + match.side_b)
        ]

    def start_match(self, match: Match, court: str) -> None:
        start_match(match, self.umpire, CourtAssignmentRequest(version=match.version, court=court, ignore_rest=True))
        self.save_game_logs(match, [GameLog()])

    def save_game_logs(self, match: Match, game_logs: Sequence[GameLog]) -> None:
        """Service order within a pair is the workspace's rule, so only a singles log names its server."""
        rally_winners = [winner for game_log in game_logs for winner in game_log.rally_winners]
        serving_side = rally_winners[-1] if rally_winners else Side.A
        player_ids = match.get_player_ids(serving_side)
        request = SaveRallyLogRequest(
            version=match.version,
            device_id=DEVICE_ID,
            sequence_number=len(rally_winners) + 1,
            games=[asdict(game_log) for game_log in game_logs],
            serving_side=serving_side,
            server_id=player_ids[0] if len(player_ids) == 1 else None,
        )
        save_rally_log(match, self.umpire, request)

    def list_own_matches(self, status: MatchStatus) -> Sequence[Match]:
        """Return the matches whose current score the simulator wrote, the latest to finish first."""
        statement = (
            select(Match)
            .join(RallyLog)
            .where(Match.event_id == self.event.id, Match.status == status)
            .where(RallyLog.device_id == DEVICE_ID, RallyLog.match_version == Match.version)
            .order_by(Match.finished_at.desc(), Match.court)
        )
        return db.session.scalars(statement).all()
