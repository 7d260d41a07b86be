"""Derives an event's next step and attention items from its categories' counts."""

from featherline.modules.event_overview.schemas import AttentionItem, AttentionKind, CategoryOverview, NextStep
from featherline.modules.events.models import EventStatus

MIN_DRAW_ENTRY_COUNT = 2


def choose_next_step(status: EventStatus, categories: list[CategoryOverview]) -> NextStep:
    """Return the first step, in the order of running an event, that is still due."""
    if status is EventStatus.FINISHED:
        return NextStep.EXPORT_RESULTS

    unpublished = [category for category in categories if not category.has_published_draw]
    drawable = [category for category in unpublished if category.approved_count >= MIN_DRAW_ENTRY_COUNT]
    is_before_play = status is EventStatus.REGISTRATION_CLOSED
    is_due_by_step = {
        NextStep.ADD_CATEGORIES: not categories,
        NextStep.OPEN_REGISTRATION: status is EventStatus.DRAFT,
        NextStep.REVIEW_ENTRIES: any(category.pending_review_count for category in unpublished),
        NextStep.ADD_ENTRIES: not drawable and len(unpublished) == len(categories),
        NextStep.CLOSE_REGISTRATION: status is EventStatus.REGISTRATION_OPEN,
        NextStep.MAKE_DRAWS: any(not category.has_draw for category in drawable),
        NextStep.PUBLISH_DRAWS: bool(drawable),
        NextStep.SCHEDULE_MATCHES: is_before_play and any(category.unscheduled_match_count for category in categories),
        NextStep.START_EVENT: is_before_play,
        NextStep.ENTER_RESULTS: any(category.completed_match_count < category.match_count for category in categories),
    }
    return next((step for step, is_due in is_due_by_step.items() if is_due), NextStep.FINISH_EVENT)


def list_attention_items(
    status: EventStatus, categories: list[CategoryOverview], gender_mismatch_count: int
) -> list[AttentionItem]:
    entry_count = sum(category.entry_count for category in categories)
    paid_count = sum(category.paid_count for category in categories)
    counts_by_kind = {
        AttentionKind.PENDING_REVIEW: sum(category.pending_review_count for category in categories),
        AttentionKind.PENDING_PARTNER: sum(category.pending_partner_count for category in categories),
        AttentionKind.GENDER_MISMATCH: gender_mismatch_count,
        # An event without any paid mark is free, or tracks its fees elsewhere.
        AttentionKind.UNPAID: entry_count - paid_count if paid_count else 0,
        AttentionKind.UNSCHEDULED_MATCHES: sum(category.unscheduled_match_count for category in categories),
    }
    event_items = [AttentionItem(kind=kind, count=count) for kind, count in counts_by_kind.items() if count]
    return event_items + [item for category in categories if (item := find_draw_attention_item(status, category))]


def find_draw_attention_item(status: EventStatus, category: CategoryOverview) -> AttentionItem | None:
    if category.has_draw and category.undrawn_count:
        return AttentionItem(kind=AttentionKind.NOT_IN_DRAW, count=category.undrawn_count, category_id=category.id)

    is_draw_due = status in (EventStatus.REGISTRATION_CLOSED, EventStatus.IN_PROGRESS)
    if is_draw_due and not category.has_published_draw and category.approved_count < MIN_DRAW_ENTRY_COUNT:
        return AttentionItem(kind=AttentionKind.TOO_FEW_ENTRIES, count=category.approved_count, category_id=category.id)
    return None
