from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from featherline.core.models import Entity
from featherline.modules.scoring.models import ScoringColumns


class PlaySession(ScoringColumns, Entity):
    __tablename__ = "play_sessions"
    __table_args__ = (
        CheckConstraint("capacity BETWEEN 2 AND 200", name="capacity_range"),
        CheckConstraint("start_at < end_at", name="time_order"),
    )

    host_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    title: Mapped[str]
    venue: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime] = mapped_column(index=True)
    capacity: Mapped[int]
    level_note: Mapped[str] = mapped_column(default="")
    fee_note: Mapped[str] = mapped_column(default="")
    cancelled_at: Mapped[datetime | None]
