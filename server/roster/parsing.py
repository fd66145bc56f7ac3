"""Parses a pasted roster into rows. Makes no database query."""

import csv
from itertools import islice

import phonenumbers

from members.phone_numbers import DEFAULT_REGION
from roster.columns import Layout, get_heading_fields, infer_layout, read_header
from roster.records import Record, RosterError, read_records, split_lines
from roster.rows import RosterRow, RosterRowStatus, build_row, parse_phone, quote_value

DELIMITERS = ("\t", ",", ";")
MAX_ROW_COUNT = 5000
# The delimiter is detected in this many lines, which leaves room for titles above the header.
SAMPLE_LINE_COUNT = 50
SAMPLE_LINE_LENGTH = 2000


def detect_delimiter(lines: list[str]) -> str:
    """Returns the delimiter that yields the most column labels, then the most phone numbers."""
    sample = [line[:SAMPLE_LINE_LENGTH] for line in lines if line.strip()][:SAMPLE_LINE_COUNT]

    def score_delimiter(delimiter: str) -> tuple[int, int, int]:
        rows = [next(csv.reader([line], delimiter=delimiter)) for line in sample]
        return (
            max((len(get_heading_fields(cells)) for cells in rows), default=0),
            sum(any(map(parse_phone, cells)) for cells in rows),
            sum(len(cells) > 1 for cells in rows),
        )

    return max(DELIMITERS, key=score_delimiter)


def split_name_and_phone(record: Record) -> Record:
    """Splits a typed line such as "Tobi Okafor 303-555-0177" into a name and a phone cell."""
    if len(record.cells) > 1:
        return record
    [text] = record.cells
    matches = list(islice(phonenumbers.PhoneNumberMatcher(text, DEFAULT_REGION), 2))
    if len(matches) != 1 or parse_phone(text):
        return Record(record.line_number, ["", text])
    name = text[: matches[0].start] + text[matches[0].end :]
    return Record(record.line_number, [name.strip(" -:\u2013\u2014"), matches[0].raw_string])


def parse_record(record: Record, layout: Layout) -> RosterRow:
    row = build_row(record.line_number, layout.get_values(record))
    if extra_cell := next(filter(None, record.cells[layout.column_count :]), None):
        row.skip(
            RosterRowStatus.INVALID,
            f"{quote_value(extra_cell)} has no column heading. Add one, or put quotation marks "
            "around a value that has a comma in it.",
        )
    return row


def parse_records_with_header(records: list[Record]) -> list[RosterRow]:
    """Each header applies to the records below it, so two tables may be pasted together."""
    rows = []
    layout = None
    for record in records:
        # Below a header, "Mobile" alone is more likely a value than a second header.
        if len(get_heading_fields(record.cells)) >= (1 if layout is None else 2):
            layout = read_header(record)
        elif layout is not None:
            rows.append(parse_record(record, layout))
        elif phone_text := next(filter(parse_phone, record.cells), None):
            row = build_row(record.line_number, {"phone": phone_text})
            row.skip(RosterRowStatus.INVALID, "Move this line below the column headings.")
            rows.append(row)
    return rows


def parse_records_without_header(records: list[Record]) -> list[RosterRow]:
    if all(len(record.cells) == 1 for record in records):
        records = [split_name_and_phone(record) for record in records]
    layout = infer_layout(records)
    return [parse_record(record, layout) for record in records]


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise RosterError("too_many_rows", f"Paste at most {MAX_ROW_COUNT:,} rows at a time.")


def parse_roster(roster_text: str) -> list[RosterRow]:
    lines = split_lines(roster_text)
    records = list(read_records(lines, detect_delimiter(lines)))
    # Refuses an oversized roster before its phone numbers are parsed.
    check_row_count(len(records) - SAMPLE_LINE_COUNT)
    if not records:
        raise RosterError("empty_roster", "Paste your roster first.")
    if any(get_heading_fields(record.cells) for record in records):
        rows = parse_records_with_header(records)
    else:
        rows = parse_records_without_header(records)
    check_row_count(len(rows))
    if not rows:
        raise RosterError("empty_roster", "Paste the members' rows below the column headings.")
    return rows
