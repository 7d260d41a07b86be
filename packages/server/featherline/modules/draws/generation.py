"""Generates and deletes a category's draft draws."""

import secrets
from collections.abc import Sequence
from itertools import count
from math import ceil
from uuid import uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import selectinload

from featherline.core.database import db
from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.core.schemas import MAX_INTEGER
from featherline.core.search import normalize_search_text
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from featherline.modules.draws.models import Draw, DrawSlot, DrawType
from featherline.modules.draws.recomputation import recompute_draws
from featherline.modules.draws.schemas import GenerateDrawsRequest
from featherline.modules.draws.state import list_draws, require_unpublished_category
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Category, CategoryFormat
from featherline.rules.allocation import Entrant
from featherline.rules.disciplines import Discipline
from featherline.rules.groups import MAX_GROUP_SIZE, MIN_GROUP_SIZE, draw_groups, suggest_group_count
from featherline.rules.knockout import arrange_qualifiers, draw_knockout
from featherline.rules.round_names import format_group_name


def generate_draws(category: Category, actor: User, options: GenerateDrawsRequest) -> list[Draw]:
    """Draw the approved entries, replacing any earlier draft."""
    lock_event(category.event_id)
    delete_draft_rows(category)
    entries = load_approved_entries(category)
    require_drawable_category(category, len(entries))
    assign_default_team_names(category, entries)

    random_seed = secrets.randbelow(MAX_INTEGER) if options.random_seed is None else options.random_seed
    draws = build_draws(category.format, [build_entrant(entry) for entry in entries], options, random_seed)
    for position, draw in enumerate(draws, start=1):
        draw.event_id, draw.category_id = category.event_id, category.id
        draw.position, draw.random_seed = position, random_seed
    db.session.add_all(draws)
    db.session.flush()
    recompute_draws(draws)

    record_audit(
        category.event_id,
        actor,
        AuditAction.DRAW_GENERATED,
        category_id=category.id,
        details={"entryCount": len(entries), "randomSeed": random_seed},
    )
    return draws


def delete_draws(category: Category, actor: User) -> None:
    lock_event(category.event_id)
    if list_draws(category.id):
        delete_draft_rows(category)
        record_audit(category.event_id, actor, AuditAction.DRAW_DELETED, category_id=category.id)


def delete_draft_rows(category: Category) -> None:
    require_unpublished_category(category.id, "This draw is published. Unpublish it first.")
    db.session.execute(delete(Draw).where(Draw.category_id == category.id))


def load_approved_entries(category: Category) -> Sequence[Entry]:
    statement = select(Entry).where(Entry.category_id == category.id, Entry.status == EntryStatus.APPROVED)
    return db.session.scalars(statement.order_by(Entry.created_at, Entry.id).options(selectinload(Entry.members))).all()


def require_drawable_category(category: Category, entry_count: int) -> None:
    if entry_count < 2:
        raise ConflictError("too_few_entries", "A draw needs at least 2 approved entries")
    if category.discipline is Discipline.TEAM and not category.rubbers:
        raise ConflictError("no_rubbers", "Choose this category’s rubbers before making its draw")


def assign_default_team_names(category: Category, entries: Sequence[Entry]) -> None:
    """A tie shows team names only, so every team in a draw needs one."""
    used_names = {entry.team_name for entry in entries}
    free_names = (name for number in count(1) if (name := f"Team {number}") not in used_names)
    for entry in entries:
        if category.discipline is Discipline.TEAM and not entry.team_name:
            entry.team_name = next(free_names)


def build_entrant(entry: Entry) -> Entrant:
    club_names = (member.form_data.get("club") or member.player.club_name for member in entry.members)
    clubs = {normalize_search_text(str(club_name)) for club_name in club_names if club_name}
    return Entrant(entry.id, entry.seed, frozenset(clubs - {""}))


def build_draws(
    category_format: CategoryFormat, entrants: Sequence[Entrant], options: GenerateDrawsRequest, random_seed: int
) -> list[Draw]:
    if category_format is CategoryFormat.KNOCKOUT:
        return [build_knockout("Main draw", build_entry_slots(draw_knockout(entrants, random_seed)), options)]

    has_knockout = category_format is CategoryFormat.GROUPS_KNOCKOUT
    group_count = options.group_count or suggest_group_count(len(entrants), has_knockout=has_knockout)
    validate_group_count(group_count, len(entrants))
    groups = [
        Draw(
            id=uuid4(),
            name=format_group_name(group_index),
            draw_type=DrawType.GROUP,
            qualifier_count=options.qualifiers_per_group if has_knockout else 0,
            slots=build_entry_slots(members),
        )
        for group_index, members in enumerate(draw_groups(entrants, group_count, random_seed))
    ]
    if not has_knockout:
        return groups
    return [*groups, build_knockout("Knockout", build_qualifier_slots(groups, options.qualifiers_per_group), options)]


def validate_group_count(group_count: int, entry_count: int) -> None:
    min_count, max_count = ceil(entry_count / MAX_GROUP_SIZE), entry_count // MIN_GROUP_SIZE
    if group_count > max_count:
        message = f"A group needs at least {MIN_GROUP_SIZE} entries, so choose no more than {max_count}"
        raise InvalidFieldsError({"groupCount": message})
    if group_count < min_count:
        message = f"A group holds up to {MAX_GROUP_SIZE} entries, so choose at least {min_count}"
        raise InvalidFieldsError({"groupCount": message})


def build_knockout(name: str, slots: list[DrawSlot], options: GenerateDrawsRequest) -> Draw:
    has_two_semi_finals = sum(not slot.is_bye for slot in slots) >= 4
    has_third_place_match = options.has_third_place_match and has_two_semi_finals
    return Draw(name=name, draw_type=DrawType.KNOCKOUT, has_third_place_match=has_third_place_match, slots=slots)


def build_entry_slots(entrants: Sequence[Entrant | None]) -> list[DrawSlot]:
    return [
        DrawSlot(position=position, entry_id=entrant and entrant.entry_id, seed=entrant and entrant.seed)
        for position, entrant in enumerate(entrants, start=1)
    ]


def build_qualifier_slots(groups: Sequence[Draw], qualifier_count: int) -> list[DrawSlot]:
    if len(groups) * qualifier_count < 2:
        raise InvalidFieldsError({"qualifiersPerGroup": "With one group, the top 2 must go through to the final"})
    return [
        DrawSlot(
            position=position,
            source_draw_id=qualifier and groups[qualifier.group_index].id,
            source_rank=qualifier and qualifier.rank,
        )
        for position, qualifier in enumerate(arrange_qualifiers(len(groups), qualifier_count), start=1)
    ]
