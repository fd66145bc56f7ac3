"""Request validation shared by the apps."""

from typing import Any

from rest_framework import serializers


def validate_input(
    serializer_class: type[serializers.Serializer], data: object, *, partial: bool = False
) -> dict[str, Any]:
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def build_error_messages(message: str, *codes: str) -> dict[str, Any]:
    """Returns `error_messages` that report a missing value, and each of `codes`, as `message`."""
    return dict.fromkeys(["required", "null", *codes], message)


class OptionalTextField(serializers.CharField):
    """Text that may be omitted, blank or null. Null is stored as the empty string."""

    default_error_messages = {"max_length": "Use at most {max_length} characters."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(required=False, allow_blank=True, allow_null=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation("" if data is None else data)
