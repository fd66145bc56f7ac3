from datetime import UTC, datetime
from uuid import uuid4

import pytest

from notifications.models import Notification
from referrals.models import Referral
from tests.members.factories import MemberFactory
from tests.referrals.factories import ReferralFactory, build_referral_body


def test_create_returns_pending_referral(member, member_client, body):
    response = member_client.post("/referrals", {**body, "note": "Call", "estValueUsd": 25000})

    created = response.json()
    assert response.status_code == 201
    assert (created["id"], created["status"]) == (body["id"], "pending")
    assert created["giver"]["id"] == str(member.id)
    assert created["receiver"]["id"] == body["receiverId"]
    assert (created["note"], created["estValueUsd"]) == ("Call", 25000)


def test_omitted_note_is_blank(member_client, body):
    assert member_client.post("/referrals", body).json()["note"] == ""


def test_create_ignores_status_in_body(member_client, body):
    response = member_client.post("/referrals", {**body, "status": "confirmed"})

    assert response.json()["status"] == "pending"


def test_default_date_is_league_date_on_new_years_eve(member_client, body, clock):
    clock.move_to(datetime(2028, 1, 1, 1, 30, tzinfo=UTC))

    assert member_client.post("/referrals", body).json()["referredOn"] == "2027-12-31"


def test_date_is_stored_as_sent(member_client, body):
    response = member_client.post("/referrals", {**body, "referredOn": "2027-01-01"})

    assert response.json()["referredOn"] == "2027-01-01"


def test_date_that_is_today_only_in_utc_is_refused(member_client, body, clock):
    clock.move_to(datetime(2027, 5, 11, 1, 0, tzinfo=UTC))

    response = member_client.post("/referrals", {**body, "referredOn": "2027-05-11"})

    assert response.json()["fieldErrors"] == {"referredOn": ["The date can't be in the future."]}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("contactDescription", "a" * 200),
        ("note", "a" * 500),
        ("estValueUsd", 0),
        ("estValueUsd", 100_000_000),
        ("estValueUsd", None),
    ],
)
def test_boundary_value_is_accepted(member_client, body, field, value):
    assert member_client.post("/referrals", {**body, field: value}).json()[field] == value


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "1"),
        ("receiverId", None),
        ("receiverId", str(uuid4())),
        ("contactDescription", "  "),
        ("contactDescription", "a" * 201),
        ("contactDescription", "a\0b"),
        ("contactDescription", ["a"]),
        ("note", "a" * 501),
        ("estValueUsd", -1),
        ("estValueUsd", 100_000_001),
        ("estValueUsd", 10**30),
        ("estValueUsd", 1.5),
        ("referredOn", "0001-01-01"),
        ("referredOn", "2027-02-30"),
        ("referredOn", 5),
    ],
)
def test_invalid_value_returns_field_error(member_client, body, field, value):
    response = member_client.post("/referrals", {**body, field: value})

    assert response.status_code == 400
    assert list(response.json()["fieldErrors"]) == [field]


def test_self_referral_is_refused(member, member_client):
    response = member_client.post("/referrals", build_referral_body(member))

    assert (response.status_code, response.json()["code"]) == (400, "self_referral")


def test_inactive_receiver_is_refused(member_client):
    body = build_referral_body(MemberFactory(status="inactive"))

    assert member_client.post("/referrals", body).json()["code"] == "receiver_unavailable"


def test_receiver_is_notified_without_referral_text(member, member_client, receiver, body):
    member_client.post("/referrals", body)

    assert list(Notification.objects.values_list("member", "kind", "title", "body")) == [
        (receiver.id, "referral_received", "New referral", f"{member.name} sent you a referral.")
    ]


def test_repeat_adds_no_referral_or_notification(member_client, body):
    member_client.post("/referrals", body)

    assert member_client.post("/referrals", body).status_code == 200
    assert (Referral.objects.count(), Notification.objects.count()) == (1, 1)


def test_repeat_stores_edited_fields(member_client, body):
    member_client.post("/referrals", {**body, "estValueUsd": 500})

    response = member_client.post("/referrals", {**body, "note": "Call after 2"})

    assert response.status_code == 200
    assert Referral.objects.values_list("note", "est_value_usd").get() == ("Call after 2", None)


def test_identical_repeat_after_confirmation_returns_200(member_client, receiver_client, body):
    member_client.post("/referrals", body)
    receiver_client.post(f"/referrals/{body['id']}/confirm")

    response = member_client.post("/referrals", body)

    assert (response.status_code, response.json()["status"]) == (200, "confirmed")


def test_edited_repeat_after_confirmation_returns_409(member_client, receiver_client, body):
    member_client.post("/referrals", body)
    receiver_client.post(f"/referrals/{body['id']}/confirm")

    assert member_client.post("/referrals", {**body, "note": "Late"}).status_code == 409


def test_repeat_after_receiver_deactivation_returns_200(member_client, receiver, body):
    member_client.post("/referrals", body)
    receiver.status = "inactive"
    receiver.save()

    assert member_client.post("/referrals", body).status_code == 200


def test_id_of_another_giver_returns_404_and_changes_nothing(member_client, body):
    other_referral = ReferralFactory(id=body["id"])

    assert member_client.post("/referrals", body).status_code == 404
    assert Referral.objects.get().contact_description == other_referral.contact_description
    assert not Notification.objects.exists()
