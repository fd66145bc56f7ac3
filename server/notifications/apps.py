from django.apps import AppConfig
from django.db.models.signals import post_delete, post_save


class NotificationsConfig(AppConfig):
    name = "notifications"

    def ready(self) -> None:
        from notifications.devices import update_push_registered

        for signal in (post_save, post_delete):
            signal.connect(update_push_registered, sender="notifications.Device")
