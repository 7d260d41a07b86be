from tests.support.draws import create_published_draw
from tests.support.factories import CategoryFactory, MatchFactory, PlayerFactory
from tests.support.scheduling import build_change, format_timestamp, get_board_match


def test_draft_change_is_hidden_from_the_public(client, schedule, drawn):
    match = drawn.get_match(1, 1)

    board = schedule.change_draft(build_change(match, "10:00")).json

    assert get_board_match(board, match)["scheduledAt"] == format_timestamp("10:00")
    assert client.get(f"/matches/{match.id}").json["scheduledAt"] is None


def test_summary_describes_the_draft(schedule, drawn):
    changes = build_change(drawn.get_match(1, 1), "09:00"), build_change(drawn.get_match(1, 2), "09:30")

    summary = schedule.change_draft(*changes).json["summary"]

    assert (summary["scheduledCount"], summary["matchCount"], summary["unpublishedChangeCount"]) == (2, 3, 2)
    assert (summary["days"][0]["finishesAt"], summary["days"][0]["courtUsePercent"]) == (format_timestamp("10:00"), 25)


def test_inverse_change_restores_the_board(schedule, drawn):
    expected_board = schedule.get_board()
    schedule.change_draft(build_change(drawn.get_match(1, 1), "10:00", isPinned=True))

    assert schedule.change_draft(build_change(drawn.get_match(1, 1), None, None)).json == expected_board


def test_discard_restores_the_published_schedule(schedule, drawn):
    schedule.change_draft(build_change(drawn.get_match(1, 1), "10:00"))
    expected_board = schedule.publish_draft().json
    schedule.change_draft(build_change(drawn.get_match(1, 1), "11:00", isPinned=True))

    assert schedule.send_request("DELETE", "/draft").json == expected_board


def test_batch_with_a_started_match_changes_nothing(schedule, drawn):
    drawn.start_match(drawn.get_match(1, 2))

    response = schedule.change_draft(*(build_change(match, "10:00") for match in drawn.list_matches()))

    assert (response.status_code, schedule.get_board()["summary"]["unpublishedChangeCount"]) == (409, 0)


def test_match_of_another_event_is_refused(schedule):
    response = schedule.change_draft(build_change(MatchFactory(), "10:00"))

    assert (response.status_code, list(response.json["fields"])) == (422, ["changes.0.matchId"])


def test_short_rest_names_the_player_and_suggests_a_slot(schedule, drawn):
    player = PlayerFactory(name="Priya Nair")
    first, second = (
        MatchFactory(category__event=drawn.category.event, category__name=name, sides=([player], [PlayerFactory()]))
        for name in ("WS A", "WS B")
    )
    schedule.save_settings()

    (conflict,) = schedule.change_draft(build_change(first, "10:00"), build_change(second, "10:30")).json["conflicts"]

    assert (conflict["kind"], conflict["matchId"]) == ("short_rest", str(second.id))
    assert conflict["suggestion"] == {"scheduledAt": format_timestamp("11:00"), "court": "Court 1"}
    assert conflict["message"] == (
        "Priya Nair finishes WS A at 10:30 and starts WS B at 10:30. The minimum rest is 30 minutes."
    )


def test_board_reports_conflicts_of_courts_hours_and_feeders(schedule, drawn):
    board = schedule.change_draft(
        build_change(drawn.get_match(1, 1), "10:00"),
        build_change(drawn.get_match(1, 2), "10:15"),
        build_change(drawn.get_match(2, 1), "08:00", "Court 9"),
    ).json

    kinds = [conflict["kind"] for conflict in board["conflicts"]]
    assert kinds == ["feeder_order", "outside_hours", "no_court", "court_double_booked"]


def test_query_count_does_not_grow_with_the_draws(schedule, drawn, record_queries):
    def count_board_queries():
        schedule.get_board()
        with record_queries() as statements:
            schedule.get_board()
        return len(statements)

    expected_count = count_board_queries()
    create_published_draw(16, category=CategoryFactory(event=drawn.category.event))

    assert count_board_queries() == expected_count
