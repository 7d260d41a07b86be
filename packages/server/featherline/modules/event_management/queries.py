from uuid import UUID

from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.accounts.models import User
from featherline.modules.event_listing.queries import SELECT_EVENT_SUMMARIES, build_event_summary, load_event
from featherline.modules.event_management.schemas import ManagedEventPage, ManagedEventResponse, ManagedEventSummary
from featherline.modules.events.models import Event, EventStaff
from featherline.modules.events.permissions import find_staff_role


def list_managed_events(user: User, query: PageQuery) -> ManagedEventPage:
    statement = (
        SELECT_EVENT_SUMMARIES.add_columns(EventStaff.role)
        .join_from(Event, EventStaff)
        .where(EventStaff.user_id == user.id)
        .order_by(Event.sort_key, Event.id)
    )
    rows, next_cursor = paginate_rows(statement, query)
    items = [ManagedEventSummary(**dict(build_event_summary(*columns)), role=role) for *columns, role in rows]
    return ManagedEventPage(items=items, next_cursor=next_cursor)


def load_managed_event(event_id: UUID, user: User) -> ManagedEventResponse:
    return ManagedEventResponse(**dict(load_event(event_id)), role=find_staff_role(event_id, user.id))
