from django.urls import path

from notifications.views import DeviceView

urlpatterns = [
    path("me/device", DeviceView.as_view()),
]
