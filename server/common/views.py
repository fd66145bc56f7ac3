from django.conf import settings
from django.db import connection
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class PublicView(APIView):
    """Base class of the routes that need no token."""

    authentication_classes = []
    permission_classes = []


class HealthSerializer(serializers.Serializer):
    status = serializers.CharField()


class HealthView(PublicView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        # The exception handler answers a database failure with 503.
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


class LeagueSerializer(serializers.Serializer):
    time_zone = serializers.CharField()
    server_time = serializers.DateTimeField()


class LeagueView(APIView):
    @extend_schema(responses=LeagueSerializer)
    def get(self, request: Request) -> Response:
        return Response({"time_zone": settings.LEAGUE_TIME_ZONE, "server_time": timezone.now()})
