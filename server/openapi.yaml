openapi: 3.1.0
info:
  title: Ironweek API
  version: 1.0.0
  description: Accounts and the cloud log. docs/api.md describes the WebSocket /sync/live.
paths:
  /account:
    get:
      operationId: getAccount
      description: Returns the account with its current entitlement.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MalformedRequestError'
          description: malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotAuthenticatedError'
          description: not_authenticated
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
    delete:
      operationId: deleteAccount
      description: Deletes the account with its sessions, records and exports, and
        mails a confirmation.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MalformedRequestError'
          description: malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotAuthenticatedError'
          description: not_authenticated
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
  /account/entitlement:
    put:
      operationId: uploadReceipt
      description: Verifies a store receipt, and returns the account with the resulting
        entitlement.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Receipt'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvalidReceiptOrValidationFailedOrMalformedRequestError'
          description: invalid_receipt, validation_failed, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotAuthenticatedError'
          description: not_authenticated
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceiptInUseError'
          description: receipt_in_use
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayloadTooLargeError'
          description: payload_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThrottledError'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
  /account/export:
    get:
      operationId: getExport
      description: Returns the state of the newest export.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportState'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MalformedRequestError'
          description: malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotAuthenticatedError'
          description: not_authenticated
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
    post:
      operationId: requestExport
      description: Starts an export of the account's data, unless one is pending.
        Needs no entitlement.
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportState'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MalformedRequestError'
          description: malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotAuthenticatedError'
          description: not_authenticated
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThrottledError'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
  /auth/google:
    post:
      operationId: logInWithGoogle
      description: Signs in with a Google ID token, and creates the account on first
        use.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleCredentials'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvalidGoogleTokenOrValidationFailedOrMalformedRequestError'
          description: invalid_google_token, validation_failed, malformed_request
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasswordSignInRequiredError'
          description: password_sign_in_required
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayloadTooLargeError'
          description: payload_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThrottledError'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
  /auth/login:
    post:
      operationId: logIn
      description: Signs in with an email and a password.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvalidCredentialsOrValidationFailedOrMalformedRequestError'
          description: invalid_credentials, validation_failed, malformed_request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayloadTooLargeError'
          description: payload_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThrottledError'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
  /auth/logout:
    post:
      operationId: logOut
      description: Revokes every token of this session.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MalformedRequestError'
          description: malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotAuthenticatedError'
          description: not_authenticated
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Mails a reset code. The response is the same for an unknown email.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationFailedOrMalformedRequestError'
          description: validation_failed, malformed_request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayloadTooLargeError'
          description: payload_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThrottledError'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      description: Sets the new password, revokes all sessions and starts a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmation'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvalidResetCodeOrValidationFailedOrMalformedRequestError'
          description: invalid_reset_code, validation_failed, malformed_request
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayloadTooLargeError'
          description: payload_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThrottledError'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Extends the session and returns a new token. The old one stays
        valid until it expires.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MalformedRequestError'
          description: malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotAuthenticatedError'
          description: not_authenticated
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
  /auth/signup:
    post:
      operationId: signUp
      description: Creates an account and signs in to it.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationFailedOrMalformedRequestError'
          description: validation_failed, malformed_request
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailTakenError'
          description: email_taken
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayloadTooLargeError'
          description: payload_too_large
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThrottledError'
          description: throttled
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
  /health:
    get:
      operationId: getHealth
      description: Checks that the database answers.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MalformedRequestError'
          description: malformed_request
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
  /sync:
    get:
      operationId: downloadRecords
      description: Returns up to 500 records, tombstones included, that were written
        after `since`.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        description: The last `nextSince`. Omit it to download everything.
      tags:
      - sync
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DownloadPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationFailedOrMalformedRequestError'
          description: validation_failed, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotAuthenticatedError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PremiumRequiredError'
          description: premium_required
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
    put:
      operationId: uploadRecords
      description: Stores up to 200 records and 2 MiB. The strictly later `updatedAt`
        wins.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UploadBatch'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValidationFailedOrMalformedRequestError'
          description: validation_failed, malformed_request
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotAuthenticatedError'
          description: not_authenticated
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PremiumRequiredError'
          description: premium_required
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayloadTooLargeError'
          description: payload_too_large
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServerError'
          description: server_error
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceUnavailableError'
          description: service_unavailable
