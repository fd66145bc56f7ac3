from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import AuthToken, SignInCode
from tests.accounts.helpers import (
    RESEND_WAIT,
    build_wrong_code,
    post_code,
    post_verify,
    receive_code,
)
from tests.api_client import create_client
from tests.members.factories import MemberFactory

pytestmark = pytest.mark.django_db

MEMBERSHIP_MESSAGE = "This number isn't on the member list. Membership is by application."


@pytest.fixture
def fix_code(monkeypatch):
    return lambda number: monkeypatch.setattr("secrets.randbelow", lambda limit: number)


def test_unknown_number_gets_membership_message_and_no_text(mailoutbox):
    response = post_code("+13035550199")

    assert (response.status_code, response.json()["message"]) == (404, MEMBERSHIP_MESSAGE)
    assert mailoutbox == []


def test_inactive_number_gets_membership_message():
    member = MemberFactory(status="inactive")

    assert post_code(member.phone).json()["message"] == MEMBERSHIP_MESSAGE


def test_invalid_number_returns_field_error():
    assert list(post_code("555").json()["fieldErrors"]) == ["phone"]


@pytest.mark.parametrize("phone", ["\u202d(303) 555-0142\u202c", "1 303.555.0142", "3035550142"])
def test_phone_is_accepted_as_typed_or_pasted(phone, fix_code):
    MemberFactory(phone="+13035550142")
    fix_code(123456)
    post_code(phone)

    assert post_verify(phone, "123456").json()["member"]["phone"] == "+13035550142"


@pytest.mark.parametrize("code", ["048213", "048 213", "\u202d048-213\u202c"])
def test_code_keeps_its_leading_zero_as_typed_or_pasted(member, code, fix_code):
    fix_code(48213)
    receive_code(member)

    assert post_verify(member.phone, code).status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "abcdef", "", None, ["123456"]])
def test_malformed_code_returns_field_error(member, code):
    assert post_verify(member.phone, code).json()["fieldErrors"] == {
        "code": ["Enter the 6-digit code."]
    }


def test_correct_code_returns_token_of_member(member):
    token = post_verify(member.phone, receive_code(member)).json()["token"]

    response = create_client().get("/me", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert response.json()["id"] == str(member.id)


def test_sign_in_records_last_login(member):
    post_verify(member.phone, receive_code(member))

    member.refresh_from_db()
    assert member.last_login == timezone.now()


def test_code_is_stored_as_hash(member):
    assert receive_code(member) not in SignInCode.objects.get().code_hash


def test_token_is_stored_as_hash(member):
    token = post_verify(member.phone, receive_code(member)).json()["token"]

    assert token not in AuthToken.objects.get().key


def test_wrong_code_returns_401(member):
    response = post_verify(member.phone, build_wrong_code(receive_code(member)))

    assert (response.status_code, response.json()["code"]) == (401, "wrong_code")


def test_code_works_once(member):
    code = receive_code(member)
    post_verify(member.phone, code)

    assert post_verify(member.phone, code).status_code == 401


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_lasts_ten_minutes(member, clock, age_seconds, expected_status):
    code = receive_code(member)
    clock.shift(timedelta(seconds=age_seconds))

    assert post_verify(member.phone, code).status_code == expected_status


def test_new_code_replaces_old_code(member, clock, fix_code):
    fix_code(111111)
    old_code = receive_code(member)
    clock.shift(RESEND_WAIT)
    fix_code(222222)
    receive_code(member)

    assert post_verify(member.phone, old_code).status_code == 401


def test_code_of_deactivated_member_returns_401(member):
    code = receive_code(member)
    member.status = "inactive"
    member.save()

    assert post_verify(member.phone, code).status_code == 401


def test_code_sent_to_previous_number_returns_401(member):
    code = receive_code(member)
    member.phone = "+13035550177"
    member.save()

    assert post_verify(member.phone, code).status_code == 401


def test_verify_does_not_reveal_whether_number_is_a_member(member):
    assert (
        post_verify("+13035550199", "123456").json() == post_verify(member.phone, "123456").json()
    )


def test_stale_token_header_does_not_block_sign_in(member):
    assert post_code(member.phone, HTTP_AUTHORIZATION="Bearer revoked").status_code == 204
