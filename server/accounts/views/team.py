from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.permissions import IsAdmin
from accounts.serializers import (
    InvitationSerializer,
    InviteSerializer,
    RedeemCodeSerializer,
    SessionSerializer,
    TeamMemberSerializer,
    TeamSerializer,
    UpdateMemberSerializer,
)
from accounts.sessions import end_sessions
from accounts.team import accept_invitation, invite_member, resend_invitation, update_member
from accounts.throttles import ClientAddressThrottle, EmailThrottle, MemberThrottle
from common.serializers import validate_data
from common.views import PublicView


class AdminView(APIView):
    permission_classes = (IsAdmin,)


class TeamView(AdminView):
    @extend_schema(operation_id="getTeam", responses=TeamSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the clinic's members and its pending invitations, expired ones included."""
        clinic = request.user.clinic
        team = {
            "members": clinic.members.order_by("-active", "name", "email"),
            "invitations": clinic.invitations.order_by("-created_at"),
        }
        return Response(TeamSerializer(team).data)


class MemberView(AdminView):
    @extend_schema(
        operation_id="updateMember", request=UpdateMemberSerializer, responses=TeamMemberSerializer
    )
    def patch(self, request: AuthenticatedRequest, member_id: UUID) -> Response:
        """Change a role, deactivate or reactivate. Removing the last admin gives `last_admin`."""
        changes = validate_data(UpdateMemberSerializer, request.data)
        member = update_member(request.user.clinic_id, member_id, **changes)
        return Response(TeamMemberSerializer(member).data)


class MemberSessionsView(AdminView):
    @extend_schema(operation_id="endMemberSessions", responses={204: None})
    def delete(self, request: AuthenticatedRequest, member_id: UUID) -> Response:
        """Sign the member out on every device."""
        end_sessions(get_object_or_404(request.user.clinic.members, id=member_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvitationListView(AdminView):
    throttle_classes = (MemberThrottle,)
    throttle_scope = "invitation"

    @extend_schema(
        operation_id="inviteMember", request=InviteSerializer, responses={201: InvitationSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Mail an invitation. A member's address gives `email_taken`."""
        fields = validate_data(InviteSerializer, request.data)
        invitation = invite_member(request.user.clinic_id, **fields)
        return Response(InvitationSerializer(invitation).data, status=status.HTTP_201_CREATED)


class InvitationView(AdminView):
    @extend_schema(operation_id="revokeInvitation", responses={204: None})
    def delete(self, request: AuthenticatedRequest, invitation_id: UUID) -> Response:
        """Revoke an invitation and its code."""
        get_object_or_404(request.user.clinic.invitations, id=invitation_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class ResendInvitationView(AdminView):
    throttle_classes = (MemberThrottle,)
    throttle_scope = "invitation"

    @extend_schema(operation_id="resendInvitation", request=None, responses=InvitationSerializer)
    def post(self, request: AuthenticatedRequest, invitation_id: UUID) -> Response:
        """Mail a new code, which replaces the previous one."""
        invitation = get_object_or_404(request.user.clinic.invitations, id=invitation_id)
        return Response(InvitationSerializer(resend_invitation(invitation)).data)


class AcceptInvitationView(PublicView):
    throttle_classes = (ClientAddressThrottle, EmailThrottle)
    throttle_scope = "code_attempt"

    @extend_schema(
        operation_id="acceptInvitation", request=RedeemCodeSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Join a clinic with a mailed code and start a session."""
        tokens = accept_invitation(**validate_data(RedeemCodeSerializer, request.data))
        return Response(SessionSerializer(tokens).data)
