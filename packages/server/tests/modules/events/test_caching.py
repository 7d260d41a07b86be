import gzip

import pytest
from redis import ConnectionError as RedisConnectionError

from featherline.core.database import commit_transaction, db
from featherline.core.errors import ForbiddenError
from featherline.core.resources import get_redis
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import EventStatus
from featherline.modules.players.models import Source
from tests.support.factories import EventFactory, MatchFactory, UserFactory, create_staff_user


def test_cached_read_uses_one_query(client, record_queries):
    path = f"/events/{EventFactory().id}"
    client.get(path)

    with record_queries() as statements:
        client.get(path)

    assert len(statements) == 1


def test_current_etag_returns_304(client):
    path = f"/events/{EventFactory().id}"
    etag = client.get(path).headers["ETag"]

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_gzip_body_equals_plain_body(client):
    path = f"/events/{EventFactory().id}"

    compressed_response = client.get(path, headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(compressed_response.data) == client.get(path).data


def test_write_invalidates_cached_response(client):
    event = EventFactory()
    client.get(f"/events/{event.id}")

    lock_event(event.id).name = "Renamed"

    assert client.get(f"/events/{event.id}").json["name"] == "Renamed"


def test_player_rename_invalidates_cached_matches(client):
    user = UserFactory()
    match = MatchFactory(sides=([user.player], []))
    path = f"/events/{match.event_id}/matches"
    client.get(path)

    client.patch("/me", user=user, json={"displayName": "Renamed"})

    assert client.get(path).json["items"][0]["sideA"][0]["name"] == "Renamed"


def test_draft_read_by_staff_stays_hidden_from_guests(client):
    event = EventFactory(status=EventStatus.DRAFT)

    responses = [client.get(f"/events/{event.id}", user=user) for user in (create_staff_user(event), None)]

    assert [response.status_code for response in responses] == [200, 404]


def test_read_succeeds_without_redis(client, monkeypatch):
    def raise_connection_error(*_, **__):
        raise RedisConnectionError

    monkeypatch.setattr(get_redis(), "execute_command", raise_connection_error)

    assert client.get(f"/events/{EventFactory().id}").status_code == 200


def test_transaction_emits_one_event_update(app, socket_events):
    event = EventFactory()
    lock_event(event.id)
    lock_event(event.id)

    commit_transaction()

    assert socket_events == [("event:update", {"eventId": str(event.id), "revision": 2}, [f"event:{event.id}"])]


def test_rollback_discards_event_update(app, socket_events):
    lock_event(EventFactory().id)
    db.session.rollback()

    commit_transaction()

    assert socket_events == []


def test_bwf_event_refuses_platform_writes(app):
    with pytest.raises(ForbiddenError):
        lock_event(EventFactory(source=Source.BWF).id)
