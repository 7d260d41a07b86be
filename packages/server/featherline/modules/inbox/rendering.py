from typing import Any

from sqlalchemy import Row, func, select

from featherline.core.date_formats import format_local_time
from featherline.modules.clubs.models import Club
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.events.models import Category, Event
from featherline.modules.inbox.schemas import NotificationResponse
from featherline.modules.inbox.templates import MESSAGE_TEMPLATES
from featherline.modules.matches.models import Match
from featherline.modules.notifications.models import Notification, NotificationKind
from featherline.modules.play_sessions.models import PlaySession
from featherline.modules.players.models import Player

NotificationRow = Row[*tuple[Any, ...]]

ENTRY_STATUSES_BY_KIND = {
    NotificationKind.ENTRY_REJECTED: EntryStatus.REJECTED,
    NotificationKind.ENTRY_WITHDRAWN: EntryStatus.WITHDRAWN,
}

SELECT_NOTIFICATION_ROWS = (
    select(
        Notification.id,
        Notification.kind,
        Notification.created_at,
        Notification.read_at,
        Notification.actor_player_id,
        Notification.entry_id,
        Notification.match_id,
        Notification.club_id,
        Event.id.label("event_id"),
        Category.id.label("category_id"),
        PlaySession.id.label("session_id"),
        Player.name.label("actor_name"),
        Event.name.label("event_name"),
        Event.time_zone,
        Category.name.label("category_name"),
        Entry.status.label("entry_status"),
        Entry.status_reason,
        Match.court,
        Match.scheduled_at,
        PlaySession.title.label("session_title"),
        Club.name.label("club_name"),
    )
    .select_from(Notification)
    .outerjoin(Player, Player.id == Notification.actor_player_id)
    .outerjoin(Entry, Entry.id == Notification.entry_id)
    .outerjoin(Match, Match.id == Notification.match_id)
    .outerjoin(Club, Club.id == Notification.club_id)
    .outerjoin(Event, Event.id == func.coalesce(Notification.event_id, Entry.event_id, Match.event_id))
    .outerjoin(Category, Category.id == func.coalesce(Entry.category_id, Match.category_id))
    .outerjoin(PlaySession, PlaySession.id == func.coalesce(Notification.session_id, Match.session_id))
)


def render_notification(row: NotificationRow) -> NotificationResponse:
    """Render a row of `SELECT_NOTIFICATION_ROWS`."""
    template = MESSAGE_TEMPLATES[row.kind]
    values = build_template_values(row)
    return NotificationResponse(
        **row._asdict(), title=template.title.format_map(values), body=template.body.format_map(values).strip()
    )


def build_template_values(row: NotificationRow) -> dict[str, str]:
    """Every subject id is optional, so each placeholder has a generic default."""
    event_name = row.event_name or "the tournament"
    return {
        "actor": row.actor_name or "A player",
        "event": event_name,
        "entry": f"{row.category_name} at {event_name}" if row.category_name else event_name,
        "reason": format_status_reason(row),
        "court": row.court or "your court",
        "match_schedule": format_match_schedule(row),
        "session": row.session_title or "Your session",
        "club": row.club_name or "the club",
    }


def format_status_reason(row: NotificationRow) -> str:
    """`status_reason` explains the entry's current status, so a later decision's reason is left out."""
    is_current = row.entry_status is ENTRY_STATUSES_BY_KIND.get(row.kind)
    return f"Reason: {row.status_reason}" if row.status_reason and is_current else ""


def format_match_schedule(row: NotificationRow) -> str:
    if row.scheduled_at is None:
        return "the new time is still to be confirmed"
    time_text = f"now {format_local_time(row.scheduled_at, row.time_zone)}"
    return f"{time_text}, {row.court}" if row.court else time_text
