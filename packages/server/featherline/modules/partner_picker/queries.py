from uuid import UUID

from sqlalchemy import CTE, ColumnElement, and_, exists, func, select, union_all
from sqlalchemy.orm import aliased

from featherline.core.pagination import paginate_rows
from featherline.core.search import build_search_filter
from featherline.modules.accounts.models import User, UserBlock
from featherline.modules.entries.models import EntryMember
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_MATCH_COUNTED
from featherline.modules.partner_picker.schemas import PartnerCandidate, PartnerCandidatePage, PartnerCandidatesQuery
from featherline.modules.players.models import Player
from featherline.modules.players.schemas import PlayerSummary

RECENT_PARTNER_COUNT = 5


def list_partner_candidates(category_id: UUID, user: User, query: PartnerCandidatesQuery) -> PartnerCandidatePage:
    """List recent partners and then clubmates or, given `query.query`, every matching account holder."""
    partners = select_recent_partners(user)
    is_entered = exists().where(
        EntryMember.category_id == category_id, EntryMember.player_id == Player.id, EntryMember.is_active
    )
    is_candidate = (
        build_search_filter(Player.search_text, query.query) if query.query else build_suggestion_filter(user, partners)
    )
    sort_rank = func.coalesce(partners.c.recency_rank, RECENT_PARTNER_COUNT + 1)
    statement = (
        select(Player, sort_rank, func.coalesce(partners.c.match_count, 0), is_entered)
        .outerjoin(partners, partners.c.player_id == Player.id)
        .where(is_candidate, build_invitable_filter(user))
        .order_by(sort_rank, Player.search_text, Player.id)
    )

    rows, next_cursor = paginate_rows(statement, query)
    items = [
        PartnerCandidate(player=PlayerSummary.model_validate(player), match_count=match_count, is_entered=has_entry)
        for player, _, match_count, has_entry in rows
    ]
    return PartnerCandidatePage(items=items, next_cursor=next_cursor)


def select_recent_partners(user: User) -> CTE:
    partner = aliased(MatchPlayer)
    recency_rank = func.row_number().over(order_by=(func.max(Match.activity_at).desc(), partner.player_id))
    return (
        select(partner.player_id, func.count().label("match_count"), recency_rank.label("recency_rank"))
        .join_from(MatchPlayer, Match)
        .join(partner, and_(partner.match_id == Match.id, partner.side == MatchPlayer.side))
        .join(Player, Player.id == partner.player_id)
        .where(MatchPlayer.player_id == user.player_id, build_invitable_filter(user), IS_MATCH_COUNTED)
        .group_by(partner.player_id)
        .order_by("recency_rank")
        .limit(RECENT_PARTNER_COUNT)
        .cte()
    )


def build_suggestion_filter(user: User, partners: CTE) -> ColumnElement[bool]:
    partner_ids = select(partners.c.player_id)
    if user.club_id is None:
        return Player.id.in_(partner_ids)
    clubmate_ids = select(Player.id).join(User, User.id == Player.user_id).where(User.club_id == user.club_id)
    return Player.id.in_(union_all(partner_ids, clubmate_ids))


def build_invitable_filter(user: User) -> ColumnElement[bool]:
    """Match other named account holders, unless either user has blocked the other."""
    return and_(
        Player.is_searchable,
        Player.user_id != user.id,
        Player.user_id.not_in(select(UserBlock.blocker_id).where(UserBlock.blocked_id == user.id)),
        Player.user_id.not_in(select(UserBlock.blocked_id).where(UserBlock.blocker_id == user.id)),
    )
