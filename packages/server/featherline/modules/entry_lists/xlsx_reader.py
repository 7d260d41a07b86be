import io
import zlib
from xml.etree.ElementTree import ParseError
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

import openpyxl

from featherline.core.errors import TooLargeError
from featherline.core.http import MEGABYTE
from featherline.modules.entry_lists.sheets import (
    MAX_COLUMN_COUNT,
    MAX_READ_ROW_COUNT,
    MAX_ROW_COUNT,
    MAX_SHEET_COUNT,
    InvalidFileError,
    Sheet,
    collect_rows,
)

MAX_UNPACKED_BYTES = 30 * MEGABYTE
MAX_PART_COUNT = 2000
MAX_ELEMENT_COUNT = 800_000
# openpyxl streams cells and strings, but builds an object for every element of the other parts, such as styles.
STREAMED_PART_PREFIXES = ("xl/worksheets/sheet", "xl/sharedStrings")
UNSTREAMED_ELEMENT_WEIGHT = 8
# One stray cell can stretch a sheet to a million rows.
MAX_ROW_NUMBER = 50_000

# openpyxl has no error type of its own for a malformed part. defusedxml's errors are `ValueError`s.
MALFORMED_WORKBOOK_ERRORS = (
    BadZipFile,
    zlib.error,
    ParseError,
    ArithmeticError,
    AttributeError,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    TypeError,
    ValueError,
)


class WorkbookTooLargeError(TooLargeError):
    def __init__(self) -> None:
        super().__init__(
            f"This workbook holds too much to read. Copy the entries, at most {MAX_ROW_COUNT:,} rows, into a new one."
        )


def read_xlsx(data: bytes) -> list[Sheet]:
    try:
        return read_visible_sheets(unpack_archive(data))
    except MALFORMED_WORKBOOK_ERRORS as error:
        raise InvalidFileError("This file is damaged or isn’t an Excel workbook. Save it as XLSX or CSV.") from error


def unpack_archive(data: bytes) -> io.BytesIO:
    """Return an uncompressed copy of the archive, so that openpyxl reads no more than was measured here."""
    unpacked_file = io.BytesIO()
    with ZipFile(io.BytesIO(data)) as source, ZipFile(unpacked_file, "w") as destination:
        parts = source.infolist()
        if len(parts) > MAX_PART_COUNT or sum(part.file_size for part in parts) > MAX_UNPACKED_BYTES:
            raise WorkbookTooLargeError

        element_count = 0
        for part in parts:
            # `read(size)` bounds the memory of a part that understates its size, but only for these two methods.
            if part.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
                raise BadZipFile(f"compress_type must be stored or deflated, got {part.compress_type}")
            content = source.open(part).read(part.file_size)

            element_count += count_weighted_elements(part.filename, content)
            if element_count > MAX_ELEMENT_COUNT:
                raise WorkbookTooLargeError
            destination.writestr(part.filename, content)
    return unpacked_file


def count_weighted_elements(part_name: str, content: bytes) -> int:
    weight = 1 if part_name.startswith(STREAMED_PART_PREFIXES) else UNSTREAMED_ELEMENT_WEIGHT
    return weight * (content.count(b"<") - content.count(b"</"))


def read_visible_sheets(workbook_file: io.BytesIO) -> list[Sheet]:
    workbook = openpyxl.load_workbook(workbook_file, read_only=True, data_only=True, keep_links=False)
    worksheets = [worksheet for worksheet in workbook.worksheets if worksheet.sheet_state == "visible"]
    if len(worksheets) > MAX_SHEET_COUNT:
        raise TooLargeError(f"A workbook can have at most {MAX_SHEET_COUNT} sheets")

    sheets: list[Sheet] = []
    for worksheet in worksheets:
        raw_rows = worksheet.iter_rows(max_row=MAX_ROW_NUMBER, max_col=MAX_COLUMN_COUNT, values_only=True)
        remaining_row_count = MAX_READ_ROW_COUNT - sum(len(sheet.rows) for sheet in sheets)
        sheets.append(Sheet(worksheet.title, collect_rows(raw_rows, remaining_row_count)))
    return sheets
