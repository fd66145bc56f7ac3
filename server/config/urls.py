from django.urls import include, path

from common.views import HealthView, LeagueView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("league", LeagueView.as_view()),
    path("", include("members.urls")),
    path("", include("accounts.urls")),
    path("", include("notifications.urls")),
    path("", include("rounds.urls")),
    path("", include("referrals.urls")),
    path("", include("directory.urls")),
    path("", include("board.urls")),
    path("", include("talking_points.urls")),
    path("", include("roster.urls")),
]

handler400 = "common.exception_handler.handle_bad_request"
handler404 = "common.exception_handler.handle_not_found"
handler500 = "common.exception_handler.handle_server_error"
