paths:
  workoutImports:
    get:
      operationId: listWorkoutImports
      summary: Lists the imports that can be undone, newest first
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/WorkoutImport' } }
        default: { $ref: './common.yaml#/responses/Problem' }
    post:
      operationId: importWorkouts
      summary: Imports the new workouts of a Strong or Hevy CSV export of up to 20 MiB
      description: >-
        A file that cannot be imported is a 422 with the code invalid_encoding, unknown_format,
        no_workouts, too_many_unreadable_rows, too_many_sets, too_many_exercises,
        weight_unit_required or ambiguous_date_order.
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/schemas/WorkoutImportRequest' } }
      responses:
        '200':
          description: What was imported, or would be in a dry run
          content:
            application/json: { schema: { $ref: '#/schemas/WorkoutImportReport' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  workoutImport:
    delete:
      operationId: undoWorkoutImport
      summary: Removes an import's sessions, except those edited since
      parameters: [{ $ref: './common.yaml#/parameters/Id' }]
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: object
                required: [removedSessionCount, keptSessionCount]
                properties:
                  removedSessionCount: { type: integer }
                  keptSessionCount: { type: integer }
        default: { $ref: './common.yaml#/responses/Problem' }

schemas:
  ImportSource: { type: string, enum: [strong, hevy] }

  WorkoutImportRequest:
    type: object
    additionalProperties: false
    required: [file, timeZone]
    properties:
      file: { type: string, format: binary }
      timeZone: { type: string, maxLength: 64, description: The IANA zone of the file's times. }
      isDryRun: { type: string, enum: ['true', 'false'] }
      weightUnit: { type: string, enum: [kg, lb], description: For weights without a unit. }
      distanceUnit:
        description: For distances without a unit. Defaults to mi when weightUnit is lb, else km.
        type: string
        enum: [km, mi]
      dateOrder:
        description: For a file whose dates can all be read both ways.
        type: string
        enum: [day_first, month_first]
      dumbbellWeight:
        description: Whether the file holds the weight of one dumbbell (the default) or of the pair.
        type: string
        enum: [single, pair]
      exerciseMappings:
        description: >-
          A JSON array of `{ name, exerciseId }` that overrides the matching. A null exerciseId
          makes the exercise the user's own.
        type: string
        maxLength: 500000

  WorkoutImport:
    type: object
    additionalProperties: false
    required: [id, source, sessionCount, setCount, firstDate, lastDate, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      source: { $ref: '#/schemas/ImportSource' }
      sessionCount: { type: integer }
      setCount: { type: integer }
      firstDate: { $ref: './common.yaml#/schemas/Day' }
      lastDate: { $ref: './common.yaml#/schemas/Day' }
      createdAt: { $ref: './common.yaml#/schemas/Instant' }

  WorkoutImportReport:
    description: Counts, dates, exercises and adjustments cover the new sessions only.
    type: object
    additionalProperties: false
    required:
      [
        id,
        source,
        sessionCount,
        setCount,
        existingSessionCount,
        firstDate,
        lastDate,
        assumedUnits,
        exercises,
        adjustmentCounts,
        unreadableRows,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/NullableUuid' }
      source: { $ref: '#/schemas/ImportSource' }
      sessionCount: { type: integer }
      setCount: { type: integer, description: "The file's sets, before any is split." }
      existingSessionCount: { type: integer, description: Sessions that were imported before. }
      firstDate: { type: string, format: date, nullable: true }
      lastDate: { type: string, format: date, nullable: true }
      assumedUnits:
        description: The request's units that were applied to values without a unit.
        type: object
        properties:
          weightUnit: { type: string, enum: [kg, lb] }
          distanceUnit: { type: string, enum: [km, mi] }
      exercises:
        type: array
        items:
          type: object
          required: [name, setCount, exerciseId, loadType]
          properties:
            name: { type: string, description: The name in the file. }
            setCount: { type: integer }
            exerciseId:
              { type: string, nullable: true, description: Null for a new custom exercise. }
            loadType: { $ref: './exercises.yaml#/schemas/LoadType' }
      adjustmentCounts:
        type: object
        additionalProperties: false
        properties:
          splitSet: { type: integer }
          unknownSetType: { type: integer }
          droppedRpe: { type: integer }
          droppedDuration: { type: integer }
          truncatedText: { type: integer }
      unreadableRows:
        type: array
        items:
          type: object
          required: [line, cause]
          properties:
            line: { type: integer }
            cause:
              type: string
              enum:
                [
                  malformed_row,
                  missing_value,
                  invalid_date,
                  invalid_number,
                  ambiguous_number,
                  out_of_range,
                  unknown_unit,
                  workout_too_long,
                ]
            column: { type: string, description: The column's header in the file. }
            value: { type: string }
