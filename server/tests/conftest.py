from datetime import UTC, datetime

import pytest

from tests.api_client import create_client
from tests.members.factories import MemberFactory

pytest_plugins = ["tests.mail_server", "tests.outages"]

# Monday, 10:00 AM league time.
DEFAULT_NOW = datetime(2027, 5, 10, 16, 0, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Freezes the clock at DEFAULT_NOW. Tests move it with `clock.shift` or `clock.move_to`."""
    time_machine.move_to(DEFAULT_NOW, tick=False)
    return time_machine


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


@pytest.fixture
def member(db):
    return MemberFactory()


@pytest.fixture
def admin(db):
    return MemberFactory(is_admin=True)


@pytest.fixture
def anonymous_client(db):
    return create_client()


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
def admin_client(admin):
    return create_client(admin)
