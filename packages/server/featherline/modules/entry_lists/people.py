"""The people of an import: the event's name-only players, and those whom the file adds."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from pydantic import JsonValue

from featherline.modules.entrants.name_only_players import EventPlayer
from featherline.modules.entries.forms import EntryForm
from featherline.modules.players.models import Player
from featherline.rules.person_identity import PersonIdentity


@dataclass(eq=False)
class Person:
    """`id` is the player's id, or the position in the file of a new person, so it is the same in every preview."""

    id: str
    identity: PersonIdentity
    form_data: dict[str, JsonValue]
    player: Player | None = None

    @classmethod
    def from_event_player(cls, event_player: EventPlayer) -> "Person":
        player = event_player.player
        form_data = {"club": player.club_name, **event_player.form_data, "name": player.name}
        return cls(str(player.id), event_player.identity, form_data, player)

    @property
    def has_account(self) -> bool:
        return self.player is not None and self.player.user_id is not None

    def fill_missing_details(self, form: EntryForm, identity: PersonIdentity) -> None:
        self.form_data = form.model_dump(mode="json", exclude_none=True) | self.form_data
        self.identity = PersonIdentity(
            identity.name_key,
            self.identity.birth_year or identity.birth_year,
            self.identity.club_key or identity.club_key,
        )


class PersonIndex:
    def __init__(self, people: Iterable[Person]) -> None:
        self.people_by_name_key: dict[str, list[Person]] = defaultdict(list)
        for person in people:
            self.add_person(person)

    def add_person(self, person: Person) -> Person:
        self.people_by_name_key[person.identity.name_key].append(person)
        return person

    def count_namesakes(self, identity: PersonIdentity) -> int:
        return len(self.people_by_name_key[identity.name_key])

    def list_compatible_people(self, identity: PersonIdentity) -> list[Person]:
        return [
            person for person in self.people_by_name_key[identity.name_key] if person.identity.is_compatible(identity)
        ]


def build_identity(form: EntryForm) -> PersonIdentity:
    return PersonIdentity.from_details(form.name or "", form.birth_year, form.club)
