from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import TokenRequest
from common.validation import validate_input
from notifications.devices import unregister_device
from notifications.gateway import get_push_gateway
from notifications.serializers import DeviceSerializer


class DeviceView(APIView):
    @extend_schema(request=DeviceSerializer, responses={204: None})
    def put(self, request: TokenRequest) -> Response:
        device_token = validate_input(DeviceSerializer, request.data)["device_token"]
        get_push_gateway().register(device_token, auth_token=request.auth)
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: TokenRequest) -> Response:
        unregister_device(auth_token=request.auth)
        return Response(status=204)
