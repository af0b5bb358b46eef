from django.urls import path

from media.views import MediaView

urlpatterns = [
    path("media/<uuid:key>", MediaView.as_view()),
]
