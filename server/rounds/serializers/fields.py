from datetime import datetime
from typing import Any

from django.utils import timezone
from rest_framework import serializers

MIN_YEAR = 2000
MAX_YEAR = 2099
MAX_PLAYER_COUNT = 5000


class InstantField(serializers.DateTimeField):
    """An ISO 8601 instant with an offset, from MIN_YEAR to MAX_YEAR. The validated value is UTC."""

    default_error_messages = {
        "required": "Choose a date and time.",
        "null": "Choose a date and time.",
        "invalid": "Choose a valid date and time.",
        "out_of_range": f"Choose a date from {MIN_YEAR} to {MAX_YEAR}.",
    }

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            self.fail("invalid")
        if not MIN_YEAR <= value.year <= MAX_YEAR:
            self.fail("out_of_range")
        return super().enforce_timezone(value)


class MemberIdsField(serializers.ListField):
    child = serializers.UUIDField(error_messages={"invalid": "Choose players from the list."})

    def __init__(self, *, max_length: int = MAX_PLAYER_COUNT, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)
