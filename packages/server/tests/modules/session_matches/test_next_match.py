import pytest

from featherline.modules.play_sessions.attendance import set_sitting_out
from featherline.rules.disciplines import Discipline
from tests.support.factories import MatchFactory
from tests.support.play_sessions import create_attendee


@pytest.fixture
def get_next_match(client, host, path):
    return lambda **query: client.get(f"{path}/next-match", user=host, query_string=query).json


def list_names(players):
    return [player["name"] for player in players]


def test_too_few_players_give_no_suggestion(opponent, get_next_match):
    assert get_next_match()["suggestion"] is None


@pytest.mark.parametrize(
    ("extra_genders", "expected_discipline"), [("", "WS"), ("ff", "WD"), ("mm", "XD"), ("mmff", "3v3")]
)
def test_discipline_follows_side_size_and_genders(
    play_session, opponent, get_next_match, extra_genders, expected_discipline
):
    for gender in extra_genders:
        create_attendee(play_session, gender=gender)

    assert get_next_match(sideSize=1 + len(extra_genders) // 2)["suggestion"]["discipline"] == expected_discipline


def test_doubles_with_guests_defaults_to_mixed(client, host, path, opponent, get_next_match):
    for name in ("Kit Harlow", "Idris Bell"):
        client.post(f"{path}/guests", user=host, json={"name": name})

    assert get_next_match()["suggestion"]["discipline"] == "XD"


@pytest.mark.parametrize(
    ("occupied_courts", "expected_court"), [([], "Court 1"), (["Court 1"], "Court 2"), (["Court 1", "Court 2"], None)]
)
def test_court_is_first_without_live_match(post_match, get_next_match, occupied_courts, expected_court):
    for court in occupied_courts:
        post_match(court=court)

    assert get_next_match()["court"] == expected_court


def test_queue_omits_players_on_court_or_sitting_out(play_session, post_match, get_next_match):
    create_attendee(play_session, display_name="Available")
    set_sitting_out(play_session.id, create_attendee(play_session).player_id, is_sitting_out=True)
    post_match()

    assert list_names(get_next_match()["queue"]) == ["Available"]


def test_players_without_a_game_are_suggested(play_session, post_match, get_next_match):
    create_attendee(play_session, display_name="Dan")
    create_attendee(play_session, display_name="Yuto")
    post_match((21, 10), (21, 10))

    suggestion = get_next_match(sideSize=1)["suggestion"]

    assert sorted(list_names(suggestion["sideA"] + suggestion["sideB"])) == ["Dan", "Yuto"]
    assert suggestion["reasons"] == ["fewest_games", "longest_wait", "new_opponents", "evenly_matched"]


def test_return_from_sitting_out_counts_as_late_arrival(play_session, post_match, get_next_match):
    player_id = create_attendee(play_session).player_id
    set_sitting_out(play_session.id, player_id, is_sitting_out=True)
    post_match((21, 10), (21, 10))

    set_sitting_out(play_session.id, player_id, is_sitting_out=False)

    assert "latecomer" in get_next_match(sideSize=1)["suggestion"]["reasons"]


def test_career_winners_are_partners_only_in_last_alternative(play_session, host, opponent, get_next_match):
    losers = [create_attendee(play_session).player for _ in range(2)]
    MatchFactory(category__discipline=Discipline.WD, sides=([host.player, opponent.player], losers), finished=True)

    reasons_by_seed = [get_next_match(shuffleSeed=seed)["suggestion"]["reasons"] for seed in range(3)]

    assert ["evenly_matched" in reasons for reasons in reasons_by_seed] == [True, True, False]
