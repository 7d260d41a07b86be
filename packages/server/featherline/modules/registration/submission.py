from sqlalchemy import func, select

from featherline.core.database import db
from featherline.core.errors import InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.entries.checks import require_capacity, require_not_entered
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.entries.status import refresh_entry_status
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Category
from featherline.modules.registration.invitees import count_missing_players, send_invites
from featherline.modules.registration.permissions import require_open_registration, require_unpublished_draw
from featherline.modules.registration.profile_sync import fill_empty_profile_fields
from featherline.modules.registration.schemas import SubmitEntryRequest
from featherline.rules.disciplines import Discipline


def submit_entry(category: Category, user: User, request: SubmitEntryRequest) -> Entry:
    event = lock_event(category.event_id)
    if request.idempotency_key and (entry := find_submitted_entry(category, user, request.idempotency_key)):
        return entry

    require_open_registration(event)
    require_unpublished_draw(category.id)
    require_not_entered(category, [user.player_id], user)
    require_capacity(category)

    entry = insert_entry(category, user, request)
    send_invites(entry, user, request.invitees)
    require_enough_players(entry)
    refresh_entry_status(entry)
    fill_empty_profile_fields(user, request.form_data)
    return entry


def find_submitted_entry(category: Category, user: User, idempotency_key: str) -> Entry | None:
    statement = select(Entry).filter_by(category_id=category.id, submitted_by=user.id, idempotency_key=idempotency_key)
    return db.session.scalar(statement)


def insert_entry(category: Category, user: User, request: SubmitEntryRequest) -> Entry:
    is_team = category.discipline is Discipline.TEAM
    entry = Entry(
        event_id=category.event_id,
        category_id=category.id,
        submitted_by=user.id,
        status=EntryStatus.PENDING_PARTNER,
        team_name=(request.team_name or generate_team_name(category)) if is_team else None,
        idempotency_key=request.idempotency_key,
    )
    entry.add_member(user.player, request.form_data.model_dump(mode="json"))
    db.session.add(entry)
    db.session.flush()
    return entry


def generate_team_name(category: Category) -> str:
    """Numbered instead of named after the submitter, whose name must not outlive their account."""
    entry_count = db.session.scalars(select(func.count()).where(Entry.category_id == category.id)).one()
    return f"Team {entry_count + 1}"


def require_enough_players(entry: Entry) -> None:
    if count_missing_players(entry):
        invitee_count = entry.category.discipline.min_player_count - 1
        message = "Pick a partner" if invitee_count == 1 else f"Pick at least {invitee_count} teammates"
        raise InvalidFieldsError({"invitees": message})
