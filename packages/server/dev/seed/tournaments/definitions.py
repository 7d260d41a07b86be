from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from featherline.modules.events.models import CategoryFormat
from featherline.rules.disciplines import Discipline
from featherline.rules.team_ties import MatchResult


@dataclass(frozen=True)
class SampleCategory:
    name: str
    discipline: Discipline
    entry_count: int
    # Account holders' first names, such as "Mina/Theo", strongest first. Name-only players fill the other entries.
    account_entries: Sequence[str] = ()
    format: CategoryFormat = CategoryFormat.KNOCKOUT
    has_third_place_match: bool = False
    # `(draw index, position)` for those of `account_entries` that must meet a particular opponent.
    fixed_slots: Mapping[str, tuple[int, int]] = field(default_factory=dict)
    # Matches are played in the order of draw, round and position. `None` plays them all.
    played_count: int | None = None
    # By index in that order. The stronger entry wins every other match.
    fixed_results: Mapping[int, MatchResult] = field(default_factory=dict)
