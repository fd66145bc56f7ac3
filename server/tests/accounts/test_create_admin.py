import pytest
from django.core.management import CommandError, call_command

from members.models import Member
from tests.accounts.helpers import post_code, receive_codes
from tests.members.factories import MemberFactory

pytestmark = pytest.mark.django_db


def test_create_admin_creates_admin_with_e164_phone():
    call_command("create_admin", phone="(303) 555-0142")

    assert Member.objects.active().get(is_admin=True).phone == "+13035550142"


def test_create_admin_promotes_and_reactivates_existing_member():
    member = MemberFactory(status="inactive")

    call_command("create_admin", phone=member.phone)

    assert Member.objects.active().get(is_admin=True) == member


def test_create_admin_clears_sign_in_limits(admin, clock):
    receive_codes(admin, clock, 5)

    call_command("create_admin", phone=admin.phone)

    assert post_code(admin.phone).status_code == 204


def test_create_admin_refuses_invalid_phone():
    with pytest.raises(CommandError, match="--phone"):
        call_command("create_admin", phone="555")
