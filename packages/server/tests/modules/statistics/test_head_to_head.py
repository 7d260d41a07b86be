from uuid import uuid4

import pytest

from featherline.rules.scoring import MatchStatus
from tests.support.factories import MatchFactory, PlayerFactory


def create_sides(player_count):
    return PlayerFactory.create_batch(player_count), PlayerFactory.create_batch(player_count)


def get_head_to_head(client, side_a, side_b, **parameters):
    line_ups = {"sideA": [player.id for player in side_a], "sideB": [player.id for player in side_b]}
    return client.get("/head-to-head", query_string=line_ups | parameters)


@pytest.mark.parametrize("player_count", [1, 2, 3])
def test_line_ups_match_in_any_order_and_on_either_side(client, player_count):
    side_a, side_b = create_sides(player_count)
    older = MatchFactory(sides=(side_a, side_b), finished=True)
    newer = MatchFactory(sides=(side_b[::-1], side_a[::-1]), finished=True)

    body = get_head_to_head(client, side_a, side_b).json

    assert (body["winsA"], body["winsB"]) == (1, 1)
    assert [match["id"] for match in body["matches"]] == [str(newer.id), str(older.id)]


def test_totals_refer_to_sides_of_query(client):
    side_a, side_b = create_sides(1)
    MatchFactory(sides=(side_b, side_a), finished=True, games=[{"a": 21, "b": 15}, {"a": 21, "b": 18}])

    body = get_head_to_head(client, side_a, side_b).json

    assert [body[name] for name in ("winsB", "gamesA", "gamesB", "pointsA", "pointsB")] == [1, 0, 2, 33, 42]


@pytest.mark.parametrize(
    "side_indexes", [([0, 4], [2, 3]), ([0, 1], [2, 4]), ([0, 2], [1, 3]), ([0, 1, 4], [2, 3, 5]), ([0], [2])]
)
def test_other_line_ups_are_excluded(client, side_indexes):
    players = PlayerFactory.create_batch(6)
    MatchFactory(sides=[[players[index] for index in indexes] for indexes in side_indexes], finished=True)

    body = get_head_to_head(client, players[0:2], players[2:4]).json

    assert (body["winsA"], body["matches"]) == (0, [])


def test_walkover_is_listed_but_not_counted(client):
    sides = create_sides(1)
    MatchFactory(sides=sides, finished=True, status=MatchStatus.WALKOVER, games=[])

    body = get_head_to_head(client, *sides).json

    assert (body["winsA"], len(body["matches"])) == (0, 1)


def test_match_of_private_event_is_excluded(client):
    sides = create_sides(1)
    MatchFactory(sides=sides, finished=True, category__event__is_public=False)

    body = get_head_to_head(client, *sides).json

    assert (body["winsA"], body["matches"]) == (0, [])


def test_tally_covers_all_pages(client):
    sides = create_sides(1)
    MatchFactory.create_batch(3, sides=sides, finished=True)

    cursor = get_head_to_head(client, *sides, limit=2).json["nextCursor"]
    body = get_head_to_head(client, *sides, limit=2, cursor=cursor).json

    assert (body["winsA"], len(body["matches"])) == (3, 1)


@pytest.mark.parametrize(
    ("side_indexes", "expected_field"),
    [
        (([0, 1], [1, 2]), "sideB"),
        (([0, 0], [1, 2]), "sideA"),
        (([0], [1, 2]), "sideB"),
        (([0], []), "sideB"),
        (([0, 1, 2, 3], [4]), "sideA"),
    ],
)
def test_invalid_line_ups_return_422(client, side_indexes, expected_field):
    players = PlayerFactory.create_batch(5)

    response = get_head_to_head(client, *([players[index] for index in indexes] for indexes in side_indexes))

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_unknown_player_returns_404(client):
    assert client.get(f"/head-to-head?sideA={PlayerFactory().id}&sideB={uuid4()}").status_code == 404
