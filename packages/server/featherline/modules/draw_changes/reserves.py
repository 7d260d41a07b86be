"""A reserve is an active entry that has no slot in its category's published draw."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from featherline.core.database import db
from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.draw_changes.notifications import recompute_and_notify
from featherline.modules.draw_changes.schemas import SlotReference
from featherline.modules.draw_changes.slots import get_slot
from featherline.modules.draw_changes.withdrawal import list_published_entry_draws, mark_withdrawn
from featherline.modules.draws.state import is_category_published
from featherline.modules.entrants.schemas import AddEntryRequest
from featherline.modules.entrants.service import create_preapproved_entry
from featherline.modules.entries.models import ACTIVE_ENTRY_STATUSES, Entry
from featherline.modules.entries.responses import ENTRY_LOAD_OPTIONS, build_entry_response
from featherline.modules.entries.schemas import EntryPage
from featherline.modules.entry_management.guards import IS_IN_PUBLISHED_DRAW, lock_category, lock_entry
from featherline.modules.entry_management.review import approve_entry
from featherline.modules.entry_management.service import record_entry_audit

MAX_RESERVE_COUNT = 64


def build_reserve_filter(category_id: UUID) -> ColumnElement[bool]:
    return and_(Entry.category_id == category_id, Entry.status.in_(ACTIVE_ENTRY_STATUSES), ~IS_IN_PUBLISHED_DRAW)


def list_reserves(category_id: UUID, organiser: User, query: PageQuery) -> EntryPage:
    statement = select(Entry).where(build_reserve_filter(category_id)).options(*ENTRY_LOAD_OPTIONS)
    rows, next_cursor = paginate_rows(statement.order_by(Entry.created_at, Entry.id), query)
    items = [build_entry_response(row[0], organiser, is_organiser=True) for row in rows]
    return EntryPage(items=items, next_cursor=next_cursor)


def add_reserve(category_id: UUID, actor: User, request: AddEntryRequest) -> Entry:
    """A reserve is unseeded, and may exceed `max_entries`, since a full category is the one that needs reserves."""
    category = lock_category(category_id)
    require_published_draw(category_id)
    if db.session.scalars(select(func.count()).where(build_reserve_filter(category_id))).one() >= MAX_RESERVE_COUNT:
        raise ConflictError("too_many_reserves", f"A category can have at most {MAX_RESERVE_COUNT} reserves")

    entry = create_preapproved_entry(category, actor, request.model_copy(update={"seed": None}))
    record_entry_audit(entry, actor, AuditAction.ENTRY_ADDED)
    return entry


def promote_reserve(entry_id: UUID, actor: User, slot_reference: SlotReference) -> Entry:
    """Approve the reserve and give it the slot of a bye, or of an entry, which is then withdrawn."""
    reserve = lock_entry(entry_id)
    require_published_draw(reserve.category_id)
    if list_published_entry_draws(reserve):
        raise ConflictError("already_drawn", "This entry is already in the draw")
    slot = get_slot(reserve.category, slot_reference, "slot")
    if slot.source_draw_id:
        raise InvalidFieldsError({"slot": "This position is for a qualifier. Choose a position in a group."})

    if slot.entry and slot.entry.is_active:
        mark_withdrawn(slot.entry, actor, reason=None)
    approve_entry(reserve.id, actor)
    slot.entry, slot.seed, reserve.seed = reserve, None, None
    recompute_and_notify(reserve.category_id, [slot.draw])

    record_entry_audit(reserve, actor, AuditAction.RESERVE_PROMOTED, drawName=slot.draw.name, position=slot.position)
    return reserve


def require_published_draw(category_id: UUID) -> None:
    if not is_category_published(category_id):
        raise ConflictError("draw_not_published", "The draw isn’t published yet. Add the entry and make it again.")
