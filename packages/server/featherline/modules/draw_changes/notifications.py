"""Finds the entries whose matches a change has altered, and notifies their players only."""

from collections.abc import Collection, Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from featherline.core.database import db
from featherline.modules.draws.models import Draw
from featherline.modules.draws.recomputation import recompute_draws
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.entry_management.service import notify_members
from featherline.modules.matches.models import Match
from featherline.modules.notifications.models import NotificationKind


class MatchSnapshot(NamedTuple):
    match_id: UUID
    version: int
    entry_ids: tuple[UUID | None, UUID | None]


def load_match_snapshots(category_id: UUID) -> dict[UUID, MatchSnapshot]:
    statement = (
        select(Match.id, Match.version, Match.entry_a_id, Match.entry_b_id)
        .outerjoin(Draw, Draw.id == Match.draw_id)
        .where(Match.category_id == category_id)
        .order_by(Draw.position, Match.round_number, Match.position)
    )
    rows = db.session.execute(statement)
    return {row.id: MatchSnapshot(row.id, row.version, (row.entry_a_id, row.entry_b_id)) for row in rows}


def recompute_and_notify(category_id: UUID, draws: Collection[Draw]) -> None:
    old_snapshots = set(load_match_snapshots(category_id).values())
    recompute_draws(draws)

    if any(draw.published_at for draw in draws):
        notify_entries(old_snapshots ^ set(load_match_snapshots(category_id).values()))


def notify_entries(changed_snapshots: Iterable[MatchSnapshot]) -> None:
    entry_ids = {entry_id for snapshot in changed_snapshots for entry_id in snapshot.entry_ids if entry_id}
    statement = select(Entry).where(Entry.id.in_(entry_ids), Entry.status == EntryStatus.APPROVED)
    for entry in db.session.scalars(statement.options(selectinload(Entry.members))).all():
        notify_members(entry, NotificationKind.DRAW_CHANGED)
