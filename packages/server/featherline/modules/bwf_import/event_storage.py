"""Merges a tournament's snapshot into the stored one and rewrites the event's rows."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, select

from featherline.core.database import db
from featherline.core.models import Base
from featherline.modules.bwf_import.bulk_writes import Row, build_any_id, delete_other_rows, insert_rows, upsert_rows
from featherline.modules.bwf_import.event_details import build_event_columns
from featherline.modules.bwf_import.event_rows import build_event_rows
from featherline.modules.bwf_import.match_rows import RowsByModel
from featherline.modules.bwf_import.models import StoredTournamentSnapshot
from featherline.modules.bwf_import.snapshots import TournamentSnapshot
from featherline.modules.draws.models import Draw, DrawSlot
from featherline.modules.entries.models import Entry, EntryMember
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Category, Event, EventStatus
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.service import emit_match_update
from featherline.modules.players.models import Source
from featherline.rules.scoring import MatchStatus

MODELS_IN_DEPENDENCY_ORDER: list[type[Base]] = [Category, Entry, EntryMember, Draw, DrawSlot, Match]


@dataclass
class ChangeSet:
    event_ids: set[UUID] = field(default_factory=set)
    match_ids: list[UUID] = field(default_factory=list)


def lock_imports() -> None:
    """Make writers of BWF data run one after another, until the transaction ends. They share players."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("bwf_import"))))


def store_tournament(newer_snapshot: TournamentSnapshot, changes: ChangeSet) -> None:
    event_id = find_event_id(newer_snapshot) or uuid4()
    snapshot = load_snapshot(event_id)
    write_event_rows = update_event_rows if snapshot.has_matches else insert_event_rows
    snapshot.merge_snapshot(newer_snapshot)

    write_event(event_id, snapshot, changes)
    db.session.merge(StoredTournamentSnapshot(event_id=event_id, content=snapshot.serialize_content()))
    if newer_snapshot.has_matches:
        write_event_rows(event_id, snapshot, changes)


def load_snapshot(event_id: UUID) -> TournamentSnapshot:
    content = db.session.scalar(select(StoredTournamentSnapshot.content).filter_by(event_id=event_id))
    return TournamentSnapshot.model_validate_json(content or "{}")


def find_event_id(snapshot: TournamentSnapshot) -> UUID | None:
    """An event that an operator named and a tournament of that name are one event, whichever is imported first."""
    if snapshot.code and (event_id := db.session.scalar(select(Event.id).where(Event.external_code == snapshot.code))):
        return event_id

    statement = select(Event.id).where(build_name_filter(build_event_columns(snapshot)["name"]))
    if snapshot.code:
        statement = statement.where(Event.external_code.is_(None))
    return db.session.scalar(statement.order_by(Event.start_date.desc()).limit(1))


def build_name_filter(name: str) -> ColumnElement[bool]:
    return (Event.source == Source.BWF) & (func.lower(Event.name) == func.lower(name))


def write_event(event_id: UUID, snapshot: TournamentSnapshot, changes: ChangeSet) -> None:
    changes.event_ids.update(upsert_rows(Event, [{"id": event_id, **build_event_columns(snapshot)}]))


def insert_event_rows(event_id: UUID, snapshot: TournamentSnapshot, changes: ChangeSet) -> None:
    rows = build_event_rows(event_id, snapshot)
    for model in MODELS_IN_DEPENDENCY_ORDER:
        insert_rows(model, rows[model])
    insert_rows(MatchPlayer, add_activity_times(event_id, rows[MatchPlayer]))
    changes.event_ids.add(event_id)


def update_event_rows(event_id: UUID, snapshot: TournamentSnapshot, changes: ChangeSet) -> None:
    rows = build_event_rows(event_id, snapshot)
    deleted_row_count = delete_stale_rows(event_id, rows)
    changed_ids = {model: upsert_rows(model, rows[model]) for model in MODELS_IN_DEPENDENCY_ORDER}
    changed_ids[MatchPlayer] = upsert_rows(MatchPlayer, add_activity_times(event_id, rows[MatchPlayer]))

    if deleted_row_count or any(changed_ids.values()):
        changes.event_ids.add(event_id)
    changes.match_ids += changed_ids[Match]


def add_activity_times(event_id: UUID, match_player_rows: list[Row]) -> list[Row]:
    """Each row repeats its stored match's `activity_at`, which PostgreSQL computes."""
    matches = db.session.execute(select(Match.id, Match.activity_at).where(Match.event_id == event_id))
    activity_times = {match.id: match.activity_at for match in matches}
    return [row | {"activity_at": activity_times[row["match_id"]]} for row in match_player_rows]


def delete_stale_rows(event_id: UUID, rows: RowsByModel) -> int:
    scopes: dict[type[Base], ColumnElement[bool]] = {
        Category: Category.event_id == event_id,
        Entry: Entry.event_id == event_id,
        EntryMember: EntryMember.entry_id.in_(select(Entry.id).where(Entry.event_id == event_id)),
        Draw: Draw.event_id == event_id,
        DrawSlot: DrawSlot.draw_id.in_(select(Draw.id).where(Draw.event_id == event_id)),
        Match: Match.event_id == event_id,
        MatchPlayer: MatchPlayer.match_id.in_(select(Match.id).where(Match.event_id == event_id)),
    }
    return sum(delete_other_rows(model, scope, rows[model]) for model, scope in scopes.items())


def publish_changes(changes: ChangeSet) -> None:
    """Give each changed event a new revision, and tell its viewers. An unchanged event keeps its cached responses."""
    for event_id in sorted(changes.event_ids):
        lock_event(event_id, source=Source.BWF)
    for match in db.session.scalars(
        select(Match).where(Match.id == build_any_id(changes.match_ids), Match.version > 1)
    ):
        emit_match_update(match)


def update_event_statuses() -> None:
    """Apply the passing of time: events start and end, and live scores become outdated."""
    lock_imports()
    changes = ChangeSet()
    select_event_ids = select(Event.id).where(Event.source == Source.BWF)

    for event_id in db.session.scalars(select_event_ids.where(Event.status != EventStatus.FINISHED)).all():
        write_event(event_id, load_snapshot(event_id), changes)

    has_live_match = Event.id.in_(select(Match.event_id).where(Match.status == MatchStatus.LIVE))
    for event_id in db.session.scalars(select_event_ids.where(has_live_match)).all():
        update_event_rows(event_id, load_snapshot(event_id), changes)
    publish_changes(changes)


def list_undated_event_names() -> Sequence[str]:
    return db.session.scalars(select(Event.name).filter_by(source=Source.BWF, status=EventStatus.DRAFT)).all()


def delete_events(name: str) -> int:
    """Delete the BWF events called `name` with their matches, and return their number. Players stay."""
    lock_imports()
    return len(db.session.scalars(delete(Event).where(build_name_filter(name)).returning(Event.id)).all())
