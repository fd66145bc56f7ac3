from django.urls import path

from referrals.views import (
    ReferralConfirmView,
    ReferralDeclineView,
    ReferralDetailView,
    ReferralListView,
)

urlpatterns = [
    path("referrals", ReferralListView.as_view()),
    path("referrals/<uuid:referral_id>", ReferralDetailView.as_view()),
    path("referrals/<uuid:referral_id>/confirm", ReferralConfirmView.as_view()),
    path("referrals/<uuid:referral_id>/decline", ReferralDeclineView.as_view()),
]
