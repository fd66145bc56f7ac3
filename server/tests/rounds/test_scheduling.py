from datetime import timedelta

import pytest
from django.utils import timezone

from notifications.models import Notification
from rounds.models import Round
from tests.rounds.factories import RoundFactory, create_group
from tests.rounds.helpers import (
    cancel_round,
    create_rsvps,
    deactivate_member,
    list_group_names,
    list_recipients,
    patch_round,
)

ROUND_INPUT = {
    "courseName": "Fox Hollow",
    "format": "best_ball",
    "teeTime": "2027-06-10T22:30:00Z",
    "rsvpDeadline": "2027-03-01T00:00:00Z",
}


def post_round(client, **fields):
    return client.post("/admin/rounds", ROUND_INPUT | fields)


def post_series(client, **fields):
    return client.post("/admin/rounds/series", ROUND_INPUT | {"weekCount": 2} | fields)


def test_date_and_season_are_in_league_time(admin_client):
    body = post_round(admin_client, teeTime="2028-01-01T10:30:00+09:00").json()

    assert (body["date"], body["seasonYear"]) == ("2027-12-31", 2027)


def test_omitted_and_null_text_is_blank(admin_client):
    body = post_round(admin_client, notes=None).json()

    assert (body["notes"], body["courseAddress"], body["formatNote"]) == ("", "", "")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("rsvpDeadline", "2027-06-10T22:30:01Z"),
        ("rsvpDeadline", "0001-01-01T00:00:00+23:00"),
        ("teeTime", "9999-12-31T23:59:59-23:00"),
        ("teeTime", "2027-06-10T08:00:00"),
        ("teeTime", "2027-06-10T08:00:00+99:99"),
        ("teeTime", 10**18),
        ("courseName", " "),
        ("courseName", "a" * 101),
        ("notes", "a\x00"),
        ("format", "skins"),
    ],
)
def test_invalid_field_returns_field_error(admin_client, field, value):
    response = post_round(admin_client, **{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field])


def test_series_keeps_league_tee_time_across_clock_change(admin_client):
    rounds = post_series(admin_client, teeTime="2027-03-11T15:00:00Z").json()

    assert [round["teeTime"] for round in rounds] == [
        "2027-03-11T15:00:00Z",
        "2027-03-18T14:00:00Z",
    ]


def test_series_keeps_league_deadline_when_clock_changes_before_tee_time(admin_client):
    rounds = post_series(
        admin_client, teeTime="2027-03-15T08:00:00-06:00", rsvpDeadline="2027-03-12T18:00:00-07:00"
    ).json()

    assert rounds[1]["rsvpDeadline"] == "2027-03-20T00:00:00Z"


def test_series_deadline_in_skipped_hour_stays_before_tee_time(admin_client):
    rounds = post_series(
        admin_client, teeTime="2027-03-07T03:00:00-07:00", rsvpDeadline="2027-03-07T02:30:00-07:00"
    ).json()

    assert rounds[1]["rsvpDeadline"] == rounds[1]["teeTime"]


def test_tee_time_in_repeated_hour_is_stored_unchanged(admin_client):
    body = post_round(admin_client, teeTime="2027-11-07T08:30:00Z").json()

    assert body["teeTime"] == "2027-11-07T08:30:00Z"


def test_series_of_52_weeks_spans_two_seasons(admin_client):
    rounds = post_series(admin_client, weekCount=52).json()

    assert (len(rounds), rounds[0]["seasonYear"], rounds[-1]["seasonYear"]) == (52, 2027, 2028)


@pytest.mark.parametrize("week_count", [1, 53, 10**30, None])
def test_series_with_invalid_week_count_creates_nothing(admin_client, week_count):
    assert post_series(admin_client, weekCount=week_count).status_code == 400
    assert not Round.objects.exists()


def test_edit_keeps_omitted_fields(admin_client):
    round = RoundFactory(notes="Carts included")

    assert patch_round(admin_client, round, format="stroke").json()["notes"] == "Carts included"


def test_moving_tee_time_before_stored_deadline_returns_400(admin_client, round):
    tee_time = round.rsvp_deadline - timedelta(minutes=1)

    assert patch_round(admin_client, round, teeTime=tee_time).status_code == 400


def test_moving_tee_time_updates_date_and_season(admin_client, round):
    body = patch_round(admin_client, round, teeTime="2028-04-01T15:00:00Z").json()

    assert (body["date"], body["seasonYear"]) == ("2028-04-01", 2028)


def test_group_times_move_with_tee_time(admin_client, round, players):
    create_group(round, players[:2], start_time=round.tee_time + timedelta(minutes=10))

    body = patch_round(admin_client, round, teeTime="2027-05-14T17:00:00Z").json()

    assert (body["groups"][0]["startTime"], body["pairingsVersion"]) == ("2027-05-14T17:10:00Z", 2)


def test_postponing_past_round_removes_deactivated_members(admin_client, past_round, players):
    create_group(past_round, players[:2])
    deactivate_member(players[0])

    body = patch_round(admin_client, past_round, teeTime=timezone.now() + timedelta(days=1)).json()

    assert list_group_names(body) == [["Ben"]]


@pytest.mark.parametrize("changes", [{"courseName": "Arrowhead"}, {"teeTime": "2027-05-15T16:00Z"}])
def test_changing_course_or_tee_time_notifies_members_who_are_in(
    admin_client, round, players, changes
):
    create_rsvps(round, players[:2])
    create_rsvps(round, players[2:3], "out")

    patch_round(admin_client, round, **changes)

    assert list_recipients("round_changed") == players[:2]


def test_each_course_change_notifies(admin_client, round, member):
    create_rsvps(round, [member])

    for course_name in ["Arrowhead", round.course_name, "Arrowhead"]:
        patch_round(admin_client, round, courseName=course_name)

    assert list_recipients("round_changed") == [member] * 3


def test_edit_with_same_course_and_tee_time_notifies_no_one(admin_client, round, member):
    create_rsvps(round, [member])

    patch_round(
        admin_client, round, courseName=round.course_name, teeTime=round.tee_time, notes="Walking"
    )

    assert not Notification.objects.exists()


def test_editing_cancelled_round_returns_409(admin_client):
    assert patch_round(admin_client, RoundFactory(status="cancelled"), notes="").status_code == 409


def test_moving_completed_round_to_future_returns_400(admin_client):
    round = RoundFactory(status="completed", tee_time=timezone.now())

    assert patch_round(admin_client, round, teeTime="2027-06-01T15:00:00Z").status_code == 400


def test_cancelling_notifies_members_who_are_in(admin_client, round, players):
    create_rsvps(round, players[:2])

    assert cancel_round(admin_client, round).json()["status"] == "cancelled"
    assert list_recipients("round_cancelled") == players[:2]


def test_cancelling_drops_undelivered_notifications(admin_client, round, member):
    create_rsvps(round, [member])
    patch_round(admin_client, round, courseName="Eagle Ridge")

    cancel_round(admin_client, round)

    assert member.notifications.pending().get().kind == "round_cancelled"


def test_cancelling_twice_succeeds(admin_client):
    assert cancel_round(admin_client, RoundFactory(status="cancelled")).status_code == 200


def test_cancelling_shortly_after_tee_time_notifies(admin_client, round, member, clock):
    create_rsvps(round, [member])
    clock.move_to(round.tee_time + timedelta(minutes=20))

    cancel_round(admin_client, round)

    assert list_recipients("round_cancelled") == [member]


def test_cancelling_completed_round_returns_409(admin_client):
    assert cancel_round(admin_client, RoundFactory(status="completed")).status_code == 409
