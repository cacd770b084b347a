paths:
  invitePage:
    get:
      operationId: getInvitePage
      summary: Returns a page that opens the invite in the app, without checking the code
      security: []
      parameters:
        - name: inviteCode
          in: path
          required: true
          schema: { type: string, pattern: '^[0-9A-Za-z]{10}$', maxLength: 10 }
      responses:
        '200':
          description: Success
          content:
            text/html: { schema: { type: string } }
        default: { $ref: './common.yaml#/responses/Problem' }

  links:
    get:
      operationId: listClients
      summary: Returns the calling coach's active links and pending invites
      parameters:
        - name: today
          in: query
          description: The coach's calendar day. Defaults to the day in UTC.
          schema: { $ref: './common.yaml#/schemas/Day' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/ClientSummary' } }
        default: { $ref: './common.yaml#/responses/Problem' }
    post:
      operationId: createInvite
      summary: Mails an invite, or resends the one that is pending for the address
      description: Refusals are 403 `coach_required`, 409 `own_invite` and 409 `already_linked`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: './common.yaml#/schemas/Email' }
      responses:
        '201': &linkResponse
          description: The link
          content:
            application/json: { schema: { $ref: '#/schemas/CoachLink' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  preview:
    post:
      operationId: previewInvite
      summary: Returns who sent an invite; an unknown, used or expired code is 404 `invalid_invite`
      requestBody: &inviteCodeBody
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [inviteCode]
              properties:
                inviteCode:
                  description: Letter case, spaces and punctuation are ignored.
                  type: string
                  maxLength: 100
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/InvitePreview' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  accept:
    post:
      operationId: acceptInvite
      summary: Makes the caller the client of an invite
      requestBody: *inviteCodeBody
      responses:
        '200': *linkResponse
        default: { $ref: './common.yaml#/responses/Problem' }

  coaches:
    get:
      operationId: listCoaches
      summary: Returns the active links in which the caller is the client
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/CoachSummary' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  link:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    delete:
      operationId: endCoachLink
      summary: Cancels a pending invite, or ends an active link from either side
      responses:
        '204': { description: Success }
        default: { $ref: './common.yaml#/responses/Problem' }

  resend:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    post:
      operationId: resendInvite
      summary: Mails a pending invite again and renews it; an expired code is replaced
      responses:
        '200': *linkResponse
        default: { $ref: './common.yaml#/responses/Problem' }

schemas:
  CoachLink:
    type: object
    additionalProperties: false
    required: [id, coachId, clientId, status, inviteCode, inviteEmail, expiresAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      coachId: { $ref: './common.yaml#/schemas/Uuid' }
      clientId: { $ref: './common.yaml#/schemas/NullableUuid' }
      status: { type: string, enum: [pending, active, ended] }
      inviteCode: { type: string }
      inviteEmail: { $ref: './common.yaml#/schemas/Email' }
      expiresAt: { $ref: './common.yaml#/schemas/Instant' }

  InvitePreview:
    type: object
    additionalProperties: false
    required: [name, email]
    properties:
      name: { type: string }
      email: { $ref: './common.yaml#/schemas/Email' }

  CoachSummary:
    type: object
    additionalProperties: false
    required: [linkId, name, unreadCount]
    properties:
      linkId: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string }
      unreadCount: { type: integer }

  ClientSummary:
    type: object
    additionalProperties: false
    required: [linkId, status, name, unreadCount, recentScores, recentSessionDates, program]
    properties:
      linkId: { $ref: './common.yaml#/schemas/Uuid' }
      status: { type: string, enum: [pending, active] }
      name: { type: string, description: "The client's name, or else the invited address." }
      inviteEmail: { type: string, nullable: true }
      inviteCode: { type: string, nullable: true }
      expiresAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      unreadCount: { type: integer }
      unreadCheckInId: { $ref: './common.yaml#/schemas/NullableUuid' }
      recentScores:
        description: The last 14 days, oldest first.
        type: array
        items:
          type: object
          additionalProperties: false
          required: [date, readiness]
          properties:
            date: { $ref: './common.yaml#/schemas/Day' }
            readiness: { type: integer }
      recentSessionDates:
        description: One for each completed session of the last 14 days.
        type: array
        items: { $ref: './common.yaml#/schemas/Day' }
      program:
        description: The active program.
        type: object
        nullable: true
        additionalProperties: false
        required: [daysPerWeek, startDate, remainingDayCount]
        properties:
          daysPerWeek: { type: integer }
          startDate: { $ref: './common.yaml#/schemas/Day' }
          remainingDayCount: { type: integer, description: Days neither done nor skipped. }
