"""Keyset pagination with signed cursors."""

from collections.abc import Sequence
from typing import Annotated, Any, Generic, TypeVar

from flask import request
from itsdangerous import BadData, URLSafeSerializer
from pydantic import Field
from sqlakeyset import InvalidPage, select_page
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
    try:
        bookmark = serializer.loads(query.cursor) if query.cursor else None
        page = select_page(db.session(), statement, per_page=query.limit, page=bookmark)
    except (BadData, InvalidPage):
        raise InvalidFieldsError({"cursor": "This list has changed. Refresh it and try again."}) from None

    return page, serializer.dumps(page.paging.bookmark_next) if page.paging.has_next else None
