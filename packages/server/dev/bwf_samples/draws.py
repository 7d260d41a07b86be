"""Played draws of an invented tournament. An entry is its index in the ranking, from 0; `None` is a bye."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from dev.bwf_samples.players import Document, build_side, build_team
from dev.bwf_samples.tournaments import SampleTournament

ROUND_NAMES = {2: "Final", 4: "SF", 8: "QF"}
GROUP_ROUNDS = [[(0, 3), (1, 2)], [(0, 2), (1, 3)], [(0, 1), (2, 3)]]
BYE_FIELDS: Document = {"score": [], "matchTime": None, "matchTimeUtc": None, "duration": None, "courtName": ""}
UPSET_PROBABILITY = 0.2


@dataclass
class SampleDraw:
    tournament: SampleTournament
    discipline: str
    # What follows the discipline in the draw's name: "Qualification" or "Group A". Empty for a main draw.
    stage_name: str = ""
    seed_count: int = 0
    matches: list[Document] = field(default_factory=list)
    matches_by_grid_key: dict[str, Document] = field(default_factory=dict)

    @property
    def name(self) -> str:
        return " - ".join(filter(None, [self.discipline, self.stage_name]))

    def play_knockout(self, slots: Sequence[int | None], first_day_index: int = 0, winner_count: int = 1) -> list[int]:
        """Play rounds until `winner_count` entries remain, and return them."""
        round_index = 0
        while len(slots) > winner_count:
            round_name = ROUND_NAMES.get(len(slots), f"R{len(slots)}")
            winners = []
            for match_index, pair in enumerate(zip(slots[::2], slots[1::2], strict=True)):
                winners.append(self.play_match(pair, round_name, first_day_index + round_index))
                self.matches_by_grid_key[f"{round_index}-{match_index}"] = self.matches[-1]
            slots, round_index = winners, round_index + 1
        return [entry for entry in slots if entry is not None]

    def play_group(self, entries: Sequence[int]) -> list[int]:
        """Play a group of four without upsets, so that no tie-break is needed. Return the top two."""
        for round_index, pairs in enumerate(GROUP_ROUNDS):
            for index_a, index_b in pairs:
                self.play_match((entries[index_a], entries[index_b]), f"R{round_index + 1}", round_index, 0)
        self.matches_by_grid_key["2--1"] = self.matches[-1]
        return sorted(entries)[:2]

    def play_match(
        self, pair: Sequence[int | None], round_name: str, day_index: int, upset_probability: float = UPSET_PROBABILITY
    ) -> int:
        entries = sorted(entry for entry in pair if entry is not None)
        winning_entry = entries[-1] if self.tournament.random.random() < upset_probability else entries[0]
        side_a, side_b = map(self.build_entry_side, pair)
        seed_a, seed_b = (str(entry + 1) if entry is not None and entry < self.seed_count else None for entry in pair)

        match = self.tournament.build_match(self.discipline, side_a, side_b, pair.index(winning_entry) + 1, day_index)
        match.update(team1seed=seed_a, team2seed=seed_b, roundName=round_name, drawName=self.name, drawCode=self.name)
        self.matches.append(match | BYE_FIELDS if None in pair else match)
        return winning_entry

    def build_entry_side(self, entry: int | None) -> Document:
        if entry is None:
            return {"players": []}
        return build_team(entry) if self.discipline == "team" else build_side(self.discipline, entry)

    def build_document(self) -> Document:
        grid = {
            key: {"match": match | {"tournamentCode": self.tournament.id}}
            for key, match in self.matches_by_grid_key.items()
        }
        return {"results": grid, "matches": self.matches}


def list_seeded_slots(entries: Sequence[int | None]) -> list[int | None]:
    """Spread a power-of-two number of entries, best first, so that the best meet last."""
    ranks = [0, 1]
    while len(ranks) < len(entries):
        pairs = [[rank, 2 * len(ranks) - 1 - rank] for rank in ranks]
        ranks = [rank for index, pair in enumerate(pairs) for rank in (pair if index < len(pairs) / 2 else pair[::-1])]
    return [entries[rank] for rank in ranks]


def play_open_category(tournament: SampleTournament, discipline: str) -> list[SampleDraw]:
    """A draw of 32 with 8 seeds. Men's singles has a qualifying draw, and women's doubles a bye."""
    draws = [SampleDraw(tournament, discipline, seed_count=8)]
    entries: list[int | None] = list(range(32))
    if discipline == "MS":
        draws.append(SampleDraw(tournament, discipline, "Qualification"))
        entries[28:] = draws[1].play_knockout(list_seeded_slots(range(28, 36)), winner_count=4)
    if discipline == "WD":
        entries[-1] = None

    draws[0].play_knockout(list_seeded_slots(entries), first_day_index=1)
    return draws


def play_group_category(tournament: SampleTournament, discipline: str) -> list[SampleDraw]:
    """Two groups of four, then semi-finals and a final."""
    group_a, group_b, knockout = (SampleDraw(tournament, discipline, name, 2) for name in ("Group A", "Group B", ""))
    winner_a, runner_up_a = group_a.play_group([0, 3, 4, 7])
    winner_b, runner_up_b = group_b.play_group([1, 2, 5, 6])
    knockout.play_knockout([winner_a, runner_up_b, runner_up_a, winner_b], first_day_index=len(GROUP_ROUNDS))
    return [group_a, group_b, knockout]
