from uuid import UUID

from sqlalchemy import select, true, union

from featherline.core.database import db
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import paginate_matches
from featherline.modules.matches.records import select_player_record
from featherline.modules.matches.schemas import MatchPage
from featherline.modules.play_sessions.models import Attendance
from featherline.modules.players.models import Player
from featherline.modules.session_matches.schemas import SessionSummaryPage, SessionSummaryRow
from featherline.rules.scoring import MatchStatus


def list_matches(session_id: UUID, query: PageQuery) -> MatchPage:
    statement = select(Match.id).where(Match.session_id == session_id)
    return paginate_matches(statement.order_by(Match.created_at.desc(), Match.id.desc()), query)


def list_occupied_courts(session_id: UUID) -> set[str]:
    statement = select(Match.court).where(Match.session_id == session_id, Match.status == MatchStatus.LIVE)
    return {court for court in db.session.scalars(statement) if court}


def list_summary_rows(session_id: UUID, query: PageQuery) -> SessionSummaryPage:
    """List every attendee, and every player who has left since a match; most wins first."""
    is_session_match = Match.session_id == session_id
    record = select_player_record(is_session_match)
    attendee_ids = select(Attendance.player_id).where(Attendance.session_id == session_id, ~Attendance.is_waitlisted)
    participant_ids = select(MatchPlayer.player_id).join(Match).where(is_session_match)
    statement = (
        select(Player, record)
        .join_from(Player, record, true())
        .where(Player.id.in_(union(attendee_ids, participant_ids)))
        .order_by(record.c.won.desc(), record.c.played.desc(), Player.name, Player.id)
    )

    rows, next_cursor = paginate_rows(statement, query)
    items = [SessionSummaryRow(player=row.Player, played=row.played, won=row.won) for row in rows]
    return SessionSummaryPage(items=items, next_cursor=next_cursor)
