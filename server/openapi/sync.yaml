paths:
  health:
    get:
      operationId: getHealth
      summary: Checks the database connection
      security: []
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/Health' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  changes:
    get:
      operationId: listChanges
      summary: Returns the caller's changes after the cursor, oldest first
      parameters:
        - {
            name: cursor,
            in: query,
            allowEmptyValue: true,
            schema: { type: string, pattern: '^[0-9]*$', maxLength: 15 },
          }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/ChangePage' } }
        default: { $ref: './common.yaml#/responses/Problem' }

schemas:
  Health:
    type: object
    additionalProperties: false
    required: [status]
    properties:
      status: { type: string, enum: [ok] }

  Change:
    type: object
    additionalProperties: false
    required: [collection, id, record, updatedAt, isEdit]
    properties:
      collection: { type: string }
      id: { type: string }
      record:
        {
          type: object,
          nullable: true,
          additionalProperties: true,
          description: Null for a deletion.,
        }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }
      isEdit: { type: boolean, description: An earlier version of the record existed. }

  ChangePage:
    type: object
    additionalProperties: false
    required: [changes, cursor, hasMore, progress]
    properties:
      changes: { type: array, maxItems: 2000, items: { $ref: '#/schemas/Change' } }
      cursor: { type: string }
      hasMore: { type: boolean }
      progress: { type: number, minimum: 0, maximum: 1 }
