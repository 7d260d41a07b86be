from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, Json

from featherline.core.schemas import RequestSchema, ResponseSchema
from featherline.modules.entries.schemas import EntryFormResponse
from featherline.modules.entry_lists.sheets import MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_SHEET_COUNT
from featherline.modules.media.schemas import UploadedFile
from featherline.rules.entry_list_columns import MAX_PLAYER_NUMBER, ColumnField

TextEncoding = Literal[
    "utf_8", "utf_16", "cp1252", "cp1250", "cp1251", "mac_roman", "gb18030", "big5", "cp932", "cp949"
]


class ColumnChoice(RequestSchema):
    column_index: Annotated[int, Field(ge=0, le=MAX_COLUMN_COUNT - 1)]
    # Null ignores the column.
    field: ColumnField | None
    player_number: Annotated[int, Field(ge=1, le=MAX_PLAYER_NUMBER)] = 1


class SheetOptions(RequestSchema):
    sheet_index: int
    is_skipped: bool = False
    # 0 for a sheet without headings.
    header_row_number: Annotated[int, Field(ge=0, le=MAX_ROW_COUNT)] | None = None
    columns: list[ColumnChoice] = Field(default_factory=list, max_length=MAX_COLUMN_COUNT)


class EntryImportOptions(RequestSchema):
    """The organiser's corrections to a preview. Whatever is left out is detected from the file."""

    encoding: TextEncoding | None = None
    sheets: list[SheetOptions] = Field(default_factory=list, max_length=MAX_SHEET_COUNT)
    # Maps `CategoryLabelPreview.label` to a category of the event.
    category_ids: dict[str, UUID] = Field(default_factory=dict, max_length=MAX_ROW_COUNT)
    # Maps `NamesakeQuestion.id` to the id of one of its candidates, or to "new".
    answers: dict[str, str] = Field(default_factory=dict, max_length=MAX_ROW_COUNT)


class EntryImportForm(RequestSchema):
    file: UploadedFile
    options: Json[EntryImportOptions] = Field(default_factory=EntryImportOptions)


class ColumnPreview(ResponseSchema):
    column_index: int
    heading: str
    sample: str
    field: ColumnField | None = None
    player_number: int = 1


class SheetPreview(ResponseSchema):
    sheet_index: int
    name: str
    is_skipped: bool
    header_row_number: int
    columns: list[ColumnPreview]
    problem: str | None


class CategoryLabelPreview(ResponseSchema):
    label: str
    category_id: UUID | None


class NamesakeCandidate(EntryFormResponse):
    id: str


class NamesakeQuestion(ResponseSchema):
    id: str
    name: str
    candidates: list[NamesakeCandidate]
    answer: str | None


class RowOutcome(StrEnum):
    READY = auto()
    # The event has this entry already, or the file marks it as rejected or withdrawn.
    SKIPPED = auto()
    QUESTION = auto()
    PROBLEM = auto()


class RowPreview(ResponseSchema):
    sheet_index: int
    row_number: int
    outcome: RowOutcome
    message: str | None
    category_label: str
    category_id: UUID | None
    team_name: str | None
    players: list[EntryFormResponse]
    seed: int | None
    is_paid: bool
    questions: list[NamesakeQuestion]


class EntryImportReport(ResponseSchema):
    # Null for an XLSX file.
    encoding: str | None
    sheets: list[SheetPreview]
    category_labels: list[CategoryLabelPreview]
    rows: list[RowPreview]
    outcome_counts: dict[RowOutcome, int]
    new_player_count: int
