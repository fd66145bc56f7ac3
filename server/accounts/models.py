from django.db import models

from members.models import Member


class AuthToken(models.Model):
    """One signed-in phone. Only the SHA-256 digest of its bearer token is stored."""

    key = models.CharField(max_length=64, unique=True)
    user = models.ForeignKey(Member, models.CASCADE, related_name="auth_tokens")
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Token {self.pk} of member {self.user_id}"
