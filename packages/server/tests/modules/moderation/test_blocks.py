import pytest

from featherline.modules.entries.models import InviteStatus
from featherline.rules.disciplines import Discipline
from tests.support.factories import CategoryFactory, PlayerFactory, UserFactory
from tests.support.play_sessions import block_user, create_session
from tests.support.registration import create_submitted_entry, post_entry


@pytest.fixture
def user(app):
    return UserFactory()


@pytest.fixture
def blocked_user(app):
    return UserFactory(display_name="Theo Marsh")


def list_blocked_names(client, user):
    return [player["name"] for player in client.get("/me/blocks", user=user).json["items"]]


def test_repeated_block_is_listed_once_and_only_for_the_blocker(client, user, blocked_user):
    responses = client.send_concurrently([("PUT", f"/me/blocks/{blocked_user.player_id}", user, None)] * 3)

    assert {response.status_code for response in responses} == {204}
    assert (list_blocked_names(client, user), list_blocked_names(client, blocked_user)) == (["Theo Marsh"], [])


def test_blocked_user_can_neither_invite_nor_join(client, user, blocked_user):
    client.put(f"/me/blocks/{blocked_user.player_id}", user=user)

    invite_response = post_entry(client, CategoryFactory(discipline=Discipline.XD), blocked_user, user)
    join_response = client.put(f"/sessions/{create_session(user).id}/attendance", user=blocked_user)

    assert (invite_response.status_code, join_response.status_code) == (403, 403)


def test_block_declines_only_the_blocked_users_invites(client, user, blocked_user):
    entries = [create_submitted_entry(inviter, user) for inviter in (blocked_user, UserFactory())]

    client.put(f"/me/blocks/{blocked_user.player_id}", user=user)

    assert [entry.invites[0].status for entry in entries] == [InviteStatus.DECLINED, InviteStatus.SENT]


def test_unblock_removes_only_the_users_own_block(client, user, blocked_user):
    blockers = [user, UserFactory()]
    for blocker in blockers:
        block_user(blocker, blocked_user)

    client.delete(f"/me/blocks/{blocked_user.player_id}", user=user)

    assert [list_blocked_names(client, blocker) for blocker in blockers] == [[], ["Theo Marsh"]]


def test_blocking_oneself_or_a_player_without_an_account_returns_409(client, user):
    responses = [client.put(f"/me/blocks/{player.id}", user=user) for player in (user.player, PlayerFactory())]

    assert [response.status_code for response in responses] == [409, 409]
