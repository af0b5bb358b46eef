openapi: 3.0.3
info:
  title: Baagmitra API
  version: 1.0.0
  description: Accounts, sync and media for the Baagmitra app.
paths:
  /auth/accept-invitation:
    post:
      operationId: acceptInvitation
      description: Join a clinic with a mailed code and start a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/change-password:
    post:
      operationId: changePassword
      description: Change the member's password and end their sessions on other devices.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePasswordRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/forgot:
    post:
      operationId: requestPasswordReset
      description: Mail a reset code. The reply is the same for an unknown address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ForgotPasswordRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/login:
    post:
      operationId: login
      description: Start a device session. Wrong credentials give 401 `invalid_credentials`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/logout:
    post:
      operationId: logout
      description: End the device session of the refresh token. Idempotent.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Issue new tokens. A 401 means that the session has ended.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/reset:
    post:
      operationId: resetPassword
      description: Set a new password with a mailed code, end every session and start
        a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: getHealth
      description: Report that the API process is reachable. Also answers HEAD.
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /team:
    get:
      operationId: getTeam
      description: List the clinic's members and its pending invitations, expired
        ones included.
      tags:
      - team
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /team/invitations:
    post:
      operationId: inviteMember
      description: Mail an invitation. A member's address gives `email_taken`.
      tags:
      - team
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /team/invitations/{invitation_id}:
    delete:
      operationId: revokeInvitation
      description: Revoke an invitation and its code.
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /team/invitations/{invitation_id}/resend:
    post:
      operationId: resendInvitation
      description: Mail a new code, which replaces the previous one.
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /team/members/{member_id}:
    patch:
      operationId: updateMember
      description: Change a role, deactivate or reactivate. Removing the last admin
        gives `last_admin`.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateMemberRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamMember'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /team/members/{member_id}/sessions:
    delete:
      operationId: endMemberSessions
      description: Sign the member out on every device.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          type: string
          description: A stable identifier. Clients must accept new values.
        field:
          type: string
          nullable: true
          description: A dotted path such as lines.0.dose.
        message:
          type: string
          description: An English description for developers.
      required:
      - code
      - field
      - message
    ChangePasswordRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - currentPassword
      - newPassword
    ForgotPasswordRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        role:
          enum:
          - admin
          - consultant
          type: string
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
      - createdAt
      - email
      - expiresAt
      - id
      - name
      - role
    InviteRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          enum:
          - admin
          - consultant
          type: string
          default: consultant
      required:
      - email
      - name
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clinicId:
          type: string
          format: uuid
        authUid:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        role:
          enum:
          - admin
          - consultant
          type: string
        active:
          type: boolean
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
      required:
      - active
      - authUid
      - clinicId
      - email
      - id
      - lastOpId
      - name
      - role
      - updatedAt
    PatchedUpdateMemberRequest:
      type: object
      properties:
        role:
          enum:
          - admin
          - consultant
          type: string
        active:
          type: boolean
    RedeemCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - password
    RefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - refreshToken
    Session:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        member:
          $ref: '#/components/schemas/Member'
      required:
      - accessToken
      - member
      - refreshToken
    Team:
      type: object
      properties:
        members:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/Invitation'
      required:
      - invitations
      - members
    TeamMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clinicId:
          type: string
          format: uuid
        authUid:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        role:
          enum:
          - admin
          - consultant
          type: string
        active:
          type: boolean
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        lastSyncAt:
          type: string
          format: date-time
          nullable: true
      required:
      - active
      - authUid
      - clinicId
      - email
      - id
      - lastOpId
      - lastSyncAt
      - name
      - role
      - updatedAt
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
