import uuid
from datetime import datetime

from django.db import models

from common.league_time import to_league_time
from members.models import Member

COURSE_NAME_MAX_LENGTH = 100
COURSE_ADDRESS_MAX_LENGTH = 200
FORMAT_NOTE_MAX_LENGTH = 100
NOTES_MAX_LENGTH = 1000


class RoundFormat(models.TextChoices):
    SCRAMBLE = "scramble"
    BEST_BALL = "best_ball", "Best ball"
    STROKE = "stroke"
    STABLEFORD = "stableford"
    OTHER = "other"


class RoundStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    PAIRINGS_POSTED = "pairings_posted"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class RsvpResponse(models.TextChoices):
    IN = "in"
    OUT = "out"


class Round(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    tee_time = models.DateTimeField(db_index=True)
    date = models.DateField(db_index=True)
    season_year = models.PositiveSmallIntegerField()
    rsvp_deadline = models.DateTimeField()
    course_name = models.CharField(max_length=COURSE_NAME_MAX_LENGTH)
    course_address = models.CharField(max_length=COURSE_ADDRESS_MAX_LENGTH, blank=True)
    format = models.CharField(max_length=16, choices=RoundFormat)
    format_note = models.CharField(max_length=FORMAT_NOTE_MAX_LENGTH, blank=True)
    notes = models.CharField(max_length=NOTES_MAX_LENGTH, blank=True)
    status = models.CharField(max_length=16, choices=RoundStatus, default=RoundStatus.SCHEDULED)
    pairings_version = models.PositiveIntegerField(default=0)
    created_by = models.ForeignKey(Member, models.PROTECT, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(rsvp_deadline__lte=models.F("tee_time")),
                name="rsvp_deadline_not_after_tee_time",
            )
        ]

    def __str__(self) -> str:
        return f"{self.course_name} on {self.date}"

    def set_tee_time(self, tee_time: datetime) -> None:
        """Sets `tee_time` and the columns derived from it, `date` and `season_year`."""
        self.tee_time = tee_time
        self.date = to_league_time(tee_time).date()
        self.season_year = self.date.year


class Rsvp(models.Model):
    round = models.ForeignKey(Round, models.CASCADE, related_name="rsvps")
    member = models.ForeignKey(Member, models.PROTECT, related_name="rsvps")
    response = models.CharField(max_length=3, choices=RsvpResponse)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["round", "member"], name="one_rsvp_per_member")
        ]

    def __str__(self) -> str:
        return f"Member {self.member_id} is {self.response} for round {self.round_id}"


class Group(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    round = models.ForeignKey(Round, models.CASCADE, related_name="groups")
    number = models.PositiveSmallIntegerField()
    start_time = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["round", "number"], name="unique_group_number")
        ]

    def __str__(self) -> str:
        return f"Group {self.number} of round {self.round_id}"


class GroupMember(models.Model):
    group = models.ForeignKey(Group, models.CASCADE, related_name="group_members")
    # Repeats `group.round`, so that the database can enforce one group per member and round.
    round = models.ForeignKey(Round, models.CASCADE, related_name="group_members")
    member = models.ForeignKey(Member, models.PROTECT, related_name="group_memberships")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["round", "member"], name="one_group_per_member")
        ]

    def __str__(self) -> str:
        return f"Member {self.member_id} in group {self.group_id}"


class Attendance(models.Model):
    round = models.ForeignKey(Round, models.CASCADE, related_name="attendances")
    member = models.ForeignKey(Member, models.PROTECT, related_name="attendances")
    played = models.BooleanField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["round", "member"], name="one_attendance_per_member")
        ]

    def __str__(self) -> str:
        return f"Attendance of member {self.member_id} at round {self.round_id}"
