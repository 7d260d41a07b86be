from uuid import UUID

from sqlalchemy import Select, func, select

from featherline.core.database import db
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.draws.models import IS_DRAW_PUBLISHED, Draw
from featherline.modules.draws.publication import is_draft_outdated
from featherline.modules.draws.responses import load_draw_responses
from featherline.modules.draws.schemas import DrawPage, ManagedDrawPage
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.events.models import Category, CategoryFormat
from featherline.rules.groups import suggest_group_count
from featherline.rules.knockout import suggest_seed_count


def select_draw_ids(category_id: UUID) -> Select[UUID]:
    return select(Draw.id).where(Draw.category_id == category_id).order_by(Draw.position, Draw.id)


def paginate_draws(id_statement: Select[UUID], query: PageQuery) -> DrawPage:
    rows, next_cursor = paginate_rows(id_statement, query)
    return DrawPage(items=load_draw_responses([row[0] for row in rows]), next_cursor=next_cursor)


def list_published_draws(category_id: UUID, query: PageQuery) -> DrawPage:
    return paginate_draws(select_draw_ids(category_id).where(IS_DRAW_PUBLISHED), query)


def list_managed_draws(category: Category, query: PageQuery | None = None) -> ManagedDrawPage:
    """Include drafts. Without `query`, as in the response to a write, return all of the category's draws."""
    draw_ids = select_draw_ids(category.id)
    if query:
        page = paginate_draws(draw_ids, query)
    else:
        page = DrawPage(items=load_draw_responses(db.session.scalars(draw_ids).all()))

    draw = db.session.scalar(select(Draw).where(Draw.category_id == category.id).limit(1))
    entry_count = db.session.scalars(
        select(func.count()).where(Entry.category_id == category.id, Entry.status == EntryStatus.APPROVED)
    ).one()
    has_knockout = category.format is not CategoryFormat.GROUPS

    return ManagedDrawPage(
        **dict(page),
        is_published=bool(draw and draw.published_at),
        is_outdated=bool(draw and not draw.published_at and is_draft_outdated(category.id)),
        random_seed=draw.random_seed if draw else None,
        approved_entry_count=entry_count,
        suggested_seed_count=suggest_seed_count(entry_count),
        suggested_group_count=suggest_group_count(entry_count, has_knockout=has_knockout),
    )
