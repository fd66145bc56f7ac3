from rest_framework import serializers

from members.serializers import MemberSummarySerializer


class DirectoryEntrySerializer(MemberSummarySerializer):
    phone = serializers.CharField(allow_null=True, help_text="E.164. Null unless shared.")
    rounds_played_count = serializers.IntegerField()
    referrals_given_count = serializers.IntegerField(help_text="Confirmed referrals only.")
    referrals_received_count = serializers.IntegerField(help_text="Confirmed referrals only.")
    shared_round_count = serializers.IntegerField(
        help_text="Rounds played in one group with the signed-in member."
    )

    class Meta(MemberSummarySerializer.Meta):
        fields = [
            *MemberSummarySerializer.Meta.fields,
            "bio",
            "phone",
            "rounds_played_count",
            "referrals_given_count",
            "referrals_received_count",
            "shared_round_count",
        ]
