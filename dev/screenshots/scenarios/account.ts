import type { Page } from 'playwright-core';

import { pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

async function submitCredentials(page: Page, password: string, submitLabel: string): Promise<void> {
  await page.getByLabel('Email').fill('member@example.com');
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButtons(page, submitLabel);
}

/** Returns `scenario`, and the same form after it is submitted with its first field empty. */
function addFormErrors(scenario: Scenario, submitLabel: string): Scenario[] {
  async function interact(page: Page): Promise<void> {
    await page.locator('input').first().fill('');
    await pressButtons(page, submitLabel);
  }
  return [scenario, { ...scenario, name: `${scenario.name}-errors`, interact }];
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
  ...addFormErrors(
    { name: 'profile-setup', path: '/profile-setup', account: 'member' },
    'Continue',
  ),
  ...addFormErrors({ name: 'forgot-password', path: '/forgot-password' }, 'Send code'),
  ...addFormErrors(
    { name: 'reset-password', path: '/reset-password?email=member@example.com' },
    'Save password',
  ),
  { name: 'profile', path: '/profile', account: 'resident' },
  { name: 'profile-visitor', path: '/profile' },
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
    interact: (page) => pressButtons(page, /^Language/),
  },
  ...addFormErrors(
    { name: 'edit-profile', path: '/profile/edit', account: 'resident' },
    'Save changes',
  ),
  ...addFormErrors(
    { name: 'change-password', path: '/profile/password', account: 'member' },
    'Save password',
  ),
  { name: 'confirm-email', path: '/profile/confirm-email', account: 'member' },
  {
    name: 'confirm-email-wrong-code',
    path: '/profile/confirm-email',
    account: 'member',
    async interact(page) {
      await pressButtons(page, 'Send code');
      await page.getByLabel('8-digit code').fill('1234');
      await pressButtons(page, 'Confirm');
    },
  },
  { name: 'delete', path: '/profile/delete', account: 'member' },
  {
    name: 'delete-confirmation',
    path: '/profile/delete',
    account: 'member',
    interact: (page) => pressButtons(page, 'Delete my account'),
  },
  ...['terms', 'rules', 'privacy', 'credits'].map((name) => ({ name, path: `/legal/${name}` })),
];
