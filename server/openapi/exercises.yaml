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

  exercises:
    get:
      operationId: listExercises
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The whole catalog, ordered by name
          headers:
            ETag: { schema: { type: string } }
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, maxItems: 2000, items: { $ref: '#/schemas/Exercise' } }
        '304': { description: The catalog still has the ETag in If-None-Match }
        default: { $ref: './common.yaml#/responses/Problem' }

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

  MovementPattern:
    type: string
    enum:
      [
        squat,
        hinge,
        lunge,
        horizontal_push,
        vertical_push,
        horizontal_pull,
        vertical_pull,
        olympic_lift,
        plyometric,
        carry,
        chest_fly,
        pullover,
        shrug,
        back_extension,
        lateral_raise,
        front_raise,
        rear_delt,
        shoulder_rotation,
        scapular_control,
        elbow_flexion,
        elbow_extension,
        wrist_and_grip,
        knee_extension,
        knee_flexion,
        hip_extension,
        hip_abduction,
        hip_adduction,
        calf_raise,
        dorsiflexion,
        core_flexion,
        core_anti_extension,
        core_rotation,
        core_anti_rotation,
        core_lateral,
        steady_cardio,
        interval_cardio,
        static_stretch,
        dynamic_mobility,
        foam_rolling,
      ]

  Exercise:
    type: object
    additionalProperties: false
    required:
      [
        id,
        name,
        aliases,
        category,
        equipment,
        primaryMuscles,
        secondaryMuscles,
        movementPattern,
        difficulty,
        popularity,
        trackingType,
        loadType,
        defaultRestSec,
        formCheckEligible,
        formCheckLift,
        instructions,
        commonMistake,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Key' }
      name: { type: string, minLength: 1, maxLength: 120 }
      aliases: { type: array, maxItems: 20, items: { type: string, maxLength: 120 } }
      category: { $ref: '#/schemas/Category' }
      equipment:
        description: Every listed item is needed.
        type: array
        maxItems: 20
        items: { $ref: './common.yaml#/schemas/Equipment' }
      primaryMuscles:
        { type: array, minItems: 1, maxItems: 16, items: { $ref: '#/schemas/Muscle' } }
      secondaryMuscles: { type: array, maxItems: 16, items: { $ref: '#/schemas/Muscle' } }
      movementPattern: { $ref: '#/schemas/MovementPattern' }
      difficulty: { $ref: './common.yaml#/schemas/Experience' }
      popularity:
        description: 5 is a staple that a coach picks first.
        type: integer
        minimum: 1
        maximum: 5
      trackingType: { $ref: '#/schemas/TrackingType' }
      loadType: { $ref: '#/schemas/LoadType' }
      defaultRestSec: { type: integer, minimum: 0, maximum: 900 }
      formCheckEligible: { type: boolean }
      formCheckLift:
        type: string
        nullable: true
        enum:
          [
            squat,
            deadlift,
            romanian-deadlift,
            bench-press,
            overhead-press,
            push-up,
            lunge,
            pull-up,
            curl,
            row,
            null,
          ]
      instructions: { type: string, maxLength: 2000, description: One step a line. }
      commonMistake: { type: string, minLength: 1, maxLength: 300 }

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
