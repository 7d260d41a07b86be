"""Finds each sheet's header row and the meaning of its columns."""

from dataclasses import dataclass
from functools import cached_property

from featherline.modules.entry_lists.schemas import SheetOptions
from featherline.modules.entry_lists.sheets import Sheet, SheetRow
from featherline.rules.entry_list_cells import clean_cell
from featherline.rules.entry_list_columns import NAME_FIELDS, PLAYER_FIELDS, ColumnField, ColumnTarget, map_columns

HEADER_SEARCH_ROW_COUNT = 20


@dataclass(frozen=True)
class SheetLayout:
    sheet_index: int
    name: str
    is_skipped: bool
    header: SheetRow
    data_rows: list[SheetRow]
    column_indexes: dict[ColumnTarget, int]

    @cached_property
    def player_numbers(self) -> list[int]:
        return sorted({target.player_number for target in self.column_indexes if target.field in NAME_FIELDS})

    def has_column(self, field: ColumnField) -> bool:
        return ColumnTarget(field) in self.column_indexes

    def get_cell(self, row: SheetRow, field: ColumnField, player_number: int = 1) -> str:
        column_index = self.column_indexes.get(ColumnTarget(field, player_number))
        return clean_cell(row.cells[column_index]) if column_index in row.cells else ""


def build_layout(sheet: Sheet, options: SheetOptions) -> SheetLayout:
    header = find_header(sheet.rows, options.header_row_number)
    chosen_indexes = {choice.column_index for choice in options.columns}
    column_indexes = {target: index for target, index in map_row(header).items() if index not in chosen_indexes}
    for choice in options.columns:
        if choice.field:
            player_number = choice.player_number if choice.field in PLAYER_FIELDS else 1
            column_indexes[ColumnTarget(choice.field, player_number)] = choice.column_index

    # Lists that were pasted together repeat their header.
    data_rows = [row for row in sheet.rows if row.number > header.number and row.cells != header.cells]
    return SheetLayout(options.sheet_index, sheet.name, options.is_skipped, header, data_rows, column_indexes)


def find_header(rows: list[SheetRow], row_number: int | None) -> SheetRow:
    """Without `row_number`, take the first row with the most recognised headings, or else with the most cells."""
    if row_number is not None:
        return next((row for row in rows if row.number == row_number), SheetRow(row_number, {}))

    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    best_row = max(first_rows, key=count_headings)
    return best_row if count_headings(best_row) else max(first_rows, key=lambda row: len(row.cells))


def count_headings(row: SheetRow) -> int:
    """Return 0 without a name heading, because values such as "No" and "Paid" also look like headings."""
    targets = map_row(row)
    return len(targets) if any(target.field in NAME_FIELDS for target in targets) else 0


def map_row(row: SheetRow) -> dict[ColumnTarget, int]:
    return map_columns([row.cells.get(index, "") for index in range(max(row.cells, default=0) + 1)])
