"""Makes a draw's rows equal to what the rules compute from its slots and results.

Every change to a slot, a result or an entry's status ends here. The caller holds the event's lock.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, select

from featherline.core.database import db, get_or_404
from featherline.core.errors import ConflictError
from featherline.modules.draws.match_rows import MatchChange, build_key_filter, write_matches
from featherline.modules.draws.models import Draw, DrawSlot, DrawType
from featherline.modules.draws.schemas import StartedMatchDetails
from featherline.modules.draws.state import load_groups, load_stored_draws
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import load_match
from featherline.rules.advancement import (
    DrawState,
    MatchKey,
    PlannedMatch,
    find_blocking_match,
    plan_group,
    plan_knockout,
)
from featherline.rules.knockout import compute_round_count
from featherline.rules.standings import list_qualified_entry_ids


def recompute_draws(draws: Collection[Draw]) -> None:
    """Recompute one category's `draws` and the knockout that they feed. A started match changing sides is a 409."""
    groups = [draw for draw in draws if draw.draw_type is DrawType.GROUP]
    knockout_ids = {draw.id for draw in draws if draw.draw_type is not DrawType.GROUP}
    for group, plan in recompute_matches(groups).items():
        is_complete = all(planned.state.status.is_complete for planned in plan.values())
        knockout_ids |= update_qualifier_slots(group, is_complete=is_complete)

    recompute_matches([get_or_404(Draw, knockout_id) for knockout_id in knockout_ids])


def recompute_matches(draws: Sequence[Draw]) -> dict[Draw, dict[MatchKey, PlannedMatch]]:
    plans, changes = {}, []
    for draw, (state, labels) in load_stored_draws(draws).items():
        plans[draw] = plan = plan_matches(draw, state)
        if obsolete_keys := state.matches.keys() - plan.keys():
            db.session.execute(delete(Match).where(build_key_filter([draw], obsolete_keys)))

        changes += [
            MatchChange(draw, key, planned, compute_round_count(len(state.slots)))
            for key, planned in plan.items()
            if planned.state != state.matches.get(key) or (planned.side_a.label, planned.side_b.label) != labels[key]
        ]
    if changes:
        write_matches(changes)
    return plans


def plan_matches(draw: Draw, state: DrawState) -> dict[MatchKey, PlannedMatch]:
    if draw.draw_type is DrawType.GROUP:
        plan = plan_group(state)
    else:
        plan = plan_knockout(state, has_third_place_match=draw.has_third_place_match)

    if blocking_key := find_blocking_match(state, plan):
        match_id = db.session.scalars(select(Match.id).where(build_key_filter([draw], [blocking_key]))).one()
        raise build_started_match_error(match_id)
    return plan


def update_qualifier_slots(group_draw: Draw, *, is_complete: bool) -> set[UUID]:
    """Fill or empty the slots that `group_draw` feeds, and return the ids of the draws that changed."""
    if not group_draw.qualifier_count:
        return set()
    ranked_entry_ids = list_qualified_entry_ids(load_groups([group_draw])[group_draw.id]) if is_complete else []
    entry_ids_by_rank: dict[int | None, UUID] = dict(enumerate(ranked_entry_ids, start=1))
    seeds_by_entry_id = {slot.entry_id: slot.seed for slot in group_draw.slots}

    changed_draw_ids = set()
    for slot in db.session.scalars(select(DrawSlot).where(DrawSlot.source_draw_id == group_draw.id)):
        entry_id = entry_ids_by_rank.get(slot.source_rank)
        if entry_id != slot.entry_id:
            slot.entry_id, slot.seed = entry_id, seeds_by_entry_id.get(entry_id)
            changed_draw_ids.add(slot.draw_id)
    return changed_draw_ids


def build_started_match_error(match_id: UUID) -> ConflictError:
    match = load_match(match_id)
    name_a, name_b = (
        " / ".join(player.name for player in players) or label
        for players, label in ((match.side_a, match.label_a), (match.side_b, match.label_b))
    )
    message = f"{name_a} v {name_b} ({match.round}) has already started. Clear its result first."
    return ConflictError("match_started", message, details=StartedMatchDetails(match=match))
