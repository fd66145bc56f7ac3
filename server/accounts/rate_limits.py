"""Sliding-window limits, counted in locked rows so that parallel requests cannot exceed them."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import RateLimitCounter
from common.errors import RateLimitError


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` events per `window`. `name` is also the API error code."""

    name: str
    max_count: int
    window: timedelta
    message: str

    def lock_counter(self, subject: str) -> RateLimitCounter:
        """Returns the row of `subject`, locked until commit, without its expired events."""
        now = timezone.now()
        counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
            subject=subject, limit_name=self.name, defaults={"expires_at": now}
        )
        counter.event_times = [time for time in counter.event_times if time > now - self.window]
        return counter

    def enforce(self, subject: str) -> RateLimitCounter:
        """Locks and returns the row of `subject`, or raises RateLimitError if it is full."""
        counter = self.lock_counter(subject)
        if len(counter.event_times) >= self.max_count:
            retry_after = min(counter.event_times) + self.window - timezone.now()
            raise RateLimitError(self.name, self.message, retry_after=retry_after)
        return counter

    @transaction.atomic
    def record_event(self, subject: str, event_time: datetime) -> None:
        """Counts one event, or raises RateLimitError if `subject` has reached the limit."""
        counter = self.enforce(subject)
        counter.event_times.append(event_time)
        counter.expires_at = event_time + self.window
        counter.save()

    @transaction.atomic
    def remove_event(self, subject: str, event_time: datetime) -> None:
        counter = self.lock_counter(subject)
        if event_time in counter.event_times:
            counter.event_times.remove(event_time)
            counter.save()
