import { buildPathFinder } from '../demoPosts';
import { pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

const findReportedQuestionPath = buildPathFinder('questions', 'residencia sin esperar');
const queue = { path: '/moderation', account: 'moderator' } as const;

export const scenarios: Scenario[] = [
  { name: 'queue', ...queue },
  { name: 'pending', ...queue, interact: (page) => pressButtons(page, 'New services') },
  { name: 'banned', ...queue, interact: (page) => pressButtons(page, 'Banned') },
  { name: 'log', ...queue, interact: (page) => pressButtons(page, 'Log') },
  { name: 'ban-sheet', ...queue, interact: (page) => pressButtons(page, 'Ban') },
  {
    name: 'post-menu',
    path: findReportedQuestionPath,
    account: 'moderator',
    interact: (page) => pressButtons(page, 'More options'),
  },
  {
    name: 'report-errors',
    path: findReportedQuestionPath,
    account: 'member',
    interact: (page) => pressButtons(page, 'More options', 'Report this post', 'Send report'),
  },
  { name: 'blocked', path: '/profile/blocked', account: 'member' },
  { name: 'hidden', ...queue, interact: (page) => pressButtons(page, 'Hidden') },
  { name: 'not-moderator', path: '/moderation', account: 'member' },
];
