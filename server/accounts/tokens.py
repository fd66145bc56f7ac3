import hashlib
import secrets

from accounts.models import AuthToken
from members.models import Member


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(*, member: Member) -> str:
    token = secrets.token_urlsafe(32)
    AuthToken.objects.create(user=member, key=hash_token(token))
    return token
