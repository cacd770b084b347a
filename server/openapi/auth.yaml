paths:
  signup:
    post:
      operationId: signUp
      summary: Creates an account with a password
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/SignUpRequest' } }
      responses:
        '201':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/TokenPair' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  login:
    post:
      operationId: signIn
      summary: Signs in with a password
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/SignInRequest' } }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/TokenPair' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  codeRequest:
    post:
      operationId: requestCode
      summary: Mails a six-digit code, whether or not the account exists
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/CodeRequest' } }
      responses:
        '204': { description: Success }
        default: { $ref: './common.yaml#/responses/Problem' }

  codeVerify:
    post:
      operationId: verifyCode
      summary: Signs in with a code, creating the account if there is none
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/CodeVerification' } }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/TokenPair' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  refresh:
    post:
      operationId: refreshTokens
      summary: Exchanges a refresh token for a new pair
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/RefreshRequest' } }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/TokenPair' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  logout:
    post:
      operationId: signOut
      summary: Revokes the device's refresh tokens
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/RefreshRequest' } }
      responses:
        '204': { description: Success }
        default: { $ref: './common.yaml#/responses/Problem' }

schemas:
  NewPassword: { type: string, maxLength: 200, minLength: 8 }

  Code: { type: string, pattern: '^[0-9]{6}$', maxLength: 6 }

  SignUpRequest:
    type: object
    additionalProperties: false
    required: [email, password]
    properties:
      email: { $ref: './common.yaml#/schemas/Email' }
      password: { $ref: '#/schemas/NewPassword' }

  SignInRequest:
    type: object
    additionalProperties: false
    required: [email, password]
    properties:
      email: { $ref: './common.yaml#/schemas/Email' }
      password: { type: string, maxLength: 200, minLength: 1 }

  CodeRequest:
    type: object
    additionalProperties: false
    required: [email]
    properties:
      email: { $ref: './common.yaml#/schemas/Email' }

  CodeVerification:
    type: object
    additionalProperties: false
    required: [email, code]
    properties:
      email: { $ref: './common.yaml#/schemas/Email' }
      code: { $ref: '#/schemas/Code' }

  RefreshRequest:
    type: object
    additionalProperties: false
    required: [refreshToken]
    properties:
      refreshToken: { type: string, maxLength: 2000 }

  TokenPair:
    type: object
    additionalProperties: false
    required: [accessToken, refreshToken]
    properties:
      accessToken: { type: string }
      refreshToken: { type: string }
      isPasswordRevoked:
        {
          type: boolean,
          description: The code verified the address and removed its earlier password.,
        }
