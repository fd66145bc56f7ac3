"""A stand-in for the language model."""

import random
import re
from collections.abc import Sequence

from talking_points.generator import (
    MIN_BULLET_COUNT,
    PartnerFacts,
    TalkingPointsGenerator,
)

GENERAL_QUESTIONS = [
    "Ask what an ideal new client looks like.",
    "Ask which introduction would help most this quarter.",
    "Ask where their best customers come from.",
    "Ask what project they're proudest of this year.",
    "Ask how they got started in the business.",
]


class SampleGenerator(TalkingPointsGenerator):
    """Fills templates from the facts, with a different selection on each call."""

    def generate_bullets(self, partners: Sequence[PartnerFacts]) -> list[list[str]]:
        return [select_bullets(partner) for partner in partners]


def select_bullets(partner: PartnerFacts) -> list[str]:
    candidates = build_profile_bullets(partner) + build_referral_bullets(partner)
    bullets = random.sample(candidates, min(len(candidates), MIN_BULLET_COUNT))
    return [*bullets, random.choice(GENERAL_QUESTIONS)]


def build_profile_bullets(partner: PartnerFacts) -> list[str]:
    bullets = [f"Ask what's changing in {partner.industry.lower()} this year."]
    if partner.company:
        bullets.append(f"Ask what's next for {partner.company}.")
    if partner.title:
        bullets.append(f"Ask what a typical week looks like as {partner.title}.")
    sentences = re.split(r"(?<=[.!?])\s+", partner.bio)
    return bullets + [f"From their bio: “{sentence}”" for sentence in sentences if sentence]


def build_referral_bullets(partner: PartnerFacts) -> list[str]:
    return [
        *(
            f"Ask how your referral went: {description}."
            for description in partner.referrals_to_partner.latest_descriptions
        ),
        *(
            f"Say thanks for their referral: {description}."
            for description in partner.referrals_from_partner.latest_descriptions
        ),
    ]
