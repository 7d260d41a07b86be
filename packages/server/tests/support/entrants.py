from uuid import UUID

from featherline.rules.allocation import Entrant


def build_entrants(entry_count, seed_count=0, clubs=""):
    """`clubs` holds one letter per entrant, for as many entrants as have a club."""
    return [
        Entrant(UUID(int=index + 1), index + 1 if index < seed_count else None, frozenset(clubs[index : index + 1]))
        for index in range(entry_count)
    ]
