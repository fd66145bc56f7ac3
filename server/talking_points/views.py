from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from common.validation import validate_input
from members.permissions import MemberRequest
from talking_points.serializers import TalkingPointsOptionsSerializer, TalkingPointsSerializer
from talking_points.services import prepare_talking_points


class TalkingPointsView(APIView):
    @extend_schema(request=TalkingPointsOptionsSerializer, responses=TalkingPointsSerializer)
    def post(self, request: MemberRequest, round_id: UUID) -> Response:
        options = validate_input(TalkingPointsOptionsSerializer, request.data)
        talking_points = prepare_talking_points(
            round_id=round_id, requester=request.user, regenerate=options["regenerate"]
        )
        return Response(TalkingPointsSerializer(talking_points, context={"request": request}).data)
