from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from members.models import Member


class MemberRequest(Request):
    """The type of a request that passed authentication."""

    user: Member


class IsLeagueAdmin(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, Member) and request.user.is_admin


class AdminView(APIView):
    """Restricted to league admins."""

    permission_classes = [IsLeagueAdmin]
