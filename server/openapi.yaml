openapi: 3.0.3
info:
  title: Cabas API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: accountRetrieve
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: accountPartialUpdate
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: accountDestroy
      description: Delete a deliverer's account. The operator closes those of staff
        and agents.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/deletion-blockers:
    get:
      operationId: accountDeletionBlockersRetrieve
      description: What `DELETE /account` would refuse at this moment.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionBlockers'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/email:
    post:
      operationId: accountEmailCreate
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/export:
    get:
      operationId: accountExportRetrieve
      description: A copy of the user's personal data, as one JSON document.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/password:
    post:
      operationId: accountPasswordCreate
      description: Change the password, and revoke the sessions of all other devices.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/phone:
    post:
      operationId: accountPhoneCreate
      description: Send a code to the new phone. `POST /auth/verify-phone` completes
        the change.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/deliveries/{deliveryId}:
    get:
      operationId: agentDeliveriesRetrieve
      parameters:
      - in: path
        name: deliveryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentDelivery'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/deliveries/{deliveryId}/actions:
    post:
      operationId: agentDeliveriesActionsCreate
      description: Perform one of the delivery's `allowedActions`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the object of the
          first one.
      - in: path
        name: deliveryId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeliveryActionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentDelivery'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/lookup:
    get:
      operationId: agentLookupRetrieve
      description: The matching accounts, and the 20 latest matching deliveries.
      parameters:
      - in: query
        name: search
        schema:
          type: string
          minLength: 1
          maxLength: 254
        description: An order number, an e-mail address or a phone number.
        required: true
      tags:
      - agent
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LookupResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/threads:
    get:
      operationId: agentThreadsList
      description: 'The inbox: threads about a delivery that is under way first, then
        the newest.'
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: filter
        schema:
          enum:
          - open
          - mine
          - resolved
          type: string
          default: open
          minLength: 1
      tags:
      - agent
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAgentThreadList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: agentThreadsCreate
      description: Get or create a user's thread. It enters the inbox with its first
        message.
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewThreadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentThread'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/threads/{threadId}:
    get:
      operationId: agentThreadsRetrieve
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentThread'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/threads/{threadId}/assign:
    post:
      operationId: agentThreadsAssignCreate
      description: Assign the thread to the calling agent.
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentThread'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/threads/{threadId}/messages:
    get:
      operationId: agentThreadsMessagesList
      description: The thread's messages, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChatMessageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: agentThreadsMessagesCreate
      description: Reply. A thread without an assignee is assigned to the calling
        agent.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the object of the
          first one.
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatMessage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/threads/{threadId}/resolve:
    post:
      operationId: agentThreadsResolveCreate
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResolutionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentThread'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/threads/{threadId}/unassign:
    post:
      operationId: agentThreadsUnassignCreate
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentThread'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/users/{userId}:
    get:
      operationId: agentUsersRetrieve
      description: A deliverer or a member of a store's staff.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentUser'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/users/{userId}/adjustments:
    post:
      operationId: agentUsersAdjustmentsCreate
      description: Credit or debit the wallet of a deliverer, who sees `reason`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the object of the
          first one.
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdjustmentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentAction'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/users/{userId}/reinstate:
    post:
      operationId: agentUsersReinstateCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the object of the
          first one.
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionReasonRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentAction'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /agent/users/{userId}/suspend:
    post:
      operationId: agentUsersSuspendCreate
      description: Suspend a deliverer, who sees `reason`, and release their uncollected
        bookings.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the object of the
          first one.
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionReasonRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgentAction'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: authLoginCreate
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
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: authLogoutCreate
      description: Revoke this device's session.
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset:
    post:
      operationId: authPasswordResetCreate
      description: Send a code by SMS (deliverers) or a link by mail. Succeeds for
        any e-mail.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset/confirm:
    post:
      operationId: authPasswordResetConfirmCreate
      description: Set a deliverer's new password, revoke all sessions, and open a
        new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/resend-code:
    post:
      operationId: authResendCodeCreate
      description: Send a new sign-up code. Does nothing once the phone is verified.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResendCodeRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signup:
    post:
      operationId: authSignupCreate
      description: Create a deliverer in `pending_phone`, and send a verification
        code by SMS.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify-phone:
    post:
      operationId: authVerifyPhoneCreate
      description: Complete a sign-up or a phone change.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyPhoneRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /badges:
    get:
      operationId: badgesList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - badges
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBadgeList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /badges/celebrations:
    post:
      operationId: badgesCelebrationsCreate
      description: Record that the app has celebrated these badges, so that no device
        does it again.
      tags:
      - badges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BadgeCelebrationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /chat:
    get:
      operationId: chatList
      description: The user's messages with support, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - chat
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChatMessageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: chatCreate
      description: Send a text, a photo or both. Reopens a resolved thread.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the object of the
          first one.
      tags:
      - chat
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewUserMessageRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewUserMessageRequest'
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatMessage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /chat/photos/{messageId}:
    get:
      operationId: chatPhotosRetrieve
      description: The photo of a message, for the thread's user and for agents.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chat
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /chat/read:
    post:
      operationId: chatReadCreate
      description: Mark a message and the earlier ones as read. Agents share one read
        mark.
      tags:
      - chat
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarkRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /chat/thread:
    get:
      operationId: chatThreadRetrieve
      description: The unread count, and the delivery that the open thread concerns.
      parameters:
      - in: query
        name: deliveryId
        schema:
          type: string
          format: uuid
        description: Replaces the attached delivery in the result, if it is the user's.
      tags:
      - chat
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatThread'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dashboard:
    get:
      operationId: dashboardRetrieve
      tags:
      - dashboard
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deliveries:
    get:
      operationId: deliveriesList
      description: Bookable deliveries along `routeId`, or around `lat` and `lon`
        or `postalCode`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: postalCode
        schema:
          type: string
          minLength: 1
          maxLength: 20
      - in: query
        name: radius
        schema:
          type: number
          format: double
          maximum: 50
          minimum: 0.1
          default: 10.0
        description: In km.
      - in: query
        name: routeId
        schema:
          type: string
          format: uuid
      - in: query
        name: sort
        schema:
          enum:
          - closest
          - soonest
          - gain
          type: string
          default: closest
          minLength: 1
      - in: query
        name: windowFrom
        schema:
          type: string
          format: date-time
        description: Keep windows that end after this time.
      - in: query
        name: windowTo
        schema:
          type: string
          format: date-time
        description: Keep windows that start before this time.
      tags:
      - deliveries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeliveryOfferList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deliveries/{id}:
    get:
      operationId: deliveriesRetrieve
      description: One delivery, with its itinerary along `routeId` or from `lat`
        and `lon` or `postalCode`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: postalCode
        schema:
          type: string
          minLength: 1
          maxLength: 20
      - in: query
        name: routeId
        schema:
          type: string
          format: uuid
      tags:
      - deliveries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliveryDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deliveries/{id}/book:
    post:
      operationId: deliveriesBookCreate
      description: Book an open delivery. A repeat by the same deliverer succeeds.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deliveries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliveryWithRecipient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deliveries/{id}/cancel:
    post:
      operationId: deliveriesCancelCreate
      description: Give up a booking before pickup. It counts as late after `freeCancellationEndsAt`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deliveries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliveryWithRecipient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deliveries/{id}/collect:
    post:
      operationId: deliveriesCollectCreate
      description: Confirm the pickup of a ready order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deliveries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliveryWithRecipient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deliveries/{id}/handover:
    post:
      operationId: deliveriesHandoverCreate
      description: Complete the delivery with the recipient's code. The fifth wrong
        code locks the handover.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deliveries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HandoverRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliveryWithRecipient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deliveries/{id}/position:
    post:
      operationId: deliveriesPositionCreate
      description: Store the position behind the recipient's arrival estimate. 409
        unless collected.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deliveries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DelivererPositionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deliveries/{id}/problems:
    post:
      operationId: deliveriesProblemsCreate
      description: Report a problem, which opens the support chat.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deliveries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProblemRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliveryWithRecipient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deliveries/{id}/resend-code:
    post:
      operationId: deliveriesResendCodeCreate
      description: Send the recipient their code again, twice at most.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deliveries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeliveryWithRecipient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deliveries/mine:
    get:
      operationId: deliveriesMineList
      description: 'The deliverer''s own deliveries: the soonest first or, in the
        history, the latest first.'
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: tab
        schema:
          enum:
          - upcoming
          - in_progress
          - history
          type: string
          minLength: 1
        required: true
      tags:
      - deliveries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDelivererDeliveryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /faq:
    get:
      operationId: faqList
      description: The answers for the user's role. `search` ignores case and accents.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - faq
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFaqEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: notificationsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{id}/read:
    post:
      operationId: notificationsReadCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/device:
    put:
      operationId: notificationsDeviceUpdate
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushDeviceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read-all:
    post:
      operationId: notificationsReadAllCreate
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/settings:
    get:
      operationId: notificationsSettingsRetrieve
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: notificationsSettingsPartialUpdate
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPushSettingsRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/summary:
    get:
      operationId: notificationsSummaryRetrieve
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator:
    get:
      operationId: operatorRetrieve
      description: The company that runs the service, for the terms and the privacy
        policy.
      tags:
      - operator
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Operator'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /referrals:
    get:
      operationId: referralsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - referrals
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReferralList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /routes:
    get:
      operationId: routesList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - routes
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRouteList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: routesCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the object of the
          first one.
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteInputRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /routes/{routeId}:
    get:
      operationId: routesRetrieve
      parameters:
      - in: path
        name: routeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: routesUpdate
      parameters:
      - in: path
        name: routeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteInputRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: routesPartialUpdate
      parameters:
      - in: path
        name: routeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRouteInputRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: routesDestroy
      parameters:
      - in: path
        name: routeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - routes
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store:
    get:
      operationId: storeRetrieve
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoreProfile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/coverage:
    get:
      operationId: storeCoverageList
      description: How many drivers have a regular route that matches each window.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: postalCode
        schema:
          type: string
          minLength: 1
          maxLength: 20
        description: 'The drop-off. Default: the store itself.'
      - in: query
        name: town
        schema:
          type: string
          maxLength: 100
      - in: query
        name: windows
        schema:
          type: string
          minLength: 1
        description: 'Up to 16 comma-separated ISO 8601 intervals: start/end.'
        required: true
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCoverageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/deliveries:
    get:
      operationId: storeDeliveriesList
      description: In an unfinished segment, orders that need attention come first,
        then the soonest.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: day
        schema:
          type: string
          format: date
        description: The date on which the window starts, in the store's time zone.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Words of the order number or the recipient's name. Without `day`,
          covers the last 30 days.
      - in: query
        name: segment
        schema:
          enum:
          - to_prepare
          - under_way
          - done
          type: string
          minLength: 1
      - in: query
        name: status
        schema:
          enum:
          - open
          - booked
          - ready
          - collected
          - delivered
          - failed
          - cancelled
          - expired
          type: string
          minLength: 1
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: storeDeliveriesCreate
      description: Publish an order and send its recipient the handover code.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the object of the
          first one.
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderDetailsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/deliveries/{id}:
    get:
      operationId: storeDeliveriesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: storeDeliveriesUpdate
      description: Edit an open order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderDetailsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/deliveries/{id}/cancel:
    post:
      operationId: storeDeliveriesCancelCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/deliveries/{id}/pickup:
    post:
      operationId: storeDeliveriesPickupCreate
      description: Confirm a pickup without a scan.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/deliveries/{id}/rating:
    post:
      operationId: storeDeliveriesRatingCreate
      description: Rate the deliverer of a delivered order, once.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderRatingRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/deliveries/{id}/ready:
    post:
      operationId: storeDeliveriesReadyCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/deliveries/{id}/republish:
    post:
      operationId: storeDeliveriesRepublishCreate
      description: Publish a new order in place of one that expired, was cancelled
        or was returned.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the object of the
          first one.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderDetailsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/deliveries/{id}/return:
    post:
      operationId: storeDeliveriesReturnCreate
      description: Confirm that the goods of a failed delivery are back.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/deliveries/{id}/tip:
    post:
      operationId: storeDeliveriesTipCreate
      description: Raise the tip of an open order to `tipCents`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderTipRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/deliveries/counts:
    get:
      operationId: storeDeliveriesCountsRetrieve
      parameters:
      - in: query
        name: day
        schema:
          type: string
          format: date
        description: The date on which the window starts, in the store's time zone.
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderCounts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/deliveries/ready:
    post:
      operationId: storeDeliveriesBulkReady
      description: Mark several orders ready. One that is no longer booked is skipped.
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkReadyRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkReadyResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/imports:
    post:
      operationId: storeImportsCreate
      description: Publish every new order of the CSV file, or none. Repeating the
        call creates nothing.
      tags:
      - store
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportFileRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/imports/preview:
    post:
      operationId: storeImportsPreviewCreate
      description: What importing the CSV file would do. Creates nothing.
      tags:
      - store
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportFileRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/imports/template:
    get:
      operationId: storeImportsTemplateRetrieve
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/pickups:
    post:
      operationId: storePickupsCreate
      description: Confirm the pickup of the order whose QR code was scanned.
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PickupRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/statements/{month}:
    get:
      operationId: storeStatementsRetrieve
      description: The tips owed for the orders delivered in `month`, in Europe/Paris.
      parameters:
      - in: path
        name: month
        schema:
          type: string
          pattern: ^2[0-9]{3}-(?:0[1-9]|1[0-2])$
        required: true
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Statement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/statements/{month}/csv:
    get:
      operationId: storeStatementsCsvRetrieve
      parameters:
      - in: path
        name: month
        schema:
          type: string
          pattern: ^2[0-9]{3}-(?:0[1-9]|1[0-2])$
        required: true
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /store/statements/{month}/lines:
    get:
      operationId: storeStatementsLinesList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: month
        schema:
          type: string
          pattern: ^2[0-9]{3}-(?:0[1-9]|1[0-2])$
        required: true
      tags:
      - store
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStatementLineList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /towns:
    get:
      operationId: townsList
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: query
        schema:
          type: string
          minLength: 1
          maxLength: 100
        description: Start of a postal code or town name.
        required: true
      tags:
      - towns
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTownSuggestionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /towns/area:
    get:
      operationId: townsAreaList
      description: List the most populous towns of an area, largest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: east
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: north
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: south
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: west
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - towns
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMapTownList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /wallet:
    get:
      operationId: walletRetrieve
      tags:
      - wallet
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Wallet'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /wallet/bank-account:
    put:
      operationId: walletBankAccountUpdate
      description: Add the bank account, or replace it, which needs `password`.
      tags:
      - wallet
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveBankAccountRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankAccount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /wallet/transactions:
    get:
      operationId: walletTransactionsList
      description: Newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - wallet
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWalletTransactionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /wallet/transactions/{transactionId}:
    get:
      operationId: walletTransactionsRetrieve
      parameters:
      - in: path
        name: transactionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - wallet
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WalletTransaction'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /wallet/withdrawals:
    post:
      operationId: walletWithdrawalsCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the object of the
          first one.
      tags:
      - wallet
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WithdrawalRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WalletTransaction'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccountDeletionRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
        forfeitBalance:
          type: boolean
          default: false
      required:
      - password
    ActionReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    AdjustmentRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
        amountCents:
          type: integer
          maximum: 20000
          minimum: -20000
          description: Negative for a debit; never zero.
      required:
      - amountCents
      - reason
    AgentAction:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - suspend_user
          - reinstate_user
          - adjust_wallet
          type: string
        agentName:
          type: string
        reason:
          type: string
        amountCents:
          type: integer
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - agentName
      - amountCents
      - createdAt
      - id
      - reason
      - type
    AgentDelivery:
      type: object
      description: Omits the recipient's address, phone and handover code, which agents
        never see.
      properties:
        id:
          type: string
          format: uuid
        orderRef:
          type: string
        status:
          enum:
          - open
          - booked
          - ready
          - collected
          - delivered
          - failed
          - cancelled
          - expired
          type: string
        storeName:
          type: string
        timeZone:
          type: string
        postalCode:
          type: string
        town:
          type: string
        windowStart:
          type: string
          format: date-time
        windowEnd:
          type: string
          format: date-time
        tipCents:
          type: integer
        deliverer:
          allOf:
          - $ref: '#/components/schemas/Person'
          nullable: true
        storeAddress:
          type: string
        storeTown:
          type: string
        recipientName:
          type: string
        bags:
          type: integer
        weightClass:
          enum:
          - light
          - medium
          - heavy
          type: string
        requiresAgeCheck:
          type: boolean
        retailerNotes:
          type: string
        isHandoverLocked:
          type: boolean
        events:
          type: array
          items:
            $ref: '#/components/schemas/DeliveryEvent'
          readOnly: true
        allowedActions:
          type: array
          items:
            enum:
            - unlock
            - complete
            - fail
            - release
            - cancel
            type: string
          readOnly: true
      required:
      - allowedActions
      - bags
      - deliverer
      - events
      - id
      - isHandoverLocked
      - orderRef
      - postalCode
      - recipientName
      - requiresAgeCheck
      - retailerNotes
      - status
      - storeAddress
      - storeName
      - storeTown
      - timeZone
      - tipCents
      - town
      - weightClass
      - windowEnd
      - windowStart
    AgentDeliverySummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orderRef:
          type: string
        status:
          enum:
          - open
          - booked
          - ready
          - collected
          - delivered
          - failed
          - cancelled
          - expired
          type: string
        storeName:
          type: string
        timeZone:
          type: string
        postalCode:
          type: string
        town:
          type: string
        windowStart:
          type: string
          format: date-time
        windowEnd:
          type: string
          format: date-time
        tipCents:
          type: integer
        deliverer:
          allOf:
          - $ref: '#/components/schemas/Person'
          nullable: true
      required:
      - deliverer
      - id
      - orderRef
      - postalCode
      - status
      - storeName
      - timeZone
      - tipCents
      - town
      - windowEnd
      - windowStart
    AgentThread:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - open
          - resolved
          type: string
        isUrgent:
          type: boolean
          description: Open, and about a delivery that is under way.
        unreadCount:
          type: integer
        user:
          $ref: '#/components/schemas/AgentUserSummary'
        assignee:
          allOf:
          - $ref: '#/components/schemas/Person'
          nullable: true
        delivery:
          allOf:
          - $ref: '#/components/schemas/ThreadDelivery'
          nullable: true
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/ChatMessage'
          nullable: true
      required:
      - assignee
      - delivery
      - id
      - isUrgent
      - lastMessage
      - status
      - unreadCount
      - user
    AgentTransaction:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - tip
          - referral_bonus
          - withdrawal
          - adjustment
          type: string
        status:
          enum:
          - pending
          - available
          - paid
          - failed
          type: string
        amountCents:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - amountCents
      - createdAt
      - id
      - status
      - type
    AgentUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
        role:
          enum:
          - deliverer
          - retailer_staff
          - agent
          - operator
          type: string
        status:
          enum:
          - pending_phone
          - active
          - suspended
          - deleted
          type: string
        email:
          type: string
        phone:
          type: string
        storeName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
        suspensionReason:
          type: string
        balanceCents:
          type: integer
          readOnly: true
        averageRating:
          type: number
          format: double
          nullable: true
          readOnly: true
        lateCancellationCount:
          type: integer
        recentDeliveries:
          type: array
          items:
            $ref: '#/components/schemas/AgentDeliverySummary'
          readOnly: true
        recentTransactions:
          type: array
          items:
            $ref: '#/components/schemas/AgentTransaction'
          readOnly: true
        recentActions:
          type: array
          items:
            $ref: '#/components/schemas/AgentAction'
          readOnly: true
      required:
      - averageRating
      - balanceCents
      - createdAt
      - email
      - firstName
      - id
      - lateCancellationCount
      - phone
      - recentActions
      - recentDeliveries
      - recentTransactions
      - role
      - status
      - storeName
      - suspensionReason
    AgentUserSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
        role:
          enum:
          - deliverer
          - retailer_staff
          - agent
          - operator
          type: string
        status:
          enum:
          - pending_phone
          - active
          - suspended
          - deleted
          type: string
        email:
          type: string
        phone:
          type: string
        storeName:
          type: string
          nullable: true
      required:
      - email
      - firstName
      - id
      - phone
      - role
      - status
      - storeName
    Badge:
      type: object
      properties:
        code:
          enum:
          - first_delivery
          - first_route
          - first_referral
          - ten_on_route
          - 50_deliveries
          type: string
        target:
          type: integer
        progress:
          type: integer
          description: From 0 to `target`.
        earnedAt:
          type: string
          format: date-time
          nullable: true
        celebratedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - celebratedAt
      - code
      - earnedAt
      - progress
      - target
    BadgeCelebrationRequest:
      type: object
      properties:
        codes:
          type: array
          items:
            enum:
            - first_delivery
            - first_route
            - first_referral
            - ten_on_route
            - 50_deliveries
            type: string
          maxItems: 5
      required:
      - codes
    BankAccount:
      type: object
      properties:
        maskedIban:
          type: string
        holderName:
          type: string
        verifiedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - holderName
      - maskedIban
      - verifiedAt
    BlockingDelivery:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orderRef:
          type: string
          maxLength: 40
        storeName:
          type: string
      required:
      - id
      - orderRef
      - storeName
    BookRequest:
      type: object
      properties:
        routeId:
          type: string
          format: uuid
          nullable: true
    Booking:
      type: object
      properties:
        orderRef:
          type: string
        onRouteId:
          type: string
          format: uuid
          nullable: true
        storeClosedReportedAt:
          type: string
          format: date-time
          nullable: true
          description: If set, a cancellation does not count as late.
        collectedAt:
          type: string
          format: date-time
          nullable: true
        endedAt:
          type: string
          format: date-time
          nullable: true
        returnedAt:
          type: string
          format: date-time
          nullable: true
        attemptsLeft:
          type: integer
        resendsLeft:
          type: integer
      required:
      - attemptsLeft
      - collectedAt
      - endedAt
      - onRouteId
      - orderRef
      - resendsLeft
      - returnedAt
      - storeClosedReportedAt
    BulkReadyRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
      required:
      - ids
    BulkReadyResult:
      type: object
      properties:
        readyCount:
          type: integer
        skippedCount:
          type: integer
      required:
      - readyCount
      - skippedCount
    ChatMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          description: The Idempotency-Key that it was sent with.
        kind:
          enum:
          - user
          - agent
          - report
          - resolution
          type: string
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        text:
          type: string
          readOnly: true
        photoUrl:
          type: string
          nullable: true
          readOnly: true
          description: Needs the Authorization header.
        reason:
          enum:
          - recipient_absent
          - damaged_goods
          - store_closed
          - handover_locked
          - delivery_overdue
          - null
          type: string
          nullable: true
          readOnly: true
        orderRef:
          type: string
          nullable: true
        sentAt:
          type: string
          format: date-time
      required:
      - authorId
      - authorName
      - clientId
      - id
      - kind
      - orderRef
      - photoUrl
      - reason
      - sentAt
      - text
    ChatThread:
      type: object
      properties:
        unreadCount:
          type: integer
        delivery:
          allOf:
          - $ref: '#/components/schemas/ThreadDelivery'
          nullable: true
      required:
      - delivery
      - unreadCount
    Coverage:
      type: object
      properties:
        windowStart:
          type: string
          format: date-time
        windowEnd:
          type: string
          format: date-time
        driverCount:
          type: integer
          nullable: true
          description: Null means fewer than 3.
      required:
      - driverCount
      - windowEnd
      - windowStart
    Dashboard:
      type: object
      properties:
        joinedOn:
          type: string
          format: date
        deliveryCount:
          type: integer
        totalEarnedCents:
          type: integer
          description: Tips and referral bonuses.
        averageRating:
          type: number
          format: double
          nullable: true
        routeSharePercent:
          type: integer
        lateCancellationCount:
          type: integer
        monthlyEarnings:
          type: array
          items:
            $ref: '#/components/schemas/MonthlyEarnings'
          description: The last six months, ending with the current one.
      required:
      - averageRating
      - deliveryCount
      - joinedOn
      - lateCancellationCount
      - monthlyEarnings
      - routeSharePercent
      - totalEarnedCents
    DeletionBlockers:
      type: object
      properties:
        activeDeliveries:
          type: array
          items:
            $ref: '#/components/schemas/BlockingDelivery'
        balanceCents:
          type: integer
      required:
      - activeDeliveries
      - balanceCents
    DelivererDelivery:
      type: object
      description: Holds no recipient details, so the app can store it.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - open
          - booked
          - ready
          - collected
          - delivered
          - failed
          - cancelled
          - expired
          type: string
          readOnly: true
          description: Another deliverer's delivery reads `booked` unless it is cancelled
            or expired.
        store:
          $ref: '#/components/schemas/PickupStore'
        postalCode:
          type: string
        town:
          type: string
        windowStart:
          type: string
          format: date-time
        windowEnd:
          type: string
          format: date-time
        bags:
          type: integer
        weightClass:
          enum:
          - light
          - medium
          - heavy
          type: string
        tipCents:
          type: integer
        requiresAgeCheck:
          type: boolean
        approximatePosition:
          $ref: '#/components/schemas/DeliveryPoint'
        retailerNotes:
          type: string
        bookingClosesAt:
          type: string
          format: date-time
        freeCancellationEndsAt:
          type: string
          format: date-time
        booking:
          allOf:
          - $ref: '#/components/schemas/Booking'
          nullable: true
          readOnly: true
          description: Only for the booked deliverer.
        pickupToken:
          type: string
          nullable: true
          readOnly: true
          description: Only for the booked deliverer, until pickup.
      required:
      - approximatePosition
      - bags
      - booking
      - bookingClosesAt
      - freeCancellationEndsAt
      - id
      - pickupToken
      - postalCode
      - requiresAgeCheck
      - retailerNotes
      - status
      - store
      - tipCents
      - town
      - weightClass
      - windowEnd
      - windowStart
    DelivererPositionRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lon
    DeliveryActionRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
        action:
          enum:
          - unlock
          - complete
          - fail
          - release
          - cancel
          type: string
      required:
      - action
      - reason
    DeliveryDetail:
      type: object
      description: Holds no recipient details, so the app can store it.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - open
          - booked
          - ready
          - collected
          - delivered
          - failed
          - cancelled
          - expired
          type: string
          readOnly: true
          description: Another deliverer's delivery reads `booked` unless it is cancelled
            or expired.
        store:
          $ref: '#/components/schemas/PickupStore'
        postalCode:
          type: string
        town:
          type: string
        windowStart:
          type: string
          format: date-time
        windowEnd:
          type: string
          format: date-time
        bags:
          type: integer
        weightClass:
          enum:
          - light
          - medium
          - heavy
          type: string
        tipCents:
          type: integer
        requiresAgeCheck:
          type: boolean
        approximatePosition:
          $ref: '#/components/schemas/DeliveryPoint'
        retailerNotes:
          type: string
        bookingClosesAt:
          type: string
          format: date-time
        freeCancellationEndsAt:
          type: string
          format: date-time
        booking:
          allOf:
          - $ref: '#/components/schemas/Booking'
          nullable: true
          readOnly: true
          description: Only for the booked deliverer.
        pickupToken:
          type: string
          nullable: true
          readOnly: true
          description: Only for the booked deliverer, until pickup.
        recipient:
          allOf:
          - $ref: '#/components/schemas/Recipient'
          nullable: true
          readOnly: true
          description: Only for the booked deliverer, from pickup until 24 hours after
            delivery.
        itinerary:
          allOf:
          - $ref: '#/components/schemas/Itinerary'
          readOnly: true
      required:
      - approximatePosition
      - bags
      - booking
      - bookingClosesAt
      - freeCancellationEndsAt
      - id
      - itinerary
      - pickupToken
      - postalCode
      - recipient
      - requiresAgeCheck
      - retailerNotes
      - status
      - store
      - tipCents
      - town
      - weightClass
      - windowEnd
      - windowStart
    DeliveryEvent:
      type: object
      description: An entry of a delivery's timeline. The actor's fields are null
        for a timed event.
      properties:
        type:
          enum:
          - published
          - edited
          - tip_raised
          - booked
          - released
          - ready
          - collected
          - problem_reported
          - handover_locked
          - handover_unlocked
          - delivered
          - failed
          - returned
          - cancelled
          - expired
          - republished
          type: string
        actorRole:
          enum:
          - deliverer
          - retailer_staff
          - agent
          - operator
          - null
          type: string
          nullable: true
        actorName:
          type: string
          nullable: true
        reason:
          type: string
          maxLength: 500
        createdAt:
          type: string
          format: date-time
      required:
      - actorName
      - actorRole
      - createdAt
      - reason
      - type
    DeliveryOffer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - open
          - booked
          - ready
          - collected
          - delivered
          - failed
          - cancelled
          - expired
          type: string
        store:
          $ref: '#/components/schemas/StoreSummary'
        postalCode:
          type: string
        town:
          type: string
        windowStart:
          type: string
          format: date-time
        windowEnd:
          type: string
          format: date-time
        bags:
          type: integer
        weightClass:
          enum:
          - light
          - medium
          - heavy
          type: string
        tipCents:
          type: integer
        requiresAgeCheck:
          type: boolean
        offer:
          $ref: '#/components/schemas/Offer'
      required:
      - bags
      - id
      - offer
      - postalCode
      - requiresAgeCheck
      - status
      - store
      - tipCents
      - town
      - weightClass
      - windowEnd
      - windowStart
    DeliveryPoint:
      type: object
      properties:
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
      required:
      - lat
      - lon
    DeliveryWithRecipient:
      type: object
      description: Holds no recipient details, so the app can store it.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - open
          - booked
          - ready
          - collected
          - delivered
          - failed
          - cancelled
          - expired
          type: string
          readOnly: true
          description: Another deliverer's delivery reads `booked` unless it is cancelled
            or expired.
        store:
          $ref: '#/components/schemas/PickupStore'
        postalCode:
          type: string
        town:
          type: string
        windowStart:
          type: string
          format: date-time
        windowEnd:
          type: string
          format: date-time
        bags:
          type: integer
        weightClass:
          enum:
          - light
          - medium
          - heavy
          type: string
        tipCents:
          type: integer
        requiresAgeCheck:
          type: boolean
        approximatePosition:
          $ref: '#/components/schemas/DeliveryPoint'
        retailerNotes:
          type: string
        bookingClosesAt:
          type: string
          format: date-time
        freeCancellationEndsAt:
          type: string
          format: date-time
        booking:
          allOf:
          - $ref: '#/components/schemas/Booking'
          nullable: true
          readOnly: true
          description: Only for the booked deliverer.
        pickupToken:
          type: string
          nullable: true
          readOnly: true
          description: Only for the booked deliverer, until pickup.
        recipient:
          allOf:
          - $ref: '#/components/schemas/Recipient'
          nullable: true
          readOnly: true
          description: Only for the booked deliverer, from pickup until 24 hours after
            delivery.
      required:
      - approximatePosition
      - bags
      - booking
      - bookingClosesAt
      - freeCancellationEndsAt
      - id
      - pickupToken
      - postalCode
      - recipient
      - requiresAgeCheck
      - retailerNotes
      - status
      - store
      - tipCents
      - town
      - weightClass
      - windowEnd
      - windowStart
    EmailChangeRequest:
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
    Error:
      type: object
      required:
      - code
      - message
      properties:
        code:
          type: string
        message:
          type: string
          description: Text for the user, per Accept-Language.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
    FaqEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        question:
          type: string
        answer:
          type: string
        order:
          type: integer
      required:
      - answer
      - id
      - order
      - question
    HandoverRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}$
      required:
      - code
    ImportError:
      type: object
      properties:
        row:
          type: integer
          description: As a spreadsheet numbers it.
        column:
          type: string
          description: The file's own header; empty for a whole row.
        value:
          type: string
        message:
          type: string
      required:
      - column
      - message
      - row
      - value
    ImportFileRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    ImportOrder:
      type: object
      properties:
        orderRef:
          type: string
        recipientName:
          type: string
        postalCode:
          type: string
        town:
          type: string
        windowStart:
          type: string
          format: date-time
        windowEnd:
          type: string
          format: date-time
        bags:
          type: integer
        tipCents:
          type: integer
      required:
      - bags
      - orderRef
      - postalCode
      - recipientName
      - tipCents
      - town
      - windowEnd
      - windowStart
    ImportPreview:
      type: object
      properties:
        timeZone:
          type: string
        orders:
          type: array
          items:
            $ref: '#/components/schemas/ImportOrder'
        skippedOrderRefs:
          type: array
          items:
            type: string
        ignoredColumns:
          type: array
          items:
            type: string
        errorCount:
          type: integer
        rowErrors:
          type: array
          items:
            $ref: '#/components/schemas/ImportError'
          description: The first 100.
      required:
      - errorCount
      - ignoredColumns
      - orders
      - rowErrors
      - skippedOrderRefs
      - timeZone
    ImportResult:
      type: object
      properties:
        createdCount:
          type: integer
        skippedCount:
          type: integer
      required:
      - createdCount
      - skippedCount
    Itinerary:
      type: object
      properties:
        offer:
          $ref: '#/components/schemas/Offer'
        start:
          allOf:
          - $ref: '#/components/schemas/DeliveryPoint'
          nullable: true
          description: The route's start or the search position.
        end:
          allOf:
          - $ref: '#/components/schemas/DeliveryPoint'
          nullable: true
          description: The route's end.
        routeName:
          type: string
          nullable: true
      required:
      - end
      - offer
      - routeName
      - start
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
    LookupResult:
      type: object
      properties:
        users:
          type: array
          items:
            $ref: '#/components/schemas/AgentUserSummary'
        deliveries:
          type: array
          items:
            $ref: '#/components/schemas/AgentDeliverySummary'
      required:
      - deliveries
      - users
    MapTown:
      type: object
      properties:
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        population:
          type: integer
      required:
      - lat
      - lon
      - name
      - population
    MonthlyEarnings:
      type: object
      properties:
        month:
          type: string
          format: date
          description: The first day of the month.
        earnedCents:
          type: integer
      required:
      - earnedCents
      - month
    NewMessageRequest:
      type: object
      properties:
        text:
          type: string
          default: ''
          maxLength: 2000
        photo:
          type: string
          format: binary
          nullable: true
          description: JPEG, PNG or WebP.
    NewThreadRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    NewUserMessageRequest:
      type: object
      properties:
        text:
          type: string
          default: ''
          maxLength: 2000
        photo:
          type: string
          format: binary
          nullable: true
          description: JPEG, PNG or WebP.
        deliveryId:
          type: string
          format: uuid
          description: A delivery to attach to the thread. Ignored unless it is the
            user's.
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - route_alert
          - order_ready
          - pickup_reminder
          - pickup_confirmed
          - booking_cancelled
          - booking_expired
          - booking_released
          - delivery_failed
          - handover_unlocked
          - tip_received
          - referral_bonus
          - wallet_adjusted
          - withdrawal_paid
          - withdrawal_failed
          - bank_account_changed
          - account_suspended
          - account_reinstated
          - badge_earned
          - support_reply
          - support_request
          - order_booked
          - order_released
          - order_collected
          - order_delivered
          - order_failed
          - order_expired
          - order_cancelled
          - order_unbooked
          type: string
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        subjectId:
          type: string
          format: uuid
          nullable: true
        routeId:
          type: string
          nullable: true
          readOnly: true
        readAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - createdAt
      - id
      - kind
      - readAt
      - routeId
      - subjectId
      - title
    Offer:
      type: object
      properties:
        storeDistanceKm:
          type: number
          format: double
          description: Straight line from the search position or the route's start.
        extraKm:
          type: number
          format: double
          description: The detour from the route or, without a route, the whole trip.
        extraMinutes:
          type: integer
        netGainCents:
          type: integer
          description: The tip minus the fuel for extraKm.
      required:
      - extraKm
      - extraMinutes
      - netGainCents
      - storeDistanceKm
    Operator:
      type: object
      properties:
        name:
          type: string
        address:
          type: string
        email:
          type: string
          format: email
      required:
      - address
      - email
      - name
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orderRef:
          type: string
          maxLength: 40
        status:
          enum:
          - open
          - booked
          - ready
          - collected
          - delivered
          - failed
          - cancelled
          - expired
          type: string
        attention:
          enum:
          - no_deliverer
          - not_ready
          - overdue
          - awaiting_return
          - null
          type: string
          nullable: true
        recipientName:
          type: string
          maxLength: 100
        postalCode:
          type: string
          maxLength: 5
        town:
          type: string
          maxLength: 100
        windowStart:
          type: string
          format: date-time
        windowEnd:
          type: string
          format: date-time
        timeZone:
          type: string
        bags:
          type: integer
          maximum: 32767
          minimum: 0
        tipCents:
          type: integer
          maximum: 2147483647
          minimum: 0
        deliverer:
          allOf:
          - $ref: '#/components/schemas/OrderDeliverer'
          nullable: true
        givenStars:
          type: integer
          nullable: true
          description: The store's own rating.
        canRepublish:
          type: boolean
          readOnly: true
        recipientPhone:
          type: string
          maxLength: 16
        address:
          type: string
          maxLength: 200
        pin:
          allOf:
          - $ref: '#/components/schemas/OrderPin'
          nullable: true
          readOnly: true
        weightClass:
          enum:
          - light
          - medium
          - heavy
          type: string
        retailerNotes:
          type: string
          maxLength: 500
        accessNotes:
          type: string
          maxLength: 500
        requiresAgeCheck:
          type: boolean
        canCancel:
          type: boolean
          readOnly: true
        events:
          type: array
          items:
            $ref: '#/components/schemas/DeliveryEvent'
          readOnly: true
      required:
      - accessNotes
      - address
      - attention
      - bags
      - canCancel
      - canRepublish
      - deliverer
      - events
      - givenStars
      - id
      - orderRef
      - pin
      - postalCode
      - recipientName
      - recipientPhone
      - requiresAgeCheck
      - retailerNotes
      - status
      - timeZone
      - tipCents
      - town
      - weightClass
      - windowEnd
      - windowStart
    OrderCounts:
      type: object
      properties:
        toPrepare:
          type: integer
        underWay:
          type: integer
      required:
      - toPrepare
      - underWay
    OrderDeliverer:
      type: object
      properties:
        firstName:
          type: string
        vehicleDescription:
          type: string
        averageRating:
          type: number
          format: double
          nullable: true
          readOnly: true
      required:
      - averageRating
      - firstName
      - vehicleDescription
    OrderDetailsRequest:
      type: object
      description: An order as a store enters it. A time without an offset is read
        in the store's time zone.
      properties:
        orderRef:
          type: string
          minLength: 1
          maxLength: 40
        recipientName:
          type: string
          minLength: 1
          maxLength: 100
        recipientPhone:
          type: string
          minLength: 1
          maxLength: 40
        address:
          type: string
          minLength: 1
          maxLength: 200
        postalCode:
          type: string
          minLength: 1
          maxLength: 10
        town:
          type: string
          nullable: true
          default: ''
          maxLength: 100
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        windowStart:
          type: string
          format: date-time
        windowEnd:
          type: string
          format: date-time
        bags:
          type: integer
          maximum: 10
          minimum: 1
        weightClass:
          enum:
          - light
          - medium
          - heavy
          type: string
        tipCents:
          type: integer
          maximum: 5000
          minimum: 100
        retailerNotes:
          type: string
          nullable: true
          default: ''
          maxLength: 500
        accessNotes:
          type: string
          nullable: true
          default: ''
          maxLength: 500
        requiresAgeCheck:
          type: boolean
          default: false
      required:
      - address
      - bags
      - orderRef
      - postalCode
      - recipientName
      - recipientPhone
      - tipCents
      - weightClass
      - windowEnd
      - windowStart
    OrderPin:
      type: object
      properties:
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
      required:
      - lat
      - lon
    OrderRatingRequest:
      type: object
      properties:
        stars:
          type: integer
          maximum: 5
          minimum: 1
        comment:
          type: string
          default: ''
          maxLength: 500
      required:
      - stars
    OrderSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orderRef:
          type: string
          maxLength: 40
        status:
          enum:
          - open
          - booked
          - ready
          - collected
          - delivered
          - failed
          - cancelled
          - expired
          type: string
        attention:
          enum:
          - no_deliverer
          - not_ready
          - overdue
          - awaiting_return
          - null
          type: string
          nullable: true
        recipientName:
          type: string
          maxLength: 100
        postalCode:
          type: string
          maxLength: 5
        town:
          type: string
          maxLength: 100
        windowStart:
          type: string
          format: date-time
        windowEnd:
          type: string
          format: date-time
        timeZone:
          type: string
        bags:
          type: integer
          maximum: 32767
          minimum: 0
        tipCents:
          type: integer
          maximum: 2147483647
          minimum: 0
        deliverer:
          allOf:
          - $ref: '#/components/schemas/OrderDeliverer'
          nullable: true
        givenStars:
          type: integer
          nullable: true
          description: The store's own rating.
        canRepublish:
          type: boolean
          readOnly: true
      required:
      - attention
      - bags
      - canRepublish
      - deliverer
      - givenStars
      - id
      - orderRef
      - postalCode
      - recipientName
      - status
      - timeZone
      - tipCents
      - town
      - windowEnd
      - windowStart
    OrderTipRequest:
      type: object
      properties:
        tipCents:
          type: integer
          maximum: 5000
          minimum: 100
      required:
      - tipCents
    PaginatedAgentThreadList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AgentThread'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedBadgeList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Badge'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedChatMessageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCoverageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Coverage'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedDelivererDeliveryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DelivererDelivery'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedDeliveryOfferList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeliveryOffer'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedFaqEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FaqEntry'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedMapTownList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MapTown'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedOrderSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrderSummary'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedReferralList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Referral'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedRouteList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Route'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedStatementLineList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StatementLine'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTownSuggestionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TownSuggestion'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedWalletTransactionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WalletTransaction'
        next:
          type: string
          format: uri
          nullable: true
    PasswordChangeRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - newPassword
      - password
    PasswordResetConfirmationRequest:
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
          maxLength: 6
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - newPassword
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedProfileRequest:
      type: object
      properties:
        firstName:
          type: string
          minLength: 1
          maxLength: 50
        vehicleDescription:
          type: string
          maxLength: 60
        fuelCostCentsPerKm:
          type: integer
          maximum: 100
          minimum: 1
        language:
          enum:
          - en
          - fr
          type: string
    PatchedPushSettingsRequest:
      type: object
      properties:
        deliveries:
          type: boolean
        routes:
          type: boolean
        wallet:
          type: boolean
        rewards:
          type: boolean
        support:
          type: boolean
    PatchedRouteInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        start:
          $ref: '#/components/schemas/RouteEndpointInputRequest'
        end:
          $ref: '#/components/schemas/RouteEndpointInputRequest'
        days:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: Monday is 0.
          maxItems: 7
        departTime:
          type: string
          format: time
          description: HH:mm in Europe/Paris.
        alertsEnabled:
          type: boolean
    Payout:
      type: object
      properties:
        maskedIban:
          type: string
        sentAt:
          type: string
          format: date-time
          nullable: true
        settledAt:
          type: string
          format: date-time
          nullable: true
      required:
      - maskedIban
      - sentAt
      - settledAt
    Person:
      type: object
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
      required:
      - firstName
      - id
    PhoneChangeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
      - phone
    PickupRequest:
      type: object
      properties:
        pickupToken:
          type: string
          minLength: 1
          description: The content of the deliverer's QR code.
      required:
      - pickupToken
    PickupStore:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        category:
          enum:
          - supermarket
          - specialist
          - independent
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        timeZone:
          type: string
        address:
          type: string
        postalCode:
          type: string
        town:
          type: string
      required:
      - address
      - category
      - id
      - lat
      - lon
      - name
      - postalCode
      - timeZone
      - town
    ProblemRequest:
      type: object
      properties:
        problemType:
          enum:
          - recipient_absent
          - damaged_goods
          - store_closed
          type: string
      required:
      - problemType
    PushDeviceRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          enum:
          - ios
          - android
          type: string
      required:
      - platform
      - token
    PushSettings:
      type: object
      properties:
        deliveries:
          type: boolean
        routes:
          type: boolean
        wallet:
          type: boolean
        rewards:
          type: boolean
        support:
          type: boolean
      required:
      - deliveries
      - rewards
      - routes
      - support
      - wallet
    ReadMarkRequest:
      type: object
      properties:
        messageId:
          type: string
          format: uuid
          description: The latest message that was displayed.
      required:
      - messageId
    Recipient:
      type: object
      properties:
        firstName:
          type: string
        phone:
          type: string
        address:
          type: string
        postalCode:
          type: string
        town:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lon:
          type: number
          format: double
          nullable: true
        hasPin:
          type: boolean
          description: If false, lat and lon are the town's centre.
        accessNotes:
          type: string
      required:
      - accessNotes
      - address
      - firstName
      - hasPin
      - lat
      - lon
      - phone
      - postalCode
      - town
    Referral:
      type: object
      properties:
        id:
          type: string
          format: uuid
        firstName:
          type: string
          description: Empty once the account is deleted.
        status:
          enum:
          - pending
          - rewarded
          - not_eligible
          - account_deleted
          type: string
        joinedAt:
          type: string
          format: date-time
        rewardedAt:
          type: string
          format: date-time
          nullable: true
        bonusCents:
          type: integer
          nullable: true
      required:
      - bonusCents
      - firstName
      - id
      - joinedAt
      - rewardedAt
      - status
    ResendCodeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          description: Replaces the phone given at sign-up.
          maxLength: 40
    ResolutionRequest:
      type: object
      properties:
        lastMessageId:
          type: string
          format: uuid
          description: Refuses with `thread_changed` if a later message exists.
    Route:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        start:
          allOf:
          - $ref: '#/components/schemas/RouteEndpoint'
          readOnly: true
        end:
          allOf:
          - $ref: '#/components/schemas/RouteEndpoint'
          readOnly: true
        polyline:
          type: string
          readOnly: true
          description: Encoded polyline, 5 decimals.
        days:
          type: array
          items:
            type: integer
        departTime:
          type: string
          readOnly: true
          description: HH:mm in Europe/Paris.
        alertsEnabled:
          type: boolean
      required:
      - alertsEnabled
      - days
      - departTime
      - end
      - id
      - name
      - polyline
      - start
    RouteEndpoint:
      type: object
      properties:
        address:
          type: string
        postalCode:
          type: string
        town:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        hasPin:
          type: boolean
          description: False when lat and lon are the town's centre.
      required:
      - address
      - hasPin
      - lat
      - lon
      - postalCode
      - town
    RouteEndpointInputRequest:
      type: object
      properties:
        postalCode:
          type: string
          minLength: 1
          maxLength: 12
        town:
          type: string
          nullable: true
          default: ''
          maxLength: 100
        address:
          type: string
          nullable: true
          default: ''
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
      required:
      - postalCode
    RouteInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        start:
          $ref: '#/components/schemas/RouteEndpointInputRequest'
        end:
          $ref: '#/components/schemas/RouteEndpointInputRequest'
        days:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: Monday is 0.
          maxItems: 7
        departTime:
          type: string
          format: time
          description: HH:mm in Europe/Paris.
        alertsEnabled:
          type: boolean
      required:
      - days
      - departTime
      - end
      - name
      - start
    SaveBankAccountRequest:
      type: object
      properties:
        iban:
          type: string
          minLength: 1
          maxLength: 80
        holderName:
          type: string
          minLength: 1
          maxLength: 70
        password:
          type: string
          maxLength: 128
      required:
      - holderName
      - iban
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignUpRequest:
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
        firstName:
          type: string
          minLength: 1
          maxLength: 50
        birthDate:
          type: string
          format: date
        phone:
          type: string
          minLength: 1
          maxLength: 40
        hasCar:
          type: boolean
        referralCode:
          type: string
          nullable: true
          maxLength: 40
      required:
      - birthDate
      - email
      - firstName
      - hasCar
      - password
      - phone
    Statement:
      type: object
      properties:
        deliveryCount:
          type: integer
        totalCents:
          type: integer
      required:
      - deliveryCount
      - totalCents
    StatementLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orderRef:
          type: string
          maxLength: 40
        deliveredAt:
          type: string
          format: date-time
        town:
          type: string
          maxLength: 100
        tipCents:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - deliveredAt
      - id
      - orderRef
      - tipCents
      - town
    StoreProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        category:
          enum:
          - supermarket
          - specialist
          - independent
          type: string
        address:
          type: string
          maxLength: 200
        postalCode:
          type: string
          maxLength: 5
        town:
          type: string
          maxLength: 100
        timeZone:
          type: string
          maxLength: 40
      required:
      - address
      - category
      - id
      - name
      - postalCode
      - timeZone
      - town
    StoreSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        category:
          enum:
          - supermarket
          - specialist
          - independent
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        timeZone:
          type: string
      required:
      - category
      - id
      - lat
      - lon
      - name
      - timeZone
    ThreadDelivery:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orderRef:
          type: string
        storeName:
          type: string
        status:
          enum:
          - open
          - booked
          - ready
          - collected
          - delivered
          - failed
          - cancelled
          - expired
          type: string
          readOnly: true
      required:
      - id
      - orderRef
      - status
      - storeName
    TownSuggestion:
      type: object
      properties:
        postalCode:
          type: string
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        needsPin:
          type: boolean
          description: The centre is too coarse to stand for an address.
      required:
      - lat
      - lon
      - name
      - needsPin
      - postalCode
    UnreadSummary:
      type: object
      properties:
        notificationCount:
          type: integer
        chatMessageCount:
          type: integer
      required:
      - chatMessageCount
      - notificationCount
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          enum:
          - deliverer
          - retailer_staff
          - agent
          type: string
        status:
          enum:
          - pending_phone
          - active
          - suspended
          - deleted
          type: string
        suspensionReason:
          type: string
          maxLength: 500
        email:
          type: string
          format: email
          maxLength: 254
        phone:
          type: string
          default: ''
          maxLength: 16
        firstName:
          type: string
          maxLength: 50
        birthDate:
          type: string
          format: date
          nullable: true
        hasCar:
          type: boolean
        vehicleDescription:
          type: string
          maxLength: 60
        fuelCostCentsPerKm:
          type: integer
          maximum: 32767
          minimum: 0
        language:
          enum:
          - en
          - fr
          type: string
        referralCode:
          type: string
          maxLength: 8
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - birthDate
      - createdAt
      - email
      - firstName
      - fuelCostCentsPerKm
      - hasCar
      - id
      - language
      - phone
      - referralCode
      - role
      - status
      - suspensionReason
      - vehicleDescription
    VerifyPhoneRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 6
      required:
      - code
    Wallet:
      type: object
      properties:
        balanceCents:
          type: integer
        pendingTipsCents:
          type: integer
        pendingTipCount:
          type: integer
        bankAccount:
          allOf:
          - $ref: '#/components/schemas/BankAccount'
          nullable: true
      required:
      - balanceCents
      - bankAccount
      - pendingTipCount
      - pendingTipsCents
    WalletTransaction:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - tip
          - referral_bonus
          - withdrawal
          - adjustment
          type: string
        status:
          enum:
          - pending
          - available
          - paid
          - failed
          type: string
        amountCents:
          type: integer
          description: Negative for a debit.
        createdAt:
          type: string
          format: date-time
        deliveryId:
          type: string
          format: uuid
          nullable: true
        storeName:
          type: string
          nullable: true
        referredName:
          type: string
          nullable: true
          description: The friend whose first delivery earned this bonus.
        reason:
          type: string
          description: The agent's reason for an adjustment.
        payout:
          allOf:
          - $ref: '#/components/schemas/Payout'
          nullable: true
      required:
      - amountCents
      - createdAt
      - deliveryId
      - id
      - payout
      - reason
      - referredName
      - status
      - storeName
      - type
    WithdrawalRequest:
      type: object
      properties:
        amountCents:
          type: integer
          minimum: 1
      required:
      - amountCents
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
