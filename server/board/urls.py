from django.urls import path

from board.views import BoardView

urlpatterns = [
    path("board", BoardView.as_view()),
]
