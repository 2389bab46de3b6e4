paths:
  /ws:
    get:
      operationId: openSocket
      summary: Open the WebSocket for live updates.
      description: |
        Each text frame holds one JSON value: a `SocketRequest` from the client, a `SocketMessage`
        from the server. Any Origin may connect. Events are not replayed, so a client refetches a
        thread after each `subscribed` reply. The server closes the socket with status 1013 whenever
        it may have missed an event.
      tags: [transport]
      x-access: public
      responses:
        '101': { description: The connection is now a WebSocket. }
        '426': { description: The request is not a WebSocket handshake. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SocketRequest:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [subscribe, unsubscribe, authenticate, ping] }
        questionId: { type: string, format: uuid, description: Required by subscribe and unsubscribe. }
        token: { type: string, description: Required by authenticate. }
    SocketMessage:
      anyOf:
        - $ref: '#/components/schemas/SocketReply'
        - $ref: '#/components/schemas/QuestionEvent'
        - $ref: '#/components/schemas/QuestionRemovalEvent'
        - $ref: '#/components/schemas/AnswerEvent'
        - $ref: '#/components/schemas/AnswerRemovalEvent'
        - $ref: '#/components/schemas/NotificationEvent'
    SocketReply:
      description: Each request gets one reply, in order.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [subscribed, unsubscribed, authenticated, pong, error] }
        questionId: { type: string, format: uuid }
        code: { type: string, enum: [invalid_request, unauthenticated, too_many_subscriptions] }
    QuestionEvent:
      type: object
      required: [type, question]
      properties:
        type: { type: string, enum: [question.updated] }
        question: { $ref: '#/components/schemas/Question' }
    AnswerEvent:
      type: object
      required: [type, answer]
      properties:
        type: { type: string, enum: [answer.created, answer.updated] }
        answer: { $ref: '#/components/schemas/Answer' }
    QuestionRemovalEvent:
      type: object
      required: [type, question]
      properties:
        type: { type: string, enum: [question.updated] }
        question: { $ref: '#/components/schemas/RemovedQuestion' }
    AnswerRemovalEvent:
      type: object
      required: [type, answer]
      properties:
        type: { type: string, enum: [answer.updated] }
        answer: { $ref: '#/components/schemas/RemovedAnswer' }
    RemovedQuestion:
      description: A question that was hidden or deleted.
      type: object
      required: [id, status]
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [hidden] }
    RemovedAnswer:
      description: An answer that was hidden or deleted.
      type: object
      required: [id, questionId, status]
      properties:
        id: { type: string, format: uuid }
        questionId: { type: string, format: uuid }
        status: { type: string, enum: [hidden] }
