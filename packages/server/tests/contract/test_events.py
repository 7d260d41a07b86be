import pytest

from tests.contract.deployment import pick_fields
from tests.contract.tournament import CATEGORY_FIELDS, EVENT_FIELDS


def test_event_has_the_fields_of_the_data_model(guest, tournament):
    scoring = {"gameTarget": 15, "pointCap": 21, "bestOf": 3}
    category = tournament.create_category(scoring=scoring)

    event = guest.call_route("GET", f"/events/{tournament.id}")

    expected_event = EVENT_FIELDS | {"name": tournament.name, "source": "platform", "status": "registration_open"}
    expected_category = CATEGORY_FIELDS | {"eventId": tournament.id, "scoring": scoring}
    assert (pick_fields(event, expected_event), event["categories"]) == (expected_event, [category])
    assert pick_fields(category, expected_category) == expected_category


@pytest.mark.parametrize(
    ("filters", "is_listed"),
    [
        ({"source": "platform", "status": "registration_open"}, True),
        ({"dateFrom": "2027-01-10"}, True),
        ({"dateTo": "2027-01-09"}, True),
        ({"source": "bwf"}, False),
        ({"status": "finished"}, False),
        ({"dateFrom": "2027-01-11"}, False),
        ({"dateTo": "2027-01-08"}, False),
    ],
)
def test_event_list_applies_its_filters(guest, tournament, filters, is_listed):
    assert (tournament.id in guest.list_ids("/events", query=tournament.name, **filters)) == is_listed


def test_knockout_of_13_has_its_seeds_and_byes_at_the_standard_positions(guest, tournament):
    category = tournament.create_category()
    tournament.add_entries(category, 13, seed_count=3)
    tournament.publish_draws(category)

    [draw] = guest.list_items(f"/categories/{category['id']}/draws")

    assert (draw["drawType"], draw["standings"]) == ("knockout", [])
    assert {slot["seed"]: slot["position"] for slot in draw["slots"] if slot["seed"]} == {1: 1, 2: 16, 3: 5}
    assert [slot["position"] for slot in draw["slots"] if slot["entryId"] is None] == [2, 6, 15]
    assert len(guest.list_items(f"/events/{tournament.id}/matches", categoryId=category["id"])) == 12


def test_group_of_three_level_on_wins_is_ranked_by_point_difference(guest, tournament):
    category = tournament.create_category(format="groups")
    entries = tournament.add_entries(category, 3)
    first, second, third = (entry["playerIds"][0] for entry in entries)
    losing_points = {(first, second): 10, (second, third): 19, (third, first): 15}

    for match in tournament.publish_draws(category, {"groupCount": 1})[0]["matches"]:
        side_a, side_b = match["sideA"][0]["id"], match["sideB"][0]["id"]
        game = {"a": losing_points.get((side_b, side_a), 21), "b": losing_points.get((side_a, side_b), 21)}
        tournament.put_result(match, games=[game, game])

    [group] = guest.list_items(f"/categories/{category['id']}/draws")
    assert [row["entryId"] for row in group["standings"]] == [entries[index]["id"] for index in (0, 2, 1)]


@pytest.mark.parametrize("options", [None, {"groupCount": 2, "qualifiersPerGroup": 2}])
def test_groups_precede_their_knockout(tournament, options):
    category = tournament.create_category(format="groups_knockout")
    tournament.add_entries(category, 8, seed_count=8)

    draws = tournament.publish_draws(category, options)

    assert [(draw["drawType"], [slot["seed"] for slot in draw["slots"]]) for draw in draws] == [
        ("group", [1, 4, 5, 8]),
        ("group", [2, 3, 6, 7]),
        ("knockout", [None] * 4),
    ]


def test_team_tie_has_the_fields_of_the_data_model(guest, tournament):
    category = tournament.create_category(discipline="team")
    tournament.add_entries(category, 2, player_count=3)
    tournament.publish_draws(category)

    [tie] = guest.list_items(f"/events/{tournament.id}/team-ties", categoryId=category["id"])

    assert (tie["categoryId"], tie["scoreA"], tie["scoreB"], len(tie["matchIds"])) == (category["id"], 0, 0, 5)
    assert {tie["teamA"], tie["teamB"]} == {"Team 1", "Team 2"}
