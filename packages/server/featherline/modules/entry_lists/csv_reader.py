import csv
import io
from collections.abc import Iterator

import charset_normalizer

from featherline.modules.entry_lists.sheets import MAX_COLUMN_COUNT, InvalidFileError, Sheet, collect_rows
from featherline.rules.entry_list_columns import map_columns

# Among all encodings, a short cp1252 file is taken for another code page.
DETECTED_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = (",", ";", "\t", "|")
SAMPLE_LENGTH = 10_000


def read_csv(data: bytes, name: str, encoding: str | None) -> tuple[Sheet, str]:
    """Return the file's single sheet, and the encoding that it was read in."""
    if encoding:
        decoded = charset_normalizer.from_bytes(data, cp_isolation=[encoding], threshold=float("inf")).best()
    else:
        decoded = charset_normalizer.from_bytes(data, cp_isolation=DETECTED_ENCODINGS).best()
    if decoded is None:
        raise InvalidFileError("This file’s text can’t be read. Choose its encoding, or save it as CSV UTF-8 or XLSX.")

    return Sheet(name, collect_rows(iterate_records(str(decoded)))), decoded.encoding


def iterate_records(text: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quotation mark would silently swallow every later row.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=choose_delimiter(text), skipinitialspace=True, strict=True
    )
    record_count = 0
    try:
        for record in reader:
            record_count += 1
            yield record
    except csv.Error:
        message = f"Row {record_count + 1} has a misplaced quotation mark or a cell that is too long"
        raise InvalidFileError(message) from None


def choose_delimiter(text: str) -> str:
    """Prefer the delimiter that reveals the most headings. `csv.Sniffer` is misled by a title row."""
    sample = text.lstrip()[:SAMPLE_LENGTH]
    lines = sample.splitlines()[:30]

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        heading_counts = (len(map_columns(line.split(delimiter, MAX_COLUMN_COUNT))) for line in lines)
        return max(heading_counts, default=0), sample.count(delimiter)

    return max(DELIMITERS, key=score_delimiter)
