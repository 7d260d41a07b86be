"""Recognises the column headings of an entry list."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto

from featherline.rules.disciplines import Discipline

MAX_PLAYER_NUMBER = Discipline.TEAM.max_player_count
MAX_HEADING_LENGTH = 200


class ColumnField(StrEnum):
    CATEGORY = auto()
    ENTRY_NUMBER = auto()
    TEAM_NAME = auto()
    SEED = auto()
    STATUS = auto()
    PAID = auto()
    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    GENDER = auto()
    BIRTH_YEAR = auto()
    PHONE = auto()
    CLUB = auto()


NAME_FIELDS = (ColumnField.NAME, ColumnField.FIRST_NAME, ColumnField.LAST_NAME)
PLAYER_FIELDS = (*NAME_FIELDS, ColumnField.GENDER, ColumnField.BIRTH_YEAR, ColumnField.PHONE, ColumnField.CLUB)

# Each pattern matches a heading's words, joined without spaces, after `FILLER_WORDS` and numbers are removed.
HEADING_PATTERNS = {
    ColumnField.CATEGORY: r"(category|categories|events?|draw)(name|entered)?|discipline",
    ColumnField.ENTRY_NUMBER: r"(entry)?(no|nr|number|#)",
    ColumnField.TEAM_NAME: r"team(name)?",
    ColumnField.SEED: r"seed(ing|ed|no|number)?",
    ColumnField.STATUS: r"(entry)?status",
    ColumnField.PAID: r"(entry)?(fee)?paid|payment(status|received)",
    ColumnField.NAME: r"(full)?names?",
    ColumnField.FIRST_NAME: r"(first|given|fore)names?",
    ColumnField.LAST_NAME: r"(last|family|sur)name",
    ColumnField.GENDER: r"gender|sex|mf",
    ColumnField.BIRTH_YEAR: r"birth(year|date|day)|(year|date)birth|dob|yob|born",
    ColumnField.PHONE: r"(contact|mobile|cell)?(phone|telephone|tel|mobile|cell)(no|number|#)?|contact(no|number)",
    ColumnField.CLUB: r"club(name|team)?",
}
PLAYER_WORDS = {"player", "players", "entrant", "participant", "partner", "partners"}
FILLER_WORDS = PLAYER_WORDS | {"s", "of", "your", "what", "is", "which", "are", "you", "entering", "doubles"}


@dataclass(frozen=True)
class ColumnTarget:
    """What a column holds. `player_number` is 2 for the partner, and 1 for a field of the whole entry."""

    field: ColumnField
    player_number: int = 1


def recognise_heading(heading: str) -> ColumnTarget | None:
    """Read a heading such as "Partner's date of birth (optional)", "player_3_club" or "BirthYear"."""
    spaced_heading = re.sub(r"\(.*?\)|(?<=[a-z])(?=[A-Z])", " ", heading[:MAX_HEADING_LENGTH])
    words = re.findall(r"[^\W\d_]+|#", spaced_heading.casefold())
    key = "".join(word for word in words if word not in FILLER_WORDS)
    if not key and PLAYER_WORDS.intersection(words):
        key = "name"

    field = next((field for field, pattern in HEADING_PATTERNS.items() if re.fullmatch(pattern, key)), None)
    if field is None or field not in PLAYER_FIELDS:
        return ColumnTarget(field) if field else None

    number_match = re.search(r"\d+", spaced_heading)
    player_number = (int(number_match[0]) if number_match else 1) + any(word.startswith("partner") for word in words)
    return ColumnTarget(field, player_number) if 1 <= player_number <= MAX_PLAYER_NUMBER else None


def map_columns(headings: Sequence[str]) -> dict[ColumnTarget, int]:
    """Return the column index of each recognised target.

    A player's field that appears again, as in "Name, Club, Partner, Club", belongs to the player named before it.
    """
    column_indexes: dict[ColumnTarget, int] = {}
    current_player_number = 1
    for column_index, heading in enumerate(headings):
        target = recognise_heading(heading)
        if target is None:
            continue
        if target in column_indexes and target.field in PLAYER_FIELDS:
            target = ColumnTarget(target.field, current_player_number)
        if target.field in NAME_FIELDS:
            current_player_number = target.player_number
        column_indexes.setdefault(target, column_index)
    return column_indexes
