from datetime import UTC, date, datetime, timedelta

import pytest

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction, db
from featherline.modules.event_management.tasks import close_due_registrations
from featherline.modules.events.models import EventStatus, StaffRole
from featherline.modules.players.models import Player
from featherline.modules.scheduling.models import SavedScheduleSettings
from tests.support.factories import EntryFactory, EventFactory, UserFactory, create_staff_user
from tests.support.organiser import OrganiserClient, create_draw_slots

EVENT_BODY = {
    "name": "Spring Open",
    "venue": "Mill Lane Hall",
    "startDate": "2027-03-01",
    "endDate": "2027-03-31",
    "timeZone": "Europe/London",
    "eligibilityText": "Over 16s",
    "isPublic": True,
}


def test_creator_owns_a_new_draft(client):
    response = client.post("/organiser/events", json=EVENT_BODY, user=UserFactory())

    assert response.status_code == 201
    assert response.json.items() >= (EVENT_BODY | {"status": "draft", "role": "owner"}).items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("endDate", "2027-02-28"),
        ("endDate", "2027-04-01"),
        ("timeZone", "Europe"),
        ("timeZone", "+01:00"),
        ("name", " "),
    ],
)
def test_create_names_the_invalid_field(client, field, value):
    response = client.post("/organiser/events", json=EVENT_BODY | {field: value}, user=UserFactory())

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_update_checks_one_new_date_against_the_stored_one(client):
    organiser = OrganiserClient(client, start_date=date(2027, 3, 6))

    response = organiser.send_request("PATCH", organiser.event_path, {"startDate": "2027-03-20"})

    assert response.json["fields"] == {"endDate": "The last day can’t be before the first"}


def test_status_moves_forward_and_back(client):
    organiser = OrganiserClient(client, status=EventStatus.DRAFT)
    statuses = [*EventStatus, *reversed(EventStatus)]

    responses = [organiser.send_request("PATCH", organiser.event_path, {"status": status}) for status in statuses]

    assert [response.json["status"] for response in responses] == statuses


def test_periodic_task_closes_only_registrations_that_are_due(app):
    events = [EventFactory(registration_closes_at=get_current_time() + timedelta(hours=hours)) for hours in (-1, 1)]
    commit_transaction()

    close_due_registrations()

    assert [event.status for event in events] == ["registration_closed", "registration_open"]


def test_reopening_clears_a_closing_time_that_has_passed(client):
    closes_at = get_current_time() - timedelta(hours=1)
    organiser = OrganiserClient(client, status=EventStatus.REGISTRATION_CLOSED, registration_closes_at=closes_at)

    response = organiser.send_request("PATCH", organiser.event_path, {"status": "registration_open"})

    assert (response.json["registrationClosesAt"], organiser.event.is_registration_open) == (None, True)


def test_new_closing_time_must_be_in_the_future(client):
    organiser = OrganiserClient(client)

    response = organiser.send_request("PATCH", organiser.event_path, {"registrationClosesAt": "2020-01-01T00:00:00Z"})

    assert response.json["fields"] == {"registrationClosesAt": "Choose a time in the future"}


def test_name_only_player_is_searchable_only_while_the_event_is_listed(client):
    organiser = OrganiserClient(client, status=EventStatus.DRAFT)
    player = db.session.get(Player, organiser.add_entry(organiser.create_category(), "Tomas Berg").json["playerIds"][0])
    searchable_states = [player.is_searchable]

    for changes in ({"status": "registration_open"}, {"isPublic": False}):
        organiser.send_request("PATCH", organiser.event_path, changes)
        searchable_states.append(player.is_searchable)

    assert searchable_states == [False, True, False]


def test_list_has_only_the_users_events_with_their_role(client):
    EventFactory(name="Someone else’s")
    scorer = create_staff_user(EventFactory(name="Club Cup", status=EventStatus.DRAFT), StaffRole.SCORER)

    items = client.get("/organiser/events", user=scorer).json["items"]

    assert [(item["name"], item["role"]) for item in items] == [("Club Cup", "scorer")]


def test_draft_is_deleted_with_its_name_only_entries(client):
    organiser = OrganiserClient(client, status=EventStatus.DRAFT)
    organiser.add_entry(organiser.create_category(), "Tomas Berg")

    assert organiser.send_request("DELETE", organiser.event_path).status_code == 204
    assert organiser.send_request("GET", organiser.event_path).status_code == 404


def test_published_event_is_not_deleted(client):
    organiser = OrganiserClient(client)

    assert organiser.send_request("DELETE", organiser.event_path).json["code"] == "event_not_draft"


def test_draft_with_a_published_draw_is_not_deleted(client):
    organiser = OrganiserClient(client, status=EventStatus.DRAFT)
    create_draw_slots(organiser.create_category())

    assert organiser.send_request("DELETE", organiser.event_path).json["code"] == "draw_published"


def test_draft_that_an_account_holder_entered_is_not_deleted(client):
    organiser = OrganiserClient(client, status=EventStatus.DRAFT)
    EntryFactory(category=organiser.create_category(), players=[UserFactory().player])

    assert organiser.send_request("DELETE", organiser.event_path).json["code"] == "event_has_entries"


def duplicate_event(organiser):
    body = {"name": "Summer Open", "startDate": "2027-07-10"}
    return organiser.send_request("POST", f"{organiser.event_path}/duplicate", body).json


def test_duplicate_is_a_draft_with_the_categories_and_no_entries(client):
    organiser = OrganiserClient(client)
    EntryFactory(category=organiser.create_category("Teams", "team", rubbers=["MD", "XD", "MS"], game_target=15))

    duplicate = duplicate_event(organiser)

    [category] = duplicate["categories"]
    assert (duplicate["name"], duplicate["status"], duplicate["endDate"]) == ("Summer Open", "draft", "2027-07-11")
    assert (category["rubbers"], category["scoring"]["gameTarget"], category["entryCount"]) == (
        ["MD", "XD", "MS"],
        15,
        0,
    )


def test_duplicate_keeps_the_local_closing_time_across_daylight_saving(client):
    closes_at = datetime(2027, 1, 7, 18, tzinfo=UTC)
    organiser = OrganiserClient(client, start_date=date(2027, 1, 9), registration_closes_at=closes_at)

    duplicate = duplicate_event(organiser)

    assert datetime.fromisoformat(duplicate["registrationClosesAt"]) == datetime(2027, 7, 8, 17, tzinfo=UTC)


def test_duplicate_moves_the_playing_hours_to_the_new_dates(client):
    organiser = OrganiserClient(client, start_date=date(2027, 1, 9))
    settings = {"court_names": ["Show court"], "rest_minutes": 30, "hours_by_date": {"2027-01-10": ["10:00", "16:00"]}}
    db.session.add(SavedScheduleSettings(event_id=organiser.event.id, **settings))

    copied_settings = db.session.get(SavedScheduleSettings, duplicate_event(organiser)["id"])

    assert copied_settings.hours_by_date == {"2027-07-11": ["10:00", "16:00"]}
