from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import serializers
from rest_framework.response import Response
from rest_framework.views import APIView

from common.pagination import KeysetPagination
from common.validation import validate_input
from members.permissions import AdminView, MemberRequest
from rounds.selectors.rounds import get_round, select_past_rounds, select_upcoming_rounds
from rounds.serializers.rounds import (
    RoundInputSerializer,
    RoundPageSerializer,
    RoundSerializer,
    RoundSeriesSerializer,
)
from rounds.services.scheduling import cancel_round, create_rounds, update_round
from rounds.views.responses import build_round_response, serialize_rounds


class PastRoundsPagination(KeysetPagination):
    key_fields = {"tee_time": serializers.DateTimeField(), "id": serializers.UUIDField()}
    page_size = 10


class UpcomingRoundsView(APIView):
    @extend_schema(responses=RoundSerializer(many=True))
    def get(self, request: MemberRequest) -> Response:
        return Response(serialize_rounds(request, list(select_upcoming_rounds())))


class PastRoundsView(APIView):
    @extend_schema(parameters=[OpenApiParameter("cursor", str)], responses=RoundPageSerializer)
    def get(self, request: MemberRequest) -> Response:
        rounds, next_url = PastRoundsPagination().get_page(select_past_rounds(), request)
        return Response({"results": serialize_rounds(request, rounds), "next": next_url})


class RoundView(APIView):
    @extend_schema(responses=RoundSerializer)
    def get(self, request: MemberRequest, round_id: UUID) -> Response:
        return build_round_response(request, get_round(round_id))


class CreateRoundView(AdminView):
    @extend_schema(request=RoundInputSerializer, responses={201: RoundSerializer})
    def post(self, request: MemberRequest) -> Response:
        fields = validate_input(RoundInputSerializer, request.data)
        [round] = create_rounds(created_by=request.user, **fields)
        return build_round_response(request, round, status=201)


class CreateSeriesView(AdminView):
    @extend_schema(request=RoundSeriesSerializer, responses={201: RoundSerializer(many=True)})
    def post(self, request: MemberRequest) -> Response:
        fields = validate_input(RoundSeriesSerializer, request.data)
        rounds = create_rounds(created_by=request.user, **fields)
        return Response(serialize_rounds(request, rounds), 201)


class UpdateRoundView(AdminView):
    @extend_schema(request=RoundInputSerializer, responses=RoundSerializer)
    def patch(self, request: MemberRequest, round_id: UUID) -> Response:
        changes = validate_input(RoundInputSerializer, request.data, partial=True)
        return build_round_response(request, update_round(round_id=round_id, changes=changes))


class CancelRoundView(AdminView):
    @extend_schema(request=None, responses=RoundSerializer)
    def post(self, request: MemberRequest, round_id: UUID) -> Response:
        return build_round_response(request, cancel_round(round_id=round_id))
