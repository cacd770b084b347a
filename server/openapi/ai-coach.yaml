paths:
  chat:
    description: Every operation answers a Starter with pro_required (403).
    get:
      operationId: listChatTurns
      summary: Returns a page of the thread, newest first
      parameters:
        - name: cursor
          in: query
          schema: { type: string, pattern: '^[0-9]+$', maxLength: 15 }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/ChatPage' } }
        default: { $ref: './common.yaml#/responses/Problem' }
    post:
      operationId: askCoach
      summary: Stores a question with its answer, or neither
      description: >-
        Problem codes: ai_quota_exceeded (429), ai_failed (502), ai_unavailable and ai_busy (503),
        ai_timeout (504).
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/ChatQuestion' } }
      responses: &turnResponses
        '200':
          description: The assistant's turn
          content:
            application/json: { schema: { $ref: '#/schemas/ChatTurn' } }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: clearChat
      responses:
        '204': { description: The thread is empty }
        default: { $ref: './common.yaml#/responses/Problem' }

  chatTurn:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    put:
      operationId: setProposalStatus
      summary: Records the user's decision on a proposal; the app makes the change itself
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/ProposalDecision' } }
      responses: *turnResponses

schemas:
  ChatQuestion:
    type: object
    additionalProperties: false
    required: [text]
    description: A repeated id returns the stored answer.
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      text: { type: string, pattern: '\S', maxLength: 1000 }

  ChatTurn:
    type: object
    additionalProperties: false
    required: [id, role, text, proposal, isSample, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      role: { type: string, enum: [user, assistant] }
      text: { type: string }
      proposal: { $ref: '#/schemas/Proposal' }
      isSample: { type: boolean, description: The reply came from the development fake. }
      disclaimer: { type: string, description: Present on the assistant's turns. }
      createdAt: { $ref: './common.yaml#/schemas/Instant' }

  ChatPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor, isModelAvailable]
    properties:
      items: { type: array, items: { $ref: '#/schemas/ChatTurn' } }
      nextCursor: { type: string, nullable: true }
      isModelAvailable: { type: boolean }

  Proposal:
    description: >-
      nutrition_target has previousTarget and target. exercise_swap has programId, exerciseId and
      replacementId.
    type: object
    nullable: true
    additionalProperties: false
    required: [type, status]
    properties:
      type: { type: string, enum: [nutrition_target, exercise_swap] }
      status: { type: string, enum: [pending, applied, dismissed] }
      previousTarget: { $ref: '#/schemas/ProposedTarget' }
      target: { $ref: '#/schemas/ProposedTarget' }
      programId: { $ref: './common.yaml#/schemas/Uuid' }
      exerciseId: { $ref: './common.yaml#/schemas/Key' }
      replacementId: { $ref: './common.yaml#/schemas/Key' }

  ProposedTarget:
    type: object
    additionalProperties: false
    required: [kcal, proteinG, carbsG, fatG]
    properties:
      kcal: { type: integer }
      proteinG: { type: integer }
      carbsG: { type: integer }
      fatG: { type: integer }

  ProposalDecision:
    type: object
    additionalProperties: false
    required: [status]
    properties:
      status: { type: string, enum: [applied, dismissed] }
