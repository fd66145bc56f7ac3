import re
from datetime import timedelta

from django.core import mail

from tests.api_client import create_client

RESEND_WAIT = timedelta(seconds=30)


def post_code(phone, **headers):
    return create_client().post("/auth/code", {"phone": phone}, **headers)


def post_verify(phone, code):
    return create_client().post("/auth/verify", {"phone": phone, "code": code})


def extract_code(text):
    (code,) = re.findall(r"\d{6,}", text)
    return code


def receive_code(member):
    assert post_code(member.phone).status_code == 204
    return extract_code(mail.outbox[-1].body)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def submit_wrong_codes(member, code, attempt_count):
    for _ in range(attempt_count):
        assert post_verify(member.phone, build_wrong_code(code)).status_code == 401


def receive_codes(member, clock, code_count):
    """Requests `code_count` codes, waiting out the resend limit after each. Returns the last."""
    for _ in range(code_count):
        code = receive_code(member)
        clock.shift(RESEND_WAIT)
    return code
