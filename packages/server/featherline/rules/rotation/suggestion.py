"""Suggests a line-up: queue priority first, then new partners, then new opponents, then balance by win rate."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from itertools import combinations
from random import Random
from typing import NamedTuple
from uuid import UUID

from featherline.rules.rotation.pairings import PairingHistory, generate_line_ups
from featherline.rules.rotation.queue import (
    LineUp,
    PlayerIds,
    QueuePriority,
    RotationMatch,
    RotationPlayer,
    compute_priorities,
)

# Bounds the search at 630 doubles line-ups or 2,100 3v3 line-ups, whatever the attendance.
MAX_CANDIDATE_COUNT = 10
# Players who rest together can be due on court together twice before they mix with the others again.
RESERVED_LINE_UP_COUNT = 2
MAX_EVEN_WIN_RATE_GAP = 0.1


class SuggestionReason(StrEnum):
    FEWEST_GAMES = auto()
    LONGEST_WAIT = auto()
    LATECOMER = auto()
    NEW_PARTNERS = auto()
    NEW_OPPONENTS = auto()
    EVENLY_MATCHED = auto()


@dataclass(frozen=True)
class Suggestion:
    line_up: LineUp
    reasons: tuple[SuggestionReason, ...]
    # How many line-ups respect the queue, including this one.
    line_up_count: int


class LineUpCost(NamedTuple):
    partner_repeat_count: int
    unused_line_up_deficit: int
    wait_start_index_sum: int
    opponent_repeat_count: int
    win_rate_gap: float


def suggest_line_up(
    players: Sequence[RotationPlayer], matches: Sequence[RotationMatch], side_size: int, shuffle_seed: int = 0
) -> Suggestion | None:
    """Return `None` when too few of `players` are off court. `matches` is ordered by `started_at`.

    `shuffle_seed` 0 selects the best line-up; each increment selects the next best that still respects the queue.
    """
    priorities = compute_priorities(players, matches)
    if len(priorities) < 2 * side_size:
        return None

    history = PairingHistory([match.line_up for match in matches])
    win_rates = {player.id: player.win_rate for player in players}
    costs = {}
    for group_ids, remaining_ids in list_groups(priorities, 2 * side_size, Random(len(matches))):
        deficit = compute_line_up_deficit(group_ids, remaining_ids, history)
        for line_up in generate_line_ups(group_ids):
            costs[line_up] = LineUpCost(
                partner_repeat_count=history.count_partner_repeats(line_up),
                unused_line_up_deficit=deficit,
                wait_start_index_sum=sum(priorities[player_id].wait_start_index for player_id in group_ids),
                opponent_repeat_count=history.count_opponent_repeats(line_up),
                win_rate_gap=compute_win_rate_gap(line_up, win_rates),
            )

    line_up, cost = sorted(costs.items(), key=lambda item: item[1])[shuffle_seed % len(costs)]
    return Suggestion(line_up, list_reasons(line_up, cost, priorities), len(costs))


def list_groups(
    priorities: Mapping[UUID, QueuePriority], group_size: int, random: Random
) -> list[tuple[PlayerIds, PlayerIds]]:
    """Return each group that respects the queue, with the players of the same tier whom it leaves waiting."""
    queue = sorted(priorities, key=lambda player_id: (priorities[player_id], random.random()))
    cutoff = priorities[queue[group_size - 1]].tier
    required_ids = tuple(player_id for player_id in queue if priorities[player_id].tier < cutoff)
    tied_ids = [player_id for player_id in queue if priorities[player_id].tier == cutoff]
    candidate_ids = tied_ids[: MAX_CANDIDATE_COUNT - len(required_ids)]

    return [
        (required_ids + selected_ids, tuple(player_id for player_id in candidate_ids if player_id not in selected_ids))
        for selected_ids in combinations(candidate_ids, group_size - len(required_ids))
    ]


def compute_line_up_deficit(group_ids: PlayerIds, remaining_ids: PlayerIds, history: PairingHistory) -> int:
    """When `remaining_ids` fills exactly one court, the choice fixes that match too: both need new partners left."""
    if len(remaining_ids) != len(group_ids):
        return 0
    return max(0, RESERVED_LINE_UP_COUNT - min(map(history.count_unused_line_ups, (group_ids, remaining_ids))))


def compute_win_rate_gap(line_up: LineUp, win_rates: Mapping[UUID, float]) -> float:
    total_a, total_b = (sum(win_rates[player_id] for player_id in side) for side in (line_up.side_a, line_up.side_b))
    return abs(total_a - total_b) / len(line_up.side_a)


def list_reasons(
    line_up: LineUp, cost: LineUpCost, priorities: Mapping[UUID, QueuePriority]
) -> tuple[SuggestionReason, ...]:
    selected = [priorities[player_id] for player_id in line_up.player_ids]
    waiting = [priority for player_id, priority in priorities.items() if player_id not in line_up.player_ids]
    min_game_count = min(priority.game_count for priority in selected)
    min_wait_start_index = min(priority.wait_start_index for priority in selected)

    conditions = {
        SuggestionReason.FEWEST_GAMES: any(priority.game_count > min_game_count for priority in waiting),
        SuggestionReason.LONGEST_WAIT: any(priority.wait_start_index > min_wait_start_index for priority in waiting),
        SuggestionReason.LATECOMER: any(
            priority.wait_start_index > 0 and not priority.has_played_since_arrival for priority in selected
        ),
        SuggestionReason.NEW_PARTNERS: len(line_up.side_a) > 1 and cost.partner_repeat_count == 0,
        SuggestionReason.NEW_OPPONENTS: cost.opponent_repeat_count == 0,
        SuggestionReason.EVENLY_MATCHED: cost.win_rate_gap <= MAX_EVEN_WIN_RATE_GAP,
    }
    return tuple(reason for reason, is_met in conditions.items() if is_met)
