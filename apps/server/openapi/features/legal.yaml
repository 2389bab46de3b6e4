paths:
  /operator:
    get:
      operationId: getOperator
      summary: Read who runs this server and how to contact them.
      tags: [legal]
      x-access: public
      responses:
        '200':
          description: The operator.
          content: { application/json: { schema: { $ref: '#/components/schemas/Operator' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Operator:
      type: object
      required: [name, contactEmail]
      properties:
        name: { type: string, description: The OPERATOR_NAME setting. }
        contactEmail: { type: string, description: The CONTACT_EMAIL setting. Empty if it is not set. }
