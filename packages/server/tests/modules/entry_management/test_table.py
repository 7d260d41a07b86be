import pytest

from featherline.modules.entries.models import EntryStatus
from tests.support.factories import EntryFactory, UserFactory
from tests.support.organiser import OrganiserClient, get_member_names


@pytest.fixture
def organiser(client):
    organiser = OrganiserClient(client)
    singles, mixed = organiser.create_category(), organiser.create_category("XD A", "XD")
    organiser.add_entry(mixed, "Tomás Berg", {"name": "Noor Aziz", "club": "Mill Lane"}, isPaid=True)
    organiser.add_entry(singles, {"name": "Elif Kaya", "gender": "f", "birthYear": 1998, "phone": "07700 900321"})
    user = UserFactory(display_name="Ivo Lang", email="ivo@example.com")
    EntryFactory(category=singles, players=[user.player], status=EntryStatus.PENDING_REVIEW, seed=1)
    return organiser


def get_first_names(page):
    return [get_member_names(entry)[0].split()[0] for entry in page["items"]]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"query": "berg TOMAS"}, ["Tomás"]),
        ({"query": "mill lane"}, ["Tomás"]),
        ({"query": "Ivo@example.com"}, ["Ivo"]),
        ({"query": "%"}, []),
        ({"status": "pending_review"}, ["Ivo"]),
        ({"isPaid": "false"}, ["Elif", "Ivo"]),
        ({"hasGenderMismatch": "true"}, ["Elif"]),
    ],
)
def test_filter_selects_the_matching_entries(organiser, query, expected_names):
    assert get_first_names(organiser.list_entries(**query)) == expected_names


def test_unpaid_filter_excludes_a_withdrawn_entry(organiser):
    EntryFactory(category=organiser.event.categories[0], status=EntryStatus.WITHDRAWN)

    assert get_first_names(organiser.list_entries(isPaid="false")) == ["Elif", "Ivo"]


def test_category_filter_selects_its_entries(organiser):
    assert get_first_names(organiser.list_entries(categoryId=organiser.event.categories[1].id)) == ["Tomás"]


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("oldest", ["Tomás", "Elif", "Ivo"]),
        ("newest", ["Ivo", "Elif", "Tomás"]),
        ("name", ["Elif", "Ivo", "Tomás"]),
        ("seed", ["Ivo", "Elif", "Tomás"]),
    ],
)
def test_sort_order_continues_across_pages(organiser, sort, expected_names):
    first_page = organiser.list_entries(sort=sort, limit=2)
    second_page = organiser.list_entries(sort=sort, limit=2, cursor=first_page["nextCursor"])

    assert get_first_names(first_page) + get_first_names(second_page) == expected_names


def test_cursor_of_another_sort_order_is_refused(organiser):
    cursor = organiser.list_entries(sort="name", limit=1)["nextCursor"]

    assert list(organiser.list_entries(sort="oldest", cursor=cursor)["fields"]) == ["cursor"]


def test_status_counts_ignore_the_status_filter(organiser):
    totals = organiser.list_entries(status="approved", limit=1)["totals"]

    assert (totals["entryCount"], totals["paidCount"], totals["statusCounts"]["pending_review"]) == (2, 1, 1)


def test_organiser_sees_the_entrants_details(organiser):
    _, name_only, account_holder = (entry["members"][0] for entry in organiser.list_entries()["items"])

    assert (name_only["formData"]["birthYear"], name_only["formData"]["phone"]) == (1998, "07700 900321")
    assert account_holder["email"] == "ivo@example.com"


def test_likely_gender_mismatch_is_flagged(organiser):
    assert [entry["hasGenderMismatch"] for entry in organiser.list_entries()["items"]] == [False, True, False]


def test_search_finds_an_entry_by_its_invited_player(organiser):
    organiser.add_entry(organiser.event.categories[0], {"playerId": UserFactory(display_name="Omar Reid").player_id})

    [entry] = organiser.list_entries(query="omar")["items"]

    assert [(invite["invitee"]["name"], invite["status"]) for invite in entry["invites"]] == [("Omar Reid", "sent")]


def test_query_count_does_not_grow_with_the_entries(organiser, record_queries):
    organiser.list_entries()
    with record_queries() as small_page_queries:
        organiser.list_entries()
    for user in UserFactory.create_batch(5):
        EntryFactory(category=organiser.create_category(), players=[user.player])
        organiser.add_entry(organiser.create_category(), {"playerId": user.player_id})

    with record_queries() as large_page_queries:
        organiser.list_entries()

    assert len(large_page_queries) == len(small_page_queries)


def test_entrant_search_returns_the_details_that_tell_namesakes_apart(organiser):
    [entrant] = organiser.send_request("GET", f"{organiser.event_path}/entrants?query=elif").json["items"]

    assert (entrant["player"]["name"], entrant["hasAccount"], entrant["formData"]["birthYear"]) == (
        "Elif Kaya",
        False,
        1998,
    )
