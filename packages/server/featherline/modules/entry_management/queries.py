"""The entries table, and the players to choose from when adding an entry."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, any_, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from featherline.core.database import db
from featherline.core.pagination import paginate_rows
from featherline.core.search import build_search_filter
from featherline.modules.accounts.models import User
from featherline.modules.entrants.name_only_players import list_event_players
from featherline.modules.entrants.schemas import MAX_SEED
from featherline.modules.entries.models import ACTIVE_ENTRY_STATUSES, Entry, EntryMember, EntryStatus, Invite
from featherline.modules.entry_management.responses import load_managed_entries
from featherline.modules.entry_management.schemas import (
    EntrySort,
    EntryTableQuery,
    EntryTotals,
    EventPlayerPage,
    EventPlayerQuery,
    EventPlayerResponse,
    ManagedEntryPage,
)
from featherline.modules.events.models import Category
from featherline.modules.players.models import Player
from featherline.rules.entry_composition import has_gender_mismatch

FIRST_MEMBER_NAME = (
    select(Player.search_text)
    .join_from(EntryMember, Player)
    .where(EntryMember.entry_id == Entry.id)
    .order_by(EntryMember.position)
    .limit(1)
    .scalar_subquery()
)

SORT_COLUMNS: dict[EntrySort, tuple[SQLColumnExpression[Any], ...]] = {
    EntrySort.OLDEST: (Entry.created_at, Entry.id),
    EntrySort.NEWEST: (Entry.created_at.desc(), Entry.id.desc()),
    EntrySort.NAME: (func.left(func.coalesce(func.lower(Entry.team_name), FIRST_MEMBER_NAME, ""), 40), Entry.id),
    EntrySort.SEED: (Category.position, func.coalesce(Entry.seed, MAX_SEED + 1), Entry.created_at, Entry.id),
}


def list_managed_entries(event_id: UUID, organiser: User, query: EntryTableQuery) -> ManagedEntryPage:
    conditions = build_entry_filters(event_id, query)
    statement = select(Entry.id).join(Category).where(*conditions).order_by(*SORT_COLUMNS[query.sort])
    if query.status:
        statement = statement.where(Entry.status == query.status)

    rows, next_cursor = paginate_rows(statement, query, sort_name=query.sort)
    items = load_managed_entries([row[0] for row in rows], organiser)
    return ManagedEntryPage(items=items, next_cursor=next_cursor, totals=compute_totals(conditions, query.status))


def build_entry_filters(event_id: UUID, query: EntryTableQuery) -> list[ColumnElement[bool]]:
    """Return the conditions of every filter in `query` except `status`."""
    conditions = [Entry.event_id == event_id]
    if query.category_id:
        conditions.append(Entry.category_id == query.category_id)
    if query.is_paid is not None:
        conditions.append(Entry.is_paid == query.is_paid)
    if query.is_paid is False:
        # A rejected or withdrawn entry owes no fee.
        conditions.append(Entry.status.in_(ACTIVE_ENTRY_STATUSES))
    if query.has_gender_mismatch is not None:
        is_mismatched = build_id_filter(list_gender_mismatch_ids(event_id))
        conditions.append(is_mismatched if query.has_gender_mismatch else ~is_mismatched)
    if query.query:
        conditions.append(build_id_filter(search_entry_ids(event_id, query.query)))
    return conditions


def build_id_filter(entry_ids: list[UUID]) -> ColumnElement[bool]:
    return Entry.id == any_(literal(entry_ids, ARRAY(Uuid)))


def search_entry_ids(event_id: UUID, text: str) -> list[UUID]:
    """Match a team's name, a member's name, club or email address, or the name of a player who was invited by id."""
    entry_ids = select(Entry.id).where(Entry.event_id == event_id)
    is_player_match = build_search_filter(Player.search_text, text)
    is_club_match = EntryMember.form_data["club"].astext.icontains(text, autoescape=True)
    member_entry_ids = select(EntryMember.entry_id).join(Category).where(Category.event_id == event_id)
    statement = union_all(
        entry_ids.where(Entry.team_name.icontains(text, autoescape=True)),
        member_entry_ids.join(Player).where(is_player_match),
        member_entry_ids.where(is_club_match),
        member_entry_ids.join(Player).join(User, User.id == Player.user_id).where(User.email == text.lower()),
        entry_ids.join(Entry.invites)
        .join(Invite.invitee)
        .join(User.player)
        .where(~Invite.is_by_email, is_player_match),
    )
    return list(db.session.scalars(statement))


def list_gender_mismatch_ids(event_id: UUID) -> list[UUID]:
    statement = (
        select(EntryMember.entry_id, Category.discipline, func.array_agg(EntryMember.form_data["gender"].astext))
        .join(Category)
        .where(Category.event_id == event_id, EntryMember.is_active)
        .group_by(EntryMember.entry_id, Category.discipline)
    )
    rows = db.session.execute(statement)
    return [entry_id for entry_id, discipline, genders in rows if has_gender_mismatch(discipline, genders)]


def compute_totals(conditions: list[ColumnElement[bool]], status: EntryStatus | None) -> EntryTotals:
    counts = (func.count().label("entry_count"), func.count().filter(Entry.is_paid).label("paid_count"))
    rows = db.session.execute(select(Entry.status, *counts).where(*conditions).group_by(Entry.status)).all()
    selected_rows = [row for row in rows if status in (None, row.status)]
    return EntryTotals(
        entry_count=sum(row.entry_count for row in selected_rows),
        paid_count=sum(row.paid_count for row in selected_rows),
        status_counts=dict.fromkeys(EntryStatus, 0) | {row.status: row.entry_count for row in rows},
    )


def search_event_players(event_id: UUID, query: EventPlayerQuery) -> EventPlayerPage:
    entered_player_ids = select(EntryMember.player_id).join(Entry).where(Entry.event_id == event_id)
    statement = select(Player.id).where(Player.id.in_(entered_player_ids), ~Player.anonymised)
    if query.query:
        statement = statement.where(build_search_filter(Player.search_text, query.query))

    rows, next_cursor = paginate_rows(statement.order_by(Player.name, Player.id), query)
    indexes_by_player_id = {row[0]: index for index, row in enumerate(rows)}
    event_players = list_event_players(event_id, Player.id.in_(indexes_by_player_id))
    event_players.sort(key=lambda event_player: indexes_by_player_id[event_player.player.id])
    return EventPlayerPage(
        items=[EventPlayerResponse.model_validate(item) for item in event_players], next_cursor=next_cursor
    )
