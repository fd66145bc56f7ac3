from datetime import timedelta

from django.db import transaction

from accounts.locks import lock_member
from accounts.models import RateLimitCounter
from accounts.rate_limits import RateLimit
from members.models import Member

MAX_WRONG_ATTEMPTS_PER_CODE = 5

RESEND_LIMIT = RateLimit(
    name="resend_too_soon",
    max_count=1,
    window=timedelta(seconds=30),
    message="We just sent you a code. Wait a moment before asking for another.",
)
CODE_LIMIT = RateLimit(
    name="too_many_codes",
    max_count=5,
    window=timedelta(hours=1),
    message="That's too many codes for now. Try again in an hour.",
)
WRONG_ATTEMPT_LIMIT = RateLimit(
    name="too_many_attempts",
    max_count=10,
    window=timedelta(days=1),
    message="Too many wrong codes. Try again tomorrow, or ask a league admin for help.",
)
UNKNOWN_NUMBER_LIMIT = RateLimit(
    name="too_many_unknown_numbers",
    max_count=30,
    window=timedelta(hours=1),
    message="Too many tries. Check your number, or try again in an hour.",
)


@transaction.atomic
def clear_sign_in_limits(*, member: Member) -> None:
    lock_member(id=member.id)
    RateLimitCounter.objects.filter(subject=str(member.id)).delete()
