from django.urls import path

from sync.views import (
    CatalogView,
    ClinicView,
    LogView,
    MediaUploadView,
    PullView,
    PushView,
    TransferView,
)

urlpatterns = [
    path("clinic", ClinicView.as_view()),
    path("sync/catalog", CatalogView.as_view()),
    path("sync/ops", PushView.as_view()),
    path("sync/changes", PullView.as_view()),
    path("sync/log", LogView.as_view()),
    path("media", MediaUploadView.as_view()),
    path("team/transfer", TransferView.as_view()),
]
