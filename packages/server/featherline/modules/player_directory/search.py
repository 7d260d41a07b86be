"""Ranks players by how well their name matches a search, then by popularity."""

from typing import Any

from sqlalchemy import ColumnElement, Select, Text, and_, case, false, func, literal_column, or_, select, union
from sqlalchemy.dialects.postgresql import ARRAY

from featherline.core.search import build_search_filter, normalize_search_text
from featherline.modules.players.models import Player

# A single letter matches most players, so only this many of the most popular matches are ranked.
MAX_CANDIDATE_COUNT = 300
MAX_WORD_COUNT = 8
TRIGRAM_LENGTH = 3

# The expression of the index `ix_players_search_words`.
SEARCH_WORDS = func.string_to_array(Player.search_text, literal_column("' '"), type_=ARRAY(Text))
POPULARITY_ORDER = (Player.popularity.desc(), Player.id.desc())


def apply_player_search(statement: Select[*tuple[Any, ...]], text: str) -> Select[*tuple[Any, ...]]:
    """Filter and order `statement`: whole words in any order first, then word prefixes, then other substrings."""
    words = normalize_search_text(text).split()[:MAX_WORD_COUNT]
    has_substrings = build_search_filter(Player.search_text, " ".join(words))
    has_words = SEARCH_WORDS.contains(words) if words else false()
    has_prefixes = and_(has_substrings, *(build_prefix_filter(word) for word in words))
    # The trigram index finds a shorter string only at the start of a word.
    is_match = has_substrings if any(len(word) >= TRIGRAM_LENGTH for word in words) else has_prefixes

    relevance = case((has_words, 2), (has_prefixes, 1), else_=0).label("relevance")
    ranked_players = select(Player.id, Player.popularity, relevance).where(Player.is_searchable)
    top_players = ranked_players.order_by(*POPULARITY_ORDER).limit(MAX_CANDIDATE_COUNT)
    candidates = union(top_players.where(has_words), top_players.where(is_match)).subquery("candidates")
    return statement.join(candidates, candidates.c.id == Player.id).order_by(
        candidates.c.relevance.desc(), candidates.c.popularity.desc(), candidates.c.id.desc()
    )


def build_prefix_filter(word: str) -> ColumnElement[bool]:
    return or_(Player.search_text.like(f"{word}%"), Player.search_text.like(f"% {word}%"))
