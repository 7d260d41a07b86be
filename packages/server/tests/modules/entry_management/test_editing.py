import pytest

from tests.support.factories import CategoryFactory, EntryFactory, MatchFactory, UserFactory
from tests.support.notifications import list_notification_kinds
from tests.support.organiser import OrganiserClient, create_draw_slots, get_member_names


@pytest.fixture
def organiser(client):
    return OrganiserClient(client)


def test_edit_changes_only_the_fields_that_were_sent(organiser):
    entry = EntryFactory(category=organiser.create_category(), seed=3)

    paid_entry = organiser.send_request("PATCH", f"/entries/{entry.id}", {"isPaid": True}).json
    unseeded_entry = organiser.send_request("PATCH", f"/entries/{entry.id}", {"seed": None}).json

    assert [(item["isPaid"], item["seed"]) for item in (paid_entry, unseeded_entry)] == [(True, 3), (True, None)]


def test_new_line_up_replaces_one_partner(organiser):
    entry = organiser.add_entry(organiser.create_category("XD A", "XD"), "Tomas Berg", "Noor Aziz").json
    players = [{"playerId": entry["playerIds"][0]}, {"name": "Elif Kaya"}]

    edited_entry = organiser.send_request("PATCH", f"/entries/{entry['id']}", {"players": players}).json

    assert (edited_entry["status"], get_member_names(edited_entry)) == ("approved", ["Tomas Berg", "Elif Kaya"])


def test_new_line_up_drops_an_invite_that_it_does_not_list(organiser):
    entry = organiser.add_entry(organiser.create_category(), {"playerId": UserFactory().player_id}).json

    edited_entry = organiser.send_request("PATCH", f"/entries/{entry['id']}", {"players": [{"name": "Ivo Lang"}]}).json

    assert (edited_entry["status"], edited_entry["invites"]) == ("approved", [])


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [({"players": [{"name": "Ivo Lang"}]}, 409), ({"seed": 1}, 409), ({"isPaid": True}, 200)],
)
def test_published_draw_fixes_the_players_and_the_seed(organiser, changes, expected_status):
    entry = EntryFactory(category=organiser.create_category())
    create_draw_slots(entry.category, [entry])

    assert organiser.send_request("PATCH", f"/entries/{entry.id}", changes).status_code == expected_status


def test_renamed_team_is_renamed_in_its_ties(organiser):
    entry = EntryFactory(category=organiser.create_category("Teams", "team"), team_name="Herons")
    tie = MatchFactory(category=entry.category, entry_b_id=entry.id, label_a="Otters", label_b="Herons")

    organiser.send_request("PATCH", f"/entries/{entry.id}", {"teamName": "Grey Herons"})

    assert (tie.label_a, tie.label_b) == ("Otters", "Grey Herons")


def test_corrected_name_only_player_changes_in_all_their_entries(organiser):
    for category_name in ("MS A", "MS B"):
        entry = organiser.add_entry(
            organiser.create_category(category_name), {"name": "Tomas Breg", "gender": "m"}
        ).json
    path = f"/entries/{entry['id']}/members/{entry['playerIds'][0]}"

    organiser.send_request("PATCH", path, {"name": "Tomas Berg", "birthYear": 1990})

    members = [item["members"][0] for item in organiser.list_entries()["items"]]
    details = [(item["player"]["name"], item["formData"]["birthYear"], item["formData"]["gender"]) for item in members]
    assert details == [("Tomas Berg", 1990, "m")] * 2


def test_correcting_an_account_holders_form_leaves_their_profile(organiser):
    user = UserFactory(display_name="Noor Aziz")
    entry = EntryFactory(category=organiser.create_category(), players=[user.player])

    response = organiser.send_request("PATCH", f"/entries/{entry.id}/members/{user.player_id}", {"name": "N. Aziz"})

    assert (response.json["formData"]["name"], user.player.name) == ("N. Aziz", "Noor Aziz")


def move_entry(organiser, entry, category):
    return organiser.send_request("POST", f"/entries/{entry.id}/move", {"categoryId": category.id})


def test_moved_entry_loses_its_seed_and_its_member_is_notified(organiser):
    user = UserFactory()
    entry = EntryFactory(category=organiser.create_category(), players=[user.player], seed=1)

    moved_entry = move_entry(organiser, entry, organiser.create_category("MS B")).json

    assert (moved_entry["categoryName"], moved_entry["status"], moved_entry["seed"]) == ("MS B", "approved", None)
    assert list_notification_kinds(user) == ["entry_moved"]


def test_move_refuses_a_player_who_is_already_in_the_target(organiser):
    entry = EntryFactory(category=organiser.create_category())
    other_entry = EntryFactory(category=organiser.create_category("MS B"), players=[entry.members[0].player])
    target = organiser.create_category("MS C")
    move_entry(organiser, other_entry, target)

    assert move_entry(organiser, entry, target).json["code"] == "already_entered"


def test_move_refuses_an_unsuitable_target(organiser):
    entry = EntryFactory(category=organiser.create_category())
    targets_by_code = {
        "category_full": EntryFactory(category=organiser.create_category("MS B", max_entries=1)).category,
        "wrong_player_count": organiser.create_category("MD A", "MD"),
        "draw_published": organiser.create_category("MS C"),
        "invalid_fields": CategoryFactory(),
    }
    create_draw_slots(targets_by_code["draw_published"])

    codes = [move_entry(organiser, entry, target).json["code"] for target in targets_by_code.values()]

    assert codes == list(targets_by_code)


def test_seeds_are_replaced_in_one_request(organiser):
    category = organiser.create_category()
    entries = [EntryFactory(category=category, seed=seed) for seed in (1, 2, None)]

    organiser.send_request("PUT", f"/categories/{category.id}/seeds", {"entryIds": [entries[2].id, entries[0].id]})

    assert [entry.seed for entry in entries] == [2, None, 1]


def test_seeds_must_be_distinct_entries_of_the_category(organiser):
    entry = EntryFactory(category=organiser.create_category())
    path = f"/categories/{entry.category_id}/seeds"

    responses = [
        organiser.send_request("PUT", path, {"entryIds": [entry.id, other.id]}) for other in (entry, EntryFactory())
    ]

    assert [response.status_code for response in responses] == [422, 422]
