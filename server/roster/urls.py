from django.urls import path

from roster.views import AdminMemberDetailView, AdminMemberListView, RosterImportView

urlpatterns = [
    path("admin/members", AdminMemberListView.as_view()),
    path("admin/members/import", RosterImportView.as_view()),
    path("admin/members/<uuid:member_id>", AdminMemberDetailView.as_view()),
]
