from django.db import transaction

from dev.demo_league.members import create_members
from dev.demo_league.referrals import create_referrals
from dev.demo_league.rounds import create_rounds


@transaction.atomic
def create_demo_league() -> None:
    """Fills an empty database with an invented league, dated relative to today."""
    members_by_name = create_members()
    create_rounds(members_by_name)
    create_referrals(members_by_name)
