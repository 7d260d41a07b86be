from collections.abc import Sequence
from uuid import UUID

from featherline.core.database import db
from featherline.core.errors import ConflictError
from featherline.modules.event_management.schemas import MAX_CATEGORY_COUNT, CreateCategoryRequest
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Category
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import ScoringFormat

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
