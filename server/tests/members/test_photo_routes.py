import re
from functools import partial
from urllib.parse import urlsplit

import pytest
from django.db import OperationalError

from members.models import Member
from members.services import MAX_PHOTO_BYTE_COUNT
from tests.api_client import create_client
from tests.concurrency import run_in_parallel
from tests.members.images import create_jpeg, upload_photo

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def photo_url(member_client):
    return upload_photo(member_client, create_jpeg()).json()["photoUrl"]


def list_photo_urls(media_root):
    return [f"http://testserver/photos/{path.name}" for path in media_root.iterdir()]


def test_photo_url_is_absolute_and_random(photo_url):
    assert re.fullmatch(r"http://testserver/photos/[0-9a-f]{32}\.jpg", photo_url)


def test_same_upload_gets_new_url(member_client, photo_url):
    assert upload_photo(member_client, create_jpeg()).json()["photoUrl"] != photo_url


@pytest.mark.usefixtures("photo_url")
def test_replaced_file_is_deleted(member_client, media_root):
    response = upload_photo(member_client, create_jpeg())

    assert list_photo_urls(media_root) == [response.json()["photoUrl"]]


def test_concurrent_uploads_leave_only_current_file(member, member_client, media_root):
    run_in_parallel([partial(upload_photo, create_client(member), create_jpeg()) for _ in range(6)])

    assert list_photo_urls(media_root) == [member_client.get("/me").json()["photoUrl"]]


def test_failed_save_leaves_only_previous_file(member_client, photo_url, media_root, monkeypatch):
    def raise_database_error(*args, **kwargs):
        raise OperationalError

    monkeypatch.setattr(Member, "save", raise_database_error)

    assert upload_photo(member_client, create_jpeg()).status_code == 503
    assert list_photo_urls(media_root) == [photo_url]


def test_refused_upload_keeps_previous_photo(member_client, photo_url):
    assert upload_photo(member_client, create_jpeg()[:-40]).status_code == 400
    assert member_client.get("/me").json()["photoUrl"] == photo_url


@pytest.mark.parametrize(
    ("byte_count", "status_code"), [(MAX_PHOTO_BYTE_COUNT, 200), (MAX_PHOTO_BYTE_COUNT + 1, 413)]
)
def test_upload_limit_is_5_megabytes(member_client, byte_count, status_code):
    content = create_jpeg().ljust(byte_count, b"\0")

    assert upload_photo(member_client, content).status_code == status_code


def test_upload_without_file_returns_field_error(member_client):
    response = member_client.post("/me/photo", {"photo": "text"}, format="multipart")

    assert response.json()["fieldErrors"] == {"photo": ["Choose a photo."]}


@pytest.mark.usefixtures("photo_url")
def test_remove_photo_clears_url_and_deletes_file(member_client, media_root):
    assert member_client.delete("/me/photo").json()["photoUrl"] is None
    assert list_photo_urls(media_root) == []


def test_remove_absent_photo_succeeds(member_client):
    assert member_client.delete("/me/photo").status_code == 200


def test_photo_is_served_without_token(anonymous_client, photo_url, media_root):
    response = anonymous_client.get(urlsplit(photo_url).path, headers={"Accept": "image/*"})

    assert response["Content-Type"] == "image/jpeg"
    assert response.content == next(media_root.iterdir()).read_bytes()


def test_photo_is_cached_as_immutable(anonymous_client, photo_url):
    assert "immutable" in anonymous_client.get(urlsplit(photo_url).path)["Cache-Control"]


@pytest.mark.parametrize("name", ["0" * 32 + ".jpg", "", "..", "../manage.py", "%00.jpg"])
def test_unknown_photo_returns_404(anonymous_client, name):
    assert anonymous_client.get(f"/photos/{name}").status_code == 404
