from uuid import UUID

from sqlalchemy import Select, select

from featherline.core.database import db
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.event_listing.queries import SELECT_EVENT_SUMMARIES, build_event_summary
from featherline.modules.event_listing.schemas import EventPage
from featherline.modules.events.models import Event, EventStatus
from featherline.modules.follows.models import EventFollow, Follow, PlayerFollow
from featherline.modules.follows.schemas import FollowedIdsResponse, FollowedPlayerPage
from featherline.modules.players.models import Player


def select_followed_ids(model: type[Follow], user_id: UUID) -> Select[UUID]:
    return select(model.target_id).where(model.user_id == user_id)


def load_followed_ids(user_id: UUID) -> FollowedIdsResponse:
    return FollowedIdsResponse(
        player_ids=db.session.scalars(select_followed_ids(PlayerFollow, user_id)).all(),
        event_ids=db.session.scalars(select_followed_ids(EventFollow, user_id)).all(),
    )


def list_followed_players(user_id: UUID, query: PageQuery) -> FollowedPlayerPage:
    statement = (
        select(Player)
        .join(PlayerFollow)
        .where(PlayerFollow.user_id == user_id)
        .order_by(PlayerFollow.created_at.desc(), PlayerFollow.target_id.desc())
    )
    rows, next_cursor = paginate_rows(statement, query)
    return FollowedPlayerPage(items=[row[0] for row in rows], next_cursor=next_cursor)


def list_followed_events(user_id: UUID, query: PageQuery) -> EventPage:
    statement = (
        SELECT_EVENT_SUMMARIES.join_from(Event, EventFollow)
        .where(EventFollow.user_id == user_id, Event.status != EventStatus.DRAFT)
        .order_by(Event.sort_key, Event.id)
    )
    rows, next_cursor = paginate_rows(statement, query)
    return EventPage(items=[build_event_summary(*row) for row in rows], next_cursor=next_cursor)
