from uuid import UUID

from pydantic import JsonValue, TypeAdapter
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from featherline.core.models import Base
from featherline.rules.rallies import GameLog
from featherline.rules.scoring import Side

GAME_LOGS_ADAPTER = TypeAdapter(list[GameLog])


class RallyLog(Base):
    """The latest log that a pad sent for a match."""

    __tablename__ = "rally_logs"

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"), primary_key=True)
    # The match's version after this log was saved. Any other write to the match makes the log stale.
    match_version: Mapped[int]
    device_id: Mapped[str]
    sequence_number: Mapped[int]

    games: Mapped[JsonValue] = mapped_column(JSONB, nullable=False)
    serving_side: Mapped[Side | None]
    server_id: Mapped[UUID | None]

    @property
    def game_logs(self) -> list[GameLog]:
        return GAME_LOGS_ADAPTER.validate_python(self.games)

    @game_logs.setter
    def game_logs(self, game_logs: list[GameLog]) -> None:
        self.games = GAME_LOGS_ADAPTER.dump_python(game_logs, mode="json")
