"""Reads a CSV or XLSX file into records keyed by column name."""

import csv
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from typing import Any
from zipfile import ZipFile, is_zipfile

from openpyxl import load_workbook

from fieldteller.imports.columns import COLUMNS, HEADINGS, find_column_name
from fieldteller.imports.report import FileError

MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024
MAX_UNZIPPED_BYTE_COUNT = 400 * 1024 * 1024
MAX_ROW_COUNT = 250_000
HEADER_SEARCH_ROW_COUNT = 30
MIN_HEADER_MATCH_COUNT = 4
CSV_DELIMITERS = ",;\t|"

_ZERO_PADDED_FORMAT = re.compile(r"0{2,}")

Cells = Sequence[object]


@dataclass(frozen=True, slots=True)
class Record:
    row_number: int
    cells: dict[str, object]
    has_surplus_cells: bool


@dataclass(frozen=True)
class Table:
    records: list[Record]
    ignored_headings: list[str]


def read_table(content: bytes) -> Table:
    if len(content) > MAX_FILE_BYTE_COUNT:
        raise FileError(
            f"The file is larger than {MAX_FILE_BYTE_COUNT // 2**20} MB. Split it into several files."
        )
    try:
        sheets = _read_xlsx_sheets(content) if is_zipfile(BytesIO(content)) else _read_csv_sheets(content)
        tables = [table for rows in sheets if (table := _find_table(rows))]
    except UnicodeDecodeError as error:
        raise FileError("Save the file as “CSV UTF-8” or as an Excel workbook (.xlsx).") from error
    except FileError:
        raise
    except Exception as error:
        # The CSV, ZIP, XML and workbook readers report malformed content with many exception types.
        raise FileError("The file is damaged, or is not a CSV file or an Excel workbook (.xlsx).") from error
    if not tables:
        raise FileError("No header row was found. Use the headings of the template.")
    if len(tables) > 1:
        raise FileError("More than one sheet holds customers. Put them all on one sheet.")
    return tables[0]


def _read_csv_sheets(content: bytes) -> list[Iterator[Cells]]:
    """Return the rows under the delimiter that splits out the most known headings."""
    text = content.decode("utf-8-sig")
    first_lines = list(islice(StringIO(text, newline=""), HEADER_SEARCH_ROW_COUNT))

    def count_best_matches(delimiter: str) -> int:
        return max(map(_count_known_headings, csv.reader(first_lines, delimiter=delimiter)), default=0)

    delimiter = max(CSV_DELIMITERS, key=count_best_matches)
    return [csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)]


def _read_xlsx_sheets(content: bytes) -> list[Iterator[Cells]]:
    if sum(entry.file_size for entry in ZipFile(BytesIO(content)).infolist()) > MAX_UNZIPPED_BYTE_COUNT:
        raise FileError("The workbook is too large. Split it into several files.")
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)
    return [_read_xlsx_rows(sheet) for sheet in workbook.worksheets]


def _read_xlsx_rows(sheet: Any) -> Iterator[Cells]:
    # Some programs store a wrong sheet size, which would cut rows off.
    sheet.reset_dimensions()
    for row in sheet.iter_rows():
        yield [_get_displayed_value(cell) for cell in row]


def _get_displayed_value(cell: Any) -> object:
    """Keep the leading zeros that a number format such as `0000000000` displays."""
    if isinstance(cell.value, int) and _ZERO_PADDED_FORMAT.fullmatch(cell.number_format):
        return str(cell.value).zfill(len(cell.number_format))
    return cell.value


def _count_known_headings(cells: Cells) -> int:
    return sum(find_column_name(cell) is not None for cell in cells)


def _is_blank(cell: object) -> bool:
    return cell is None or (isinstance(cell, str) and not cell.strip())


def _find_table(rows: Iterator[Cells]) -> Table | None:
    numbered_rows = enumerate(rows, start=1)
    for _, cells in islice(numbered_rows, HEADER_SEARCH_ROW_COUNT):
        if _count_known_headings(cells) >= MIN_HEADER_MATCH_COUNT:
            ignored = [str(cell) for cell in cells if not _is_blank(cell) and not find_column_name(cell)]
            return Table(_read_records(cells, numbered_rows), ignored)
    return None


def _read_records(header: Cells, numbered_rows: Iterator[tuple[int, Cells]]) -> list[Record]:
    column_names = [find_column_name(cell) for cell in header]
    _validate_header(column_names)
    header_width = max(index for index, cell in enumerate(header) if not _is_blank(cell)) + 1
    records: list[Record] = []
    for row_number, cells in numbered_rows:
        if all(map(_is_blank, cells)) or cells == header:
            continue
        if len(records) == MAX_ROW_COUNT:
            raise FileError(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into several files.")
        named_cells = {
            name: cell
            for name, cell in zip(column_names, cells, strict=False)
            if name and not _is_blank(cell)
        }
        records.append(Record(row_number, named_cells, not all(map(_is_blank, cells[header_width:]))))
    return records


def _validate_header(column_names: list[str | None]) -> None:
    missing = [column.heading for column in COLUMNS if column.is_required and column.name not in column_names]
    if missing:
        raise FileError(f"These columns are missing: {', '.join(missing)}.")
    repeated = [heading for name, heading in HEADINGS.items() if column_names.count(name) > 1]
    if repeated:
        raise FileError(f"More than one column means: {', '.join(repeated)}. Keep one of each.")
