import pytest

from featherline.modules.draw_changes.withdrawal import withdraw_entry
from featherline.modules.entries.models import EntryStatus
from featherline.modules.events.models import CategoryFormat
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import Side
from tests.support.draws import create_published_draw
from tests.support.factories import PlayerFactory, UserFactory


@pytest.fixture
def drawn(app):
    return create_published_draw(discipline=Discipline.MD)


def get_entry(drawn, position=1):
    return drawn.draws[0].slots[position - 1].entry


def post_replacement(client, drawn, suffix="", **replacement):
    entry = get_entry(drawn)
    body = {"playerId": entry.player_ids[0], "replacement": replacement}
    return client.post(f"/organiser/entries/{entry.id}/replace-player{suffix}", user=drawn.organiser, json=body)


def invite_replacement(client, drawn, user):
    return f"/invites/{post_replacement(client, drawn, playerId=user.player_id).json['invites'][0]['id']}"


def test_replacement_plays_later_matches_and_earlier_ones_keep_their_players(client, drawn):
    old_player_ids = get_entry(drawn).player_ids
    played_match = drawn.finish_match(drawn.get_match(1, 1))

    response = post_replacement(client, drawn, name="Hugo Tan")

    assert response.json["members"][0]["player"]["name"] == "Hugo Tan"
    assert played_match.get_player_ids(Side.A) == old_player_ids
    assert drawn.get_match(2, 1).get_player_ids(Side.A) == get_entry(drawn).player_ids


def test_replacement_plays_every_remaining_group_match(client):
    drawn = create_published_draw(discipline=Discipline.MD, format=CategoryFormat.GROUPS)

    preview = post_replacement(client, drawn, "/preview", name="Hugo Tan").json

    assert [change["after"]["sideA"][0]["name"] for change in preview["matchChanges"]] == ["Hugo Tan"] * 3


def test_preview_shows_that_an_account_holder_must_accept_first(client, drawn):
    preview = post_replacement(client, drawn, "/preview", playerId=UserFactory().player_id).json

    assert (preview["requiresAcceptance"], preview["matchChanges"]) == (True, [])


def test_account_holder_replaces_the_player_on_accepting(client, drawn):
    user, partner_id = UserFactory(), get_entry(drawn).player_ids[1]

    client.post(f"{invite_replacement(client, drawn, user)}/accept", user=user)

    assert drawn.get_match(1, 1).get_player_ids(Side.A) == get_entry(drawn).player_ids == [user.player_id, partner_id]


def test_declined_replacement_leaves_the_entry_as_it_was(client, drawn):
    user, old_player_ids = UserFactory(), get_entry(drawn).player_ids

    client.post(f"{invite_replacement(client, drawn, user)}/decline", user=user)

    assert (get_entry(drawn).status, get_entry(drawn).player_ids) == (EntryStatus.APPROVED, old_player_ids)


def test_second_replacement_cancels_the_first_invite(client, drawn):
    user = UserFactory()
    invite_path = invite_replacement(client, drawn, user)

    invite_replacement(client, drawn, UserFactory())

    assert client.post(f"{invite_path}/accept", user=user).status_code == 404


def test_player_on_court_cannot_be_replaced(client, drawn):
    drawn.start_match(drawn.get_match(1, 1))

    assert post_replacement(client, drawn, name="Hugo Tan").json["code"] == "player_on_court"


def test_player_of_another_active_entry_is_refused(client, drawn):
    assert post_replacement(client, drawn, playerId=get_entry(drawn, 2).player_ids[0]).json["code"] == "already_entered"


def test_name_only_player_of_someone_else_is_refused(client, drawn):
    assert list(post_replacement(client, drawn, playerId=PlayerFactory().id).json["fields"]) == ["replacement.playerId"]


def test_player_of_a_withdrawn_pair_can_join_its_later_opponent(client, drawn):
    upper, lower, final = drawn.list_matches()
    drawn.finish_match(lower)
    moved_id, injured_id = withdraw_entry(lower.entry_a_id, drawn.organiser).player_ids

    post_replacement(client, drawn, playerId=moved_id)
    drawn.finish_match(upper)

    assert (final.get_player_ids(Side.A)[0], final.get_player_ids(Side.B)) == (moved_id, [injured_id])
