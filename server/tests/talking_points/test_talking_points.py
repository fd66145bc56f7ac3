from uuid import uuid4

from members.models import Member
from rounds.models import GroupMember, Round
from tests.api_client import create_client
from tests.members.factories import MemberFactory
from tests.referrals.factories import ReferralFactory
from tests.rounds.factories import RoundFactory, create_group
from tests.talking_points.fakes import FIXED_BULLETS
from tests.talking_points.model_server import MODEL_BULLETS


def get_bullets_by_name(response):
    return {item["member"]["name"]: item["bullets"] for item in response.json()["partners"]}


def test_first_open_lists_only_own_partners(member_client, group, url):
    create_group(group.round, [MemberFactory(company="Other Group Inc")])

    assert get_bullets_by_name(member_client.post(url)) == {"Daniel Cho": FIXED_BULLETS}


def test_second_open_returns_stored_result(member_client, url, model_server, clock):
    first_response = member_client.post(url)
    clock.shift(3600)

    assert member_client.post(url).json() == first_response.json()
    assert len(model_server.requests) == 1


def test_stored_result_is_per_requester(member_client, group, url, model_server):
    third_member = MemberFactory()
    GroupMember.objects.create(group=group, round=group.round, member=third_member)
    member_client.post(url)
    model_server.set_bullets(FIXED_BULLETS)

    assert get_bullets_by_name(create_client(third_member).post(url))["Daniel Cho"] == FIXED_BULLETS


def test_partner_with_too_little_data_gets_no_model_call(member_client, url, model_server):
    Member.objects.update(company="")

    assert get_bullets_by_name(member_client.post(url)) == {"Daniel Cho": []}
    assert model_server.requests == []


def test_shared_referral_is_enough_data(member, member_client, partner, url):
    Member.objects.update(company="")
    ReferralFactory(giver=partner, receiver=member)

    assert get_bullets_by_name(member_client.post(url)) == {"Daniel Cho": FIXED_BULLETS}


def test_partner_who_completes_profile_gets_bullets(member_client, url):
    Member.objects.update(company="")
    member_client.post(url)
    Member.objects.update(title="Owner")

    assert get_bullets_by_name(member_client.post(url)) == {"Daniel Cho": FIXED_BULLETS}


def test_new_partner_is_generated_alone_and_free(member_client, group, url, model_server):
    member_client.post(url)
    new_partner = MemberFactory(name="Priya Nair", title="Partner")
    GroupMember.objects.create(group=group, round=group.round, member=new_partner)
    model_server.set_bullets(FIXED_BULLETS)

    response = member_client.post(url)

    assert get_bullets_by_name(response) == {
        "Daniel Cho": MODEL_BULLETS,
        "Priya Nair": FIXED_BULLETS,
    }
    assert response.json()["remainingRegenerationCount"] == 3


def test_member_alone_in_group_gets_no_partners(member_client, partner, url):
    member_client.post(url)
    GroupMember.objects.filter(member=partner).delete()

    assert member_client.post(url).json()["partners"] == []


def test_round_without_pairings_returns_409(member_client):
    response = member_client.post(f"/rounds/{RoundFactory().id}/talking-points")

    assert (response.status_code, response.json()["code"]) == (409, "not_in_group")


def test_admin_outside_group_gets_409(admin_client, url):
    assert admin_client.post(url).status_code == 409


def test_cancelled_round_returns_409(member_client, url):
    Round.objects.update(status="cancelled")

    assert member_client.post(url).json()["code"] == "round_cancelled"


def test_unknown_round_returns_404(member_client):
    assert member_client.post(f"/rounds/{uuid4()}/talking-points").status_code == 404


def test_non_boolean_regenerate_returns_400(member_client, url):
    assert member_client.post(url, {"regenerate": ["yes"]}).status_code == 400
