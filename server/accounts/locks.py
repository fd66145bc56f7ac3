from members.models import Member


def lock_member(**lookup: object) -> Member | None:
    """Returns the member that matches `lookup`, locked until commit.

    Every write to a member's code, counters, tokens or devices takes this lock first, which
    serializes those writes with each other and with a deactivation.
    """
    return Member.objects.select_for_update(no_key=True).filter(**lookup).first()
