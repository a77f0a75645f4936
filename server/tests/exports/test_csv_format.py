import csv
import io
from datetime import UTC, datetime
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tickwell.exports.csv_format import format_cell, format_rows

FORMULA_CHARACTERS = tuple("=+-@\uff1d\uff0b\uff0d\uff20")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-2+3", "'-2+3"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\t\r\n =1+1", "'=1+1"),
        ("Hold;=1+1", "Hold;'=1+1"),
        ("Hold\n=1+1", "Hold =1+1"),
        ("BTC is -3% = weak", "BTC is -3% = weak"),
    ],
)
def test_text_cannot_start_a_formula(text, expected):
    assert format_cell(text) == expected


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
@given(text=st.text(alphabet='=+-@\uff1d;,"\t\r\n\x00 a'))
def test_no_cell_is_a_formula_under_any_list_separator(delimiter, text):
    rows = csv.reader(io.StringIO(format_rows([["first", text, text]])), delimiter=delimiter)

    cells = [cell.lstrip() for row in rows for cell in row]

    assert not any(cell.startswith(FORMULA_CHARACTERS) for cell in cells)


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (Decimal("-12.500000"), "-12.5"),
        (Decimal("100000.000000"), "100000"),
        (Decimal("1E-8"), "0.00000001"),
        (Decimal("0E-12"), "0"),
        (datetime(2027, 3, 1, 9, 5, 7, 123, tzinfo=UTC), "2027-03-01 09:05:07"),
    ],
)
def test_numbers_and_times_keep_their_type(value, expected):
    assert format_cell(value) == expected
