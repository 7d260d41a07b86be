from random import Random

import pytest

from dev.simulated_play import SimulatedPlay
from dev.simulator import run_simulation_step
from featherline.core.database import commit_transaction
from featherline.rules.rallies import GameLog
from featherline.rules.scoring import MatchStatus, Side

WON_GAME_LOGS = [GameLog(rally_winners=(Side.A,) * 21)] * 2


@pytest.fixture
def play(match_day):
    commit_transaction()
    return SimulatedPlay(match_day.event, match_day.scorer, set(), Random(1))


def test_steps_start_ready_matches_except_those_of_excluded_players(match_day, play):
    play.excluded_player_ids.add(match_day.player.player_id)

    for _ in range(2):
        run_simulation_step(play)

    assert (match_day.match.status, match_day.other_match.status) == (MatchStatus.SCHEDULED, MatchStatus.LIVE)


def test_match_taken_over_by_a_person_is_left_unchanged(match_day, play, pad):
    run_simulation_step(play)
    pad.save_log("B", isTakeover=True, version=match_day.match.version)

    run_simulation_step(play)

    assert match_day.match.games == [{"a": 0, "b": 1}]


def test_final_is_replayed_once_every_match_has_finished(match_day, play):
    for match in match_day.drawn.list_matches():
        play.save_game_logs(match, WON_GAME_LOGS)

    for _ in range(15):
        run_simulation_step(play)

    assert match_day.final.status is MatchStatus.LIVE
