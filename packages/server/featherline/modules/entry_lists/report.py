from collections import Counter
from dataclasses import asdict

from featherline.modules.entries.schemas import EntryFormResponse
from featherline.modules.entry_lists.layout import SheetLayout
from featherline.modules.entry_lists.parsing import ListedEntry
from featherline.modules.entry_lists.schemas import (
    CategoryLabelPreview,
    ColumnPreview,
    EntryImportReport,
    RowOutcome,
    RowPreview,
    SheetPreview,
)

SAMPLE_ROW_COUNT = 50


def build_report(encoding: str | None, layouts: list[SheetLayout], entries: list[ListedEntry]) -> EntryImportReport:
    rows = [build_row_preview(entry) for entry in entries]
    category_ids_by_label = {row.category_label: row.category_id for row in rows if row.players}
    new_people = {person for entry in entries if entry.is_ready for person in entry.people if person.player is None}
    return EntryImportReport(
        encoding=encoding,
        sheets=[build_sheet_preview(layout) for layout in layouts],
        category_labels=[
            CategoryLabelPreview(label=label, category_id=category_id)
            for label, category_id in category_ids_by_label.items()
        ],
        rows=rows,
        outcome_counts=dict.fromkeys(RowOutcome, 0) | Counter(entry.outcome for entry in entries),
        new_player_count=len(new_people),
    )


def build_sheet_preview(layout: SheetLayout) -> SheetPreview:
    targets = {index: asdict(target) for target, index in layout.column_indexes.items()}
    samples = {
        index: text for row in reversed(layout.data_rows[:SAMPLE_ROW_COUNT]) for index, text in row.cells.items()
    }
    columns = [
        ColumnPreview(
            column_index=index,
            heading=layout.header.cells.get(index, ""),
            sample=samples.get(index, ""),
            **targets.get(index, {}),
        )
        for index in sorted({*layout.header.cells, *samples})
    ]
    return SheetPreview(
        sheet_index=layout.sheet_index,
        name=layout.name,
        is_skipped=layout.is_skipped,
        header_row_number=layout.header.number,
        columns=columns,
        problem=None if layout.is_skipped else find_sheet_problem(layout),
    )


def find_sheet_problem(layout: SheetLayout) -> str | None:
    if not layout.player_numbers:
        return "No “Name” heading was found. Choose the column that holds the players’ names."
    return None if layout.data_rows else "There are no entries below the headings"


def build_row_preview(entry: ListedEntry) -> RowPreview:
    source = entry.source
    return RowPreview(
        sheet_index=source.layout.sheet_index,
        row_number=entry.row_number,
        outcome=entry.outcome,
        message=entry.message,
        category_label=source.category_label,
        category_id=source.category_id,
        team_name=source.team_name,
        players=[EntryFormResponse(**vars(form)) for form in entry.forms],
        seed=entry.seed,
        is_paid=entry.is_paid,
        questions=entry.questions,
    )
