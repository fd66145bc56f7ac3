from uuid import uuid4

import factory

from common.league_time import get_league_today
from referrals.models import Referral
from tests.members.factories import MemberFactory


class ReferralFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Referral

    giver = factory.SubFactory(MemberFactory)
    receiver = factory.SubFactory(MemberFactory)
    contact_description = "Neighbor selling a duplex"
    referred_on = factory.LazyFunction(get_league_today)


def build_referral_body(receiver, **fields):
    """Returns a valid body for POST /referrals."""
    return {
        "id": str(uuid4()),
        "receiverId": str(receiver.id),
        "contactDescription": "Dentist buying her office",
        **fields,
    }
