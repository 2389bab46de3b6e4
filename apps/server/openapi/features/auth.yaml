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
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Sign in or sign up with a Google ID token. Calling this accepts the terms.
      tags: [auth]
      x-access: public
      x-rate-limit: auth
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GoogleSignInInput' } } }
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
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a password reset code.
      tags: [auth]
      x-access: public
      x-rate-limit: auth
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetInput' } } }
      responses:
        '204': { description: The same response whether or not the address has an account. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password with a mailed code, revoking every earlier token.
      tags: [auth]
      x-access: public
      x-rate-limit: auth
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetConfirmationInput' } } }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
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
  /me/password:
    put:
      operationId: changePassword
      summary: Change the password, revoking every other token.
      tags: [auth]
      x-access: account
      x-rate-limit: auth
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChangeInput' } } }
      responses:
        '204': { description: Changed. }
        default: { $ref: '#/components/responses/Error' }
  /me/email-confirmation:
    post:
      operationId: requestEmailConfirmation
      summary: Mail a code that confirms the account's address.
      tags: [auth]
      x-access: account
      x-rate-limit: auth
      responses:
        '204': { description: Queued. }
        default: { $ref: '#/components/responses/Error' }
  /me/email-confirmation/confirm:
    post:
      operationId: confirmEmail
      summary: Confirm the account's address with a mailed code.
      tags: [auth]
      x-access: account
      x-rate-limit: auth
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailConfirmationInput' } } }
      responses:
        '200':
          description: The updated user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    NewPassword:
      { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes in UTF-8. }
    ExistingPassword: { type: string, minLength: 1, maxLength: 1000 }
    EmailCode:
      { type: string, minLength: 1, maxLength: 40, description: Characters other than digits are ignored. }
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
        password: { $ref: '#/components/schemas/ExistingPassword' }
    GoogleSignInInput:
      type: object
      additionalProperties: false
      required: [idToken]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8000 }
    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetConfirmationInput:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/EmailCode' }
        password: { $ref: '#/components/schemas/NewPassword' }
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/ExistingPassword' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    EmailConfirmationInput:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/EmailCode' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required:
        [id, email, emailConfirmed, hasPassword, displayName, phone, homeCity, arrivalMonth, isResident, language, role, banned, isProfileComplete, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        emailConfirmed: { type: boolean }
        hasPassword: { type: boolean, description: False if the account signs in only with Google. }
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
        phone: { $ref: '#/components/schemas/Phone' }
        homeCity: { $ref: '#/components/schemas/City' }
        arrivalMonth: { type: string, nullable: true, pattern: '^(19|20)\d\d-(0[1-9]|1[0-2])$' }
        isResident: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
