import pytest
from django.utils import timezone

from common import events
from notifications.models import Notification
from referrals.models import Referral
from tests.members.factories import MemberFactory
from tests.referrals.factories import ReferralFactory


def test_edit_changes_only_sent_fields(member_client, referral):
    member_client.patch(f"/referrals/{referral.id}", {"note": "Call after 2"})

    stored = Referral.objects.values_list("note", "contact_description").get()
    assert stored == ("Call after 2", referral.contact_description)


def test_edit_notifies_no_one(member_client, referral):
    member_client.patch(f"/referrals/{referral.id}", {"note": "Call after 2"})

    assert not Notification.objects.exists()


def test_new_receiver_is_notified(member_client, referral):
    new_receiver = MemberFactory()

    response = member_client.patch(f"/referrals/{referral.id}", {"receiverId": new_receiver.id})

    assert response.json()["receiver"]["id"] == str(new_receiver.id)
    assert Notification.objects.get().member == new_receiver


def test_edit_to_self_referral_is_refused(member, member_client, referral):
    response = member_client.patch(f"/referrals/{referral.id}", {"receiverId": member.id})

    assert response.json()["code"] == "self_referral"


def test_delete_removes_pending_referral(member_client, referral):
    assert member_client.delete(f"/referrals/{referral.id}").status_code == 204
    assert not Referral.objects.exists()


@pytest.mark.parametrize("method", ["patch", "delete"])
@pytest.mark.parametrize("status", ["confirmed", "declined"])
def test_answered_referral_cannot_be_changed(member, member_client, method, status):
    referral = ReferralFactory(giver=member, status=status)

    response = getattr(member_client, method)(f"/referrals/{referral.id}", {"note": "Late"})

    assert (response.status_code, response.json()["code"]) == (409, "referral_answered")


@pytest.mark.parametrize(("action", "status"), [("confirm", "confirmed"), ("decline", "declined")])
def test_answer_sets_status_and_time(receiver_client, referral, action, status):
    receiver_client.post(f"/referrals/{referral.id}/{action}")

    assert Referral.objects.values_list("status", "responded_at").get() == (status, timezone.now())


def test_repeated_answer_changes_nothing(receiver_client, referral, clock):
    first_response = receiver_client.post(f"/referrals/{referral.id}/confirm")
    clock.shift(60)

    assert receiver_client.post(f"/referrals/{referral.id}/confirm").json() == first_response.json()


def test_opposite_answer_returns_409(receiver_client, referral):
    receiver_client.post(f"/referrals/{referral.id}/decline")

    assert receiver_client.post(f"/referrals/{referral.id}/confirm").status_code == 409


@pytest.mark.parametrize(
    ("client_name", "method", "suffix"),
    [
        ("member_client", "post", "/confirm"),
        ("member_client", "post", "/decline"),
        ("receiver_client", "patch", ""),
        ("receiver_client", "delete", ""),
        ("admin_client", "post", "/confirm"),
        ("admin_client", "post", "/decline"),
        ("admin_client", "patch", ""),
        ("admin_client", "delete", ""),
    ],
)
def test_action_by_wrong_member_returns_404(request, referral, client_name, method, suffix):
    client = request.getfixturevalue(client_name)

    assert getattr(client, method)(f"/referrals/{referral.id}{suffix}").status_code == 404
    assert Referral.objects.get().status == "pending"


def test_confirmation_publishes_referrals_to_pair_and_counts_to_league(
    receiver_client, referral, monkeypatch, django_capture_on_commit_callbacks
):
    published = []
    monkeypatch.setattr(
        events,
        "send_to_groups",
        lambda groups, message: published.append((groups, message["resources"])),
    )

    with django_capture_on_commit_callbacks(execute=True):
        receiver_client.post(f"/referrals/{referral.id}/confirm")

    pair = [events.get_member_group(party.id) for party in (referral.giver, referral.receiver)]
    assert published == [(pair, ["referrals"]), ([events.LEAGUE_GROUP], ["board", "members"])]
