from datetime import timedelta

import pytest
from django.utils import timezone

from tests.members.factories import MemberFactory
from tests.rounds.factories import RoundFactory


@pytest.fixture
def round(db):
    """Tees off on Friday, May 14 at 10:00 AM. RSVPs close on Wednesday at 10:00 AM."""
    return RoundFactory()


@pytest.fixture
def past_round(db):
    return RoundFactory(tee_time=timezone.now() - timedelta(days=3))


@pytest.fixture
def players(db):
    return [MemberFactory(name=name) for name in ["Ana", "Ben", "Cal", "Dee", "Eli", "Fay"]]
