parameters:
  Id: { name: id, in: path, required: true, schema: { $ref: '#/schemas/Uuid' } }
  Key: { name: id, in: path, required: true, schema: { $ref: '#/schemas/Key' } }
  Date: { name: date, in: path, required: true, schema: { $ref: '#/schemas/Day' } }
  UpdatedAt:
    name: updatedAt
    in: query
    description: The time of the deletion. Defaults to now.
    allowReserved: true
    schema: { $ref: '#/schemas/Instant' }

responses:
  Deleted:
    description: The latest version of the record is a deletion
  Problem:
    description: An RFC 9457 problem document
    content:
      application/problem+json: { schema: { $ref: '#/schemas/Problem' } }

schemas:
  Uuid: { type: string, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$', maxLength: 36 }
  NullableUuid:
    {
      type: string,
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
      maxLength: 36,
      nullable: true,
    }
  Key: { type: string, pattern: '^[a-z0-9][a-z0-9_-]*$', maxLength: 100 }
  Day: { type: string, format: date, pattern: '^(19|2[0-9])', maxLength: 10 }
  Instant: { type: string, format: date-time, pattern: '^(19|2[0-9])', maxLength: 35 }
  NullableInstant:
    { type: string, format: date-time, pattern: '^(19|2[0-9])', maxLength: 35, nullable: true }
  Email: { type: string, maxLength: 254, description: Trimmed and compared without letter case. }
  Rpe: { type: number, minimum: 6, maximum: 10, multipleOf: 0.5, nullable: true }
  Role: { type: string, enum: [athlete, coach] }
  Tier: { type: string, enum: [starter, pro] }
  Goal: { type: string, enum: [fat_loss, muscle_gain, strength, general_fitness] }
  Experience: { type: string, enum: [beginner, intermediate, advanced] }
  Equipment:
    {
      type: string,
      enum:
        [
          barbell,
          dumbbell,
          kettlebell,
          bench,
          cable,
          machine,
          pull_up_bar,
          dip_bars,
          resistance_band,
          cardio_machine,
          medicine_ball,
          stability_ball,
          suspension_trainer,
          plyo_box,
          ab_wheel,
          jump_rope,
          foam_roller,
        ],
    }
  Problem:
    type: object
    required: [title, status, code, detail]
    properties:
      title: { type: string }
      status: { type: integer }
      code: { type: string, description: A stable identifier of the cause. }
      detail: { type: string }
      errors:
        type: array
        items:
          type: object
          properties:
            path: { type: string }
            message: { type: string }
