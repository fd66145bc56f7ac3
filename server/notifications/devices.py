"""Registers devices, and keeps `Member.push_registered` equal to whether the member has one."""

from django.db import transaction
from rest_framework.exceptions import AuthenticationFailed

from accounts.locks import lock_member
from accounts.models import AuthToken
from accounts.tokens import find_valid_token
from members.models import Member
from notifications.models import Device


def update_push_registered(instance: Device, **kwargs: object) -> None:
    """Receives Device's post_save and post_delete, which includes a token's cascade."""
    member_id = instance.auth_token.user_id
    has_device = Device.objects.filter(auth_token__user_id=member_id).exists()
    Member.objects.filter(id=member_id).update(push_registered=has_device)


@transaction.atomic
def unregister_device(*, auth_token: AuthToken) -> None:
    lock_member(id=auth_token.user_id)
    Device.objects.filter(auth_token=auth_token).delete()


def register_device(*, auth_token: AuthToken, device_token: str) -> None:
    """Binds `device_token` to `auth_token`, taking it from an earlier session on that phone."""
    # Separate transactions, so that no request holds the locks of two members.
    for earlier_token in AuthToken.objects.filter(device__token=device_token):
        if earlier_token != auth_token:
            unregister_device(auth_token=earlier_token)
    with transaction.atomic():
        lock_member(id=auth_token.user_id)
        if find_valid_token(key=auth_token.key) is None:
            raise AuthenticationFailed
        Device.objects.update_or_create(auth_token=auth_token, defaults={"token": device_token})
