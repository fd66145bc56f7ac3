from django.urls import path

from talking_points.views import TalkingPointsView

urlpatterns = [
    path("rounds/<uuid:round_id>/talking-points", TalkingPointsView.as_view()),
]
