"""Removes phone numbers and email addresses from free text.

The patterns match by shape and prefer removing too much: a phone-number library would let
through a number without an area code, or with a typo.
"""

import re
import unicodedata

REPLACEMENT = "[removed]"

BRACKETED_AT = r"[(\[{<]\s*at\s*[)\]}>]"
BRACKETED_DOT = r"\s*[(\[{<]\s*dot\s*[)\]}>]\s*"
SPELLED_DOT = rf"(?:{BRACKETED_DOT}|\s+dot\s+)"
DOT = rf"(?:\.|{SPELLED_DOT})"
LOCAL_PART = rf"(?<![\w+'%-])[\w+'%-]+(?:{DOT}[\w+'%-]+)*"
DOMAIN = rf"[\w-]+(?:{DOT}[\w-]+)+"
EMAIL_PATTERN = re.compile(
    rf"""{LOCAL_PART}(?:
        \s*(?:@|{BRACKETED_AT})\s*{DOMAIN}    # dan@example.com, dan [at] example [dot] com
      | @[\w-]+                               # dan@gmail
      | \s+at\s+{DOMAIN}(?<=[a-z]{{2}})       # dan at example.com, dan at example dot com
    )""",
    re.IGNORECASE | re.VERBOSE,
)

DIGIT = r"(?:\d|(?i:\b(?:zero|oh|one|two|three|four|five|six|seven|eight|nine)\b))"
# A comma counts only before a space, so that an amount such as 1,250,000 is kept.
SEPARATOR = r"(?:[\s()\[\]./_*~|\u00b7\u2022\u2010-\u2015\u2212-]|,(?=\s))"
PHONE_PATTERN = re.compile(
    rf"""[+(]*(?:
        (?:1{SEPARATOR}{{0,2}})?(?:
            \d{{3}}{SEPARATOR}{{1,2}}\d{{3}}{SEPARATOR}[A-Z]{{4,}}\b    # 303-555-GOLF
          | 8\d\d{SEPARATOR}{{1,2}}(?:[A-Z\d]-?){{7,}}                  # 1-800-GOT-ROOF
        )
      | {DIGIT}(?:{SEPARATOR}{{0,5}}{DIGIT}){{6,}}                      # seven digits or more
    )""",
    re.VERBOSE,
)
YEAR_RANGE_PATTERN = re.compile(rf"\(?(?:19|20)\d\d{SEPARATOR}+(?:19|20)\d\d")


def remove_contact_details(text: str) -> str:
    text = EMAIL_PATTERN.sub(REPLACEMENT, normalize_text(text))
    return PHONE_PATTERN.sub(replace_phone_match, text)


def normalize_text(text: str) -> str:
    """Folds full-width characters and drops invisible ones, which would split a match."""
    characters = unicodedata.normalize("NFKC", text)
    return "".join(character for character in characters if unicodedata.category(character) != "Cf")


def replace_phone_match(match: re.Match[str]) -> str:
    return match[0] if YEAR_RANGE_PATTERN.fullmatch(match[0]) else REPLACEMENT
