"""What deleting an account does to its entries and invites."""

from sqlalchemy import ColumnElement, update

from featherline.core.database import db
from featherline.modules.account_deletion.schemas import DeletionOutcome
from featherline.modules.accounts.models import User
from featherline.modules.entries.models import Entry, EntryMember, EntryStatus
from featherline.modules.entries.status import deactivate_entry, refresh_entry_status, remove_member
from featherline.modules.entry_management.guards import IS_IN_PUBLISHED_DRAW
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.personal_area.entry_queries import select_open_invites, select_own_entries
from featherline.modules.registration.invite_answers import decline_invite
from featherline.modules.registration.membership import notify_other_members
from featherline.modules.registration.permissions import get_own_member


def list_entry_outcomes(user: User, *conditions: ColumnElement[bool]) -> list[tuple[Entry, DeletionOutcome]]:
    statement = select_own_entries(user).add_columns(IS_IN_PUBLISHED_DRAW).where(*conditions)
    return [
        (entry, compute_entry_outcome(entry, is_in_published_draw=is_in_published_draw))
        for entry, is_in_published_draw in db.session.execute(statement.order_by(Entry.created_at, Entry.id))
    ]


def compute_entry_outcome(entry: Entry, *, is_in_published_draw: bool) -> DeletionOutcome:
    if is_in_published_draw:
        return DeletionOutcome.ENTRY_ANONYMISED
    return DeletionOutcome.ENTRY_LEFT if len(entry.members) > 1 else DeletionOutcome.ENTRY_WITHDRAWN


def erase_entry_data(user: User) -> None:
    """The caller holds the locks of the events."""
    for invite in db.session.scalars(select_open_invites(user)).all():
        decline_invite(invite.id, user)

    for entry, outcome in list_entry_outcomes(user):
        if outcome is DeletionOutcome.ENTRY_WITHDRAWN:
            deactivate_entry(entry, EntryStatus.WITHDRAWN)
        elif outcome is DeletionOutcome.ENTRY_LEFT:
            remove_user_from_entry(entry, user)

    db.session.execute(update(EntryMember).where(EntryMember.player_id == user.player_id).values(form_data={}))


def remove_user_from_entry(entry: Entry, user: User) -> None:
    remove_member(entry, get_own_member(entry, user))
    if entry.is_active:
        refresh_entry_status(entry)
        notify_other_members(entry, user, NotificationKind.ENTRY_MEMBER_LEFT)
