from uuid import UUID

from django.db.models import Q
from django.shortcuts import get_object_or_404

from common.errors import ConflictError
from members.models import Member
from referrals.models import Referral, ReferralStatus
from rounds.models import GroupMember, Round, RoundStatus
from talking_points.generator import PartnerFacts, ReferralFacts
from talking_points.models import TalkingPoints
from talking_points.redaction import remove_contact_details

LATEST_DESCRIPTION_COUNT = 5


def list_partners(*, round_id: UUID, requester: Member) -> list[Member]:
    """Returns the other members of `requester`'s posted group, by name."""
    if get_object_or_404(Round, id=round_id).status == RoundStatus.CANCELLED:
        raise ConflictError("round_cancelled", "This round was cancelled.")
    membership = GroupMember.objects.filter(round_id=round_id, member=requester).first()
    if membership is None:
        raise ConflictError("not_in_group", "Talking points are ready once you're in a group.")
    members = Member.objects.filter(group_memberships__group_id=membership.group_id)
    return list(members.exclude(id=requester.id))


def get_stored_talking_points(*, round_id: UUID, requester: Member) -> dict[UUID, TalkingPoints]:
    """Returns the rows by partner id."""
    rows = TalkingPoints.objects.filter(round_id=round_id, requester=requester)
    return {row.partner_id: row for row in rows}


def collect_partner_facts(*, requester: Member, partner: Member) -> PartnerFacts:
    referrals = list(
        Referral.objects.filter(
            Q(giver=requester, receiver=partner) | Q(giver=partner, receiver=requester)
        )
        .exclude(status=ReferralStatus.DECLINED)
        .only("giver_id", "contact_description")
    )
    return PartnerFacts(
        name=remove_contact_details(partner.name),
        company=remove_contact_details(partner.company),
        title=remove_contact_details(partner.title),
        industry=partner.get_industry_display(),
        bio=remove_contact_details(partner.bio),
        referrals_to_partner=summarize_referrals(referrals, giver=requester),
        referrals_from_partner=summarize_referrals(referrals, giver=partner),
    )


def summarize_referrals(referrals: list[Referral], *, giver: Member) -> ReferralFacts:
    """Summarizes `giver`'s part of `referrals`, which are sorted latest first."""
    return ReferralFacts(
        count=sum(referral.giver_id == giver.id for referral in referrals),
        latest_descriptions=[
            remove_contact_details(referral.contact_description)
            for referral in referrals[:LATEST_DESCRIPTION_COUNT]
            if referral.giver_id == giver.id
        ],
    )
