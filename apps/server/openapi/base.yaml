openapi: 3.0.3
info:
  title: Rambla API
  version: 1.0.0
  description: |
    Each operation states who may call it in `x-access`:
    `public` (anyone; a token is optional), `account` (any signed-in user, banned ones included),
    `member` (signed in, not banned, profile complete) or `moderator`.
    `x-rate-limit` names the limit that counts the call; any other write counts against `write`.

    Strings other than passwords are trimmed, NFC-normalized and given LF line ends before
    validation. Lengths count Unicode code points. Unknown request fields are refused.
servers:
  - url: /v1
security:
  - {}
  - bearerToken: []
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      { name: cursor, in: query, schema: { type: string, maxLength: 500 } }
    Limit:
      { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
    SearchText:
      { name: q, in: query, schema: { type: string, maxLength: 300 } }
    CityFilter:
      { name: city, in: query, schema: { $ref: '#/components/schemas/City' } }
    Lat:
      { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
    Lng:
      { name: lng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
    RadiusKm:
      name: radiusKm
      in: query
      description: Requires lat and lng.
      schema: { type: number, format: double, minimum: 0.1, maximum: 1000 }
    Bounds:
      name: bounds
      in: query
      description: 'A map area in degrees, edges included: south,west,north,east.'
      schema: { type: string, maxLength: 120 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: Repeating a request with the same key returns the record that the first one created.
      schema: { type: string, minLength: 1, maxLength: 200, pattern: '^[ -~]+$' }
  responses:
    Error:
      description: An RFC 9457 problem.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string, description: Stable identifier that clients translate. }
        detail: { type: string }
        fieldErrors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
          x-go-type-skip-optional-pointer: true
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, description: 'Dotted path, such as steps.0.title.' }
        code:
          type: string
          description: >-
            required, invalid, too_short, too_long, too_small, too_large, too_few, too_many,
            or a code specific to the operation.
        limit: { type: number, format: double }
    City: { type: string, enum: [montevideo, punta_del_este, other] }
    Language: { type: string, enum: [es, en] }
    Currency: { type: string, enum: [UYU, USD] }
    Topic:
      type: string
      enum: [banks, cedula, healthcare, schools, neighborhoods, everyday, other]
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Price: { type: number, format: double, minimum: 0.01, maximum: 9999999999 }
    Email: { type: string, maxLength: 254, pattern: '^[^\s@<>,;"()]+@[^\s@<>,;"()]+\.[^\s@<>,;"().]+$' }
    Author:
      description: Null for a former member.
      type: object
      nullable: true
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    HiddenReason:
      description: Present while the post is hidden. A report reason code or a moderator's text.
      type: string
    PostType:
      type: string
      enum: [question, answer, provider, review, listing, classified, event, news, guide]
    PostSummary:
      description: A post of any type, as shown in mixed lists.
      type: object
      required: [id, type, title, excerpt, status, author, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PostType' }
        parentId: { type: string, format: uuid, description: The question of an answer or the provider of a review. }
        title:
          type: string
          description: >-
            The neighborhood of a listing. For an answer or a review it is the parent's title, or empty
            while the parent is hidden from the caller.
        excerpt: { type: string, description: The first 200 code points of the text. }
        category: { type: string, description: "The post's topic, kind or category value." }
        status: { type: string, description: A status value of the post's type. }
        hiddenReason: { $ref: '#/components/schemas/HiddenReason' }
        city: { $ref: '#/components/schemas/City' }
        photoKey: { type: string }
        price: { $ref: '#/components/schemas/Price' }
        currency: { $ref: '#/components/schemas/Currency' }
        startAt: { type: string, format: date-time }
        author: { $ref: '#/components/schemas/Author' }
        createdAt: { type: string, format: date-time }
    PostSummaryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PostSummary' } }
        nextCursor: { type: string, nullable: true }
    MapMarkers:
      description: Every match in an area, each counted in exactly one pin or one cluster.
      type: object
      required: [total, pins, clusters]
      properties:
        total: { type: integer }
        pins: { type: array, items: { $ref: '#/components/schemas/MapPin' } }
        clusters: { type: array, items: { $ref: '#/components/schemas/MapCluster' } }
    MapPin:
      type: object
      required: [id, lat, lng]
      properties:
        id: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        title: { type: string, description: The name of a provider or the title of an event. }
        price: { $ref: '#/components/schemas/Price' }
        currency: { $ref: '#/components/schemas/Currency' }
    MapCluster:
      type: object
      required: [lat, lng, count, bounds]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        count: { type: integer }
        bounds: { type: string, description: A bounds parameter value that selects this cluster's matches. }
