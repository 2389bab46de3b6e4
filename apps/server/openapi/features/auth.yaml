paths:
  /auth/sign-up:
    post:
      operationId: signUp
      summary: Create an account. Calling this accepts the terms.
      tags: [auth]
      x-access: public
      x-rate-limit: auth
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpInput' } } }
      responses:
        '201':
          description: The first session of the account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Sign in with an email address and a password.
      tags: [auth]
      x-access: public
      x-rate-limit: auth
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInInput' } } }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the token of this request.
      tags: [auth]
      x-access: account
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      summary: Read the signed-in user.
      tags: [auth]
      x-access: account
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      summary: Set up or edit the profile.
      tags: [auth]
      x-access: account
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserPatch' } } }
      responses:
        '200':
          description: The updated user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    NewPassword:
      { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes in UTF-8. }
    Role: { type: string, enum: [member, moderator] }
    SignUpInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
    SignInInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 1000 }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required:
        [id, email, displayName, phone, homeCity, arrivalMonth, isResident, language, role, banned, isProfileComplete, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string, nullable: true }
        phone: { type: string, nullable: true }
        homeCity: { $ref: '#/components/schemas/City' }
        arrivalMonth: { type: string, nullable: true }
        isResident: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
        role: { $ref: '#/components/schemas/Role' }
        banned: { type: boolean }
        isProfileComplete: { type: boolean, description: True once displayName is set. }
        createdAt: { type: string, format: date-time }
    UserPatch:
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, minLength: 2, maxLength: 40 }
        homeCity: { $ref: '#/components/schemas/City' }
        arrivalMonth: { type: string, nullable: true, pattern: '^(19|20)\d\d-(0[1-9]|1[0-2])$' }
        isResident: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
