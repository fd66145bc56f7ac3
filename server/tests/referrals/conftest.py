import pytest

from tests.api_client import create_client
from tests.members.factories import MemberFactory
from tests.referrals.factories import ReferralFactory, build_referral_body


@pytest.fixture
def receiver(db):
    return MemberFactory()


@pytest.fixture
def receiver_client(receiver):
    return create_client(receiver)


@pytest.fixture
def referral(member, receiver):
    """A pending referral from `member` to `receiver`."""
    return ReferralFactory(giver=member, receiver=receiver)


@pytest.fixture
def body(receiver):
    return build_referral_body(receiver)
