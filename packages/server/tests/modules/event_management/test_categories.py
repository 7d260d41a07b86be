import pytest

from tests.support.factories import CategoryFactory, EntryFactory, MatchFactory
from tests.support.organiser import OrganiserClient, create_draw_slots

CATEGORY_BODY = {"name": "MS A", "discipline": "MS", "maxEntries": 16, "format": "knockout"}


@pytest.fixture
def organiser(client):
    return OrganiserClient(client)


def post_category(organiser, **fields):
    return organiser.send_request("POST", f"{organiser.event_path}/categories", CATEGORY_BODY | fields)


def patch_category(organiser, category, **fields):
    return organiser.send_request("PATCH", f"/categories/{category.id}", fields)


def test_default_scoring_is_best_of_three_games_to_21(organiser):
    assert post_category(organiser).json["scoring"] == {"gameTarget": 21, "pointCap": 30, "bestOf": 3}


@pytest.mark.parametrize(
    ("fields", "expected_rubbers"),
    [
        ({"discipline": "team"}, ["MS", "WS", "MD", "WD", "XD"]),
        ({"discipline": "team", "rubbers": ["MD", "MS", "MD"]}, ["MD", "MS", "MD"]),
        ({"discipline": "XD", "rubbers": ["MD"]}, []),
    ],
)
def test_only_a_team_category_has_rubbers(organiser, fields, expected_rubbers):
    assert post_category(organiser, **fields).json["rubbers"] == expected_rubbers


@pytest.mark.parametrize("max_entries", [0, 513])
def test_max_entries_is_between_1_and_512(organiser, max_entries):
    assert list(post_category(organiser, maxEntries=max_entries).json["fields"]) == ["maxEntries"]


def test_event_has_at_most_100_categories(organiser):
    CategoryFactory.create_batch(99, event=organiser.event)

    assert [post_category(organiser).status_code for _ in range(2)] == [201, 409]


def test_max_entries_cannot_go_below_the_active_entries(organiser):
    category = organiser.create_category()
    EntryFactory.create_batch(3, category=category)

    assert patch_category(organiser, category, maxEntries=2).json["fields"] == {
        "maxEntries": "MS A already has 3 entries"
    }


@pytest.mark.parametrize(("discipline", "expected_status"), [("WS", 200), ("MD", 409)])
def test_discipline_of_a_category_with_entries_keeps_its_entry_size(organiser, discipline, expected_status):
    category = EntryFactory(category=organiser.create_category()).category

    assert patch_category(organiser, category, discipline=discipline).status_code == expected_status


@pytest.mark.parametrize(("category_format", "expected_status"), [("knockout", 200), ("groups", 409)])
def test_format_is_fixed_once_there_is_a_draw(organiser, category_format, expected_status):
    category = organiser.create_category()
    create_draw_slots(category, is_published=False)

    assert patch_category(organiser, category, name="MS Open", format=category_format).status_code == expected_status


def test_new_scoring_applies_only_to_matches_that_have_not_started(organiser):
    category = organiser.create_category()
    matches = [MatchFactory(category=category), MatchFactory(category=category, finished=True)]

    patch_category(organiser, category, scoring={"gameTarget": 15, "pointCap": 21, "bestOf": 3})

    assert [match.game_target for match in matches] == [15, 21]


@pytest.mark.parametrize(("entry_count", "expected_status"), [(0, 204), (1, 409)])
def test_only_a_category_without_active_entries_is_deleted(organiser, entry_count, expected_status):
    category = organiser.create_category()
    EntryFactory.create_batch(entry_count, category=category)

    assert organiser.send_request("DELETE", f"/categories/{category.id}").status_code == expected_status


def test_reorder_sets_the_display_order(organiser):
    first, second = organiser.create_category("MS A"), organiser.create_category("MS B")

    response = organiser.send_request(
        "PUT", f"{organiser.event_path}/category-order", {"categoryIds": [second.id, first.id]}
    )

    assert [category["name"] for category in response.json["categories"]] == ["MS B", "MS A"]


def test_reorder_must_list_every_category(organiser):
    organiser.create_category()

    assert (
        organiser.send_request("PUT", f"{organiser.event_path}/category-order", {"categoryIds": []}).status_code == 409
    )
