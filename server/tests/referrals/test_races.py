from functools import partial

import pytest

from notifications.models import Notification
from referrals.models import Referral
from tests.api_client import create_client
from tests.concurrency import run_in_parallel
from tests.referrals.factories import ReferralFactory

pytestmark = pytest.mark.django_db(transaction=True)

ATTEMPT_COUNT = 10


def collect_status_codes(*calls):
    return [response.status_code for response in run_in_parallel(calls)]


def test_parallel_saves_create_one_referral(member, body):
    saves = [partial(create_client(member).post, "/referrals", body) for _ in range(8)]

    assert sorted(collect_status_codes(*saves)) == [200] * 7 + [201]
    assert (Referral.objects.count(), Notification.objects.count()) == (1, 1)


def test_confirm_racing_edit_loses_neither(member, member_client, receiver, receiver_client):
    for referral in ReferralFactory.create_batch(ATTEMPT_COUNT, giver=member, receiver=receiver):
        status_codes = collect_status_codes(
            partial(receiver_client.post, f"/referrals/{referral.id}/confirm"),
            partial(member_client.patch, f"/referrals/{referral.id}", {"note": "Edited"}),
        )

        referral.refresh_from_db()
        assert referral.status == "confirmed"
        assert (status_codes, referral.note) in [([200, 200], "Edited"), ([200, 409], "")]


def test_confirm_racing_delete_has_one_winner(member, member_client, receiver, receiver_client):
    for referral in ReferralFactory.create_batch(ATTEMPT_COUNT, giver=member, receiver=receiver):
        status_codes = collect_status_codes(
            partial(receiver_client.post, f"/referrals/{referral.id}/confirm"),
            partial(member_client.delete, f"/referrals/{referral.id}"),
        )

        is_stored = Referral.objects.filter(id=referral.id).exists()
        assert (status_codes, is_stored) in [([200, 409], True), ([404, 204], False)]
