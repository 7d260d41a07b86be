import pytest
from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.audit.models import AuditRecord
from featherline.modules.events.models import CategoryFormat, StaffRole
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus, Side
from tests.support.draws import create_draft_draw, create_published_draw
from tests.support.factories import UserFactory, create_staff_user
from tests.support.results import A_WINS, B_WINS, delete_result, put_result


def test_winner_of_the_lower_feeder_fills_side_b(client):
    drawn = create_published_draw()
    _, semi_final, final = drawn.list_matches()

    response = put_result(client, drawn.organiser, semi_final)

    updated_final = client.get(f"/matches/{final.id}").json
    assert (updated_final["sideA"], updated_final["sideB"]) == ([], response.json["sideA"])


def test_scorer_may_enter_a_result_and_a_stranger_may_not(client):
    drawn = create_published_draw(2)
    users = [UserFactory(), create_staff_user(drawn.category.event, StaffRole.SCORER)]

    assert [put_result(client, user, drawn.get_match(1, 1)).status_code for user in users] == [403, 200]


def test_stale_version_returns_the_current_match(client):
    drawn = create_published_draw(2)
    match = drawn.finish_match(drawn.get_match(1, 1), Side.B)

    response = put_result(client, drawn.organiser, match, version=match.version - 1)

    assert (response.status_code, response.json["match"]["winner"]) == (409, "B")


def test_simultaneous_results_for_one_match_admit_one(client):
    drawn = create_published_draw()
    match = drawn.get_match(1, 1)
    body = {"version": match.version, "status": "finished", "games": A_WINS}

    responses = client.send_concurrently([("PUT", f"/organiser/matches/{match.id}/result", drawn.organiser, body)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_simultaneous_semi_finals_fill_both_sides_of_the_final(client):
    drawn = create_published_draw()
    upper, lower, final = drawn.list_matches()
    body = {"version": upper.version, "status": "finished", "games": A_WINS}

    client.send_concurrently(
        [("PUT", f"/organiser/matches/{match.id}/result", drawn.organiser, body) for match in (upper, lower)]
    )

    assert (final.entry_a_id, final.entry_b_id) == (upper.entry_a_id, lower.entry_a_id)


def test_draft_takes_no_result(client):
    drawn = create_draft_draw()

    assert put_result(client, drawn.organiser, drawn.get_match(1, 1)).json["code"] == "draw_not_published"


def test_match_with_an_unknown_side_takes_no_result(client):
    drawn = create_published_draw(3)

    assert put_result(client, drawn.organiser, drawn.get_match(2, 1)).json["code"] == "sides_unknown"


def test_3v3_uses_the_game_target_of_its_category(client):
    drawn = create_published_draw(2, discipline=Discipline.TRIPLES, game_target=31, point_cap=40, best_of=1)
    match = drawn.get_match(1, 1)

    assert list(put_result(client, drawn.organiser, match).json["fields"]) == ["games.0"]
    assert put_result(client, drawn.organiser, match, games=[{"a": 31, "b": 20}]).json["winner"] == "A"


def test_retirement_keeps_its_score_and_advances_the_named_winner(client):
    drawn = create_published_draw()
    match, _, final = drawn.list_matches()
    games = [{"a": 21, "b": 15}, {"a": 7, "b": 4}]

    put_result(client, drawn.organiser, match, status="retired", games=games, winner="B")

    assert (match.games, final.entry_a_id) == (games, match.entry_b_id)


def test_double_walkover_passes_a_walkover_to_the_next_opponent(client):
    drawn = create_published_draw()
    upper, lower, final = drawn.list_matches()

    put_result(client, drawn.organiser, upper, status="walkover", games=[])
    put_result(client, drawn.organiser, lower)

    assert (final.status, final.winner, final.entry_a_id) == (MatchStatus.WALKOVER, Side.B, None)


@pytest.fixture
def started_final(app):
    drawn = create_published_draw(3)
    semi_final, final = drawn.list_matches()
    drawn.finish_match(semi_final)
    drawn.start_match(final)
    return drawn.organiser, semi_final, final


def test_changing_the_winner_names_the_later_match_that_has_started(client, started_final):
    organiser, semi_final, final = started_final

    response = put_result(client, organiser, semi_final, games=B_WINS)

    assert (response.status_code, response.json["match"]["id"], semi_final.winner) == (409, str(final.id), Side.A)
    assert "(Final) has already started" in response.json["message"]


def test_clearing_is_refused_once_the_later_match_has_started(client, started_final):
    organiser, semi_final, _ = started_final

    assert delete_result(client, organiser, semi_final).json["code"] == "match_started"


def test_score_can_be_corrected_after_the_later_match_has_started(client, started_final):
    organiser, semi_final, _ = started_final

    assert put_result(client, organiser, semi_final).json["games"] == A_WINS


def test_group_correction_is_refused_when_it_changes_a_qualifier_in_play(client):
    drawn = create_published_draw(2, format=CategoryFormat.GROUPS_KNOCKOUT)
    group_match = drawn.finish_match(drawn.get_match(1, 1, draw_index=0))
    drawn.start_match(drawn.get_match(1, 1))

    assert put_result(client, drawn.organiser, group_match, games=B_WINS).json["code"] == "match_started"


def test_running_score_reads_no_slot_and_makes_nobody_refetch(client, started_final, record_queries, socket_events):
    organiser, _, final = started_final
    db.session.commit()

    with record_queries() as statements:
        put_result(client, organiser, final, status="live", games=[{"a": 2, "b": 0}])

    assert [event.name for event in socket_events] == ["match:update"]
    assert [statement for statement in statements if "draw_slots" in statement] == []


def test_result_writes_only_the_next_match(client):
    drawn = create_published_draw(16)
    versions = {match: match.version for match in drawn.list_matches()}

    put_result(client, drawn.organiser, drawn.get_match(1, 3))

    changed_matches = [match for match, version in versions.items() if match.version != version]
    assert changed_matches == [drawn.get_match(1, 3), drawn.get_match(2, 2)]


def test_audit_log_has_results_but_no_running_scores(client, started_final):
    organiser, _, final = started_final

    put_result(client, organiser, final)
    put_result(client, organiser, final, games=B_WINS)
    delete_result(client, organiser, final)

    actions = select(AuditRecord.action).filter_by(match_id=final.id).order_by(AuditRecord.created_at)
    assert db.session.scalars(actions).all() == ["result_entered", "result_corrected", "result_cleared"]
