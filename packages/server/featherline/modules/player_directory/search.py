"""Ranks players by how well their name matches a search, then by popularity."""

from typing import Any

from sqlalchemy import Select, and_, case, func, select, union

from featherline.core.search import build_search_filter, normalize_search_text
from featherline.modules.players.models import Player

# A single letter matches most players, so only this many of the most popular matches are ranked.
MAX_CANDIDATE_COUNT = 300

POPULARITY_ORDER = (Player.popularity.desc(), Player.id.desc())


def apply_player_search(statement: Select[*tuple[Any, ...]], text: str) -> Select[*tuple[Any, ...]]:
    """Filter and order `statement`: whole words in any order first, then word prefixes, then other substrings."""
    words = normalize_search_text(text).split()
    has_substrings = build_search_filter(Player.search_text, text)
    has_words = and_(has_substrings, *(Player.search_text.regexp_match(f"(^| ){word}( |$)") for word in words))
    has_prefixes = and_(has_substrings, *(func.concat(" ", Player.search_text).contains(f" {word}") for word in words))

    popular_ids = select(Player.id).where(Player.is_searchable).order_by(*POPULARITY_ORDER).limit(MAX_CANDIDATE_COUNT)
    candidate_ids = union(popular_ids.where(has_words), popular_ids.where(has_substrings))
    relevance = case((has_words, 2), (has_prefixes, 1), else_=0)
    return statement.where(Player.id.in_(candidate_ids)).order_by(relevance.desc(), *POPULARITY_ORDER)
