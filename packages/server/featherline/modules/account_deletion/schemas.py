from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from featherline.core.schemas import ResponseSchema


class DeletionOutcome(StrEnum):
    STAFF_ROLE_REMOVED = auto()
    EVENT_TRANSFERRED = auto()
    EVENT_DELETED = auto()
    EVENT_OWNERLESS = auto()
    ENTRY_WITHDRAWN = auto()
    ENTRY_LEFT = auto()
    ENTRY_ANONYMISED = auto()
    SESSION_CANCELLED = auto()
    SESSION_LEFT = auto()


class DeletionEffect(ResponseSchema):
    id: UUID
    name: str
    outcome: DeletionOutcome
    # `outcome` as a sentence for the user.
    description: str


class SessionDeletionEffect(DeletionEffect):
    start_at: datetime
    time_zone: str | None


class DeletionPreviewResponse(ResponseSchema):
    events: list[DeletionEffect]
    entries: list[DeletionEffect]
    sessions: list[SessionDeletionEffect]
