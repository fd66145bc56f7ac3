from celery import shared_task

from rounds.services.reminders import queue_due_reminders


@shared_task
def create_due_reminders() -> None:
    queue_due_reminders()
