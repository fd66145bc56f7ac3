from django.contrib.postgres.fields import ArrayField
from django.db import models

from members.models import Member


class AuthToken(models.Model):
    """One signed-in phone. Only the SHA-256 digest of its bearer token is stored."""

    key = models.CharField(max_length=64, unique=True)
    user = models.ForeignKey(Member, models.CASCADE, related_name="auth_tokens")
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Token {self.pk} of member {self.user_id}"


class SignInCode(models.Model):
    """A member's outstanding code. Only its keyed hash is stored."""

    member = models.OneToOneField(Member, models.CASCADE, related_name="sign_in_code")
    code_hash = models.CharField(max_length=64)
    wrong_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Sign-in code of member {self.member_id}"


class RateLimitCounter(models.Model):
    """The events that count against one limit for one subject, a member id or an address."""

    subject = models.CharField(max_length=64)
    limit_name = models.CharField(max_length=32)
    event_times = ArrayField(models.DateTimeField(), default=list)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["subject", "limit_name"], name="one_counter_per_subject_and_limit"
            )
        ]

    def __str__(self) -> str:
        return f"Counter {self.pk} of {self.limit_name}"
