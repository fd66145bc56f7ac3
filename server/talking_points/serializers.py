from rest_framework import serializers

from members.serializers import MemberSummarySerializer


class TalkingPointsOptionsSerializer(serializers.Serializer):
    regenerate = serializers.BooleanField(default=False)


class PartnerTalkingPointsSerializer(serializers.Serializer):
    member = MemberSummarySerializer()
    bullets = serializers.ListField(
        child=serializers.CharField(), help_text="3 to 5, or none when there is too little data."
    )


class TalkingPointsSerializer(serializers.Serializer):
    generated_at = serializers.DateTimeField()
    remaining_regeneration_count = serializers.IntegerField()
    partners = PartnerTalkingPointsSerializer(many=True)
