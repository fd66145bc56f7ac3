from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from accounts.models import AuthToken


class PushGateway(Protocol):
    """Delivers notifications to phones. The PUSH_GATEWAY setting names the implementation."""

    def register(self, token: str, *, auth_token: AuthToken) -> None:
        """Makes the device `token` a recipient for as long as `auth_token` is valid."""

    def send(
        self,
        member_id: UUID,
        title: str,
        body: str,
        *,
        notification_id: UUID,
        kind: str,
        round_id: UUID | None,
    ) -> bool:
        """Sends to the member's devices, and returns False if there is none.

        The notification goes as a text unless `acknowledge_notification` is called in time.
        An exception causes a retry.
        """


def get_push_gateway() -> PushGateway:
    gateway: PushGateway = import_string(settings.PUSH_GATEWAY)()
    return gateway
