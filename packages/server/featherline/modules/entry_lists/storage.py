"""Inserts the planned entries in bulk. The caller holds the event's lock."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import insert

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.models import Base
from featherline.modules.accounts.models import User
from featherline.modules.entrants.name_only_players import build_player_values
from featherline.modules.entries.models import Entry, EntryMember
from featherline.modules.entries.schemas import EntryFormResponse
from featherline.modules.entry_lists.parsing import ListedEntry
from featherline.modules.entry_lists.people import Person
from featherline.modules.events.models import Event
from featherline.modules.players.models import Player


def insert_entries(event: Event, actor: User, entries: list[ListedEntry]) -> None:
    player_ids = insert_new_players(event, actor, {person for entry in entries for person in entry.people})
    entries_by_id = {uuid4(): entry for entry in entries}
    insert_rows(Entry, build_entry_rows(event, actor, entries_by_id))
    insert_rows(EntryMember, build_member_rows(entries_by_id, player_ids))


def insert_new_players(event: Event, actor: User, people: set[Person]) -> dict[Person, UUID]:
    """Return the player id of each of `people`, new or not."""
    player_ids = {person: person.player.id if person.player else uuid4() for person in people}
    forms = {person: EntryFormResponse.model_validate(person.form_data) for person in people if person.player is None}
    rows = [
        {"id": player_ids[person], **build_player_values(event, actor, form.name or "", form.club)}
        for person, form in forms.items()
    ]
    insert_rows(Player, rows)
    return player_ids


def build_entry_rows(event: Event, actor: User, entries_by_id: dict[UUID, ListedEntry]) -> list[dict[str, object]]:
    imported_at = get_current_time()
    return [
        {
            "id": entry_id,
            # Distinct times keep the file's order in the entries table.
            "created_at": imported_at + timedelta(microseconds=entry_index),
            "event_id": event.id,
            "category_id": entry.source.category_id,
            "submitted_by": actor.id,
            "status": entry.status,
            "seed": entry.seed,
            "team_name": entry.source.team_name,
            "is_paid": entry.is_paid,
        }
        for entry_index, (entry_id, entry) in enumerate(entries_by_id.items())
    ]


def build_member_rows(
    entries_by_id: dict[UUID, ListedEntry], player_ids: dict[Person, UUID]
) -> list[dict[str, object]]:
    return [
        {
            "entry_id": entry_id,
            "player_id": player_ids[person],
            "position": position,
            "form_data": person.form_data,
            "category_id": entry.source.category_id,
            "is_active": True,
        }
        for entry_id, entry in entries_by_id.items()
        for position, person in enumerate(entry.people, start=1)
    ]


def insert_rows(model: type[Base], rows: list[dict[str, object]]) -> None:
    if rows:
        # Without `render_nulls`, every change between a null and a value starts another INSERT.
        db.session.execute(insert(model).execution_options(render_nulls=True), rows)
