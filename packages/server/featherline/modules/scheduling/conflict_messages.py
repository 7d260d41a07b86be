"""The text that explains each conflict to the organiser."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from featherline.modules.scheduling.problem_builder import convert_to_datetime, get_time_and_court
from featherline.modules.scheduling.schemas import BoardConflict, BoardMatch, SuggestedSlot
from featherline.modules.scheduling.settings import ScheduleSettings
from featherline.rules.scheduling.conflicts import Conflict, ConflictKind
from featherline.rules.scheduling.problem import Assignment

# `match` is the match to move and `other` its counterpart; `first` and `second` are the same two in time order.
MESSAGE_TEMPLATES = {
    ConflictKind.PLAYER_OVERLAP: (
        "{player} plays {first.category} until {first.end} and is due in {second.category} at {second.start}."
    ),
    ConflictKind.SHORT_REST: (
        "{player} finishes {first.category} at {first.end} and starts {second.category} at {second.start}. "
        "The minimum rest is {rest_minutes} minutes."
    ),
    ConflictKind.FEEDER_ORDER: (
        "{match.title} starts at {match.start}, but depends on {other.title}, which finishes at {other.end}. "
        "The minimum rest is {rest_minutes} minutes."
    ),
    ConflictKind.COURT_DOUBLE_BOOKED: (
        "{match.court} has {first.title} until {first.end} and {second.title} from {second.start}."
    ),
    ConflictKind.OUTSIDE_HOURS: "{match.title} runs from {match.start} to {match.end}, outside the playing hours.",
    ConflictKind.NO_COURT: "{match.title} at {match.start} isn’t on one of this event’s courts.",
}


@dataclass(frozen=True)
class MatchText:
    start_minute: int
    category: str
    title: str
    court: str | None
    start: str
    end: str


@dataclass(frozen=True)
class ConflictDescriber:
    settings: ScheduleSettings
    matches: Sequence[BoardMatch]
    assignments: Mapping[int, Assignment]

    def describe_conflict(self, conflict: Conflict, free_slot: Assignment | None) -> BoardConflict:
        match, other_index = self.matches[conflict.match_index], conflict.other_match_index
        other = None if other_index is None else self.matches[other_index]
        players = match.side_a + match.side_b + (other.side_a + other.side_b if other else [])
        player = next((player for player in players if player.id == conflict.player), None)
        scheduled_at, court = get_time_and_court(free_slot, self.settings)
        return BoardConflict(
            kind=conflict.kind,
            match_id=match.id,
            other_match_id=other.id if other else None,
            player=player,
            message=self.format_message(conflict, player.name if player else "A player"),
            suggestion=SuggestedSlot(scheduled_at=scheduled_at, court=court) if scheduled_at else None,
        )

    def format_message(self, conflict: Conflict, player_name: str) -> str:
        match = self.build_match_text(conflict.match_index)
        other = match if conflict.other_match_index is None else self.build_match_text(conflict.other_match_index)
        first, second = sorted((other, match), key=lambda text: text.start_minute)
        return MESSAGE_TEMPLATES[conflict.kind].format(
            match=match,
            other=other,
            first=first,
            second=second,
            player=player_name,
            rest_minutes=self.settings.rest_minutes,
        )

    def build_match_text(self, index: int) -> MatchText:
        match, assignment = self.matches[index], self.assignments[index]
        return MatchText(
            start_minute=assignment.start_minute,
            category=match.category_name,
            title=f"{match.category_name} {match.round}",
            court=match.court,
            start=self.format_time(assignment.start_minute),
            end=self.format_time(assignment.end_minute),
        )

    def format_time(self, minute: int) -> str:
        local_time = convert_to_datetime(minute).astimezone(self.settings.time_zone)
        return f"{local_time.hour}:{local_time:%M}"
