from django.urls import path
from rest_framework.request import Request
from rest_framework.response import Response

from common.views import PublicView
from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as api_urlpatterns
from dev.email_backend import list_texts

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]


class TextListView(PublicView):
    """The texts that the preview shows as arriving messages. Not part of the OpenAPI file."""

    schema = None

    def get(self, request: Request) -> Response:
        return Response(list_texts())


urlpatterns = [path("dev/texts", TextListView.as_view()), *api_urlpatterns]
