from datetime import timedelta

from accounts.models import RateLimitCounter, SignInCode
from accounts.tasks import purge_expired_sign_in_rows
from tests.accounts.helpers import post_code, post_verify, receive_code, receive_codes


def test_purge_deletes_expired_codes_and_counters(member, clock):
    receive_code(member)
    post_code("+13035550199")
    clock.shift(timedelta(hours=1))

    purge_expired_sign_in_rows()

    assert (SignInCode.objects.count(), RateLimitCounter.objects.count()) == (0, 0)


def test_purge_keeps_outstanding_code(member):
    code = receive_code(member)

    purge_expired_sign_in_rows()

    assert post_verify(member.phone, code).status_code == 200


def test_purge_keeps_limit_in_force(member, clock):
    receive_codes(member, clock, 5)
    clock.shift(timedelta(minutes=30))

    purge_expired_sign_in_rows()

    assert post_code(member.phone).status_code == 429
