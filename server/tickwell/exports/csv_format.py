"""CSV that a spreadsheet opens as data: text never becomes a formula, and numbers stay numbers."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any

# Without it, Excel reads the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
# The last four are the full-width forms, which East Asian versions of Excel also evaluate.
FORMULA_CHARACTERS = "-=+@\uff0d\uff1d\uff0b\uff20"
FORMULA_PREFIXES = ('"', *FORMULA_CHARACTERS)
# Where the list separator is a semicolon, Excel starts a cell after each one, even inside quotes.
FORMULA_START = re.compile(f';(?=[ "]*[{FORMULA_CHARACTERS}])')
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\ufeff]")


def format_text(text: str) -> str:
    # Most texts have no control character, and this test is much faster than the pattern.
    if not text.isprintable():
        text = CONTROL_CHARACTERS.sub(" ", text)
    line = " ".join(text.split())
    if ";" not in line and not line.startswith(FORMULA_PREFIXES):
        return line
    # A leading semicolon stands for the cell's start.
    return FORMULA_START.sub(";'", f";{line}").removeprefix(";")


def format_cell(value: Any) -> Any:
    if isinstance(value, str):
        return format_text(value)
    if isinstance(value, Decimal):
        return format(value.normalize(), "f")
    if isinstance(value, datetime):
        # Excel does not recognize ISO 8601 with a "T" or an offset as a date.
        return value.isoformat(" ", "seconds").removesuffix("+00:00")
    return value


def format_rows(rows: Iterable[Sequence[Any]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(map(format_cell, row) for row in rows)
    return buffer.getvalue()


def stream_csv(headers: Sequence[str], batches: Iterable[Iterable[Sequence[Any]]]) -> Iterator[str]:
    yield BYTE_ORDER_MARK + format_rows([headers])
    yield from map(format_rows, batches)
