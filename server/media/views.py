from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.negotiation import JsonErrorNegotiation
from common.serializers import ApiErrorSerializer, validate_data
from media.selectors import create_not_found_error, find_visible_media
from media.serializers import (
    THUMBNAIL,
    MediaQuerySerializer,
)
from media.services import delete_media
from media.storage import read_file


class MediaView(APIView):
    content_negotiation_class = JsonErrorNegotiation

    @extend_schema(
        operation_id="getMedia",
        parameters=[MediaQuerySerializer],
        responses={
            (200, "image/jpeg", "image/png"): OpenApiTypes.BINARY,
            503: ApiErrorSerializer,
        },
    )
    def get(self, request: AuthenticatedRequest, key: UUID) -> HttpResponse:
        """Return the image, if the member sees its visit."""
        size = validate_data(MediaQuerySerializer, request.query_params).get("size")
        media = find_visible_media(request.user, key)
        if media is None:
            raise create_not_found_error()
        # A stored image is small, and ASGI would buffer a FileResponse whole anyway.
        content = read_file(media.thumbnail_name if size == THUMBNAIL else media.image_name)
        return HttpResponse(content, content_type=media.content_type)

    @extend_schema(operation_id="deleteMedia", responses={204: None})
    def delete(self, request: AuthenticatedRequest, key: UUID) -> Response:
        """Remove the image from its visit or clinic. Idempotent."""
        delete_media(request.user, key)
        return Response(status=status.HTTP_204_NO_CONTENT)
