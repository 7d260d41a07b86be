from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, JsonValue, model_validator

from featherline.core.schemas import Name, RequestSchema
from featherline.modules.entries.forms import BlankAsNone, EntryForm
from featherline.modules.events.limits import MAX_CATEGORY_ENTRY_COUNT
from featherline.rules.disciplines import Discipline

MAX_SEED = MAX_CATEGORY_ENTRY_COUNT

Seed = Annotated[int, Field(ge=1, le=MAX_SEED)]


class EntrantInput(EntryForm):
    """An existing player by `playerId`, or a player without an account by `name`."""

    player_id: UUID | None = None
    # Creates a namesake instead of matching `name` to a player of the event.
    is_new_player: bool = False

    @model_validator(mode="after")
    def require_name_or_player_id(self) -> Self:
        if not self.name and not self.player_id:
            raise ValueError("Enter a name or choose a player")
        return self

    def to_form_data(self) -> dict[str, JsonValue]:
        """Return the form fields that were sent, with the keys of `EntryMember.form_data`."""
        return self.model_dump(mode="json", include=set(EntryForm.model_fields), exclude_unset=True)


Entrants = Annotated[list[EntrantInput], Field(min_length=1, max_length=Discipline.TEAM.max_player_count)]


class AddEntryRequest(RequestSchema):
    players: Entrants
    seed: Seed | None = None
    team_name: Annotated[Name | None, BlankAsNone] = None
    is_paid: bool = False
