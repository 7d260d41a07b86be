"""Puts four matches of the sample tournament in play, each with a rally log."""

from collections.abc import Sequence
from datetime import timedelta
from random import Random

import time_machine
from sqlalchemy import select

from dev.random_rallies import generate_game_log
from dev.seed.people import ORGANISER_NAME, get_sample_user
from dev.seed.steps.step_30_tournaments import WINTER_OPEN_NAME
from dev.simulated_play import SimulatedPlay
from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match
from featherline.rules.scoring import GameScore, MatchStatus

RALLY_DURATION = timedelta(seconds=26)
# Their matches stay upcoming, so that the test login always has a next match.
WAITING_PLAYER_NAMES = ["Mina Park", "Dan Osei"]


def create_sample_data() -> None:
    play = create_winter_open_play(Random(45))
    semi_final = get_unplayed_match(play.event, "Jon Keller", "Rafi Hadi")
    play_to_score(play, semi_final, "Court 1", [GameScore(21, 17), GameScore(14, 16)])
    play_to_score(play, get_unplayed_match(play.event, "Sofia Reyes", "Kim Tran"), "Court 2", [GameScore(9, 7)])

    for games in ([GameScore(18, 21), GameScore(11, 6)], [GameScore(4, 6)]):
        if assignment := play.find_next_assignment():
            play_to_score(play, *assignment, games)


def create_winter_open_play(random: Random) -> SimulatedPlay:
    event = db.session.scalar(select(Event).where(Event.name == WINTER_OPEN_NAME).order_by(Event.created_at).limit(1))
    if event is None:
        raise SystemExit(f"The database has no event named {WINTER_OPEN_NAME!r}. Run `python -m dev.prepare` first.")
    excluded_player_ids = {get_sample_user(name).player_id for name in WAITING_PLAYER_NAMES}
    return SimulatedPlay(event, get_sample_user(ORGANISER_NAME), excluded_player_ids, random)


def get_unplayed_match(event: Event, *player_names: str) -> Match:
    has_players = [Match.participants.any(player_id=get_sample_user(name).player_id) for name in player_names]
    statement = select(Match).where(Match.event_id == event.id, Match.status == MatchStatus.SCHEDULED, *has_players)
    return db.session.scalars(statement).one()


def play_to_score(play: SimulatedPlay, match: Match, court: str, games: Sequence[GameScore]) -> None:
    with time_machine.travel(get_current_time() - RALLY_DURATION * sum(game.a + game.b for game in games)):
        play.start_match(match, court)
    play.save_game_logs(match, [generate_game_log(game, play.random) for game in games])
