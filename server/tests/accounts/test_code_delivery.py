import pytest
from django.db import DEFAULT_DB_ALIAS, connections

from tests.accounts.helpers import RESEND_WAIT, extract_code, post_code, post_verify


@pytest.fixture
def earlier_code(member, mail_server, clock):
    post_code(member.phone)
    clock.shift(RESEND_WAIT)
    return extract_code(mail_server.messages[0].get_payload())


@pytest.fixture(params=["down", "hung", "rejecting"])
def failing_mail_server(request, earlier_code, mail_server, stop_mail_server, settings):
    if request.param == "down":
        stop_mail_server()
    elif request.param == "hung":
        settings.SIGN_IN_TEXT_TIMEOUT_SECONDS = 0.05
        mail_server.hung_command = "DATA"
    else:
        mail_server.rejection = "554 Rejected"


def test_code_received_over_smtp_signs_in(member, earlier_code):
    assert post_verify(member.phone, earlier_code).status_code == 200


def test_code_text_is_one_short_ascii_line(member, mail_server):
    post_code(member.phone)

    (line,) = mail_server.messages[0].get_payload().splitlines()
    assert line.isascii()
    assert len(line) < 160


def test_code_goes_to_gateway_domain_of_member(member, mail_server):
    member.sms_gateway_domain = "carrier.example.com"
    member.save()

    post_code(member.phone)

    assert mail_server.messages[0]["To"] == f"{member.phone[2:]}@carrier.example.com"


def test_mail_failure_returns_503(member, failing_mail_server):
    response = post_code(member.phone)

    assert (response.status_code, response.json()["code"]) == (503, "code_not_sent")


def test_mail_failure_keeps_earlier_code(member, earlier_code, failing_mail_server):
    post_code(member.phone)

    assert post_verify(member.phone, earlier_code).status_code == 200


def test_mail_failure_counts_against_no_limit(member, mail_server):
    mail_server.rejection = "451 Try later"
    for _ in range(5):
        post_code(member.phone)
    mail_server.rejection = None

    assert post_code(member.phone).status_code == 204


def test_mail_failure_is_logged_without_smtp_reply_text(member, mail_server, caplog):
    mail_server.rejection = f"554 No mailbox for {member.phone}"

    post_code(member.phone)

    assert "SMTPDataError 554" in caplog.text
    assert member.phone[2:] not in caplog.text


@pytest.mark.django_db(transaction=True)
def test_no_database_connection_is_held_during_smtp(member, mail_server):
    database = connections[DEFAULT_DB_ALIAS]
    held_connections = []
    mail_server.on_data = lambda: held_connections.append(database.connection)

    post_code(member.phone)

    assert held_connections == [None]
