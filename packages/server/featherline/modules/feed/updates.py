from sqlalchemy import and_, bindparam, select, union

from featherline.core.database import db
from featherline.core.realtime import emit_after_commit
from featherline.modules.feed.schemas import FeedItemUpdate
from featherline.modules.follows.models import EventFollow, PlayerFollow
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_MATCH_LISTED
from featherline.modules.matches.service import match_status_changed

IS_CHANGED_MATCH = and_(Match.id == bindparam("match_id"), IS_MATCH_LISTED)

SELECT_FOLLOWER_IDS = union(
    select(PlayerFollow.user_id)
    .join(MatchPlayer, MatchPlayer.player_id == PlayerFollow.target_id)
    .join(Match)
    .where(IS_CHANGED_MATCH),
    select(EventFollow.user_id).join(Match, Match.event_id == EventFollow.target_id).where(IS_CHANGED_MATCH),
)


@match_status_changed.connect
def emit_feed_item(match: Match) -> None:
    follower_ids = db.session.scalars(SELECT_FOLLOWER_IDS, {"match_id": match.id})
    update = FeedItemUpdate(match_id=match.id, status=match.status)
    emit_after_commit(update, (f"user:{user_id}" for user_id in follower_ids))
