import pytest
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import AuthToken
from accounts.tokens import revoke_tokens
from notifications.devices import register_device
from notifications.models import Device
from tests.concurrency import run_in_parallel
from tests.notifications.helpers import create_registered_client, put_device


def is_push_registered(member):
    member.refresh_from_db()
    return member.push_registered


def test_registering_sets_push_registered(member):
    assert create_registered_client(member).get("/me").json()["pushRegistered"] is True


def test_registering_again_replaces_device_token(member):
    put_device(create_registered_client(member), "installation-2")

    assert Device.objects.get().token == "installation-2"


@pytest.mark.parametrize("device_token", ["", "a" * 256, "a\x00", None])
def test_invalid_device_token_returns_400(member_client, device_token):
    assert put_device(member_client, device_token).status_code == 400


def test_deleting_last_device_clears_push_registered(member):
    create_registered_client(member).delete("/me/device")

    assert not is_push_registered(member)


def test_deleting_unregistered_device_returns_204(member_client):
    assert member_client.delete("/me/device").status_code == 204


def test_sign_out_clears_push_registered(member):
    create_registered_client(member).post("/auth/sign-out")

    assert not is_push_registered(member)


def test_sign_out_keeps_push_registered_while_another_device_remains(member):
    create_registered_client(member, "installation-2")

    create_registered_client(member).post("/auth/sign-out")

    assert is_push_registered(member)


def test_revoke_tokens_clears_push_registered(member):
    create_registered_client(member)
    create_registered_client(member, "installation-2")

    revoke_tokens(member=member)

    assert not is_push_registered(member)


def test_device_moves_to_member_who_registers_it_last(member, admin):
    create_registered_client(admin)

    create_registered_client(member)

    assert (is_push_registered(admin), is_push_registered(member)) == (False, True)


def test_token_revoked_during_request_registers_no_device(member, member_client):
    auth_token = AuthToken.objects.get()
    revoke_tokens(member=member)

    with pytest.raises(AuthenticationFailed):
        register_device(auth_token=auth_token, device_token="installation-1")


@pytest.mark.django_db(transaction=True)
def test_parallel_sign_outs_clear_push_registered(member):
    clients = [create_registered_client(member, f"installation-{index}") for index in range(6)]

    run_in_parallel([lambda client=client: client.post("/auth/sign-out") for client in clients])

    assert not is_push_registered(member)
