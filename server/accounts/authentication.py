from typing import Any

from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from accounts.models import AuthToken
from accounts.tokens import hash_token


class TokenRequest(Request):
    """The type of a request that passed BearerTokenAuthentication."""

    auth: AuthToken


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = AuthToken

    def authenticate_credentials(self, key: str) -> tuple[Any, Any]:
        return super().authenticate_credentials(hash_token(key))
