"""Swaps two slots, in a draft or until the first match of either has started."""

from sqlalchemy import select

from featherline.core.database import db
from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from featherline.modules.draw_changes.notifications import recompute_and_notify
from featherline.modules.draw_changes.schemas import SlotReference, SwapSlotsRequest
from featherline.modules.draws.models import Draw, DrawSlot, DrawType
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Category
from featherline.rules.knockout import get_opponent_position


def swap_slots(category: Category, actor: User, request: SwapSlotsRequest) -> None:
    lock_event(category.event_id)
    first, second = get_slot(category, request.first, "first"), get_slot(category, request.second, "second")
    if first is second:
        raise InvalidFieldsError({"second": "Choose two different positions"})
    if first.draw.draw_type is not second.draw.draw_type:
        raise InvalidFieldsError({"second": "Choose two positions in the groups, or two in the knockout"})

    first.entry_id, second.entry_id = second.entry_id, first.entry_id
    first.seed, second.seed = second.seed, first.seed
    first.source_draw_id, second.source_draw_id = second.source_draw_id, first.source_draw_id
    first.source_rank, second.source_rank = second.source_rank, first.source_rank
    if is_double_bye(first) or is_double_bye(second):
        raise ConflictError("byes_meet", "Two byes can’t meet each other")
    recompute_and_notify(category.id, {first.draw, second.draw})

    record_audit(
        category.event_id,
        actor,
        AuditAction.DRAW_ADJUSTED,
        category_id=category.id,
        details={"slots": [{"drawName": slot.draw.name, "position": slot.position} for slot in (first, second)]},
    )


def get_slot(category: Category, reference: SlotReference, field_path: str) -> DrawSlot:
    statement = select(DrawSlot).filter_by(draw_id=reference.draw_id, position=reference.position)
    slot = db.session.scalar(statement.join(DrawSlot.draw).where(Draw.category_id == category.id))
    if slot is None:
        raise InvalidFieldsError({field_path: "This position isn’t in the draw. Refresh it and try again."})
    return slot


def is_double_bye(slot: DrawSlot) -> bool:
    if slot.draw.draw_type is DrawType.GROUP or not slot.is_bye:
        return False
    return db.session.get_one(DrawSlot, (slot.draw_id, get_opponent_position(slot.position))).is_bye
