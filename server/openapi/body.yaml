paths:
  bodyEntry:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    put:
      operationId: saveBodyEntry
      requestBody:
        required: true
        content: &bodyEntryContent
          application/json: { schema: { $ref: '#/schemas/BodyEntry' } }
      responses: &bodyEntryResponses
        '200': { description: The stored record, content: *bodyEntryContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteBodyEntry
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *bodyEntryResponses

schemas:
  BodyEntry:
    type: object
    additionalProperties: false
    required: [date, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      date: { $ref: './common.yaml#/schemas/Day' }
      weightKg: { type: number, minimum: 0, maximum: 500, nullable: true }
      bodyFatPct: { type: number, minimum: 2, maximum: 70, nullable: true }
      muscleMassKg: { type: number, minimum: 0, maximum: 500, nullable: true }
      waistCm: { type: number, minimum: 10, maximum: 300, nullable: true }
      hipsCm: { type: number, minimum: 10, maximum: 300, nullable: true }
      chestCm: { type: number, minimum: 10, maximum: 300, nullable: true }
      armCm: { type: number, minimum: 10, maximum: 300, nullable: true }
      thighCm: { type: number, minimum: 10, maximum: 300, nullable: true }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }
