from typing import Any

from django.core.validators import DomainNameValidator
from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from common.validation import OptionalTextField
from members.models import NAME_MAX_LENGTH, Industry, MemberStatus
from members.phone_numbers import PhoneField
from members.serializers import ProfileSerializer
from roster.rows import RosterRowStatus


class AdminMemberSerializer(ProfileSerializer):
    last_sign_in_at = serializers.DateTimeField(source="last_login", allow_null=True)

    class Meta(ProfileSerializer.Meta):
        fields = [*ProfileSerializer.Meta.fields, "sms_gateway_domain", "last_sign_in_at"]


class GatewayDomainField(OptionalTextField):
    """A mail domain. The validated value is lowercase, without a leading "@" or trailing dot."""

    validate_domain = DomainNameValidator(
        accept_idna=False, message="Enter just the carrier's domain, such as tmomail.net."
    )

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=253, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        domain = super().to_internal_value(data).lower().removeprefix("@")
        self.validate_domain(domain)
        return domain.removesuffix(".")


class AdminMemberCreateSerializer(serializers.Serializer):
    phone = PhoneField()
    name = OptionalTextField(max_length=NAME_MAX_LENGTH)
    industry = serializers.ChoiceField(Industry.choices, required=False)
    sms_gateway_domain = GatewayDomainField()


class AdminMemberUpdateSerializer(AdminMemberCreateSerializer):
    status = serializers.ChoiceField(MemberStatus.choices)
    is_admin = serializers.BooleanField()


class RosterRowSerializer(serializers.Serializer):
    line_number = serializers.IntegerField(help_text="The 1-based line of `rosterText`.")
    phone = serializers.CharField(help_text="E.164, or the pasted text if it is not a number.")
    name = serializers.CharField()
    company = serializers.CharField()
    title = serializers.CharField()
    industry = serializers.ChoiceField(Industry.choices)
    status = serializers.ChoiceField([status.value for status in RosterRowStatus])
    message = serializers.CharField(help_text="Why the row is skipped, a remark, or blank.")


class RosterImportSerializer(serializers.Serializer):
    rows = RosterRowSerializer(many=True)


@extend_schema_serializer(component_name="RosterImport")
class RosterImportInputSerializer(serializers.Serializer):
    # Trimming would shift the line numbers and drop a leading empty cell.
    roster_text = serializers.CharField(
        trim_whitespace=False, error_messages={"blank": "Paste your roster first."}
    )
    dry_run = serializers.BooleanField()
