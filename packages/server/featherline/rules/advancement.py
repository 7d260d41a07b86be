"""Computes every match of a draw from its slots, its stored results and its withdrawals."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from featherline.rules.groups import list_round_robin_rounds
from featherline.rules.knockout import compute_round_count
from featherline.rules.scoring import MatchStatus, Side

MatchKey = tuple[int, int]
"""A match's round number and position, both from 1."""

# The third-place match has the final's round number.
THIRD_PLACE_POSITION = 2


@dataclass(frozen=True)
class Participant:
    """What fills a slot or one side of a match."""

    entry_id: UUID | None = None
    seed: int | None = None
    label: str | None = None
    # An earlier match or group has yet to decide the entry.
    is_pending: bool = False


PENDING_PARTICIPANT = Participant(is_pending=True)
# What a double walkover sends to the next match.
ABSENT_PARTICIPANT = Participant()


class MatchState(NamedTuple):
    entry_a_id: UUID | None
    entry_b_id: UUID | None
    status: MatchStatus = MatchStatus.SCHEDULED
    winner: Side | None = None

    @property
    def entry_ids(self) -> tuple[UUID | None, UUID | None]:
        return self.entry_a_id, self.entry_b_id

    @property
    def loser_ids(self) -> list[UUID | None]:
        """Both sides after a double walkover, and neither while the match is incomplete."""
        return [self.get_entry_id(side) for side in Side if self.status.is_complete and side is not self.winner]

    def get_entry_id(self, side: Side) -> UUID | None:
        return self.entry_a_id if side is Side.A else self.entry_b_id


class PlannedMatch(NamedTuple):
    side_a: Participant
    side_b: Participant
    state: MatchState

    def get_winner_and_loser(self) -> tuple[Participant, Participant]:
        if self.state.winner:
            return (self.side_a, self.side_b) if self.state.winner is Side.A else (self.side_b, self.side_a)
        participant = ABSENT_PARTICIPANT if self.state.status is MatchStatus.WALKOVER else PENDING_PARTICIPANT
        return participant, participant


@dataclass(frozen=True)
class DrawState:
    # In position order; `None` is a bye.
    slots: Sequence[Participant | None]
    matches: Mapping[MatchKey, MatchState]
    withdrawn_entry_ids: Collection[UUID] = ()


def plan_knockout(draw: DrawState, *, has_third_place_match: bool = False) -> dict[MatchKey, PlannedMatch]:
    round_count = compute_round_count(len(draw.slots))
    plan = {}
    participants = draw.slots
    for round_number in range(1, round_count + 1):
        winners: list[Participant | None] = []
        for position, (side_a, side_b) in enumerate(zip(participants[::2], participants[1::2], strict=True), start=1):
            if side_a and side_b:
                key = (round_number, position)
                plan[key] = plan_match(draw, key, side_a, side_b)
                winners.append(plan[key].get_winner_and_loser()[0])
            else:
                winners.append(side_a or side_b)
        participants = winners

    semi_final_keys = [(round_count - 1, 1), (round_count - 1, 2)]
    if has_third_place_match and all(key in plan for key in semi_final_keys):
        loser_a, loser_b = (plan[key].get_winner_and_loser()[1] for key in semi_final_keys)
        key = (round_count, THIRD_PLACE_POSITION)
        plan[key] = plan_match(draw, key, loser_a, loser_b)
    return plan


def plan_group(draw: DrawState) -> dict[MatchKey, PlannedMatch]:
    members = [slot for slot in draw.slots if slot]
    return {
        (round_number, position): plan_match(draw, (round_number, position), members[index_a], members[index_b])
        for round_number, pairs in enumerate(list_round_robin_rounds(len(members)), start=1)
        for position, (index_a, index_b) in enumerate(pairs, start=1)
    }


def plan_match(draw: DrawState, key: MatchKey, side_a: Participant, side_b: Participant) -> PlannedMatch:
    """A stored result, even an automatic walkover, holds for as long as the match has the same sides."""
    state = MatchState(side_a.entry_id, side_b.entry_id)
    if side_a.is_pending or side_b.is_pending:
        return PlannedMatch(side_a, side_b, state)

    stored_state = draw.matches.get(key)
    if stored_state and stored_state.entry_ids == state.entry_ids:
        state = stored_state
    return PlannedMatch(side_a, side_b, apply_absences(state, draw.withdrawn_entry_ids))


def apply_absences(state: MatchState, withdrawn_entry_ids: Collection[UUID]) -> MatchState:
    """An absent side gives a walkover, or retires from a match in play."""
    is_a_absent = is_absent(state.entry_a_id, withdrawn_entry_ids)
    is_b_absent = is_absent(state.entry_b_id, withdrawn_entry_ids)
    if not (is_a_absent or is_b_absent) or state.status.is_complete:
        return state
    if is_a_absent and is_b_absent:
        return state._replace(status=MatchStatus.WALKOVER)

    status = MatchStatus.RETIRED if state.status is MatchStatus.LIVE else MatchStatus.WALKOVER
    return state._replace(status=status, winner=Side.B if is_a_absent else Side.A)


def is_absent(entry_id: UUID | None, withdrawn_entry_ids: Collection[UUID]) -> bool:
    return entry_id is None or entry_id in withdrawn_entry_ids


def is_automatic_walkover(state: MatchState, withdrawn_entry_ids: Collection[UUID]) -> bool:
    return state.status is MatchStatus.WALKOVER and all(
        is_absent(entry_id, withdrawn_entry_ids) for entry_id in state.loser_ids
    )


def has_started(state: MatchState, withdrawn_entry_ids: Collection[UUID]) -> bool:
    return state.status is not MatchStatus.SCHEDULED and not is_automatic_walkover(state, withdrawn_entry_ids)


def find_blocking_match(draw: DrawState, plan: Mapping[MatchKey, PlannedMatch]) -> MatchKey | None:
    """Return the earliest started match that `plan` would remove or give another side."""
    blocking_keys = (
        key
        for key, state in draw.matches.items()
        if has_started(state, draw.withdrawn_entry_ids)
        and (key not in plan or plan[key].state.entry_ids != state.entry_ids)
    )
    return min(blocking_keys, default=None)
