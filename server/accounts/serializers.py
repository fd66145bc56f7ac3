import re
from typing import Any

from rest_framework import serializers

from accounts.sign_in import CODE_LENGTH
from common.validation import build_error_messages
from members.phone_numbers import PhoneField
from members.serializers import ProfileSerializer


class CodeField(serializers.CharField):
    """A sign-in code as typed or pasted. The validated value is its digits."""

    default_error_messages = build_error_messages(
        f"Enter the {CODE_LENGTH}-digit code.", "blank", "invalid"
    )

    def to_internal_value(self, data: Any) -> str:
        digits = re.sub(r"[^0-9]", "", super().to_internal_value(data))
        return digits if len(digits) == CODE_LENGTH else self.fail("invalid")


class SendCodeSerializer(serializers.Serializer):
    phone = PhoneField()


class VerifyCodeSerializer(SendCodeSerializer):
    code = CodeField()


class SessionSerializer(serializers.Serializer):
    token = serializers.CharField()
    member = ProfileSerializer()
