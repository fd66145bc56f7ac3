from datetime import timedelta

import pytest
from django.utils import timezone

from tests.api_client import create_client
from tests.members.factories import MemberFactory
from tests.referrals.factories import ReferralFactory
from tests.rounds.factories import AttendanceFactory, RoundFactory, create_group

pytestmark = pytest.mark.django_db


def get_entry(client, member):
    return next(entry for entry in client.get("/members").json() if entry["id"] == str(member.id))


def test_names_sort_ignoring_accents_and_case():
    names = ["Zane", "Émile", "Faye", "de la Cruz", "Dara", "Álvarez"]
    members = [MemberFactory(name=name) for name in names]

    entries = create_client(members[0]).get("/members").json()

    expected_names = ["Álvarez", "Dara", "de la Cruz", "Émile", "Faye", "Zane"]
    assert [entry["name"] for entry in entries] == expected_names


@pytest.mark.parametrize("fields", [{"status": "inactive"}, {"name": ""}])
def test_inactive_or_nameless_member_is_absent(member, member_client, fields):
    MemberFactory(**fields)

    assert [entry["id"] for entry in member_client.get("/members").json()] == [str(member.id)]


@pytest.mark.parametrize("client_name", ["member_client", "admin_client"])
def test_unshared_phone_is_absent(request, client_name):
    private_member = MemberFactory()

    response = request.getfixturevalue(client_name).get("/members")

    assert {entry["phone"] for entry in response.json()} == {None}
    assert private_member.phone not in response.text


def test_shared_phone_is_listed(member_client):
    sharing_member = MemberFactory(is_phone_shared=True)

    assert get_entry(member_client, sharing_member)["phone"] == sharing_member.phone


def test_referral_counts_are_of_confirmed_referrals(member, member_client):
    for status in ["confirmed", "pending", "declined"]:
        ReferralFactory.create_batch(2, giver=member, status=status)
        ReferralFactory(receiver=member, status=status)

    entry = get_entry(member_client, member)

    assert (entry["referralsGivenCount"], entry["referralsReceivedCount"]) == (2, 1)


def test_rounds_played_count_omits_absences(member, member_client):
    AttendanceFactory.create_batch(2, member=member)
    AttendanceFactory(member=member, played=False)

    assert get_entry(member_client, member)["roundsPlayedCount"] == 2


def test_shared_round_count_is_relative_to_viewer(member, member_client, admin_client):
    partner = MemberFactory()
    create_group(RoundFactory(tee_time=timezone.now() - timedelta(days=7)), [member, partner])

    assert get_entry(member_client, partner)["sharedRoundCount"] == 1
    assert get_entry(admin_client, partner)["sharedRoundCount"] == 0


@pytest.mark.parametrize("row_count", [1, 15])
def test_directory_makes_six_queries(member_client, django_assert_num_queries, row_count):
    for referral in ReferralFactory.create_batch(row_count, status="confirmed"):
        AttendanceFactory(member=referral.giver)

    with django_assert_num_queries(6):
        member_client.get("/members")
