paths:
  /photos:
    post:
      operationId: uploadPhoto
      summary: Upload a JPEG or a PNG of at most 5 MB. It is removed after 24 hours unless a post uses its key.
      tags: [photo]
      x-access: member
      x-rate-limit: upload
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhotoUpload' } } }
        default: { $ref: '#/components/responses/Error' }
  /photos/{key}:
    get:
      operationId: getPhoto
      summary: Read a photo of a post that the caller may open, or an unattached upload of the caller's.
      tags: [photo]
      x-access: public
      parameters:
        - { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/PhotoKey' } }
        - name: width
          in: query
          description: Selects the smallest stored size (320, 640 or 1600) that is at least this wide, or else the largest.
          schema: { type: integer, minimum: 1, maximum: 10000 }
      responses:
        '200':
          description: The photo.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PhotoKey: { type: string, maxLength: 64, pattern: '^[A-Za-z0-9-]+$' }
    ImageKey:
      description: The PhotoKey of a post that has at most one photo.
      type: string
      nullable: true
      maxLength: 64
      pattern: '^[A-Za-z0-9-]+$'
    PhotoUpload:
      type: object
      required: [key]
      properties:
        key: { $ref: '#/components/schemas/PhotoKey' }
