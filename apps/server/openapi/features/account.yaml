paths:
  /me:
    delete:
      operationId: deleteMe
      summary: Delete the account and its content.
      tags: [account]
      x-access: account
      parameters:
        - name: eraseAnswers
          in: query
          description: Delete the account's answers instead of keeping them without an author.
          schema: { type: boolean, default: false }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportMyData
      summary: Read the account's profile, posts and activity.
      tags: [account]
      x-access: account
      x-rate-limit: export
      responses:
        '200':
          description: A consistent snapshot.
          content: { application/json: { schema: { $ref: '#/components/schemas/AccountExport' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AccountExport:
      type: object
      required: [exportedAt, user, records]
      properties:
        exportedAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
        records:
          type: object
          description: One entry per post type, and one per other kind of record, such as saved.
          additionalProperties: true
