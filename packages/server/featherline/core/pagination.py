"""Keyset pagination with signed cursors."""

from collections.abc import Sequence
from typing import Annotated, Any, Generic, TypeVar

from flask import request
from itsdangerous import BadData, URLSafeSerializer
from pydantic import Field
from sqlakeyset import InvalidPage, Marker, serialize_bookmark, unserialize_bookmark
from sqlakeyset.columns import OC, parse_ob_clause
from sqlakeyset.paging import where_condition_for_page
from sqlakeyset.sqla import group_by_clauses
from sqlalchemy import Row, Select

from featherline.core.database import db
from featherline.core.errors import InvalidFieldsError
from featherline.core.resources import get_settings
from featherline.core.schemas import RequestSchema, ResponseSchema

ItemT = TypeVar("ItemT")


class PageQuery(RequestSchema):
    cursor: Annotated[str, Field(max_length=1000)] | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50


class Page(ResponseSchema, Generic[ItemT]):
    """Subclass it per item type, so that the OpenAPI schema has a plain name."""

    items: list[ItemT]
    next_cursor: str | None = None


def paginate_rows(
    statement: Select[*tuple[Any, ...]], query: PageQuery, *, sort_name: str = ""
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor.

    The ORDER BY of `statement` must be unique and free of nulls. A cursor shows its sort keys to the client.
    An endpoint with several sort orders passes `sort_name`, so that one order refuses the cursor of another.
    """
    salt = f"cursor:{request.endpoint}:{sort_name}"
    serializer = URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt=salt)
    sort_columns = parse_ob_clause(statement)
    if query.cursor:
        statement = filter_after_cursor(statement, sort_columns, query.cursor, serializer)

    # `sqlakeyset.select_page` gives these columns new labels on every call, which defeats the compiled statement cache.
    sort_keys = [column.comparable_value.label(f"sort_key_{index}") for index, column in enumerate(sort_columns)]
    result = db.session.execute(statement.add_columns(*sort_keys).limit(query.limit + 1))
    column_count = len(result.keys()) - len(sort_keys)
    replay_result = result.freeze()

    keyed_rows = replay_result().all()
    rows = replay_result().columns(*range(column_count)).fetchmany(query.limit)
    if len(keyed_rows) <= query.limit:
        return rows, None
    return rows, serializer.dumps(serialize_bookmark(Marker(keyed_rows[query.limit - 1][column_count:])))


def filter_after_cursor(
    statement: Select[*tuple[Any, ...]], sort_columns: list[OC], cursor: str, serializer: URLSafeSerializer
) -> Select[*tuple[Any, ...]]:
    try:
        marker = unserialize_bookmark(serializer.loads(cursor))
        condition = where_condition_for_page(sort_columns, marker.place or (), db.engine.dialect)
    except (BadData, InvalidPage):
        raise InvalidFieldsError({"cursor": "This list has changed. Refresh it and try again."}) from None
    is_grouped = bool(group_by_clauses(statement))  # type: ignore[no-untyped-call]
    return statement.having(condition) if is_grouped else statement.where(condition)
