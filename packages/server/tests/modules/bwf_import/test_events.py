from datetime import UTC, date, datetime

import pytest

from dev.bwf_samples.tournaments import build_calendar
from featherline.modules.bwf_import.event_storage import update_event_statuses
from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match
from tests.support.bwf import build_knockout, build_match, build_score, build_tournament, get_only_row, import_documents


def test_calendar_gives_city_and_level(app):
    import_documents(build_calendar([build_tournament(level="World Tour Super 750", location="Odense, Denmark")]))

    event = get_only_row(Event)
    assert (event.source, event.external_id, event.city, event.level) == ("bwf", "1", "Odense", "Super 750")


def test_tournament_code_ignores_letter_case(app):
    detail = build_tournament(venue="North Hall").build_detail()
    detail["results"]["code"] = detail["results"]["code"].lower()

    import_documents(build_knockout(), detail)

    assert get_only_row(Event).venue == "North Hall"


def test_tournament_without_calendar_is_described_by_its_matches(app):
    import_documents(build_knockout())

    event = get_only_row(Event)
    assert (event.name, event.external_id, event.venue) == ("Open 1", "1", "Aurora Arena")
    assert (event.start_date, event.end_date) == (date(2026, 3, 3), date(2026, 3, 4))


def test_event_is_found_by_search(client):
    import_documents(build_calendar([build_tournament(), build_tournament(2, location="Graz, Austria")]))

    assert [event["name"] for event in client.get("/events?query=tromso").json["items"]] == ["Open 1"]


def test_cancelled_event_is_unlisted_and_readable(client):
    calendar = build_calendar([build_tournament()])
    calendar["results"][0]["tournaments"][0]["status"] = {"code": "cancelled"}
    import_documents(calendar)

    assert client.get("/events").json["items"] == []
    assert client.get(f"/events/{get_only_row(Event).id}").json["name"] == "Open 1 (Cancelled)"


def test_event_without_any_date_is_hidden_with_warning(client):
    report = import_documents([build_match(matchTime=None, matchTimeUtc=None)])

    assert client.get("/events").json["items"] == []
    assert "no dates" in report.warnings[0].message


@pytest.mark.parametrize(
    ("day", "expected_status"), [(2, "registration_closed"), (3, "in_progress"), (8, "in_progress"), (9, "finished")]
)
def test_status_follows_dates(app, time_machine, day, expected_status):
    time_machine.move_to(datetime(2026, 3, 1, tzinfo=UTC))
    import_documents(build_calendar([build_tournament(start_date=date(2026, 3, 3), day_count=6)]))
    time_machine.move_to(datetime(2026, 3, day, tzinfo=UTC))

    update_event_statuses()

    assert get_only_row(Event.status) == expected_status


@pytest.mark.parametrize(("hour", "expected_status"), [(12, "live"), (14, "scheduled")])
def test_live_score_expires(app, time_machine, hour, expected_status):
    time_machine.move_to(datetime(2026, 3, 3, 10, 5, tzinfo=UTC))
    score = build_score((5, 3))
    import_documents([build_match(matchStatus="P", winner=0, score=score, matchTimeUtc="2026-03-03 10:00:00")])
    time_machine.move_to(datetime(2026, 3, 3, hour, tzinfo=UTC))

    update_event_statuses()

    assert get_only_row(Match.status) == expected_status
