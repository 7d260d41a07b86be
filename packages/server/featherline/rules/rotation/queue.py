"""The order in which players are due on court: fewest games first, then longest wait."""

from bisect import bisect_left
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

DEFAULT_WIN_RATE = 0.5

PlayerIds = tuple[UUID, ...]


@dataclass(frozen=True)
class RotationPlayer:
    id: UUID
    # When the player arrived, or last returned from sitting out.
    available_since: datetime
    win_rate: float = DEFAULT_WIN_RATE


@dataclass(frozen=True)
class LineUp:
    side_a: PlayerIds
    side_b: PlayerIds

    @property
    def player_ids(self) -> PlayerIds:
        return self.side_a + self.side_b


@dataclass(frozen=True)
class RotationMatch:
    line_up: LineUp
    started_at: datetime
    finished_at: datetime | None = None


@dataclass(frozen=True, order=True)
class QueuePriority:
    """Compares by its fields in order; the lowest plays first."""

    game_count: int
    has_played_since_arrival: bool
    # 0 for a wait shorter than one round of the courts in use, -1 for one full round, and so on.
    wait_start_round: int
    # The wait is measured in matches started, so players who come off court between the same two starts are level.
    wait_start_index: int

    @property
    def tier(self) -> tuple[int, bool, int]:
        """Within a tier, a new partner may outrank a longer wait. Otherwise fixed groups of four would never mix."""
        return self.game_count, self.has_played_since_arrival, self.wait_start_round


def compute_priorities(
    players: Sequence[RotationPlayer], matches: Sequence[RotationMatch]
) -> dict[UUID, QueuePriority]:
    """Return the priority of each of `players` who is not on court. `matches` is ordered by `started_at`."""
    start_times = [match.started_at for match in matches]
    latest_matches = {player_id: match for match in matches for player_id in match.line_up.player_ids}
    on_court_ids = {player_id for match in matches if not match.finished_at for player_id in match.line_up.player_ids}
    game_counts = count_games(players, matches)
    court_count = 1 + sum(not match.finished_at for match in matches)

    priorities = {}
    for player in players:
        if player.id not in on_court_ids:
            finished_at = latest_matches[player.id].finished_at if player.id in latest_matches else None
            waiting_since = max(player.available_since, finished_at or player.available_since)
            wait_start_index = bisect_left(start_times, waiting_since)
            priorities[player.id] = QueuePriority(
                game_count=game_counts[player.id],
                has_played_since_arrival=waiting_since == finished_at,
                wait_start_round=-((len(matches) - wait_start_index) // court_count),
                wait_start_index=wait_start_index,
            )
    return priorities


def count_games(players: Sequence[RotationPlayer], matches: Sequence[RotationMatch]) -> Counter[UUID]:
    """Count each player's games. A latecomer starts level with the least-played player present: no catch-up."""
    start_times = [match.started_at for match in matches]
    arrival_ids_by_index = defaultdict(list)
    for player in players:
        arrival_ids_by_index[bisect_left(start_times, player.available_since)].append(player.id)

    game_counts: Counter[UUID] = Counter()
    present_ids = arrival_ids_by_index[0]
    for started_count, match in enumerate(matches, start=1):
        game_counts.update(match.line_up.player_ids)
        if arrival_ids := arrival_ids_by_index[started_count]:
            min_game_count = min((game_counts[player_id] for player_id in present_ids), default=0)
            for player_id in arrival_ids:
                game_counts[player_id] = max(game_counts[player_id], min_game_count)
            present_ids += arrival_ids
    return game_counts
