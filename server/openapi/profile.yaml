paths:
  profile:
    get:
      operationId: getProfile
      summary: Returns the profile; before onboarding it has only the server-owned fields
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/Profile' } }
        default: { $ref: './common.yaml#/responses/Problem' }
    put:
      operationId: saveProfile
      summary: Stores the profile, ignoring userId, role, tier and createdAt
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/ProfileUpdate' } }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/Profile' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  role:
    put:
      operationId: setRole
      summary: Sets the role; coach requires a verified address
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/RoleUpdate' } }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/Profile' } }
        default: { $ref: './common.yaml#/responses/Problem' }

schemas:
  Profile:
    type: object
    additionalProperties: false
    required: [userId, role, tier, createdAt]
    properties: &profileProperties
      id: { type: string, enum: [self] }
      userId: { $ref: './common.yaml#/schemas/Uuid' }
      role: { $ref: './common.yaml#/schemas/Role' }
      tier: { $ref: './common.yaml#/schemas/Tier' }
      createdAt: { $ref: './common.yaml#/schemas/Instant' }
      name: { type: string, maxLength: 120, default: '' }
      sex: { type: string, enum: [male, female, other] }
      birthYear: { type: integer, minimum: 1900, maximum: 2100 }
      heightCm: { type: number, minimum: 90, maximum: 260 }
      goal: { $ref: './common.yaml#/schemas/Goal' }
      experience: { $ref: './common.yaml#/schemas/Experience' }
      equipment: { type: array, maxItems: 20, items: { $ref: './common.yaml#/schemas/Equipment' } }
      activityLevel: { type: string, enum: [sedentary, light, moderate, active, very_active] }
      units: { type: string, enum: [metric, imperial], default: metric }
      healthSyncEnabled: { type: boolean, default: false }
      timeZone: { type: string, maxLength: 64, nullable: true }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }

  ProfileUpdate:
    type: object
    additionalProperties: false
    required: [sex, birthYear, heightCm, goal, experience, equipment, activityLevel]
    properties: *profileProperties

  RoleUpdate:
    type: object
    additionalProperties: false
    required: [role]
    properties:
      role: { $ref: './common.yaml#/schemas/Role' }
