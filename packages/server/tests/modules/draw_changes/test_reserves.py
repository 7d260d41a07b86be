from featherline.modules.draw_changes.withdrawal import withdraw_entry
from featherline.modules.entries.models import EntryStatus
from featherline.rules.scoring import MatchStatus, Side
from tests.support.draws import create_published_draw
from tests.support.factories import EntryFactory, UserFactory


def post_promotion(client, drawn, entry_id, position):
    body = {"slot": {"drawId": drawn.draws[0].id, "position": position}}
    return client.post(f"/organiser/entries/{entry_id}/promote", user=drawn.organiser, json=body)


def test_reserve_is_approved_and_the_replaced_entry_is_withdrawn(client):
    drawn = create_published_draw()
    reserve = EntryFactory(category=drawn.category, status=EntryStatus.PENDING_REVIEW)
    replaced_entry = drawn.draws[0].slots[0].entry

    post_promotion(client, drawn, reserve.id, position=1)

    assert (reserve.status, replaced_entry.status) == (EntryStatus.APPROVED, EntryStatus.WITHDRAWN)
    assert drawn.get_match(1, 1).get_player_ids(Side.A) == reserve.player_ids


def test_reserve_cancels_the_walkover_of_a_withdrawn_entry(client):
    drawn = create_published_draw()
    match, _, final = drawn.list_matches()
    withdraw_entry(match.entry_a_id, drawn.organiser)

    post_promotion(client, drawn, EntryFactory(category=drawn.category).id, position=1)

    assert (match.status, final.entry_a_id) == (MatchStatus.SCHEDULED, None)


def test_reserve_can_take_a_bye(client):
    drawn = create_published_draw(3)
    reserve = EntryFactory(category=drawn.category)

    post_promotion(client, drawn, reserve.id, position=2)

    assert client.get(f"/matches/{drawn.get_match(1, 1).id}").json["entryBId"] == str(reserve.id)


def test_reserve_cannot_take_a_slot_whose_match_has_started(client):
    drawn = create_published_draw()
    drawn.start_match(drawn.get_match(1, 1))

    response = post_promotion(client, drawn, EntryFactory(category=drawn.category).id, position=1)

    assert (response.json["code"], drawn.draws[0].slots[0].entry.status) == ("match_started", EntryStatus.APPROVED)


def test_drawn_entry_cannot_take_a_second_slot(client):
    drawn = create_published_draw(3)

    assert post_promotion(client, drawn, drawn.entries[0].id, position=2).json["code"] == "already_drawn"


def test_reserve_can_be_added_to_a_full_category(client):
    drawn = create_published_draw(4, max_entries=4)
    path = f"/organiser/categories/{drawn.category.id}/reserves"

    reserve = client.post(path, user=drawn.organiser, json={"players": [{"name": "Tess Gill"}]}).json

    assert client.get(path, user=drawn.organiser).json["items"] == [reserve]


def test_account_holder_must_accept_before_being_brought_in(client):
    drawn, user = create_published_draw(3), UserFactory()
    body = {"players": [{"playerId": user.player_id}]}
    reserve = client.post(f"/organiser/categories/{drawn.category.id}/reserves", user=drawn.organiser, json=body).json
    assert post_promotion(client, drawn, reserve["id"], position=2).json["code"] == "entry_incomplete"

    client.post(f"/invites/{reserve['invites'][0]['id']}/accept", user=user)

    assert post_promotion(client, drawn, reserve["id"], position=2).status_code == 200
