from django.urls import path

from rounds.views import pairings, players, rounds

urlpatterns = [
    path("rounds", rounds.UpcomingRoundsView.as_view()),
    path("rounds/past", rounds.PastRoundsView.as_view()),
    path("rounds/<uuid:round_id>", rounds.RoundView.as_view()),
    path("rounds/<uuid:round_id>/rsvp", players.OwnRsvpView.as_view()),
    path("admin/rounds", rounds.CreateRoundView.as_view()),
    path("admin/rounds/series", rounds.CreateSeriesView.as_view()),
    path("admin/rounds/<uuid:round_id>", rounds.UpdateRoundView.as_view()),
    path("admin/rounds/<uuid:round_id>/cancel", rounds.CancelRoundView.as_view()),
    path("admin/rounds/<uuid:round_id>/rsvps", players.RsvpListView.as_view()),
    path("admin/rounds/<uuid:round_id>/rsvps/<uuid:member_id>", players.MemberRsvpView.as_view()),
    path("admin/rounds/<uuid:round_id>/attendance", players.AttendanceView.as_view()),
    path("admin/rounds/<uuid:round_id>/pairings", pairings.PairingsView.as_view()),
    path("admin/rounds/<uuid:round_id>/pairings/suggest", pairings.SuggestionView.as_view()),
    path("admin/rounds/<uuid:round_id>/pairings/history", pairings.PairHistoryView.as_view()),
]
