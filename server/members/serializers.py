from rest_framework import serializers

from common.validation import OptionalTextField, build_error_messages
from members.models import BIO_MAX_LENGTH, NAME_MAX_LENGTH, Industry, Member
from members.selectors import SUMMARY_FIELDS


class MemberSummarySerializer(serializers.ModelSerializer):
    photo_url = serializers.FileField(source="photo", allow_null=True)

    class Meta:
        model = Member
        fields = [*SUMMARY_FIELDS, "photo_url"]


class ProfileSerializer(MemberSummarySerializer):
    class Meta(MemberSummarySerializer.Meta):
        fields = [
            *MemberSummarySerializer.Meta.fields,
            "bio",
            "phone",
            "is_admin",
            "is_phone_shared",
            "notify_pairings",
            "notify_rsvp",
            "notify_referrals",
            "push_registered",
            "created_at",
        ]


class ProfileUpdateSerializer(serializers.Serializer):
    name = serializers.CharField(
        max_length=NAME_MAX_LENGTH, error_messages={"blank": "Enter your name."}
    )
    company = OptionalTextField(max_length=NAME_MAX_LENGTH)
    title = OptionalTextField(max_length=NAME_MAX_LENGTH)
    industry = serializers.ChoiceField(Industry.choices)
    bio = OptionalTextField(max_length=BIO_MAX_LENGTH)
    is_phone_shared = serializers.BooleanField()
    notify_pairings = serializers.BooleanField()
    notify_rsvp = serializers.BooleanField()
    notify_referrals = serializers.BooleanField()


class PhotoUploadSerializer(serializers.Serializer):
    photo = serializers.FileField(
        help_text="A JPEG, PNG or WebP image of at most 5 MB.",
        error_messages=build_error_messages("Choose a photo.", "invalid", "empty"),
    )
