from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import TokenRequest
from accounts.serializers import SendCodeSerializer, SessionSerializer, VerifyCodeSerializer
from accounts.sign_in import send_code, verify_code
from accounts.tokens import revoke_token
from common.client_address import get_client_address
from common.validation import validate_input
from common.views import PublicView


class SendCodeView(PublicView):
    @extend_schema(request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        phone = validate_input(SendCodeSerializer, request.data)["phone"]
        send_code(phone=phone, client_address=get_client_address(request))
        return Response(status=204)


class VerifyCodeView(PublicView):
    @extend_schema(request=VerifyCodeSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        token, member = verify_code(**validate_input(VerifyCodeSerializer, request.data))
        session = {"token": token, "member": member}
        return Response(SessionSerializer(session, context={"request": request}).data)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: TokenRequest) -> Response:
        revoke_token(auth_token=request.auth)
        return Response(status=204)
