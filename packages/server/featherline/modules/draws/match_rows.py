"""Writes planned matches to their rows. The caller holds the event's lock."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, select, tuple_
from sqlalchemy.orm import selectinload

from featherline.core.database import db
from featherline.modules.draws.models import Draw, DrawType
from featherline.modules.draws.state import get_match_state
from featherline.modules.draws.ties import store_result
from featherline.modules.entries.models import EntryMember
from featherline.modules.matches.models import Match
from featherline.rules.advancement import THIRD_PLACE_POSITION, MatchKey, MatchState, PlannedMatch
from featherline.rules.disciplines import Discipline
from featherline.rules.round_names import THIRD_PLACE_ROUND_NAME, format_round_name
from featherline.rules.scoring import MatchStatus, Side
from featherline.rules.team_ties import MatchResult

SELECT_MATCHES = select(Match).options(selectinload(Match.participants))


class MatchChange(NamedTuple):
    draw: Draw
    key: MatchKey
    planned: PlannedMatch
    # Names a knockout's rounds.
    round_count: int


def build_key_filter(draws: Iterable[Draw], keys: Collection[MatchKey]) -> ColumnElement[bool]:
    is_in_draws = Match.draw_id.in_([draw.id for draw in draws])
    return and_(is_in_draws, tuple_(Match.round_number, Match.position).in_(list(keys)))


def write_matches(changes: Sequence[MatchChange]) -> None:
    """Create or update the row of each of `changes`, which belong to one category."""
    key_filter = build_key_filter({change.draw for change in changes}, {change.key for change in changes})
    existing_matches = db.session.scalars(SELECT_MATCHES.where(key_filter))
    matches_by_key = {(match.draw_id, match.round_number, match.position): match for match in existing_matches}
    is_team_draw = changes[0].draw.category.discipline is Discipline.TEAM
    player_ids = {} if is_team_draw else load_player_ids([change.planned for change in changes])

    plans_by_match = {}
    for draw, key, planned, round_count in changes:
        match = matches_by_key.get((draw.id, *key)) or create_match(draw, key, round_count)
        write_sides(match, planned)
        write_players(match, planned.state, player_ids)
        plans_by_match[match] = planned
    db.session.flush()

    if is_team_draw:
        write_rubber_sides({tie.id: planned for tie, planned in plans_by_match.items()})
    for match, planned in plans_by_match.items():
        write_status(match, planned)


def load_player_ids(planned_matches: Collection[PlannedMatch]) -> dict[UUID | None, list[UUID]]:
    entry_ids = {entry_id for planned in planned_matches for entry_id in planned.state.entry_ids if entry_id}
    statement = select(EntryMember.entry_id, EntryMember.player_id).where(EntryMember.entry_id.in_(entry_ids))

    player_ids: dict[UUID | None, list[UUID]] = defaultdict(list)
    for entry_id, player_id in db.session.execute(statement.order_by(EntryMember.position)):
        player_ids[entry_id].append(player_id)
    return player_ids


def create_match(draw: Draw, key: MatchKey, round_count: int) -> Match:
    category = draw.category
    round_number, position = key
    shared_values = {
        "event_id": draw.event_id,
        "category_id": category.id,
        "is_published": draw.published_at is not None,
        "round": get_round_name(draw, key, round_count),
        "round_number": round_number,
        "scoring": category.scoring,
        # `write_sides` increments it.
        "version": 0,
    }

    match = Match(id=uuid4(), draw_id=draw.id, discipline=category.discipline, position=position, **shared_values)
    db.session.add(match)
    if category.discipline is Discipline.TEAM:
        db.session.add_all(
            Match(tie_id=match.id, discipline=Discipline(discipline), position=rubber_position, **shared_values)
            for rubber_position, discipline in enumerate(category.rubbers, start=1)
        )
    return match


def get_round_name(draw: Draw, key: MatchKey, round_count: int) -> str:
    if draw.draw_type is DrawType.GROUP:
        return draw.name
    if key == (round_count, THIRD_PLACE_POSITION):
        return THIRD_PLACE_ROUND_NAME
    return format_round_name(key[0], round_count)


def write_sides(match: Match, planned: PlannedMatch) -> None:
    match.entry_a_id, match.entry_b_id = planned.state.entry_ids
    match.seed_a, match.seed_b = planned.side_a.seed, planned.side_b.seed
    match.label_a, match.label_b = planned.side_a.label, planned.side_b.label
    match.version += 1


def write_players(match: Match, state: MatchState, player_ids: Mapping[UUID | None, list[UUID]]) -> None:
    """A player of a withdrawn entry may have joined its opponent, and then appears on the winning side only."""
    sides = {side: player_ids.get(state.get_entry_id(side), []) for side in Side}
    winner = state.winner or Side.A
    sides[winner.opponent] = [player_id for player_id in sides[winner.opponent] if player_id not in sides[winner]]
    if any(sides[side] != match.get_player_ids(side) for side in Side):
        match.set_player_ids(sides[Side.A], sides[Side.B])


def write_rubber_sides(plans_by_tie_id: Mapping[UUID | None, PlannedMatch]) -> None:
    """A team that stays in a tie keeps its line-ups."""
    for rubber in db.session.scalars(SELECT_MATCHES.where(Match.tie_id.in_(list(plans_by_tie_id)))).all():
        planned, state = plans_by_tie_id[rubber.tie_id], get_match_state(rubber)
        kept_sides = [side for side in Side if state.get_entry_id(side) == planned.state.get_entry_id(side)]
        rubber.participants = [participant for participant in rubber.participants if participant.side in kept_sides]
        write_sides(rubber, planned)


def write_status(match: Match, planned: PlannedMatch) -> None:
    status, winner = planned.state.status, planned.state.winner
    if (status, winner) != (match.status, match.winner):
        games = tuple(match.game_scores) if status is MatchStatus.RETIRED else ()
        store_result(match, MatchResult(status, games, winner))
