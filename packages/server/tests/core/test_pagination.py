import pytest

from tests.support.factories import EventFactory


@pytest.mark.parametrize(("limit", "expected_status"), [(1, 200), (200, 200), (0, 422), (201, 422), ("ten", 422)])
def test_limit_is_between_1_and_200(client, limit, expected_status):
    assert client.get("/events", query_string={"limit": limit}).status_code == expected_status


def test_pages_hold_each_row_once(client):
    expected_ids = sorted(str(event.id) for event in EventFactory.create_batch(3))

    first_page = client.get("/events?limit=2").json
    last_page = client.get("/events", query_string={"limit": 2, "cursor": first_page["nextCursor"]}).json

    listed_ids = sorted(event["id"] for event in first_page["items"] + last_page["items"])
    assert (listed_ids, last_page["nextCursor"]) == (expected_ids, None)


def test_unsigned_cursor_returns_422(client):
    response = client.get("/events?cursor=>i:1")

    assert (response.status_code, list(response.json["fields"])) == (422, ["cursor"])


def test_cursor_of_another_route_returns_422(client):
    events = EventFactory.create_batch(2)
    cursor = client.get("/events?limit=1").json["nextCursor"]

    assert client.get(f"/events/{events[0].id}/matches", query_string={"cursor": cursor}).status_code == 422


def test_repeated_request_sends_identical_sql(client, record_queries):
    with record_queries() as first_statements:
        client.get("/matches/recent")
    with record_queries() as second_statements:
        client.get("/matches/recent")

    assert first_statements == second_statements
