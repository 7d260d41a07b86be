from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, func, literal, select, true
from sqlalchemy.orm import aliased

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.errors import NotFoundError
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.core.search import build_search_filter
from featherline.modules.accounts.models import User
from featherline.modules.clubs.models import IS_APPLICATION_PENDING, Club, ClubAdmin, ClubApplication
from featherline.modules.clubs.schemas import (
    ClubApplicationPage,
    ClubApplicationResponse,
    ClubListQuery,
    ClubMemberPage,
    ClubMemberResponse,
    ClubMembership,
    ClubPage,
    ClubRankingPage,
    ClubRankingRow,
    ClubResponse,
    ClubSummary,
)
from featherline.modules.clubs.win_counts import build_year_filter
from featherline.modules.matches.records import select_player_record
from featherline.modules.players.models import Player

RankedClub = aliased(Club)
CLUB_RANKS = select(
    RankedClub.id,
    func.rank().over(order_by=RankedClub.win_count.desc()).label("rank"),
    func.count().over().label("club_count"),
).subquery("club_ranks")


def select_membership(user: User | None) -> ColumnElement[str]:
    if user is None:
        return literal(ClubMembership.NONE.value)

    is_admin = exists().where(ClubAdmin.club_id == Club.id, ClubAdmin.user_id == user.id)
    has_applied = exists().where(ClubApplication.club_id == Club.id, ClubApplication.user_id == user.id)
    return case(
        (is_admin, ClubMembership.ADMIN.value),
        (Club.id == user.club_id, ClubMembership.MEMBER.value),
        (has_applied.where(IS_APPLICATION_PENDING), ClubMembership.PENDING.value),
        else_=ClubMembership.NONE.value,
    )


def select_club_summaries(user: User | None) -> Select[*tuple[Any, ...]]:
    admin_ids = select(ClubAdmin.user_id).where(ClubAdmin.club_id == Club.id).order_by(ClubAdmin.user_id)
    return select(
        *Club.__table__.columns,
        CLUB_RANKS.c.rank,
        func.array(admin_ids.scalar_subquery()).label("admin_ids"),
        select(func.count()).where(User.club_id == Club.id).label("member_count"),
        select_membership(user).label("my_membership"),
    ).join_from(Club, CLUB_RANKS, CLUB_RANKS.c.id == Club.id)


def list_clubs(user: User | None, query: ClubListQuery) -> ClubPage:
    statement = select_club_summaries(user).order_by(Club.win_count.desc(), Club.name, Club.id)
    if query.query:
        statement = statement.where(build_search_filter(Club.search_text, query.query))

    rows, next_cursor = paginate_rows(statement, query)
    return ClubPage(items=[ClubSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


def load_club(club_id: UUID, user: User | None) -> ClubResponse:
    application_count = select(func.count()).where(ClubApplication.club_id == Club.id, IS_APPLICATION_PENDING)
    statement = select_club_summaries(user).add_columns(
        CLUB_RANKS.c.club_count, application_count.label("pending_application_count")
    )
    row = db.session.execute(statement.where(Club.id == club_id)).one_or_none()
    if row is None:
        raise NotFoundError

    club = ClubResponse.model_validate(row)
    if club.my_membership is not ClubMembership.ADMIN:
        club.pending_application_count = None
    return club


def list_members(club_id: UUID, query: PageQuery) -> ClubMemberPage:
    statement = (
        select(Player, exists().where(ClubAdmin.user_id == User.id).label("is_admin"), User.club_joined_at)
        .join_from(User, User.player)
        .where(User.club_id == club_id)
        .order_by(Player.name, Player.id)
    )
    rows, next_cursor = paginate_rows(statement, query)
    members = [
        ClubMemberResponse(user_id=player.user_id, player=player, is_admin=is_admin, joined_at=joined_at)
        for player, is_admin, joined_at in rows
    ]
    return ClubMemberPage(items=members, next_cursor=next_cursor)


def list_ranking(club_id: UUID, query: PageQuery) -> ClubRankingPage:
    record = select_player_record(build_year_filter(get_current_time().year))
    ranking = (
        select(Player.id, record, func.rank().over(order_by=record.c.won.desc()).label("rank"))
        .join_from(User, User.player)
        .join(record, true())
        .where(User.club_id == club_id)
        .subquery("ranking")
    )
    statement = (
        select(Player, ranking.c.rank, ranking.c.played, ranking.c.won)
        .join(ranking, ranking.c.id == Player.id)
        .order_by(ranking.c.rank, Player.name, Player.id)
    )
    rows, next_cursor = paginate_rows(statement, query)
    items = [ClubRankingRow(player=player, rank=rank, played=played, won=won) for player, rank, played, won in rows]
    return ClubRankingPage(items=items, next_cursor=next_cursor)


def list_pending_applications(club_id: UUID, query: PageQuery) -> ClubApplicationPage:
    statement = select(ClubApplication).where(ClubApplication.club_id == club_id, IS_APPLICATION_PENDING)
    rows, next_cursor = paginate_rows(statement.order_by(ClubApplication.created_at, ClubApplication.id), query)
    applications = [ClubApplicationResponse.model_validate(row[0]) for row in rows]
    return ClubApplicationPage(items=applications, next_cursor=next_cursor)
