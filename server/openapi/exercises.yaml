paths:
  customExercise:
    parameters: [{ $ref: './common.yaml#/parameters/Id' }]
    put:
      operationId: saveCustomExercise
      requestBody:
        required: true
        content: &customExerciseContent
          application/json: { schema: { $ref: '#/schemas/CustomExercise' } }
      responses: &customExerciseResponses
        '200': { description: The stored record, content: *customExerciseContent }
        '204': { $ref: './common.yaml#/responses/Deleted' }
        default: { $ref: './common.yaml#/responses/Problem' }
    delete:
      operationId: deleteCustomExercise
      parameters: [{ $ref: './common.yaml#/parameters/UpdatedAt' }]
      responses: *customExerciseResponses

  exercises: {}

schemas:
  Category: { type: string, enum: [chest, back, legs, shoulders, arms, core, cardio, mobility] }

  Muscle:
    {
      type: string,
      enum:
        [
          chest,
          upper_back,
          lats,
          lower_back,
          traps,
          shoulders,
          biceps,
          triceps,
          forearms,
          abs,
          obliques,
          glutes,
          quads,
          hamstrings,
          adductors,
          calves,
        ],
    }

  TrackingType: { type: string, enum: [weight_reps, bodyweight_reps, duration, distance] }

  LoadType:
    description: What a set's weightKg means for the exercise.
    type: string
    enum: [total, per_dumbbell, added, assistance, none]

  CustomExercise:
    type: object
    additionalProperties: false
    required: [name, category, trackingType, loadType, updatedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string, maxLength: 120, minLength: 1 }
      category: { $ref: '#/schemas/Category' }
      equipment:
        {
          type: array,
          maxItems: 20,
          items: { $ref: './common.yaml#/schemas/Equipment' },
          default: [],
        }
      primaryMuscles:
        { type: array, maxItems: 16, items: { $ref: '#/schemas/Muscle' }, default: [] }
      secondaryMuscles:
        { type: array, maxItems: 16, items: { $ref: '#/schemas/Muscle' }, default: [] }
      trackingType: { $ref: '#/schemas/TrackingType' }
      loadType: { $ref: '#/schemas/LoadType' }
      instructions: { type: string, maxLength: 2000, default: '' }
      defaultRestSec: { type: integer, minimum: 0, maximum: 900, default: 90 }
      isArchived: { type: boolean, default: false }
      updatedAt: { $ref: './common.yaml#/schemas/Instant' }
