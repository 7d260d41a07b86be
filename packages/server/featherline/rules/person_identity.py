"""Decides whether two typed names, each with an optional birth year and club, can be the same person."""

import re
import unicodedata
from dataclasses import dataclass

# Apostrophes and the combining accents of Latin, Greek and Cyrillic. Other scripts' marks distinguish names.
IGNORED_CHARACTERS = re.compile("['’‘`\u0300-\u036f]")
WORD_SEPARATORS = re.compile(r"[\s.,\-–]+")


def build_name_key(name: str) -> str:
    """Return `name` without letter case, accents and punctuation. It is not transliterated: 王伟 is not 王薇."""
    unaccented_name = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", name).casefold())
    return WORD_SEPARATORS.sub(" ", unaccented_name).strip() or name


@dataclass(frozen=True)
class PersonIdentity:
    name_key: str
    birth_year: int | None
    club_key: str | None

    @classmethod
    def from_details(cls, name: str, birth_year: int | None, club: str | None) -> "PersonIdentity":
        return cls(build_name_key(name), birth_year, build_name_key(club) if club else None)

    def is_compatible(self, other: "PersonIdentity") -> bool:
        """Whether the names are equal and no detail that both identities have differs."""
        detail_pairs = ((self.birth_year, other.birth_year), (self.club_key, other.club_key))
        return self.name_key == other.name_key and all(None in pair or pair[0] == pair[1] for pair in detail_pairs)
