from enum import StrEnum, auto

from featherline.core.schemas import RequestSchema


class ExportFormat(StrEnum):
    CSV = auto()
    XLSX = auto()


class ExportQuery(RequestSchema):
    format: ExportFormat = ExportFormat.XLSX
