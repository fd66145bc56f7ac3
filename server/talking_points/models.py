import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models

from members.models import Member
from rounds.models import Round


class TalkingPoints(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    round = models.ForeignKey(Round, models.CASCADE, related_name="+")
    requester = models.ForeignKey(Member, models.CASCADE, related_name="+")
    partner = models.ForeignKey(Member, models.CASCADE, related_name="+")
    bullets = ArrayField(models.TextField(), help_text="Empty when there is too little data.")
    generated_at = models.DateTimeField()

    class Meta:
        verbose_name_plural = "talking points"
        constraints = [
            models.UniqueConstraint(
                fields=["round", "requester", "partner"], name="one_talking_points_per_partner"
            )
        ]

    def __str__(self) -> str:
        return f"Talking points about member {self.partner_id} for member {self.requester_id}"


class Regeneration(models.Model):
    """One of a member's numbered regenerations for a round and league date."""

    round = models.ForeignKey(Round, models.CASCADE, related_name="+")
    requester = models.ForeignKey(Member, models.CASCADE, related_name="+")
    date = models.DateField()
    number = models.PositiveSmallIntegerField()
    reserved_until = models.DateTimeField(
        null=True, blank=True, help_text="Set while the model runs; null once it succeeded."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["round", "requester", "date", "number"], name="unique_regeneration_number"
            )
        ]

    def __str__(self) -> str:
        return f"Regeneration {self.number} on {self.date} by member {self.requester_id}"
