from sqlalchemy.orm import Mapped

from featherline.core.models import Entity


class Club(Entity):
    __tablename__ = "clubs"

    name: Mapped[str]
    city: Mapped[str]
    logo_url: Mapped[str | None]
