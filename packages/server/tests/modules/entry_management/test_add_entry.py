import pytest

from featherline.modules.players.models import Source
from tests.support.factories import EntryFactory, PlayerFactory, UserFactory, create_staff_user
from tests.support.organiser import OrganiserClient, create_draw_slots, get_member_names


@pytest.fixture
def organiser(client):
    return OrganiserClient(client)


def test_entry_of_names_is_approved_at_once(organiser):
    response = organiser.add_entry(organiser.create_category("XD A", "XD"), "Tomas Berg", "Noor Aziz", seed=2)

    assert (response.status_code, response.json["status"], response.json["seed"]) == (201, "approved", 2)
    assert get_member_names(response.json) == ["Tomas Berg", "Noor Aziz"]


def test_account_holder_joins_only_by_accepting_the_invite(organiser, client):
    user = UserFactory()

    entry = organiser.add_entry(organiser.create_category(), {"playerId": user.player_id}).json
    accepted_entry = client.post(f"/invites/{entry['invites'][0]['id']}/accept", user=user).json

    assert (entry["status"], entry["playerIds"]) == ("pending_partner", [])
    assert (accepted_entry["status"], accepted_entry["playerIds"]) == ("approved", [str(user.player_id)])


def test_organiser_enters_themselves_without_an_invite(organiser):
    entry = organiser.add_entry(organiser.create_category(), {"playerId": organiser.user.player_id}).json

    assert (entry["status"], entry["invites"]) == ("approved", [])


def test_one_name_in_two_categories_is_one_player_with_the_same_details(organiser):
    singles = organiser.add_entry(organiser.create_category(), {"name": "Tomás Berg", "birthYear": 1990}).json

    doubles = organiser.add_entry(organiser.create_category("XD A", "XD"), "tomas berg", "Noor Aziz").json

    assert doubles["members"][0] == singles["members"][0]


def test_name_never_links_an_account(organiser):
    user = UserFactory(display_name="Tomas Berg")
    EntryFactory(category=organiser.create_category(), players=[user.player])

    entry = organiser.add_entry(organiser.create_category("MS B"), "Tomas Berg").json

    assert entry["members"][0]["hasAccount"] is False


@pytest.mark.parametrize(
    ("details", "expected_status"), [({}, 409), ({"birthYear": 2004}, 201), ({"isNewPlayer": True}, 201)]
)
def test_repeated_name_in_a_category_must_be_a_distinct_namesake(organiser, details, expected_status):
    category = organiser.create_category()
    organiser.add_entry(category, {"name": "Tomas Berg", "birthYear": 1990})

    assert organiser.add_entry(category, {"name": "Tomas Berg", **details}).status_code == expected_status


def test_ambiguous_name_asks_for_a_choice(organiser):
    category = organiser.create_category()
    for birth_year in (1990, 2004):
        organiser.add_entry(category, {"name": "Tomas Berg", "birthYear": birth_year})

    response = organiser.add_entry(organiser.create_category("MS B"), "Tomas Berg")

    assert response.json["fields"]["players.0.name"].startswith("2 players in this event are called Tomas Berg")


def test_bwf_anonymised_and_other_owners_players_cannot_be_entered(organiser):
    category = organiser.create_category()
    players = [
        PlayerFactory(source=Source.BWF),
        PlayerFactory(anonymised=True, owner_user_id=organiser.user.id),
        PlayerFactory(owner_user_id=UserFactory().id),
    ]

    assert [organiser.add_entry(category, {"playerId": player.id}).status_code for player in players] == [422] * 3


def test_co_organiser_reuses_a_name_only_player_of_the_event(organiser):
    player_ids = organiser.add_entry(organiser.create_category(), "Tomas Berg").json["playerIds"]
    organiser.user = create_staff_user(organiser.event)

    response = organiser.add_entry(organiser.create_category("MS B"), {"playerId": player_ids[0]})

    assert response.json["playerIds"] == player_ids


@pytest.mark.parametrize(
    ("names", "expected_fields"),
    [
        (["Tomas Berg"], {"players": "MD A needs a partner"}),
        (["Tomas Berg", "Tomas Berg"], {"players.1": "This player is already in the entry"}),
    ],
)
def test_doubles_entry_needs_two_distinct_players(organiser, names, expected_fields):
    assert organiser.add_entry(organiser.create_category("MD A", "MD"), *names).json["fields"] == expected_fields


def test_seed_is_unique_in_a_category(organiser):
    category = EntryFactory(category=organiser.create_category(), seed=1).category

    assert list(organiser.add_entry(category, "Tomas Berg", seed=1).json["fields"]) == ["seed"]


def test_entry_cannot_be_added_after_the_draw_is_published(organiser):
    category = organiser.create_category()
    create_draw_slots(category)

    assert organiser.add_entry(category, "Tomas Berg").json["code"] == "draw_published"


def test_concurrent_additions_do_not_exceed_the_capacity(organiser, client):
    path = f"/organiser/categories/{organiser.create_category(max_entries=1).id}/entries"

    responses = client.send_concurrently(
        [("POST", path, organiser.user, {"players": [{"name": f"Entrant {index}"}]}) for index in range(4)]
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
