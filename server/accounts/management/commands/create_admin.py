from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from accounts.sign_in_limits import clear_sign_in_limits
from common.events import publish_change
from members.models import Member, MemberStatus
from members.phone_numbers import normalize_phone


class Command(BaseCommand):
    help = "Makes a phone number an active league admin, and clears its sign-in limits."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--phone", required=True, help="the admin's mobile number")

    def handle(self, *args: Any, **options: Any) -> None:
        phone = normalize_phone(options["phone"])
        if phone is None:
            raise CommandError("--phone must be a valid phone number, with its area code.")
        with transaction.atomic():
            member, is_created = Member.objects.update_or_create(
                phone=phone, defaults={"is_admin": True, "status": MemberStatus.ACTIVE}
            )
            clear_sign_in_limits(member=member)
            publish_change("members")
        action = "Created" if is_created else "Updated"
        self.stdout.write(f"{action} the admin whose number ends in {phone[-4:]}.")
