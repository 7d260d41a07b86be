"""To-dos are derived from entries and invites on each read, so none can be out of date."""

from collections.abc import Iterator
from dataclasses import dataclass

from featherline.core.database import db
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.models import User
from featherline.modules.entries.forms import list_missing_fields
from featherline.modules.entries.models import Entry, EntryStatus, Invite
from featherline.modules.entries.responses import build_entry_response, build_invite_response
from featherline.modules.personal_area.entry_queries import IS_ENTRY_CURRENT, select_open_invites, select_own_entries
from featherline.modules.personal_area.schemas import TodoKind, TodoPage, TodoResponse
from featherline.modules.registration.invitees import count_missing_players
from featherline.modules.registration.permissions import get_own_member, is_captain


@dataclass(frozen=True)
class Todo:
    kind: TodoKind
    entry: Entry
    invite: Invite | None = None
    needs_action: bool = False

    @property
    def id(self) -> str:
        return f"{self.kind}:{(self.invite or self.entry).id}"

    @property
    def sort_key(self) -> str:
        """Orders by kind, then oldest first. It is also the page cursor."""
        subject = self.invite or self.entry
        return f"{list(TodoKind).index(self.kind)}.{subject.created_at:%Y%m%d%H%M%S%f}.{subject.id}"


def list_todos(user: User, query: PageQuery) -> TodoPage:
    todos = sorted(generate_todos(user), key=lambda todo: todo.sort_key)
    remaining_todos = [todo for todo in todos if todo.sort_key > (query.cursor or "")]
    page_todos = remaining_todos[: query.limit]

    return TodoPage(
        items=[build_todo_response(todo, user) for todo in page_todos],
        next_cursor=page_todos[-1].sort_key if len(remaining_todos) > query.limit else None,
        action_count=sum(todo.needs_action for todo in todos),
    )


def generate_todos(user: User) -> Iterator[Todo]:
    for invite in db.session.scalars(select_open_invites(user)).all():
        if not invite.is_past_registration:
            yield Todo(TodoKind.INVITE_RECEIVED, invite.entry, invite, needs_action=True)

    for entry in db.session.scalars(select_own_entries(user).where(IS_ENTRY_CURRENT)).all():
        yield from generate_entry_todos(entry, user)


def generate_entry_todos(entry: Entry, user: User) -> Iterator[Todo]:
    if entry.failed_invites or count_missing_players(entry):
        is_resolvable = entry.category.event.is_registration_open or entry.has_enough_members
        failed_invite = next(reversed(entry.failed_invites), None)
        yield Todo(TodoKind.PICK_PLAYER, entry, failed_invite, needs_action=is_resolvable and is_captain(entry, user))

    if list_missing_fields(get_own_member(entry, user)):
        yield Todo(TodoKind.MISSING_FIELDS, entry, needs_action=True)

    for invite in entry.unaccepted_invites:
        if invite.is_open:
            yield Todo(TodoKind.INVITE_SENT, entry, invite)

    if entry.status is EntryStatus.PENDING_REVIEW:
        yield Todo(TodoKind.AWAITING_REVIEW, entry)


def build_todo_response(todo: Todo, user: User) -> TodoResponse:
    return TodoResponse(
        id=todo.id,
        kind=todo.kind,
        needs_action=todo.needs_action,
        entry_id=todo.entry.id,
        entry=build_entry_response(todo.entry, user),
        invite=build_invite_response(todo.invite, user) if todo.invite else None,
    )
