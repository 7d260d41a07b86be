from featherline.rules.scoring import GameScore, MatchStatus, Side
from featherline.rules.team_ties import MatchResult
from tests.support.draws import create_draft_draw


def get_public_log(match_day):
    return match_day.client.get(f"/matches/{match_day.match.id}/rally-log").json


def test_guest_reads_server_and_rally_winners(match_day, pad):
    server_id = str(match_day.player.player_id)
    pad.save_log("BA", servingSide="A", serverId=server_id)

    log = get_public_log(match_day)

    assert (log["games"][0]["rallyWinners"], log["servingSide"], log["serverId"]) == (["B", "A"], "A", server_id)


def test_unstarted_match_has_no_games(match_day):
    assert get_public_log(match_day)["games"] == []


def test_retirement_keeps_rallies_and_clears_server(match_day, pad):
    pad.save_log("AAB", servingSide="B")

    match_day.drawn.save_result(match_day.match, MatchResult(MatchStatus.RETIRED, (GameScore(2, 1),), Side.B))

    log = get_public_log(match_day)
    assert (log["games"][0]["rallyWinners"], log["servingSide"]) == (["A", "A", "B"], None)


def test_correction_hides_rallies_of_corrected_game_only(match_day, pad):
    pad.save_log("A" * 21, "AB")

    match_day.drawn.save_result(match_day.match, MatchResult(MatchStatus.LIVE, (GameScore(21, 0), GameScore(5, 3))))

    games = [(game["startScore"], len(game["rallyWinners"])) for game in get_public_log(match_day)["games"]]
    assert games == [({"a": 0, "b": 0}, 21), ({"a": 5, "b": 3}, 0)]


def test_pad_read_names_scoring_device(client, match_day, pad):
    pad.save_log("AB", sequenceNumber=4)

    state = client.get(f"/organiser/matches/{match_day.match.id}/umpire-pad", user=match_day.scorer).json

    assert (state["deviceId"], state["sequenceNumber"]) == ("first-device", 4)


def test_log_of_draft_draw_returns_404(client):
    assert client.get(f"/matches/{create_draft_draw().get_match(1, 1).id}/rally-log").status_code == 404
