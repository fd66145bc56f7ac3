from django.urls import path

from directory.views import DirectoryView

urlpatterns = [
    path("members", DirectoryView.as_view()),
]
