from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.serializers import (
    LoginSerializer,
    RefreshSerializer,
    SessionSerializer,
    TokenPairSerializer,
)
from accounts.sessions import log_in, log_out, refresh_session
from accounts.throttles import ClientAddressThrottle, EmailThrottle
from common.serializers import validate_data
from common.views import PublicView


class LoginView(PublicView):
    throttle_classes = (ClientAddressThrottle, EmailThrottle)
    throttle_scope = "login"

    @extend_schema(operation_id="login", request=LoginSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Start a device session. Wrong credentials give 401 `invalid_credentials`."""
        tokens = log_in(**validate_data(LoginSerializer, request.data))
        return Response(SessionSerializer(tokens).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshSession", request=RefreshSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """Issue new tokens. A 401 means that the session has ended."""
        tokens = refresh_session(**validate_data(RefreshSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class LogoutView(PublicView):
    @extend_schema(operation_id="logout", request=RefreshSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """End the device session of the refresh token. Idempotent."""
        log_out(**validate_data(RefreshSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)
