paths:
  /me/notifications:
    get:
      operationId: listNotifications
      summary: List the viewer's notifications, newest first.
      tags: [notification]
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of notifications.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications/count:
    get:
      operationId: countNotifications
      summary: Count the viewer's unread notifications, up to 100.
      tags: [notification]
      x-access: account
      responses: &countResponses
        '200':
          description: The unread count.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationCount' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications/read:
    put:
      operationId: markAllNotificationsRead
      summary: Mark every notification as read.
      tags: [notification]
      x-access: account
      responses: *countResponses
  /me/notifications/{id}/read:
    put:
      operationId: markNotificationRead
      summary: Mark one notification as read.
      tags: [notification]
      x-access: account
      parameters:
        - $ref: '#/components/parameters/Id'
      responses: *countResponses
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      summary: Read the viewer's notification settings.
      tags: [notification]
      x-access: account
      responses: &settingsResponses
        '200':
          description: The settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateNotificationSettings
      summary: Change notification settings. Mail needs a confirmed address.
      tags: [notification]
      x-access: account
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettingsPatch' } } }
      responses: *settingsResponses
components:
  schemas:
    NotificationKind:
      type: string
      enum:
        - answer_created
        - answer_accepted
        - question_created
        - event_changed
        - event_cancelled
        - post_hidden
        - post_restored
        - provider_approved
        - listing_matched
        - queue_item_added
    Notification:
      type: object
      required: [id, kind, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        post: { $ref: '#/components/schemas/PostSummary' }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    NotificationCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    NotificationEvent:
      description: Sent to the sockets that authenticated as the recipient.
      type: object
      required: [type, unreadCount]
      properties:
        type: { type: string, enum: [notifications.updated] }
        unreadCount: { type: integer }
    NotificationSettings:
      type: object
      required: [disabledKinds, helpTopics, helpCities, mailEnabled]
      properties: &settingsProperties
        disabledKinds: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/NotificationKind' } }
        helpTopics:
          { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Topic' }, description: A resident hears of new questions on these. }
        helpCities:
          { type: array, maxItems: 20, items: { $ref: '#/components/schemas/City' }, description: Empty means every city. }
        mailEnabled: { type: boolean }
    NotificationSettingsPatch:
      type: object
      additionalProperties: false
      properties: *settingsProperties
