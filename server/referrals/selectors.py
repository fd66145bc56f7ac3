from django.db import models
from django.db.models import QuerySet

from members.models import Member
from referrals.models import Referral


class ReferralDirection(models.TextChoices):
    GIVEN = "given"
    RECEIVED = "received"


def list_referrals(*, member: Member, direction: str) -> QuerySet[Referral]:
    if direction == ReferralDirection.GIVEN:
        return Referral.objects.filter(giver=member)
    return Referral.objects.filter(receiver=member)
