from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework import serializers

from accounts.models import Invitation, Member, Role
from common.error_codes import ErrorCode
from common.models import MAX_NAME_LENGTH

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 128
MAX_TOKEN_LENGTH = 1024


class LowercaseEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, source: str | None = None) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, source=source)


class NewPasswordField(PasswordField):
    def to_internal_value(self, data: str) -> str:
        password = super().to_internal_value(data)
        try:
            validate_password(password)
        except DjangoValidationError as error:
            raise serializers.ValidationError(
                error.messages[0], code=ErrorCode.WEAK_PASSWORD
            ) from error
        return password


class MemberSerializer(serializers.Serializer[Member]):
    id = serializers.UUIDField()
    clinicId = serializers.UUIDField(source="clinic_id")
    authUid = serializers.UUIDField(source="id")
    name = serializers.CharField()
    email = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    active = serializers.BooleanField()
    updatedAt = serializers.DateTimeField(source="updated_at")
    lastOpId = serializers.UUIDField(source="last_op_id", allow_null=True)


class LoginSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()
    password = PasswordField()


class RefreshSerializer(serializers.Serializer[Any]):
    refreshToken = serializers.CharField(source="refresh_token", max_length=MAX_TOKEN_LENGTH)


class TokenPairSerializer(serializers.Serializer[Any]):
    accessToken = serializers.CharField(source="access_token")
    refreshToken = serializers.CharField(source="refresh_token")


class SessionSerializer(TokenPairSerializer):
    member = MemberSerializer()


class ForgotPasswordSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()


class RedeemCodeSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()
    code = serializers.RegexField(r"^[0-9]{6}$")
    password = NewPasswordField()


class ChangePasswordSerializer(serializers.Serializer[Any]):
    currentPassword = PasswordField(source="current_password")
    newPassword = NewPasswordField(source="new_password")


class TeamMemberSerializer(MemberSerializer):
    lastSyncAt = serializers.DateTimeField(source="last_sync_at", allow_null=True)


class InvitationSerializer(serializers.Serializer[Invitation]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    createdAt = serializers.DateTimeField(source="created_at")
    expiresAt = serializers.DateTimeField(source="expires_at")


class TeamSerializer(serializers.Serializer[Any]):
    members = TeamMemberSerializer(many=True)
    invitations = InvitationSerializer(many=True)


class InviteSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    email = LowercaseEmailField()
    role = serializers.ChoiceField(Role.choices, default=Role.CONSULTANT.value)


class UpdateMemberSerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(Role.choices, required=False)
    active = serializers.BooleanField(required=False)
