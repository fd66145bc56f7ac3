from django.urls import path

from members.views import ProfileView

urlpatterns = [
    path("me", ProfileView.as_view()),
]
