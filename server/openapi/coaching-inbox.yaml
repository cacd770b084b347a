# Both sides of an active link use these operations. Any other caller gets a 404.
paths:
  messages:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    get:
      operationId: listMessages
      parameters: [{ $ref: '#/parameters/Cursor' }]
      responses:
        '200':
          description: A page of the thread, newest first
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Message' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: './common.yaml#/responses/Problem' }

  message:
    parameters:
      - { $ref: './common.yaml#/parameters/Id' }
      - {
          name: messageId,
          in: path,
          required: true,
          schema: { $ref: './common.yaml#/schemas/Uuid' },
        }
    put:
      operationId: sendMessage
      summary: Adds a message once; a repeated request returns the stored message
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/MessageRequest' } }
      responses:
        '200':
          description: The stored message
          content:
            application/json: { schema: { $ref: '#/schemas/Message' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  checkIns:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    get:
      operationId: listCoachCheckIns
      parameters: [{ $ref: '#/parameters/Cursor' }]
      responses:
        '200':
          description: A page of the link's weekly check-ins, newest first
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/CoachCheckIn' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: './common.yaml#/responses/Problem' }

  checkIn:
    parameters:
      - { $ref: './common.yaml#/parameters/Id' }
      - {
          name: checkInId,
          in: path,
          required: true,
          schema: { $ref: './common.yaml#/schemas/Uuid' },
        }
    put:
      operationId: saveCoachCheckIn
      summary: Stores a weekly check-in of the calling client
      requestBody:
        required: true
        content: &checkInContent
          application/json: { schema: { $ref: '#/schemas/CoachCheckIn' } }
      responses:
        '200': { description: The stored record, content: *checkInContent }
        default: { $ref: './common.yaml#/responses/Problem' }

  photo:
    parameters:
      - { $ref: './common.yaml#/parameters/Id' }
      - {
          name: photoKey,
          in: path,
          required: true,
          schema: { $ref: './media.yaml#/schemas/PhotoKey' },
        }
    get:
      operationId: getCheckInPhoto
      summary: Returns the photo of one of the link's check-ins
      responses:
        '200':
          description: Success
          content:
            image/jpeg: { schema: { type: string, format: binary } }
        default: { $ref: './common.yaml#/responses/Problem' }

  readReceipts:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    post:
      operationId: sendReadReceipt
      summary: Marks what the caller has seen
      requestBody:
        required: true
        content:
          application/json:
            schema:
              description: A messageId also covers all earlier messages.
              type: object
              additionalProperties: false
              properties:
                messageId: { $ref: './common.yaml#/schemas/Uuid' }
                checkInId: { $ref: './common.yaml#/schemas/Uuid' }
      responses:
        '204': { description: Success }
        default: { $ref: './common.yaml#/responses/Problem' }

parameters:
  Cursor:
    name: cursor
    in: query
    description: The nextCursor of the previous page.
    schema: { type: string, pattern: '^[0-9]{1,9}$', maxLength: 9 }

schemas:
  MessageRequest:
    description: With the sessionId of one of the client's sessions, the message is feedback.
    type: object
    additionalProperties: false
    required: [body]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      linkId: { $ref: './common.yaml#/schemas/Uuid' }
      body: { type: string, pattern: '\S', maxLength: 2000 }
      sessionId: { $ref: './common.yaml#/schemas/NullableUuid' }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }

  Message:
    type: object
    additionalProperties: false
    required: [id, linkId, senderId, kind, body, sessionId, sentAt, readAt, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      linkId: { $ref: './common.yaml#/schemas/Uuid' }
      senderId: { $ref: './common.yaml#/schemas/Uuid' }
      kind: { type: string, enum: [message, feedback] }
      body: { type: string }
      sessionId: { $ref: './common.yaml#/schemas/NullableUuid' }
      sessionTitle: &sessionField
        description: Only in a list. Null once the session is deleted.
        type: string
        nullable: true
      sessionDate: *sessionField
      sentAt: { $ref: './common.yaml#/schemas/Instant' }
      readAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }

  CoachCheckIn:
    type: object
    additionalProperties: false
    required: [date, weightKg, adherence, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      linkId: { $ref: './common.yaml#/schemas/Uuid' }
      date: { $ref: './common.yaml#/schemas/Day' }
      weightKg: { type: number, minimum: 0, maximum: 500 }
      adherence: { type: integer, minimum: 1, maximum: 5 }
      notes: { type: string, maxLength: 2000, default: '' }
      photoKey: { type: string, maxLength: 100, nullable: true }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }
