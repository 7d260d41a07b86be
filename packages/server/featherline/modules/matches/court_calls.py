from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, and_
from sqlalchemy.orm import Mapped, mapped_column

from featherline.core.models import Base
from featherline.modules.matches.models import Match


class CourtCall(Base):
    """The desk's assignment of a match to a court. It outlives the start, so that estimates see changes of court."""

    __tablename__ = "court_calls"

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"), primary_key=True)
    match_version: Mapped[int]
    court: Mapped[str]
    # The value of `Match.court` that undoing the call restores.
    scheduled_court: Mapped[str | None]
    called_at: Mapped[datetime]


# The join condition of a call in force. A score, a change of sides or a move in the schedule ends a call.
IS_CALL_ACTIVE = and_(
    CourtCall.match_id == Match.id, CourtCall.match_version == Match.version, CourtCall.court == Match.court
)
