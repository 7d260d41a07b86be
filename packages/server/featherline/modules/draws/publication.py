"""Publishes and unpublishes a category's draws, always together."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.errors import ConflictError
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from featherline.modules.draws.generation import load_approved_entries
from featherline.modules.draws.match_rows import SELECT_MATCHES, write_players
from featherline.modules.draws.models import Draw, DrawSlot
from featherline.modules.draws.recomputation import build_started_match_error, recompute_draws
from featherline.modules.draws.state import get_match_state, list_draws, load_withdrawn_entry_ids
from featherline.modules.draws.ties import store_result
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Category, EventStatus
from featherline.modules.matches.models import Match
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.notifications.service import notify_users
from featherline.rules.advancement import has_started
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus
from featherline.rules.team_ties import MatchResult


def publish_draws(category: Category, actor: User) -> Sequence[Draw]:
    """Publishing again changes nothing, so a client can retry it."""
    event = lock_event(category.event_id)
    draws = list_draws(category.id)
    if not draws:
        raise ConflictError("no_draw", "Make the draw before publishing it")
    if draws[0].published_at:
        return draws
    if event.status is EventStatus.DRAFT or event.is_registration_open:
        raise ConflictError("registration_not_closed", "Close registration before publishing a draw")
    if is_draft_outdated(category.id):
        raise ConflictError("draw_outdated", "The entries or seeds have changed. Make the draw again.")

    entries = load_approved_entries(category)
    refresh_draft_sides(category, entries)
    set_publication_time(category, draws, get_current_time())

    for entry in entries:
        notify_users(entry.user_ids, NotificationKind.DRAW_PUBLISHED, event_id=event.id, entry_id=entry.id)
    record_audit(event.id, actor, AuditAction.DRAW_PUBLISHED, category_id=category.id)
    return draws


def refresh_draft_sides(category: Category, entries: Sequence[Entry]) -> None:
    """Copy players and team names to the matches again, since an entry can be edited while its draw is a draft."""
    player_ids: dict[UUID | None, list[UUID]] = {entry.id: entry.player_ids for entry in entries}
    team_names: dict[UUID | None, str | None] = {entry.id: entry.team_name for entry in entries}

    for match in db.session.scalars(SELECT_MATCHES.where(Match.category_id == category.id)).all():
        match.label_a = team_names.get(match.entry_a_id, match.label_a)
        match.label_b = team_names.get(match.entry_b_id, match.label_b)
        if category.discipline is not Discipline.TEAM:
            write_players(match, get_match_state(match), player_ids)


def unpublish_draws(category: Category, actor: User) -> Sequence[Draw]:
    """Return the draws to a draft. Automatic walkovers are cleared; any other result is a 409."""
    lock_event(category.event_id)
    draws = list_draws(category.id)
    if not any(draw.published_at for draw in draws):
        return draws

    clear_automatic_walkovers(category)
    set_publication_time(category, draws, None)
    recompute_draws(draws)

    record_audit(category.event_id, actor, AuditAction.DRAW_UNPUBLISHED, category_id=category.id)
    return draws


def clear_automatic_walkovers(category: Category) -> None:
    withdrawn_entry_ids = load_withdrawn_entry_ids(category.id)
    statement = select(Match).where(
        Match.category_id == category.id, Match.tie_id.is_(None), Match.status != MatchStatus.SCHEDULED
    )
    for match in db.session.scalars(statement.order_by(Match.activity_at.desc())).all():
        if has_started(get_match_state(match), withdrawn_entry_ids):
            raise build_started_match_error(match.id)
        store_result(match, MatchResult())


def set_publication_time(category: Category, draws: Sequence[Draw], published_at: datetime | None) -> None:
    for draw in draws:
        draw.published_at = published_at
    db.session.execute(update(Match).where(Match.category_id == category.id).values(is_published=bool(published_at)))


def is_draft_outdated(category_id: UUID) -> bool:
    """Return whether the approved entries, or their seeds, differ from those in the slots."""
    drawn_entries = (
        select(DrawSlot.entry_id, DrawSlot.seed)
        .join(Draw, Draw.id == DrawSlot.draw_id)
        .where(Draw.category_id == category_id, DrawSlot.entry_id.is_not(None))
    )
    approved_entries = select(Entry.id, Entry.seed).where(
        Entry.category_id == category_id, Entry.status == EntryStatus.APPROVED
    )
    return set(map(tuple, db.session.execute(drawn_entries))) != set(map(tuple, db.session.execute(approved_entries)))
