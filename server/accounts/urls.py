from django.urls import path

from accounts.views import passwords, sessions, team

urlpatterns = [
    path("auth/login", sessions.LoginView.as_view()),
    path("auth/refresh", sessions.RefreshView.as_view()),
    path("auth/logout", sessions.LogoutView.as_view()),
    path("auth/forgot", passwords.ForgotPasswordView.as_view()),
    path("auth/reset", passwords.ResetPasswordView.as_view()),
    path("auth/change-password", passwords.ChangePasswordView.as_view()),
    path("auth/accept-invitation", team.AcceptInvitationView.as_view()),
    path("team", team.TeamView.as_view()),
    path("team/members/<uuid:member_id>", team.MemberView.as_view()),
    path("team/members/<uuid:member_id>/sessions", team.MemberSessionsView.as_view()),
    path("team/invitations", team.InvitationListView.as_view()),
    path("team/invitations/<uuid:invitation_id>", team.InvitationView.as_view()),
    path("team/invitations/<uuid:invitation_id>/resend", team.ResendInvitationView.as_view()),
]
