"""The text of a file's sheets, and the limits that both file formats share."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import islice

from featherline.core.errors import InvalidFieldsError, TooLargeError
from featherline.core.http import MEGABYTE
from featherline.core.schemas import collapse_whitespace

MAX_FILE_BYTES = 5 * MEGABYTE
MAX_ROW_COUNT = 10_000
MAX_SHEET_COUNT = 200
MAX_COLUMN_COUNT = 150
MAX_CELL_LENGTH = 300
# Titles and headings do not count towards `MAX_ROW_COUNT`, so reading stops slightly later.
MAX_READ_ROW_COUNT = MAX_ROW_COUNT + 5 * MAX_SHEET_COUNT

INVISIBLE_CHARACTERS = re.compile("[\0-\x08\x0e-\x1b\u200b\u200e\u200f\u202a-\u202e\ufeff]")


class InvalidFileError(InvalidFieldsError):
    def __init__(self, message: str) -> None:
        super().__init__({"file": message})


class TooManyRowsError(TooLargeError):
    def __init__(self) -> None:
        super().__init__(f"An entry list can have at most {MAX_ROW_COUNT:,} rows")


@dataclass(frozen=True)
class SheetRow:
    """`number` is the row number that a spreadsheet shows. `cells` maps column indexes to non-empty text."""

    number: int
    cells: dict[int, str]


@dataclass(frozen=True)
class Sheet:
    name: str
    rows: list[SheetRow]


def collect_rows(raw_rows: Iterable[Sequence[object]], max_row_count: int = MAX_READ_ROW_COUNT) -> list[SheetRow]:
    rows = list(islice(iterate_filled_rows(raw_rows), max_row_count + 1))
    if len(rows) > max_row_count:
        raise TooManyRowsError
    return rows


def iterate_filled_rows(raw_rows: Iterable[Sequence[object]]) -> Iterator[SheetRow]:
    for number, values in enumerate(raw_rows, start=1):
        if any(values) and (cells := format_cells(values[:MAX_COLUMN_COUNT])):
            yield SheetRow(number, cells)


def format_cells(values: Sequence[object]) -> dict[int, str]:
    return {
        index: text for index, value in enumerate(values) if value not in (None, "") and (text := format_cell(value))
    }


def format_cell(value: object) -> str:
    if isinstance(value, date):
        return f"{value:%Y-%m-%d}"
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    text = INVISIBLE_CHARACTERS.sub("", str(value)[:MAX_CELL_LENGTH])
    return collapse_whitespace(unicodedata.normalize("NFC", text))
