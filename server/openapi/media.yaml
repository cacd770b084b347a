paths:
  media:
    post:
      operationId: uploadPhoto
      summary: Stores an image of up to 10 MiB and 50 megapixels as a JPEG without metadata
      description: A larger image is a 413, and any other file is a 415.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: Success
          content:
            application/json: { schema: { $ref: '#/schemas/PhotoReference' } }
        default: { $ref: './common.yaml#/responses/Problem' }

  photo:
    get:
      operationId: getPhoto
      summary: Returns one of the caller's photos
      parameters:
        - { name: photoKey, in: path, required: true, schema: { $ref: '#/schemas/PhotoKey' } }
      responses:
        '200':
          description: Success
          content:
            image/jpeg: { schema: { type: string, format: binary } }
        default: { $ref: './common.yaml#/responses/Problem' }

schemas:
  PhotoKey: { type: string, minLength: 1, maxLength: 100 }

  PhotoReference:
    type: object
    additionalProperties: false
    required: [photoKey]
    properties:
      photoKey: { $ref: '#/schemas/PhotoKey' }
