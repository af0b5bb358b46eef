openapi: 3.0.3
info:
  title: Baagmitra API
  version: 1.0.0
  description: Accounts, sync and media for the Baagmitra app.
paths:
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
