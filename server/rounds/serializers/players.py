from rest_framework import serializers

from common.validation import build_error_messages
from members.serializers import MemberSummarySerializer
from rounds.models import RsvpResponse
from rounds.serializers.fields import MemberIdsField


class RsvpSerializer(serializers.Serializer):
    response = serializers.ChoiceField(
        RsvpResponse.choices,
        error_messages=build_error_messages("Choose I'm in or Can't make it.", "invalid_choice"),
    )


class MemberRsvpSerializer(serializers.Serializer):
    member = MemberSummarySerializer()
    response = serializers.ChoiceField(RsvpResponse.choices, allow_null=True)


class AttendanceSerializer(serializers.Serializer):
    played_member_ids = MemberIdsField()
