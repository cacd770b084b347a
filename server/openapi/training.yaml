paths:
  session:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    put:
      operationId: saveSession
      requestBody:
        required: true
        content: &sessionContent
          application/json: { schema: { $ref: '#/schemas/Session' } }
      responses: &sessionResponses
        '200': { description: The stored record, content: *sessionContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteSession
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *sessionResponses

  setEntry:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    put:
      operationId: saveSetEntry
      requestBody:
        required: true
        content: &setEntryContent
          application/json: { schema: { $ref: '#/schemas/SetEntry' } }
      responses: &setEntryResponses
        '200': { description: The stored record, content: *setEntryContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteSetEntry
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *setEntryResponses

  exerciseSetting:
    parameters: [{ $ref: './common.yaml#/parameters/Key' }]
    put:
      operationId: saveExerciseSetting
      requestBody:
        required: true
        content: &exerciseSettingContent
          application/json: { schema: { $ref: '#/schemas/ExerciseSetting' } }
      responses: &exerciseSettingResponses
        '200': { description: The stored record, content: *exerciseSettingContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteExerciseSetting
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *exerciseSettingResponses

schemas:
  Session:
    type: object
    additionalProperties: false
    required: [startedAt, status, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      date: { $ref: './common.yaml#/schemas/Day' }
      title: { type: string, maxLength: 120, default: Workout }
      programId: { $ref: './common.yaml#/schemas/NullableUuid' }
      programDayId: { $ref: './common.yaml#/schemas/NullableUuid' }
      startedAt: { $ref: './common.yaml#/schemas/Instant' }
      endedAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      notes: { type: string, maxLength: 2000, default: '' }
      status: { type: string, enum: [in_progress, completed] }
      editedAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      isReducedLoad: { type: boolean, default: false }
      volumeKg: { type: number, minimum: 0, maximum: 100000000, default: 0 }
      setCount: { type: integer, minimum: 0, maximum: 10000, default: 0 }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }

  SetEntry:
    type: object
    additionalProperties: false
    required: [sessionId, exerciseId, index, weightKg, reps, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      sessionId: { $ref: './common.yaml#/schemas/Uuid' }
      date: { $ref: './common.yaml#/schemas/Day' }
      exerciseId: { $ref: './common.yaml#/schemas/Key' }
      exerciseIndex: { type: integer, minimum: 0, maximum: 1000, default: 0 }
      index: { type: integer, minimum: 0, maximum: 10000 }
      type: { type: string, enum: [working, warm_up, drop, failure], default: working }
      weightKg: { type: number, minimum: 0, maximum: 500 }
      reps: { type: integer, minimum: 0, maximum: 100 }
      rpe: { $ref: './common.yaml#/schemas/Rpe' }
      durationSec: { type: integer, minimum: 0, maximum: 86400, nullable: true }
      distanceM: { type: number, minimum: 0, maximum: 1000000, nullable: true }
      supersetGroup: { type: integer, minimum: 0, maximum: 1000, nullable: true }
      notes: { type: string, maxLength: 2000, default: '' }
      formReps: { type: integer, minimum: 0, maximum: 100, nullable: true }
      romPct: { type: number, minimum: 0, maximum: 200, nullable: true }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }

  ExerciseSetting:
    type: object
    additionalProperties: false
    required: [updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Key' }
      note: { type: string, maxLength: 2000, default: '' }
      weightUnit: { type: string, enum: [kg, lb, null], nullable: true }
      weightStep:
        { type: number, minimum: 0.25, maximum: 50, nullable: true, description: In weightUnit. }
      barWeight:
        { type: number, minimum: 0, maximum: 100, nullable: true, description: In weightUnit. }
      restSec: { type: integer, minimum: 0, maximum: 900, nullable: true }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }
