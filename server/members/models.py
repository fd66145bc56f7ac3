import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

NAME_MAX_LENGTH = 100
BIO_MAX_LENGTH = 500


class Industry(models.TextChoices):
    ACCOUNTING = "accounting"
    ARCHITECTURE_ENGINEERING = "architecture_engineering", "Architecture & Engineering"
    AUTOMOTIVE = "automotive"
    BANKING = "banking"
    CONSTRUCTION_TRADES = "construction_trades", "Construction & Trades"
    CONSULTING = "consulting"
    EDUCATION = "education"
    ENERGY = "energy"
    FINANCIAL_SERVICES = "financial_services"
    HEALTHCARE = "healthcare"
    HOSPITALITY = "hospitality"
    INSURANCE = "insurance"
    LEGAL = "legal"
    MANUFACTURING = "manufacturing"
    MARKETING = "marketing"
    NONPROFIT = "nonprofit"
    REAL_ESTATE = "real_estate"
    RETAIL = "retail"
    TECHNOLOGY = "technology"
    OTHER = "other"


class MemberStatus(models.TextChoices):
    ACTIVE = "active"
    INACTIVE = "inactive"


class MemberQuerySet(models.QuerySet["Member"]):
    def active(self) -> "MemberQuerySet":
        return self.filter(status=MemberStatus.ACTIVE)


MemberManager = BaseUserManager.from_queryset(MemberQuerySet)


class Member(AbstractBaseUser):
    """Django's user model. Members sign in with a code, so there is no password column."""

    password = None  # type: ignore[assignment]

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    phone = models.CharField(max_length=16, unique=True, help_text="E.164")
    name = models.CharField(max_length=NAME_MAX_LENGTH, blank=True, db_collation="und-x-icu")
    company = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    title = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    industry = models.CharField(max_length=32, choices=Industry, default=Industry.OTHER)
    bio = models.CharField(max_length=BIO_MAX_LENGTH, blank=True)
    photo = models.FileField(blank=True)
    status = models.CharField(max_length=16, choices=MemberStatus, default=MemberStatus.ACTIVE)
    is_admin = models.BooleanField(default=False)
    is_phone_shared = models.BooleanField(default=False)
    notify_pairings = models.BooleanField(default=True)
    notify_rsvp = models.BooleanField(default=True)
    notify_referrals = models.BooleanField(default=True)
    push_registered = models.BooleanField(default=False)
    sms_gateway_domain = models.CharField(max_length=253, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = MemberManager()

    USERNAME_FIELD = "phone"

    class Meta:
        ordering = ["name", "id"]

    def __str__(self) -> str:
        return self.name or str(self.id)

    @property
    def is_active(self) -> bool:  # type: ignore[override]
        return self.status == MemberStatus.ACTIVE
