from datetime import date

import pytest

from featherline.modules.events.models import EventStatus
from featherline.modules.players.models import Source
from featherline.rules.scoring import MatchStatus
from tests.support.factories import EventFactory, MatchFactory


def list_event_names(client, **query):
    return [event["name"] for event in client.get("/events", query_string=query).json["items"]]


@pytest.mark.parametrize("attributes", [{"status": EventStatus.DRAFT}, {"is_public": False}])
def test_list_omits_draft_and_unlisted_events(client, attributes):
    EventFactory(**attributes)

    assert list_event_names(client) == []


def test_list_orders_by_status_then_date(client):
    EventFactory(name="Older", status=EventStatus.FINISHED, start_date=date(2025, 1, 1))
    EventFactory(name="Newer", status=EventStatus.FINISHED, start_date=date(2026, 1, 1))
    EventFactory(name="Later", start_date=date(2030, 2, 1))
    EventFactory(name="Sooner", start_date=date(2030, 1, 1))
    EventFactory(name="In play", status=EventStatus.IN_PROGRESS)

    assert list_event_names(client) == ["In play", "Sooner", "Later", "Newer", "Older"]


def test_search_ignores_case_accents_and_word_order(client):
    EventFactory(name="Orléans Masters")
    EventFactory(name="Swiss Masters")

    assert list_event_names(client, query="MASTERS orleans") == ["Orléans Masters"]


def test_source_filter_selects_bwf_events(client):
    EventFactory(name="Imported", source=Source.BWF)
    EventFactory()

    assert list_event_names(client, source="bwf") == ["Imported"]


def test_date_filter_selects_overlapping_events(client):
    EventFactory(name="Overlapping", start_date=date(2030, 1, 9))
    EventFactory(start_date=date(2030, 1, 11))

    assert list_event_names(client, dateFrom="2030-01-10", dateTo="2030-01-10") == ["Overlapping"]


def test_cursor_continues_after_first_page(client):
    for day in (1, 2, 3):
        EventFactory(name=f"Day {day}", start_date=date(2030, 1, day))
    cursor = client.get("/events?limit=2").json["nextCursor"]

    assert list_event_names(client, cursor=cursor) == ["Day 3"]


def test_forged_cursor_returns_422(client):
    assert client.get("/events?cursor=>i:1").status_code == 422


def test_summary_counts_live_matches(client):
    match = MatchFactory(status=MatchStatus.LIVE)
    MatchFactory(category=match.category)

    assert client.get("/events").json["items"][0]["liveMatchCount"] == 1


def test_list_uses_one_query(client, record_queries):
    MatchFactory.create_batch(5)

    with record_queries() as statements:
        client.get("/events")

    assert len(statements) == 1
