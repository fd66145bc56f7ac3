import logging
import sys

import pytest

from common.log_redaction import RedactingFormatter


def format_message(message, exception_info=None):
    record = logging.makeLogRecord({"msg": message, "exc_info": exception_info})
    return RedactingFormatter().format(record)


@pytest.mark.parametrize(
    "secret",
    ["048213", "13035550142", "(303) 555-0142", "303.555.0142", "Ab3-_" * 8 + "xyz"],
)
def test_secret_is_redacted(secret):
    assert format_message(f"Value {secret}.") == "Value [redacted]."


def test_exception_text_is_redacted():
    try:
        raise ValueError("Key (phone)=(+13035550142) already exists.")
    except ValueError:
        output = format_message("Failed", sys.exc_info())

    assert output.endswith("Key (phone)=(+[redacted]) already exists.")
    assert "3035550142" not in output


def test_ids_times_and_ports_are_kept():
    message = "2027-05-10 16:00:00,123 row 12345678-1234-4234-8234-123456789012 at 127.0.0.1:54321"

    assert format_message(message) == message
