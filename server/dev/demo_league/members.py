import csv
from collections.abc import Iterable
from pathlib import Path

from dev.demo_league.values import add_days_to_today, build_league_instant, derive_id
from members.models import Member, MemberStatus

# `standing` is admin, regular, inactive, or invited for a member who has never signed in.
MEMBERS_PATH = Path(__file__).with_name("members.csv")

MAYA = "Maya Ortiz"
DANIEL = "Daniel Cho"
PRIYA = "Priya Nair"
TOM = "Tom Becker"


def create_members() -> dict[str, Member]:
    """Returns the created members by name."""
    with MEMBERS_PATH.open(encoding="utf-8", newline="") as members_file:
        members = [build_member(row) for row in csv.DictReader(members_file)]
    Member.objects.bulk_create(members)
    Member.objects.update(created_at=build_league_instant(add_days_to_today(-730), 9))
    return {member.name: member for member in members}


def build_member(row: dict[str, str]) -> Member:
    standing = row["standing"]
    last_login = build_league_instant(add_days_to_today(-200 if standing == "inactive" else -3), 8)
    return Member(
        **{field: row[field] for field in ("name", "phone", "industry", "company", "title", "bio")},
        id=derive_id(row["phone"]),
        is_admin=standing == "admin",
        is_phone_shared=row["is_phone_shared"] == "yes",
        status=MemberStatus.INACTIVE if standing == "inactive" else MemberStatus.ACTIVE,
        last_login=None if standing == "invited" else last_login,
    )


def list_participants(members: Iterable[Member], *, include_inactive: bool = False) -> list[Member]:
    """Returns the `members` who have signed in, and so can have RSVPs and referrals."""
    return [
        member for member in members if member.last_login and (member.is_active or include_inactive)
    ]
