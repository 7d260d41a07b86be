"""Maintains `Club.win_count`, so that ranking the clubs does not read the year's matches.

A write that may change a club's count inserts a `WinCountInvalidation`. The next read, or the periodic task,
recounts only those clubs.
"""

from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, Select, delete, event, func, insert, inspect, select, union, update

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.clubs.models import Club, WinCountInvalidation
from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.records import select_player_record
from featherline.modules.matches.service import match_status_changed
from featherline.modules.players.models import Player


def build_year_filter(year: int) -> ColumnElement[bool]:
    """Select the matches of the calendar `year` (UTC)."""
    start_at, end_at = datetime(year, 1, 1, tzinfo=UTC), datetime(year + 1, 1, 1, tzinfo=UTC)
    return (MatchPlayer.activity_at >= start_at) & (MatchPlayer.activity_at < end_at)


def select_participant_club_ids(match_filter: ColumnElement[bool]) -> Select[UUID | None]:
    players = select(User.club_id).join(User.player).join(MatchPlayer, MatchPlayer.player_id == Player.id)
    return players.join(Match).where(match_filter, User.club_id.is_not(None)).distinct()


@match_status_changed.connect
def invalidate_match_win_counts(match: Match) -> None:
    """Also call it before deleting a completed match, and before and after changing its players."""
    club_ids = db.session.scalars(select_participant_club_ids(Match.id == match.id))
    db.session.add_all([WinCountInvalidation(club_id=club_id) for club_id in club_ids])


@event.listens_for(Event, "after_update")
def invalidate_event_win_counts(_mapper: object, connection: Connection, updated_event: Event) -> None:
    """`status` and `is_public` decide whether the event's matches count."""
    attributes = inspect(updated_event).attrs
    if attributes.status.history.has_changes() or attributes.is_public.history.has_changes():
        for club_id in connection.scalars(select_participant_club_ids(Match.event_id == updated_event.id)).all():
            connection.execute(insert(WinCountInvalidation).values(club_id=club_id))


def refresh_stale_win_counts() -> None:
    outdated_ids = select(Club.id).where(Club.win_count_year < get_current_time().year)
    if club_ids := db.session.scalars(union(select(WinCountInvalidation.club_id), outdated_ids)).all():
        recount_wins(club_ids)


def recount_wins(club_ids: Collection[UUID]) -> None:
    # The recount starts after the lock and the delete, so it sees every write whose invalidation it removed.
    db.session.execute(select(Club.id).where(Club.id.in_(club_ids)).order_by(Club.id).with_for_update(key_share=True))
    db.session.execute(delete(WinCountInvalidation).where(WinCountInvalidation.club_id.in_(club_ids)))

    year = get_current_time().year
    record = select_player_record(build_year_filter(year))
    win_count = (
        select(func.coalesce(func.sum(record.c.won), 0))
        .join_from(User, User.player)
        .join(record, record.c.won > 0)
        .where(User.club_id == Club.id)
        .scalar_subquery()
    )
    db.session.execute(update(Club).where(Club.id.in_(club_ids)).values(win_count=win_count, win_count_year=year))
