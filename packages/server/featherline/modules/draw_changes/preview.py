"""Shows what a change would do by applying it and rolling it back, so a preview cannot differ from the change."""

from collections.abc import Callable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Row, select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.draw_changes.notifications import load_match_snapshots
from featherline.modules.draw_changes.schemas import DrawChangePreview, DrawMatchChange
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Category
from featherline.modules.matches.queries import load_matches
from featherline.modules.notifications.models import Notification, NotificationKind
from featherline.modules.players.models import Player
from featherline.modules.players.schemas import PlayerSummary


def preview_change(category: Category, apply_change: Callable[[], object]) -> DrawChangePreview:
    """Roll back the whole transaction, which also discards its socket events and emails."""
    event = lock_event(category.event_id)
    locked_at = get_current_time()
    old_snapshots = load_match_snapshots(category.id)
    apply_change()

    new_snapshots = load_match_snapshots(category.id)
    match_ids = [key for key in new_snapshots | old_snapshots if old_snapshots.get(key) != new_snapshots.get(key)]
    new_matches = {match.id: match for match in load_matches(match_ids)}
    notifications = list_notifications_since(event.id, locked_at)
    notified_players = {player.id: PlayerSummary.model_validate(player) for player, _ in notifications}
    db.session.rollback()

    old_matches = {match.id: match for match in load_matches(match_ids)}
    return DrawChangePreview(
        match_changes=[DrawMatchChange(before=old_matches.get(key), after=new_matches.get(key)) for key in match_ids],
        notified_players=list(notified_players.values()),
        requires_acceptance=any(kind is NotificationKind.INVITE_RECEIVED for _, kind in notifications),
    )


def list_notifications_since(event_id: UUID, start_time: datetime) -> Sequence[Row[Player, NotificationKind]]:
    statement = (
        select(Player, Notification.kind)
        .join(Notification, Notification.user_id == Player.user_id)
        .where(Notification.event_id == event_id, Notification.created_at >= start_time)
        .order_by(Player.name)
    )
    return db.session.execute(statement).all()
