"""Creates entries and members on an organiser's behalf. The caller holds the event's lock."""

from featherline.core.database import db, get_or_404
from featherline.core.errors import InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.entrants.name_only_players import EventPlayer
from featherline.modules.entrants.resolution import resolve_entrants
from featherline.modules.entrants.schemas import AddEntryRequest
from featherline.modules.entries.checks import require_not_entered
from featherline.modules.entries.invites import create_invite
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.entries.status import refresh_entry_status
from featherline.modules.events.models import Category
from featherline.rules.entry_composition import find_player_count_problem


def create_preapproved_entry(category: Category, actor: User, request: AddEntryRequest) -> Entry:
    """Create an entry that is approved as soon as its account holders have accepted. Capacity is not checked."""
    validate_player_count(category, len(request.players))
    event_players = resolve_entrants(category.event, actor, request.players)

    entry = Entry(
        event_id=category.event_id,
        category_id=category.id,
        submitted_by=actor.id,
        status=EntryStatus.PENDING_PARTNER,
        is_preapproved=True,
        seed=request.seed,
        team_name=request.team_name,
        is_paid=request.is_paid,
    )
    db.session.add(entry)
    db.session.flush()

    for event_player in event_players:
        add_or_invite_player(entry, actor, event_player)
    refresh_entry_status(entry)
    return entry


def validate_player_count(category: Category, player_count: int) -> None:
    if problem := find_player_count_problem(category.name, category.discipline, player_count):
        raise InvalidFieldsError({"players": problem})


def add_or_invite_player(entry: Entry, actor: User, event_player: EventPlayer) -> None:
    """Invite another account holder; add anyone else as a member. The caller then calls `refresh_entry_status`."""
    player = event_player.player
    require_not_entered(entry.category, [player.id], actor)

    if player.user_id and player.user_id != actor.id:
        create_invite(entry, actor, get_or_404(User, player.user_id), is_from_organiser=True)
    else:
        entry.add_member(player, event_player.form_data)
