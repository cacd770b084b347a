paths:
  account:
    get:
      operationId: getAccount
      summary: Returns the address, role and tier
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/Account' } }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteAccount
      summary: Ends all access and queues the removal of all data
      responses:
        '204': { description: Success }
        default: { $ref: './common.yaml#/responses/Problem' }

  emailVerification:
    post:
      operationId: verifyEmail
      summary: Verifies the caller's address with a code
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/EmailVerification' } }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/Account' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  password:
    put:
      operationId: changePassword
      summary: Sets the password and signs out other devices
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/PasswordChange' } }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: './auth.yaml#/schemas/TokenPair' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  export:
    get:
      operationId: exportAccount
      summary: Streams a ZIP file with every record and photo
      responses:
        '200':
          description: Success
          content:
            application/zip: { schema: { type: string, format: binary } }
        default: { $ref: './common.yaml#/responses/Problem' }

schemas:
  Account:
    type: object
    additionalProperties: false
    required: [userId, email, isEmailVerified, hasPassword, role, tier, createdAt]
    properties:
      userId: { $ref: './common.yaml#/schemas/Uuid' }
      email: { $ref: './common.yaml#/schemas/Email' }
      isEmailVerified: { type: boolean }
      hasPassword: { type: boolean }
      role: { $ref: './common.yaml#/schemas/Role' }
      tier: { $ref: './common.yaml#/schemas/Tier' }
      createdAt: { $ref: './common.yaml#/schemas/Instant' }

  EmailVerification:
    type: object
    additionalProperties: false
    required: [code]
    properties:
      code: { $ref: './auth.yaml#/schemas/Code' }

  PasswordChange:
    type: object
    additionalProperties: false
    required: [newPassword]
    properties:
      newPassword: { $ref: './auth.yaml#/schemas/NewPassword' }
      currentPassword: { type: string, maxLength: 200, minLength: 1 }
      code: { $ref: './auth.yaml#/schemas/Code' }
