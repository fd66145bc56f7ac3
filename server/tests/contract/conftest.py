import pytest

from tests.contract.league import League


@pytest.fixture
def league(admin):
    return League(admin)
