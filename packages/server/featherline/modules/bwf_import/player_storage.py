"""Merges player snapshots into the stored ones and rewrites the players."""

from collections.abc import Sequence
from functools import lru_cache
from uuid import UUID, uuid5

from sqlalchemy import select

from featherline.core.database import db
from featherline.core.search import normalize_search_text
from featherline.modules.bwf_import.biographies import format_biography
from featherline.modules.bwf_import.bulk_writes import Row, build_any_id, upsert_rows
from featherline.modules.bwf_import.models import StoredPlayerSnapshot
from featherline.modules.bwf_import.snapshots import PlayerSnapshot
from featherline.modules.entries.models import EntryMember
from featherline.modules.events.models import Category
from featherline.modules.players.models import Player, Source

PLAYER_ID_NAMESPACE = UUID("5b0f6c0e-6d5a-4f0b-9a57-0c1f3f6b8e21")


@lru_cache(maxsize=20_000)
def derive_player_id(external_id: str) -> UUID:
    return uuid5(PLAYER_ID_NAMESPACE, external_id)


def store_players(snapshots: dict[str, PlayerSnapshot]) -> Sequence[UUID]:
    """Store the snapshots, keyed by BWF's id. Return the ids of the events that show a player who changed."""
    is_requested = StoredPlayerSnapshot.player_id == build_any_id(list(map(derive_player_id, snapshots)))
    statement = select(StoredPlayerSnapshot.player_id, StoredPlayerSnapshot.content).where(is_requested)
    stored_contents = {row.player_id: row.content for row in db.session.execute(statement)}

    player_rows, snapshot_rows = [], []
    for external_id, newer_snapshot in snapshots.items():
        player_id = derive_player_id(external_id)
        snapshot = PlayerSnapshot.model_validate_json(stored_contents.get(player_id, "{}"))
        snapshot.merge_snapshot(newer_snapshot)
        player_rows.append(build_player_row(external_id, snapshot))
        snapshot_rows.append({"player_id": player_id, "content": snapshot.serialize_content()})

    changed_player_ids = upsert_rows(Player, player_rows)
    upsert_rows(StoredPlayerSnapshot, snapshot_rows)
    return list_event_ids([player_id for player_id in changed_player_ids if player_id in stored_contents])


def build_player_row(external_id: str, snapshot: PlayerSnapshot) -> Row:
    """A summary has no date, so it supplies the name and country only where no match does."""
    name = short_name = nationality = bio_text = None
    if summary := snapshot.summary:
        name, nationality, bio_text = summary.name_display, summary.nationality, format_biography(summary)
    if snapshot.appearance:
        _, player = snapshot.appearance
        name, short_name, nationality = player.name_display, player.name_short, player.country_code or nationality

    return {
        "id": derive_player_id(external_id),
        "source": Source.BWF,
        "external_id": external_id,
        "name": name,
        "short_name": short_name or None,
        "nationality": nationality or None,
        "bio_text": bio_text,
        "is_searchable": True,
        "search_text": normalize_search_text(name),
    }


def list_event_ids(player_ids: list[UUID]) -> Sequence[UUID]:
    statement = select(Category.event_id).join(EntryMember).where(EntryMember.player_id == build_any_id(player_ids))
    return db.session.scalars(statement.distinct()).all()
