"""Inserts the planned entries in bulk. The caller holds the event's lock."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import insert

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.entrants.name_only_players import build_name_only_player
from featherline.modules.entries.models import Entry, EntryMember
from featherline.modules.entries.schemas import EntryFormResponse
from featherline.modules.entry_lists.parsing import ListedEntry
from featherline.modules.entry_lists.people import Person
from featherline.modules.events.models import Event


def insert_entries(event: Event, actor: User, entries: list[ListedEntry]) -> None:
    imported_at = get_current_time()
    entry_rows: list[dict[str, object]] = []
    member_rows: list[dict[str, object]] = []
    for entry_index, entry in enumerate(entries):
        entry_id, category_id = uuid4(), entry.source.category_id
        entry_rows.append(
            {
                "id": entry_id,
                # Distinct times keep the file's order in the entries table.
                "created_at": imported_at + timedelta(microseconds=entry_index),
                "event_id": event.id,
                "category_id": category_id,
                "submitted_by": actor.id,
                "status": entry.status,
                "seed": entry.seed,
                "team_name": entry.source.team_name,
                "is_paid": entry.is_paid,
            }
        )
        member_rows.extend(
            {
                "entry_id": entry_id,
                "player_id": get_or_create_player_id(event, actor, person),
                "position": position,
                "form_data": person.form_data,
                "category_id": category_id,
                "is_active": True,
            }
            for position, person in enumerate(entry.people, start=1)
        )

    db.session.flush()
    # Without `render_nulls`, every change between a null and a value starts another INSERT.
    db.session.execute(insert(Entry).execution_options(render_nulls=True), entry_rows)
    db.session.execute(insert(EntryMember), member_rows)


def get_or_create_player_id(event: Event, actor: User, person: Person) -> UUID:
    if person.player is None:
        form = EntryFormResponse.model_validate(person.form_data)
        person.player = build_name_only_player(event, actor, form.name or "", form.club)
        db.session.add(person.player)
    return person.player.id
