from rest_framework import serializers

from board.selectors import BoardMetric, BoardPeriod
from members.serializers import MemberSummarySerializer


class BoardQuerySerializer(serializers.Serializer):
    metric = serializers.ChoiceField(
        BoardMetric.choices,
        default=BoardMetric.REFERRALS.value,
        error_messages={"invalid_choice": "Choose Referrals or Rounds Played."},
    )
    period = serializers.ChoiceField(
        BoardPeriod.choices,
        default=BoardPeriod.SEASON.value,
        error_messages={"invalid_choice": "Choose Season to date or All time."},
    )


class RankingRowSerializer(serializers.Serializer):
    rank = serializers.IntegerField(help_text="Ties share a rank and the next skips: 1, 1, 3.")
    count = serializers.IntegerField()
    member = MemberSummarySerializer()
