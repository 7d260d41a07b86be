"""Text search that ignores letter case, accents and word order."""

import re

from anyascii import anyascii
from psycopg import Cursor
from psycopg.abc import Params
from sqlalchemy import ColumnElement, Engine, Index, and_, event, false
from sqlalchemy.orm import InstrumentedAttribute


def normalize_search_text(*texts: str | None) -> str:
    """Return the words of `texts` in lower-case ASCII, separated by single spaces."""
    ascii_text = anyascii(" ".join(text for text in texts if text)).lower().replace("'", "")
    return " ".join(re.findall(r"[a-z0-9]+", ascii_text))


def build_search_filter(column: InstrumentedAttribute[str], query: str) -> ColumnElement[bool]:
    """Match rows whose normalised `column` contains every word of `query`."""
    words = normalize_search_text(query).split()
    return and_(*(column.like(f"%{word}%") for word in words)) if words else false()


def build_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


@event.listens_for(Engine, "do_execute")
def execute_search_unprepared(cursor: Cursor, statement: str, parameters: Params, _context: object) -> bool:
    """Return whether `statement` was executed here.

    psycopg prepares a repeated statement, and PostgreSQL may then plan it once for all parameters. The best plan for a
    search depends on how common its words are, and the wrong one reads the whole table.
    """
    is_search = " LIKE " in statement
    if is_search:
        cursor.execute(statement, parameters, prepare=False)
    return is_search
