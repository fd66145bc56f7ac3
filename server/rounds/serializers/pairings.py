from typing import Any

from rest_framework import serializers

from rounds.serializers.fields import MAX_PLAYER_COUNT, InstantField, MemberIdsField
from rounds.solver import MAX_GROUP_SIZE

MAX_GROUP_COUNT = MAX_PLAYER_COUNT // MAX_GROUP_SIZE
MAX_PAIRINGS_VERSION = 2**31 - 1
MAX_SAFE_INTEGER = 2**53 - 1


class GroupInputSerializer(serializers.Serializer):
    member_ids = MemberIdsField(
        min_length=1,
        max_length=MAX_GROUP_SIZE,
        error_messages={
            "min_length": "Each group needs at least one player.",
            "max_length": "Groups hold up to {max_length}.",
        },
    )
    start_time = InstantField(required=False, allow_null=True)


class PairingsSerializer(serializers.Serializer):
    pairings_version = serializers.IntegerField(min_value=0, max_value=MAX_PAIRINGS_VERSION)
    groups = serializers.ListField(
        child=GroupInputSerializer(),
        min_length=1,
        max_length=MAX_GROUP_COUNT,
        error_messages={
            "min_length": "Add at least one group.",
            "max_length": "A round holds up to {max_length} groups.",
        },
    )

    def validate_groups(self, groups: list[dict[str, Any]]) -> list[dict[str, Any]]:
        member_ids = [member_id for group in groups for member_id in group["member_ids"]]
        if len(set(member_ids)) != len(member_ids):
            raise serializers.ValidationError("Each player can be placed only once.")
        return groups


class SuggestionInputSerializer(serializers.Serializer):
    seed = serializers.IntegerField(
        required=False,
        min_value=0,
        max_value=MAX_SAFE_INTEGER,
        help_text="Random if omitted, so that asking again gives other groups.",
    )


class SuggestedGroupSerializer(serializers.Serializer):
    member_ids = serializers.ListField(child=serializers.UUIDField())


class SuggestionSerializer(serializers.Serializer):
    groups = SuggestedGroupSerializer(many=True)


class PairHistorySerializer(serializers.Serializer):
    member_ids = serializers.ListField(child=serializers.UUIDField(), min_length=2, max_length=2)
    shared_round_count = serializers.IntegerField()
