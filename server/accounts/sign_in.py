"""Sends sign-in codes and exchanges them for tokens."""

import logging
import secrets
from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.locks import lock_member
from accounts.models import SignInCode
from accounts.sign_in_limits import (
    CODE_LIMIT,
    MAX_WRONG_ATTEMPTS_PER_CODE,
    RESEND_LIMIT,
    UNKNOWN_NUMBER_LIMIT,
    WRONG_ATTEMPT_LIMIT,
    clear_sign_in_limits,
)
from accounts.tokens import issue_token
from common.errors import NotFoundError, RateLimitError, UnauthorizedError, UnavailableError
from common.text_messages import TextNotSentError, send_text
from members.models import Member, MemberStatus

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
SEND_LIMITS = (CODE_LIMIT, RESEND_LIMIT)


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def hash_code(member: Member, code: str) -> str:
    """Covers the destination too, so a code in flight while an admin changes it is void."""
    value = f"{member.id}:{member.phone}:{member.sms_gateway_domain}:{code}"
    return salted_hmac("sign-in-code", value, algorithm="sha256").hexdigest()


@transaction.atomic
def reserve_send(member: Member, requested_at: datetime) -> None:
    lock_member(id=member.id)
    WRONG_ATTEMPT_LIMIT.enforce(str(member.id))
    for limit in SEND_LIMITS:
        limit.record_event(str(member.id), requested_at)


@transaction.atomic
def cancel_send_reservation(member: Member, requested_at: datetime) -> None:
    lock_member(id=member.id)
    for limit in SEND_LIMITS:
        limit.remove_event(str(member.id), requested_at)


@transaction.atomic
def store_code(member: Member, code: str) -> None:
    if lock_member(id=member.id, status=MemberStatus.ACTIVE) is None:
        return
    SignInCode.objects.update_or_create(
        member=member,
        defaults={
            "code_hash": hash_code(member, code),
            "wrong_attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )


def send_code(*, phone: str, client_address: str) -> None:
    """Texts a new code to `phone`. It replaces the old one once the mail server accepts it."""
    requested_at = timezone.now()
    member = Member.objects.active().filter(phone=phone).first()
    if member is None:
        UNKNOWN_NUMBER_LIMIT.record_event(client_address, requested_at)
        raise NotFoundError(
            "not_a_member", "This number isn't on the member list. Membership is by application."
        )

    reserve_send(member, requested_at)
    code = generate_code()
    try:
        send_text(
            phone=member.phone,
            gateway_domain=member.sms_gateway_domain,
            body=f"Your Linkside code is {code}. It expires in {CODE_LIFETIME_MINUTES} minutes.",
            timeout_seconds=settings.SIGN_IN_TEXT_TIMEOUT_SECONDS,
        )
    except TextNotSentError as error:
        logger.error("Sign-in code for member %s not sent: %s", member.id, error)
        cancel_send_reservation(member, requested_at)
        raise UnavailableError(
            "code_not_sent", "We couldn't send your code. Please try again."
        ) from error
    store_code(member, code)


def lock_usable_code(phone: str) -> SignInCode:
    """Returns the code of `phone` if it may be attempted, with its member locked."""
    member = lock_member(phone=phone, status=MemberStatus.ACTIVE)
    sign_in_code = None
    if member is not None:
        WRONG_ATTEMPT_LIMIT.enforce(str(member.id))
        unexpired_codes = SignInCode.objects.filter(expires_at__gt=timezone.now())
        sign_in_code = unexpired_codes.select_related("member").filter(member=member).first()
    if sign_in_code is None:
        raise UnauthorizedError("code_expired", "That code has expired. Ask for a new one.")
    if sign_in_code.wrong_attempt_count >= MAX_WRONG_ATTEMPTS_PER_CODE:
        raise RateLimitError(
            "code_attempts_used",
            "Too many wrong tries. Ask for a new code.",
            retry_after=RESEND_LIMIT.window,
        )
    return sign_in_code


def record_wrong_attempt(sign_in_code: SignInCode) -> None:
    sign_in_code.wrong_attempt_count += 1
    sign_in_code.save(update_fields=["wrong_attempt_count"])
    WRONG_ATTEMPT_LIMIT.record_event(str(sign_in_code.member_id), timezone.now())


def verify_code(*, phone: str, code: str) -> tuple[str, Member]:
    """Uses up `code`, and returns a new bearer token and its member."""
    with transaction.atomic():
        sign_in_code = lock_usable_code(phone)
        member = sign_in_code.member
        if constant_time_compare(sign_in_code.code_hash, hash_code(member, code)):
            sign_in_code.delete()
            clear_sign_in_limits(member=member)
            member.last_login = timezone.now()
            member.save(update_fields=["last_login"])
            return issue_token(member=member), member
        record_wrong_attempt(sign_in_code)
    # Raised after the commit, since a rollback would erase the attempt.
    raise UnauthorizedError("wrong_code", "That code isn't right. Check it and try again.")
