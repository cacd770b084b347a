paths:
  assessmentResult:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    put:
      operationId: saveAssessmentResult
      requestBody:
        required: true
        content: &assessmentResultContent
          application/json: { schema: { $ref: '#/schemas/AssessmentResult' } }
      responses: &assessmentResultResponses
        '200': { description: The stored record, content: *assessmentResultContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteAssessmentResult
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *assessmentResultResponses

  supplementItem:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    put:
      operationId: saveSupplementItem
      requestBody:
        required: true
        content: &supplementItemContent
          application/json: { schema: { $ref: '#/schemas/SupplementItem' } }
      responses: &supplementItemResponses
        '200': { description: The stored record, content: *supplementItemContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteSupplementItem
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *supplementItemResponses

  supplementLog:
    parameters: [{ $ref: './common.yaml#/parameters/Key' }]
    put:
      operationId: saveSupplementLog
      requestBody:
        required: true
        content: &supplementLogContent
          application/json: { schema: { $ref: '#/schemas/SupplementLog' } }
      responses: &supplementLogResponses
        '200': { description: The stored record, content: *supplementLogContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteSupplementLog
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *supplementLogResponses

schemas:
  TimeOfDay: { type: string, enum: [morning, midday, evening, bedtime] }

  TimesOfDay: { type: array, maxItems: 4, items: { $ref: '#/schemas/TimeOfDay' } }
  Dose: { type: number, minimum: 0, maximum: 1000000 }
  DoseUnit: { type: string, maxLength: 20, minLength: 1 }

  AssessmentValue:
    anyOf:
      - { type: string, maxLength: 200 }
      - { type: number, minimum: -1000, maximum: 1000 }
      - { type: boolean }

  AssessmentValues:
    type: object
    maxProperties: 100
    additionalProperties: { $ref: '#/schemas/AssessmentValue' }

  AssessmentResult:
    description: The app defines the keys of answers and result for each type and version.
    type: object
    additionalProperties: false
    required: [type, answers, result, takenAt, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      type: { type: string, enum: [intake, hlc, metabolic, dosha, tcm] }
      version: { type: integer, minimum: 1, maximum: 1000, default: 1 }
      answers: { $ref: '#/schemas/AssessmentValues' }
      result:
        type: object
        maxProperties: 20
        additionalProperties:
          anyOf:
            - { $ref: '#/schemas/AssessmentValue' }
            - { $ref: '#/schemas/AssessmentValues' }
            - { type: array, maxItems: 20, items: { $ref: '#/schemas/AssessmentValue' } }
      takenAt: { $ref: './common.yaml#/schemas/Instant' }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }

  SupplementSchedule:
    description: Applies from startDate until the startDate of the next schedule.
    type: object
    additionalProperties: false
    required: [dose, unit, times, isStopped, startDate]
    properties:
      dose: { $ref: '#/schemas/Dose' }
      unit: { $ref: '#/schemas/DoseUnit' }
      times: { $ref: '#/schemas/TimesOfDay' }
      isStopped: { type: boolean }
      startDate: { $ref: './common.yaml#/schemas/Day' }

  SupplementItem:
    description: Its own fields are the current schedule. startDate defaults to the day of updatedAt.
    type: object
    additionalProperties: false
    required: [name, dose, unit, times, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string, maxLength: 120, minLength: 1 }
      dose: { $ref: '#/schemas/Dose' }
      unit: { $ref: '#/schemas/DoseUnit' }
      times: { $ref: '#/schemas/TimesOfDay' }
      isStopped: { type: boolean, default: false }
      startDate: { $ref: './common.yaml#/schemas/Day' }
      pastSchedules:
        {
          type: array,
          maxItems: 1000,
          items: { $ref: '#/schemas/SupplementSchedule' },
          default: [],
        }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }

  SupplementLog:
    type: object
    additionalProperties: false
    required: [itemId, date, time, taken, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Key' }
      itemId: { $ref: './common.yaml#/schemas/Uuid' }
      date: { $ref: './common.yaml#/schemas/Day' }
      time: { $ref: '#/schemas/TimeOfDay' }
      taken: { type: boolean }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }
