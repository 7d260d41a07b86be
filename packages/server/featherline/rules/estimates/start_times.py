"""Estimates start times by simulating the rest of the order of play."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from featherline.rules.estimates.durations import estimate_finish_time, measure_changeover, measure_duration_ratios
from featherline.rules.estimates.models import MatchProgress, StartEstimate

MIN_TIME = datetime.min.replace(tzinfo=UTC)
MAX_TIME = datetime.max.replace(tzinfo=UTC)

# How many matches per court are examined: ahead for one that can start, and back for changes of court.
WINDOW_MATCHES_PER_COURT = 2
# Above this share of recent matches on a changed court, the desk is assumed to use whichever court is free.
SHARED_COURTS_THRESHOLD = 0.25


def estimate_start_times(matches: Sequence[MatchProgress], rest: timedelta, now: datetime) -> list[StartEstimate]:
    """Return an estimate for each match that is called, or has a time and a court, and has not started.

    No estimate is before `now`, and only a called match's is before its scheduled time.
    """
    simulation = CourtSimulation(matches, rest, now)
    called_matches, queue = [], []
    for match in matches:
        if match.started_at or match.finished_at:
            simulation.add_started_match(match)
        elif match.called_at:
            called_matches.append(match)
        elif match.scheduled_at and match.court:
            queue.append(match)

    queue.sort(key=lambda match: match.scheduled_at or MAX_TIME)
    return [*map(simulation.start_called_match, called_matches), *simulation.run_queue(queue)]


class CourtSimulation:
    """Tracks when each court is free, and when each player and each feeder's winner has rested."""

    def __init__(self, matches: Sequence[MatchProgress], rest: timedelta, now: datetime) -> None:
        started_matches = [match for match in matches if match.started_at]
        started_matches.sort(key=lambda match: match.started_at or MAX_TIME)

        self.rest = rest
        self.now = now
        self.duration_ratios = measure_duration_ratios(matches)
        self.changeover = measure_changeover(started_matches)
        # Where only results are entered, a match that is due on a free court has probably begun already.
        self.earliest_start_at = now if started_matches else MIN_TIME

        self.courts = sorted({match.court for match in matches if match.court and not match.finished_at})
        self.window_size = WINDOW_MATCHES_PER_COURT * len(self.courts)
        court_changes = [match.has_changed_court for match in started_matches[-self.window_size :]]
        self.are_courts_shared = sum(court_changes) > SHARED_COURTS_THRESHOLD * len(court_changes)

        self.court_free_at: dict[str | None, datetime] = defaultdict(lambda: MIN_TIME)
        self.court_match_counts: Counter[str | None] = Counter()
        # Keyed by the id of a player, or of a match for whoever advances from it.
        self.rested_at: dict[UUID, datetime] = defaultdict(lambda: MIN_TIME)

    def add_started_match(self, match: MatchProgress) -> None:
        finish_at = match.finished_at or estimate_finish_time(match, self.get_expected_duration(match), self.now)
        self.occupy_court(match, match.court, finish_at)

    def start_called_match(self, match: MatchProgress) -> StartEstimate:
        return self.start_match(match, match.court, max(self.now, (match.called_at or self.now) + self.changeover))

    def run_queue(self, queue: list[MatchProgress]) -> list[StartEstimate]:
        estimates = []
        queued_ids = {match.id for match in queue}
        while queue:
            index, court = self.choose_next_match(queue, queued_ids)
            match = queue.pop(index)
            queued_ids.remove(match.id)
            estimates.append(self.start_match(match, court, self.compute_start_time(match, court)))
        return estimates

    def choose_next_match(self, queue: Sequence[MatchProgress], queued_ids: set[UUID]) -> tuple[int, str | None]:
        """Return the index and court of the match that can start first, as the desk skips players who are not free."""
        shared_court = min(self.courts, key=self.court_free_at.__getitem__) if self.are_courts_shared else None
        best_index, best_start_at = 0, MAX_TIME
        for index, match in enumerate(queue[: self.window_size]):
            court = shared_court or match.court
            if self.court_free_at[court] < best_start_at and queued_ids.isdisjoint(match.feeder_ids):
                start_at = self.compute_start_time(match, court)
                if start_at < best_start_at:
                    best_index, best_start_at = index, start_at
        return best_index, shared_court or queue[best_index].court

    def compute_start_time(self, match: MatchProgress, court: str | None) -> datetime:
        return max(
            self.earliest_start_at,
            match.scheduled_at or MIN_TIME,
            self.court_free_at[court],
            *(self.rested_at[key] for key in match.player_ids + match.feeder_ids),
        )

    def start_match(self, match: MatchProgress, court: str | None, start_at: datetime) -> StartEstimate:
        estimated_start_at = max(start_at, self.now)
        delay = estimated_start_at - (match.scheduled_at or estimated_start_at)
        estimate = StartEstimate(
            match_id=match.id,
            estimated_start_at=estimated_start_at,
            delay_minutes=max(0, delay // timedelta(minutes=1)),
            matches_ahead_count=self.court_match_counts[court],
        )
        self.occupy_court(match, court, max(start_at + self.get_expected_duration(match), self.now))
        return estimate

    def occupy_court(self, match: MatchProgress, court: str | None, finish_at: datetime) -> None:
        self.court_free_at[court] = max(self.court_free_at[court], finish_at + self.changeover)
        if not match.finished_at:
            self.court_match_counts[court] += 1
        for key in (match.id, *match.player_ids):
            self.rested_at[key] = max(self.rested_at[key], finish_at + self.rest)

    def get_expected_duration(self, match: MatchProgress) -> timedelta:
        return match.planned_duration * self.duration_ratios[match.category_id]
