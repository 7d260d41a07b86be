"""Whether an entry's players suit its discipline."""

from collections.abc import Sequence

from featherline.rules.disciplines import Discipline

# The most men and the most women that a side of each discipline has.
MAX_GENDER_COUNTS = {
    Discipline.MS: {"m": 1, "f": 0},
    Discipline.WS: {"m": 0, "f": 1},
    Discipline.MD: {"m": 2, "f": 0},
    Discipline.WD: {"m": 0, "f": 2},
    Discipline.XD: {"m": 1, "f": 1},
}


def find_player_count_problem(category_name: str, discipline: Discipline, player_count: int) -> str | None:
    """Return a message for the user, or `None` if `player_count` suits `discipline`."""
    minimum, maximum = discipline.min_player_count, discipline.max_player_count
    if minimum <= player_count <= maximum:
        return None
    if maximum == 1:
        return f"{category_name} is singles, so an entry has one player"
    if (player_count, maximum) == (1, 2):
        return f"{category_name} needs a partner"
    expected_count = str(minimum) if minimum == maximum else f"{minimum} to {maximum}"
    return f"{category_name} needs {expected_count} players"


def has_gender_mismatch(discipline: Discipline, genders: Sequence[str | None]) -> bool:
    """Only `m` and `f` are evidence of a mismatch; `other` and unknown genders fit every discipline."""
    return any(genders.count(gender) > limit for gender, limit in MAX_GENDER_COUNTS.get(discipline, {}).items())
