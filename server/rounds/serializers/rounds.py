from rest_framework import serializers

from common.pagination import PageSerializer
from common.validation import OptionalTextField, build_error_messages
from members.serializers import MemberSummarySerializer
from rounds.models import (
    COURSE_ADDRESS_MAX_LENGTH,
    COURSE_NAME_MAX_LENGTH,
    FORMAT_NOTE_MAX_LENGTH,
    NOTES_MAX_LENGTH,
    Round,
    RoundFormat,
    RsvpResponse,
)
from rounds.selectors.rounds import ROUND_FIELDS
from rounds.serializers.fields import InstantField

MIN_WEEK_COUNT = 2
MAX_WEEK_COUNT = 52


class GroupSerializer(serializers.Serializer):
    number = serializers.IntegerField()
    start_time = serializers.DateTimeField(allow_null=True)
    members = MemberSummarySerializer(many=True)


class RoundSerializer(serializers.ModelSerializer):
    my_rsvp = serializers.ChoiceField(RsvpResponse.choices, allow_null=True)
    in_count = serializers.IntegerField()
    out_count = serializers.IntegerField()
    no_response_count = serializers.IntegerField(help_text="0 once the round is completed.")
    played_count = serializers.IntegerField()
    has_played = serializers.BooleanField()
    groups = GroupSerializer(many=True)

    class Meta:
        model = Round
        fields = [
            *ROUND_FIELDS,
            "my_rsvp",
            "in_count",
            "out_count",
            "no_response_count",
            "played_count",
            "has_played",
            "groups",
        ]


class RoundPageSerializer(PageSerializer):
    results = RoundSerializer(many=True)


class RoundInputSerializer(serializers.Serializer):
    course_name = serializers.CharField(
        max_length=COURSE_NAME_MAX_LENGTH,
        error_messages={
            **OptionalTextField.default_error_messages,
            **build_error_messages("Enter the course name.", "blank"),
        },
    )
    course_address = OptionalTextField(max_length=COURSE_ADDRESS_MAX_LENGTH)
    tee_time = InstantField()
    format = serializers.ChoiceField(
        RoundFormat.choices,
        error_messages=build_error_messages("Choose a format.", "invalid_choice"),
    )
    format_note = OptionalTextField(max_length=FORMAT_NOTE_MAX_LENGTH)
    rsvp_deadline = InstantField()
    notes = OptionalTextField(max_length=NOTES_MAX_LENGTH)


class RoundSeriesSerializer(RoundInputSerializer):
    week_count = serializers.IntegerField(
        min_value=MIN_WEEK_COUNT,
        max_value=MAX_WEEK_COUNT,
        error_messages=build_error_messages(
            f"Repeat for {MIN_WEEK_COUNT} to {MAX_WEEK_COUNT} weeks.",
            "invalid",
            "min_value",
            "max_value",
        ),
    )
