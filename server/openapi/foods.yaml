paths:
  foodSearch:
    get:
      operationId: searchFoods
      summary: Returns the best matches among the caller's foods and the food table
      parameters:
        - name: query
          in: query
          required: true
          allowReserved: true
          allowEmptyValue: true
          schema: { type: string, maxLength: 100 }
      responses: &foodListResponses
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/FoodList' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  commonFoods:
    get:
      operationId: listCommonFoods
      summary: Returns the everyday foods that the app keeps for offline search
      responses: *foodListResponses

  foodByBarcode:
    get:
      operationId: getFoodByBarcode
      summary: Returns the food with any EAN-13, EAN-8, UPC-A or UPC-E form of a barcode
      parameters:
        - name: barcode
          in: path
          required: true
          schema: { type: string, pattern: '^[0-9]{6,14}$', maxLength: 14 }
      responses:
        '200':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/Food' } }
        default: { $ref: './common.yaml#/responses/Problem' }

schemas:
  Food:
    type: object
    additionalProperties: false
    required: [id, ownerId, source, barcode, name, brand, aliases, per100g, portions]
    properties:
      id: { $ref: './common.yaml#/schemas/Key' }
      ownerId: { $ref: './common.yaml#/schemas/NullableUuid' }
      source: { type: string, enum: [usda, open_food_facts, custom] }
      barcode: { $ref: './nutrition.yaml#/schemas/Barcode' }
      name: { type: string, maxLength: 200 }
      brand: { type: string, maxLength: 50, nullable: true }
      aliases:
        { type: string, maxLength: 200, nullable: true, description: Further words to search by. }
      per100g: { $ref: './nutrition.yaml#/schemas/Per100g' }
      portions: { type: array, maxItems: 5, items: { $ref: './nutrition.yaml#/schemas/Portion' } }

  FoodList:
    type: object
    additionalProperties: false
    required: [items]
    properties:
      items: { type: array, maxItems: 1000, items: { $ref: '#/schemas/Food' } }
