paths:
  /events:
    get:
      operationId: listEvents
      summary: List the events that have not ended, by start time.
      description: A cancelled event is listed only for its organizer and for those going.
      tags: [event]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/Bounds'
        - $ref: '#/components/parameters/EventEndsAfter'
        - $ref: '#/components/parameters/EventStartsBefore'
        - $ref: '#/components/parameters/EventGoingFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of events.
          content: { application/json: { schema: { $ref: '#/components/schemas/EventPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEvent
      summary: Publish an event.
      tags: [event]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EventInput' } } }
      responses:
        '201':
          description: The event.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/Error' }
  /events/map:
    get:
      operationId: getEventMap
      summary: Read the pins and clusters of the events that match the list's filters.
      tags: [event]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/Bounds'
        - $ref: '#/components/parameters/EventEndsAfter'
        - $ref: '#/components/parameters/EventStartsBefore'
        - $ref: '#/components/parameters/EventGoingFilter'
      responses:
        '200':
          description: The markers.
          content: { application/json: { schema: { $ref: '#/components/schemas/MapMarkers' } } }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getEvent
      summary: Read an event, including one that has ended or was cancelled.
      tags: [event]
      x-access: public
      responses:
        '200':
          description: The event.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateEvent
      summary: Edit, cancel or reinstate one's own event.
      tags: [event]
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EventPatch' } } }
      responses:
        '200':
          description: The updated event.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEvent
      summary: Delete one's own event.
      tags: [event]
      x-access: account
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}/going:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: addAttendance
      summary: Mark the viewer as going.
      description: Returns 409 `event_cancelled` or `event_ended`.
      tags: [event]
      x-access: member
      responses:
        '204': { description: The viewer is going. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeAttendance
      summary: Mark the viewer as not going.
      tags: [event]
      x-access: account
      responses:
        '204': { description: The viewer is not going. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    EventEndsAfter:
      { name: endsAfter, in: query, schema: { $ref: '#/components/schemas/EventTime' } }
    EventStartsBefore:
      { name: startsBefore, in: query, schema: { $ref: '#/components/schemas/EventTime' } }
    EventGoingFilter:
      name: going
      in: query
      description: True keeps the events that the viewer is going to, which for a visitor is none.
      schema: { type: boolean }
  schemas:
    EventTime: { type: string, format: date-time, maxLength: 40 }
    EventStatus: { type: string, enum: [active, cancelled, hidden] }
    EventLifecycleStatus: { type: string, enum: [active, cancelled] }
    EventInput:
      description: startAt is within two years of now. endAt is later than startAt, by at most 90 days.
      type: object
      additionalProperties: false
      required: [title, startAt, endAt, venue, city, lat, lng]
      properties: &eventProperties
        title: { type: string, minLength: 3, maxLength: 120 }
        description: { type: string, maxLength: 3000 }
        startAt: { $ref: '#/components/schemas/EventTime' }
        endAt: { $ref: '#/components/schemas/EventTime' }
        venue: { type: string, minLength: 2, maxLength: 120 }
        address: { type: string, maxLength: 200 }
        city: { $ref: '#/components/schemas/City' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        imageKey: { $ref: '#/components/schemas/ImageKey' }
    EventPatch:
      type: object
      additionalProperties: false
      properties:
        <<: *eventProperties
        status: { $ref: '#/components/schemas/EventLifecycleStatus' }
    Event:
      type: object
      required:
        [id, title, description, startAt, endAt, venue, address, city, lat, lng, imageKey, goingCount, isGoing, status, author, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        venue: { type: string }
        address: { type: string }
        city: { $ref: '#/components/schemas/City' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        distanceKm: { type: number, format: double, description: Present when the request has lat and lng. }
        imageKey: { $ref: '#/components/schemas/ImageKey' }
        goingCount: { type: integer }
        isGoing: { type: boolean, description: Whether the viewer is going. }
        status: { $ref: '#/components/schemas/EventStatus' }
        hiddenReason: { $ref: '#/components/schemas/HiddenReason' }
        author: { $ref: '#/components/schemas/Author' }
        createdAt: { type: string, format: date-time }
    EventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Event' } }
        nextCursor: { type: string, nullable: true }
