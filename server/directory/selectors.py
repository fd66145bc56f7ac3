from typing import Any

from directory.counts import count_referrals_given, count_referrals_received, count_rounds_played
from members.models import Member
from members.selectors import list_member_summaries
from rounds.shared_rounds import count_rounds_shared_with


def list_directory_entries(*, viewer: Member, photo_base_url: str) -> list[dict[str, Any]]:
    """Returns the active, named members in the shape of DirectoryEntrySerializer."""
    entries = list_member_summaries(
        Member.objects.active().exclude(name=""),
        "bio",
        "phone",
        "is_phone_shared",
        photo_base_url=photo_base_url,
    )
    counts_by_field = {
        "rounds_played_count": count_rounds_played(),
        "referrals_given_count": count_referrals_given(),
        "referrals_received_count": count_referrals_received(),
        "shared_round_count": count_rounds_shared_with(member=viewer),
    }
    for entry in entries:
        if not entry.pop("is_phone_shared"):
            entry["phone"] = None
        for field, counts in counts_by_field.items():
            entry[field] = counts.get(entry["id"], 0)
    return entries
