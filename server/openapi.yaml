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
  /clinic:
    get:
      operationId: getClinic
      description: Return the member's clinic.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - clinic
      security:
      - tokenAuth: []
      responses:
        '200':
          headers:
            ETag:
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clinic'
          description: ''
        '304':
          headers:
            ETag:
              schema:
                type: string
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /exports/records:
    get:
      operationId: exportRecords
      description: Return the member's farmers, and their visits, bills and payments
        in the range.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: language
        schema:
          enum:
          - en
          - mr
          - hi
          type: string
          default: en
          minLength: 1
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: timeZone
        schema:
          type: string
          minLength: 1
          default: Asia/Kolkata
          maxLength: 64
        description: An IANA name.
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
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
  /imports/catalog:
    post:
      operationId: importCatalog
      description: Store the new rows of an .xlsx or .csv file atomically. Idempotent
        on the rows.
      parameters:
      - in: query
        name: dryRun
        schema:
          type: boolean
          default: false
        description: Report without storing.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /imports/catalog/template:
    get:
      operationId: getCatalogTemplate
      description: Return an empty workbook with the import's columns.
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - en
          - mr
          - hi
          type: string
          default: en
          minLength: 1
      tags:
      - imports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /imports/farmers:
    post:
      operationId: importFarmers
      description: Store the new rows of an .xlsx or .csv file atomically. Idempotent
        on the rows.
      parameters:
      - in: query
        name: dryRun
        schema:
          type: boolean
          default: false
        description: Report without storing.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /imports/farmers/template:
    get:
      operationId: getFarmerTemplate
      description: Return an empty workbook with the import's columns.
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - en
          - mr
          - hi
          type: string
          default: en
          minLength: 1
      tags:
      - imports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media:
    post:
      operationId: uploadMedia
      description: Store a visit's photo or the clinic's logo. Idempotent on `id`,
        which becomes the key.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaKey'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /media/{key}:
    get:
      operationId: getMedia
      description: Return the image, if the member sees its visit.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - thumbnail
          type: string
          minLength: 1
      tags:
      - media
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteMedia
      description: Remove the image from its visit or clinic. Idempotent.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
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
  /sync/catalog:
    get:
      operationId: getCatalog
      description: Return the whole catalog, with its inactive items.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          headers:
            ETag:
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Catalog'
          description: ''
        '304':
          headers:
            ETag:
              schema:
                type: string
          description: No response body
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync/changes:
    get:
      operationId: pullChanges
      description: |-
        Return the changes after `cursor`.

        410 `cursor_expired` has the `field` "epoch" after a restore and "role" after a role change.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 200
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 2000
          minimum: 1
          default: 500
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync/log:
    get:
      operationId: getSyncLog
      description: Return losing versions, rejected work and removed payments, newest
        first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,18}$
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 50
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LogPage'
          description: ''
        4XX:
          description: The request is refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync/ops:
    post:
      operationId: pushOps
      description: Apply the ops in order. Each has its own result, and a rejected
        one fails no other.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResult'
          description: ''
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
              $ref: '#/components/schemas/UpdateMemberRequest'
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
  /team/transfer:
    post:
      operationId: transferWork
      description: Move a member's farmers and planned visits to another, who also
        gets their shares.
      tags:
      - team
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransferResult'
          description: ''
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
    Bill:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        farmerId:
          type: string
          format: uuid
        clinicId:
          type: string
          format: uuid
        createdBy:
          type: string
          format: uuid
        number:
          type: string
        draftNumber:
          type: string
        consultancyId:
          type: string
          format: uuid
          nullable: true
        issueDate:
          type: string
          format: date
        dueDate:
          type: string
          format: date
        lines:
          type: array
          items:
            $ref: '#/components/schemas/BillLine'
        discountType:
          enum:
          - none
          - percent
          - amount
          type: string
        discountValue:
          type: string
          format: decimal
        subtotal:
          type: string
          format: decimal
        total:
          type: string
          format: decimal
        paidAmount:
          type: string
          format: decimal
        status:
          enum:
          - unpaid
          - partial
          - paid
          - cancelled
          type: string
      required:
      - clinicId
      - consultancyId
      - createdBy
      - discountType
      - discountValue
      - draftNumber
      - dueDate
      - farmerId
      - id
      - issueDate
      - lastOpId
      - lines
      - number
      - paidAmount
      - status
      - subtotal
      - total
      - updatedAt
    BillCancelRequest:
      type: object
      properties:
        status:
          enum:
          - cancelled
          type: string
      required:
      - status
    BillLine:
      type: object
      properties:
        id:
          type: string
        description:
          type: string
        qty:
          type: string
          format: decimal
        rate:
          type: string
          format: decimal
        amount:
          type: string
          format: decimal
      required:
      - amount
      - description
      - id
      - qty
      - rate
    BillLineRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        description:
          type: string
          minLength: 1
          maxLength: 200
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      required:
      - description
      - qty
      - rate
    BillRequest:
      type: object
      properties:
        farmerId:
          type: string
          format: uuid
        draftNumber:
          type: string
          maxLength: 200
        consultancyId:
          type: string
          format: uuid
          nullable: true
        issueDate:
          type: string
          format: date
        dueDate:
          type: string
          format: date
        lines:
          type: array
          items:
            $ref: '#/components/schemas/BillLineRequest'
        discountType:
          enum:
          - none
          - percent
          - amount
          type: string
        discountValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      required:
      - dueDate
      - farmerId
      - issueDate
      - lines
    Catalog:
      type: object
      properties:
        productTypes:
          type: array
          items:
            $ref: '#/components/schemas/ProductType'
        products:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        subProducts:
          type: array
          items:
            $ref: '#/components/schemas/SubProduct'
        variants:
          type: array
          items:
            $ref: '#/components/schemas/Variant'
      required:
      - productTypes
      - products
      - subProducts
      - variants
    Change:
      type: object
      properties:
        entity:
          type: string
          description: Clients must accept new values.
        entityId:
          type: string
          format: uuid
        record:
          anyOf:
          - type: object
            additionalProperties: {}
            nullable: true
          - $ref: '#/components/schemas/Clinic'
          - $ref: '#/components/schemas/Member'
          - $ref: '#/components/schemas/ProductType'
          - $ref: '#/components/schemas/Product'
          - $ref: '#/components/schemas/SubProduct'
          - $ref: '#/components/schemas/Variant'
          - $ref: '#/components/schemas/Farmer'
          - $ref: '#/components/schemas/FarmerShare'
          - $ref: '#/components/schemas/SeasonCycle'
          - $ref: '#/components/schemas/Consultancy'
          - $ref: '#/components/schemas/Visit'
          - $ref: '#/components/schemas/ScheduleTemplate'
          - $ref: '#/components/schemas/Bill'
          - $ref: '#/components/schemas/Payment'
          nullable: true
          description: Null if deleted or no longer visible.
      required:
      - entity
      - entityId
      - record
    ChangePage:
      type: object
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Change'
        cursor:
          type: string
        hasMore:
          type: boolean
        remainingCount:
          type: integer
          description: The changes after this page, as counted when the pull began.
            0 on the last page.
      required:
      - changes
      - cursor
      - hasMore
      - remainingCount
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
    Clinic:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        logoUrl:
          type: string
          nullable: true
        address:
          type: string
        phone:
          type: string
        primaryColor:
          type: string
        currency:
          type: string
        billPrefix:
          type: string
        nextBillNo:
          type: integer
        reminderTemplate:
          type: string
        reminderTemplateMarathi:
          type: string
        reminderTemplateHindi:
          type: string
        upiId:
          type: string
      required:
      - address
      - billPrefix
      - currency
      - id
      - lastOpId
      - logoUrl
      - name
      - nextBillNo
      - phone
      - primaryColor
      - reminderTemplate
      - reminderTemplateHindi
      - reminderTemplateMarathi
      - updatedAt
      - upiId
    ClinicRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        logoUrl:
          type: string
          nullable: true
          minLength: 1
          pattern: ^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
        address:
          type: string
          maxLength: 10000
        phone:
          type: string
          maxLength: 32
        primaryColor:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        currency:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
        billPrefix:
          oneOf:
          - type: string
            pattern: ^[A-Za-z0-9/-]+$
          - type: string
            maxLength: 0
        nextBillNo:
          type: integer
          maximum: 999999999
          minimum: 1
        reminderTemplate:
          type: string
          maxLength: 10000
        reminderTemplateMarathi:
          type: string
          maxLength: 10000
        reminderTemplateHindi:
          type: string
          maxLength: 10000
        upiId:
          oneOf:
          - type: string
            pattern: ^[A-Za-z0-9._-]{1,135}@[A-Za-z0-9.-]{1,64}$
          - type: string
            maxLength: 0
    Consultancy:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        farmerId:
          type: string
          format: uuid
        cycleId:
          type: string
          format: uuid
          nullable: true
        createdBy:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        fee:
          type: string
          format: decimal
        visitsIncluded:
          type: integer
          nullable: true
        status:
          enum:
          - draft
          - active
          - completed
          - cancelled
          type: string
        notes:
          type: string
      required:
      - createdBy
      - cycleId
      - endDate
      - farmerId
      - fee
      - id
      - lastOpId
      - notes
      - startDate
      - status
      - updatedAt
      - visitsIncluded
    ConsultancyRequest:
      type: object
      properties:
        farmerId:
          type: string
          format: uuid
        cycleId:
          type: string
          format: uuid
          nullable: true
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        fee:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        visitsIncluded:
          type: integer
          maximum: 999999999
          minimum: 0
          nullable: true
        status:
          enum:
          - draft
          - active
          - completed
          - cancelled
          type: string
        notes:
          type: string
          maxLength: 10000
      required:
      - endDate
      - farmerId
      - fee
      - startDate
    Farmer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        clinicId:
          type: string
          format: uuid
        createdBy:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
          description: Ten digits, or empty.
        village:
          type: string
        crop:
          type: string
        areaAcres:
          type: string
          format: decimal
          nullable: true
        treeCount:
          type: integer
          nullable: true
        notes:
          type: string
        archived:
          type: boolean
        language:
          enum:
          - en
          - mr
          - hi
          - null
          type: string
          nullable: true
        plotName:
          type: string
        plotGroupId:
          type: string
          format: uuid
          nullable: true
        lastRemindedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - archived
      - areaAcres
      - clinicId
      - createdBy
      - crop
      - id
      - language
      - lastOpId
      - lastRemindedAt
      - name
      - notes
      - phone
      - plotGroupId
      - plotName
      - treeCount
      - updatedAt
      - village
    FarmerDeleteRequest:
      type: object
      properties:
        cursor:
          type: string
          nullable: true
          maxLength: 200
    FarmerReminderRequest:
      type: object
      properties:
        lastRemindedAt:
          type: string
          format: date-time
      required:
      - lastRemindedAt
    FarmerRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          description: Ten digits, or empty.
          maxLength: 200
        village:
          type: string
          maxLength: 200
        crop:
          type: string
          maxLength: 200
        areaAcres:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
          nullable: true
        treeCount:
          type: integer
          maximum: 999999999
          minimum: 0
          nullable: true
        notes:
          type: string
          maxLength: 10000
        archived:
          type: boolean
        language:
          enum:
          - en
          - mr
          - hi
          - null
          type: string
          nullable: true
        plotName:
          type: string
          maxLength: 200
        plotGroupId:
          type: string
          format: uuid
          nullable: true
        lastRemindedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - name
    FarmerShare:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        farmerId:
          type: string
          format: uuid
        memberId:
          type: string
          format: uuid
      required:
      - farmerId
      - id
      - lastOpId
      - memberId
      - updatedAt
    FarmerShareRequest:
      type: object
      properties:
        farmerId:
          type: string
          format: uuid
        memberId:
          type: string
          format: uuid
      required:
      - farmerId
      - memberId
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
    ImportColumn:
      type: object
      properties:
        index:
          type: integer
        letter:
          type: string
        heading:
          type: string
        sample:
          type: string
          description: The first value, or empty if the column has none.
        field:
          type: string
          nullable: true
      required:
      - field
      - heading
      - index
      - letter
      - sample
    ImportProblem:
      type: object
      properties:
        code:
          type: string
          description: A stable identifier. Clients must accept new values.
        row:
          type: integer
          nullable: true
        column:
          type: string
          nullable: true
        field:
          type: string
          nullable: true
        value:
          type: string
        otherRow:
          type: integer
          nullable: true
      required:
      - code
      - column
      - field
      - otherRow
      - row
      - value
    ImportReport:
      type: object
      properties:
        sheetName:
          type: string
          nullable: true
        sheetNames:
          type: array
          items:
            type: string
        headerRow:
          type: integer
          nullable: true
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
        problems:
          type: array
          items:
            $ref: '#/components/schemas/ImportProblem'
        summary:
          $ref: '#/components/schemas/ImportSummary'
      required:
      - columns
      - headerRow
      - problems
      - rows
      - sheetName
      - sheetNames
      - summary
    ImportRow:
      type: object
      properties:
        row:
          type: integer
        status:
          enum:
          - new
          - new_balance
          - existing
          - ignored
          - invalid
          type: string
        values:
          type: object
          additionalProperties:
            type: string
          description: The filled fields as they are stored. An ignored row has its
            cells' text.
          readOnly: true
      required:
      - row
      - status
      - values
    ImportSummary:
      type: object
      properties:
        newCount:
          type: integer
          description: The rows that add a record or a balance.
        existingCount:
          type: integer
        ignoredCount:
          type: integer
        invalidCount:
          type: integer
        billCount:
          type: integer
        openingBalanceTotal:
          type: string
          format: decimal
        skippedBalanceTotal:
          type: string
          format: decimal
          description: The readable balances of the invalid rows.
      required:
      - billCount
      - existingCount
      - ignoredCount
      - invalidCount
      - newCount
      - openingBalanceTotal
      - skippedBalanceTotal
    ImportUploadRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - mr
          - hi
          type: string
          default: en
        timeZone:
          type: string
          minLength: 1
          default: Asia/Kolkata
          description: An IANA name.
          maxLength: 64
        file:
          type: string
          format: binary
        sheetName:
          type: string
          minLength: 1
        mapping:
          type: string
          description: 'Each column''s field, from column A. An empty item skips its
            column: ,name,phone'
          maxLength: 2000
        skipsInvalidRows:
          type: boolean
          default: false
          description: Store the valid rows of a file that has problems, instead of
            refusing it.
      required:
      - file
    Instruction:
      type: object
      properties:
        id:
          type: string
        scheduledDate:
          type: string
          format: date
        text:
          type: string
      required:
      - id
      - scheduledDate
      - text
    InstructionRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        scheduledDate:
          type: string
          format: date
        text:
          type: string
          minLength: 1
          maxLength: 10000
      required:
      - scheduledDate
      - text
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
    LogEntry:
      type: object
      properties:
        id:
          type: string
        kind:
          enum:
          - losing_version
          - rejected
          - removed_payment
          type: string
        entity:
          type: string
          description: Clients must accept new values.
        entityId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          - delete
          type: string
        opId:
          type: string
          format: uuid
          nullable: true
        farmerId:
          type: string
          format: uuid
          nullable: true
        memberId:
          type: string
          format: uuid
          nullable: true
          description: Who wrote the losing version or removed the payment.
        memberName:
          type: string
          nullable: true
        editedAt:
          type: string
          format: date-time
        loggedAt:
          type: string
          format: date-time
        losingVersion:
          anyOf:
          - type: object
            additionalProperties: {}
            nullable: false
          - $ref: '#/components/schemas/Clinic'
          - $ref: '#/components/schemas/Member'
          - $ref: '#/components/schemas/ProductType'
          - $ref: '#/components/schemas/Product'
          - $ref: '#/components/schemas/SubProduct'
          - $ref: '#/components/schemas/Variant'
          - $ref: '#/components/schemas/Farmer'
          - $ref: '#/components/schemas/FarmerShare'
          - $ref: '#/components/schemas/SeasonCycle'
          - $ref: '#/components/schemas/Consultancy'
          - $ref: '#/components/schemas/Visit'
          - $ref: '#/components/schemas/ScheduleTemplate'
          - $ref: '#/components/schemas/Bill'
          - $ref: '#/components/schemas/Payment'
          description: A replaced or removed record, or a payload as sent, which may
            be invalid.
        winningRecord:
          anyOf:
          - type: object
            additionalProperties: {}
            nullable: true
          - $ref: '#/components/schemas/Clinic'
          - $ref: '#/components/schemas/Member'
          - $ref: '#/components/schemas/ProductType'
          - $ref: '#/components/schemas/Product'
          - $ref: '#/components/schemas/SubProduct'
          - $ref: '#/components/schemas/Variant'
          - $ref: '#/components/schemas/Farmer'
          - $ref: '#/components/schemas/FarmerShare'
          - $ref: '#/components/schemas/SeasonCycle'
          - $ref: '#/components/schemas/Consultancy'
          - $ref: '#/components/schemas/Visit'
          - $ref: '#/components/schemas/ScheduleTemplate'
          - $ref: '#/components/schemas/Bill'
          - $ref: '#/components/schemas/Payment'
          nullable: true
          description: The record as it was at loggedAt. Null if there was none or
            it is hidden.
        error:
          allOf:
          - $ref: '#/components/schemas/ApiError'
          nullable: true
      required:
      - editedAt
      - entity
      - entityId
      - error
      - farmerId
      - id
      - kind
      - loggedAt
      - losingVersion
      - memberId
      - memberName
      - op
      - opId
      - winningRecord
    LogPage:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/LogEntry'
        cursor:
          type: string
          nullable: true
        hasMore:
          type: boolean
      required:
      - cursor
      - entries
      - hasMore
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
    MediaKey:
      type: object
      properties:
        key:
          type: string
          format: uuid
        isDeleted:
          type: boolean
          description: Present when this key was stored before and has been deleted.
      required:
      - key
    MediaUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        purpose:
          enum:
          - photo
          - logo
          type: string
          default: photo
        visitId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - id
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
    OpRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        entity:
          enum:
          - clinic
          - member
          - productType
          - product
          - subProduct
          - variant
          - farmer
          - farmerShare
          - seasonCycle
          - consultancy
          - visit
          - scheduleTemplate
          - bill
          - payment
          type: string
        entityId:
          type: string
          format: uuid
        op:
          enum:
          - upsert
          - delete
          type: string
        payload:
          anyOf:
          - type: object
            additionalProperties: {}
            nullable: true
          - $ref: '#/components/schemas/ClinicRequest'
          - $ref: '#/components/schemas/ProductTypeRequest'
          - $ref: '#/components/schemas/ProductRequest'
          - $ref: '#/components/schemas/SubProductRequest'
          - $ref: '#/components/schemas/VariantRequest'
          - $ref: '#/components/schemas/FarmerRequest'
          - $ref: '#/components/schemas/FarmerShareRequest'
          - $ref: '#/components/schemas/SeasonCycleRequest'
          - $ref: '#/components/schemas/ConsultancyRequest'
          - $ref: '#/components/schemas/VisitRequest'
          - $ref: '#/components/schemas/ScheduleTemplateRequest'
          - $ref: '#/components/schemas/BillRequest'
          - $ref: '#/components/schemas/PaymentRequest'
          - $ref: '#/components/schemas/FarmerDeleteRequest'
          - $ref: '#/components/schemas/BillCancelRequest'
          - $ref: '#/components/schemas/VisitPdfRequest'
          - $ref: '#/components/schemas/FarmerReminderRequest'
          nullable: true
          description: An omitted field keeps its stored value. Unknown fields are
            ignored.
        updatedAt:
          type: string
          format: date-time
        baseOpId:
          type: string
          format: uuid
          nullable: true
      required:
      - entity
      - entityId
      - id
      - op
      - updatedAt
    OpResult:
      type: object
      properties:
        id:
          type: string
          description: The op's id as sent, or empty if it had none.
        status:
          enum:
          - accepted
          - conflict
          - rejected
          type: string
        record:
          anyOf:
          - type: object
            additionalProperties: {}
            nullable: true
          - $ref: '#/components/schemas/Clinic'
          - $ref: '#/components/schemas/Member'
          - $ref: '#/components/schemas/ProductType'
          - $ref: '#/components/schemas/Product'
          - $ref: '#/components/schemas/SubProduct'
          - $ref: '#/components/schemas/Variant'
          - $ref: '#/components/schemas/Farmer'
          - $ref: '#/components/schemas/FarmerShare'
          - $ref: '#/components/schemas/SeasonCycle'
          - $ref: '#/components/schemas/Consultancy'
          - $ref: '#/components/schemas/Visit'
          - $ref: '#/components/schemas/ScheduleTemplate'
          - $ref: '#/components/schemas/Bill'
          - $ref: '#/components/schemas/Payment'
          nullable: true
          description: Null if the op is rejected or the record is deleted or hidden.
        error:
          allOf:
          - $ref: '#/components/schemas/ApiError'
          nullable: true
      required:
      - error
      - id
      - record
      - status
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        billId:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
        paidOn:
          type: string
          format: date
        method:
          enum:
          - cash
          - UPI
          - bank
          - cheque
          type: string
        reference:
          type: string
        recordedBy:
          type: string
          format: uuid
        receiptId:
          type: string
          format: uuid
          nullable: true
      required:
      - amount
      - billId
      - id
      - lastOpId
      - method
      - paidOn
      - receiptId
      - recordedBy
      - reference
      - updatedAt
    PaymentRequest:
      type: object
      properties:
        billId:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        paidOn:
          type: string
          format: date
        method:
          enum:
          - cash
          - UPI
          - bank
          - cheque
          type: string
        reference:
          type: string
          maxLength: 200
        receiptId:
          type: string
          format: uuid
          nullable: true
      required:
      - amount
      - billId
      - method
      - paidOn
    PreHarvestInterval:
      type: object
      properties:
        crop:
          type: string
        days:
          type: integer
      required:
      - crop
      - days
    PreHarvestIntervalRequest:
      type: object
      properties:
        crop:
          type: string
          minLength: 1
          maxLength: 200
        days:
          type: integer
          maximum: 999999999
          minimum: 0
      required:
      - crop
      - days
    PrescriptionLine:
      type: object
      properties:
        id:
          type: string
        variantId:
          type: string
          format: uuid
        dose:
          type: string
          format: decimal
        unit:
          enum:
          - ml
          - g
          - kg
          - L
          - per acre
          - ppm
          type: string
        doseBasis:
          enum:
          - 1L
          - 15L
          - 100L
          - 200L
          - acre
          - tree
          - null
          type: string
          nullable: true
        method:
          enum:
          - spray
          - drench
          - drip
          - soil
          - other
          type: string
        note:
          type: string
        mixGroup:
          type: integer
          nullable: true
        scheduledDate:
          type: string
          format: date
      required:
      - dose
      - doseBasis
      - id
      - method
      - mixGroup
      - note
      - scheduledDate
      - unit
      - variantId
    PrescriptionLineRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        variantId:
          type: string
          format: uuid
        dose:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        unit:
          enum:
          - ml
          - g
          - kg
          - L
          - per acre
          - ppm
          type: string
        doseBasis:
          enum:
          - 1L
          - 15L
          - 100L
          - 200L
          - acre
          - tree
          - null
          type: string
          nullable: true
        method:
          enum:
          - spray
          - drench
          - drip
          - soil
          - other
          type: string
        note:
          type: string
          default: ''
          maxLength: 10000
        mixGroup:
          type: integer
          maximum: 999999999
          minimum: 0
          nullable: true
        scheduledDate:
          type: string
          format: date
      required:
      - dose
      - method
      - scheduledDate
      - unit
      - variantId
    Product:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        typeId:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
      required:
      - active
      - id
      - lastOpId
      - name
      - typeId
      - updatedAt
    ProductRequest:
      type: object
      properties:
        typeId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        active:
          type: boolean
      required:
      - name
      - typeId
    ProductType:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        clinicId:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
      required:
      - active
      - clinicId
      - id
      - lastOpId
      - name
      - updatedAt
    ProductTypeRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        active:
          type: boolean
      required:
      - name
    PushRequest:
      type: object
      properties:
        sentAt:
          type: string
          format: date-time
          nullable: true
          description: The phone's own time.
        ops:
          type: array
          items:
            $ref: '#/components/schemas/OpRequest'
      required:
      - ops
    PushResult:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OpResult'
      required:
      - results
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
    ScheduleTemplate:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        crop:
          type: string
        anchorType:
          enum:
          - defoliation
          - pruning
          type: string
        ownerId:
          type: string
          format: uuid
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/TemplateLine'
        instructions:
          type: array
          items:
            $ref: '#/components/schemas/TemplateInstruction'
      required:
      - anchorType
      - crop
      - id
      - instructions
      - lastOpId
      - lines
      - name
      - ownerId
      - updatedAt
    ScheduleTemplateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        crop:
          type: string
          maxLength: 200
        anchorType:
          enum:
          - defoliation
          - pruning
          type: string
        ownerId:
          type: string
          format: uuid
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/TemplateLineRequest'
        instructions:
          type: array
          items:
            $ref: '#/components/schemas/TemplateInstructionRequest'
      required:
      - name
    SeasonCycle:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        farmerId:
          type: string
          format: uuid
        label:
          type: string
        crop:
          type: string
        anchorType:
          enum:
          - defoliation
          - pruning
          type: string
        defoliationDate:
          type: string
          format: date
        expectedHarvestDate:
          type: string
          format: date
          nullable: true
        status:
          enum:
          - planned
          - active
          - closed
          type: string
      required:
      - anchorType
      - crop
      - defoliationDate
      - expectedHarvestDate
      - farmerId
      - id
      - label
      - lastOpId
      - status
      - updatedAt
    SeasonCycleRequest:
      type: object
      properties:
        farmerId:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          maxLength: 200
        crop:
          type: string
          maxLength: 200
        anchorType:
          enum:
          - defoliation
          - pruning
          type: string
        defoliationDate:
          type: string
          format: date
        expectedHarvestDate:
          type: string
          format: date
          nullable: true
        status:
          enum:
          - planned
          - active
          - closed
          type: string
      required:
      - defoliationDate
      - farmerId
      - label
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
    SubProduct:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        productId:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
        preHarvestIntervals:
          type: array
          items:
            $ref: '#/components/schemas/PreHarvestInterval'
      required:
      - active
      - id
      - lastOpId
      - name
      - preHarvestIntervals
      - productId
      - updatedAt
    SubProductRequest:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        active:
          type: boolean
        preHarvestIntervals:
          type: array
          items:
            $ref: '#/components/schemas/PreHarvestIntervalRequest'
      required:
      - name
      - productId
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
    TemplateInstruction:
      type: object
      properties:
        id:
          type: string
        dayNumber:
          type: integer
        text:
          type: string
      required:
      - dayNumber
      - id
      - text
    TemplateInstructionRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        dayNumber:
          type: integer
          maximum: 999999999
          minimum: -999999999
        text:
          type: string
          minLength: 1
          maxLength: 10000
      required:
      - dayNumber
      - text
    TemplateLine:
      type: object
      properties:
        id:
          type: string
        variantId:
          type: string
          format: uuid
        dose:
          type: string
          format: decimal
        unit:
          enum:
          - ml
          - g
          - kg
          - L
          - per acre
          - ppm
          type: string
        doseBasis:
          enum:
          - 1L
          - 15L
          - 100L
          - 200L
          - acre
          - tree
          - null
          type: string
          nullable: true
        method:
          enum:
          - spray
          - drench
          - drip
          - soil
          - other
          type: string
        note:
          type: string
        mixGroup:
          type: integer
          nullable: true
        dayNumber:
          type: integer
      required:
      - dayNumber
      - dose
      - doseBasis
      - id
      - method
      - mixGroup
      - note
      - unit
      - variantId
    TemplateLineRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        variantId:
          type: string
          format: uuid
        dose:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        unit:
          enum:
          - ml
          - g
          - kg
          - L
          - per acre
          - ppm
          type: string
        doseBasis:
          enum:
          - 1L
          - 15L
          - 100L
          - 200L
          - acre
          - tree
          - null
          type: string
          nullable: true
        method:
          enum:
          - spray
          - drench
          - drip
          - soil
          - other
          type: string
        note:
          type: string
          default: ''
          maxLength: 10000
        mixGroup:
          type: integer
          maximum: 999999999
          minimum: 0
          nullable: true
        dayNumber:
          type: integer
          maximum: 999999999
          minimum: -999999999
      required:
      - dayNumber
      - dose
      - method
      - unit
      - variantId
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
    TransferRequest:
      type: object
      properties:
        fromMemberId:
          type: string
          format: uuid
        toMemberId:
          type: string
          format: uuid
      required:
      - fromMemberId
      - toMemberId
    TransferResult:
      type: object
      properties:
        farmerCount:
          type: integer
        visitCount:
          type: integer
      required:
      - farmerCount
      - visitCount
    UpdateMemberRequest:
      type: object
      properties:
        role:
          enum:
          - admin
          - consultant
          type: string
        active:
          type: boolean
    Variant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        subProductId:
          type: string
          format: uuid
        label:
          type: string
        packSize:
          type: string
        price:
          type: string
          format: decimal
          nullable: true
        active:
          type: boolean
      required:
      - active
      - id
      - label
      - lastOpId
      - packSize
      - price
      - subProductId
      - updatedAt
    VariantRequest:
      type: object
      properties:
        subProductId:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          maxLength: 200
        packSize:
          type: string
          maxLength: 200
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        active:
          type: boolean
      required:
      - label
      - subProductId
    Visit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lastOpId:
          type: string
          format: uuid
          nullable: true
        farmerId:
          type: string
          format: uuid
        consultancyId:
          type: string
          format: uuid
          nullable: true
        cycleId:
          type: string
          format: uuid
          nullable: true
        memberId:
          type: string
          format: uuid
        scheduledAt:
          type: string
          format: date-time
        status:
          enum:
          - planned
          - done
          - cancelled
          type: string
        visitType:
          enum:
          - field
          - call
          type: string
        observations:
          type: string
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PrescriptionLine'
        instructions:
          type: array
          items:
            $ref: '#/components/schemas/Instruction'
        treatedAreaAcres:
          type: string
          format: decimal
          nullable: true
        treatedTreeCount:
          type: integer
          nullable: true
        waterVolumes:
          type: array
          items:
            $ref: '#/components/schemas/WaterVolume'
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
        pdfGeneratedAt:
          type: string
          format: date-time
          nullable: true
        revisedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - consultancyId
      - cycleId
      - farmerId
      - id
      - instructions
      - lastOpId
      - lines
      - memberId
      - observations
      - pdfGeneratedAt
      - photoKeys
      - revisedAt
      - scheduledAt
      - status
      - treatedAreaAcres
      - treatedTreeCount
      - updatedAt
      - visitType
      - waterVolumes
    VisitPdfRequest:
      type: object
      properties:
        pdfGeneratedAt:
          type: string
          format: date-time
      required:
      - pdfGeneratedAt
    VisitRequest:
      type: object
      properties:
        farmerId:
          type: string
          format: uuid
        consultancyId:
          type: string
          format: uuid
          nullable: true
        cycleId:
          type: string
          format: uuid
          nullable: true
        memberId:
          type: string
          format: uuid
        scheduledAt:
          type: string
          format: date-time
        status:
          enum:
          - planned
          - done
          - cancelled
          type: string
        visitType:
          enum:
          - field
          - call
          type: string
        observations:
          type: string
          maxLength: 10000
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PrescriptionLineRequest'
        instructions:
          type: array
          items:
            $ref: '#/components/schemas/InstructionRequest'
        treatedAreaAcres:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
          nullable: true
        treatedTreeCount:
          type: integer
          maximum: 999999999
          minimum: 0
          nullable: true
        waterVolumes:
          type: array
          items:
            $ref: '#/components/schemas/WaterVolumeRequest'
        pdfGeneratedAt:
          type: string
          format: date-time
          nullable: true
        revisedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - farmerId
      - scheduledAt
    WaterVolume:
      type: object
      properties:
        method:
          enum:
          - spray
          - drench
          - drip
          - soil
          - other
          type: string
        litresPerAcre:
          type: string
          format: decimal
      required:
      - litresPerAcre
      - method
    WaterVolumeRequest:
      type: object
      properties:
        method:
          enum:
          - spray
          - drench
          - drip
          - soil
          - other
          type: string
        litresPerAcre:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
      required:
      - litresPerAcre
      - method
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
