from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from featherline.core.pagination import Page
from featherline.core.schemas import RequestSchema, ResponseSchema, ShortText
from featherline.modules.bwf_import.models import BwfImportStatus
from featherline.modules.media.schemas import UploadedFile

MAX_FILE_COUNT = 900


def wrap_in_list(value: object) -> object:
    """SpecTree passes a form field that occurs once as a single value."""
    return value if isinstance(value, list) else [value]


class CreateBwfImportRequest(RequestSchema):
    files: Annotated[list[UploadedFile], Field(max_length=MAX_FILE_COUNT), BeforeValidator(wrap_in_list)]
    event_name: ShortText | None = None


class BwfFileMessage(ResponseSchema):
    file_name: str
    message: str


class BwfImportResponse(ResponseSchema):
    id: UUID
    status: BwfImportStatus
    event_name: str | None
    created_at: datetime
    finished_at: datetime | None

    file_count: int
    processed_file_count: int
    match_count: int
    changed_event_count: int
    warnings: list[BwfFileMessage]
    skipped_files: list[BwfFileMessage]


class BwfImportPage(Page[BwfImportResponse]):
    pass
