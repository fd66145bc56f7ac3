from datetime import datetime

from django.db import transaction

from common.league_time import get_league_time_zone
from members.models import Member
from notifications.models import Notification
from rounds.services.rsvps import remove_member_from_unplayed_rounds
from tests.rounds.factories import RsvpFactory


def parse_league_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=get_league_time_zone())


def list_ids(records):
    return [str(record.id) for record in records]


def create_rsvps(round, members, response="in"):
    for member in members:
        RsvpFactory(round=round, member=member, response=response)


def get_round(client, round):
    return client.get(f"/rounds/{round.id}").json()


def patch_round(client, round, **changes):
    return client.patch(f"/admin/rounds/{round.id}", changes)


def cancel_round(client, round):
    return client.post(f"/admin/rounds/{round.id}/cancel")


def put_rsvp(client, round, response):
    return client.put(f"/rounds/{round.id}/rsvp", {"response": response})


def put_member_rsvp(client, round, member, response):
    return client.put(f"/admin/rounds/{round.id}/rsvps/{member.id}", {"response": response})


def put_pairings(client, round, groups, version=0, start_time=None):
    body = {
        "pairingsVersion": version,
        "groups": [{"memberIds": list_ids(group), "startTime": start_time} for group in groups],
    }
    return client.put(f"/admin/rounds/{round.id}/pairings", body)


def put_attendance(client, round, members):
    body = {"playedMemberIds": list_ids(members)}
    return client.put(f"/admin/rounds/{round.id}/attendance", body)


@transaction.atomic
def deactivate_member(member):
    Member.objects.filter(id=member.id).update(status="inactive")
    remove_member_from_unplayed_rounds(member=member)


def list_group_names(round_body):
    return [[member["name"] for member in group["members"]] for group in round_body["groups"]]


def list_recipients(kind):
    notifications = Notification.objects.filter(kind=kind).order_by("member__name")
    return [notification.member for notification in notifications]
