from celery import shared_task
from django.db import transaction
from django.utils import timezone

from accounts.models import RateLimitCounter, SignInCode


@shared_task
def purge_expired_sign_in_rows() -> None:
    """Skips locked rows, which a sign-in is renewing."""
    for model in (SignInCode, RateLimitCounter):
        with transaction.atomic():
            expired_rows = model.objects.filter(expires_at__lte=timezone.now())
            locked_ids = expired_rows.select_for_update(skip_locked=True).values_list(
                "id", flat=True
            )
            model.objects.filter(id__in=list(locked_ids)).delete()
