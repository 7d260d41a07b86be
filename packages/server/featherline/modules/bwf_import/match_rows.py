"""Builds the rows of one category's entries and matches."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID, uuid5

from featherline.core.clock import get_current_time
from featherline.modules.bwf_import.bulk_writes import Row
from featherline.modules.bwf_import.player_storage import derive_player_id
from featherline.modules.bwf_import.records import MatchRecord, SideRecord
from featherline.modules.bwf_import.results import get_match_status, read_result
from featherline.modules.bwf_import.rounds import get_round_name
from featherline.modules.bwf_import.snapshots import GridCell
from featherline.modules.entries.models import Entry, EntryMember, EntryStatus
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.rules.scoring import MatchStatus, ScoringFormat, Side

RowsByModel = dict[type, list[Row]]

MAX_LIVE_DURATION = timedelta(hours=3)


@dataclass
class CategoryRowBuilder:
    rows: RowsByModel
    event_id: UUID
    category_id: UUID
    entries_by_key: dict[str, Row] = field(default_factory=dict)
    members_by_player_id: dict[str, list[Row]] = field(default_factory=lambda: defaultdict(list))
    player_ids_by_entry_id: dict[UUID, set[str]] = field(default_factory=lambda: defaultdict(set))
    scorings: list[ScoringFormat] = field(default_factory=list)

    def add_match(self, record: MatchRecord, draw_id: UUID | None = None, cell: GridCell = (0, 0)) -> None:
        """Add the match with its entries and rubbers. A bye adds only its entry."""
        entry_a_id, entry_b_id = self.add_entry(record, 0), self.add_entry(record, 1)
        round_index, match_index = cell
        is_between_byes = round_index == 0 and not (entry_a_id or entry_b_id or record.approximate_time)
        if record.is_bye or is_between_byes:
            return

        columns = {
            "draw_id": draw_id,
            "tie_id": None,
            "round": get_round_name(record, round_index + 1 if draw_id else None),
            "round_number": round_index + 1,
            "position": match_index + 1,
            "entry_a_id": entry_a_id,
            "entry_b_id": entry_b_id,
        }
        match_id = self.add_match_row(record, columns)

        for position, rubber in enumerate(record.rubbers, start=1):
            is_dropped = get_match_status(record).is_complete and get_match_status(rubber) is MatchStatus.SCHEDULED
            if not is_dropped:
                self.add_match_row(rubber, columns | {"draw_id": None, "tie_id": match_id, "position": position})

    def add_entry(self, record: MatchRecord, side_index: int) -> UUID | None:
        side = record.sides[side_index]
        entry_key = side.entry_key
        if not entry_key:
            return None

        if entry_key not in self.entries_by_key:
            self.entries_by_key[entry_key] = {
                "id": uuid5(self.category_id, f"entry:{entry_key}"),
                "event_id": self.event_id,
                "category_id": self.category_id,
                "status": EntryStatus.APPROVED,
                "team_name": get_side_label(side),
                "seed": None,
            }
            self.rows[Entry].append(self.entries_by_key[entry_key])

        entry = self.entries_by_key[entry_key]
        entry["seed"] = entry["seed"] or record.seeds[side_index]
        entry_id: UUID = entry["id"]
        # A team's roster is everyone who was named for one of its rubbers.
        for match in (record, *record.rubbers):
            for player in match.sides[side_index].players:
                self.add_member(entry_id, player.id)
        return entry_id

    def add_member(self, entry_id: UUID, external_id: str) -> None:
        player_ids = self.player_ids_by_entry_id[entry_id]
        if external_id in player_ids:
            return
        player_ids.add(external_id)

        member: Row = {
            "entry_id": entry_id,
            "player_id": derive_player_id(external_id),
            "category_id": self.category_id,
            "position": len(player_ids),
        }
        self.rows[EntryMember].append(member)

        # A player whose partner was replaced is in two entries, which the index of active members would refuse.
        memberships = self.members_by_player_id[external_id]
        memberships.append(member)
        for membership in memberships:
            membership["is_active"] = len(memberships) == 1

    def add_match_row(self, record: MatchRecord, columns: Row) -> UUID:
        match_id = uuid5(self.event_id, f"match:{record.id}")
        result = read_result(record)
        self.scorings.append(result.scoring)
        is_outdated = result.status is MatchStatus.LIVE and is_live_score_outdated(record)

        self.rows[Match].append(
            {
                "id": match_id,
                "event_id": self.event_id,
                "category_id": self.category_id,
                "external_id": record.id,
                "discipline": record.discipline,
                "seed_a": record.seeds[0],
                "seed_b": record.seeds[1],
                "label_a": get_side_label(record.team_a),
                "label_b": get_side_label(record.team_b),
                "status": MatchStatus.SCHEDULED if is_outdated else result.status,
                "games": [] if is_outdated else [vars(game) for game in result.games],
                "winner": result.winner,
                "court": format_court_name(record.court_name),
                **vars(result.scoring),
                **build_time_columns(record, has_started=not is_outdated and bool(result.games or record.duration)),
                **columns,
            }
        )
        self.rows[MatchPlayer].extend(
            {"match_id": match_id, "player_id": derive_player_id(player.id), "side": side, "position": position}
            for side, side_record in ((Side.A, record.team_a), (Side.B, record.team_b))
            for position, player in enumerate(side_record.players, start=1)
        )
        return match_id


def is_live_score_outdated(record: MatchRecord) -> bool:
    """A file that was saved during a match must not keep it live for ever."""
    return not record.match_time_utc or record.match_time_utc + MAX_LIVE_DURATION < get_current_time()


def get_side_label(side: SideRecord) -> str | None:
    return None if side.players else side.team_name or None


def format_court_name(court_name: str | None) -> str | None:
    return f"Court {court_name}" if court_name and court_name.isdecimal() else court_name or None


def build_time_columns(record: MatchRecord, *, has_started: bool) -> Row:
    started_at = record.match_time_utc if has_started else None
    duration = timedelta(minutes=record.duration or 0)
    return {
        "scheduled_at": record.match_time_utc,
        "scheduled_date": record.match_time.date() if record.match_time and not record.match_time_utc else None,
        "started_at": started_at,
        "finished_at": started_at + duration if started_at and duration and record.winner else None,
    }
