import pytest

from tests.contract.deployment import pick_fields
from tests.support.results import A_WINS, B_WINS

MATCH_FIELDS = "id eventId sessionId categoryId round sideA sideB games status court scheduledAt winner version"


@pytest.fixture
def matches(tournament):
    """The two semi-finals, then the final."""
    return tournament.create_matches()


def reload_match(api_user, match):
    return api_user.call_route("GET", f"/matches/{match['id']}")


def test_match_has_the_fields_of_the_data_model(guest, matches):
    match = reload_match(guest, matches[0])

    assert set(MATCH_FIELDS.split()) <= set(match)
    assert {"id", "name", "externalId"} <= set(match["sideA"][0])
    assert (match["discipline"], match["roundNumber"], match["position"]) == ("MS", 1, 1)


@pytest.mark.parametrize(
    ("result", "winning_side"),
    [
        ({"status": "finished", "games": B_WINS}, "sideB"),
        ({"status": "finished", "games": A_WINS, "winner": "A"}, "sideA"),
        ({"status": "retired", "games": [{"a": 21, "b": 15}, {"a": 7, "b": 4}], "winner": "B"}, "sideB"),
        ({"status": "walkover", "games": [], "winner": "A"}, "sideA"),
    ],
)
def test_winner_of_the_upper_feeder_fills_side_a(guest, tournament, matches, result, winning_side):
    match = tournament.put_result(matches[0], **result).json()

    final = reload_match(guest, matches[2])
    assert pick_fields(match, result) == result
    assert (final["sideA"], final["sideB"]) == (match[winning_side], [])


def test_stale_version_returns_409_with_the_current_score(tournament, matches):
    tournament.put_result(matches[0])

    response = tournament.put_result(matches[0], games=B_WINS)

    assert (response.status_code, response.json()["match"]["games"]) == (409, A_WINS)


def test_cleared_result_empties_the_next_match(guest, tournament, matches):
    match = tournament.put_result(matches[0]).json()

    path = f"/organiser/matches/{match['id']}/result?version={match['version']}"
    cleared_match = tournament.organiser.call_route("DELETE", path)

    assert (cleared_match["status"], cleared_match["games"], cleared_match["winner"]) == ("scheduled", [], None)
    assert reload_match(guest, matches[2])["sideA"] == []


@pytest.mark.parametrize("room", ["match:{id}", "event:{eventId}", "live"])
def test_score_reaches_the_room(guest, tournament, matches, subscribe_to_room, room):
    socket = subscribe_to_room(guest, room.format(**matches[0]))
    score = {"status": "live", "games": [{"a": 3, "b": 1}], "winner": None}

    match = tournament.put_result(matches[0], **score).json()

    assert socket.wait_for_event("match:update") == score | {"matchId": match["id"], "version": match["version"]}


def test_new_side_reaches_the_event_room(guest, tournament, matches, subscribe_to_room):
    socket = subscribe_to_room(guest, f"event:{tournament.id}")

    tournament.put_result(matches[0])

    assert set(socket.wait_for_event("event:update")) == {"eventId", "revision"}


def test_unsubscribed_room_sends_nothing(guest, tournament, matches, subscribe_to_room):
    socket = subscribe_to_room(guest, f"match:{matches[0]['id']}")
    socket.subscribe_to_room(f"match:{matches[1]['id']}")

    socket.call("unsubscribe", {"room": f"match:{matches[0]['id']}"})
    for match in matches[:2]:
        tournament.put_result(match)

    assert socket.wait_for_event("match:update")["matchId"] == matches[1]["id"]


@pytest.mark.parametrize("target_type", ["player", "event"])
def test_result_reaches_a_followers_feed(user, tournament, matches, subscribe_to_room, target_type):
    match = matches[0]
    path = f"/me/follows/{target_type}/{match['sideB'][0]['id'] if target_type == 'player' else tournament.id}"
    socket = subscribe_to_room(user, f"user:{user.id}")
    user.call_route("PUT", path)

    tournament.put_result(match)

    item = next(item for item in user.list_items("/feed") if item["matchId"] == match["id"])
    assert socket.wait_for_event("feed:item") == {"matchId": match["id"], "status": "finished"}
    assert (item["reason"], "createdAt" in item) == (f"followed_{target_type}", True)
    assert (user.call_route("DELETE", path), user.list_items("/feed")) == (None, [])


def test_result_is_in_the_history_and_statistics(guest, tournament, matches):
    match = tournament.put_result(matches[0]).json()
    winner_id, loser_id = match["sideA"][0]["id"], match["sideB"][0]["id"]

    [record] = guest.list_items(f"/players/{winner_id}/career-stats")
    tally = guest.call_route("GET", "/head-to-head", params={"sideA": loser_id, "sideB": winner_id})

    assert (record["discipline"], record["played"], record["won"], record["winPct"]) == ("MS", 1, 1, 100)
    assert (tally["winsA"], tally["winsB"], tally["matches"]) == (0, 1, [match])
    assert guest.list_items(f"/players/{loser_id}/matches") == [match]
