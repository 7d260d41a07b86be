from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from featherline.core.models import Entity


class NotificationKind(StrEnum):
    INVITE_RECEIVED = auto()
    INVITE_ACCEPTED = auto()
    INVITE_DECLINED = auto()
    INVITE_EXPIRED = auto()
    ENTRY_APPROVED = auto()
    ENTRY_REJECTED = auto()
    ENTRY_WITHDRAWN = auto()
    ENTRY_MOVED = auto()
    ENTRY_MEMBER_LEFT = auto()
    ENTRY_MEMBER_REPLACED = auto()
    STAFF_ADDED = auto()
    DRAW_PUBLISHED = auto()
    DRAW_CHANGED = auto()
    SCHEDULE_PUBLISHED = auto()
    MATCH_RESCHEDULED = auto()
    MATCH_CALLED = auto()
    SESSION_CANCELLED = auto()
    SESSION_MOVED = auto()
    SESSION_WAITLIST_PROMOTED = auto()
    SESSION_ATTENDEE_REMOVED = auto()
    SESSION_MATCH_STARTED = auto()
    CLUB_APPLICATION_RECEIVED = auto()
    CLUB_APPLICATION_APPROVED = auto()
    CLUB_APPLICATION_REJECTED = auto()
    CLUB_ADMIN_APPOINTED = auto()
    CLUB_MEMBER_REMOVED = auto()
    CLUB_MEMBER_LEFT = auto()


class Notification(Entity):
    """Holds ids only. Text is rendered when it is read or sent, so a deleted user's name remains nowhere."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index("ix_notifications_email_pending", "created_at", postgresql_where="is_email_pending"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    read_at: Mapped[datetime | None]
    is_email_pending: Mapped[bool]

    actor_player_id: Mapped[UUID | None] = mapped_column(ForeignKey("players.id", ondelete="SET NULL"))
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("entries.id", ondelete="CASCADE"), index=True)
    match_id: Mapped[UUID | None] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID | None] = mapped_column(ForeignKey("play_sessions.id", ondelete="CASCADE"))
    club_id: Mapped[UUID | None] = mapped_column(ForeignKey("clubs.id", ondelete="CASCADE"))
