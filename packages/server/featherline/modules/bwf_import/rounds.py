"""Reads BWF's names of draws and rounds, and gives them in the product's words."""

import re

from featherline.modules.bwf_import.records import MatchRecord
from featherline.modules.draws.models import DrawType
from featherline.rules.round_names import THIRD_PLACE_ROUND_NAME, format_round_name

GROUP_NAME_PATTERN = re.compile(r"\b(?:group|pool) (\w+)", re.IGNORECASE)
NUMBERED_ROUND_PATTERN = re.compile(r"\b(?:r|round of |round )(\d{1,3})\b", re.IGNORECASE)
THIRD_PLACE_PATTERN = re.compile(r"3/4|bronze|3rd|third", re.IGNORECASE)
ENTRY_COUNTS_BY_KEYWORD = {"qf": 8, "quarter": 8, "sf": 4, "semi": 4, "final": 2}


def get_draw_type(record: MatchRecord) -> DrawType:
    if find_group_name(record):
        return DrawType.GROUP
    return DrawType.QUALIFYING if "qual" in f"{record.draw_name} {record.round_name}".lower() else DrawType.KNOCKOUT


def find_group_name(record: MatchRecord) -> str | None:
    name_match = GROUP_NAME_PATTERN.search(f"{record.draw_name}, {record.round_name}")
    return f"Group {name_match[1]}" if name_match else None


def get_draw_name(record: MatchRecord) -> str:
    return find_group_name(record) or ("Qualifying" if get_draw_type(record) is DrawType.QUALIFYING else "Main draw")


def is_third_place_match(record: MatchRecord) -> bool:
    return bool(THIRD_PLACE_PATTERN.search(record.round_name or ""))


def parse_round_number(record: MatchRecord) -> int | None:
    """Return the number in "R3" (a group's third round) or "R32" (a knockout round of 32 entries)."""
    number_match = NUMBERED_ROUND_PATTERN.search(record.round_name or "")
    return int(number_match[1]) if number_match else None


def parse_entry_count(record: MatchRecord) -> int | None:
    """Return the number of entries in the match's knockout round, if the round's name gives it."""
    round_name = (record.round_name or "").lower()
    entry_counts = (count for keyword, count in ENTRY_COUNTS_BY_KEYWORD.items() if keyword in round_name)
    return parse_round_number(record) or next(entry_counts, None)


def get_round_name(record: MatchRecord, round_number: int | None) -> str:
    """`round_number` is `None` for a match whose draw has not been imported."""
    if group_name := find_group_name(record):
        return group_name
    if get_draw_type(record) is DrawType.QUALIFYING:
        return f"Qualifying round {round_number}" if round_number else "Qualifying"
    if is_third_place_match(record):
        return THIRD_PLACE_ROUND_NAME
    entry_count = parse_entry_count(record)
    if not entry_count:
        return record.round_name or ""
    return format_round_name(round_number=1, round_count=(entry_count - 1).bit_length())
