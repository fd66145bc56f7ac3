from django.conf import settings
from django.urls import path, re_path

from members.views import PhotoFileView, ProfilePhotoView, ProfileView

PHOTO_NAME_PATTERN = r"(?P<photo_name>[0-9a-f]{32}\.jpg)"

urlpatterns = [
    path("me", ProfileView.as_view()),
    path("me/photo", ProfilePhotoView.as_view()),
    re_path(f"^{settings.MEDIA_URL.lstrip('/')}{PHOTO_NAME_PATTERN}$", PhotoFileView.as_view()),
]
