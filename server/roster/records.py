"""Splits pasted text into records of cells."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

from common.errors import InvalidInputError
from roster.rows import parse_phone, quote_value

# Byte-order marks, zero-width spaces, direction marks and the DOS end-of-file character.
INVISIBLE_PATTERN = re.compile("[\ufeff\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\x1a]")


class RosterError(InvalidInputError):
    """The roster as a whole is refused."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, field="roster_text")


@dataclass(frozen=True)
class Record:
    line_number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


def split_lines(text: str) -> list[str]:
    """Splits at CR, LF and CRLF only; `str.splitlines` also splits at form feeds and U+2028."""
    visible_text = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text))
    return io.StringIO(visible_text, newline=None).readlines()


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def contains_other_row(cell: str, delimiter: str) -> bool:
    """Tells a cell that lies between two stray quotation marks from a multiline note."""
    if "\n" not in cell or delimiter not in cell:
        return False
    return any(map(parse_phone, cell.replace("\n", delimiter).split(delimiter)))


def read_records(lines: list[str], delimiter: str) -> Iterator[Record]:
    """Yields the records that are not blank. A quoted cell may span several lines."""
    # Only an unclosed quotation mark makes a record extend into the appended line.
    reader = csv.reader([*lines, "\n"], delimiter=delimiter, skipinitialspace=True)
    while (line_number := reader.line_num + 1) <= len(lines):
        try:
            cells = next(reader)
        except csv.Error as error:
            raise build_quotation_error(lines, line_number) from error
        if reader.line_num > len(lines) or any(contains_other_row(c, delimiter) for c in cells):
            raise build_quotation_error(lines, line_number)
        record = Record(line_number, [collapse_whitespace(cell) for cell in cells])
        if any(record.cells):
            yield record


def build_quotation_error(lines: list[str], line_number: int) -> RosterError:
    line = quote_value(collapse_whitespace(lines[line_number - 1]))
    return RosterError(
        "unclosed_quotation",
        f"Line {line_number}, {line}, has a quotation mark that isn't closed. Close or remove it.",
    )
