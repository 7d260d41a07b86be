"""The names that users see for rounds, groups and slots that wait for a qualifier."""

from string import ascii_uppercase

THIRD_PLACE_ROUND_NAME = "Third place"
ROUND_NAMES_BY_SIZE = {2: "Final", 4: "Semi-final", 8: "Quarter-final"}


def format_round_name(round_number: int, round_count: int) -> str:
    """Name a knockout round. `round_number` starts at 1, and round `round_count` is the final."""
    size = 2 ** (round_count - round_number + 1)
    return ROUND_NAMES_BY_SIZE.get(size, f"Last {size}")


def format_group_name(group_index: int) -> str:
    """Return "Group A" for index 0 and "Group AA" for index 26."""
    prefix_number, letter_index = divmod(group_index, len(ascii_uppercase))
    prefix = ascii_uppercase[prefix_number - 1] if prefix_number else ""
    return f"Group {prefix}{ascii_uppercase[letter_index]}"


def format_qualifier_label(group_name: str, rank: int) -> str:
    return f"{'Winner' if rank == 1 else 'Runner-up'}, {group_name}"
