from functools import partial
from uuid import uuid4

import pytest
from django.utils import timezone

from members.models import Member
from tests.accounts.helpers import post_code, receive_codes
from tests.api_client import create_client
from tests.concurrency import run_in_parallel
from tests.members.factories import MemberFactory
from tests.rounds.factories import AttendanceFactory, RoundFactory, create_group

PHONE = "+13035550142"


def add_member(client, **fields):
    return client.post("/admin/members", {"phone": PHONE, **fields})


def edit_member(client, member, **changes):
    return client.patch(f"/admin/members/{member.id}", changes)


def test_list_includes_inactive_and_unnamed_members(admin, admin_client):
    inactive, unnamed = MemberFactory(name="Zane", status="inactive"), MemberFactory(name="")

    member_ids = [entry["id"] for entry in admin_client.get("/admin/members").json()]

    assert member_ids == [str(unnamed.id), str(admin.id), str(inactive.id)]


def test_list_entry_equals_edit_response(admin_client):
    member = MemberFactory(photo="a.jpg", last_login=timezone.now())

    assert edit_member(admin_client, member).json() in admin_client.get("/admin/members").json()


def test_last_sign_in_at_is_last_login(admin_client):
    member = MemberFactory(last_login=timezone.now())

    assert edit_member(admin_client, member).json()["lastSignInAt"] == "2027-05-10T16:00:00Z"


@pytest.mark.parametrize("member_count", [1, 20])
def test_list_makes_two_queries(admin_client, member_count, django_assert_num_queries):
    MemberFactory.create_batch(member_count)

    with django_assert_num_queries(2):
        admin_client.get("/admin/members")


def test_add_member_requires_only_phone(admin_client):
    response = add_member(admin_client, phone="(303) 555-0142")

    expected = {"phone": PHONE, "name": "", "industry": "other", "lastSignInAt": None}
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


def test_add_member_with_phone_in_use_returns_field_error(admin_client):
    MemberFactory(phone=PHONE)

    response = add_member(admin_client, phone="\u202d(303) 555-0142\u202c")

    assert response.status_code == 400
    assert response.json()["fieldErrors"] == {
        "phone": ["That number is already on the member list."]
    }


@pytest.mark.django_db(transaction=True)
def test_concurrent_adds_create_one_member(admin):
    responses = run_in_parallel([partial(add_member, create_client(admin)) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400]


@pytest.mark.parametrize(
    ("text", "expected"),
    [(" @TMomail.net ", "tmomail.net"), ("vtext.com.", "vtext.com"), ("", ""), (None, "")],
)
def test_gateway_domain_is_normalized(admin_client, text, expected):
    assert add_member(admin_client, smsGatewayDomain=text).json()["smsGatewayDomain"] == expected


@pytest.mark.parametrize(
    "text",
    ["verizon", "@", "1@vtext.com", "a.com,b.com", "a.com\nBcc: b", "10.0.0.1", "\u017f.com"],
)
def test_invalid_gateway_domain_returns_field_error(admin_client, text):
    response = add_member(admin_client, smsGatewayDomain=text)

    assert list(response.json()["fieldErrors"]) == ["smsGatewayDomain"]


def test_edit_changes_only_given_fields(admin_client, member):
    entry = edit_member(admin_client, member, industry="legal").json()

    assert (entry["industry"], entry["name"]) == ("legal", member.name)


def test_edit_to_phone_in_use_returns_400(admin, admin_client, member):
    assert edit_member(admin_client, member, phone=admin.phone).json()["code"] == "phone_in_use"


def test_edit_unknown_member_returns_404(admin_client):
    assert admin_client.patch(f"/admin/members/{uuid4()}", {}).status_code == 404


@pytest.mark.parametrize("changes", [{"phone": PHONE}, {"smsGatewayDomain": "vtext.com"}])
def test_changed_sign_in_address_revokes_tokens(admin_client, member, member_client, changes):
    edit_member(admin_client, member, **changes)

    assert member_client.get("/me").status_code == 401


def test_unchanged_sign_in_address_keeps_tokens(admin_client, member, member_client):
    edit_member(admin_client, member, phone=member.phone, smsGatewayDomain="", name="Maya")

    assert member_client.get("/me").status_code == 200


def test_edit_clears_sign_in_limits(admin_client, member, clock):
    receive_codes(member, clock, 5)
    assert post_code(member.phone).status_code == 429

    edit_member(admin_client, member)

    assert post_code(member.phone).status_code == 204


def test_reactivation_does_not_restore_tokens(admin_client, member, member_client):
    edit_member(admin_client, member, status="inactive")

    assert edit_member(admin_client, member, status="active").json()["status"] == "active"
    assert member_client.get("/me").status_code == 401


def test_deactivation_removes_member_from_unplayed_round(admin_client, member):
    create_group(RoundFactory(), [member])

    edit_member(admin_client, member, status="inactive")

    assert (member.rsvps.count(), member.group_memberships.count()) == (0, 0)


def test_deactivation_keeps_attendance(admin_client, member):
    AttendanceFactory(member=member)

    edit_member(admin_client, member, status="inactive")

    assert member.attendances.count() == 1


def test_refused_deactivation_keeps_rsvps(admin, admin_client, member):
    create_group(RoundFactory(), [member])

    edit_member(admin_client, member, status="inactive", phone=admin.phone)

    assert member.rsvps.count() == 1


def test_granted_admin_can_list_members(admin_client, member, member_client):
    edit_member(admin_client, member, isAdmin=True)

    assert member_client.get("/admin/members").status_code == 200


def test_admin_can_demote_self_while_another_remains(admin, admin_client):
    MemberFactory(is_admin=True)

    assert edit_member(admin_client, admin, isAdmin=False).json()["isAdmin"] is False


@pytest.mark.parametrize("changes", [{"status": "inactive"}, {"isAdmin": False}])
def test_removing_last_active_admin_returns_409(admin, admin_client, changes):
    MemberFactory(is_admin=True, status="inactive")

    response = edit_member(admin_client, admin, **changes)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("changes", [{"status": "inactive"}, {"isAdmin": False}])
def test_admins_removing_each_other_leave_one_admin(changes):
    first, second = MemberFactory.create_batch(2, is_admin=True)

    run_in_parallel(
        [
            partial(edit_member, create_client(first), second, **changes),
            partial(edit_member, create_client(second), first, **changes),
        ]
    )

    assert Member.objects.active().filter(is_admin=True).count() == 1
