from enum import StrEnum


class Discipline(StrEnum):
    MS = "MS"
    WS = "WS"
    MD = "MD"
    WD = "WD"
    XD = "XD"
    TEAM = "team"
    TRIPLES = "3v3"

    @property
    def min_player_count(self) -> int:
        """Players that an entry needs; also the size of a side, except in a team tie."""
        if self in (Discipline.MS, Discipline.WS):
            return 1
        return 3 if self in (Discipline.TEAM, Discipline.TRIPLES) else 2

    @property
    def max_player_count(self) -> int:
        return 20 if self is Discipline.TEAM else self.min_player_count
