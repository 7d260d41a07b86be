from datetime import date, datetime
from uuid import UUID

from featherline.core.pagination import Page
from featherline.core.realtime import SocketPayload
from featherline.core.schemas import ResponseSchema
from featherline.modules.accounts.models import Gender
from featherline.modules.entries.forms import RequiredFormField
from featherline.modules.entries.models import EntryStatus, InviteStatus
from featherline.modules.events.models import EventStatus
from featherline.modules.players.schemas import PlayerSummary
from featherline.rules.disciplines import Discipline


class EntryFormResponse(ResponseSchema):
    name: str | None = None
    gender: Gender | None = None
    birth_year: int | None = None
    phone: str | None = None
    club: str | None = None


class EntryMemberResponse(ResponseSchema):
    player: PlayerSummary
    # Null unless the viewer is this member or an organiser.
    form_data: EntryFormResponse | None


class InviteResponse(ResponseSchema):
    id: UUID
    entry_id: UUID
    status: InviteStatus
    expires_at: datetime
    inviter: PlayerSummary
    is_from_organiser: bool
    # Both are null for an invite by email until it is accepted.
    invitee_user_id: UUID | None
    invitee: PlayerSummary | None
    # The address of an invite by email, for the inviter who typed it.
    email: str | None


class EntryResponse(ResponseSchema):
    id: UUID
    event_id: UUID
    event_name: str
    event_status: EventStatus
    event_start_date: date
    event_end_date: date
    category_id: UUID
    category_name: str
    discipline: Discipline

    status: EntryStatus
    status_reason: str | None
    team_name: str | None
    submitted_by: UUID | None
    created_at: datetime

    player_ids: list[UUID]
    members: list[EntryMemberResponse]
    invites: list[InviteResponse]
    # The viewer's own form; for an organiser, the first member's.
    form_data: EntryFormResponse | None
    missing_fields: list[RequiredFormField]


class EntryPage(Page[EntryResponse]):
    pass


class AlreadyEnteredDetails(ResponseSchema):
    entry_id: UUID


class InviteUpdate(SocketPayload):
    event_name = "invite:update"

    invite_id: UUID
    entry_id: UUID
    status: InviteStatus
