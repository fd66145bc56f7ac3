from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse
from django.views import View
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from common.exception_handler import build_generic_response
from common.request_parsing import Utf8MultiPartParser
from common.validation import validate_input
from members.models import Member
from members.permissions import MemberRequest
from members.serializers import PhotoUploadSerializer, ProfileSerializer, ProfileUpdateSerializer
from members.services import remove_photo, set_photo, update_profile

# A file name is never reused. `private` keeps a removed photo out of shared caches.
PHOTO_CACHE_CONTROL = "private, max-age=31536000, immutable"


def build_profile_response(request: MemberRequest, member: Member) -> Response:
    return Response(ProfileSerializer(member, context={"request": request}).data)


class ProfileView(APIView):
    @extend_schema(responses=ProfileSerializer)
    def get(self, request: MemberRequest) -> Response:
        return build_profile_response(request, request.user)

    @extend_schema(request=ProfileUpdateSerializer, responses=ProfileSerializer)
    def patch(self, request: MemberRequest) -> Response:
        changes = validate_input(ProfileUpdateSerializer, request.data, partial=True)
        return build_profile_response(request, update_profile(member=request.user, changes=changes))


class ProfilePhotoView(APIView):
    parser_classes = [Utf8MultiPartParser]

    @extend_schema(request=PhotoUploadSerializer, responses=ProfileSerializer)
    def post(self, request: MemberRequest) -> Response:
        upload = validate_input(PhotoUploadSerializer, request.data)["photo"]
        return build_profile_response(request, set_photo(member=request.user, upload=upload))

    @extend_schema(responses={200: ProfileSerializer})
    def delete(self, request: MemberRequest) -> Response:
        return build_profile_response(request, remove_photo(member=request.user))


class PhotoFileView(View):
    """A plain Django view: image loaders send no token and do not accept JSON."""

    def get(self, request: HttpRequest, photo_name: str) -> HttpResponse:
        try:
            with default_storage.open(photo_name) as photo_file:
                content = photo_file.read()
        except FileNotFoundError as error:
            raise Http404 from error
        return HttpResponse(content, "image/jpeg", headers={"Cache-Control": PHOTO_CACHE_CONTROL})

    def http_method_not_allowed(
        self, request: HttpRequest, *args: object, **kwargs: object
    ) -> HttpResponse:
        return build_generic_response(405)
