from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, event, text
from sqlalchemy.orm import Mapped, mapped_column

from featherline.core.models import Entity
from featherline.core.search import build_search_index, normalize_search_text


class Source(StrEnum):
    PLATFORM = "platform"
    BWF = "bwf"


class Player(Entity):
    """The public identity in draws and results: an account's, an imported one, or a name that someone typed."""

    __tablename__ = "players"
    __table_args__ = (
        build_search_index("players"),
        Index("ix_players_search_words", text("string_to_array(search_text, ' '::text)"), postgresql_using="gin"),
        Index(
            "ix_players_popularity",
            "popularity",
            "id",
            postgresql_where="is_searchable",
            postgresql_include=["search_text"],
        ),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), unique=True)
    # The organiser or host who added this player by name. Nobody else may use the player.
    owner_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    source: Mapped[Source] = mapped_column(default=Source.PLATFORM)
    external_id: Mapped[str | None] = mapped_column(unique=True)

    name: Mapped[str]
    short_name: Mapped[str | None]
    nationality: Mapped[str | None]
    club_name: Mapped[str | None]
    avatar_url: Mapped[str | None]
    bio_text: Mapped[str | None]
    anonymised: Mapped[bool] = mapped_column(default=False)

    # False for guests, anonymised players and accounts that have not chosen a name.
    is_searchable: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str]
    # Orders search results and suggestions; see `player_directory/popularity.py`.
    popularity: Mapped[int] = mapped_column(server_default="0")


@event.listens_for(Player, "before_insert")
@event.listens_for(Player, "before_update")
def update_search_text(_mapper: object, _connection: object, player: Player) -> None:
    player.search_text = normalize_search_text(player.name, player.club_name)
