from collections.abc import Sequence
from datetime import timedelta
from random import Random
from uuid import UUID

import time_machine
from sqlalchemy import select

from dev.seed.tournaments.definitions import SampleCategory
from dev.seed.tournaments.entries import PLAYER_GENDERS
from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.draws.models import Draw
from featherline.modules.draws.ties import list_tie_rubbers
from featherline.modules.entries.models import Entry
from featherline.modules.matches.models import Match
from featherline.modules.results.lineups import set_lineup
from featherline.modules.results.schemas import SetLineupRequest
from featherline.modules.results.service import save_result
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import GameScore, MatchStatus, Side
from featherline.rules.team_ties import MatchResult

PLAY_DURATION = timedelta(hours=3)


def play_category(sample: SampleCategory, entries: Sequence[Entry], organiser: User, random: Random) -> None:
    """Enter the results at even intervals over the last `PLAY_DURATION`."""
    statement = select(Match).join(Draw).where(Draw.category_id == entries[0].category_id)
    matches = db.session.scalars(statement.order_by(Draw.position, Match.round_number, Match.position)).all()
    if sample.discipline is Discipline.TEAM:
        matches = [rubber for tie in matches for rubber in list_tie_rubbers(tie)]
        for rubber in matches:
            set_random_lineup(rubber, organiser, random)

    played_matches = matches[: sample.played_count]
    start_time, interval = get_current_time() - PLAY_DURATION, PLAY_DURATION / len(played_matches)
    for index, match in enumerate(played_matches):
        result = sample.fixed_results.get(index) or build_result(choose_winner(match, entries, random), random)
        with time_machine.travel(start_time + interval * (index + 1)):
            save_result(match, organiser, match.version, result)
            db.session.flush()


def set_random_lineup(rubber: Match, organiser: User, random: Random) -> None:
    def choose_players(entry_id: UUID | None) -> list[UUID]:
        roster = db.session.get_one(Entry, entry_id).members
        genders = PLAYER_GENDERS[rubber.discipline]
        player_ids = []
        for gender in dict.fromkeys(genders):
            candidate_ids = [member.player_id for member in roster if member.form_data["gender"] == gender]
            player_ids += random.sample(candidate_ids, genders.count(gender))
        return player_ids

    side_a, side_b = choose_players(rubber.entry_a_id), choose_players(rubber.entry_b_id)
    set_lineup(rubber, organiser, SetLineupRequest(version=rubber.version, side_a=side_a, side_b=side_b))


def choose_winner(match: Match, entries: Sequence[Entry], random: Random) -> Side:
    if match.tie_id:
        return random.choice(list(Side))
    stronger_id = next(entry.id for entry in entries if entry.id in (match.entry_a_id, match.entry_b_id))
    return Side.A if stronger_id == match.entry_a_id else Side.B


def build_result(winner: Side, random: Random) -> MatchResult:
    opening_winners = random.sample(list(Side), 2) if random.random() < 0.3 else [winner]
    games = tuple(build_game(game_winner, random) for game_winner in [*opening_winners, winner])
    return MatchResult(MatchStatus.FINISHED, games, winner)


def build_game(winner: Side, random: Random) -> GameScore:
    losing_points = random.randint(9, 21)
    winning_points = max(21, losing_points + 2)
    return GameScore(winning_points, losing_points) if winner is Side.A else GameScore(losing_points, winning_points)
