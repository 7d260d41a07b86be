"""Finds each match's round and position in its draw, and the entries in the draw's slots."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from itertools import count

from featherline.modules.bwf_import.parsing import MAX_DRAW_SIZE, UNKNOWN_TIME, InvalidFileError
from featherline.modules.bwf_import.records import MatchRecord
from featherline.modules.bwf_import.rounds import (
    get_draw_type,
    is_third_place_match,
    parse_entry_count,
    parse_round_number,
)
from featherline.modules.bwf_import.snapshots import GridCell
from featherline.modules.draws.models import DrawType
from featherline.rules.advancement import THIRD_PLACE_POSITION


@dataclass(frozen=True)
class DrawLayout:
    cells_by_match_id: dict[str, GridCell]
    # The entry key of each slot, which is empty for a bye.
    slot_entry_keys: list[str]


def build_layout(records: list[MatchRecord], cells_by_match_code: dict[str, GridCell]) -> DrawLayout:
    if get_draw_type(records[0]) is DrawType.GROUP:
        return build_group_layout(records)

    bracket_records = [record for record in records if not is_third_place_match(record)] or records
    if all(record.code in cells_by_match_code for record in bracket_records):
        cells = {record.id: cells_by_match_code[record.code or ""] for record in bracket_records}
    else:
        cells = infer_bracket_cells(bracket_records)

    third_place_cell = (max(cells.values())[0], THIRD_PLACE_POSITION - 1)
    return DrawLayout(
        {record.id: cells.get(record.id, third_place_cell) for record in records},
        list_bracket_slots(bracket_records, cells),
    )


def build_group_layout(records: list[MatchRecord]) -> DrawLayout:
    """Rounds that BWF does not number are filled in order of time."""
    records = sorted(records, key=lambda record: record.approximate_time or UNKNOWN_TIME)
    entry_keys = list(dict.fromkeys(filter(None, (side.entry_key for record in records for side in record.sides))))
    group_size = next(size for size in count(2) if size * (size - 1) // 2 >= len(records))

    cells = {}
    match_counts: Counter[int] = Counter()
    for record_index, record in enumerate(records):
        round_number = parse_round_number(record) or record_index // (group_size // 2) + 1
        cells[record.id] = (round_number - 1, match_counts[round_number])
        match_counts[round_number] += 1
    return DrawLayout(cells, entry_keys)


def infer_bracket_cells(records: list[MatchRecord]) -> dict[str, GridCell]:
    """Rebuild a missing grid from the last round backwards: a match feeds the side that its winner plays on next.

    BWF numbers a round's matches from the top, so the other matches take the free positions in order of `code`.
    """
    records_by_entry_count = defaultdict(list)
    match_counts = Counter(record.round_name for record in records)
    for record in sorted(records, key=lambda record: (len(record.code or ""), record.code or "")):
        records_by_entry_count[parse_entry_count(record) or 2 * match_counts[record.round_name]].append(record)

    cells: dict[str, GridCell] = {}
    next_side_indexes: dict[str, int] = {}
    for rounds_from_end, (_, round_records) in enumerate(sorted(records_by_entry_count.items()), start=1):
        records_by_index = assign_match_indexes(round_records, next_side_indexes)
        round_index = len(records_by_entry_count) - rounds_from_end
        cells |= {record.id: (round_index, match_index) for match_index, record in records_by_index.items()}
        next_side_indexes = {
            side.entry_key: 2 * match_index + side_index
            for match_index, record in records_by_index.items()
            for side_index, side in enumerate(record.sides)
            if side.entry_key
        }
    return cells


def assign_match_indexes(records: list[MatchRecord], next_side_indexes: dict[str, int]) -> dict[int, MatchRecord]:
    records_by_index: dict[int, MatchRecord] = {}
    unassigned_records = []
    for record in records:
        indexes = [next_side_indexes[side.entry_key] for side in record.sides if side.entry_key in next_side_indexes]
        if indexes and indexes[0] not in records_by_index:
            records_by_index[indexes[0]] = record
        else:
            unassigned_records.append(record)

    free_indexes = (index for index in count() if index not in records_by_index)
    return records_by_index | dict(zip(free_indexes, unassigned_records, strict=False))


def list_bracket_slots(records: list[MatchRecord], cells: dict[str, GridCell]) -> list[str]:
    """An entry that first appears after the first round takes the top slot of its section."""
    used_slot_count = max((match_index + 1) * 2 ** (round_index + 1) for round_index, match_index in cells.values())
    if used_slot_count > MAX_DRAW_SIZE:
        raise InvalidFileError(f"This draw has more than {MAX_DRAW_SIZE} positions")

    entry_keys = [""] * (1 << (used_slot_count - 1).bit_length())
    for record in sorted(records, key=lambda record: cells[record.id]):
        round_index, match_index = cells[record.id]
        for side_index, side in enumerate(record.sides):
            slot_index = (2 * match_index + side_index) * 2**round_index
            if not entry_keys[slot_index] and side.entry_key not in entry_keys:
                entry_keys[slot_index] = side.entry_key
    return entry_keys
