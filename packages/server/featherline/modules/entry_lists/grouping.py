"""Groups a sheet's rows into entries: a pair or a team may take one row, or one row per player."""

from collections.abc import Hashable
from dataclasses import dataclass, field
from uuid import UUID

from featherline.modules.entry_lists.category_labels import CategoryMatcher
from featherline.modules.entry_lists.layout import SheetLayout
from featherline.modules.entry_lists.sheets import SheetRow
from featherline.modules.events.models import Category
from featherline.rules.disciplines import Discipline
from featherline.rules.entry_list_columns import ColumnField


@dataclass(frozen=True)
class RowGroup:
    layout: SheetLayout
    category_label: str
    category: Category | None
    team_name: str | None
    rows: list[SheetRow] = field(default_factory=list)

    @property
    def category_id(self) -> UUID | None:
        return self.category.id if self.category else None

    def get_cell(self, column_field: ColumnField) -> str:
        """Return the first value that one of the rows has for a field of the whole entry."""
        return next(filter(None, (self.layout.get_cell(row, column_field) for row in self.rows)), "")


def group_rows(layout: SheetLayout, matcher: CategoryMatcher) -> list[RowGroup]:
    groups: dict[Hashable, RowGroup] = {}
    group = None
    for row in layout.data_rows:
        if group is None or not is_continuation(group, row):
            group = build_empty_group(layout, row, matcher)
            is_roster_row = len(layout.player_numbers) == 1
            key = (group.category, group.team_name.casefold()) if group.team_name and is_roster_row else row.number
            group = groups.setdefault(key, group)
        group.rows.append(row)
    return list(groups.values())


def build_empty_group(layout: SheetLayout, row: SheetRow, matcher: CategoryMatcher) -> RowGroup:
    label = (
        layout.get_cell(row, ColumnField.CATEGORY) if layout.has_column(ColumnField.CATEGORY) else layout.name.strip()
    )
    category = matcher.find_category(label)
    # In singles and doubles lists, a "Team" column names a club or county side and must not join rows.
    has_team_name = category is not None and category.discipline in (Discipline.TEAM, Discipline.TRIPLES)
    team_name = layout.get_cell(row, ColumnField.TEAM_NAME) if has_team_name else ""
    return RowGroup(layout, label, category, team_name or None)


def is_continuation(group: RowGroup, row: SheetRow) -> bool:
    """Tournament Planner numbers each entry, and lists its further players on unnumbered rows below it."""
    layout, entry_number = group.layout, group.get_cell(ColumnField.ENTRY_NUMBER)
    if not entry_number or group.category is None or len(layout.player_numbers) > 1:
        return False
    return (
        len(group.rows) < group.category.discipline.max_player_count
        and layout.get_cell(row, ColumnField.ENTRY_NUMBER) in ("", entry_number)
        and layout.get_cell(row, ColumnField.CATEGORY) in ("", group.category_label)
    )
