"""Group tables (BWF General Competition Regulations, 16.2 and 16.3)."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass, replace
from enum import StrEnum, auto
from itertools import groupby
from random import Random
from uuid import UUID

from featherline.rules.advancement import MatchState
from featherline.rules.score_totals import ScoreTotals, sum_totals
from featherline.rules.scoring import MatchStatus, Side


class TieBreak(StrEnum):
    HEAD_TO_HEAD = auto()
    RUBBER_DIFFERENCE = auto()
    GAME_DIFFERENCE = auto()
    POINT_DIFFERENCE = auto()
    LOT = auto()


# The step that each value of `Standing.ranking_values` stands for. Matches won is no tie-break.
RANKING_STEPS = (None, TieBreak.RUBBER_DIFFERENCE, TieBreak.GAME_DIFFERENCE, TieBreak.POINT_DIFFERENCE)


@dataclass(frozen=True)
class GroupMatch:
    state: MatchState
    # From side A's point of view.
    totals: ScoreTotals


@dataclass(frozen=True)
class Group:
    entry_ids: Sequence[UUID]
    matches: Sequence[GroupMatch]
    random_seed: int = 0
    withdrawn_entry_ids: Collection[UUID] = ()

    @property
    def is_complete(self) -> bool:
        return bool(self.matches) and all(match.state.status.is_complete for match in self.matches)


@dataclass(frozen=True)
class Standing:
    entry_id: UUID
    played: int
    beaten_entry_ids: Sequence[UUID | None]
    totals: ScoreTotals
    # The entry did not complete the group, so its results are left out (GCR 16.2.5).
    is_excluded: bool = False
    decided_by: TieBreak | None = None

    @property
    def won(self) -> int:
        return len(self.beaten_entry_ids)

    @property
    def ranking_values(self) -> tuple[int, ...]:
        return self.won, *self.totals.differences


def compute_standings(group: Group) -> list[Standing]:
    """Return the table in rank order."""
    unfinished_states = [match.state for match in group.matches if match.state.status is not MatchStatus.FINISHED]
    excluded_ids = [entry_id for state in unfinished_states for entry_id in state.loser_ids]
    counted_matches = [
        match for match in group.matches if match.state.winner and set(match.state.entry_ids).isdisjoint(excluded_ids)
    ]

    standings = [build_standing(entry_id, counted_matches) for entry_id in group.entry_ids]
    included = [standing for standing in standings if standing.entry_id not in excluded_ids]
    excluded = [replace(standing, is_excluded=True) for standing in standings if standing.entry_id in excluded_ids]
    # If an excluded entry has to qualify, it is one that can still play and has conceded the fewest matches.
    excluded.sort(key=lambda row: (row.entry_id in group.withdrawn_entry_ids, excluded_ids.count(row.entry_id)))
    return [*rank_standings(included, group), *excluded]


def list_qualified_entry_ids(group: Group) -> list[UUID]:
    """Return the entries in rank order once the group has ended, and none before."""
    return [standing.entry_id for standing in compute_standings(group)] if group.is_complete else []


def build_standing(entry_id: UUID, matches: Sequence[GroupMatch]) -> Standing:
    appearances = [(match, side) for side in Side for match in matches if match.state.get_entry_id(side) == entry_id]
    return Standing(
        entry_id=entry_id,
        played=len(appearances),
        beaten_entry_ids=[
            match.state.get_entry_id(side.opponent) for match, side in appearances if match.state.winner is side
        ],
        totals=sum_totals(match.totals.orient_to(side) for match, side in appearances),
    )


def rank_standings(standings: Sequence[Standing], group: Group, step_index: int = 0) -> Iterator[Standing]:
    """Order `standings`, which are level on every step before `step_index`."""
    if step_index == len(RANKING_STEPS):
        yield from rank_by_lot(standings, group)
        return

    def get_sort_key(standing: Standing) -> int:
        return -standing.ranking_values[step_index]

    for _, rows in groupby(sorted(standings, key=get_sort_key), key=get_sort_key):
        level_standings = list(rows)
        if len(level_standings) == 1:
            yield replace(level_standings[0], decided_by=RANKING_STEPS[step_index])
        else:
            yield from rank_by_head_to_head(level_standings) or rank_standings(level_standings, group, step_index + 1)


def rank_by_head_to_head(standings: Sequence[Standing]) -> list[Standing] | None:
    """Return `None` unless exactly two entries are level and have played each other."""
    if len(standings) == 2:
        for winner, loser in (standings, standings[::-1]):
            if loser.entry_id in winner.beaten_entry_ids:
                return [replace(standing, decided_by=TieBreak.HEAD_TO_HEAD) for standing in (winner, loser)]
    return None


def rank_by_lot(standings: Sequence[Standing], group: Group) -> Sequence[Standing]:
    """The draw's stored random seed records the lot. Until the group ends, level entries stay in slot order."""
    if not group.is_complete:
        return standings
    shuffled_standings = Random(group.random_seed).sample(standings, len(standings))
    return [replace(standing, decided_by=TieBreak.LOT) for standing in shuffled_standings]
