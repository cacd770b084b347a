paths:
  program:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    put:
      operationId: saveProgram
      requestBody:
        required: true
        content: &programContent
          application/json: { schema: { $ref: '#/schemas/Program' } }
      responses: &programResponses
        '200': { description: The stored record, content: *programContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteProgram
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *programResponses

schemas:
  ProgramItem:
    type: object
    additionalProperties: false
    required: [exerciseId, sets, repsTarget]
    properties:
      exerciseId: { $ref: './common.yaml#/schemas/Key' }
      sets: { type: integer, minimum: 1, maximum: 20 }
      repsTarget:
        { type: string, maxLength: 20, minLength: 1, description: 'Such as 5, 8-12, 45s or 2000m.' }
      rpeTarget: { $ref: './common.yaml#/schemas/Rpe' }
      restSec: { type: integer, minimum: 0, maximum: 900, nullable: true }
      supersetGroup: { type: integer, minimum: 0, maximum: 1000, nullable: true }

  ProgramDay:
    description: The server fills a missing id or title.
    type: object
    additionalProperties: false
    required: [week, day, items]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      week: { type: integer, minimum: 1, maximum: 16 }
      day: { type: integer, minimum: 1, maximum: 7 }
      title: { type: string, maxLength: 120, default: '' }
      isDeload: { type: boolean, default: false }
      items: { type: array, maxItems: 20, items: { $ref: '#/schemas/ProgramItem' } }

  Program:
    description: >-
      A program has three parts that are merged separately, each by its own timestamp: the plan
      (title, weeks, daysPerWeek, days), the status, and the progress (skippedDayIds, createdAt).
      A part's timestamp defaults to updatedAt, which also decides between equal ones.
    type: object
    additionalProperties: false
    required: [title, weeks, daysPerWeek, status, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      assignedById: { $ref: './common.yaml#/schemas/NullableUuid' }
      assignedByName:
        { type: string, maxLength: 254, nullable: true, description: Set by the server. }
      source: { type: string, enum: [ai, coach, manual], description: Set by the server. }
      title: { type: string, maxLength: 120, minLength: 1 }
      weeks: { type: integer, minimum: 1, maximum: 16 }
      daysPerWeek: { type: integer, minimum: 1, maximum: 7 }
      status: { type: string, enum: [active, archived] }
      days: { type: array, maxItems: 112, items: { $ref: '#/schemas/ProgramDay' }, default: [] }
      skippedDayIds:
        { type: array, maxItems: 112, items: { $ref: './common.yaml#/schemas/Uuid' }, default: [] }
      createdAt: { $ref: './common.yaml#/schemas/Instant' }
      planUpdatedAt: { $ref: './common.yaml#/schemas/Instant' }
      statusUpdatedAt: { $ref: './common.yaml#/schemas/Instant' }
      progressUpdatedAt: { $ref: './common.yaml#/schemas/Instant' }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }
