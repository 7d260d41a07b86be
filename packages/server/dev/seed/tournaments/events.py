from collections.abc import Sequence
from datetime import timedelta

import time_machine
from sqlalchemy import delete

from dev.seed.tournaments.definitions import SampleCategory
from dev.seed.tournaments.entries import EntryBuilder
from dev.seed.tournaments.results import play_category
from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.draw_changes.schemas import SlotReference, SwapSlotsRequest
from featherline.modules.draw_changes.slots import swap_slots
from featherline.modules.draws.generation import generate_draws
from featherline.modules.draws.publication import publish_draws
from featherline.modules.draws.schemas import GenerateDrawsRequest
from featherline.modules.entries.models import Entry
from featherline.modules.event_management.categories import create_category
from featherline.modules.event_management.schemas import CreateCategoryRequest, CreateEventRequest, UpdateEventRequest
from featherline.modules.event_management.service import create_event, update_event
from featherline.modules.events.models import Category, Event, EventStatus
from featherline.modules.notifications.models import Notification

PREPARATION_LEAD_TIME = timedelta(days=3)


def create_tournament(request: CreateEventRequest, samples: Sequence[SampleCategory], builder: EntryBuilder) -> Event:
    """Create an event in progress, whose last result is entered at the current time."""
    with time_machine.travel(get_current_time() - PREPARATION_LEAD_TIME):
        event = create_event(builder.organiser, request)
        update_event(event.id, UpdateEventRequest(status=EventStatus.IN_PROGRESS))
        category_entries = [create_drawn_category(event, sample, builder) for sample in samples]
        # The invites would otherwise fill every inbox and the mail catcher.
        db.session.execute(delete(Notification).where(Notification.event_id == event.id))

    for sample, entries in zip(samples, category_entries, strict=True):
        play_category(sample, entries, builder.organiser, builder.random)
    return event


def create_drawn_category(event: Event, sample: SampleCategory, builder: EntryBuilder) -> list[Entry]:
    request = CreateCategoryRequest(
        name=sample.name, discipline=sample.discipline, max_entries=32, format=sample.format
    )
    category = create_category(event.id, request)
    entries = builder.add_entries(category, sample)

    create_draft(category, sample, entries, builder.organiser)
    publish_draws(category, builder.organiser)
    return entries


def create_draft(category: Category, sample: SampleCategory, entries: Sequence[Entry], organiser: User) -> None:
    options = GenerateDrawsRequest(random_seed=category.position, has_third_place_match=sample.has_third_place_match)
    draws = generate_draws(category, organiser, options)

    for names, (draw_index, position) in sample.fixed_slots.items():
        entry = entries[sample.account_entries.index(names)]
        slot = next(slot for draw in draws for slot in draw.slots if slot.entry_id == entry.id)
        source = SlotReference(draw_id=slot.draw_id, position=slot.position)
        target = SlotReference(draw_id=draws[draw_index].id, position=position)
        if source != target:
            swap_slots(category, organiser, SwapSlotsRequest(first=source, second=target))
