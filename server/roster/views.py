from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from common.validation import validate_input
from members.permissions import AdminView, MemberRequest
from members.selectors import get_photo_base_url
from roster.importing import import_roster
from roster.selectors import list_admin_members
from roster.serializers import (
    AdminMemberCreateSerializer,
    AdminMemberSerializer,
    AdminMemberUpdateSerializer,
    RosterImportInputSerializer,
    RosterImportSerializer,
)
from roster.services import add_member, update_member


class AdminMemberListView(AdminView):
    @extend_schema(responses=AdminMemberSerializer(many=True))
    def get(self, request: MemberRequest) -> Response:
        return Response(list_admin_members(photo_base_url=get_photo_base_url(request)))

    @extend_schema(request=AdminMemberCreateSerializer, responses={201: AdminMemberSerializer})
    def post(self, request: MemberRequest) -> Response:
        member = add_member(fields=validate_input(AdminMemberCreateSerializer, request.data))
        return Response(AdminMemberSerializer(member, context={"request": request}).data, 201)


class AdminMemberDetailView(AdminView):
    @extend_schema(request=AdminMemberUpdateSerializer, responses=AdminMemberSerializer)
    def patch(self, request: MemberRequest, member_id: UUID) -> Response:
        changes = validate_input(AdminMemberUpdateSerializer, request.data, partial=True)
        member = update_member(member_id=member_id, changes=changes)
        return Response(AdminMemberSerializer(member, context={"request": request}).data)


class RosterImportView(AdminView):
    @extend_schema(request=RosterImportInputSerializer, responses=RosterImportSerializer)
    def post(self, request: MemberRequest) -> Response:
        rows = import_roster(**validate_input(RosterImportInputSerializer, request.data))
        return Response({"rows": [vars(row) for row in rows]})
