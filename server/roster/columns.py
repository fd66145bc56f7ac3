"""Determines which column holds which field, from a header or from the values."""

import re
from dataclasses import dataclass

from roster.records import Record, RosterError
from roster.rows import normalize_label, parse_industry, parse_phone, quote_value

# Where a header has two labels of one field, the one listed first is used.
LABELS_BY_FIELD = {
    "phone": [
        "mobile",
        "mobilephone",
        "cell",
        "cellphone",
        "cellular",
        "phonemobile",
        "phonecell",
        "phone",
        "telephone",
        "tel",
        "primaryphone",
        "contactphone",
        "phone1",
        "phone1value",
    ],
    "name": ["fullname", "name", "membername", "playername", "contactname", "displayname"],
    "first_name": ["firstname", "first", "givenname", "fname"],
    "last_name": ["lastname", "last", "surname", "familyname", "lname"],
    "company": [
        "company",
        "companyname",
        "businessname",
        "organization",
        "organizationname",
        "organisation",
        "employer",
        "firm",
        "business",
    ],
    "title": ["jobtitle", "title", "position"],
    "industry": ["industry", "sector"],
}
# These label a name column in some rosters, and a number or a yes/no column in others.
PERSON_LABELS = ["member", "player", "golfer"]
NUMBER_SUFFIX_PATTERN = re.compile(r"(number|num|no)$")
HEADER_ADVICE = "Add a first line that names the columns, such as phone, name, company."

FIELDS_BY_LABEL = {label: field for field, labels in LABELS_BY_FIELD.items() for label in labels}


@dataclass(frozen=True)
class Layout:
    indexes_by_field: dict[str, int]
    column_count: int

    def get_values(self, record: Record) -> dict[str, str]:
        return {field: record.get_cell(index) for field, index in self.indexes_by_field.items()}


def normalize_heading(cell: str) -> str:
    """Reduces "Phone Number (required)" and "Phone #" to "phone"."""
    label = normalize_label(cell)
    if "(" in cell and label not in FIELDS_BY_LABEL:
        label = normalize_label(cell.partition("(")[0])
    phone_label = NUMBER_SUFFIX_PATTERN.sub("", label)
    return phone_label if phone_label in LABELS_BY_FIELD["phone"] else label


def get_heading_fields(cells: list[str]) -> set[str]:
    """Returns the fields that `cells` label, or an empty set if they are not a header."""
    labels = map(normalize_heading, cells)
    fields = {FIELDS_BY_LABEL[label] for label in labels if label in FIELDS_BY_LABEL}
    # A data row may contain "Mobile" too, as a phone type or a city.
    return fields if "phone" in fields and not any(map(parse_phone, cells)) else set()


def read_header(header: Record) -> Layout:
    labels = [normalize_heading(cell) for cell in header.cells]
    indexes_by_field = {}
    for field, field_labels in LABELS_BY_FIELD.items():
        label = next((label for label in field_labels if label in labels), None)
        if label is None:
            continue
        indexes_by_field[field] = labels.index(label)
        if labels.count(label) > 1:
            heading = quote_value(header.cells[indexes_by_field[field]])
            raise RosterError(
                "ambiguous_columns",
                f"Line {header.line_number} has more than one {heading} column. "
                "Rename or remove all but one.",
            )
    if indexes_by_field.keys().isdisjoint(["name", "first_name", "last_name"]):
        for index, cell in enumerate(header.cells):
            if cell.casefold() in PERSON_LABELS:
                indexes_by_field["name"] = index
    return Layout(indexes_by_field, len(header.cells))


def classify_cell(cell: str) -> str | None:
    """Returns the field that `cell` can hold, or None for an email address, number or date."""
    if parse_phone(cell):
        return "phone"
    if "@" in cell or not any(character.isalpha() for character in cell):
        return None
    return "industry" if parse_industry(cell) else "name"


def infer_layout(records: list[Record]) -> Layout:
    """Infers the layout of `records` without a header. Fields and columns must match one to one."""
    indexes_by_field: dict[str, int] = {}
    for record in records:
        fields = [classify_cell(cell) for cell in record.cells]
        if "phone" not in fields:
            continue
        for index, field in enumerate(fields):
            if field is None or indexes_by_field.get(field) == index:
                continue
            if field in indexes_by_field or index in indexes_by_field.values():
                raise RosterError(
                    "ambiguous_columns",
                    f"We can't tell what {quote_value(record.cells[index])} on line "
                    f"{record.line_number} is. {HEADER_ADVICE}",
                )
            indexes_by_field[field] = index
    if "phone" not in indexes_by_field:
        raise RosterError(
            "no_phone_column",
            f"We found no mobile numbers. Line {records[0].line_number} reads "
            f"{quote_value(', '.join(filter(None, records[0].cells)))}. {HEADER_ADVICE}",
        )
    return Layout(indexes_by_field, max(len(record.cells) for record in records))
