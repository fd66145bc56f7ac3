"""The interface to the language model."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass

from django.conf import settings
from django.utils.module_loading import import_string

MIN_BULLET_COUNT = 3
MAX_BULLET_COUNT = 5


@dataclass(frozen=True)
class ReferralFacts:
    count: int
    latest_descriptions: list[str]


@dataclass(frozen=True)
class PartnerFacts:
    """All that a generator learns about a partner."""

    name: str
    company: str
    title: str
    industry: str
    bio: str
    referrals_to_partner: ReferralFacts
    referrals_from_partner: ReferralFacts

    @property
    def has_enough_data(self) -> bool:
        referral_count = self.referrals_to_partner.count + self.referrals_from_partner.count
        return bool(self.company or self.title or self.bio or referral_count)


class GenerationError(Exception):
    """The model is unconfigured, unreachable or slow, or its reply is unusable."""


class TalkingPointsGenerator(ABC):
    @abstractmethod
    def generate_bullets(self, partners: Sequence[PartnerFacts]) -> list[list[str]]:
        """Returns 3 to 5 bullets for each of `partners`, in order, or raises GenerationError."""


def load_generator() -> TalkingPointsGenerator:
    generator_class: type[TalkingPointsGenerator] = import_string(settings.TALKING_POINTS_GENERATOR)
    return generator_class()
