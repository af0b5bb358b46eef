"""The API, and unauthenticated controls for tests. Only the test server mounts these."""

import json
from uuid import UUID, uuid4

from django.core import mail
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.urls import include, path
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt

from accounts.models import DeviceSession
from accounts.sessions import start_session
from clinics.models import Clinic
from config.urls import handler400, handler404, handler500  # noqa: F401
from dev.server.provisioning import provision_clinic
from dev.server.testing.authentication import expiry_by_member_id


def create_clinic(request: HttpRequest) -> HttpResponse:
    body = json.loads(request.body)
    sessions = [start_session(member) for member in provision_clinic(body["name"], body["members"])]
    members = [
        {
            "id": session.member.id,
            "clinicId": session.member.clinic_id,
            "tokens": {"accessToken": session.access_token, "refreshToken": session.refresh_token},
        }
        for session in sessions
    ]
    return JsonResponse(members, safe=False)


def replace_sync_epoch(request: HttpRequest, clinic_id: UUID) -> HttpResponse:
    Clinic.objects.filter(id=clinic_id).update(sync_epoch=uuid4())
    return HttpResponse(status=204)


def expire_access_tokens(request: HttpRequest, member_id: UUID) -> HttpResponse:
    expiry_by_member_id[member_id] = timezone.now()
    return HttpResponse(status=204)


def end_sessions(request: HttpRequest, member_id: UUID) -> HttpResponse:
    DeviceSession.objects.filter(member_id=member_id).delete()
    return HttpResponse(status=204)


def list_mail(request: HttpRequest) -> HttpResponse:
    # Django creates mail.outbox with the first message.
    messages = [
        {"subject": message.subject, "body": message.body}
        for message in getattr(mail, "outbox", [])
        if request.GET["to"] in message.to
    ]
    return JsonResponse(messages, safe=False)


urlpatterns = [
    path("testing/clinics", csrf_exempt(create_clinic)),
    path("testing/clinics/<uuid:clinic_id>/replace-sync-epoch", csrf_exempt(replace_sync_epoch)),
    path("testing/members/<uuid:member_id>/expire-tokens", csrf_exempt(expire_access_tokens)),
    path("testing/members/<uuid:member_id>/end-sessions", csrf_exempt(end_sessions)),
    path("testing/mail", list_mail),
    path("testing/snapshots/", include("dev.screenshots.snapshots")),
    path("", include("config.urls")),
]
