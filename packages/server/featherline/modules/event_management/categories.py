from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import exists, select, update

from featherline.core.database import db
from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.modules.draws.models import Draw
from featherline.modules.entries.checks import count_active_entries
from featherline.modules.entries.models import Entry
from featherline.modules.entry_management.guards import lock_category, require_unpublished_draw
from featherline.modules.event_management.schemas import CreateCategoryRequest, UpdateCategoryRequest
from featherline.modules.events.limits import MAX_CATEGORY_COUNT
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Category
from featherline.modules.matches.models import Match
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus, ScoringFormat

DEFAULT_RUBBERS = ("MS", "WS", "MD", "WD", "XD")


def create_category(event_id: UUID, request: CreateCategoryRequest) -> Category:
    event = lock_event(event_id)
    if len(event.categories) >= MAX_CATEGORY_COUNT:
        raise ConflictError("too_many_categories", f"An event can have at most {MAX_CATEGORY_COUNT} categories")

    category = Category(
        position=max((category.position for category in event.categories), default=0) + 1,
        name=request.name,
        discipline=request.discipline,
        max_entries=request.max_entries,
        format=request.format,
        scoring=request.scoring.to_format() if request.scoring else ScoringFormat(),
        rubbers=resolve_rubbers(request.discipline, request.rubbers),
        match_minutes=request.match_minutes,
    )
    event.categories.append(category)
    db.session.flush()
    return category


def resolve_rubbers(discipline: Discipline, rubbers: Sequence[str] | None) -> list[str]:
    return list(rubbers or DEFAULT_RUBBERS) if discipline is Discipline.TEAM else []


def update_category(category_id: UUID, request: UpdateCategoryRequest) -> Category:
    category = lock_category(category_id)
    discipline = request.discipline or category.discipline
    rubbers = resolve_rubbers(discipline, request.rubbers or category.rubbers)
    draw_structure = (discipline, request.format or category.format, rubbers)

    if draw_structure != (category.discipline, category.format, category.rubbers):
        require_no_draw(category)
    if discipline.max_player_count != category.discipline.max_player_count:
        require_no_entries(category)
    if request.max_entries and request.max_entries < (entry_count := count_active_entries(category.id)):
        raise InvalidFieldsError({"maxEntries": f"{category.name} already has {entry_count} entries"})

    changes = request.get_changes() | {"rubbers": rubbers}
    if request.scoring:
        changes["scoring"] = request.scoring.to_format()
        update_unstarted_match_scoring(category, request.scoring.to_format())
    for name, value in changes.items():
        setattr(category, name, value)
    return category


def require_no_draw(category: Category) -> None:
    if db.session.scalar(select(exists().where(Draw.category_id == category.id))):
        message = f"{category.name} has a draw, so its discipline, format and rubbers can’t change"
        raise ConflictError("category_has_draw", message)


def require_no_entries(category: Category) -> None:
    if db.session.scalar(select(exists().where(Entry.category_id == category.id))):
        message = f"{category.name} has entries, so the number of players in an entry can’t change"
        raise ConflictError("category_has_entries", message)


def update_unstarted_match_scoring(category: Category, scoring: ScoringFormat) -> None:
    statement = update(Match).where(Match.category_id == category.id, Match.status == MatchStatus.SCHEDULED)
    db.session.execute(statement.values(asdict(scoring)))


def delete_category(category_id: UUID) -> None:
    category = lock_category(category_id)
    require_unpublished_draw(category)
    if count_active_entries(category.id):
        raise ConflictError("category_has_entries", f"Move or reject the entries in {category.name} first")

    db.session.delete(category)


def reorder_categories(event_id: UUID, category_ids: list[UUID]) -> None:
    event = lock_event(event_id)
    if sorted(category_ids) != sorted(category.id for category in event.categories):
        raise ConflictError("categories_changed", "The categories have changed. Refresh and try again.")

    for category in event.categories:
        category.position = category_ids.index(category.id) + 1
