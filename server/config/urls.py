from django.urls import include, path

from common.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("media.urls")),
    path("", include("sync.urls")),
    path("", include("spreadsheets.urls")),
]

handler400 = "common.views.handle_bad_request"
handler404 = "common.views.handle_not_found"
handler500 = "common.views.handle_server_error"
