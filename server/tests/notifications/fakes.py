from notifications.socket_gateway import SocketPushGateway


class RecordingGateway(SocketPushGateway):
    """Records the member id of each send, and raises the error set for that member."""

    member_ids = []
    error_by_member_id = {}

    def send(self, member_id, title, body, **details):
        self.member_ids.append(member_id)
        if member_id in self.error_by_member_id:
            raise self.error_by_member_id[member_id]
        return super().send(member_id, title, body, **details)
