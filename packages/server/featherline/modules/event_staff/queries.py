from uuid import UUID

from sqlalchemy import case, exists, select

from featherline.core.database import db
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditRecord
from featherline.modules.event_staff.schemas import StaffPage, StaffResponse
from featherline.modules.events.models import EventStaff, StaffRole

IS_NAME_VISIBLE = (EventStaff.role == StaffRole.OWNER) | exists().where(
    AuditRecord.event_id == EventStaff.event_id, AuditRecord.actor_user_id == EventStaff.user_id
)

SELECT_STAFF = select(
    EventStaff.user_id, EventStaff.role, User.email, case((IS_NAME_VISIBLE, User.display_name)).label("name")
).join(EventStaff.user)


def list_staff(event_id: UUID, query: PageQuery) -> StaffPage:
    statement = SELECT_STAFF.where(EventStaff.event_id == event_id).order_by(EventStaff.created_at, EventStaff.user_id)
    rows, next_cursor = paginate_rows(statement, query)
    return StaffPage(items=[StaffResponse.model_validate(row) for row in rows], next_cursor=next_cursor)


def load_staff_member(staff: EventStaff) -> StaffResponse:
    statement = SELECT_STAFF.where(EventStaff.event_id == staff.event_id, EventStaff.user_id == staff.user_id)
    return StaffResponse.model_validate(db.session.execute(statement).one())
