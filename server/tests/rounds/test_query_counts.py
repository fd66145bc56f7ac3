from datetime import timedelta

import pytest
from django.utils import timezone

from tests.members.factories import MemberFactory
from tests.rounds.factories import AttendanceFactory, RoundFactory, create_group


def create_season(size):
    """Creates `size` past and `size` upcoming rounds of `size` groups, and returns the last."""
    groups = [MemberFactory.create_batch(2) for _ in range(size)]
    for week in [*range(-size, 0), *range(1, size + 1)]:
        round = RoundFactory(tee_time=timezone.now() + timedelta(weeks=week))
        for members in groups:
            create_group(round, members)
            if week < 0:
                AttendanceFactory(round=round, member=members[0])
    return round


@pytest.mark.parametrize("size", [1, 4])
@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/rounds", 6),
        ("/rounds/past", 6),
        ("/rounds/{id}", 6),
        ("/admin/rounds/{id}/rsvps", 4),
        ("/admin/rounds/{id}/attendance", 3),
        ("/admin/rounds/{id}/pairings/history", 4),
    ],
)
def test_query_count_is_constant(
    admin_client, django_assert_num_queries, path, expected_count, size
):
    round = create_season(size)

    with django_assert_num_queries(expected_count):
        admin_client.get(path.format(id=round.id))
