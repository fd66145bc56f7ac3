from datetime import UTC, datetime, timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from common.league_time import get_league_today
from dev.demo_league import create_demo_league
from dev.demo_league.logins import DEMO_LOGINS
from members.models import Member
from referrals.models import Referral
from rounds.models import GroupMember, Round
from tests.api_client import create_client

pytestmark = pytest.mark.django_db


@pytest.fixture(
    params=[
        datetime(2027, 1, 1, 7, 5, tzinfo=UTC),
        datetime(2027, 1, 11, 18, tzinfo=UTC),
        datetime(2028, 2, 29, 18, tzinfo=UTC),
        datetime(2028, 1, 1, 6, tzinfo=UTC),
    ],
    ids=str,
)
def maya_client(request, clock):
    clock.move_to(request.param)
    create_demo_league()
    return create_client(Member.objects.get(name="Maya Ortiz"))


def get_next_round(client):
    return next(round for round in client.get("/rounds").json() if round["status"] != "completed")


def test_season_boards_are_filled_and_have_ties(maya_client):
    for metric in ["referrals", "rounds"]:
        ranks = [row["rank"] for row in maya_client.get("/board", {"metric": metric}).json()]

        assert len(ranks) >= 20
        assert 3 <= len(set(ranks)) < len(ranks)


def test_history_is_not_in_the_future(maya_client):
    assert not Round.objects.filter(status="completed", tee_time__gt=timezone.now()).exists()
    assert not Referral.objects.filter(referred_on__gt=get_league_today()).exists()


def test_next_round_is_closed_and_in_two_days(maya_client):
    round = Round.objects.get(id=get_next_round(maya_client)["id"])

    assert round.date == get_league_today() + timedelta(days=2)
    assert round.rsvp_deadline < timezone.now()


def test_only_tom_has_too_little_data_in_mayas_group(maya_client, settings):
    settings.TALKING_POINTS_GENERATOR = "dev.talking_points_generator.SampleGenerator"

    response = maya_client.post(f"/rounds/{get_next_round(maya_client)['id']}/talking-points")

    assert {
        partner["member"]["name"]: len(partner["bullets"])
        for partner in response.json()["partners"]
    } == {"Daniel Cho": 4, "Priya Nair": 4, "Tom Becker": 0}


def test_priya_is_mayas_only_new_partner(maya_client):
    entries = maya_client.get("/members").json()

    new_names = {entry["name"] for entry in entries if entry["sharedRoundCount"] == 0}
    assert new_names & {"Daniel Cho", "Priya Nair", "Tom Becker"} == {"Priya Nair"}


def test_maya_has_two_referrals_to_answer(maya_client):
    assert maya_client.get("/referrals?direction=received").json()["pendingCount"] == 2


def test_logins_are_active_members():
    create_demo_league()

    assert Member.objects.active().filter(phone__in=DEMO_LOGINS.values()).count() == 3


def create_league_snapshot():
    with transaction.atomic():
        create_demo_league()
        snapshot = [
            *Referral.objects.values(),
            set(GroupMember.objects.values_list("group", "member")),
        ]
        transaction.set_rollback(True)
    return snapshot


def test_league_is_deterministic():
    assert create_league_snapshot() == create_league_snapshot()
