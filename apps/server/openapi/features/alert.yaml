paths:
  /me/alerts:
    get:
      operationId: listAlerts
      summary: List all of the viewer's rental alerts, newest first.
      tags: [alert]
      x-access: account
      responses:
        '200':
          description: The only page.
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAlert
      summary: Be notified of new listings that match the filters. Equal filters return the existing alert.
      tags: [alert]
      x-access: account
      x-rate-limit: post
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AlertInput' } } }
      responses:
        '201':
          description: The alert.
          content: { application/json: { schema: { $ref: '#/components/schemas/Alert' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/alerts/{id}:
    delete:
      operationId: deleteAlert
      summary: Remove an alert.
      tags: [alert]
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The viewer has no such alert now. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AlertInput:
      type: object
      additionalProperties: false
      required: [filters]
      properties:
        filters: { $ref: '#/components/schemas/ListingFilters' }
    Alert:
      type: object
      required: [id, filters, createdAt]
      properties:
        id: { type: string, format: uuid }
        filters: { $ref: '#/components/schemas/ListingFilters' }
        createdAt: { type: string, format: date-time }
    AlertPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        nextCursor: { type: string, nullable: true }
