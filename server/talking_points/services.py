import logging
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.utils import timezone

from common.database import release_database_connection
from common.errors import UnavailableError
from members.models import Member
from talking_points.generator import GenerationError, PartnerFacts, load_generator
from talking_points.models import TalkingPoints
from talking_points.regeneration_limit import charge_regeneration, count_remaining_regenerations
from talking_points.selectors import collect_partner_facts, get_stored_talking_points, list_partners

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PartnerBullets:
    member: Member
    bullets: list[str]


@dataclass(frozen=True)
class GroupTalkingPoints:
    generated_at: datetime
    remaining_regeneration_count: int
    partners: list[PartnerBullets]


def prepare_talking_points(
    *, round_id: UUID, requester: Member, regenerate: bool
) -> GroupTalkingPoints:
    """Returns the talking points for `requester`'s group, generating those not yet stored.

    Not atomic: a transaction would hold its connection while the model runs.
    """
    partners = list_partners(round_id=round_id, requester=requester)
    stored = get_stored_talking_points(round_id=round_id, requester=requester)
    facts_by_partner_id = {
        partner.id: collect_partner_facts(requester=requester, partner=partner)
        for partner in partners
    }
    outdated_facts = {
        partner_id: facts
        for partner_id, facts in facts_by_partner_id.items()
        if partner_id not in stored or bool(stored[partner_id].bullets) != facts.has_enough_data
    }
    has_bullets_to_replace = any(
        stored[partner.id].bullets for partner in partners if partner.id not in outdated_facts
    )

    if regenerate and has_bullets_to_replace:
        with charge_regeneration(round_id=round_id, requester=requester):
            stored |= generate_talking_points(round_id, requester, facts_by_partner_id)
    elif outdated_facts:
        stored |= generate_talking_points(round_id, requester, outdated_facts)

    return GroupTalkingPoints(
        generated_at=max(
            (stored[partner.id].generated_at for partner in partners), default=timezone.now()
        ),
        remaining_regeneration_count=count_remaining_regenerations(
            round_id=round_id, requester=requester
        ),
        partners=[PartnerBullets(partner, stored[partner.id].bullets) for partner in partners],
    )


def generate_talking_points(
    round_id: UUID, requester: Member, facts_by_partner_id: dict[UUID, PartnerFacts]
) -> dict[UUID, TalkingPoints]:
    """Generates and stores a row for each partner, all or none, and returns them by partner id."""
    bullets_by_partner_id = request_bullets(
        {key: facts for key, facts in facts_by_partner_id.items() if facts.has_enough_data}
    )
    generated_at = timezone.now()
    # Sorted, so that parallel upserts lock their rows in one order.
    rows = [
        TalkingPoints(
            round_id=round_id,
            requester=requester,
            partner_id=partner_id,
            bullets=bullets_by_partner_id.get(partner_id, []),
            generated_at=generated_at,
        )
        for partner_id in sorted(facts_by_partner_id)
    ]
    TalkingPoints.objects.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["round", "requester", "partner"],
        update_fields=["bullets", "generated_at"],
    )
    return {row.partner_id: row for row in rows}


def request_bullets(facts_by_partner_id: dict[UUID, PartnerFacts]) -> dict[UUID, list[str]]:
    if not facts_by_partner_id:
        return {}
    release_database_connection()
    try:
        bullet_lists = load_generator().generate_bullets(list(facts_by_partner_id.values()))
    except GenerationError as error:
        logger.warning("Talking points not generated: %s", error)
        raise UnavailableError(
            "talking_points_unavailable", "We couldn't write talking points. Please try again."
        ) from error
    return dict(zip(facts_by_partner_id, bullet_lists, strict=True))
