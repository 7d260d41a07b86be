from uuid import uuid4

import pytest

from featherline.modules.entries.models import EntryStatus
from featherline.modules.event_overview.progress import choose_next_step
from featherline.modules.event_overview.schemas import CategoryOverview
from featherline.modules.events.models import EventStatus
from tests.support.factories import EntryFactory, MatchFactory
from tests.support.organiser import OrganiserClient, create_draw_slots

PUBLISHED = {"approved_count": 2, "has_draw": True, "has_published_draw": True, "match_count": 1}


def build_category_overview(**fields):
    identity = {"id": uuid4(), "name": "MS A", "discipline": "MS"}
    return CategoryOverview.model_validate(dict.fromkeys(CategoryOverview.model_fields, 0) | identity | fields)


def get_overview(organiser):
    return organiser.send_request("GET", f"{organiser.event_path}/overview").json


@pytest.mark.parametrize(
    ("status", "fields", "expected_step"),
    [
        ("draft", {}, "open_registration"),
        ("registration_open", {"approved_count": 1}, "add_entries"),
        ("registration_open", {"pending_review_count": 1}, "review_entries"),
        ("registration_open", {"approved_count": 2}, "close_registration"),
        ("registration_closed", {"approved_count": 2}, "make_draws"),
        ("registration_closed", {"approved_count": 2, "has_draw": True}, "publish_draws"),
        ("registration_closed", PUBLISHED | {"unscheduled_match_count": 1}, "schedule_matches"),
        ("registration_closed", PUBLISHED, "start_event"),
        ("in_progress", PUBLISHED | {"pending_review_count": 1, "unscheduled_match_count": 1}, "enter_results"),
        ("in_progress", PUBLISHED | {"completed_match_count": 1}, "finish_event"),
        ("finished", PUBLISHED, "export_results"),
    ],
)
def test_next_step_follows_the_events_progress(status, fields, expected_step):
    assert choose_next_step(EventStatus(status), [build_category_overview(**fields)]) == expected_step


def test_new_event_needs_categories_first(client):
    assert get_overview(OrganiserClient(client)) == {"nextStep": "add_categories", "attention": [], "categories": []}


def test_category_counts_its_active_entries_and_its_matches(client):
    organiser = OrganiserClient(client)
    category = organiser.create_category()
    for status in EntryStatus:
        EntryFactory(category=category, status=status)
    MatchFactory(category=category)
    MatchFactory(category=category, finished=True)

    [counts] = get_overview(organiser)["categories"]

    assert counts.items() >= {"entryCount": 3, "approvedCount": 1, "matchCount": 2, "completedMatchCount": 1}.items()


def test_attention_lists_each_outstanding_kind(client):
    organiser = OrganiserClient(client, status=EventStatus.REGISTRATION_CLOSED)
    category, empty_category = organiser.create_category(), organiser.create_category("MS B")
    organiser.add_entry(category, {"name": "Elif Kaya", "gender": "f"}, isPaid=True)
    EntryFactory(category=category, status=EntryStatus.PENDING_REVIEW)
    create_draw_slots(category, EntryFactory.create_batch(2, category=category))

    items = get_overview(organiser)["attention"]

    assert [(item["kind"], item["count"], item["categoryId"]) for item in items] == [
        ("pending_review", 1, None),
        ("gender_mismatch", 1, None),
        ("unpaid", 3, None),
        ("not_in_draw", 1, str(category.id)),
        ("too_few_entries", 0, str(empty_category.id)),
    ]
