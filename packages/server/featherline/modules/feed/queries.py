from typing import Any
from uuid import UUID

from sqlalchemy import Row

from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.feed.schemas import FeedItemResponse, FeedPage, FeedReason
from featherline.modules.feed.statement import get_section, select_feed_rows
from featherline.modules.matches.queries import load_matches
from featherline.modules.matches.schemas import MatchResponse


def list_feed_items(user_id: UUID, query: PageQuery) -> FeedPage:
    rows, next_cursor = paginate_rows(select_feed_rows(user_id), query)
    rows_by_match_id = {row.match_id: row for row in rows}
    items = [build_feed_item(match, rows_by_match_id[match.id]) for match in load_matches(list(rows_by_match_id))]
    return FeedPage(items=items, next_cursor=next_cursor)


def build_feed_item(match: MatchResponse, row: Row[*tuple[Any, ...]]) -> FeedItemResponse:
    return FeedItemResponse(
        id=match.id,
        match_id=match.id,
        reason=FeedReason.FOLLOWED_PLAYER if row.has_followed_player else FeedReason.FOLLOWED_EVENT,
        section=get_section(row.sort_key),
        created_at=row.created_at,
        match=match,
    )
