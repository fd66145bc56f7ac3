from uuid import UUID

from accounts.models import AuthToken
from common.events import get_token_group, send_to_groups
from notifications.devices import register_device
from notifications.models import Device


class SocketPushGateway:
    """A PushGateway that reaches registered devices over their open /ws/events socket."""

    def register(self, token: str, *, auth_token: AuthToken) -> None:
        register_device(auth_token=auth_token, device_token=token)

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
        devices = Device.objects.filter(auth_token__user_id=member_id)
        groups = [get_token_group(device.auth_token_id) for device in devices]
        if not groups:
            return False
        notification = {
            "id": str(notification_id),
            "kind": kind,
            "title": title,
            "body": body,
            "round_id": str(round_id) if round_id else None,
        }
        send_to_groups(groups, {"type": "notification.pushed", "notification": notification})
        return True
