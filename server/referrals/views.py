from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.response import Response
from rest_framework.views import APIView

from common.pagination import KeysetPagination
from common.validation import validate_input
from members.permissions import MemberRequest
from referrals.models import Referral, ReferralStatus
from referrals.selectors import list_referrals
from referrals.serializers import (
    ReferralCreateSerializer,
    ReferralPageSerializer,
    ReferralQuerySerializer,
    ReferralSerializer,
    ReferralUpdateSerializer,
)
from referrals.services import answer_referral, delete_referral, save_referral, update_referral


class ReferralPagination(KeysetPagination):
    key_fields = {
        "referred_on": serializers.DateField(),
        "created_at": serializers.DateTimeField(),
        "id": serializers.UUIDField(),
    }
    page_size = 20


def build_referral_response(
    request: MemberRequest, referral: Referral, status_code: int = 200
) -> Response:
    return Response(ReferralSerializer(referral, context={"request": request}).data, status_code)


class ReferralListView(APIView):
    @extend_schema(
        operation_id="referrals_list",
        parameters=[ReferralQuerySerializer],
        responses=ReferralPageSerializer,
    )
    def get(self, request: MemberRequest) -> Response:
        query = validate_input(ReferralQuerySerializer, request.query_params)
        referrals = list_referrals(member=request.user, direction=query["direction"])
        results, next_url = ReferralPagination().get_page(
            referrals.select_related("giver", "receiver"), request
        )
        page = {
            "results": results,
            "next": next_url,
            "pending_count": referrals.filter(status=ReferralStatus.PENDING).count(),
        }
        return Response(ReferralPageSerializer(page, context={"request": request}).data)

    @extend_schema(
        request=ReferralCreateSerializer,
        responses={200: ReferralSerializer, 201: ReferralSerializer},
    )
    def post(self, request: MemberRequest) -> Response:
        fields = validate_input(ReferralCreateSerializer, request.data)
        referral_id = fields.pop("id")
        referral, is_created = save_referral(
            giver=request.user, referral_id=referral_id, fields=fields
        )
        return build_referral_response(request, referral, 201 if is_created else 200)


class ReferralDetailView(APIView):
    @extend_schema(request=ReferralUpdateSerializer, responses=ReferralSerializer)
    def patch(self, request: MemberRequest, referral_id: UUID) -> Response:
        fields = validate_input(ReferralUpdateSerializer, request.data, partial=True)
        referral = update_referral(giver=request.user, referral_id=referral_id, fields=fields)
        return build_referral_response(request, referral)

    @extend_schema(responses={204: None})
    def delete(self, request: MemberRequest, referral_id: UUID) -> Response:
        delete_referral(giver=request.user, referral_id=referral_id)
        return Response(status=204)


class ReferralAnswerView(APIView):
    answer: ReferralStatus

    @extend_schema(request=None, responses=ReferralSerializer)
    def post(self, request: MemberRequest, referral_id: UUID) -> Response:
        referral = answer_referral(
            receiver=request.user, referral_id=referral_id, status=self.answer
        )
        return build_referral_response(request, referral)


class ReferralConfirmView(ReferralAnswerView):
    answer = ReferralStatus.CONFIRMED


class ReferralDeclineView(ReferralAnswerView):
    answer = ReferralStatus.DECLINED
