from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from featherline.core.models import Entity
from featherline.modules.accounts.models import User
from featherline.modules.players.models import Player


class SessionReport(Entity):
    __tablename__ = "session_reports"
    __table_args__ = (Index(None, "session_id", "created_at"),)

    session_id: Mapped[UUID] = mapped_column(ForeignKey("play_sessions.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    photo_urls: Mapped[list[str]] = mapped_column(ARRAY(Text))

    author_user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def author(self) -> Player:
        return self.author_user.player
