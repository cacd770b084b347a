paths:
  meal:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    put:
      operationId: saveMeal
      requestBody:
        required: true
        content: &mealContent
          application/json: { schema: { $ref: '#/schemas/Meal' } }
      responses: &mealResponses
        '200': { description: The stored record, content: *mealContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteMeal
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *mealResponses

  customFood:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    put:
      operationId: saveCustomFood
      requestBody:
        required: true
        content: &customFoodContent
          application/json: { schema: { $ref: '#/schemas/CustomFood' } }
      responses: &customFoodResponses
        '200': { description: The stored record, content: *customFoodContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteCustomFood
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *customFoodResponses

  nutritionTarget:
    parameters: [{ $ref: './common.yaml#/parameters/Date' }]
    put:
      operationId: saveNutritionTarget
      requestBody:
        required: true
        content: &nutritionTargetContent
          application/json: { schema: { $ref: '#/schemas/NutritionTarget' } }
      responses: &nutritionTargetResponses
        '200': { description: The stored record, content: *nutritionTargetContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteNutritionTarget
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *nutritionTargetResponses

schemas:
  Grams: { type: number, minimum: 1, maximum: 5000 }
  MealKcal: { type: number, minimum: 0, maximum: 50000 }
  MacroGrams: { type: number, minimum: 0, maximum: 5000 }
  Barcode: { type: string, pattern: '^[0-9]{6,14}$', maxLength: 14, nullable: true }

  Portion:
    type: object
    additionalProperties: false
    required: [label, grams]
    properties:
      label: { type: string, minLength: 1, maxLength: 100, example: 1 cup }
      grams: { $ref: '#/schemas/Grams' }

  Meal:
    type: object
    additionalProperties: false
    required: [date, slot, name, kcal, proteinG, carbsG, fatG, source, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      date: { $ref: './common.yaml#/schemas/Day' }
      slot: { type: string, enum: [breakfast, lunch, dinner, snack] }
      name: { type: string, maxLength: 200, minLength: 1 }
      grams: { type: number, minimum: 1, maximum: 5000, nullable: true }
      kcal: { $ref: '#/schemas/MealKcal' }
      proteinG: { $ref: '#/schemas/MacroGrams' }
      carbsG: { $ref: '#/schemas/MacroGrams' }
      fatG: { $ref: '#/schemas/MacroGrams' }
      source: { type: string, enum: [photo, barcode, search, manual] }
      photoKey: { type: string, maxLength: 100, nullable: true }
      aiEstimated: { type: boolean, default: false }
      basis:
        description: The original amounts, from which a changed portion is scaled.
        type: object
        nullable: true
        additionalProperties: false
        required: [grams, kcal, proteinG, carbsG, fatG]
        properties:
          grams: { $ref: '#/schemas/Grams' }
          kcal: { $ref: '#/schemas/MealKcal' }
          proteinG: { $ref: '#/schemas/MacroGrams' }
          carbsG: { $ref: '#/schemas/MacroGrams' }
          fatG: { $ref: '#/schemas/MacroGrams' }
      portions: { type: array, maxItems: 5, items: { $ref: '#/schemas/Portion' }, nullable: true }
      loggedAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }

  Per100g:
    type: object
    additionalProperties: false
    required: [kcal, protein, carbs, fat]
    properties:
      kcal: { type: number, minimum: 0, maximum: 902 }
      protein: { type: number, minimum: 0, maximum: 100 }
      carbs: { type: number, minimum: 0, maximum: 100 }
      fat: { type: number, minimum: 0, maximum: 100 }

  CustomFood:
    type: object
    additionalProperties: false
    required: [name, per100g, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      barcode: { $ref: '#/schemas/Barcode' }
      name: { type: string, maxLength: 200, minLength: 1 }
      per100g: { $ref: '#/schemas/Per100g' }
      portions: { type: array, maxItems: 5, items: { $ref: '#/schemas/Portion' }, default: [] }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }

  NutritionTarget:
    type: object
    additionalProperties: false
    required: [kcal, proteinG, carbsG, fatG, method, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Day' }
      kcal: { type: integer, minimum: 500, maximum: 20000 }
      proteinG: { type: integer, minimum: 0, maximum: 5000 }
      carbsG: { type: integer, minimum: 0, maximum: 5000 }
      fatG: { type: integer, minimum: 0, maximum: 5000 }
      method: { type: string, enum: [calculated, manual] }
      weightKg: { type: number, minimum: 0, maximum: 500, nullable: true }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }
