from django.urls import path

from accounts.views import SendCodeView, SignOutView, VerifyCodeView

urlpatterns = [
    path("auth/code", SendCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
]
