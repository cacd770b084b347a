paths:
  checkIn:
    parameters: [{ $ref: './common.yaml#/parameters/Date' }]
    put:
      operationId: saveCheckIn
      requestBody:
        required: true
        content: &checkInContent
          application/json: { schema: { $ref: '#/schemas/CheckIn' } }
      responses: &checkInResponses
        '200': { description: The stored record, content: *checkInContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteCheckIn
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *checkInResponses

schemas:
  Rating: { type: integer, minimum: 1, maximum: 5 }

  ReadingSource:
    { type: string, enum: [apple_health, health_connect, manual, null], nullable: true }

  CheckIn:
    type: object
    additionalProperties: false
    required: [sleepQuality, energy, soreness, stress, mood, readiness, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Day' }
      date: { $ref: './common.yaml#/schemas/Day' }
      sleepQuality: { $ref: '#/schemas/Rating' }
      energy: { $ref: '#/schemas/Rating' }
      soreness: { $ref: '#/schemas/Rating' }
      stress: { $ref: '#/schemas/Rating' }
      mood: { $ref: '#/schemas/Rating' }
      sleepHours: { type: number, minimum: 0, maximum: 24, nullable: true }
      sleepSource: { $ref: '#/schemas/ReadingSource' }
      hrvMs: { type: number, minimum: 0, maximum: 500, nullable: true }
      hrvMetric: { type: string, enum: [sdnn, rmssd, null], nullable: true }
      hrvSource: { $ref: '#/schemas/ReadingSource' }
      readiness: { type: integer, minimum: 0, maximum: 100 }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }
