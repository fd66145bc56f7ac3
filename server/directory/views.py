from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from directory.selectors import list_directory_entries
from directory.serializers import DirectoryEntrySerializer
from members.permissions import MemberRequest
from members.selectors import get_photo_base_url


class DirectoryView(APIView):
    @extend_schema(responses=DirectoryEntrySerializer(many=True))
    def get(self, request: MemberRequest) -> Response:
        return Response(
            list_directory_entries(viewer=request.user, photo_base_url=get_photo_base_url(request))
        )
