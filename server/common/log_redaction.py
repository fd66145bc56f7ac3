"""Removes codes, tokens and phone numbers from log output, exception text included."""

import logging
import re

SENSITIVE_PATTERN = re.compile(
    r"""
    (?P<uuid>[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})
    | (?<![\w-])[\w-]{43}(?![\w-])             # a bearer token
    | \d{6,}                                   # a code or an unformatted phone number
    | \(?\d{3}\)?[ .-]?\d{3}[ .-]\d{4}(?!\d)   # a formatted phone number
    """,
    re.VERBOSE | re.ASCII,
)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        return SENSITIVE_PATTERN.sub(lambda match: match["uuid"] or "[redacted]", text)
