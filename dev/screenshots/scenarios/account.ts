import type { Page } from 'playwright-core';

import type { Scenario } from '../scenario';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function submitCredentials(page: Page, password: string, submitLabel: string): Promise<void> {
  await page.getByLabel('Email').fill('member@example.com');
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, submitLabel);
}

export const scenarios: Scenario[] = [
  { name: 'sign-in', path: '/sign-in?reason=ask' },
  {
    name: 'sign-in-refused',
    path: '/sign-in?reason=expired',
    interact: (page) => submitCredentials(page, 'not-the-password', 'Sign in'),
  },
  { name: 'sign-up', path: '/sign-up' },
  {
    name: 'sign-up-errors',
    path: '/sign-up',
    interact: (page) => submitCredentials(page, 'short', 'Create account'),
  },
  { name: 'profile-setup', path: '/profile-setup', account: 'member' },
  { name: 'forgot-password', path: '/forgot-password' },
  { name: 'reset-password', path: '/reset-password?email=member@example.com' },
  { name: 'profile-visitor', path: '/profile' },
  { name: 'profile', path: '/profile', account: 'resident' },
  { name: 'profile-moderator', path: '/profile', account: 'moderator' },
  { name: 'profile-banned', path: '/profile', account: 'banned' },
  {
    name: 'profile-end',
    path: '/profile',
    account: 'member',
    interact: (page) => page.getByRole('button', { name: /Contact us/ }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'language',
    path: '/profile',
    account: 'member',
    interact: (page) => pressButton(page, /^Language/),
  },
  { name: 'edit-profile', path: '/profile/edit', account: 'resident' },
  { name: 'change-password', path: '/profile/password', account: 'member' },
  { name: 'confirm-email', path: '/profile/confirm-email', account: 'member' },
  {
    name: 'confirm-email-wrong-code',
    path: '/profile/confirm-email',
    account: 'member',
    async interact(page) {
      await pressButton(page, 'Send code');
      await page.getByLabel('8-digit code').fill('1234');
      await pressButton(page, 'Confirm');
    },
  },
  { name: 'delete', path: '/profile/delete', account: 'member' },
  {
    name: 'delete-confirmation',
    path: '/profile/delete',
    account: 'member',
    interact: (page) => pressButton(page, 'Delete my account'),
  },
  ...['terms', 'rules', 'privacy', 'credits'].map((name) => ({ name, path: `/legal/${name}` })),
];
