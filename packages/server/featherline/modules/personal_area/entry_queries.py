from sqlalchemy import Select, case, func, select
from sqlalchemy.orm import joinedload

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.accounts.models import User
from featherline.modules.entries.models import Entry, EntryMember, EntryStatus, Invite, InviteStatus
from featherline.modules.entries.responses import ENTRY_LOAD_OPTIONS, build_entry_response, build_invite_response
from featherline.modules.events.models import Event, EventStatus
from featherline.modules.personal_area.schemas import (
    OwnEntriesQuery,
    OwnEntryPage,
    ReceivedInvitePage,
    ReceivedInviteResponse,
)

IS_ENTRY_CURRENT = EntryMember.is_active & (Event.status != EventStatus.FINISHED)

ENTRY_SORT_RANK = case(
    (~IS_ENTRY_CURRENT, 4),
    (Entry.status == EntryStatus.APPROVED, 3),
    (Entry.status == EntryStatus.PENDING_REVIEW, 2),
    else_=1,
)


def select_own_entries(user: User) -> Select[Entry]:
    return (
        select(Entry)
        .join(Entry.members)
        .join(Event, Event.id == Entry.event_id)
        .where(EntryMember.player_id == user.player_id)
        .options(*ENTRY_LOAD_OPTIONS)
    )


def select_open_invites(user: User) -> Select[Invite]:
    return (
        select(Invite)
        .where(Invite.invitee_user_id == user.id)
        .where(Invite.status == InviteStatus.SENT, Invite.expires_at > get_current_time())
        .options(joinedload(Invite.entry).options(*ENTRY_LOAD_OPTIONS))
    )


def list_own_entries(user: User, query: OwnEntriesQuery) -> OwnEntryPage:
    statement = select_own_entries(user)
    if query.event_id:
        statement = statement.where(Entry.event_id == query.event_id)

    page_statement = statement.add_columns(ENTRY_SORT_RANK).order_by(ENTRY_SORT_RANK, Entry.created_at.desc(), Entry.id)
    rows, next_cursor = paginate_rows(page_statement, query)
    return OwnEntryPage(
        items=[build_entry_response(row[0], user) for row in rows],
        next_cursor=next_cursor,
        total_count=db.session.scalars(select(func.count()).select_from(statement.subquery())).one(),
    )


def list_received_invites(user: User, query: PageQuery) -> ReceivedInvitePage:
    rows, next_cursor = paginate_rows(select_open_invites(user).order_by(Invite.created_at.desc(), Invite.id), query)
    return ReceivedInvitePage(items=[build_received_invite(row[0], user) for row in rows], next_cursor=next_cursor)


def build_received_invite(invite: Invite, user: User) -> ReceivedInviteResponse:
    entry_response = build_entry_response(invite.entry, user)
    return ReceivedInviteResponse(**dict(build_invite_response(invite, user)), entry=entry_response)
