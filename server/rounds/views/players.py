from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from common.validation import validate_input
from members.permissions import AdminView, MemberRequest
from members.selectors import get_photo_base_url
from rounds.selectors.players import list_member_rsvps, list_played_member_ids
from rounds.selectors.rounds import get_round
from rounds.serializers.players import AttendanceSerializer, MemberRsvpSerializer, RsvpSerializer
from rounds.serializers.rounds import RoundSerializer
from rounds.services.attendance import save_attendance
from rounds.services.rsvps import set_rsvp
from rounds.views.responses import build_round_response


class OwnRsvpView(APIView):
    @extend_schema(request=RsvpSerializer, responses=RoundSerializer)
    def put(self, request: MemberRequest, round_id: UUID) -> Response:
        fields = validate_input(RsvpSerializer, request.data)
        round = set_rsvp(
            round_id=round_id, member_id=request.user.id, enforce_deadline=True, **fields
        )
        return build_round_response(request, round)


class MemberRsvpView(AdminView):
    @extend_schema(request=RsvpSerializer, responses=RoundSerializer)
    def put(self, request: MemberRequest, round_id: UUID, member_id: UUID) -> Response:
        fields = validate_input(RsvpSerializer, request.data)
        round = set_rsvp(round_id=round_id, member_id=member_id, enforce_deadline=False, **fields)
        return build_round_response(request, round)


class RsvpListView(AdminView):
    @extend_schema(responses=MemberRsvpSerializer(many=True))
    def get(self, request: MemberRequest, round_id: UUID) -> Response:
        round = get_round(round_id)
        return Response(list_member_rsvps(round=round, photo_base_url=get_photo_base_url(request)))


class AttendanceView(AdminView):
    @extend_schema(responses=AttendanceSerializer)
    def get(self, request: MemberRequest, round_id: UUID) -> Response:
        return Response({"played_member_ids": list_played_member_ids(get_round(round_id))})

    @extend_schema(request=AttendanceSerializer, responses=AttendanceSerializer)
    def put(self, request: MemberRequest, round_id: UUID) -> Response:
        member_ids = validate_input(AttendanceSerializer, request.data)["played_member_ids"]
        round = save_attendance(round_id=round_id, played_member_ids=set(member_ids))
        return Response({"played_member_ids": list_played_member_ids(round)})
