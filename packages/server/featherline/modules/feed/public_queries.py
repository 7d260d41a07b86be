from sqlalchemy import func, select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.pagination import PageQuery
from featherline.modules.events.models import Event, EventStatus
from featherline.modules.feed.schemas import LiveMatchPage
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import IS_MATCH_COUNTED, IS_MATCH_LISTED, paginate_matches
from featherline.modules.matches.schemas import MatchPage
from featherline.rules.scoring import MatchStatus

NEWEST_FIRST = (Match.activity_at.desc(), Match.id.desc())

# A match that nobody completed before its event finished is no longer in play.
SELECT_LIVE_MATCH_IDS = (
    select(Match.id)
    .join(Match.event)
    .where(Match.status == MatchStatus.LIVE, IS_MATCH_LISTED, Event.status != EventStatus.FINISHED)
)


def list_live_matches(query: PageQuery) -> LiveMatchPage:
    page = paginate_matches(SELECT_LIVE_MATCH_IDS.order_by(*NEWEST_FIRST), query)
    total_count = db.session.scalar(select(func.count()).select_from(SELECT_LIVE_MATCH_IDS.subquery()))
    return LiveMatchPage(**dict(page), total_count=total_count)


def list_recent_results(query: PageQuery) -> MatchPage:
    # The time bound starts the index scan below the matches that are scheduled for later.
    statement = select(Match.id).where(
        Match.activity_at <= get_current_time(), Match.event_id.is_not(None), IS_MATCH_COUNTED
    )
    return paginate_matches(statement.order_by(*NEWEST_FIRST), query)
