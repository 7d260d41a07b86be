from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from featherline.core.schemas import EmailAddress, Name, RequestSchema
from featherline.modules.entries.forms import BlankAsNone, EntryForm
from featherline.modules.entries.schemas import EntryResponse
from featherline.rules.disciplines import Discipline

MAX_INVITEE_COUNT = Discipline.TEAM.max_player_count - 1


class SubmittedEntryForm(EntryForm):
    name: Name


class InviteeRequest(RequestSchema):
    player_id: UUID | None = None
    email: EmailAddress | None = None

    @model_validator(mode="after")
    def require_one_identifier(self) -> Self:
        if (self.player_id is None) == (self.email is None):
            raise ValueError("Choose a player or enter an email address")
        return self


class SubmitEntryRequest(RequestSchema):
    form_data: SubmittedEntryForm
    invitees: list[InviteeRequest] = Field(default_factory=list, max_length=MAX_INVITEE_COUNT)
    team_name: Annotated[Name | None, BlankAsNone] = None
    idempotency_key: Annotated[str, Field(min_length=1, max_length=100)] | None = None


class InvitePlayersRequest(RequestSchema):
    invitees: list[InviteeRequest] = Field(min_length=1, max_length=MAX_INVITEE_COUNT)


class AcceptInviteRequest(RequestSchema):
    form_data: EntryForm | None = None


class UpdateOwnEntryRequest(RequestSchema):
    form_data: EntryForm


class EntryDetailResponse(EntryResponse):
    """An entry with the actions that the viewer can take now."""

    is_draw_published: bool
    can_edit: bool
    can_withdraw: bool
    can_leave: bool
    can_cancel_invites: bool
    can_drop_invites: bool
    max_invitee_count: int
    # The viewer's unanswered invite to this entry.
    open_invite_id: UUID | None
