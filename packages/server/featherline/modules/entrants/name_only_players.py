"""Players without an account, whom an organiser entered by name."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ColumnElement, exists, select, update

from featherline.core.database import db
from featherline.core.search import normalize_search_text
from featherline.modules.accounts.models import User
from featherline.modules.entries.models import Entry, EntryMember
from featherline.modules.entries.schemas import EntryFormResponse
from featherline.modules.events.models import IS_EVENT_LISTED, Event
from featherline.modules.players.models import Player
from featherline.rules.person_identity import PersonIdentity


@dataclass(frozen=True)
class EventPlayer:
    """A player who is in an entry of the event. `form_data` merges the non-empty fields of their entry forms."""

    player: Player
    form_data: dict[str, JsonValue]

    @property
    def has_account(self) -> bool:
        return self.player.user_id is not None

    @property
    def identity(self) -> PersonIdentity:
        form = EntryFormResponse.model_validate(self.form_data)
        return PersonIdentity.from_details(self.player.name, form.birth_year, form.club or self.player.club_name)


def list_event_players(event_id: UUID, *conditions: ColumnElement[bool]) -> list[EventPlayer]:
    statement = (
        select(Player, EntryMember.form_data)
        .join_from(Entry, EntryMember)
        .join(Player)
        .where(Entry.event_id == event_id, ~Player.anonymised, *conditions)
        .order_by(Entry.created_at, EntryMember.position)
    )
    event_players: dict[UUID, EventPlayer] = {}
    for player, form_data in db.session.execute(statement):
        event_player = event_players.setdefault(player.id, EventPlayer(player, {}))
        event_player.form_data.update({key: value for key, value in form_data.items() if value})
    return list(event_players.values())


def build_player_values(event: Event, owner: User, name: str, club: str | None) -> dict[str, object]:
    """Return a new player's column values. They include `search_text`, because a bulk insert runs no listener."""
    return {
        "owner_user_id": owner.id,
        "name": name,
        "club_name": club,
        "is_searchable": event.is_listed,
        "search_text": normalize_search_text(name, club),
    }


def refresh_player_searchability(event_id: UUID) -> None:
    """Make each name-only player of the event searchable exactly while one of their events is listed."""
    event_player_ids = select(EntryMember.player_id).join(Entry).where(Entry.event_id == event_id)
    is_in_listed_event = exists().where(
        EntryMember.player_id == Player.id,
        Entry.id == EntryMember.entry_id,
        Event.id == Entry.event_id,
        IS_EVENT_LISTED,
    )
    db.session.execute(
        update(Player)
        .where(Player.id.in_(event_player_ids), Player.user_id.is_(None), ~Player.anonymised)
        .values(is_searchable=is_in_listed_event)
    )
