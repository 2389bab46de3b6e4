paths:
  /classifieds:
    get:
      operationId: listClassifieds
      summary: List the unsold ads, newest first, or best match first with `q`.
      tags: [classified]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/CityFilter'
        - { name: category, in: query, schema: { $ref: '#/components/schemas/ClassifiedCategory' } }
        - { name: condition, in: query, schema: { $ref: '#/components/schemas/ClassifiedCondition' } }
        - { name: free, in: query, schema: { type: boolean } }
        - name: currency
          in: query
          description: Selects the ads priced in this currency. Required with minPrice or maxPrice.
          schema: { $ref: '#/components/schemas/Currency' }
        - { name: minPrice, in: query, schema: &classifiedPriceBound { type: number, format: double, minimum: 0, maximum: 9999999999 } }
        - { name: maxPrice, in: query, schema: *classifiedPriceBound }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of ads.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClassifiedPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createClassified
      summary: Publish an ad. It needs contactPhone, contactEmail or both.
      tags: [classified]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClassifiedInput' } } }
      responses:
        '201':
          description: The new ad.
          content: { application/json: { schema: { $ref: '#/components/schemas/Classified' } } }
        default: { $ref: '#/components/responses/Error' }
  /classifieds/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getClassified
      summary: Read an ad with its description and contact details.
      tags: [classified]
      x-access: public
      responses:
        '200':
          description: The ad.
          content: { application/json: { schema: { $ref: '#/components/schemas/Classified' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateClassified
      summary: Edit an ad, mark it sold or relist it.
      tags: [classified]
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClassifiedPatch' } } }
      responses:
        '200':
          description: The updated ad.
          content: { application/json: { schema: { $ref: '#/components/schemas/Classified' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteClassified
      summary: Delete an ad.
      tags: [classified]
      x-access: account
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ClassifiedCategory: { type: string, enum: [furniture, electronics, vehicles, home, clothing, other] }
    ClassifiedCondition: { type: string, enum: [new, used] }
    ClassifiedStatus: { type: string, enum: [active, sold, hidden] }
    ClassifiedStatusInput: { type: string, enum: [active, sold] }
    ClassifiedInput:
      type: object
      additionalProperties: false
      required: [title, category, condition, city]
      properties: &classifiedProperties
        title: { type: string, minLength: 2, maxLength: 100 }
        description: { type: string, maxLength: 3000 }
        category: { $ref: '#/components/schemas/ClassifiedCategory' }
        condition: { $ref: '#/components/schemas/ClassifiedCondition' }
        price:
          description: Null for a free item. Giving an ad its first price requires currency.
          type: number
          format: double
          nullable: true
          minimum: 0.01
          maximum: 9999999999
        currency: { $ref: '#/components/schemas/Currency' }
        city: { $ref: '#/components/schemas/City' }
        photoKeys: { type: array, maxItems: 8, uniqueItems: true, items: { $ref: '#/components/schemas/PhotoKey' } }
        contactPhone: { $ref: '#/components/schemas/Phone' }
        contactEmail: { $ref: '#/components/schemas/ContactEmail' }
    ClassifiedPatch:
      type: object
      additionalProperties: false
      properties:
        <<: *classifiedProperties
        status: { $ref: '#/components/schemas/ClassifiedStatusInput' }
    Classified:
      description: A list omits description, contactPhone and contactEmail.
      type: object
      required: [id, author, title, category, condition, price, currency, city, photoKeys, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        title: { type: string }
        description: { type: string }
        category: { $ref: '#/components/schemas/ClassifiedCategory' }
        condition: { $ref: '#/components/schemas/ClassifiedCondition' }
        price: { type: number, format: double, nullable: true }
        currency: { $ref: '#/components/schemas/Currency' }
        city: { $ref: '#/components/schemas/City' }
        photoKeys: { type: array, items: { $ref: '#/components/schemas/PhotoKey' } }
        contactPhone: { type: string }
        contactEmail: { type: string }
        status: { $ref: '#/components/schemas/ClassifiedStatus' }
        hiddenReason: { $ref: '#/components/schemas/HiddenReason' }
        createdAt: { type: string, format: date-time }
    ClassifiedPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Classified' } }
        nextCursor: { type: string, nullable: true }
