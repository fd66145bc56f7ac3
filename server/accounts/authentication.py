from typing import Any

from rest_framework.authentication import TokenAuthentication

from accounts.models import AuthToken
from accounts.tokens import hash_token


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = AuthToken

    def authenticate_credentials(self, key: str) -> tuple[Any, Any]:
        return super().authenticate_credentials(hash_token(key))
