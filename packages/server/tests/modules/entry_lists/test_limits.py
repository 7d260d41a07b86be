import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from featherline.core.errors import TooLargeError
from featherline.core.http import MEGABYTE
from featherline.modules.entry_lists.schemas import EntryImportOptions
from featherline.modules.entry_lists.service import read_entry_list
from tests.support.entry_lists import build_xlsx, save_workbook


def build_zip(part_name, content):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(part_name, content)
    return output.getvalue()


def read_rows(row_count):
    return read_entry_list(b"Category,Name\n" + b"MS A,Ivo Lang\n" * row_count, "entries.csv", EntryImportOptions())


@pytest.mark.parametrize("byte_count", [5 * MEGABYTE + 1, 6 * MEGABYTE])
def test_file_over_5_mb_is_refused(organiser, byte_count):
    response = organiser.preview_file(b"a" * byte_count)

    assert (response.status_code, "5 MB" in response.json["message"]) == (413, True)


def test_10000_rows_are_read():
    assert len(read_rows(10_000).layouts[0].data_rows) == 10_000


@pytest.mark.parametrize("row_count", [10_001, 300_000])
def test_more_rows_are_refused(row_count):
    with pytest.raises(TooLargeError, match="at most 10,000 rows"):
        read_rows(row_count)


@pytest.mark.parametrize(
    ("part_name", "unit", "repeat_count"),
    [
        ("xl/sharedStrings.xml", b" ", 31 * MEGABYTE),
        ("xl/worksheets/sheet1.xml", b"<c/>", 900_000),
        ("xl/styles.xml", b"<xf/>", 200_000),
    ],
)
def test_workbook_that_unpacks_too_large_is_refused(organiser, part_name, unit, repeat_count):
    assert organiser.preview_file(build_zip(part_name, unit * repeat_count)).status_code == 413


def test_stray_cell_in_the_last_row_and_column_is_ignored(organiser):
    workbook = Workbook()
    workbook.active.append(["Category", "Name"])
    workbook.active.append(["MS A", "Ivo Lang"])
    workbook.active["XFD1048576"] = "x"

    assert [row["outcome"] for row in organiser.preview_file(save_workbook(workbook)).json["rows"]] == ["ready"]


UNREADABLE_FILES = {
    "This file is empty": b"",
    "This is an old XLS file": b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
    "This file is damaged": build_xlsx({"MS A": [["Name"]]})[:-100],
    "isn’t an Excel workbook": build_zip("content.xml", b"<document/>"),
    "This file’s text can’t be read": bytes(range(255)),
    "Row 2 has a misplaced quotation mark": b'Category,Name\nMS A,"Ivo Lang\nMS A,Omar Reid\n',
}


@pytest.mark.parametrize("expected_message", UNREADABLE_FILES)
def test_unreadable_file_gets_a_message_that_names_the_cause(organiser, expected_message):
    assert expected_message in organiser.preview_file(UNREADABLE_FILES[expected_message]).json["fields"]["file"]


def test_invalid_option_is_named(organiser):
    assert list(organiser.preview_file("Name", encoding="rot13").json["fields"]) == ["options.encoding"]
