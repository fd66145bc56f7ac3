from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from common.validation import validate_input
from members.permissions import MemberRequest
from members.serializers import ProfileSerializer, ProfileUpdateSerializer
from members.services import update_profile


class ProfileView(APIView):
    @extend_schema(responses=ProfileSerializer)
    def get(self, request: MemberRequest) -> Response:
        return Response(ProfileSerializer(request.user, context={"request": request}).data)

    @extend_schema(request=ProfileUpdateSerializer, responses=ProfileSerializer)
    def patch(self, request: MemberRequest) -> Response:
        changes = validate_input(ProfileUpdateSerializer, request.data, partial=True)
        member = update_profile(member=request.user, changes=changes)
        return Response(ProfileSerializer(member, context={"request": request}).data)