components:
  schemas:
    Account:
      type: object
      properties:
        uid:
          type: string
          format: uuid
        email:
          type: string
          format: email
        provider:
          enum:
          - password
          - google
          type: string
          x-spec-enum-id: 33bbf57e642643f3
        entitlement:
          $ref: '#/components/schemas/Entitlement'
      required:
      - email
      - entitlement
      - provider
      - uid
    AuthResult:
      type: object
      properties:
        token:
          type: string
          description: The bearer session token.
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - token
    BodyStats:
      type: object
      properties:
        heightCm:
          type:
          - number
          - 'null'
          format: double
          maximum: 280
          minimum: 50
        unit:
          enum:
          - kg
          - lb
          type: string
          x-spec-enum-id: acaca3d7dc8387bc
        barKg:
          type: number
          format: double
          maximum: 100
          minimum: 0
        plateSet:
          type: array
          items:
            type: number
            format: double
            maximum: 50
            minimum: 0.1
          maxItems: 20
          minItems: 1
      required:
      - barKg
      - heightCm
      - plateSet
      - unit
    BodyStatsRecord:
      type: object
      properties:
        id:
          type: string
          pattern: ^bodyStats$
        type:
          enum:
          - bodyStats
          type: string
          x-spec-enum-id: d29b3f1fc1173d56
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        data:
          oneOf:
          - $ref: '#/components/schemas/BodyStats'
          - type: 'null'
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    BodyWeight:
      type: object
      properties:
        date:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        weightKg:
          type: number
          format: double
          maximum: 400
          minimum: 20
      required:
      - date
      - weightKg
    BodyWeightRecord:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        type:
          enum:
          - bodyWeight
          type: string
          x-spec-enum-id: eb98760330660237
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        data:
          oneOf:
          - $ref: '#/components/schemas/BodyWeight'
          - type: 'null'
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    Credentials:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 128
      required:
      - email
      - password
    CustomExerciseRecord:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        type:
          enum:
          - customExercise
          type: string
          x-spec-enum-id: bfd2ceab8034c059
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        data:
          oneOf:
          - $ref: '#/components/schemas/Exercise'
          - type: 'null'
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    DownloadPage:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/SyncRecord'
        nextSince:
          type: string
          format: date-time
          description: 'Opaque: send it back unchanged.'
        hasMore:
          type: boolean
      required:
      - hasMore
      - nextSince
      - records
    EmailTakenError:
      type: object
      properties:
        code:
          enum:
          - email_taken
          type: string
          x-spec-enum-id: 6d331579881e3b46
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    Entitlement:
      type: object
      properties:
        premium:
          type: boolean
        plan:
          enum:
          - monthly
          - yearly
          - lifetime
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 38c8f2f980a52dc6
        expiresAt:
          type:
          - string
          - 'null'
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - expiresAt
      - plan
      - premium
    Exercise:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
          minLength: 1
        equipment:
          enum:
          - barbell
          - dumbbell
          - machine
          - cable
          - bodyweight
          - other
          type: string
          x-spec-enum-id: 6401f7eb35e42f50
        usesBar:
          type: boolean
        isTimed:
          type: boolean
        usesAssistance:
          type: boolean
        id:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        aliases:
          type: array
          items:
            type: string
            maxLength: 60
            minLength: 1
          maxItems: 10
        primaryMuscles:
          type: array
          items:
            enum:
            - chest
            - front-shoulders
            - side-shoulders
            - rear-shoulders
            - lats
            - upper-back
            - traps
            - lower-back
            - biceps
            - triceps
            - forearms
            - abs
            - obliques
            - quads
            - hamstrings
            - glutes
            - adductors
            - abductors
            - hip-flexors
            - calves
            - shins
            - neck
            type: string
            x-spec-enum-id: 3f598fc928ec22e6
          maxItems: 22
          minItems: 1
        secondaryMuscles:
          type: array
          items:
            enum:
            - chest
            - front-shoulders
            - side-shoulders
            - rear-shoulders
            - lats
            - upper-back
            - traps
            - lower-back
            - biceps
            - triceps
            - forearms
            - abs
            - obliques
            - quads
            - hamstrings
            - glutes
            - adductors
            - abductors
            - hip-flexors
            - calves
            - shins
            - neck
            type: string
            x-spec-enum-id: 3f598fc928ec22e6
          maxItems: 22
        mediaKey:
          type:
          - string
          - 'null'
          pattern: ^[A-Za-z0-9_-]{1,80}$
        formSteps:
          type: array
          items:
            type: string
            maxLength: 300
          maxItems: 10
        isCustom:
          type: boolean
      required:
      - aliases
      - equipment
      - formSteps
      - id
      - isCustom
      - isTimed
      - mediaKey
      - name
      - primaryMuscles
      - secondaryMuscles
      - usesAssistance
      - usesBar
    ExerciseSnapshot:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
          minLength: 1
        equipment:
          enum:
          - barbell
          - dumbbell
          - machine
          - cable
          - bodyweight
          - other
          type: string
          x-spec-enum-id: 6401f7eb35e42f50
        usesBar:
          type: boolean
        isTimed:
          type: boolean
        usesAssistance:
          type: boolean
      required:
      - equipment
      - isTimed
      - name
      - usesAssistance
      - usesBar
    ExportState:
      type: object
      properties:
        status:
          enum:
          - none
          - pending
          - ready
          - failed
          type: string
          x-spec-enum-id: af8c11bf6a3d5b94
        requestedAt:
          type:
          - string
          - 'null'
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        downloadUrl:
          type:
          - string
          - 'null'
          format: uri
          description: 'For `ready`: a signed URL that needs no token and expires
            in 5 minutes.'
      required:
      - downloadUrl
      - requestedAt
      - status
    FinishedSession:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        workoutId:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        workoutName:
          type: string
          maxLength: 40
          minLength: 1
        targetMinutes:
          type: integer
          maximum: 240
          minimum: 10
        restOn:
          type: boolean
        restSeconds:
          type: integer
          maximum: 600
          minimum: 15
        date:
          type: string
          description: The local date of `startedAt`.
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        startedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        endedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        state:
          enum:
          - finished
          type: string
          x-spec-enum-id: 285b9b5547826781
        note:
          type: string
          maxLength: 500
        entries:
          type: array
          items:
            $ref: '#/components/schemas/SessionEntry'
          maxItems: 60
      required:
      - date
      - endedAt
      - entries
      - id
      - note
      - restOn
      - restSeconds
      - startedAt
      - state
      - targetMinutes
      - workoutId
      - workoutName
    GoogleCredentials:
      type: object
      properties:
        idToken:
          type: string
          maxLength: 8192
      required:
      - idToken
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    InvalidCredentialsOrValidationFailedOrMalformedRequestError:
      type: object
      properties:
        code:
          enum:
          - invalid_credentials
          - validation_failed
          - malformed_request
          type: string
          x-spec-enum-id: ed6f58e7e62e26d6
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    InvalidGoogleTokenOrValidationFailedOrMalformedRequestError:
      type: object
      properties:
        code:
          enum:
          - invalid_google_token
          - validation_failed
          - malformed_request
          type: string
          x-spec-enum-id: b7cb39e3076e0212
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    InvalidReceiptOrValidationFailedOrMalformedRequestError:
      type: object
      properties:
        code:
          enum:
          - invalid_receipt
          - validation_failed
          - malformed_request
          type: string
          x-spec-enum-id: 0a2488d690f51aea
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    InvalidResetCodeOrValidationFailedOrMalformedRequestError:
      type: object
      properties:
        code:
          enum:
          - invalid_reset_code
          - validation_failed
          - malformed_request
          type: string
          x-spec-enum-id: b68ad181aaa44394
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    LoggedSet:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        weight:
          type: number
          format: double
          maximum: 1000
          minimum: 0
          description: In kilograms, unrounded.
        reps:
          type: integer
          maximum: 100
          minimum: 1
        holdSeconds:
          type: integer
          maximum: 3600
          minimum: 1
          description: Present exactly if `reps` is not.
        kind:
          enum:
          - warmup
          - working
          - drop
          type: string
          x-spec-enum-id: 21b0a25614f6968c
        completed:
          type: boolean
        completedAt:
          type:
          - string
          - 'null'
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
      required:
      - completed
      - completedAt
      - id
      - kind
      - weight
    MalformedRequestError:
      type: object
      properties:
        code:
          enum:
          - malformed_request
          type: string
          x-spec-enum-id: a59d3b7b666424cc
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    NotAuthenticatedError:
      type: object
      properties:
        code:
          enum:
          - not_authenticated
          type: string
          x-spec-enum-id: 4d6b6be6d400ecd8
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    PasswordResetConfirmation:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 128
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
      - password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    PasswordSignInRequiredError:
      type: object
      properties:
        code:
          enum:
          - password_sign_in_required
          type: string
          x-spec-enum-id: 09b751e5ca6721f8
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    PayloadTooLargeError:
      type: object
      properties:
        code:
          enum:
          - payload_too_large
          type: string
          x-spec-enum-id: 1b28f89e421c2c43
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    PlannedSet:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        weight:
          type: number
          format: double
          maximum: 1000
          minimum: 0
          description: In kilograms, unrounded.
        reps:
          type: integer
          maximum: 100
          minimum: 1
        holdSeconds:
          type: integer
          maximum: 3600
          minimum: 1
          description: Present exactly if `reps` is not.
        isDrop:
          type: boolean
      required:
      - id
      - isDrop
      - weight
    PremiumRequiredError:
      type: object
      properties:
        code:
          enum:
          - premium_required
          type: string
          x-spec-enum-id: fd84fb5a893b1b9e
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    Receipt:
      type: object
      properties:
        receipt:
          type: string
          description: The store's opaque receipt.
          maxLength: 200000
      required:
      - receipt
    ReceiptInUseError:
      type: object
      properties:
        code:
          enum:
          - receipt_in_use
          type: string
          x-spec-enum-id: 7ad9d90216a938f5
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    ServerError:
      type: object
      properties:
        code:
          enum:
          - server_error
          type: string
          x-spec-enum-id: e419cf4852576713
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    ServiceUnavailableError:
      type: object
      properties:
        code:
          enum:
          - service_unavailable
          type: string
          x-spec-enum-id: b81f82287a79246d
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    SessionEntry:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        exerciseId:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        exercise:
          $ref: '#/components/schemas/ExerciseSnapshot'
        supersetWithNext:
          type: boolean
        restSeconds:
          type:
          - integer
          - 'null'
          maximum: 600
          minimum: 15
        note:
          type: string
          maxLength: 500
        plannedEntryId:
          type:
          - string
          - 'null'
          pattern: ^[A-Za-z0-9_-]{1,80}$
        isSkipped:
          type: boolean
        sets:
          type: array
          items:
            $ref: '#/components/schemas/LoggedSet'
          maxItems: 33
      required:
      - exercise
      - exerciseId
      - id
      - isSkipped
      - note
      - plannedEntryId
      - restSeconds
      - sets
      - supersetWithNext
    SessionRecord:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        type:
          enum:
          - session
          type: string
          x-spec-enum-id: 42855ae1120f1a51
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        data:
          oneOf:
          - $ref: '#/components/schemas/FinishedSession'
          - type: 'null'
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    SyncRecord:
      oneOf:
      - $ref: '#/components/schemas/WorkoutRecord'
      - $ref: '#/components/schemas/WeekPlanDayRecord'
      - $ref: '#/components/schemas/SessionRecord'
      - $ref: '#/components/schemas/CustomExerciseRecord'
      - $ref: '#/components/schemas/BodyWeightRecord'
      - $ref: '#/components/schemas/BodyStatsRecord'
      discriminator:
        propertyName: type
        mapping:
          workout: '#/components/schemas/WorkoutRecord'
          weekPlanDay: '#/components/schemas/WeekPlanDayRecord'
          session: '#/components/schemas/SessionRecord'
          customExercise: '#/components/schemas/CustomExerciseRecord'
          bodyWeight: '#/components/schemas/BodyWeightRecord'
          bodyStats: '#/components/schemas/BodyStatsRecord'
    ThrottledError:
      type: object
      properties:
        code:
          enum:
          - throttled
          type: string
          x-spec-enum-id: f2af177952c162e2
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    UploadBatch:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/SyncRecord'
          maxItems: 200
      required:
      - records
    UploadResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UploadResult'
          description: One per record, in request order.
      required:
      - results
    UploadResult:
      type: object
      properties:
        status:
          enum:
          - applied
          - stale
          - rejected
          type: string
          x-spec-enum-id: 0572740e7b3d61be
        reason:
          type:
          - string
          - 'null'
          description: 'For `rejected`: the first invalid field''s path and its error.'
      required:
      - reason
      - status
    ValidationFailedOrMalformedRequestError:
      type: object
      properties:
        code:
          enum:
          - validation_failed
          - malformed_request
          type: string
          x-spec-enum-id: fb52deed8ceffe32
        message:
          type: string
          description: Text for the user.
        fieldErrors:
          type: object
          additionalProperties:
            type: string
          description: One message per invalid field. Only with `validation_failed`.
      required:
      - code
      - message
    WeekPlanDay:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: Monday is 0.
        workoutId:
          type:
          - string
          - 'null'
          pattern: ^[A-Za-z0-9_-]{1,80}$
      required:
      - weekday
      - workoutId
    WeekPlanDayRecord:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-6]$
        type:
          enum:
          - weekPlanDay
          type: string
          x-spec-enum-id: 9e75812e53d305bf
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        data:
          oneOf:
          - $ref: '#/components/schemas/WeekPlanDay'
          - type: 'null'
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
    Workout:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        name:
          type: string
          maxLength: 40
          minLength: 1
        targetMinutes:
          type: integer
          maximum: 240
          minimum: 10
        warmupOn:
          type: boolean
        restOn:
          type: boolean
        restSeconds:
          type: integer
          maximum: 600
          minimum: 15
        entries:
          type: array
          items:
            $ref: '#/components/schemas/WorkoutEntry'
          maxItems: 30
      required:
      - entries
      - id
      - name
      - restOn
      - restSeconds
      - targetMinutes
      - warmupOn
    WorkoutEntry:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        exerciseId:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        exercise:
          $ref: '#/components/schemas/ExerciseSnapshot'
        supersetWithNext:
          type: boolean
        restSeconds:
          type:
          - integer
          - 'null'
          maximum: 600
          minimum: 15
        note:
          type: string
          maxLength: 500
        warmupSets:
          type: integer
          maximum: 3
          minimum: 0
        sets:
          type: array
          items:
            $ref: '#/components/schemas/PlannedSet'
          maxItems: 30
          minItems: 1
      required:
      - exercise
      - exerciseId
      - id
      - note
      - restSeconds
      - sets
      - supersetWithNext
      - warmupSets
    WorkoutRecord:
      type: object
      properties:
        id:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        type:
          enum:
          - workout
          type: string
          x-spec-enum-id: e01249f0b3bc80f3
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        data:
          oneOf:
          - $ref: '#/components/schemas/Workout'
          - type: 'null'
      required:
      - data
      - deleted
      - id
      - type
      - updatedAt
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
