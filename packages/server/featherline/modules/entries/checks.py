"""The rules that every way of adding an entry or a member shares. The caller holds the event's lock."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select

from featherline.core.database import db
from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.entries.models import ACTIVE_ENTRY_STATUSES, Entry, EntryMember
from featherline.modules.entries.schemas import AlreadyEnteredDetails
from featherline.modules.events.models import Category
from featherline.modules.players.models import Player


def count_active_entries(category_id: UUID) -> int:
    statement = select(func.count()).where(Entry.category_id == category_id, Entry.status.in_(ACTIVE_ENTRY_STATUSES))
    return db.session.scalars(statement).one()


def require_capacity(category: Category, new_entry_count: int = 1) -> None:
    if count_active_entries(category.id) + new_entry_count > category.max_entries:
        raise ConflictError("category_full", "Category full")


def require_not_entered(category: Category, player_ids: Collection[UUID], actor: User) -> None:
    """Raise a 409 that names the active entry of `category` which already has one of `player_ids`."""
    statement = select(EntryMember).where(
        EntryMember.category_id == category.id, EntryMember.player_id.in_(player_ids), EntryMember.is_active
    )
    if member := db.session.scalar(statement.limit(1)):
        subject = "You’re" if member.player_id == actor.player_id else f"{member.player.name} is"
        message = f"{subject} already entered in {describe_membership(member)}"
        raise ConflictError("already_entered", message, details=AlreadyEnteredDetails(entry_id=member.entry_id))


def describe_membership(member: EntryMember) -> str:
    entry = member.entry
    if entry.team_name:
        return f"{entry.category.name} with {entry.team_name}"

    partner_names = " and ".join(partner.player.name for partner in entry.members if partner is not member)
    return f"{entry.category.name} with {partner_names}" if partner_names else entry.category.name


def get_enterable_player(player_id: UUID, field_path: str, owner_user_ids: Collection[UUID] = ()) -> Player:
    """Return an account holder's player, or a name-only player of one of `owner_user_ids`.

    A BWF player, an anonymised player or another owner's player is a 422 on `field_path`.
    """
    player = db.session.get(Player, player_id)
    if player is None or player.anonymised or not (player.user_id or player.owner_user_id in owner_user_ids):
        raise InvalidFieldsError({field_path: "This player can’t be entered or invited"})
    return player
