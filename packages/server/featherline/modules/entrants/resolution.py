"""Resolves `{name}` and `{playerId}` inputs to players. The caller holds the event's lock."""

from uuid import UUID, uuid4

from pydantic import JsonValue

from featherline.core.database import db
from featherline.core.errors import InvalidFieldsError
from featherline.core.search import build_search_filter
from featherline.modules.accounts.models import User
from featherline.modules.entrants.name_only_players import EventPlayer, build_player_values, list_event_players
from featherline.modules.entrants.schemas import EntrantInput
from featherline.modules.entries.checks import get_enterable_player
from featherline.modules.events.models import Event
from featherline.modules.players.models import Player
from featherline.rules.person_identity import PersonIdentity


def resolve_entrants(event: Event, actor: User, entrants: list[EntrantInput]) -> list[EventPlayer]:
    resolved: list[EventPlayer] = []
    for index, entrant in enumerate(entrants):
        event_player = resolve_entrant(event, actor, entrant, f"players.{index}")
        is_matched_by_name = not entrant.player_id and not entrant.is_new_player
        is_repeated_name = is_matched_by_name and any(other.identity == event_player.identity for other in resolved)
        if is_repeated_name or any(other.player is event_player.player for other in resolved):
            raise InvalidFieldsError({f"players.{index}": "This player is already in the entry"})
        resolved.append(event_player)
    return resolved


def resolve_entrant(event: Event, actor: User, entrant: EntrantInput, field_path: str) -> EventPlayer:
    """Return the player that `entrant` identifies, with the form data for a new membership."""
    if entrant.player_id:
        known = get_player_by_id(event, actor, entrant.player_id, f"{field_path}.playerId")
    else:
        known = get_or_create_player_by_name(event, actor, entrant, f"{field_path}.name")

    typed_fields: dict[str, JsonValue] = {key: value for key, value in entrant.to_form_data().items() if value}
    return EventPlayer(known.player, known.form_data | typed_fields | {"name": known.player.name})


def get_player_by_id(event: Event, actor: User, player_id: UUID, field_path: str) -> EventPlayer:
    """A name-only player who is already in the event is available to all of its organisers."""
    if event_players := list_event_players(event.id, Player.id == player_id):
        return event_players[0]
    return EventPlayer(get_enterable_player(player_id, field_path, [actor.id]), {})


def get_or_create_player_by_name(event: Event, actor: User, entrant: EntrantInput, field_path: str) -> EventPlayer:
    name = entrant.name or ""
    identity = PersonIdentity.from_details(name, entrant.birth_year, entrant.club)
    has_similar_name = build_search_filter(Player.search_text, name) | (Player.name == name)
    namesakes = (
        [] if entrant.is_new_player else list_event_players(event.id, Player.user_id.is_(None), has_similar_name)
    )
    candidates = [namesake for namesake in namesakes if namesake.identity.is_compatible(identity)]

    if len(candidates) > 1:
        message = f"{len(candidates)} players in this event are called {name}. Choose one, or add a birth year or club."
        raise InvalidFieldsError({field_path: message})
    if candidates:
        return candidates[0]

    player = Player(id=uuid4(), **build_player_values(event, actor, name, entrant.club))
    db.session.add(player)
    return EventPlayer(player, {})
