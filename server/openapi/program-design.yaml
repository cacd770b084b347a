paths:
  programDesign:
    post:
      operationId: designProgram
      summary: Designs a program without storing it
      description: >-
        Without a configured model, the training rules alone build it. Problem codes:
        ai_quota_exceeded (429), ai_failed (502), ai_busy (503), ai_timeout (504).
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/ProgramDesignRequest' } }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/ProgramDesign' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  programs:
    post:
      operationId: saveDesignedProgram
      summary: Stores a designed program with the source ai
      description: A Starter who already holds one gets pro_required (403).
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/DesignedProgram' } }
      responses:
        '201':
          description: The stored record
          content:
            application/json: { schema: { $ref: './programs.yaml#/schemas/Program' } }
        default: { $ref: './common.yaml#/responses/Problem' }

schemas:
  ProgramDesignRequest:
    type: object
    additionalProperties: false
    required: [goal, experience, weeks, daysPerWeek, sessionMinutes, equipment]
    properties:
      goal: { $ref: './common.yaml#/schemas/Goal' }
      experience: { $ref: './common.yaml#/schemas/Experience' }
      weeks: &weeks { type: integer, minimum: 4, maximum: 16 }
      daysPerWeek: &daysPerWeek { type: integer, minimum: 2, maximum: 6 }
      sessionMinutes: { type: integer, minimum: 20, maximum: 120 }
      equipment: { type: array, maxItems: 20, items: { $ref: './common.yaml#/schemas/Equipment' } }
      preferenceText: { type: string, maxLength: 500, default: '' }
      variationIndex:
        description: Selects other accessory exercises for the same request.
        type: integer
        minimum: 0
        maximum: 1000000
        default: 0
      shouldUseModel: { type: boolean, default: true }

  ProgramDesign:
    type: object
    additionalProperties: false
    required: [title, weeks, daysPerWeek, days, reasoning, method, isSample, disclaimer]
    properties:
      title: &title { type: string, minLength: 1, maxLength: 120 }
      weeks: *weeks
      daysPerWeek: *daysPerWeek
      days: &days
        type: array
        minItems: 1
        maxItems: 96
        items: { $ref: './programs.yaml#/schemas/ProgramDay' }
      reasoning:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [topic, text]
          properties:
            topic: { type: string, enum: [health, revision, split, volume, effort, progression] }
            text: { type: string }
      method: { type: string, enum: [model, rules], description: Whether a model revised it. }
      isSample: { type: boolean, description: The revision came from the development fake. }
      disclaimer: { type: string }

  DesignedProgram:
    type: object
    additionalProperties: false
    required: [title, weeks, daysPerWeek, days]
    description: A repeated id returns the program that it stored first.
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      title: *title
      weeks: *weeks
      daysPerWeek: *daysPerWeek
      days: *days
      status: { type: string, enum: [active, archived], default: active }
