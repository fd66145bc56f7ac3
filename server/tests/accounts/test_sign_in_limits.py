from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from accounts.sign_in_limits import clear_sign_in_limits
from tests.accounts.helpers import (
    build_wrong_code,
    post_code,
    post_verify,
    receive_code,
    receive_codes,
    submit_wrong_codes,
)
from tests.concurrency import run_in_parallel

pytestmark = pytest.mark.django_db

UNKNOWN_PHONE = "+13035550199"


def use_daily_attempts(member, clock):
    for _ in range(2):
        submit_wrong_codes(member, receive_codes(member, clock, 1), 5)


def use_unknown_number_limit():
    for _ in range(30):
        assert post_code(UNKNOWN_PHONE).status_code == 404


def count_parallel_statuses(call, request_count):
    return Counter(response.status_code for response in run_in_parallel([call] * request_count))


def test_resend_within_30_seconds_returns_remaining_wait(member, clock):
    receive_code(member)
    clock.shift(timedelta(seconds=12))

    response = post_code(member.phone)

    assert (response.status_code, response["Retry-After"]) == (429, "18")


def test_refused_resend_does_not_count_against_hourly_limit(member, clock):
    receive_code(member)
    for _ in range(5):
        post_code(member.phone)
    clock.shift(timedelta(seconds=30))

    assert post_code(member.phone).status_code == 204


def test_sixth_code_in_an_hour_is_refused(member, clock):
    receive_codes(member, clock, 5)

    assert post_code(member.phone).json()["code"] == "too_many_codes"


def test_code_limit_ends_an_hour_after_first_code(member, clock):
    receive_codes(member, clock, 5)
    clock.shift(timedelta(seconds=int(post_code(member.phone)["Retry-After"])))

    assert post_code(member.phone).status_code == 204


def test_correct_code_works_after_four_wrong_attempts(member):
    code = receive_code(member)
    submit_wrong_codes(member, code, 4)

    assert post_verify(member.phone, code).status_code == 200


def test_five_wrong_attempts_end_the_code(member):
    code = receive_code(member)
    submit_wrong_codes(member, code, 5)

    response = post_verify(member.phone, code)

    assert (response.status_code, response.json()["code"]) == (429, "code_attempts_used")


def test_ten_wrong_attempts_across_codes_refuse_the_correct_code(member, clock):
    for attempt_count in (4, 4, 2):
        code = receive_codes(member, clock, 1)
        submit_wrong_codes(member, code, attempt_count)

    assert post_verify(member.phone, code).json()["code"] == "too_many_attempts"


def test_no_code_is_sent_after_ten_wrong_attempts(member, clock):
    use_daily_attempts(member, clock)

    assert post_code(member.phone).json()["code"] == "too_many_attempts"


def test_wrong_attempt_limit_ends_after_a_day(member, clock):
    use_daily_attempts(member, clock)
    clock.shift(timedelta(days=1))

    assert post_verify(member.phone, receive_code(member)).status_code == 200


def test_sign_in_clears_limits(member, clock):
    post_verify(member.phone, receive_codes(member, clock, 5))

    assert post_code(member.phone).status_code == 204


def test_clear_sign_in_limits_allows_sign_in_again(member, clock):
    use_daily_attempts(member, clock)

    clear_sign_in_limits(member=member)

    assert post_verify(member.phone, receive_code(member)).status_code == 200


def test_31st_unknown_number_from_one_address_returns_429():
    use_unknown_number_limit()

    assert post_code(UNKNOWN_PHONE).status_code == 429


def test_unknown_number_limit_never_blocks_a_member(member):
    use_unknown_number_limit()

    assert post_code(member.phone).status_code == 204


def test_unknown_number_limit_is_per_address():
    use_unknown_number_limit()

    assert post_code(UNKNOWN_PHONE, REMOTE_ADDR="192.0.2.7").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_parallel_guesses_stop_at_five(member):
    guess = partial(post_verify, member.phone, build_wrong_code(receive_code(member)))

    assert count_parallel_statuses(guess, 40) == {401: 5, 429: 35}


@pytest.mark.django_db(transaction=True)
def test_parallel_correct_codes_issue_one_token(member):
    verify = partial(post_verify, member.phone, receive_code(member))

    assert count_parallel_statuses(verify, 10) == {200: 1, 401: 9}


@pytest.mark.django_db(transaction=True)
def test_parallel_code_requests_send_one_text(member, mailoutbox):
    assert count_parallel_statuses(partial(post_code, member.phone), 10) == {204: 1, 429: 9}
    assert len(mailoutbox) == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_unknown_numbers_stop_at_thirty():
    assert count_parallel_statuses(partial(post_code, UNKNOWN_PHONE), 40) == {404: 30, 429: 10}
