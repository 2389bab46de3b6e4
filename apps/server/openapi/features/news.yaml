paths:
  /news:
    get:
      operationId: listNews
      summary: List news, newest first. Items with no city match every city.
      tags: [news]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of news.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createNewsItem
      summary: Publish a news item.
      tags: [news]
      x-access: moderator
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewsInput' } } }
      responses:
        '201':
          description: The published item.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsItem' } } }
        default: { $ref: '#/components/responses/Error' }
  /news/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getNewsItem
      summary: Read a news item.
      tags: [news]
      x-access: public
      responses:
        '200':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsItem' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateNewsItem
      summary: Edit a news item. Its publication date stays.
      tags: [news]
      x-access: moderator
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewsPatch' } } }
      responses:
        '200':
          description: The updated item.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsItem' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteNewsItem
      summary: Delete a news item.
      tags: [news]
      x-access: moderator
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    NewsStatus: { type: string, enum: [published, hidden] }
    NewsHeadline: { type: string, minLength: 1, maxLength: 150 }
    NewsBody: { type: string, minLength: 1, maxLength: 6000 }
    NewsTranslation:
      description: The text in the language other than `language`.
      type: object
      nullable: true
      additionalProperties: false
      required: [headline, body]
      properties:
        headline: { $ref: '#/components/schemas/NewsHeadline' }
        body: { $ref: '#/components/schemas/NewsBody' }
    NewsInput:
      description: '`language` defaults to the language of the Accept-Language header.'
      type: object
      additionalProperties: false
      required: [headline, body]
      properties: &newsProperties
        headline: { $ref: '#/components/schemas/NewsHeadline' }
        body: { $ref: '#/components/schemas/NewsBody' }
        language: { $ref: '#/components/schemas/Language' }
        translation: { $ref: '#/components/schemas/NewsTranslation' }
        imageKey: { $ref: '#/components/schemas/ImageKey' }
        city: { nullable: true, allOf: [{ $ref: '#/components/schemas/City' }] }
    NewsPatch:
      type: object
      additionalProperties: false
      properties: *newsProperties
    NewsItem:
      type: object
      required: [id, headline, body, language, translation, imageKey, city, status, author, publishedAt]
      properties:
        id: { type: string, format: uuid }
        headline: { type: string }
        body: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        translation: { $ref: '#/components/schemas/NewsTranslation' }
        imageKey: { $ref: '#/components/schemas/ImageKey' }
        city: { nullable: true, allOf: [{ $ref: '#/components/schemas/City' }] }
        status: { $ref: '#/components/schemas/NewsStatus' }
        hiddenReason: { $ref: '#/components/schemas/HiddenReason' }
        author: { $ref: '#/components/schemas/Author' }
        publishedAt: { type: string, format: date-time }
    NewsPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NewsItem' } }
        nextCursor: { type: string, nullable: true }
