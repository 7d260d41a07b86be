"""The one way to write to an event.

Every service function that changes an event, or any row that belongs to it, first calls `lock_event`. Writes to one
event therefore run one after another, which makes "count, then insert" safe, and no write can miss the increment of
`Event.revision` that invalidates cached responses.
"""

from collections.abc import Iterable
from uuid import UUID

from featherline.core.database import get_or_404, get_transaction_state, lock_or_404
from featherline.core.errors import ForbiddenError
from featherline.core.realtime import emit_after_commit
from featherline.modules.events.models import Event
from featherline.modules.events.schemas import EventUpdate
from featherline.modules.players.models import Source


def lock_event(
    event_id: UUID, *, emit_update: bool = True, is_score_only: bool = False, source: Source = Source.PLATFORM
) -> Event:
    """Lock the event until the transaction ends and increment its revision, once per transaction.

    Pass `emit_update=False` when clients need not refetch, as for a score that `match:update` carries.
    With `is_score_only=True`, call `invalidate_cached_bodies` if more than the score of a live match changes.
    Only the importer passes `source=Source.BWF`.
    """
    locked_event_ids = get_transaction_state().setdefault("locked_event_ids", set())
    if event_id in locked_event_ids:
        event = get_or_404(Event, event_id)
    else:
        event = lock_or_404(Event, event_id)
        event.revision += 1
        event.score_revision_count += 1
        locked_event_ids.add(event_id)

    if event.source is not source:
        raise ForbiddenError("BWF events are read-only")
    if not is_score_only:
        invalidate_cached_bodies(event)
    if emit_update:
        emit_event_update(event)
    return event


def lock_events(event_ids: Iterable[UUID]) -> None:
    # A fixed order prevents deadlocks between transactions that lock several events.
    for event_id in sorted(set(event_ids)):
        lock_event(event_id)


def invalidate_cached_bodies(event: Event) -> None:
    """Make readers render the event's responses again, instead of updating the scores in the cached ones."""
    event.score_revision_count = 0


def emit_event_update(event: Event) -> None:
    """Tell the event's viewers to refetch, once per transaction. The caller holds the event's lock."""
    updated_event_ids = get_transaction_state().setdefault("updated_event_ids", set())
    if event.id not in updated_event_ids:
        updated_event_ids.add(event.id)
        emit_after_commit(EventUpdate(event_id=event.id, revision=event.revision), [f"event:{event.id}"])
