from uuid import uuid4

import pytest

from featherline.modules.events.models import EventStatus
from featherline.modules.follows import service
from tests.support.factories import EventFactory, PlayerFactory, UserFactory
from tests.support.follows import create_follower

with_each_target_type = pytest.mark.parametrize(
    ("target_type", "target_factory"), [("player", PlayerFactory), ("event", EventFactory)]
)


@with_each_target_type
def test_concurrent_follows_of_one_target_create_one_follow(client, target_type, target_factory):
    user, target = UserFactory(), target_factory()

    responses = client.send_concurrently([("PUT", f"/me/follows/{target_type}/{target.id}", user, None)] * 4)

    assert [response.status_code for response in responses] == [204] * 4
    assert client.get("/me/follows", user=user).json[f"{target_type}Ids"] == [str(target.id)]


@with_each_target_type
def test_unfollow_is_idempotent(client, target_type, target_factory):
    target = target_factory()
    user = create_follower(target)

    responses = [client.delete(f"/me/follows/{target_type}/{target.id}", user=user) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert client.get("/me/follows", user=user).json == {"playerIds": [], "eventIds": []}


def test_unfollow_keeps_follows_of_other_users(client):
    player = PlayerFactory()
    other_user = create_follower(player)

    client.delete(f"/me/follows/player/{player.id}", user=create_follower(player))

    assert client.get("/me/follows", user=other_user).json["playerIds"] == [str(player.id)]


def test_followed_events_in_play_come_first(client):
    events = [EventFactory(status=status) for status in (EventStatus.IN_PROGRESS, EventStatus.FINISHED)]
    EventFactory()

    items = client.get("/me/follows/events", user=create_follower(*events)).json["items"]

    assert [item["name"] for item in items] == [event.name for event in events]


def test_followed_players_page_newest_first(client):
    older, newer = PlayerFactory.create_batch(2)
    user = create_follower(older, newer)
    path = "/me/follows/players?limit=1"

    first_page = client.get(path, user=user).json
    second_page = client.get(f"{path}&cursor={first_page['nextCursor']}", user=user).json

    assert [item["name"] for item in first_page["items"] + second_page["items"]] == [newer.name, older.name]


def test_concurrent_follows_cannot_exceed_limit(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_FOLLOWS_PER_TYPE", 2)
    user = UserFactory()

    responses = client.send_concurrently(
        [("PUT", f"/me/follows/player/{player.id}", user, None) for player in PlayerFactory.create_batch(4)]
    )

    assert sorted(response.status_code for response in responses) == [204, 204, 409, 409]


@pytest.mark.parametrize("target_type", ["player", "event", "club"])
def test_unknown_target_returns_404(client, target_type):
    assert client.put(f"/me/follows/{target_type}/{uuid4()}", user=UserFactory()).status_code == 404


def test_draft_event_returns_404(client):
    event = EventFactory(status=EventStatus.DRAFT)

    assert client.put(f"/me/follows/event/{event.id}", user=UserFactory()).status_code == 404


def test_anonymised_player_returns_409(client):
    player = PlayerFactory(anonymised=True)

    assert client.put(f"/me/follows/player/{player.id}", user=UserFactory()).status_code == 409


def test_guest_returns_401(client):
    assert client.put(f"/me/follows/player/{PlayerFactory().id}").status_code == 401


def test_event_that_returned_to_draft_is_not_listed(client):
    event = EventFactory()
    user = create_follower(event)

    event.status = EventStatus.DRAFT

    assert client.get("/me/follows/events", user=user).json["items"] == []
