from collections.abc import Sequence
from typing import Any

from rest_framework.response import Response

from members.permissions import MemberRequest
from members.selectors import get_photo_base_url
from rounds.models import Round
from rounds.selectors.rounds import build_round_details


def serialize_rounds(request: MemberRequest, rounds: Sequence[Round]) -> list[dict[str, Any]]:
    return build_round_details(
        rounds, viewer=request.user, photo_base_url=get_photo_base_url(request)
    )


def build_round_response(request: MemberRequest, round: Round, *, status: int = 200) -> Response:
    return Response(serialize_rounds(request, [round])[0], status)
