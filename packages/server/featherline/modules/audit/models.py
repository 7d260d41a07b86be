from enum import StrEnum, auto
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from featherline.core.models import Entity


class AuditAction(StrEnum):
    ENTRY_ADDED = auto()
    ENTRY_EDITED = auto()
    ENTRY_APPROVED = auto()
    ENTRY_REJECTED = auto()
    ENTRY_WITHDRAWN = auto()
    ENTRY_MOVED = auto()
    ENTRY_MEMBER_REPLACED = auto()
    ENTRIES_IMPORTED = auto()
    SEEDS_CHANGED = auto()
    DRAW_GENERATED = auto()
    DRAW_ADJUSTED = auto()
    DRAW_PUBLISHED = auto()
    DRAW_UNPUBLISHED = auto()
    DRAW_DELETED = auto()
    RESERVE_PROMOTED = auto()
    LINEUP_SET = auto()
    RESULT_ENTERED = auto()
    RESULT_CORRECTED = auto()
    RESULT_CLEARED = auto()
    SCHEDULE_PUBLISHED = auto()


class AuditRecord(Entity):
    __tablename__ = "audit_records"
    __table_args__ = (Index(None, "event_id", "created_at"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    actor_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id", ondelete="SET NULL"))
    entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("entries.id", ondelete="SET NULL"), index=True)
    match_id: Mapped[UUID | None] = mapped_column(ForeignKey("matches.id", ondelete="SET NULL"), index=True)
    # Scores, statuses and counts. Never a name or other personal data.
    details: Mapped[dict[str, JsonValue]] = mapped_column(JSONB, default=dict)
