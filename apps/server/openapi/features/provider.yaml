paths:
  /providers:
    get:
      operationId: listProviders
      summary: List the approved providers.
      tags: [provider]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/ProviderCategoryFilter'
        - $ref: '#/components/parameters/ProviderTrustedFilter'
        - $ref: '#/components/parameters/ProviderLanguageFilter'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/Bounds'
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/ProviderSort' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of providers.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProviderPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProvider
      summary: Submit a provider. It is pending until a moderator approves it.
      tags: [provider]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProviderInput' } } }
      responses:
        '201':
          description: The pending provider.
          content: { application/json: { schema: { $ref: '#/components/schemas/Provider' } } }
        default: { $ref: '#/components/responses/Error' }
  /providers/map:
    get:
      operationId: getProviderMap
      summary: Read the pins and clusters of the providers that match the list's filters.
      tags: [provider]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/ProviderCategoryFilter'
        - $ref: '#/components/parameters/ProviderTrustedFilter'
        - $ref: '#/components/parameters/ProviderLanguageFilter'
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: '#/components/parameters/Bounds'
      responses:
        '200':
          description: The markers.
          content: { application/json: { schema: { $ref: '#/components/schemas/MapMarkers' } } }
        default: { $ref: '#/components/responses/Error' }
  /providers/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getProvider
      summary: Read a provider, with the viewer's own review.
      tags: [provider]
      x-access: public
      responses:
        '200':
          description: The provider.
          content: { application/json: { schema: { $ref: '#/components/schemas/Provider' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProvider
      summary: Edit a provider that one submitted.
      description: >-
        A change to the name, phone, website or address, including its city and pin, removes
        `trusted` and makes the provider pending again.
      tags: [provider]
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProviderPatch' } } }
      responses:
        '200':
          description: The updated provider.
          content: { application/json: { schema: { $ref: '#/components/schemas/Provider' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProvider
      summary: Delete a provider that one submitted, with its reviews.
      tags: [provider]
      x-access: account
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /providers/{id}/reviews:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReviews
      summary: List a provider's reviews, newest first.
      tags: [provider]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of reviews.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReview
      summary: Review a provider.
      description: Returns 409 `already_reviewed` for a second review and 403 `own_provider` to the submitter.
      tags: [provider]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewInput' } } }
      responses:
        '201':
          description: The review.
          content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } }
        default: { $ref: '#/components/responses/Error' }
  /reviews/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateReview
      summary: Edit one's own review.
      tags: [provider]
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPatch' } } }
      responses:
        '200':
          description: The updated review.
          content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReview
      summary: Delete one's own review.
      tags: [provider]
      x-access: account
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ProviderCategoryFilter:
      { name: category, in: query, schema: { $ref: '#/components/schemas/ProviderCategory' } }
    ProviderTrustedFilter:
      { name: trusted, in: query, description: True keeps only trusted providers., schema: { type: boolean } }
    ProviderLanguageFilter:
      { name: language, in: query, schema: { $ref: '#/components/schemas/SpokenLanguage' } }
  schemas:
    ProviderCategory:
      type: string
      enum: [lawyer, accountant, relocation, healthcare, real_estate_agent, tradesperson, translator, other]
    ProviderStatus: { type: string, enum: [pending, active, hidden] }
    ProviderSort:
      description: '`distance` requires lat and lng. The default is `rating`, or the best match first with `q`.'
      type: string
      enum: [rating, distance]
    SpokenLanguage:
      description: An ISO 639-1 code.
      type: string
      enum: [es, en, pt, de, fr, it, ru, zh, ar, he]
    ProviderInput:
      type: object
      additionalProperties: false
      required: [name, category, city, address, lat, lng]
      properties: &providerProperties
        name: { type: string, minLength: 2, maxLength: 100 }
        category: { $ref: '#/components/schemas/ProviderCategory' }
        description: { type: string, maxLength: 2000 }
        languages: { type: array, maxItems: 10, uniqueItems: true, items: { $ref: '#/components/schemas/SpokenLanguage' } }
        phone: { $ref: '#/components/schemas/Phone' }
        website: { $ref: '#/components/schemas/Website' }
        city: { $ref: '#/components/schemas/City' }
        address: { type: string, minLength: 2, maxLength: 200 }
        neighborhood: { type: string, maxLength: 80 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    ProviderPatch:
      type: object
      additionalProperties: false
      properties: *providerProperties
    Provider:
      type: object
      required:
        [id, name, category, description, languages, phone, website, city, address, neighborhood, lat, lng,
         trusted, verifiedAt, ratingAvg, ratingCount, starCounts, status, author, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/ProviderCategory' }
        description: { type: string }
        languages: { type: array, items: { $ref: '#/components/schemas/SpokenLanguage' } }
        phone: { $ref: '#/components/schemas/Phone' }
        website: { $ref: '#/components/schemas/Website' }
        city: { $ref: '#/components/schemas/City' }
        address: { type: string }
        neighborhood: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        distanceKm: { type: number, format: double, description: Present when the request has lat and lng. }
        trusted: { type: boolean }
        verifiedAt: { type: string, format: date-time, nullable: true }
        ratingAvg:
          { type: number, format: double, nullable: true, description: Rounded to 1 decimal. Null with no visible review. }
        ratingCount: { type: integer }
        starCounts:
          { type: array, items: { type: integer }, description: 'The number of visible reviews with 1, 2, 3, 4 and 5 stars.' }
        ownReview: { $ref: '#/components/schemas/Review' }
        status: { $ref: '#/components/schemas/ProviderStatus' }
        hiddenReason: { $ref: '#/components/schemas/HiddenReason' }
        author: { $ref: '#/components/schemas/Author' }
        createdAt: { type: string, format: date-time }
    ProviderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Provider' } }
        nextCursor: { type: string, nullable: true }
    ReviewStatus: { type: string, enum: [visible, hidden] }
    ReviewInput:
      type: object
      additionalProperties: false
      required: [stars]
      properties: &reviewProperties
        stars: { type: integer, minimum: 1, maximum: 5 }
        text: { type: string, maxLength: 1000 }
    ReviewPatch:
      type: object
      additionalProperties: false
      properties: *reviewProperties
    Review:
      type: object
      required: [id, providerId, stars, text, status, author, createdAt]
      properties:
        id: { type: string, format: uuid }
        providerId: { type: string, format: uuid }
        stars: { type: integer }
        text: { type: string }
        status: { $ref: '#/components/schemas/ReviewStatus' }
        hiddenReason: { $ref: '#/components/schemas/HiddenReason' }
        author: { $ref: '#/components/schemas/Author' }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
    ReviewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextCursor: { type: string, nullable: true }
