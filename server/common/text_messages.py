"""Sends texts by SMTP through an email-to-SMS gateway."""

from concurrent.futures import Future
from contextlib import suppress
from threading import Thread

import phonenumbers
from anyascii import anyascii
from django.conf import settings
from django.core.mail import EmailMessage, get_connection

from common.database import release_database_connection


class TextNotSentError(Exception):
    """The mail server did not accept a text. The message holds no address and no text body."""


def build_gateway_address(phone: str, gateway_domain: str = "") -> str:
    """Returns the email address of the E.164 `phone`, at `gateway_domain` if one is given."""
    national_number = phonenumbers.national_significant_number(phonenumbers.parse(phone))
    if gateway_domain:
        return f"{national_number}@{gateway_domain}"
    template: str = settings.SMS_GATEWAY_ADDRESS
    return template.format(national_number=national_number, digits=phone.lstrip("+"), e164=phone)


def to_ascii_line(text: str) -> str:
    """Transliterates `text` to one line of printable ASCII, which every gateway relays intact."""
    line = " ".join(anyascii(text).split())
    return "".join(filter(str.isprintable, line))


def submit_email(email: EmailMessage, acceptance: Future[None]) -> None:
    """Resolves `acceptance` before QUIT, whose failure does not undo the submission."""
    mail_connection = get_connection()
    try:
        mail_connection.open()
        mail_connection.send_messages([email])
    except Exception as error:
        acceptance.set_exception(error)
    else:
        acceptance.set_result(None)
    with suppress(OSError):
        mail_connection.close()


def send_text(*, phone: str, gateway_domain: str, body: str, timeout_seconds: float) -> None:
    """Returns once the mail server has accepted `body`. Call it outside any transaction.

    EMAIL_TIMEOUT bounds each SMTP command; `timeout_seconds` bounds the whole exchange.
    """
    release_database_connection()
    address = build_gateway_address(phone, gateway_domain)
    email = EmailMessage(body=to_ascii_line(body), to=[address])
    acceptance: Future[None] = Future()
    Thread(target=submit_email, args=(email, acceptance), daemon=True).start()
    try:
        acceptance.result(timeout_seconds)
    except (OSError, ValueError) as error:
        # An SMTP reply may quote the address or the body, so only its status code is kept.
        smtp_code = getattr(error, "smtp_code", "")
        raise TextNotSentError(f"{type(error).__name__} {smtp_code}".strip()) from None
