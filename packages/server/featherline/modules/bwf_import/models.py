from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from featherline.core.models import Base, Entity


class BwfImportStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    FINISHED = auto()
    FAILED = auto()


class StoredTournamentSnapshot(Base):
    __tablename__ = "bwf_tournament_snapshots"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), primary_key=True)
    # A `TournamentSnapshot` as JSON text.
    content: Mapped[str]


class StoredPlayerSnapshot(Base):
    __tablename__ = "bwf_player_snapshots"

    player_id: Mapped[UUID] = mapped_column(ForeignKey("players.id", ondelete="CASCADE"), primary_key=True)
    # A `PlayerSnapshot` as JSON text.
    content: Mapped[str]


class BwfImport(Entity):
    """The job that imports one upload."""

    __tablename__ = "bwf_imports"
    __table_args__ = (Index(None, "created_at", "id"),)

    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    event_name: Mapped[str | None]
    status: Mapped[BwfImportStatus] = mapped_column(default=BwfImportStatus.QUEUED)
    finished_at: Mapped[datetime | None]

    file_count: Mapped[int]
    processed_file_count: Mapped[int] = mapped_column(default=0)
    match_count: Mapped[int] = mapped_column(default=0)
    changed_event_count: Mapped[int] = mapped_column(default=0)
    warnings: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    skipped_files: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)


class BwfImportFile(Base):
    """An uploaded file, kept until its job ends."""

    __tablename__ = "bwf_import_files"

    import_id: Mapped[UUID] = mapped_column(ForeignKey("bwf_imports.id", ondelete="CASCADE"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    data: Mapped[bytes]
