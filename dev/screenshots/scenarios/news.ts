import { buildPathFinder } from '../demoPosts';
import { pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

const HEADLINE = 'Tu primer verano';

const editScenario: Scenario = {
  name: 'edit',
  path: buildPathFinder('news', HEADLINE, '/edit'),
  account: 'moderator',
};

export const scenarios: Scenario[] = [
  { name: 'list', path: '/news' },
  { name: 'detail', path: buildPathFinder('news', HEADLINE) },
  { name: 'new', path: '/news/new', account: 'moderator' },
  {
    name: 'form-errors',
    path: '/news/new',
    account: 'moderator',
    interact: (page) => pressButtons(page, 'Publish'),
  },
  editScenario,
  {
    ...editScenario,
    name: 'preview',
    interact: (page) => pressButtons(page, 'Preview'),
  },
];
