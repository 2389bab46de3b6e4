paths:
  /reports:
    post:
      operationId: createReport
      summary: Report a post or a member. Repeating a report returns the first one.
      tags: [moderation]
      x-access: member
      x-rate-limit: report
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '201':
          description: The report.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/queue:
    get:
      operationId: listModerationQueue
      summary: List auto-hidden items, other reported items and pending providers, each oldest first.
      tags: [moderation]
      x-access: moderator
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/ModerationQueueKind' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses: &itemPageResponses
        '200':
          description: A page of items.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationItemPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/hidden:
    get:
      operationId: listHiddenPosts
      summary: List hidden posts, most recently hidden first.
      tags: [moderation]
      x-access: moderator
      parameters: &pageParameters
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses: *itemPageResponses
  /moderation/banned:
    get:
      operationId: listBannedMembers
      summary: List banned members, newest account first.
      tags: [moderation]
      x-access: moderator
      parameters: *pageParameters
      responses: *itemPageResponses
  /moderation/log:
    get:
      operationId: listModerationLog
      summary: List the moderators' actions, newest first.
      tags: [moderation]
      x-access: moderator
      parameters: *pageParameters
      responses:
        '200':
          description: A page of entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationLogPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/actions:
    post:
      operationId: applyModerationAction
      summary: Act on a post or, for ban and unban, on a member.
      tags: [moderation]
      x-access: moderator
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ModerationActionInput' } } }
      responses:
        '200':
          description: The outcome.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationActionResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/blocks:
    get:
      operationId: listBlockedMembers
      summary: List the members whom the viewer blocked, most recent first.
      tags: [moderation]
      x-access: account
      parameters: *pageParameters
      responses:
        '200':
          description: A page of members.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockedMemberPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/blocks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: blockMember
      summary: Stop seeing a member's posts.
      tags: [moderation]
      x-access: account
      responses:
        '204': { description: Blocked. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockMember
      summary: Undo a block.
      tags: [moderation]
      x-access: account
      responses:
        '204': { description: Not blocked. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    TargetType:
      type: string
      enum: [question, answer, provider, review, listing, classified, event, news, guide, user]
    ReportReason: { type: string, enum: [spam, scam, offensive, wrong_info, other] }
    ReportStatus: { type: string, enum: [open, resolved] }
    ReportInput:
      type: object
      additionalProperties: false
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string, maxLength: 1000 }
    Report:
      type: object
      required: [id, targetType, targetId, reason, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string }
        status: { $ref: '#/components/schemas/ReportStatus' }
        createdAt: { type: string, format: date-time }
    ModerationQueueKind: { type: string, enum: [reported, pending] }
    ModerationAction: { type: string, enum: [hide, restore, dismiss, approve, verify, ban, unban] }
    ModerationActionInput:
      type: object
      additionalProperties: false
      required: [action, targetId]
      properties:
        action: { $ref: '#/components/schemas/ModerationAction' }
        targetId: { type: string, format: uuid }
        reason:
          { type: string, maxLength: 500, description: A report reason code or text. The author of a hidden post sees it. }
        hidePosts: { type: boolean, description: "With ban, also hide all of the member's posts." }
    ModerationActionResult:
      type: object
      required: [changed]
      properties:
        changed: { type: boolean, description: False if the target was already in that state; nothing is logged then. }
    MemberHistory:
      type: object
      required: [id, displayName, role, banned, postCount, reportedCount, hiddenCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        banned: { type: boolean }
        postCount: { type: integer }
        reportedCount: { type: integer, description: 'Items ever reported, deleted ones included.' }
        hiddenCount: { type: integer, description: 'Posts ever hidden by a moderator, deleted ones included.' }
        createdAt: { type: string, format: date-time }
    ModerationItem:
      type: object
      required: [id, targetType, isAutoHidden, reports, createdAt]
      properties:
        id: { type: string, format: uuid, description: The targetId for an action. }
        targetType: { $ref: '#/components/schemas/TargetType' }
        post: { $ref: '#/components/schemas/PostSummary' }
        member: { $ref: '#/components/schemas/MemberHistory' }
        isAutoHidden: { type: boolean }
        reports: { type: array, items: { $ref: '#/components/schemas/Report' }, description: The open reports. }
        createdAt: { type: string, format: date-time, description: The time that the list sorts by. }
    ModerationItemPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationItem' } }
        nextCursor: { type: string, nullable: true }
    ModerationLogEntry:
      type: object
      required: [id, action, targetType, targetId, moderator, member, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/ModerationAction' }
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        post: { $ref: '#/components/schemas/PostSummary' }
        moderator: { $ref: '#/components/schemas/Author' }
        member: { $ref: '#/components/schemas/Author' }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    ModerationLogPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationLogEntry' } }
        nextCursor: { type: string, nullable: true }
    BlockedMember:
      type: object
      required: [id, displayName, blockedAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        blockedAt: { type: string, format: date-time }
    BlockedMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedMember' } }
        nextCursor: { type: string, nullable: true }
