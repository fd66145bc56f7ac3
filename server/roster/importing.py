"""Compares parsed roster rows with the member list, and adds the new members."""

from django.db import transaction

from members.models import Member
from members.services import publish_member_change
from roster.parsing import parse_roster
from roster.rows import RosterRow, RosterRowStatus

EXISTING_MEMBER_MESSAGE = "Already a member."
INACTIVE_MEMBER_MESSAGE = "A deactivated member has this number. Reactivate them in Members."


def skip_duplicates(rows: list[RosterRow]) -> dict[str, RosterRow]:
    """Marks the duplicates in `rows`, and returns the rows that stay valid, by phone."""
    valid_rows = [row for row in rows if row.status == RosterRowStatus.VALID]
    members = Member.objects.filter(phone__in=[row.phone for row in valid_rows])
    members_by_phone = {member.phone: member for member in members.only("phone", "status")}
    new_rows_by_phone: dict[str, RosterRow] = {}
    for row in valid_rows:
        if member := members_by_phone.get(row.phone):
            message = EXISTING_MEMBER_MESSAGE if member.is_active else INACTIVE_MEMBER_MESSAGE
            row.skip(RosterRowStatus.DUPLICATE, message)
        elif first_row := new_rows_by_phone.get(row.phone):
            row.skip(RosterRowStatus.DUPLICATE, f"Same number as line {first_row.line_number}.")
        else:
            new_rows_by_phone[row.phone] = row
    return new_rows_by_phone


@transaction.atomic
def create_members(rows_by_phone: dict[str, RosterRow]) -> None:
    """Marks a row as a duplicate if a concurrent request added its phone first."""
    # Concurrent imports insert in the same order, so they cannot deadlock on the phone index.
    members = [
        Member(
            phone=phone, name=row.name, company=row.company, title=row.title, industry=row.industry
        )
        for phone, row in sorted(rows_by_phone.items())
    ]
    Member.objects.bulk_create(members, ignore_conflicts=True)
    created_members = Member.objects.filter(id__in=[member.id for member in members])
    for phone in rows_by_phone.keys() - created_members.values_list("phone", flat=True):
        rows_by_phone[phone].skip(RosterRowStatus.DUPLICATE, EXISTING_MEMBER_MESSAGE)
    publish_member_change()


def import_roster(*, roster_text: str, dry_run: bool) -> list[RosterRow]:
    """Returns every row with its status. Unless `dry_run`, the valid rows become members."""
    rows = parse_roster(roster_text)
    new_rows_by_phone = skip_duplicates(rows)
    if new_rows_by_phone and not dry_run:
        create_members(new_rows_by_phone)
    return rows
