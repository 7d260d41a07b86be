"""Everything that the imported files say about one tournament or one player.

A snapshot is stored, each new file is merged into it, and the public rows are rebuilt from the result. Each kind of
file has its own field, so the order of the files makes no difference.
"""

from datetime import datetime
from typing import Self

from pydantic import BaseModel, Field

from featherline.modules.bwf_import.biographies import PlayerSummaryRecord
from featherline.modules.bwf_import.records import MatchRecord, PlayerRecord, TournamentRecord
from featherline.modules.bwf_import.results import get_match_status
from featherline.rules.scoring import MatchStatus

# A match's round index and its index within the round, both from 0.
GridCell = tuple[int, int]
# Whether the match gives a country, its time, its id, and whether it came from a draw file.
AppearanceRank = tuple[bool, datetime, str, bool]


def rank_progress(record: MatchRecord) -> tuple[bool, bool, int]:
    """A bye ranks as an unplayed match with both sides known, because either can replace the other."""
    if record.is_bye:
        return False, False, 2
    status = get_match_status(record)
    return status.is_complete, status is MatchStatus.LIVE, record.known_side_count


def choose_record(preferred: MatchRecord, other: MatchRecord | None) -> MatchRecord:
    """Return `preferred`, unless it was evidently saved earlier in the tournament than `other`."""
    return max(preferred, other, key=rank_progress) if other else preferred


def choose_records(preferred: dict[str, MatchRecord], others: dict[str, MatchRecord]) -> dict[str, MatchRecord]:
    return {match_id: choose_record(record, others.get(match_id)) for match_id, record in preferred.items()}


class Snapshot(BaseModel):
    def serialize_content(self) -> str:
        return self.model_dump_json(by_alias=False, exclude_none=True)


class DrawSnapshot(BaseModel):
    matches_by_id: dict[str, MatchRecord]
    cells_by_match_code: dict[str, GridCell]


class TournamentSnapshot(Snapshot):
    # Null while the tournament is known only by the name that an operator gave.
    code: str | None = None
    operator_name: str | None = None
    external_id: str | None = None
    calendar_entry: TournamentRecord | None = None
    detail: TournamentRecord | None = None
    draws_by_code: dict[str, DrawSnapshot] = Field(default_factory=dict)
    day_matches_by_id: dict[str, MatchRecord] = Field(default_factory=dict)

    @property
    def has_matches(self) -> bool:
        return bool(self.draws_by_code or self.day_matches_by_id)

    def merge_snapshot(self, newer: Self) -> None:
        for field_name in ("code", "operator_name", "external_id", "calendar_entry", "detail"):
            setattr(self, field_name, getattr(newer, field_name) or getattr(self, field_name))
        self.day_matches_by_id |= choose_records(newer.day_matches_by_id, self.day_matches_by_id)

        # A draw file lists the whole draw, so a match that it no longer has is dropped.
        for draw_code, draw in newer.draws_by_code.items():
            older_draw = self.draws_by_code.get(draw_code)
            matches_by_id = choose_records(draw.matches_by_id, older_draw.matches_by_id if older_draw else {})
            self.draws_by_code[draw_code] = draw.model_copy(update={"matches_by_id": matches_by_id})

    def list_matches(self) -> list[MatchRecord]:
        """Return one record per match, by id. Of two equally advanced records, the draw file's is used."""
        matches_by_id = dict(self.day_matches_by_id)
        for _, draw in sorted(self.draws_by_code.items()):
            matches_by_id |= choose_records(draw.matches_by_id, matches_by_id)
        return [record for _, record in sorted(matches_by_id.items())]


class PlayerSnapshot(Snapshot):
    # Spellings and countries change, so the player's latest match supplies them.
    appearance: tuple[AppearanceRank, PlayerRecord] | None = None
    summary: PlayerSummaryRecord | None = None

    def add_appearance(self, rank: AppearanceRank, player: PlayerRecord) -> None:
        if self.appearance is None or rank >= self.appearance[0]:
            self.appearance = (rank, player)

    def merge_snapshot(self, newer: Self) -> None:
        if newer.summary:
            self.summary = newer.summary
        if newer.appearance:
            self.add_appearance(*newer.appearance)
