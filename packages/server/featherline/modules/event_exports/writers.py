"""Writes tables so that a spreadsheet reads every cell as text, never as a formula."""

import io
import re

from defusedcsv import csv
from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

Table = list[list[str]]

MAX_COLUMN_WIDTH = 50
# Excel drops a leading zero, and rounds a number of 12 or more digits when it saves a CSV file again.
LOSSY_NUMBER = re.compile(r"0\d+|\d{12,}")
INVALID_XML_CHARACTERS = re.compile("[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def write_csv(table: Table) -> bytes:
    output = io.StringIO()
    csv.writer(output).writerows(
        [f"'{text}" if LOSSY_NUMBER.fullmatch(text) else text for text in row] for row in table
    )
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def write_xlsx(table: Table, sheet_name: str) -> bytes:
    workbook = Workbook(write_only=True)
    worksheet = workbook.create_sheet(sheet_name)
    worksheet.freeze_panes = "A2"
    for column_number, column in enumerate(zip(*table, strict=True), start=1):
        width = min(max(map(len, column)) + 2, MAX_COLUMN_WIDTH)
        worksheet.column_dimensions[get_column_letter(column_number)].width = width

    def build_text_cell(text: str) -> object:
        cell = WriteOnlyCell(worksheet, INVALID_XML_CHARACTERS.sub("", text))
        cell.data_type = "s"
        cell.number_format = FORMAT_TEXT
        return cell

    for row in table:
        worksheet.append([build_text_cell(text) if text else None for text in row])

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
