import pytest

from common.text_messages import TextNotSentError, build_gateway_address, send_text, to_ascii_line

PHONE = "+13035550142"


def send_body(body):
    send_text(phone=PHONE, gateway_domain="", body=body, timeout_seconds=10)


@pytest.mark.parametrize(
    ("template", "expected_address"),
    [
        ("{national_number}@sms.example.com", "3035550142@sms.example.com"),
        ("{digits}@sms.example.com", "13035550142@sms.example.com"),
        ("{e164}@sms.example.com", "+13035550142@sms.example.com"),
    ],
)
def test_gateway_address_fills_template(settings, template, expected_address):
    settings.SMS_GATEWAY_ADDRESS = template

    assert build_gateway_address(PHONE) == expected_address


@pytest.mark.parametrize(
    ("text", "expected_line"),
    [
        ("Inés Muñoz, Søren and Łukasz", "Ines Munoz, Soren and Lukasz"),
        ("You\u2019re in \u2014 8:00\u202fAM", "You're in - 8:00 AM"),
        ("one\r\ntwo\tthree\x00\x1b", "one two three"),
    ],
)
def test_text_becomes_one_printable_ascii_line(text, expected_line):
    assert to_ascii_line(text) == expected_line


def test_body_never_reaches_a_header(mail_server):
    send_body("Pine Hills\r\nBcc: other@example.com")

    assert "other@example.com" not in str(mail_server.messages[0].items())


def test_accepted_text_succeeds_although_quit_hangs(mail_server, settings):
    settings.EMAIL_TIMEOUT = None
    mail_server.hung_command = "QUIT"

    send_body("Hello")

    assert len(mail_server.messages) == 1


def test_server_that_never_greets_raises(stop_mail_server, unresponsive_port, settings):
    stop_mail_server()
    settings.EMAIL_PORT = unresponsive_port
    settings.EMAIL_TIMEOUT = 0.05

    with pytest.raises(TextNotSentError, match="SMTPServerDisconnected"):
        send_body("Hello")
