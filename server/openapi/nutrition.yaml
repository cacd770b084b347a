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
      kcal: { type: number, minimum: 0, maximum: 50000 }
      proteinG: { type: number, minimum: 0, maximum: 5000 }
      carbsG: { type: number, minimum: 0, maximum: 5000 }
      fatG: { type: number, minimum: 0, maximum: 5000 }
      source: { type: string, enum: [photo, barcode, search, manual] }
      photoKey: { type: string, maxLength: 100, nullable: true }
      aiEstimated: { type: boolean, default: false }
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
      barcode: { type: string, maxLength: 14, nullable: true }
      name: { type: string, maxLength: 200, minLength: 1 }
      per100g: { $ref: '#/schemas/Per100g' }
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
