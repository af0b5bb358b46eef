from django.http import HttpResponse
from django.utils.decorators import method_decorator
from django.views.decorators.http import conditional_page
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.permissions import IsAdmin
from catalog.serializers import CatalogSerializer
from clinics.serializers import ClinicSerializer
from common.serializers import ApiErrorSerializer, validate_data
from media.serializers import MediaKeySerializer, MediaUploadSerializer
from sync.pull import pull_changes
from sync.push import push_ops
from sync.selectors import get_catalog, get_log_page, list_visible_records
from sync.serializers import (
    ChangePageSerializer,
    LogPageSerializer,
    LogQuerySerializer,
    PullQuerySerializer,
    PushResultSerializer,
    PushSerializer,
    TransferResultSerializer,
    TransferSerializer,
)
from sync.services import record_sync_time
from sync.transfer import transfer_work
from sync.uploads import Upload, store_upload

ETAG_PARAMETERS = [
    OpenApiParameter("If-None-Match", str, OpenApiParameter.HEADER),
    OpenApiParameter("ETag", str, OpenApiParameter.HEADER, response=[200, 304]),
]


@method_decorator(conditional_page, name="dispatch")
class CacheFillView(APIView):
    """Answers 304 when If-None-Match holds the ETag of the current content."""


class ClinicView(CacheFillView):
    @extend_schema(
        operation_id="getClinic",
        parameters=ETAG_PARAMETERS,
        responses={200: ClinicSerializer, 304: None},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Return the member's clinic."""
        return Response(list_visible_records(request.user, "clinic")[0])


class CatalogView(CacheFillView):
    @extend_schema(
        operation_id="getCatalog",
        parameters=ETAG_PARAMETERS,
        responses={200: CatalogSerializer, 304: None},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Return the whole catalog, with its inactive items."""
        return Response(get_catalog(request.user))


class PushView(APIView):
    @extend_schema(operation_id="pushOps", request=PushSerializer, responses=PushResultSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        """Apply the ops in order. Each has its own result, and a rejected one fails no other."""
        data = validate_data(PushSerializer, request.data)
        results = push_ops(request.user, data["ops"], data.get("sentAt"))
        record_sync_time(request.user)
        return Response({"results": results})


class PullView(APIView):
    @extend_schema(
        operation_id="pullChanges", parameters=[PullQuerySerializer], responses=ChangePageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        """Return the changes after `cursor`.

        410 `cursor_expired` has the `field` "epoch" after a restore and "role" after a role change.
        """
        query = validate_data(PullQuerySerializer, request.query_params)
        page = pull_changes(request.user, query.get("cursor"), query["limit"])
        record_sync_time(request.user)
        return HttpResponse(page.to_json(), content_type="application/json")


class MediaUploadView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="uploadMedia",
        request=MediaUploadSerializer,
        responses={200: MediaKeySerializer, 503: ApiErrorSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Store a visit's photo or the clinic's logo. Idempotent on `id`, which becomes the key."""
        upload = Upload(**validate_data(MediaUploadSerializer, request.data))
        if store_upload(request.user, upload):
            return Response(MediaKeySerializer(upload).data)
        return Response(MediaKeySerializer({"key": upload.key, "isDeleted": True}).data)


class LogView(APIView):
    @extend_schema(
        operation_id="getSyncLog", parameters=[LogQuerySerializer], responses=LogPageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Return losing versions, rejected work and removed payments, newest first."""
        query = validate_data(LogQuerySerializer, request.query_params)
        before_id = int(query["cursor"]) if "cursor" in query else None
        page = get_log_page(request.user, before_id, query["limit"])
        return Response(LogPageSerializer(page).data)


class TransferView(APIView):
    permission_classes = (IsAdmin,)

    @extend_schema(
        operation_id="transferWork", request=TransferSerializer, responses=TransferResultSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Move a member's farmers and planned visits to another, who also gets their shares."""
        result = transfer_work(request.user, **validate_data(TransferSerializer, request.data))
        return Response(TransferResultSerializer(result).data)
