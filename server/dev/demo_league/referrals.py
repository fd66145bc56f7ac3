from collections import Counter
from datetime import date, timedelta
from random import Random

from django.utils import timezone

from common.league_time import get_league_today
from dev.demo_league.members import DANIEL, MAYA, PRIYA, TOM, list_participants
from dev.demo_league.referral_texts import (
    DESCRIPTIONS_BY_INDUSTRY,
    NOTES,
    SCRIPTED_REFERRALS,
    VALUES_USD,
)
from dev.demo_league.values import (
    add_days_to_today,
    build_league_instant,
    derive_id,
    get_season_start,
)
from members.models import Member
from referrals.models import Referral, ReferralStatus

# This season's confirmed referrals by giver. Every other participant has zero to two.
SEASON_COUNTS = {
    PRIYA: 14,
    TOM: 11,
    "Grace Liu": 9,
    "Andre Walker": 7,
    DANIEL: 7,
    "Elena Ruiz": 5,
    "Sam Okafor": 4,
    "Inés Muñoz": 4,
    "Émile Fontaine": 4,
    "Kate Sullivan": 4,
    "Will Hart": 4,
    MAYA: 3,
}


def create_referrals(members_by_name: dict[str, Member]) -> None:
    random = Random(1)
    scripted = build_scripted_referrals(members_by_name)
    referrals = [
        *scripted,
        *build_season_referrals(members_by_name, scripted, random),
        *build_last_season_referrals(members_by_name, random),
    ]
    now = timezone.now()
    for index, referral in enumerate(referrals):
        referral.id = derive_id(f"referral {index}")
        if referral.status != ReferralStatus.PENDING:
            referral.responded_at = min(build_league_instant(referral.referred_on, 18), now)
    Referral.objects.bulk_create(referrals)
    # An insert always sets `created_at` to the current time.
    for referral in referrals:
        referral.created_at = min(build_league_instant(referral.referred_on, 10), now)
    Referral.objects.bulk_update(referrals, ["created_at"])


def get_season_date(age_days: int) -> date:
    return max(add_days_to_today(-age_days), get_season_start())


def build_scripted_referrals(members_by_name: dict[str, Member]) -> list[Referral]:
    return [
        Referral(
            giver=members_by_name[script.giver_name],
            receiver=members_by_name[script.receiver_name],
            contact_description=script.description,
            note=script.note,
            est_value_usd=script.value_usd,
            referred_on=get_season_date(script.age_days),
            status=script.status,
        )
        for script in SCRIPTED_REFERRALS
    ]


def build_season_referrals(
    members_by_name: dict[str, Member], scripted: list[Referral], random: Random
) -> list[Referral]:
    """Brings each giver up to SEASON_COUNTS. Maya's referrals this season are all scripted."""
    givers = list_participants(members_by_name.values())
    receivers = [member for member in givers if member.name != MAYA]
    scripted_counts = Counter(
        referral.giver for referral in scripted if referral.status == ReferralStatus.CONFIRMED
    )
    max_age_days = min((get_league_today() - get_season_start()).days, 120)
    return [
        build_confirmed_referral(
            giver, receivers, get_season_date(round(random.random() * max_age_days)), random
        )
        for index, giver in enumerate(givers)
        for _ in range(SEASON_COUNTS.get(giver.name, index % 3) - scripted_counts[giver])
    ]


def build_last_season_referrals(
    members_by_name: dict[str, Member], random: Random
) -> list[Referral]:
    members = list_participants(members_by_name.values(), include_inactive=True)
    season_start = get_season_start()
    return [
        build_confirmed_referral(
            giver, members, season_start - timedelta(days=random.randint(90, 270)), random
        )
        for giver in members
        for _ in range(random.randint(1, 6))
    ]


def build_confirmed_referral(
    giver: Member, receivers: list[Member], referred_on: date, random: Random
) -> Referral:
    # Maya and Tom share no referral, so her talking points have too little data on him.
    receiver = random.choice(
        [
            member
            for member in receivers
            if member != giver and {member.name, giver.name} != {MAYA, TOM}
        ]
    )
    return Referral(
        giver=giver,
        receiver=receiver,
        contact_description=random.choice(DESCRIPTIONS_BY_INDUSTRY[receiver.industry]),
        note=random.choice(NOTES),
        est_value_usd=random.choice(VALUES_USD),
        referred_on=referred_on,
        status=ReferralStatus.CONFIRMED,
    )
