import hashlib
import secrets
from functools import partial

from django.db import transaction
from django.db.models import QuerySet

from accounts.locks import lock_member
from accounts.models import AuthToken, SignInCode
from common.events import get_token_group, send_to_groups
from members.models import Member, MemberStatus


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(*, member: Member) -> str:
    token = secrets.token_urlsafe(32)
    AuthToken.objects.create(user=member, key=hash_token(token))
    return token


def find_valid_token(*, key: str) -> AuthToken | None:
    """Returns the token whose digest is `key`, unless it is revoked or its member inactive."""
    return AuthToken.objects.filter(key=key, user__status=MemberStatus.ACTIVE).first()


def delete_tokens(auth_tokens: QuerySet[AuthToken]) -> None:
    """Deletes `auth_tokens` and, after commit, closes their sockets."""
    groups = [get_token_group(auth_token.id) for auth_token in auth_tokens]
    auth_tokens.delete()
    transaction.on_commit(partial(send_to_groups, groups, {"type": "token.revoked"}))


@transaction.atomic
def revoke_token(*, auth_token: AuthToken) -> None:
    """Signs out the one phone that holds `auth_token`."""
    lock_member(id=auth_token.user_id)
    delete_tokens(AuthToken.objects.filter(id=auth_token.id))


@transaction.atomic
def revoke_tokens(*, member: Member) -> None:
    """Signs `member` out on every phone and ends their outstanding code."""
    lock_member(id=member.id)
    SignInCode.objects.filter(member=member).delete()
    delete_tokens(AuthToken.objects.filter(user=member))
    # Deleting a token deletes its device, which updates this column.
    member.refresh_from_db(fields=["push_registered"])
