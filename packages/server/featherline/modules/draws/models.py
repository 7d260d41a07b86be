from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, exists
from sqlalchemy.orm import Mapped, mapped_column, relationship

from featherline.core.models import Base, Entity
from featherline.modules.entries.models import Entry
from featherline.modules.events.models import Category


class DrawType(StrEnum):
    QUALIFYING = auto()
    GROUP = auto()
    KNOCKOUT = auto()


class Draw(Entity):
    """One bracket or one group of a category."""

    __tablename__ = "draws"
    __table_args__ = (UniqueConstraint("event_id", "external_id"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id", ondelete="CASCADE"), index=True)
    # BWF's draw code.
    external_id: Mapped[str | None]
    name: Mapped[str]
    draw_type: Mapped[DrawType]
    # Display order within the category.
    position: Mapped[int]
    random_seed: Mapped[int] = mapped_column(default=0)
    has_third_place_match: Mapped[bool] = mapped_column(default=False)
    # Entries that advance from a group.
    qualifier_count: Mapped[int] = mapped_column(default=0)
    published_at: Mapped[datetime | None]

    category: Mapped[Category] = relationship()
    slots: Mapped[list["DrawSlot"]] = relationship(
        back_populates="draw",
        foreign_keys="DrawSlot.draw_id",
        order_by="DrawSlot.position",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )


IS_DRAW_PUBLISHED = Draw.published_at.is_not(None)
HAS_PUBLISHED_DRAW = exists().where(Draw.category_id == Category.id, IS_DRAW_PUBLISHED)


class DrawSlot(Base):
    """A position in a draw, counted from 1. With neither an entry nor a source it is a bye."""

    __tablename__ = "draw_slots"

    draw_id: Mapped[UUID] = mapped_column(ForeignKey("draws.id", ondelete="CASCADE"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("entries.id", ondelete="SET NULL"), index=True)
    seed: Mapped[int | None]
    # The group, and the rank in it, whose entry fills this slot when the group ends.
    source_draw_id: Mapped[UUID | None] = mapped_column(ForeignKey("draws.id", ondelete="CASCADE"), index=True)
    source_rank: Mapped[int | None]

    draw: Mapped[Draw] = relationship(back_populates="slots", foreign_keys=draw_id)
    entry: Mapped[Entry | None] = relationship()
    source_draw: Mapped[Draw | None] = relationship(foreign_keys=source_draw_id, viewonly=True)

    @property
    def is_bye(self) -> bool:
        return self.entry_id is None and self.source_draw_id is None
