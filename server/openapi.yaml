openapi: 3.0.3
info:
  title: Midstride API
  version: 1.0.0
  description: |
    Accounts, record sync, export and meal photo estimates.

    Every failure has an `ErrorResponse` body. Clients branch on `error.code`;
    `error.message` is for developers and may change.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report readiness
      description: Depends on PostgreSQL only, since sign-in and sync need nothing else.
      security: []
      responses:
        '200':
          description: The instance can serve requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/register:
    post:
      operationId: register
      summary: Create an account and its first session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '201':
          description: The account was created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '409':
          description: '`email_taken`'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/login:
    post:
      operationId: login
      summary: Create a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The credentials are correct.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401':
          description: '`invalid_credentials`: unknown email or incorrect password.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Renew the session for 90 days
      description: |
        Returns a new token for the same session. The presented token stays valid until its own
        expiry, so a lost response signs nobody out.
      responses:
        '200':
          description: The session was renewed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/logout:
    post:
      operationId: logout
      summary: Revoke the session and every token issued for it
      responses:
        '204':
          description: The session was revoked.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a random six-digit reset code
      description: A new request invalidates the previous code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202':
          description: Returned for any well-formed address, whether or not it has an account.
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password and create a session
      description: |
        A code is single use, expires after 15 minutes and allows 5 attempts; otherwise the result
        is `invalid_code`. An `invalid_password` does not consume an attempt. Success revokes
        every earlier session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: The password was changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /sync:
    post:
      operationId: syncRecords
      summary: Push changes and pull one page of changes
      description: |
        **Conflicts.** A record is identified by (`collection`, `id`). Of two versions, the one
        with the greater (is a log tombstone, `updatedAt`, `deviceId`) wins, and `deviceId`
        compares bytewise. The logs are `mealLogs`, `waterLogs`, `fastLogs` and `sessionLogs`: a
        log's tombstone beats every live version whatever the timestamps. In other collections a
        later edit replaces a tombstone. On a tie the stored version stays, so a retry changes
        nothing. Duplicates within one push resolve by the same rule.

        **Push.** The valid changes commit atomically. An invalid change is listed in
        `rejectedChanges` and does not affect the others. After a 200, every pushed change that
        is not listed there is settled and need not be sent again. After any other outcome the
        same request is safe to repeat. More than 500 changes or 2 MiB is `payload_too_large`.

        **Pull.** `changes` holds each record at most once:
        1. Records written after `cursor`, oldest write first, up to 1,000 records or 1 MiB of
           `data`. While `hasMore` is true, call again with the returned cursor.
        2. The stored version of each record whose pushed change lost, even if it was written at
           or before `cursor`. These do not count towards the page limits.

        A response omits the changes that its own request wrote. They can still arrive later,
        after a response with `hasMore` or a lost response. A client stores each returned record
        unless it holds a version that wins by the rule above, then stores the cursor.

        **Restored database.** A `cursor` greater than the account's revision is read as 0, and
        the response has `isCursorReset`. The push still applies. The client stores the returned
        cursor although it is lower, and marks all its records pending, because the server may
        have lost some of them.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: The push was committed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /sync/events:
    get:
      operationId: streamSyncEvents
      summary: Receive the account's newest cursor over a WebSocket
      description: |
        The client sends one `SyncEventsAuthentication` message within 10 seconds. The server
        sends a `SyncEvent` at once, and another after each push that wrote a record, the
        client's own included. The client syncs when the event's cursor differs from its own.
        Events are hints: they can be merged or lost.

        Close codes: 4401 (the first message has no valid token, or the session was revoked),
        1013 (the database is unavailable), 1001 (the instance is shutting down).
      security: []
      responses:
        '101':
          description: The connection was upgraded.
        '400': { $ref: '#/components/responses/BadRequest' }

  /me:
    delete:
      operationId: deleteAccount
      summary: Erase the account with its sessions, records and photos
      description: Photos become unreachable at once, and a job deletes their objects.
      responses:
        '204':
          description: The account was erased.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /me/export:
    get:
      operationId: exportAccount
      summary: Stream every record of the account
      description: A failure after the first byte aborts the connection.
      responses:
        '200':
          description: The account's data, without tombstones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /me/photos/{id}:
    get:
      operationId: getPhoto
      summary: Download one of the account's photos
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The photo as uploaded.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
            image/png:
              schema: { type: string, format: binary }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404':
          description: '`not_found`: the photo is unknown, purged or owned by another account.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '500': { $ref: '#/components/responses/InternalError' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /meal-estimate:
    post:
      operationId: estimateMeal
      summary: Estimate the foods in a photo
      description: |
        The photo is stored only when the estimate succeeds. Once it is 7 days old, it is purged
        unless a `mealLogs` record has its `photoId`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MealPhotoUpload' }
      responses:
        '200':
          description: The estimate. `items` is empty when the photo shows no food.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MealEstimate' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '415':
          description: '`unsupported_photo`: the content is neither JPEG nor PNG.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }
        '502':
          description: '`estimate_failed`: the vision server failed or returned invalid output.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '503':
          description: '`estimator_unavailable` (none is configured) or `service_unavailable`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  responses:
    BadRequest:
      description: '`invalid_request`, `invalid_email`, `invalid_password` or `invalid_code`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    Unauthorized:
      description: '`unauthorized`: the token is missing, invalid, expired or revoked.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    PayloadTooLarge:
      description: '`payload_too_large`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    RateLimited:
      description: '`rate_limited`'
      headers:
        Retry-After:
          description: Seconds until the limit resets.
          required: true
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    InternalError:
      description: '`internal_error`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    ServiceUnavailable:
      description: '`service_unavailable`: a backing service is down. The token is unaffected.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - invalid_password
        - email_taken
        - invalid_credentials
        - unauthorized
        - invalid_code
        - rate_limited
        - payload_too_large
        - unsupported_photo
        - not_found
        - estimator_unavailable
        - estimate_failed
        - service_unavailable
        - internal_error

    ErrorDetail:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }

    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    Email:
      type: string
      description: Letter case and surrounding spaces are ignored.
      maxLength: 254

    Password:
      type: string
      description: At least 8 Unicode code points and at most 72 bytes of UTF-8. Never trimmed.
      minLength: 8
      maxLength: 72

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }

    User:
      type: object
      required: [id, email]
      properties:
        id: { type: string, format: uuid }
        email: { $ref: '#/components/schemas/Email' }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string, description: A bearer token that is valid for 90 days. }
        user: { $ref: '#/components/schemas/User' }

    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }

    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, description: Six digits. Spaces are ignored. }
        password: { $ref: '#/components/schemas/Password' }

    Collection:
      type: string
      enum:
        - profile
        - plans
        - dayTargets
        - plannedMeals
        - mealLogs
        - waterLogs
        - fastLogs
        - sessionLogs
        - checkIns
        - healthSamples
        - reviews
        - reminders

    Cursor:
      type: integer
      format: int64
      minimum: 0
      description: A revision of the account. The first cursor is 0.

    Change:
      type: object
      description: One version of a record. In a push, a null optional field is read as absent.
      required: [collection, id, updatedAt, deviceId, isDeleted]
      properties:
        collection: { $ref: '#/components/schemas/Collection' }
        id: { type: string, minLength: 1, maxLength: 128, description: Printable ASCII. }
        updatedAt:
          type: integer
          format: int64
          minimum: 0
          maximum: 9007199254740991
          description: Milliseconds since the Unix epoch.
        deviceId: { type: string, minLength: 1, maxLength: 128, description: Printable ASCII. }
        isDeleted: { type: boolean }
        data:
          type: object
          additionalProperties: true
          description: |
            Opaque, at most 16 KiB of JSON. Required unless `isDeleted`; dropped from tombstones.
            Escapes such as `\u0000` and lone surrogates are returned unchanged.
          x-go-type: json.RawMessage
        date:
          type: string
          format: date
          description: The record's storage partition on the phone. Kept on tombstones.
          x-go-type: string
        photoId:
          type: string
          format: uuid
          description: The photo that a meal log retains. Dropped from tombstones.
          x-go-type: string

    RejectionCode:
      type: string
      description: |
        `record_limit_reached` applies to new records once the push could take the account past
        200,000 records, tombstones included. Existing records can still be changed.
      enum: [invalid_record, record_too_large, record_limit_reached]

    RejectedChange:
      type: object
      description: '`collection` and `id` are as pushed, or empty if they were not strings.'
      required: [collection, id, code, message]
      properties:
        collection: { type: string }
        id: { type: string }
        code: { $ref: '#/components/schemas/RejectionCode' }
        message: { type: string }

    SyncRequest:
      type: object
      required: [cursor, changes]
      properties:
        cursor: { $ref: '#/components/schemas/Cursor' }
        changes:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/Change' }
          # Each item is decoded separately, so that a malformed one is rejected alone.
          x-go-type: '[]json.RawMessage'

    SyncResponse:
      type: object
      required: [cursor, hasMore, isCursorReset, changes, rejectedChanges]
      properties:
        cursor: { $ref: '#/components/schemas/Cursor' }
        hasMore: { type: boolean }
        isCursorReset:
          type: boolean
          description: The request's cursor was ahead of the server. Push every record again.
        changes:
          type: array
          items: { $ref: '#/components/schemas/Change' }
        rejectedChanges:
          type: array
          items: { $ref: '#/components/schemas/RejectedChange' }

    SyncEventsAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }

    SyncEvent:
      type: object
      required: [cursor]
      properties:
        cursor: { $ref: '#/components/schemas/Cursor' }

    AccountExport:
      type: object
      required: [exportedAt, user, photoIds, records]
      properties:
        exportedAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
        photoIds:
          type: array
          items: { type: string, format: uuid }
        records:
          type: array
          items: { $ref: '#/components/schemas/Change' }

    MealPhotoUpload:
      type: object
      required: [photo]
      properties:
        photo:
          type: string
          format: binary
          description: JPEG or PNG by content, at most 8 MiB.

    EstimatedItem:
      type: object
      required: [name, grams, kcal, confidence]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        grams: { type: integer, minimum: 1, maximum: 3000 }
        kcal: { type: integer, minimum: 0, maximum: 5000 }
        confidence: { type: number, format: double, minimum: 0, maximum: 1 }

    MealEstimate:
      type: object
      required: [photoId, items]
      properties:
        photoId: { type: string, format: uuid }
        items:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/EstimatedItem' }
