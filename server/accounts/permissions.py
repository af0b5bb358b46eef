from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.models import Member


class IsAdmin(BasePermission):
    message = "This endpoint requires the admin role."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, Member) and request.user.is_admin
