paths:
  /search:
    get:
      operationId: searchPosts
      summary: Search the public posts of every section.
      description: >-
        Items are grouped by type, best section first and best match first. `limit` applies to each
        type. To page through a section, request that type alone.
      tags: [search]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - name: type
          in: query
          description: The sections to search. The default is all of them.
          schema: { type: array, maxItems: 7, items: { $ref: '#/components/schemas/SearchType' } }
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The matches.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchPage' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SearchType:
      type: string
      enum: [guide, question, provider, listing, classified, event, news]
    SearchHit:
      type: object
      required: [id, type, post, excerpt, isAnswerExcerpt, highlights]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/SearchType' }
        post: { $ref: '#/components/schemas/PostSummary' }
        excerpt: { type: string, description: 'The passage that matches best, or the start of the text.' }
        isAnswerExcerpt: { type: boolean, description: The excerpt comes from one of the question's answers. }
        highlights:
          description: The matching words, spelled as in the title and the excerpt.
          type: array
          items: { type: string }
    SearchPage:
      type: object
      required: [items, nextCursor, truncatedTypes]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SearchHit' } }
        nextCursor: { type: string, nullable: true, description: Null unless exactly one type was requested. }
        truncatedTypes:
          description: The types that have more matches than this page holds.
          type: array
          items: { $ref: '#/components/schemas/SearchType' }
