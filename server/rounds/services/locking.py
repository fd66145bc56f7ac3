from uuid import UUID

from common.errors import ConflictError
from rounds.models import Round, RoundStatus
from rounds.selectors.rounds import get_round


def lock_uncancelled_round(round_id: UUID) -> Round:
    round = get_round(round_id, for_update=True)
    if round.status == RoundStatus.CANCELLED:
        raise ConflictError("round_cancelled", "This round was cancelled.")
    return round
