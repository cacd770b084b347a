# Only the coach of an active link uses these operations. Any other caller gets a 404.
paths:
  sessions:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    get:
      operationId: listClientSessions
      parameters: [{ $ref: './coaching-inbox.yaml#/parameters/Cursor' }]
      responses:
        '200':
          description: A page of the client's sessions, newest first
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/ClientSessionSummary' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: './common.yaml#/responses/Problem' }

  session:
    parameters:
      - { $ref: './common.yaml#/parameters/Id' }
      - {
          name: sessionId,
          in: path,
          required: true,
          schema: { $ref: './common.yaml#/schemas/Uuid' },
        }
    get:
      operationId: getClientSession
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/ClientSession' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  readiness:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    get:
      operationId: listClientReadiness
      responses:
        '200':
          description: The client's last 90 morning check-ins, newest first
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/ClientReadiness' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  activeProgram:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    get:
      operationId: getClientProgram
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/ClientProgram' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  programs:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    post:
      operationId: assignProgram
      summary: Gives the client an active copy of one of the coach's programs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [programId]
              properties:
                programId: { $ref: './common.yaml#/schemas/Uuid' }
      responses:
        '201': &programResponse
          description: The client's program
          content:
            application/json: { schema: { $ref: './programs.yaml#/schemas/Program' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  program:
    parameters:
      - { $ref: './common.yaml#/parameters/Id' }
      - {
          name: programId,
          in: path,
          required: true,
          schema: { $ref: './common.yaml#/schemas/Uuid' },
        }
    put:
      operationId: editAssignedProgram
      summary: Edits a program that the caller assigned; its completed days stay as they are
      requestBody:
        required: true
        content:
          application/json:
            schema:
              description: createdAt is that of the edited version, and reveals a restart since.
              type: object
              additionalProperties: false
              required: [title, days]
              properties:
                createdAt: { $ref: './common.yaml#/schemas/Instant' }
                title: { type: string, minLength: 1, maxLength: 120 }
                days:
                  type: array
                  minItems: 1
                  maxItems: 112
                  items: { $ref: './programs.yaml#/schemas/ProgramDay' }
      responses:
        '200': *programResponse
        default: { $ref: './common.yaml#/responses/Problem' }

schemas:
  ClientSessionSummary:
    type: object
    additionalProperties: false
    required: [id, date, title, status, setCount, volumeKg, hasFormCheck, hasFeedback]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      date: { $ref: './common.yaml#/schemas/Day' }
      title: { type: string }
      status: { type: string, enum: [in_progress, completed] }
      isReducedLoad: { type: boolean }
      setCount: { type: integer }
      volumeKg: { type: number }
      hasFormCheck: { type: boolean }
      hasFeedback: { type: boolean }

  ClientSession:
    type: object
    additionalProperties: false
    required: [session, sets, customExercises]
    properties:
      session: { $ref: './training.yaml#/schemas/Session' }
      sets: { type: array, items: { $ref: './training.yaml#/schemas/SetEntry' } }
      customExercises: &customExercises
        description: Those of the client's own exercises that this response refers to.
        type: array
        items: { $ref: './exercises.yaml#/schemas/CustomExercise' }

  ClientReadiness:
    description: Sleep hours and HRV are not shared.
    type: object
    additionalProperties: false
    required: [date, readiness, sleepQuality, energy, soreness, stress, mood]
    properties:
      date: { $ref: './common.yaml#/schemas/Day' }
      readiness: { type: integer }
      sleepQuality: { type: integer }
      energy: { type: integer }
      soreness: { type: integer }
      stress: { type: integer }
      mood: { type: integer }

  ClientProgram:
    description: Without an active program, `program` is absent and the lists are empty.
    type: object
    additionalProperties: false
    required: [sessions, customExercises]
    properties:
      program: { $ref: './programs.yaml#/schemas/Program' }
      sessions:
        description: The sessions that completed a day of the program.
        type: array
        items: { $ref: './training.yaml#/schemas/Session' }
      customExercises: *customExercises
