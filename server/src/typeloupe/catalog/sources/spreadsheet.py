"""Reads a CSV table the way spreadsheet programs save it."""

import csv
import re
from collections.abc import Sequence
from dataclasses import dataclass
from io import StringIO
from pathlib import Path

from typeloupe.catalog.errors import InvalidSourceError

DELIMITERS = ",;\t"


@dataclass(frozen=True)
class TableRow:
    number: int  # as a spreadsheet shows it, from 1
    cells: dict[str, str]  # by column name, without the empty ones
    surplus_cells: dict[int, str]  # by column number, to the right of the header's last cell


def _normalize_column_name(cell: str) -> str:
    return re.sub(r"[ -]", "_", cell.lower()).replace("licence", "license")


def _parse_records(text: str, delimiter: str) -> list[list[str]]:
    reader = csv.reader(StringIO(text), delimiter=delimiter, skipinitialspace=True)
    return [[" ".join(cell.split()) for cell in record] for record in reader]


def _find_header(text: str, required_columns: Sequence[str]) -> tuple[list[list[str]], int]:
    """Return the records and the index of the one that names the most `required_columns`."""
    best_count, best_records, best_index = 0, [list[str]()], 0
    for delimiter in DELIMITERS:
        records = _parse_records(text, delimiter)
        for index, record in enumerate(records):
            count = len(set(map(_normalize_column_name, record)).intersection(required_columns))
            if count == len(required_columns):
                return records, index
            if count > best_count:
                best_count, best_records, best_index = count, records, index
    return best_records, best_index


def _validate_header(columns: list[str], required_columns: Sequence[str], location: str) -> None:
    if missing_columns := [name for name in required_columns if name not in columns]:
        raise InvalidSourceError(
            f"{location}: the header lacks the column {', '.join(missing_columns)}. "
            f"Expected {', '.join(required_columns)}, separated by commas, semicolons or tabs."
        )
    if repeated_columns := [name for name in required_columns if columns.count(name) > 1]:
        raise InvalidSourceError(
            f"{location}: the header repeats the column {', '.join(repeated_columns)}."
        )


def read_table(path: Path, encoding: str, required_columns: Sequence[str]) -> list[TableRow]:
    """Return the rows below the header. Rows above it and empty rows are ignored."""
    try:
        records, header_index = _find_header(path.read_text(encoding=encoding), required_columns)
    except (UnicodeError, LookupError, csv.Error) as error:
        raise InvalidSourceError(
            f"{path} is not readable as CSV in the encoding {encoding} ({error}). "
            'Save it as "CSV UTF-8", or name its encoding with --encoding.'
        ) from error
    columns = [_normalize_column_name(cell) for cell in records[header_index]]
    _validate_header(columns, required_columns, f"{path}, row {header_index + 1}")
    return [
        TableRow(
            number=index + 1,
            cells={name: cell for name, cell in zip(columns, record, strict=False) if cell},
            surplus_cells={
                number: cell
                for number, cell in enumerate(record, start=1)
                if cell and number > len(columns)
            },
        )
        for index, record in enumerate(records)
        if index > header_index and any(record)
    ]
