"""Writes many rows in one statement, and touches only the rows that differ."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Executable,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    delete,
    func,
    literal,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert

from featherline.core.database import db
from featherline.core.models import Base

Row = dict[str, Any]

INSERT_ONLY_COLUMN_NAMES = {"published_at"}


def insert_rows(model: type[Base], rows: Sequence[Row]) -> None:
    """Faster than `upsert_rows` for rows that are known to be new."""
    if rows:
        db.session.execute(
            build_insert_statement(model.__tablename__, tuple(rows[0])), {"rows": to_json(rows).decode()}
        )


def upsert_rows(model: type[Base], rows: Sequence[Row]) -> Sequence[UUID]:
    """Insert or update `rows`, which all have the same keys. Return the first key column of each row that changed."""
    if not rows:
        return []
    statement = build_upsert_statement(model.__tablename__, tuple(rows[0]))
    return db.session.scalars(statement, {"rows": to_json(rows).decode()}).all()


@cache
def build_insert_statement(table_name: str, column_names: tuple[str, ...]) -> Insert:
    """The rows travel as one JSON parameter, which costs far less than a bound parameter for each value."""
    table = Base.metadata.tables[table_name]
    source = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(name, table.c[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
    return insert(table).from_select(column_names, select(source))


@cache
def build_upsert_statement(table_name: str, column_names: tuple[str, ...]) -> Executable:
    table = Base.metadata.tables[table_name]
    statement = build_insert_statement(table_name, column_names)

    names = [name for name in column_names if not table.c[name].primary_key and name not in INSERT_ONLY_COLUMN_NAMES]
    new_values: Row = {name: statement.excluded[name] for name in names}
    has_changed = tuple_(*(table.c[name] for name in names)).is_distinct_from(tuple_(*new_values.values()))
    if "version" in table.c:
        new_values["version"] = table.c.version + 1

    upsert = statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values, where=has_changed)
    return upsert.returning(table.primary_key.columns[0])


def delete_other_rows(model: type[Base], scope: ColumnElement[bool], rows: Sequence[Row]) -> int:
    """Delete the rows in `scope` that are not among `rows`, and return their number."""
    key_columns = Base.metadata.tables[model.__tablename__].primary_key.columns
    current_keys = {tuple(row[key_column.name] for key_column in key_columns) for row in rows}
    stale_keys = set(map(tuple, db.session.execute(select(*key_columns).where(scope)))) - current_keys
    if stale_keys:
        db.session.execute(delete(model).where(tuple_(*key_columns).in_(stale_keys)))
    return len(stale_keys)


def build_any_id(ids: list[UUID]) -> ColumnElement[bool]:
    """One array parameter, because a statement takes at most 65,535 parameters."""
    return any_(literal(ids, ARRAY(Uuid)))
