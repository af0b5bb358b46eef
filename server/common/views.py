from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.error_codes import ErrorCode
from common.errors import ApiError


class PublicView(APIView):
    """An endpoint that needs no bearer token and ignores an expired one."""

    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Report that the API process is reachable. Also answers HEAD."""
        return Response(status=status.HTTP_204_NO_CONTENT)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    error = ApiError(ErrorCode.BAD_REQUEST, "The request is malformed.")
    return JsonResponse(error.to_body(), status=status.HTTP_400_BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    error = ApiError(ErrorCode.NOT_FOUND, "No endpoint has this path.")
    return JsonResponse(error.to_body(), status=status.HTTP_404_NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    error = ApiError(ErrorCode.SERVER_ERROR, "The server failed to process the request.")
    return JsonResponse(error.to_body(), status=status.HTTP_500_INTERNAL_SERVER_ERROR)
