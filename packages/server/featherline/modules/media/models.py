from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from featherline.core.models import Entity


class Upload(Entity):
    """`id` is the random name of the files."""

    __tablename__ = "uploads"
    __table_args__ = (
        CheckConstraint("reference_count >= 0", name="reference_count_not_negative"),
        Index("ix_uploads_unused", "expires_at", postgresql_where="reference_count = 0"),
    )

    owner_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # A path without an origin, so that it survives a change of `PUBLIC_URL`.
    url: Mapped[str] = mapped_column(unique=True)
    reference_count: Mapped[int] = mapped_column(default=0)
    # From this time on, the upload is deleted if `reference_count` is 0.
    expires_at: Mapped[datetime]
