paths:
  mealEstimate:
    post:
      operationId: estimateMeal
      summary: Estimates the meal in one of the caller's photos
      description: >-
        Problem codes: no_food (422), ai_quota_exceeded (429), ai_failed (502), ai_unavailable and
        ai_busy (503), ai_timeout (504).
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: './media.yaml#/schemas/PhotoReference' } }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/MealEstimate' } }
        default: { $ref: './common.yaml#/responses/Problem' }

schemas:
  MealEstimate:
    type: object
    additionalProperties: false
    required: [name, grams, kcal, proteinG, carbsG, fatG, isSample]
    properties:
      name: { type: string, minLength: 1, maxLength: 200 }
      grams: { $ref: './nutrition.yaml#/schemas/Grams' }
      kcal: { $ref: './nutrition.yaml#/schemas/MealKcal' }
      proteinG: { $ref: './nutrition.yaml#/schemas/MacroGrams' }
      carbsG: { $ref: './nutrition.yaml#/schemas/MacroGrams' }
      fatG: { $ref: './nutrition.yaml#/schemas/MacroGrams' }
      isSample: { type: boolean, description: The reply came from the development fake. }
