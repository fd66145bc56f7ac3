"""Validates and normalizes the values of one roster row."""

import re
from dataclasses import dataclass
from enum import StrEnum

from members.models import NAME_MAX_LENGTH, Industry
from members.phone_numbers import normalize_phone

PHONE_LABEL_PATTERN = re.compile(r"\b(cell|mobile|phone|tel)\b", re.IGNORECASE)
# A spreadsheet that stores the phone as a number may export it as 3035550142.0.
ZERO_FRACTION_PATTERN = re.compile(r"(?<=\d{10})[.,]0{1,2}$")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d[.,]\d+e\+?\d+", re.IGNORECASE)
PHONE_MIN_LENGTH = 7
QUOTED_VALUE_MAX_LENGTH = 40


class RosterRowStatus(StrEnum):
    VALID = "valid"
    DUPLICATE = "duplicate"
    INVALID = "invalid"


@dataclass
class RosterRow:
    line_number: int
    phone: str
    name: str
    company: str
    title: str
    industry: Industry
    status: RosterRowStatus = RosterRowStatus.VALID
    message: str = ""

    def skip(self, status: RosterRowStatus, message: str) -> None:
        self.status = status
        self.message = message


def quote_value(text: str) -> str:
    """Returns `text` in quotation marks, truncated to fit in a message."""
    if len(text) > QUOTED_VALUE_MAX_LENGTH:
        text = text[:QUOTED_VALUE_MAX_LENGTH] + "…"
    return f"“{text}”"


def normalize_label(text: str) -> str:
    """Returns a lookup key that ignores case, spacing, punctuation and the word "and"."""
    return "".join(word for word in re.findall(r"[^\W_]+", text.casefold()) if word != "and")


INDUSTRIES_BY_LABEL = {normalize_label(industry.label): industry for industry in Industry} | {
    "architecture": Industry.ARCHITECTURE_ENGINEERING,
    "engineering": Industry.ARCHITECTURE_ENGINEERING,
    "construction": Industry.CONSTRUCTION_TRADES,
    "trades": Industry.CONSTRUCTION_TRADES,
    "finance": Industry.FINANCIAL_SERVICES,
    "law": Industry.LEGAL,
    "tech": Industry.TECHNOLOGY,
}


def parse_industry(text: str) -> Industry | None:
    return INDUSTRIES_BY_LABEL.get(normalize_label(text))


def parse_phone(text: str) -> str | None:
    """Returns the E.164 form of a cell that holds one phone number and nothing else."""
    if len(text) < PHONE_MIN_LENGTH:
        return None
    number_text = ZERO_FRACTION_PATTERN.sub("", PHONE_LABEL_PATTERN.sub("", text))
    # `normalize_phone` would drop a name or an extension, and read an exponent as digits.
    if any(character.isalpha() for character in number_text):
        return None
    return normalize_phone(number_text.replace("()", ""))


def describe_invalid_phone(text: str) -> str:
    if not text:
        return "Add a mobile number."
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        return (
            f"The spreadsheet shortened this number to {quote_value(text)}. "
            "Format the column as text, then copy it again."
        )
    return f"{quote_value(text)} isn't a mobile number. Enter one number, with its area code."


def join_name(values: dict[str, str]) -> str:
    """Beside a last name column, a `name` column may hold the full name or the first name."""
    name = values.get("name") or values.get("first_name", "")
    last_name = values.get("last_name", "")
    if f" {last_name} " in f" {values.get('name', '').replace(',', ' ')} ":
        return name
    return f"{name} {last_name}".strip()


def build_row(line_number: int, values: dict[str, str]) -> RosterRow:
    """`values` maps field names to cell texts, and lacks the fields that have no column."""
    phone_text, industry_text = values["phone"], values.get("industry", "")
    phone, industry = parse_phone(phone_text), parse_industry(industry_text)
    row = RosterRow(
        line_number=line_number,
        phone=phone or phone_text,
        name=join_name(values),
        company=values.get("company", ""),
        title=values.get("title", ""),
        industry=industry or Industry.OTHER,
    )
    if industry_text and industry is None:
        row.message = f"{quote_value(industry_text)} isn't a listed industry, so it becomes Other."
    for label, text in [("title", row.title), ("company", row.company), ("name", row.name)]:
        if len(text) > NAME_MAX_LENGTH:
            row.skip(
                RosterRowStatus.INVALID,
                f"Shorten the {label} {quote_value(text)} to {NAME_MAX_LENGTH} characters.",
            )
    if phone is None:
        row.skip(RosterRowStatus.INVALID, describe_invalid_phone(phone_text))
    return row
