paths:
  /guides:
    get:
      operationId: listGuides
      summary: List whole guides, oldest first, which is their order within a checklist phase.
      tags: [guide]
      x-access: public
      parameters:
        - { name: topic, in: query, schema: { $ref: '#/components/schemas/Topic' } }
        - name: status
          in: query
          description: Defaults to published. Drafts are listed for moderators only.
          schema: { $ref: '#/components/schemas/GuideInputStatus' }
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of guides.
          content: { application/json: { schema: { $ref: '#/components/schemas/GuidePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createGuide
      summary: Publish a guide or save it as a draft.
      tags: [guide]
      x-access: moderator
      x-rate-limit: post
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GuideInput' } } }
      responses:
        '201':
          description: The new guide.
          content: { application/json: { schema: { $ref: '#/components/schemas/Guide' } } }
        default: { $ref: '#/components/responses/Error' }
  /guides/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getGuide
      summary: Read a guide.
      tags: [guide]
      x-access: public
      responses:
        '200':
          description: The guide.
          content: { application/json: { schema: { $ref: '#/components/schemas/Guide' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateGuide
      summary: Edit or publish a guide, or return it to draft.
      tags: [guide]
      x-access: moderator
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GuidePatch' } } }
      responses:
        '200':
          description: The updated guide.
          content: { application/json: { schema: { $ref: '#/components/schemas/Guide' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteGuide
      summary: Delete a guide and every member's progress in it.
      tags: [guide]
      x-access: moderator
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /guides/{id}/reviewed:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: markGuideReviewed
      summary: Set lastReviewedAt to the current time.
      tags: [guide]
      x-access: moderator
      responses:
        '204': { description: Marked. }
        default: { $ref: '#/components/responses/Error' }
  /me/checklist:
    get:
      operationId: getChecklistProgress
      summary: Read the steps that the signed-in user has completed.
      tags: [guide]
      x-access: account
      responses:
        '200':
          description: The progress.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistProgress' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateChecklistProgress
      summary: Complete or reopen steps. Other steps keep their state, and unknown IDs are ignored.
      tags: [guide]
      x-access: account
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistProgressPatch' } } }
      responses:
        '200':
          description: The merged progress.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistProgress' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    GuideStatus: { type: string, enum: [draft, published, hidden] }
    GuideInputStatus: { type: string, enum: [draft, published] }
    GuidePhase:
      description: The guide's part of the checklist. With `none` it is not on the checklist.
      type: string
      enum: [before_travel, first_week, first_month, first_three_months, none]
    GuideAudience:
      type: string
      enum: [everyone, mercosur, non_mercosur, parents, drivers, workers]
    GuideTitle: { type: string, minLength: 1, maxLength: 120 }
    GuideSummary: { type: string, maxLength: 300 }
    GuideStepBody: { type: string, minLength: 1, maxLength: 2000 }
    GuideTranslation:
      description: The text in the language other than `language`. The guide and all its steps have one, or none does.
      type: object
      nullable: true
      additionalProperties: false
      required: [title]
      properties:
        title: { $ref: '#/components/schemas/GuideTitle' }
        summary: { $ref: '#/components/schemas/GuideSummary' }
    GuideStepTranslation:
      type: object
      nullable: true
      additionalProperties: false
      required: [title, body]
      properties:
        title: { $ref: '#/components/schemas/GuideTitle' }
        body: { $ref: '#/components/schemas/GuideStepBody' }
    GuideStepInput:
      type: object
      additionalProperties: false
      required: [title, body]
      properties: &guideStepProperties
        id:
          type: string
          format: uuid
          description: Progress refers to it. A step sent without the ID of one of the guide's steps gets a new ID.
        title: { $ref: '#/components/schemas/GuideTitle' }
        body: { $ref: '#/components/schemas/GuideStepBody' }
        translation: { $ref: '#/components/schemas/GuideStepTranslation' }
        agency: { type: string, maxLength: 80, x-go-type-skip-optional-pointer: true }
        website: { $ref: '#/components/schemas/Website' }
        audience: { $ref: '#/components/schemas/GuideAudience' }
    GuideStep:
      type: object
      required: [id, title, body, translation, agency, website, audience]
      properties: *guideStepProperties
    GuideInput:
      description: >-
        Defaults: the language of the Accept-Language header, phase `none`, audience `everyone` and
        status `published`.
      type: object
      additionalProperties: false
      required: [topic, title, steps]
      properties: &guideProperties
        topic: { $ref: '#/components/schemas/Topic' }
        title: { $ref: '#/components/schemas/GuideTitle' }
        summary: { $ref: '#/components/schemas/GuideSummary' }
        language: { $ref: '#/components/schemas/Language' }
        translation: { $ref: '#/components/schemas/GuideTranslation' }
        steps:
          { type: array, minItems: 1, maxItems: 20, items: { $ref: '#/components/schemas/GuideStepInput' } }
        phase: { $ref: '#/components/schemas/GuidePhase' }
        audience: { $ref: '#/components/schemas/GuideAudience' }
        relatedQuestionIds:
          { type: array, maxItems: 10, uniqueItems: true, items: { type: string, format: uuid } }
        status: { $ref: '#/components/schemas/GuideInputStatus' }
        version:
          { type: integer, minimum: 1, maximum: 1000000000, description: The version that an edit is based on. A stale one gets a 409. }
    GuidePatch:
      type: object
      additionalProperties: false
      properties: *guideProperties
    Guide:
      type: object
      required:
        - id
        - topic
        - title
        - summary
        - language
        - translation
        - steps
        - phase
        - audience
        - relatedQuestionIds
        - relatedQuestions
        - lastReviewedAt
        - version
        - status
        - author
        - createdAt
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        topic: { $ref: '#/components/schemas/Topic' }
        title: { type: string }
        summary: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        translation: { $ref: '#/components/schemas/GuideTranslation' }
        steps: { type: array, items: { $ref: '#/components/schemas/GuideStep' } }
        phase: { $ref: '#/components/schemas/GuidePhase' }
        audience: { $ref: '#/components/schemas/GuideAudience' }
        relatedQuestionIds:
          description: Only the questions that the viewer may open.
          type: array
          items: { type: string, format: uuid }
        relatedQuestions: { type: array, items: { $ref: '#/components/schemas/PostSummary' } }
        lastReviewedAt:
          description: Null until the guide is first published or marked as reviewed.
          type: string
          format: date-time
          nullable: true
        status: { $ref: '#/components/schemas/GuideStatus' }
        hiddenReason: { $ref: '#/components/schemas/HiddenReason' }
        author: { $ref: '#/components/schemas/Author' }
        createdAt: { type: string, format: date-time }
    GuidePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Guide' } }
        nextCursor: { type: string, nullable: true }
    ChecklistProgress:
      type: object
      required: [completedStepIds]
      properties:
        completedStepIds: { type: array, items: { type: string, format: uuid } }
    ChecklistProgressPatch:
      description: A step in both lists is reopened.
      type: object
      additionalProperties: false
      properties:
        completedStepIds: &changedStepIds
          type: array
          maxItems: 5000
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        reopenedStepIds: *changedStepIds
