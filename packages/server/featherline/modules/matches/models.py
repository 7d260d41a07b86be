from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from featherline.core.models import Base, Entity
from featherline.modules.events.models import Category, Event
from featherline.modules.players.models import Player
from featherline.modules.scoring.models import ScoringColumns
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import GameScore, MatchStatus, Side

ACTIVITY_AT_SQL = (
    "COALESCE(finished_at, started_at, scheduled_at, timezone('UTC', scheduled_date::timestamp), created_at)"
)


class Match(ScoringColumns, Entity):
    """A match of an event or of a session. A bye has no row.

    A team tie is a match whose discipline is `team`: it has no players, its labels are the team names, and its single
    game holds the rubbers won. Each rubber is a match whose `tie_id` is the tie and whose `draw_id` is null.
    """

    __tablename__ = "matches"
    __table_args__ = (
        CheckConstraint("(event_id IS NULL) <> (session_id IS NULL)", name="event_or_session"),
        CheckConstraint("winner IS NULL OR status IN ('finished', 'walkover', 'retired')", name="winner_if_complete"),
        Index(None, "event_id", "activity_at", "id"),
        Index(None, "draw_id", "round_number", "position"),
        UniqueConstraint("activity_at", "id"),
        Index("ix_matches_live", "event_id", postgresql_where="status = 'live'"),
    )

    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    session_id: Mapped[UUID | None] = mapped_column(ForeignKey("play_sessions.id", ondelete="CASCADE"), index=True)
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id", ondelete="CASCADE"), index=True)
    draw_id: Mapped[UUID | None] = mapped_column(ForeignKey("draws.id", ondelete="CASCADE"))
    tie_id: Mapped[UUID | None] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"), index=True)
    external_id: Mapped[str | None] = mapped_column(unique=True)
    # False, so that only staff see it, in a draft draw and for a rubber that its decided tie no longer needs.
    is_published: Mapped[bool] = mapped_column(default=True)

    discipline: Mapped[Discipline]
    # The name that users see: "Last 16", "Quarter-final", "Group A".
    round: Mapped[str] = mapped_column(default="")
    round_number: Mapped[int] = mapped_column(default=1)
    position: Mapped[int] = mapped_column(default=1)

    entry_a_id: Mapped[UUID | None] = mapped_column(ForeignKey("entries.id", ondelete="SET NULL"), index=True)
    entry_b_id: Mapped[UUID | None] = mapped_column(ForeignKey("entries.id", ondelete="SET NULL"), index=True)
    seed_a: Mapped[int | None]
    seed_b: Mapped[int | None]
    # Shown for a side without players: a team's name, or a placeholder such as "Winner, Group A".
    label_a: Mapped[str | None]
    label_b: Mapped[str | None]

    status: Mapped[MatchStatus] = mapped_column(default=MatchStatus.SCHEDULED)
    games: Mapped[list[dict[str, int]]] = mapped_column(JSONB, default=list)
    winner: Mapped[Side | None]
    # Incremented whenever the result or a side changes. A write that carries an older value is refused.
    version: Mapped[int] = mapped_column(default=1)

    court: Mapped[str | None]
    scheduled_at: Mapped[datetime | None]
    # Set instead of `scheduled_at` when only the day is known.
    scheduled_date: Mapped[date | None]
    started_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]
    # The sort key of histories and feeds.
    activity_at: Mapped[datetime] = mapped_column(Computed(ACTIVITY_AT_SQL, persisted=True))

    event: Mapped[Event | None] = relationship()
    category: Mapped[Category | None] = relationship()
    participants: Mapped[list["MatchPlayer"]] = relationship(
        order_by="MatchPlayer.position", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def game_scores(self) -> list[GameScore]:
        return [GameScore(**game) for game in self.games]

    def get_player_ids(self, side: Side) -> list[UUID]:
        return [participant.player_id for participant in self.participants if participant.side is side]

    def set_player_ids(self, side_a: Sequence[UUID], side_b: Sequence[UUID]) -> None:
        self.participants = [
            MatchPlayer(player_id=player_id, side=side, position=position)
            for side, player_ids in ((Side.A, side_a), (Side.B, side_b))
            for position, player_id in enumerate(player_ids, start=1)
        ]


class MatchPlayer(Base):
    __tablename__ = "match_players"
    __table_args__ = (
        ForeignKeyConstraint(
            ["match_id", "activity_at"], ["matches.id", "matches.activity_at"], onupdate="CASCADE", ondelete="CASCADE"
        ),
        Index(None, "player_id", "activity_at", "match_id"),
    )

    match_id: Mapped[UUID] = mapped_column(primary_key=True)
    player_id: Mapped[UUID] = mapped_column(ForeignKey("players.id"), primary_key=True)
    side: Mapped[Side]
    position: Mapped[int]
    # A copy of the match's value, kept current by the foreign key. Histories and feeds sort on its index alone.
    activity_at: Mapped[datetime]

    player: Mapped[Player] = relationship()
