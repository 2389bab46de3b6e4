paths:
  /questions:
    get:
      operationId: listQuestions
      summary: List public questions, newest first, or best match first with `q`.
      tags: [question]
      x-access: public
      parameters:
        - { name: topic, in: query, schema: { $ref: '#/components/schemas/Topic' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/PublicQuestionStatus' } }
        - name: unanswered
          in: query
          description: If true, only open questions that have no answer.
          schema: { type: boolean }
        - $ref: '#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of questions.
          content: { application/json: { schema: { $ref: '#/components/schemas/QuestionPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createQuestion
      summary: Ask a question.
      tags: [question]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuestionInput' } } }
      responses:
        '201': &questionResponse
          description: The question.
          content: { application/json: { schema: { $ref: '#/components/schemas/Question' } } }
        default: { $ref: '#/components/responses/Error' }
  /questions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getQuestion
      summary: Read a question.
      tags: [question]
      x-access: public
      responses:
        '200': *questionResponse
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateQuestion
      summary: Edit one's own question. A closed question stays closed.
      tags: [question]
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuestionPatch' } } }
      responses:
        '200': *questionResponse
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteQuestion
      summary: Delete one's own question and its answers.
      tags: [question]
      x-access: account
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /questions/{id}/accepted-answer:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: acceptAnswer
      summary: Accept an answer to one's own question, in place of any accepted before.
      tags: [question]
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AcceptedAnswerInput' } } }
      responses:
        '200': *questionResponse
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: clearAcceptedAnswer
      summary: Leave one's own question with no accepted answer.
      tags: [question]
      x-access: member
      responses:
        '204': { description: Cleared. }
        default: { $ref: '#/components/responses/Error' }
  /questions/{id}/answers:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listAnswers
      summary: List a question's answers, the accepted one first, then by upvotes, then oldest first.
      tags: [question]
      x-access: public
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of answers.
          content: { application/json: { schema: { $ref: '#/components/schemas/AnswerPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAnswer
      summary: Answer a question. A closed question is a 409 with the code `question_closed`.
      tags: [question]
      x-access: member
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: &answerRequest
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnswerInput' } } }
      responses:
        '201': &answerResponse
          description: The answer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Answer' } } }
        default: { $ref: '#/components/responses/Error' }
  /answers/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAnswer
      summary: Read an answer.
      tags: [question]
      x-access: public
      responses:
        '200': *answerResponse
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAnswer
      summary: Edit one's own answer.
      tags: [question]
      x-access: member
      requestBody: *answerRequest
      responses:
        '200': *answerResponse
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAnswer
      summary: Delete one's own answer.
      tags: [question]
      x-access: account
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /answers/{id}/upvote:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: addUpvote
      summary: Upvote an answer. One's own is a 403 with the code `own_answer`.
      tags: [question]
      x-access: member
      responses:
        '200': *answerResponse
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeUpvote
      summary: Remove one's upvote.
      tags: [question]
      x-access: member
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }
  /me/answer-counts:
    get:
      operationId: getAnswerCounts
      summary: Count the viewer's public answers.
      tags: [question]
      x-access: account
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/AnswerCounts' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    QuestionStatus: { type: string, enum: [open, answered, closed, hidden] }
    PublicQuestionStatus: { type: string, enum: [open, answered, closed] }
    AnswerStatus: { type: string, enum: [visible, hidden] }
    Question:
      type: object
      required: [id, author, title, body, topic, city, status, acceptedAnswerId, answerCount, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        title: { type: string }
        body: { type: string }
        topic: { $ref: '#/components/schemas/Topic' }
        city: { $ref: '#/components/schemas/City' }
        status: { $ref: '#/components/schemas/QuestionStatus' }
        hiddenReason: { $ref: '#/components/schemas/HiddenReason' }
        acceptedAnswerId: { type: string, format: uuid, nullable: true }
        answerCount: { type: integer, description: Hidden answers are not counted. }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: The last activity. The question closes 90 days after it. }
        editedAt: { type: string, format: date-time }
    QuestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Question' } }
        nextCursor: { type: string, nullable: true }
    QuestionInput:
      type: object
      additionalProperties: false
      required: [title, topic, city]
      properties: &questionProperties
        title: { type: string, minLength: 10, maxLength: 150 }
        body: { type: string, maxLength: 3000 }
        topic: { $ref: '#/components/schemas/Topic' }
        city: { $ref: '#/components/schemas/City' }
    QuestionPatch:
      type: object
      additionalProperties: false
      properties: *questionProperties
    AcceptedAnswerInput:
      type: object
      additionalProperties: false
      required: [answerId]
      properties:
        answerId: { type: string, format: uuid }
    Answer:
      type: object
      required: [id, questionId, author, authorIsResident, body, upvotes, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        questionId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        authorIsResident: { type: boolean, description: "Self-declared, and copied from the profile when the answer was posted." }
        body: { type: string }
        upvotes: { type: integer }
        isUpvoted: { type: boolean, description: Whether the viewer upvoted it. Absent for a visitor and in live events. }
        status: { $ref: '#/components/schemas/AnswerStatus' }
        hiddenReason: { $ref: '#/components/schemas/HiddenReason' }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
    AnswerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Answer' } }
        nextCursor: { type: string, nullable: true }
    AnswerInput:
      type: object
      additionalProperties: false
      required: [body]
      properties:
        body: { type: string, minLength: 1, maxLength: 3000 }
    AnswerCounts:
      type: object
      required: [answerCount, acceptedCount]
      properties:
        answerCount: { type: integer }
        acceptedCount: { type: integer }
