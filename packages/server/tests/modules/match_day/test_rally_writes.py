import pytest

from featherline.rules.scoring import GameScore, MatchStatus, Side
from featherline.rules.team_ties import MatchResult
from tests.support.match_day import UmpirePad

WON_GAME = "A" * 21
TEN_EIGHT = "AB" * 8 + "AA"


@pytest.fixture
def second_pad(match_day):
    return UmpirePad(match_day, "second-device")


def test_games_are_derived_from_rally_winners(pad):
    saved = pad.save_log("B" + WON_GAME, "ABB").json

    assert (saved["status"], saved["games"]) == ("live", [{"a": 21, "b": 1}, {"a": 1, "b": 2}])


def test_rally_emits_only_match_update(match_day, pad, socket_events):
    pad.save_log("A")
    socket_events.clear()

    version = pad.save_log("AB").json["version"]

    score = {"games": [{"a": 1, "b": 1}], "status": "live", "winner": None}
    expected_payload = {"matchId": str(match_day.match.id), "version": version} | score
    assert [(event.name, event.payload) for event in socket_events] == [("match:update", expected_payload)]


def test_rallies_scored_offline_count_once_when_resent(pad):
    pad.save_log(TEN_EIGHT, sequenceNumber=18)

    first, resent = (pad.save_log(TEN_EIGHT + "AAA", sequenceNumber=21).json for _ in range(2))

    assert (first["games"], resent) == ([{"a": 13, "b": 8}], first)


def test_delayed_request_does_not_overwrite_later_one(pad):
    latest = pad.save_log("AAB", sequenceNumber=3).json

    assert pad.save_log("AA", sequenceNumber=2).json == latest


def test_different_log_with_same_sequence_number_returns_409(pad):
    pad.save_log("A", sequenceNumber=1)

    assert pad.save_log("B", sequenceNumber=1).json["code"] == "scored_on_another_device"


def test_undo_removes_last_rally(pad):
    pad.save_log("AAB")

    assert pad.save_log("AA").json["games"] == [{"a": 2, "b": 0}]


def test_last_rally_finishes_match_and_advances_winner(match_day, pad):
    saved = pad.save_log(WON_GAME, WON_GAME).json

    assert (saved["status"], match_day.final.get_player_ids(Side.A)) == ("finished", [match_day.player.player_id])


def test_undo_of_last_rally_reopens_match_and_reverts_advancement(match_day, pad):
    pad.save_log(WON_GAME, WON_GAME)

    saved = pad.save_log(WON_GAME, WON_GAME[:-1]).json

    assert (saved["status"], saved["winner"], match_day.final.entry_a_id) == ("live", None, None)


def test_undo_of_last_rally_returns_409_once_next_match_has_started(match_day, pad):
    pad.save_log(WON_GAME, WON_GAME)
    match_day.drawn.finish_match(match_day.other_match)
    match_day.drawn.start_match(match_day.final)

    assert pad.save_log(WON_GAME, WON_GAME[:-1]).json["code"] == "match_started"


def test_second_device_gets_409_with_current_score(pad, second_pad):
    pad.save_log(TEN_EIGHT)

    response = second_pad.save_log("B")

    assert (response.status_code, response.json["code"]) == (409, "scored_on_another_device")
    assert response.json["match"]["games"] == [{"a": 10, "b": 8}]


def test_takeover_transfers_match_to_second_device(pad, second_pad):
    version = pad.save_log(TEN_EIGHT).json["version"]

    takeover = second_pad.save_log(TEN_EIGHT + "B", isTakeover=True, version=version)

    assert (takeover.json["games"], pad.save_log(TEN_EIGHT + "A").status_code) == ([{"a": 10, "b": 9}], 409)


def test_takeover_from_outdated_score_returns_409(pad, second_pad):
    version = pad.save_log("A").json["version"]
    pad.save_log("AA")

    assert second_pad.save_log("AB", isTakeover=True, version=version).json["code"] == "stale_version"


def test_start_at_desk_does_not_conflict_with_loaded_pad(match_day, pad):
    match_day.start_match(match_day.match, court="Court 1")

    assert pad.save_log("A").json["games"] == [{"a": 1, "b": 0}]


def test_pad_continues_running_score_without_log(match_day, pad):
    match_day.drawn.save_result(match_day.match, MatchResult(MatchStatus.LIVE, (GameScore(21, 15), GameScore(7, 4))))
    path = f"/organiser/matches/{match_day.match.id}/umpire-pad"
    log = match_day.client.get(path, user=match_day.scorer).json["rallyLog"]

    log["games"][-1]["rallyWinners"].append("B")

    assert pad.save_log(**log).json["games"] == [{"a": 21, "b": 15}, {"a": 7, "b": 5}]


def test_running_score_from_desk_overrides_stale_log(match_day, pad):
    pad.save_log("A")
    match_day.drawn.save_result(match_day.match, MatchResult(MatchStatus.LIVE, (GameScore(7, 4),)))

    conflict = pad.save_log("AA").json

    assert (conflict["code"], conflict["match"]["games"]) == ("stale_version", [{"a": 7, "b": 4}])


def test_result_from_desk_cannot_be_taken_over(match_day, pad):
    pad.save_log("A")
    match_day.drawn.finish_match(match_day.match, Side.B)

    conflict = pad.save_log("AA", isTakeover=True, version=match_day.match.version).json

    assert (conflict["code"], conflict["match"]["winner"]) == ("result_entered", "B")


@pytest.mark.parametrize(
    ("rally_winners", "expected_field"),
    [
        ([WON_GAME + "B"], "games.0"),
        (["AA", "B"], "games.0"),
        ([WON_GAME, WON_GAME, "A"], "games.2"),
        (["AC"], "games.0.rallyWinners.1"),
        (["AB" * 150], "games.0.rallyWinners"),
        ([], "games"),
    ],
)
def test_impossible_log_returns_422(pad, rally_winners, expected_field):
    assert list(pad.save_log(*rally_winners).json["fields"]) == [expected_field]


def test_server_outside_serving_side_returns_422(match_day, pad):
    response = pad.save_log("B", servingSide="B", serverId=match_day.player.player_id)

    assert list(response.json["fields"]) == ["serverId"]


def test_first_server_outside_match_returns_422(match_day, pad):
    response = pad.save_log(games=[{"rallyWinners": [], "firstServerId": match_day.scorer.player_id}])

    assert list(response.json["fields"]) == ["games.0"]


def test_concurrent_devices_admit_one(client, match_day):
    body = {"version": match_day.match.version, "sequenceNumber": 1, "games": [{"rallyWinners": []}]}
    path = f"/organiser/matches/{match_day.match.id}/rally-log"

    responses = client.send_concurrently([("PUT", path, match_day.scorer, body | {"deviceId": name}) for name in "xyz"])

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_player_cannot_score_own_match(match_day, pad):
    match_day.scorer = match_day.player

    assert pad.save_log("A").status_code == 403


def test_rally_reads_no_draw(pad, record_queries):
    pad.save_log("A")

    with record_queries() as statements:
        pad.save_log("AB")

    assert [statement for statement in statements if "draws" in statement or "draw_slots" in statement] == []
