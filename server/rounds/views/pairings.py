import secrets
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from common.validation import validate_input
from members.permissions import AdminView, MemberRequest
from rounds.selectors.rounds import get_round
from rounds.selectors.suggestions import list_pair_history, suggest_groups
from rounds.serializers.pairings import (
    PairHistorySerializer,
    PairingsSerializer,
    SuggestionInputSerializer,
    SuggestionSerializer,
)
from rounds.serializers.rounds import RoundSerializer
from rounds.services.pairings import GroupAssignment, post_pairings
from rounds.views.responses import build_round_response


class PairingsView(AdminView):
    @extend_schema(request=PairingsSerializer, responses=RoundSerializer)
    def put(self, request: MemberRequest, round_id: UUID) -> Response:
        fields = validate_input(PairingsSerializer, request.data)
        round = post_pairings(
            round_id=round_id,
            pairings_version=fields["pairings_version"],
            assignments=[
                GroupAssignment(frozenset(group["member_ids"]), group.get("start_time"))
                for group in fields["groups"]
            ],
        )
        return build_round_response(request, round)


class SuggestionView(AdminView):
    @extend_schema(request=SuggestionInputSerializer, responses=SuggestionSerializer)
    def post(self, request: MemberRequest, round_id: UUID) -> Response:
        fields = validate_input(SuggestionInputSerializer, request.data)
        seed = fields.get("seed", secrets.randbits(32))
        groups = suggest_groups(round=get_round(round_id), seed=seed)
        return Response({"groups": [{"member_ids": member_ids} for member_ids in groups]})


class PairHistoryView(AdminView):
    @extend_schema(responses=PairHistorySerializer(many=True))
    def get(self, request: MemberRequest, round_id: UUID) -> Response:
        return Response(list_pair_history(get_round(round_id)))
