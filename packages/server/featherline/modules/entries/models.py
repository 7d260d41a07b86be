from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from featherline.core.clock import get_current_time
from featherline.core.models import Base, Entity
from featherline.modules.accounts.models import User
from featherline.modules.events.models import Category, EventStatus
from featherline.modules.players.models import Player


class EntryStatus(StrEnum):
    PENDING_PARTNER = auto()
    PENDING_REVIEW = auto()
    APPROVED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()


ACTIVE_ENTRY_STATUSES = (EntryStatus.PENDING_PARTNER, EntryStatus.PENDING_REVIEW, EntryStatus.APPROVED)


class InviteStatus(StrEnum):
    SENT = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    EXPIRED = auto()


class Entry(Entity):
    __tablename__ = "entries"
    __table_args__ = (
        CheckConstraint("seed >= 1", name="seed_positive"),
        Index(None, "event_id", "created_at", "id"),
        Index(None, "category_id", "status"),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id", ondelete="CASCADE"))
    # Null for an imported BWF entry.
    submitted_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    status: Mapped[EntryStatus]
    # The organiser's reason for the last approval, rejection or withdrawal.
    status_reason: Mapped[str | None]
    seed: Mapped[int | None]
    team_name: Mapped[str | None]
    is_paid: Mapped[bool] = mapped_column(default=False)
    # The organiser chose the players, so the entry skips review once its invites are accepted.
    is_preapproved: Mapped[bool] = mapped_column(default=False)
    # Chosen by the client, so that a retried submission finds this entry.
    idempotency_key: Mapped[str | None]

    category: Mapped[Category] = relationship()
    members: Mapped[list["EntryMember"]] = relationship(
        back_populates="entry", order_by="EntryMember.position", cascade="all, delete-orphan", passive_deletes=True
    )
    invites: Mapped[list["Invite"]] = relationship(
        back_populates="entry", order_by="Invite.created_at", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def is_active(self) -> bool:
        return self.status in ACTIVE_ENTRY_STATUSES

    @property
    def player_ids(self) -> list[UUID]:
        return [member.player.id for member in self.members]

    @property
    def user_ids(self) -> list[UUID]:
        """The accounts to notify: members that have one and have not deleted it."""
        players = [member.player for member in self.members]
        return [player.user_id for player in players if player.user_id and not player.anonymised]

    @property
    def has_enough_members(self) -> bool:
        return len(self.members) >= self.category.discipline.min_player_count

    @property
    def unaccepted_invites(self) -> list["Invite"]:
        """The invites that keep the entry incomplete. One that replaces a member does not."""
        return [
            invite
            for invite in self.invites
            if invite.status is not InviteStatus.ACCEPTED and not invite.replaced_player_id
        ]

    @property
    def open_invites(self) -> list["Invite"]:
        return [invite for invite in self.invites if invite.is_open]

    @property
    def failed_invites(self) -> list["Invite"]:
        """The invites that were declined or have expired."""
        return [invite for invite in self.unaccepted_invites if not invite.is_open]

    def find_member(self, player_id: UUID) -> "EntryMember | None":
        return next((member for member in self.members if member.player.id == player_id), None)

    def set_status(self, status: EntryStatus) -> None:
        self.status = status
        for member in self.members:
            member.is_active = self.is_active

    def add_member(self, player: Player, form_data: dict[str, JsonValue] | None = None) -> None:
        self.members.append(
            EntryMember(
                player=player,
                position=max((member.position for member in self.members), default=0) + 1,
                category_id=self.category_id,
                is_active=self.is_active,
                form_data=form_data or {},
            )
        )


class EntryMember(Base):
    __tablename__ = "entry_players"
    __table_args__ = (
        Index("uq_entry_players_active", "category_id", "player_id", unique=True, postgresql_where="is_active"),
    )

    entry_id: Mapped[UUID] = mapped_column(ForeignKey("entries.id", ondelete="CASCADE"), primary_key=True)
    player_id: Mapped[UUID] = mapped_column(ForeignKey("players.id"), primary_key=True, index=True)
    position: Mapped[int]
    # The member's own entry form, with the API's keys: name, gender, birthYear, phone and club.
    form_data: Mapped[dict[str, JsonValue]] = mapped_column(JSONB, default=dict)

    # Copies of the entry's values, which let the partial unique index enforce one active entry per category.
    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id", ondelete="CASCADE"), index=True)
    is_active: Mapped[bool]

    entry: Mapped[Entry] = relationship(back_populates="members")
    player: Mapped[Player] = relationship(lazy="joined", innerjoin=True)


class Invite(Entity):
    __tablename__ = "invites"
    __table_args__ = (Index("ix_invites_sent", "expires_at", postgresql_where="status = 'sent'"),)

    entry_id: Mapped[UUID] = mapped_column(ForeignKey("entries.id", ondelete="CASCADE"), index=True)
    invitee_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    inviter_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    is_from_organiser: Mapped[bool] = mapped_column(default=False)
    # The member of a drawn entry whom the invitee replaces on accepting.
    replaced_player_id: Mapped[UUID | None] = mapped_column(ForeignKey("players.id"))
    # The inviter typed an address, and must not learn whose account it is before the invite is accepted.
    is_by_email: Mapped[bool] = mapped_column(default=False)
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.SENT)
    expires_at: Mapped[datetime]

    entry: Mapped[Entry] = relationship(back_populates="invites")
    invitee: Mapped[User] = relationship(foreign_keys=invitee_user_id)
    inviter: Mapped[User] = relationship(foreign_keys=inviter_user_id)

    @property
    def current_status(self) -> InviteStatus:
        """`status` by the clock, whether or not the periodic task has expired the invite yet."""
        is_overdue = self.status is InviteStatus.SENT and self.expires_at <= get_current_time()
        return InviteStatus.EXPIRED if is_overdue else self.status

    @property
    def is_open(self) -> bool:
        return self.current_status is InviteStatus.SENT

    @property
    def is_past_registration(self) -> bool:
        """An organiser can add entries while registration is closed, so their invites last until the event ends."""
        event = self.entry.category.event
        return event.status is EventStatus.FINISHED if self.is_from_organiser else not event.is_registration_open

    @property
    def visible_player(self) -> Player | None:
        """The invitee's player, unless showing it would reveal whose account an address is."""
        return None if self.is_by_email and self.status is not InviteStatus.ACCEPTED else self.invitee.player
