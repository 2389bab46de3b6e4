paths:
  /home:
    get:
      operationId: getHome
      summary: Read the content of the Home screen, in at most 8 KB compressed.
      tags: [home]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
      responses:
        '200':
          description: The content.
          content: { application/json: { schema: { $ref: '#/components/schemas/Home' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Home:
      type: object
      required: [news, events, areEventsNearby, questions]
      properties:
        news:
          description: The latest items for the city or for no city.
          type: array
          maxItems: 5
          items: { $ref: '#/components/schemas/HomeNewsItem' }
        events:
          description: The next events within 25 km of lat and lng or, if there are none, in the city.
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/HomeEvent' }
        areEventsNearby: { type: boolean, description: Whether the events were selected by lat and lng. }
        questions:
          description: The city's newest open questions.
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/HomeQuestion' }
    HomeNewsItem:
      type: object
      required: [id, headline, language, imageKey, publishedAt]
      properties:
        id: { type: string, format: uuid }
        headline: { type: string, description: 'In the language of the Accept-Language header, if the item has it.' }
        language: { $ref: '#/components/schemas/Language' }
        imageKey: { $ref: '#/components/schemas/ImageKey' }
        publishedAt: { type: string, format: date-time }
    HomeEvent:
      type: object
      required: [id, title, startAt, endAt, venue, status]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        venue: { type: string }
        status: { $ref: '#/components/schemas/EventStatus' }
        distanceKm: { type: number, format: double }
    HomeQuestion:
      type: object
      required: [id, title, topic, city, status, answerCount, author, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        topic: { $ref: '#/components/schemas/Topic' }
        city: { $ref: '#/components/schemas/City' }
        status: { $ref: '#/components/schemas/QuestionStatus' }
        answerCount: { type: integer }
        author: { $ref: '#/components/schemas/Author' }
        createdAt: { type: string, format: date-time }
