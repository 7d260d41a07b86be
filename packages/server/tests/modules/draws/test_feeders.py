import pytest

from featherline.modules.draws.feeders import load_feeder_match_ids
from featherline.modules.draws.ties import list_tie_rubbers
from featherline.modules.events.models import CategoryFormat
from featherline.rules.disciplines import Discipline
from tests.support.draws import create_published_draw

pytestmark = pytest.mark.usefixtures("app")


def test_side_with_a_bye_has_no_feeder():
    drawn = create_published_draw(3)
    semi_final, final = drawn.list_matches()

    assert load_feeder_match_ids(drawn.category.id) == {semi_final.id: [], final.id: [semi_final.id]}


def test_semi_finals_feed_the_final_and_the_third_place_match():
    drawn = create_published_draw(4, options={"has_third_place_match": True})
    upper, lower, final, third_place = drawn.list_matches()

    feeders = load_feeder_match_ids(drawn.category.id)

    assert feeders[final.id] == feeders[third_place.id] == [upper.id, lower.id]


def test_all_matches_of_a_group_feed_its_winner_through_a_bye():
    options = {"group_count": 3, "qualifiers_per_group": 1}
    drawn = create_published_draw(9, format=CategoryFormat.GROUPS_KNOCKOUT, options=options)
    semi_final, final = drawn.list_matches()

    feeders = load_feeder_match_ids(drawn.category.id)

    assert feeders[final.id] == [*(match.id for match in drawn.list_matches(draw_index=0)), semi_final.id]


def test_rubber_has_the_feeders_of_its_tie():
    drawn = create_published_draw(3, discipline=Discipline.TEAM, rubbers=["MS", "WS", "XD"])
    semi_final, final = drawn.list_matches()

    assert load_feeder_match_ids(drawn.category.id)[list_tie_rubbers(final)[0].id] == [semi_final.id]
