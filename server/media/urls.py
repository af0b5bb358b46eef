from django.urls import path

from media.views import MediaUploadView, MediaView

urlpatterns = [
    path("media", MediaUploadView.as_view()),
    path("media/<uuid:key>", MediaView.as_view()),
]
