"""How long matches and changeovers take, learnt from those already played."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from statistics import median_low
from uuid import UUID

from featherline.rules.estimates.models import MatchProgress
from featherline.rules.rallies import estimate_remaining_rallies

# The weight of a prior, as a number of observations.
EVENT_PRIOR_MATCH_COUNT = 3
CATEGORY_PRIOR_MATCH_COUNT = 12
PRIOR_RALLY_COUNT = 30

# Values outside these bounds come from a break, or from a start or result that was entered late.
MIN_DURATION_RATIO = 0.25
MAX_DURATION_RATIO = 3
MAX_CHANGEOVER = timedelta(minutes=15)


def measure_duration_ratios(matches: Sequence[MatchProgress]) -> dict[UUID, float]:
    """Return each category's ratio of actual to planned duration, shrunk towards the event's, and that towards 1."""
    ratios_by_category: dict[UUID, list[float]] = {match.category_id: [] for match in matches}
    for match in matches:
        if match.started_at and match.finished_at:
            ratio = (match.finished_at - match.started_at) / match.planned_duration
            if MIN_DURATION_RATIO <= ratio <= MAX_DURATION_RATIO:
                ratios_by_category[match.category_id].append(ratio)

    all_ratios = [ratio for ratios in ratios_by_category.values() for ratio in ratios]
    event_ratio = compute_shrunk_mean(all_ratios, 1, EVENT_PRIOR_MATCH_COUNT)
    return {
        category_id: compute_shrunk_mean(ratios, event_ratio, CATEGORY_PRIOR_MATCH_COUNT)
        for category_id, ratios in ratios_by_category.items()
    }


def compute_shrunk_mean(values: Sequence[float], prior_mean: float, prior_count: int) -> float:
    return (sum(values) + prior_mean * prior_count) / (len(values) + prior_count)


def measure_changeover(started_matches: Sequence[MatchProgress]) -> timedelta:
    """Return the median time that a court is empty while its next match is due. `started_matches` is in start order."""
    matches_by_court = defaultdict(list)
    for match in started_matches:
        matches_by_court[match.court].append(match)

    gaps = [
        match.started_at - previous.finished_at
        for court_matches in matches_by_court.values()
        for previous, match in pairwise(court_matches)
        if match.started_at and match.scheduled_at and previous.finished_at
        if match.scheduled_at <= previous.finished_at
    ]
    valid_gap_seconds = [gap.total_seconds() for gap in gaps if timedelta() <= gap <= MAX_CHANGEOVER]
    return timedelta(seconds=median_low(valid_gap_seconds or [0]))


def estimate_finish_time(match: MatchProgress, expected_duration: timedelta, now: datetime) -> datetime:
    """Return when a match in play will end: from its score if it has one, otherwise from the time elapsed."""
    elapsed = min(now - (match.started_at or now), expected_duration * MAX_DURATION_RATIO)
    rally_count = sum(game.a + game.b for game in match.games)
    if rally_count == 0:
        # A match that has overrun is not over yet, so the remainder never reaches zero.
        return now + max(expected_duration - elapsed, expected_duration / 5)

    prior_rally_duration = expected_duration / estimate_remaining_rallies([], match.scoring)
    rally_duration = (elapsed + prior_rally_duration * PRIOR_RALLY_COUNT) / (rally_count + PRIOR_RALLY_COUNT)
    return now + rally_duration * estimate_remaining_rallies(match.games, match.scoring)
