import type {
  GoogleSignInInput,
  PasswordChangeInput,
  PasswordResetConfirmationInput,
  SignInInput,
  SignUpInput,
} from '@/api/generated';

import type { AccountRequest, Handlers, OperationRequest } from '../operation';
import { ProblemError } from '../problem';
import { store, type StoredUser } from '../store';

function insertUser(email: string, password?: string): StoredUser {
  return store.users.insert({
    email: email.toLowerCase(),
    password,
    hasPassword: password !== undefined,
    homeCity: 'montevideo',
    language: 'es',
    role: 'member',
    notificationSettings: {},
  });
}

function findUser(email: string): StoredUser | undefined {
  return store.users.findOne({ email: email.toLowerCase() });
}

function createSession(user: StoredUser | undefined): object {
  if (!user) throw new ProblemError(401, 'invalid_credentials', 'email or password is incorrect');
  return { token: store.sessions.insert({ userId: user.id }).id, user };
}

function logCodeNotice(): void {
  console.log('[stand-in] No mail is sent. Any code is accepted.');
}

export const accountHandlers: Handlers = {
  signUp({ body }: OperationRequest<SignUpInput>) {
    if (findUser(body.email)) throw new ProblemError(409, 'email_taken', 'email has an account');
    return createSession(insertUser(body.email, body.password));
  },
  signIn: ({ body: { email, password } }: OperationRequest<SignInInput>) =>
    createSession(store.users.findOne({ email: email.toLowerCase(), password })),
  signInWithGoogle({ body }: OperationRequest<GoogleSignInInput>) {
    const email = body.idToken.replace('stand-in:', '');
    return createSession(findUser(email) ?? insertUser(email));
  },
  signOut: ({ token }) => store.sessions.deleteAll({ id: token }),
  requestPasswordReset: logCodeNotice,
  confirmPasswordReset({
    body: { email, password },
  }: OperationRequest<PasswordResetConfirmationInput>) {
    const user = findUser(email);
    return createSession(user && Object.assign(user, { password, hasPassword: true }));
  },
  changePassword({ viewer, body }: AccountRequest<PasswordChangeInput>) {
    viewer.password = body.newPassword;
  },
  requestEmailConfirmation: logCodeNotice,
  confirmEmail: ({ viewer }) => Object.assign(viewer, { emailConfirmed: true }),

  getMe: ({ viewer }) => viewer,
  updateMe({ viewer, body }) {
    Object.assign(viewer, body);
    return Object.assign(viewer, { isProfileComplete: Boolean(viewer.displayName) });
  },
  deleteMe({ viewer }) {
    store.posts.deleteAll({ authorId: viewer.id });
    store.relations.deleteAll({ userId: viewer.id });
    store.relations.deleteAll({ targetId: viewer.id });
    store.users.deleteAll({ id: viewer.id });
  },
  exportMyData: ({ viewer }) => ({
    exportedAt: new Date().toISOString(),
    user: viewer,
    records: { posts: store.posts.findAll({ authorId: viewer.id }) },
  }),
};
