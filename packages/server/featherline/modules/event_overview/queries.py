from sqlalchemy import ColumnElement, Select, exists, func, select

from featherline.core.database import db
from featherline.modules.draws.models import HAS_PUBLISHED_DRAW, Draw, DrawSlot
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.entry_management.queries import list_gender_mismatch_ids
from featherline.modules.event_listing.queries import IS_ENTRY_ACTIVE
from featherline.modules.event_overview.progress import choose_next_step, list_attention_items
from featherline.modules.event_overview.schemas import CategoryOverview, EventOverview
from featherline.modules.events.models import Category, Event
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import IS_COURT_MATCH
from featherline.rules.scoring import MatchStatus

IS_APPROVED = Entry.status == EntryStatus.APPROVED
IS_COMPLETED = Match.status.in_([status for status in MatchStatus if status.is_complete])
IS_UNSCHEDULED = (Match.status == MatchStatus.SCHEDULED) & Match.scheduled_at.is_(None)


def select_entry_count(*conditions: ColumnElement[bool]) -> Select[int]:
    return select(func.count()).where(Entry.category_id == Category.id, IS_ENTRY_ACTIVE, *conditions)


def select_match_count(*conditions: ColumnElement[bool]) -> Select[int]:
    return select(func.count()).where(Match.category_id == Category.id, Match.is_published, IS_COURT_MATCH, *conditions)


SELECT_CATEGORY_OVERVIEWS = select(
    Category.id,
    Category.name,
    Category.discipline,
    Category.max_entries,
    exists().where(Draw.category_id == Category.id).label("has_draw"),
    HAS_PUBLISHED_DRAW.label("has_published_draw"),
    select_entry_count().label("entry_count"),
    select_entry_count(IS_APPROVED).label("approved_count"),
    select_entry_count(Entry.status == EntryStatus.PENDING_REVIEW).label("pending_review_count"),
    select_entry_count(Entry.status == EntryStatus.PENDING_PARTNER).label("pending_partner_count"),
    select_entry_count(Entry.is_paid.is_(True)).label("paid_count"),
    select_entry_count(IS_APPROVED, ~exists().where(DrawSlot.entry_id == Entry.id)).label("undrawn_count"),
    select_match_count().label("match_count"),
    select_match_count(IS_COMPLETED).label("completed_match_count"),
    select_match_count(IS_UNSCHEDULED).label("unscheduled_match_count"),
).order_by(Category.position)


def load_overview(event: Event) -> EventOverview:
    rows = db.session.execute(SELECT_CATEGORY_OVERVIEWS.where(Category.event_id == event.id))
    categories = [CategoryOverview.model_validate(row._asdict()) for row in rows]
    return EventOverview(
        next_step=choose_next_step(event.status, categories),
        attention=list_attention_items(event.status, categories, len(list_gender_mismatch_ids(event.id))),
        categories=categories,
    )
