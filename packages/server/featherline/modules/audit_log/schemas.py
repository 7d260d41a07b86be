from datetime import datetime
from uuid import UUID

from pydantic import JsonValue

from featherline.core.pagination import Page, PageQuery
from featherline.core.schemas import ResponseSchema
from featherline.modules.audit.models import AuditAction
from featherline.modules.matches.schemas import MatchResponse


class AuditLogQuery(PageQuery):
    action: AuditAction | None = None
    category_id: UUID | None = None
    entry_id: UUID | None = None
    match_id: UUID | None = None


class AuditRecordResponse(ResponseSchema):
    id: UUID
    created_at: datetime
    action: AuditAction
    actor_name: str
    category_id: UUID | None
    category_name: str | None
    entry_id: UUID | None
    entry_name: str | None
    # The match as it is now. `details` holds the values at the time of the change.
    match: MatchResponse | None
    details: dict[str, JsonValue]


class AuditLogPage(Page[AuditRecordResponse]):
    pass
