paths:
  /me/posts:
    get:
      operationId: listMyPosts
      summary: List the caller's posts in any status, newest first. Answers and reviews are listed only when `type` names them.
      tags: [saved]
      x-access: account
      parameters:
        - { name: type, in: query, schema: { $ref: '#/components/schemas/PostType' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostSummaryPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/saved:
    get:
      operationId: listSavedPosts
      summary: List the saved posts that are still public, most recently saved first.
      tags: [saved]
      x-access: account
      parameters:
        - { name: type, in: query, schema: { $ref: '#/components/schemas/PostType' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostSummaryPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/saved/ids:
    get:
      operationId: listSavedIds
      summary: List the IDs of all the posts that listSavedPosts returns.
      tags: [saved]
      x-access: account
      responses:
        '200':
          description: The IDs, in no particular order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedIds' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/saved/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: savePost
      summary: Save a post. An account holds at most 2,000.
      tags: [saved]
      x-access: account
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unsavePost
      summary: Remove a post from the saved ones.
      tags: [saved]
      x-access: account
      responses:
        '204': { description: Not saved. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SavedIds:
      type: object
      required: [ids]
      properties:
        ids: { type: array, items: { type: string, format: uuid } }
