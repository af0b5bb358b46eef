from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.passwords import change_password, request_password_reset, reset_password
from accounts.serializers import (
    ChangePasswordSerializer,
    ForgotPasswordSerializer,
    RedeemCodeSerializer,
    SessionSerializer,
)
from accounts.throttles import ClientAddressThrottle, EmailThrottle, MemberThrottle
from common.serializers import validate_data
from common.views import PublicView


class ForgotPasswordView(PublicView):
    throttle_classes = (ClientAddressThrottle, EmailThrottle)
    throttle_scope = "code_request"

    @extend_schema(
        operation_id="requestPasswordReset", request=ForgotPasswordSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Mail a reset code. The reply is the same for an unknown address."""
        request_password_reset(**validate_data(ForgotPasswordSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ResetPasswordView(PublicView):
    throttle_classes = (ClientAddressThrottle, EmailThrottle)
    throttle_scope = "code_attempt"

    @extend_schema(
        operation_id="resetPassword", request=RedeemCodeSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Set a new password with a mailed code, end every session and start a new one."""
        tokens = reset_password(**validate_data(RedeemCodeSerializer, request.data))
        return Response(SessionSerializer(tokens).data)


class ChangePasswordView(APIView):
    throttle_classes = (MemberThrottle,)
    throttle_scope = "password_change"

    @extend_schema(
        operation_id="changePassword", request=ChangePasswordSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Change the member's password and end their sessions on other devices."""
        change_password(request.auth, **validate_data(ChangePasswordSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)
