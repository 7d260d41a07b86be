from collections import Counter
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from random import Random
from uuid import UUID

import pytest

from featherline.rules.rotation.pairings import list_partner_pairs
from featherline.rules.rotation.queue import LineUp, RotationMatch, RotationPlayer
from featherline.rules.rotation.suggestion import SuggestionReason, suggest_line_up


class SessionSimulation:
    def __init__(self, player_count, seed=0):
        self.random = Random(seed)
        self.current_time = datetime(2027, 1, 12, 19, tzinfo=UTC)
        self.players = []
        self.matches = []
        self.player_ids = [self.add_player() for _ in range(player_count)]

    def advance_clock(self):
        self.current_time += timedelta(minutes=1)
        return self.current_time

    def add_player(self, win_rate=None):
        player_id = UUID(int=len(self.players))
        player = RotationPlayer(player_id, self.advance_clock(), win_rate or self.random.random())
        self.players.insert(self.random.randint(0, len(self.players)), player)
        return player_id

    def get_suggestion(self, side_size=2, shuffle_seed=0):
        return suggest_line_up(self.players, self.matches, side_size, shuffle_seed)

    def start_match(self, line_up):
        self.matches.append(RotationMatch(line_up, self.advance_clock()))

    def finish_matches(self, live_match_count=0):
        """Finish every match except the latest `live_match_count`."""
        for match_index in range(len(self.matches) - live_match_count):
            match = self.matches[match_index]
            self.matches[match_index] = replace(match, finished_at=match.finished_at or self.advance_clock())

    def play_round(self, court_count=1, side_size=2, shuffle_seed=0):
        """Fill each court with a suggestion, finish the matches, and return the ids of the players who rested."""
        resting_ids = {player.id for player in self.players}
        for _ in range(court_count):
            line_up = self.get_suggestion(side_size, shuffle_seed).line_up
            self.start_match(line_up)
            resting_ids -= set(line_up.player_ids)
        self.finish_matches()
        return resting_ids

    def count_distinct_partnerships(self):
        return len({pair for match in self.matches for pair in list_partner_pairs(match.line_up)})

    def list_game_counts(self):
        game_counts = Counter(player_id for match in self.matches for player_id in match.line_up.player_ids)
        return [game_counts[player_id] for player_id in self.player_ids]


def test_five_players_on_one_court_each_rest_once_in_five_games():
    simulation = SessionSimulation(5)

    resting_ids = [player_id for _ in range(5) for player_id in simulation.play_round()]

    assert sorted(resting_ids) == simulation.player_ids


@pytest.fixture(scope="module", params=range(8))
def club_night(request):
    """The simulation and each round's resting players, for 16 players on 3 courts over 8 rounds."""
    simulation = SessionSimulation(16, seed=request.param)
    return simulation, [simulation.play_round(court_count=3) for _ in range(8)]


def test_sixteen_players_play_six_games_each(club_night):
    simulation, _ = club_night

    assert simulation.list_game_counts() == [6] * 16


def test_sixteen_players_never_rest_in_consecutive_rounds(club_night):
    _, resting_ids_by_round = club_night

    assert all(earlier.isdisjoint(later) for earlier, later in pairwise(resting_ids_by_round))


def test_sixteen_players_never_repeat_a_partner(club_night):
    simulation, _ = club_night

    assert simulation.count_distinct_partnerships() == 48


def test_sixteen_players_mix_when_courts_finish_one_at_a_time():
    simulation = SessionSimulation(16)

    for _ in range(24):
        simulation.start_match(simulation.get_suggestion().line_up)
        simulation.finish_matches(live_match_count=2)

    assert (simulation.list_game_counts(), simulation.count_distinct_partnerships()) == ([6] * 16, 48)


@pytest.mark.parametrize("player_count", range(4, 41))
def test_game_counts_stay_within_one(player_count):
    simulation = SessionSimulation(player_count, seed=player_count)
    side_size = simulation.random.randint(1, min(3, player_count // 2))
    court_count = simulation.random.randint(1, player_count // (2 * side_size))

    for _ in range(6):
        simulation.play_round(court_count, side_size, shuffle_seed=simulation.random.randrange(3))

        game_counts = simulation.list_game_counts()
        assert max(game_counts) - min(game_counts) <= 1


def test_latecomer_plays_next():
    simulation = SessionSimulation(9)
    for _ in range(6):
        simulation.play_round()
    latecomer_id = simulation.add_player()

    suggestion = simulation.get_suggestion()

    assert latecomer_id in suggestion.line_up.player_ids
    assert SuggestionReason.LATECOMER in suggestion.reasons


def test_latecomer_does_not_catch_up():
    simulation = SessionSimulation(7)
    for _ in range(14):
        simulation.play_round()
    latecomer_id = simulation.add_player()

    rest_count = sum(latecomer_id in simulation.play_round() for _ in range(6))

    assert rest_count == 3


def test_players_on_court_are_not_suggested():
    simulation = SessionSimulation(7)
    simulation.start_match(simulation.get_suggestion().line_up)

    assert simulation.get_suggestion() is None


def test_reasons_name_fewest_games_and_longest_wait():
    simulation = SessionSimulation(8)
    simulation.play_round()

    assert simulation.get_suggestion().reasons[:4] == ("fewest_games", "longest_wait", "new_partners", "new_opponents")


def test_sides_are_balanced_by_win_rate():
    simulation = SessionSimulation(0)
    strongest_id, _, _, weakest_id = (simulation.add_player(win_rate) for win_rate in (0.9, 0.6, 0.4, 0.1))

    suggestion = simulation.get_suggestion()

    assert {strongest_id, weakest_id} in list_partner_pairs(suggestion.line_up)
    assert SuggestionReason.EVENLY_MATCHED in suggestion.reasons


def test_new_opponents_take_precedence_over_balance():
    simulation = SessionSimulation(0)
    player_ids = [simulation.add_player(win_rate) for win_rate in (0.9, 0.9, 0.1, 0.1)]
    for player_a_id, player_b_id in (player_ids[:2], player_ids[2:]):
        simulation.start_match(LineUp((player_a_id,), (player_b_id,)))
    simulation.finish_matches()

    assert simulation.get_suggestion(side_size=1).reasons == (SuggestionReason.NEW_OPPONENTS,)


def test_consecutive_shuffle_seeds_give_distinct_line_ups():
    simulation = SessionSimulation(4)

    assert len({simulation.get_suggestion(shuffle_seed=seed).line_up for seed in range(3)}) == 3


def test_search_is_bounded_at_200_players():
    assert SessionSimulation(200).get_suggestion(side_size=3).line_up_count == 2100
