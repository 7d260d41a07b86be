from datetime import date, timedelta

import pytest

from featherline.modules.events.models import CategoryFormat, StaffRole
from tests.support.factories import CategoryFactory, EntryFactory, create_staff_user
from tests.support.scheduling import EVENT_DATE, ScheduleClient, build_change, create_one_day_draw


def test_settings_have_defaults(schedule):
    settings = schedule.send_request("GET", "/settings").json

    assert (len(settings["courtNames"]), settings["restMinutes"]) == (4, 20)
    assert [(day["startTime"], day["endTime"]) for day in settings["days"]] == [("09:00", "18:00")]


def test_omitted_date_has_no_play_and_a_new_date_has_the_default_hours(schedule, drawn):
    drawn.category.event.end_date = EVENT_DATE + timedelta(days=1)
    schedule.save_settings("10:00", "00:00")
    drawn.category.event.end_date = EVENT_DATE + timedelta(days=2)

    days = schedule.send_request("GET", "/settings").json["days"]

    assert [day["endAt"] for day in days] == ["2099-01-11T00:00:00Z", "2099-01-12T18:00:00Z"]


@pytest.mark.parametrize(
    ("arguments", "expected_field"),
    [
        ({"end_time": "08:00"}, "days.0.endTime"),
        ({"start_time": "25:00"}, "days.0.startTime"),
        ({"day": date(2099, 2, 1)}, "days.0.date"),
        ({"courtNames": ["Main", "main"]}, "courtNames"),
        ({"courtNames": [f"Court {number}" for number in range(65)]}, "courtNames"),
        ({"restMinutes": -1}, "restMinutes"),
    ],
)
def test_invalid_settings_name_the_field(schedule, arguments, expected_field):
    response = schedule.save_settings(**arguments)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_renamed_court_keeps_its_published_and_drafted_matches(schedule, drawn):
    schedule.change_draft(build_change(drawn.get_match(1, 1), "09:00"))
    schedule.publish_draft()
    schedule.change_draft(build_change(drawn.get_match(1, 2), "09:30"))

    schedule.save_settings(courtNames=["Show court", "Court 2"])

    assert [match["court"] for match in schedule.get_board()["matches"]] == ["Show court", "Show court", None]


@pytest.mark.parametrize(("day", "expected_minutes"), [(date(2099, 3, 29), 180), (date(2099, 10, 25), 300)])
def test_clock_change_alters_the_available_minutes(client, day, expected_minutes):
    schedule = ScheduleClient(client, create_one_day_draw(event__start_date=day, event__end_date=day))
    schedule.save_settings("00:00", "04:00", day)

    assert schedule.send_request("GET", "/capacity").json["availableMinutes"] == expected_minutes


def test_capacity_says_by_how_much_undrawn_entries_do_not_fit(schedule, drawn):
    category = CategoryFactory(event=drawn.category.event, format=CategoryFormat.GROUPS_KNOCKOUT)
    EntryFactory.create_batch(8, category=category)
    schedule.save_settings("09:00", "15:00", courtNames=["Court 1"])

    capacity = schedule.send_request("GET", "/capacity").json

    assert [category["matchCount"] for category in capacity["categories"]] == [3, 15]
    assert (capacity["spareMinutes"], capacity["requiredCourtCount"]) == (-210, 2)


def test_capacity_can_assume_that_undrawn_categories_fill(schedule, drawn):
    CategoryFactory(event=drawn.category.event, max_entries=32)

    assert schedule.send_request("GET", "/capacity?basis=max_entries").json["matchCount"] == 3 + 31


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("GET", "/capacity"), ("DELETE", "/draft"), ("POST", "/publish"), ("POST", "/jobs")],
)
def test_scorer_cannot_manage_the_schedule(schedule, drawn, method, suffix):
    schedule.user = create_staff_user(drawn.category.event, StaffRole.SCORER)

    assert schedule.send_request(method, suffix).status_code == 403
