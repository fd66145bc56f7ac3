from datetime import timedelta

import factory
from django.utils import timezone

from common.league_time import to_league_time
from rounds.models import Attendance, Group, GroupMember, Round, Rsvp
from tests.members.factories import MemberFactory


class RoundFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Round

    course_name = "Willow Creek Golf Club"
    format = "scramble"
    tee_time = factory.LazyFunction(lambda: timezone.now() + timedelta(days=4))
    rsvp_deadline = factory.LazyAttribute(lambda round: round.tee_time - timedelta(days=2))
    date = factory.LazyAttribute(lambda round: to_league_time(round.tee_time).date())
    season_year = factory.LazyAttribute(lambda round: round.date.year)
    # Inactive, so that the creator appears in no list or count.
    created_by = factory.SubFactory(MemberFactory, status="inactive")


class RsvpFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Rsvp

    round = factory.SubFactory(RoundFactory)
    member = factory.SubFactory(MemberFactory)
    response = "in"


class AttendanceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Attendance

    round = factory.SubFactory(RoundFactory, status="completed")
    member = factory.SubFactory(MemberFactory)
    played = True


def create_group(round, members, start_time=None):
    """Adds a posted group to `round`, with an "in" RSVP for each of `members`."""
    group = Group.objects.create(
        round=round, number=round.groups.count() + 1, start_time=start_time
    )
    for member in members:
        Rsvp.objects.update_or_create(round=round, member=member, defaults={"response": "in"})
        GroupMember.objects.create(group=group, round=round, member=member)
    if round.status == "scheduled":
        round.status = "pairings_posted"
        round.pairings_version = 1
        round.save()
    return group
