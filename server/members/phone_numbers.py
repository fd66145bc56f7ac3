from typing import Any

import phonenumbers
from rest_framework import serializers

DEFAULT_REGION = "US"


def normalize_phone(text: str) -> str | None:
    """Returns `text` in E.164 form, or None if it is not a valid phone number."""
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class PhoneField(serializers.CharField):
    """A phone number as typed or pasted. The validated value is E.164."""

    default_error_messages = {
        "required": "Enter a mobile number.",
        "blank": "Enter a mobile number.",
        "invalid": "Enter a valid mobile number, with its area code.",
    }

    def to_internal_value(self, data: Any) -> str:
        return normalize_phone(super().to_internal_value(data)) or self.fail("invalid")
