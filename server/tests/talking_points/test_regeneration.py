from datetime import UTC, datetime
from functools import partial

import pytest

from members.models import Member
from talking_points.regeneration_limit import RESERVATION_DURATION, reserve_regeneration
from tests.api_client import create_client
from tests.concurrency import run_in_parallel
from tests.rounds.factories import RoundFactory, create_group
from tests.talking_points.fakes import FIXED_BULLETS
from tests.talking_points.model_server import MODEL_BULLETS

REGENERATE = {"regenerate": True}


def exhaust_regenerations(client, url):
    """Opens the talking points, regenerates three times and returns the remaining counts."""
    responses = [client.post(url, body) for body in [{}, REGENERATE, REGENERATE, REGENERATE]]
    return [response.json()["remainingRegenerationCount"] for response in responses]


def test_remaining_count_falls_with_each_regeneration(member_client, url):
    assert exhaust_regenerations(member_client, url) == [3, 2, 1, 0]


def test_fourth_regeneration_returns_429_until_league_midnight(member_client, url):
    exhaust_regenerations(member_client, url)

    response = member_client.post(url, REGENERATE)

    assert (response.status_code, response.json()["code"]) == (429, "regeneration_limit_reached")
    assert response["Retry-After"] == str(14 * 3600)


def test_stored_result_opens_at_limit(member_client, url):
    exhaust_regenerations(member_client, url)

    assert member_client.post(url).json()["partners"][0]["bullets"] == FIXED_BULLETS


@pytest.mark.parametrize(("utc_hour", "expected_status_code"), [(5, 429), (6, 200)])
def test_limit_resets_at_league_midnight(member_client, url, clock, utc_hour, expected_status_code):
    exhaust_regenerations(member_client, url)
    clock.move_to(datetime(2027, 5, 11, utc_hour, tzinfo=UTC))

    assert member_client.post(url, REGENERATE).status_code == expected_status_code


def test_limit_is_per_round(member, member_client, partner, url):
    exhaust_regenerations(member_client, url)
    other_group = create_group(RoundFactory(), [member, partner])

    response = member_client.post(f"/rounds/{other_group.round_id}/talking-points")

    assert response.json()["remainingRegenerationCount"] == 3


def test_limit_is_per_member(member_client, partner, url):
    exhaust_regenerations(member_client, url)

    assert create_client(partner).post(url).json()["remainingRegenerationCount"] == 3


def test_first_open_is_free_even_as_regeneration(member_client, url):
    assert member_client.post(url, REGENERATE).json()["remainingRegenerationCount"] == 3


def test_regeneration_without_model_call_is_free(member_client, url):
    Member.objects.update(company="")

    assert exhaust_regenerations(member_client, url) == [3, 3, 3, 3]


def test_regeneration_replaces_stored_bullets_and_time(member_client, url, model_server, clock):
    member_client.post(url)
    model_server.set_bullets(FIXED_BULLETS)
    clock.shift(60)

    member_client.post(url, REGENERATE)

    stored = member_client.post(url).json()
    assert stored["partners"][0]["bullets"] == FIXED_BULLETS
    assert stored["generatedAt"] == "2027-05-10T16:01:00Z"


def test_failed_regenerations_keep_bullets_and_cost_nothing(member_client, url, model_server):
    member_client.post(url)
    model_server.status_code = 500

    assert [member_client.post(url, REGENERATE).status_code for _ in range(4)] == [503] * 4
    stored = member_client.post(url).json()
    assert stored["partners"][0]["bullets"] == MODEL_BULLETS
    assert stored["remainingRegenerationCount"] == 3


def test_abandoned_reservation_expires(member, member_client, group, url, clock):
    reserve_regeneration(round_id=group.round_id, requester=member)
    clock.shift(RESERVATION_DURATION)

    assert exhaust_regenerations(member_client, url) == [3, 2, 1, 0]


@pytest.mark.django_db(transaction=True)
def test_ten_parallel_regenerations_yield_three(member, member_client, url, model_server):
    member_client.post(url)
    model_server.requests.clear()

    responses = run_in_parallel(
        [partial(create_client(member).post, url, REGENERATE) for _ in range(10)]
    )

    assert sorted(response.status_code for response in responses) == [200] * 3 + [429] * 7
    assert len(model_server.requests) == 3


@pytest.mark.django_db(transaction=True)
def test_parallel_first_opens_are_all_free(member, url):
    responses = run_in_parallel([partial(create_client(member).post, url) for _ in range(6)])

    assert [response.json()["remainingRegenerationCount"] for response in responses] == [3] * 6
