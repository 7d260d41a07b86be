from sqlalchemy import delete

from featherline.core.database import db
from featherline.modules.draws.models import DrawType
from featherline.modules.events.models import CategoryFormat
from featherline.modules.matches.models import Match
from tests.support.draws import create_draft_draw, create_published_draw


def get_public_draws(client, drawn):
    return client.get(f"/categories/{drawn.category.id}/draws").json["items"]


def test_draft_is_visible_to_staff_only(client):
    drawn = create_draft_draw()

    staff_response = client.get(f"/organiser/categories/{drawn.category.id}/draws", user=drawn.organiser)

    assert (len(staff_response.json["items"]), get_public_draws(client, drawn)) == (1, [])


def test_knockout_has_every_round_and_no_match_for_a_bye(client):
    [draw] = get_public_draws(client, create_published_draw(11, options={"has_third_place_match": True}))

    expected_rounds = ["Last 16"] * 3 + ["Quarter-final"] * 4 + ["Semi-final"] * 2 + ["Final", "Third place"]
    assert [match["round"] for match in draw["matches"]] == expected_rounds
    assert [slot["position"] for slot in draw["slots"] if slot["entryId"] is None] == [2, 4, 6, 11, 15]
    assert (draw["roundCount"], draw["thirdPlaceMatchId"]) == (4, draw["matches"][-1]["id"])


def test_entry_with_a_bye_is_already_in_round_two(client):
    [draw] = get_public_draws(client, create_published_draw(3))

    final = draw["matches"][-1]
    assert (final["sideA"], final["sideB"]) == (draw["slots"][0]["players"], [])


def test_qualifying_draw_counts_only_the_rounds_that_it_has(client):
    drawn = create_published_draw(8)
    drawn.draws[0].draw_type = DrawType.QUALIFYING
    db.session.execute(delete(Match).where(Match.round_number == 3))

    assert get_public_draws(client, drawn)[0]["roundCount"] == 2


def test_knockout_shows_placeholders_until_a_group_ends(client):
    drawn = create_published_draw(6, format=CategoryFormat.GROUPS_KNOCKOUT)
    for match in drawn.list_matches(draw_index=0):
        drawn.finish_match(match)

    group_a, _, knockout = get_public_draws(client, drawn)

    winner, runner_up, _ = group_a["standings"]
    upper, lower, _ = knockout["matches"]
    assert (upper["sideA"], upper["labelA"], upper["labelB"]) == (winner["players"], None, "Runner-up, Group B")
    assert (lower["sideA"], lower["labelB"]) == (runner_up["players"], "Winner, Group B")
    assert [standing["isQualified"] for standing in group_a["standings"]] == [True, True, False]
    assert knockout["slots"][0]["placeholder"] == "Winner, Group A"


def test_query_count_does_not_depend_on_the_group_count(client, record_queries):
    query_counts = []
    for entry_count in (6, 24):
        category_id = create_published_draw(entry_count, format=CategoryFormat.GROUPS_KNOCKOUT).category.id
        with record_queries() as statements:
            client.get(f"/categories/{category_id}/draws")
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
