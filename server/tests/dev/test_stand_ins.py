import os
from uuid import uuid4

import pytest
from django.core.mail import send_mail

from dev.email_backend import MAX_TEXT_COUNT, clear_texts, get_redis_client, list_texts
from dev.push_gateway import LoggingPushGateway, Push, sent_pushes
from tests.mail_server import find_unused_port
from tests.notifications.helpers import KIND, create_registered_client

ADDRESS = "13035550142@sms.example.com"


@pytest.fixture
def email_backend(settings):
    settings.EMAIL_BACKEND = "dev.email_backend.EmailBackend"
    settings.REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
    settings.NAMESPACE = f"test_{uuid4().hex}"
    get_redis_client.cache_clear()
    yield
    get_redis_client.cache_clear()


@pytest.fixture
def text_store(email_backend):
    yield
    clear_texts()


def send_email(body):
    return send_mail("", body, None, [ADDRESS])


def send_push(member):
    return LoggingPushGateway().send(
        member.id, "Title", "Body", notification_id=uuid4(), kind=KIND, round_id=None
    )


def test_text_is_printed(text_store, capsys):
    send_email("Your code is 048213.")

    assert capsys.readouterr().out == f"Text to {ADDRESS}: Your code is 048213.\n"


def test_only_latest_texts_are_kept(text_store):
    for number in range(MAX_TEXT_COUNT + 1):
        send_email(str(number))

    assert [int(text["body"]) for text in list_texts()] == list(range(1, MAX_TEXT_COUNT + 1))


def test_text_is_sent_without_redis(email_backend, settings):
    settings.REDIS_URL = f"redis://127.0.0.1:{find_unused_port()}"

    assert send_email("Your code is 048213.") == 1


@pytest.mark.urls("dev.urls")
def test_texts_route_lists_sent_text(text_store, client):
    send_email("Your code is 048213.")

    [text] = client.get("/dev/texts").json()

    assert text.keys() == {"id", "to", "body", "sentAt"}
    assert (text["to"], text["body"]) == (ADDRESS, "Your code is 048213.")


def test_production_urls_lack_texts_route(client):
    assert client.get("/dev/texts").status_code == 404


def test_push_is_kept_in_memory(member):
    send_push(member)

    assert sent_pushes[-1] == Push(member.id, "Title", "Body")


def test_push_is_logged(member, caplog):
    with caplog.at_level("INFO", "dev"):
        send_push(member)

    assert caplog.messages == [f"Push to member {member.id}: Title: Body"]


def test_push_is_forwarded_only_to_registered_device(member, admin):
    create_registered_client(member)

    assert (send_push(member), send_push(admin)) == (True, False)
