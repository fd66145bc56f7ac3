from collections.abc import Callable
from functools import partial

from django.core.management import call_command
from django.urls import path
from rest_framework.request import Request
from rest_framework.response import Response

from benchmarks.league import create_benchmark_league
from common.views import PublicView
from dev.demo_league import create_demo_league
from dev.email_backend import clear_texts
from dev.urls import handler400, handler404, handler500
from dev.urls import urlpatterns as dev_urlpatterns
from members.models import Member

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]


def create_empty_league() -> None:
    Member.objects.create(
        phone="+13035550142",
        name="Maya Ortiz",
        company="Front Range Realty",
        bio="Twelve years helping families move across south Denver.",
        is_admin=True,
    )


LEAGUE_FACTORIES: dict[str, Callable[[], object]] = {
    "empty": create_empty_league,
    "demo": create_demo_league,
    "200-members": partial(create_benchmark_league, 200),
    "2000-members": partial(create_benchmark_league, 2000),
}


class ResetView(PublicView):
    schema = None

    def post(self, request: Request, league: str) -> Response:
        call_command("flush", interactive=False, inhibit_post_migrate=True)
        clear_texts()
        LEAGUE_FACTORIES[league]()
        return Response(status=204)


urlpatterns = [path("dev/reset/<league>", ResetView.as_view()), *dev_urlpatterns]
