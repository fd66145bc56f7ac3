"""What the demo referrals say."""

from typing import NamedTuple

from dev.demo_league.members import DANIEL, MAYA, PRIYA
from referrals.models import ReferralStatus

DESCRIPTIONS_BY_INDUSTRY = {
    "accounting": ["Brewery that has outgrown its bookkeeper", "Contractor facing a first audit"],
    "architecture_engineering": ["Couple planning a second story", "Café expanding next door"],
    "automotive": ["Plumber replacing four vans", "Landscaper who needs fleet service"],
    "banking": [
        "Machine shop refinancing its building",
        "Bakery seeking a line of credit",
        "Vet clinic financing a second location",
        "Franchise owner comparing SBA lenders",
    ],
    "construction_trades": ["Church with hail damage", "Law office remodeling its lobby"],
    "consulting": ["Founder making a first ten hires", "Family firm planning a handover"],
    "education": ["Neighbor's junior preparing for the SAT", "Family looking for a math tutor"],
    "energy": ["Warehouse owner pricing solar", "Dairy farm with high power bills"],
    "financial_services": ["Surgeon retiring next spring", "Agency starting a 401(k)"],
    "healthcare": ["Family of five new to Lakewood", "Coworker looking for a new provider"],
    "hospitality": ["Holiday party for 120", "Leadership offsite in the fall"],
    "insurance": ["Roofer unhappy with a renewal", "Startup that needs liability cover"],
    "legal": ["Business partners who need an agreement", "Shop owner planning a succession"],
    "manufacturing": ["Drone maker sourcing brackets", "Inventor who needs a prototype"],
    "marketing": ["Dental group due for a rebrand", "Distillery launching in June"],
    "nonprofit": ["Retired CFO who wants to join a board", "Company looking for a cause to back"],
    "real_estate": ["Investor looking for a fourplex", "Yoga studio outgrowing its space"],
    "retail": ["Firm ordering 200 client gifts", "Sales team that needs retreat gear"],
    "technology": ["Title company moving to the cloud", "Clinic with aging computers"],
}
NOTES = ["", "", "Expecting your call this week.", "Mention my name. Mornings are best."]
VALUES_USD = [None, None, 1_500, 4_000, 7_500, 12_000, 25_000]


class ScriptedReferral(NamedTuple):
    giver_name: str
    receiver_name: str
    age_days: int
    status: ReferralStatus
    description: str
    value_usd: int | None = None
    note: str = ""


SCRIPTED_REFERRALS = [
    ScriptedReferral(
        PRIYA, MAYA, 1, ReferralStatus.PENDING, "Couple downsizing in Highlands Ranch", 18_000
    ),
    ScriptedReferral(
        "Andre Walker",
        MAYA,
        4,
        ReferralStatus.PENDING,
        "Client relocating from Austin in July",
        note="Two kids and a dog, so schools and a yard matter most. They fly in on the 20th "
        "and would like to see five or six homes that weekend.",
    ),
    ScriptedReferral(
        "Sam Okafor", MAYA, 19, ReferralStatus.CONFIRMED, "Neighbor selling a rental duplex", 12_500
    ),
    ScriptedReferral(
        "Grace Liu", MAYA, 32, ReferralStatus.DECLINED, "Studio space in Fort Collins"
    ),
    ScriptedReferral(
        MAYA,
        DANIEL,
        2,
        ReferralStatus.PENDING,
        "Orthodontist buying her office",
        25_000,
        "Wants to buy the building she leases. Call after 2.",
    ),
    ScriptedReferral(
        MAYA, DANIEL, 26, ReferralStatus.CONFIRMED, "Cabinet maker buying a workshop", 9_000
    ),
    ScriptedReferral(
        MAYA, "Elena Ruiz", 12, ReferralStatus.CONFIRMED, "Landlord with six rentals", 3_000
    ),
    ScriptedReferral(MAYA, "Henry Adams", 40, ReferralStatus.CONFIRMED, "Buyers new to Lakewood"),
    ScriptedReferral(MAYA, "Will Hart", 47, ReferralStatus.DECLINED, "Cabin owner in Wyoming"),
]
