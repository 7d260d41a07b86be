from uuid import UUID

from sqlalchemy import select

from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.accounts.models import User
from featherline.modules.play_sessions.permissions import build_blocked_filter
from featherline.modules.session_reports.models import SessionReport
from featherline.modules.session_reports.schemas import SessionReportPage


def list_reports(session_id: UUID, user: User | None, query: PageQuery) -> SessionReportPage:
    statement = (
        select(SessionReport)
        .where(SessionReport.session_id == session_id, ~build_blocked_filter(SessionReport.author_id, user))
        .order_by(SessionReport.created_at.desc(), SessionReport.id.desc())
    )
    rows, next_cursor = paginate_rows(statement, query)
    return SessionReportPage(items=[row.SessionReport for row in rows], next_cursor=next_cursor)
