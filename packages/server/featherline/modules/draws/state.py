"""Reads draws as the values that the rules take. It selects columns, since ORM objects cost several times as much."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased

from featherline.core.database import db
from featherline.core.errors import ConflictError
from featherline.modules.draws.models import Draw, DrawSlot
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.matches.models import Match
from featherline.rules.advancement import DrawState, MatchKey, MatchState, Participant
from featherline.rules.disciplines import Discipline
from featherline.rules.round_names import format_qualifier_label
from featherline.rules.score_totals import ScoreTotals, compute_game_totals
from featherline.rules.scoring import GameScore
from featherline.rules.standings import Group, GroupMatch
from featherline.rules.team_ties import MatchResult, compute_tie_totals

MATCH_STATE_COLUMNS = (Match.entry_a_id, Match.entry_b_id, Match.status, Match.winner)

SideLabels = dict[MatchKey, tuple[str | None, str | None]]


class StoredDraw(NamedTuple):
    state: DrawState
    labels: SideLabels


def get_match_state(match: Match) -> MatchState:
    return MatchState(match.entry_a_id, match.entry_b_id, match.status, match.winner)


def get_match_result(match: Match) -> MatchResult:
    return MatchResult(match.status, tuple(match.game_scores), match.winner)


def list_draws(category_id: UUID) -> Sequence[Draw]:
    return db.session.scalars(select(Draw).where(Draw.category_id == category_id).order_by(Draw.position)).all()


def is_category_published(category_id: UUID) -> bool:
    return any(draw.published_at for draw in list_draws(category_id))


def require_unpublished_category(category_id: UUID, message: str) -> None:
    if is_category_published(category_id):
        raise ConflictError("draw_published", message)


def load_withdrawn_entry_ids(category_id: UUID | None) -> set[UUID]:
    statement = select(Entry.id).where(Entry.category_id == category_id, Entry.status == EntryStatus.WITHDRAWN)
    return set(db.session.scalars(statement))


def load_stored_draws(draws: Sequence[Draw]) -> dict[Draw, StoredDraw]:
    """Return the slots and matches of each of `draws`, which belong to one category."""
    if not draws:
        return {}
    participants = load_participants(draws)
    # A withdrawal gives no walkover in a draft, which has to be generated again instead.
    withdrawn_ids = load_withdrawn_entry_ids(draws[0].category_id) if draws[0].published_at else set()

    statement = (
        select(Match.draw_id, Match.round_number, Match.position, Match.label_a, Match.label_b)
        .add_columns(*MATCH_STATE_COLUMNS)
        .where(Match.draw_id.in_([draw.id for draw in draws]))
    )
    rows = db.session.execute(statement).all()
    matches: dict[UUID | None, dict[MatchKey, MatchState]] = defaultdict(dict)
    labels: dict[UUID | None, SideLabels] = defaultdict(dict)
    for draw_id, round_number, position, label_a, label_b, entry_a_id, entry_b_id, status, winner in rows:
        matches[draw_id][round_number, position] = MatchState(entry_a_id, entry_b_id, status, winner)
        labels[draw_id][round_number, position] = (label_a, label_b)

    return {
        draw: StoredDraw(DrawState(participants[draw.id], matches[draw.id], withdrawn_ids), labels[draw.id])
        for draw in draws
    }


def load_participants(draws: Sequence[Draw]) -> dict[UUID, list[Participant | None]]:
    team_names = load_team_names(draws[0].category_id)
    statement = (
        select(DrawSlot.draw_id, DrawSlot.entry_id, DrawSlot.seed, DrawSlot.source_rank, Draw.name)
        .outerjoin(Draw, Draw.id == DrawSlot.source_draw_id)
        .where(DrawSlot.draw_id.in_([draw.id for draw in draws]))
        .order_by(DrawSlot.position)
    )

    participants_by_draw_id: dict[UUID, list[Participant | None]] = defaultdict(list)
    for draw_id, entry_id, seed, source_rank, source_name in db.session.execute(statement).all():
        participants = participants_by_draw_id[draw_id]
        if entry_id:
            participants.append(Participant(entry_id, seed, team_names.get(entry_id)))
        elif source_rank:
            participants.append(Participant(label=format_qualifier_label(source_name, source_rank), is_pending=True))
        else:
            participants.append(None)
    return participants_by_draw_id


def load_team_names(category_id: UUID) -> dict[UUID, str | None]:
    statement = select(Entry.id, Entry.team_name).where(Entry.category_id == category_id, Entry.team_name.is_not(None))
    return {row.id: row.team_name for row in db.session.execute(statement)}


def load_groups(draws: Sequence[Draw]) -> dict[UUID, Group]:
    """Return the members and results of each of `draws`, which are groups of one category, by draw id."""
    if not draws:
        return {}
    tie_totals = load_tie_totals(draws) if draws[0].category.discipline is Discipline.TEAM else {}
    withdrawn_entry_ids = load_withdrawn_entry_ids(draws[0].category_id)
    statement = select(Match.id, Match.draw_id, Match.games, *MATCH_STATE_COLUMNS)

    matches_by_draw_id = defaultdict(list)
    for row in db.session.execute(statement.where(Match.draw_id.in_([draw.id for draw in draws]))):
        totals = tie_totals.get(row.id) or compute_game_totals([GameScore(**game) for game in row.games])
        state = MatchState(row.entry_a_id, row.entry_b_id, row.status, row.winner)
        matches_by_draw_id[row.draw_id].append(GroupMatch(state, totals))

    return {
        draw.id: Group(
            entry_ids=[slot.entry_id for slot in draw.slots if slot.entry_id],
            matches=matches_by_draw_id[draw.id],
            random_seed=draw.random_seed + draw.position,
            withdrawn_entry_ids=withdrawn_entry_ids,
        )
        for draw in draws
    }


def load_tie_totals(draws: Sequence[Draw]) -> dict[UUID | None, ScoreTotals]:
    tie = aliased(Match)
    statement = (
        select(Match.tie_id, Match.status, Match.games, Match.winner)
        .join(tie, tie.id == Match.tie_id)
        .where(tie.draw_id.in_([draw.id for draw in draws]))
    )

    rubbers_by_tie_id = defaultdict(list)
    for tie_id, status, games, winner in db.session.execute(statement):
        rubbers_by_tie_id[tie_id].append(MatchResult(status, tuple(GameScore(**game) for game in games), winner))

    scoring = draws[0].category.scoring
    return {tie_id: compute_tie_totals(rubbers, scoring) for tie_id, rubbers in rubbers_by_tie_id.items()}
