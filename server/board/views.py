from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from board.selectors import list_ranking_rows
from board.serializers import BoardQuerySerializer, RankingRowSerializer
from common.validation import validate_input
from members.selectors import get_photo_base_url


class BoardView(APIView):
    @extend_schema(parameters=[BoardQuerySerializer], responses=RankingRowSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = validate_input(BoardQuerySerializer, request.query_params)
        return Response(list_ranking_rows(**query, photo_base_url=get_photo_base_url(request)))
