from base64 import b64encode
from datetime import date
from urllib.parse import urlencode
from uuid import uuid4

import pytest

from referrals.models import Referral
from tests.referrals.factories import ReferralFactory

GIVEN_URL = "/referrals?direction=given"


def get_ids(page):
    return [result["id"] for result in page["results"]]


def format_ids(*referrals):
    return [str(referral.id) for referral in referrals]


def encode_cursor(position):
    return b64encode(urlencode({"p": position}).encode()).decode()


def test_direction_selects_given_or_received(member, member_client):
    given = ReferralFactory(giver=member)
    received = ReferralFactory(receiver=member)

    assert get_ids(member_client.get(GIVEN_URL).json()) == format_ids(given)
    assert get_ids(member_client.get("/referrals?direction=received").json()) == format_ids(
        received
    )


@pytest.mark.parametrize("direction", ["given", "received"])
def test_admin_sees_no_referral_of_another_pair(admin_client, referral, direction):
    page = admin_client.get("/referrals", {"direction": direction}).json()

    assert page == {"results": [], "next": None, "pendingCount": 0}


def test_list_is_sorted_by_date_then_creation(member, member_client, clock):
    first_today = ReferralFactory(giver=member)
    clock.shift(60)
    second_today = ReferralFactory(giver=member)
    clock.shift(60)
    backdated = ReferralFactory(giver=member, referred_on=date(2027, 1, 1))

    page = member_client.get(GIVEN_URL).json()

    assert get_ids(page) == format_ids(second_today, first_today, backdated)


def test_pending_count_covers_all_pages(member, member_client, receiver):
    ReferralFactory.create_batch(22, giver=member, receiver=receiver)
    ReferralFactory(giver=member, status="confirmed")

    assert member_client.get(GIVEN_URL).json()["pendingCount"] == 22


@pytest.mark.parametrize(("count", "expected_sizes"), [(20, [20]), (45, [20, 20, 5])])
def test_pages_list_each_referral_once(member, member_client, receiver, count, expected_sizes):
    referrals = ReferralFactory.create_batch(count, giver=member, receiver=receiver)

    pages = [member_client.get(GIVEN_URL).json()]
    while pages[-1]["next"]:
        pages.append(member_client.get(pages[-1]["next"]).json())

    assert [len(page["results"]) for page in pages] == expected_sizes
    assert {key for page in pages for key in get_ids(page)} == set(format_ids(*referrals))


def test_insert_between_pages_repeats_no_referral(member, member_client, receiver, clock):
    ReferralFactory.create_batch(25, giver=member, receiver=receiver)
    next_url = member_client.get(GIVEN_URL).json()["next"]
    clock.shift(60)
    ReferralFactory(giver=member)

    assert len(member_client.get(next_url).json()["results"]) == 5


def test_delete_between_pages_skips_no_referral(member, member_client, receiver):
    ReferralFactory.create_batch(25, giver=member, receiver=receiver)
    first_page = member_client.get(GIVEN_URL).json()
    Referral.objects.filter(id=get_ids(first_page)[-1]).delete()

    assert len(member_client.get(first_page["next"]).json()["results"]) == 5


@pytest.mark.parametrize(
    "cursor",
    [
        "é",
        "abcd",
        encode_cursor("2027-01-01"),
        encode_cursor("2027-01-01|2027-01-01T00:00:00Z|\0"),
        encode_cursor(f"2027-01-01|0001-01-01T00:00:00+23:00|{uuid4()}"),
    ],
)
def test_malformed_cursor_returns_404(member_client, cursor):
    assert member_client.get("/referrals", {"cursor": cursor}).status_code == 404


def test_unknown_direction_returns_400(member_client):
    assert member_client.get("/referrals?direction=all").status_code == 400


@pytest.mark.parametrize("row_count", [1, 25])
def test_list_makes_three_queries(member, member_client, django_assert_num_queries, row_count):
    ReferralFactory.create_batch(row_count, giver=member)

    with django_assert_num_queries(3):
        member_client.get(GIVEN_URL)
