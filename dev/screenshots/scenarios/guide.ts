import { createGuide } from '@/api/generated';

import type { DemoContext } from '../../demo/context';
import { buildPathFinder } from '../demoPosts';
import { pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

const GUIDE_TITLE = 'Get your cédula';

async function createDraftPath({ accounts }: DemoContext): Promise<string> {
  const { data } = await createGuide({
    client: accounts.moderator.client,
    headers: { 'Idempotency-Key': 'draft-scenario' },
    body: {
      status: 'draft',
      language: 'es',
      topic: 'other',
      title: 'Traé a tu mascota',
      steps: [
        {
          title: 'Pedí el certificado sanitario',
          body: 'Necesitás un certificado oficial y la vacuna antirrábica. Consultá los plazos del trámite antes de viajar.',
          agency: 'Ministerio de Ganadería, Agricultura y Pesca',
          website: 'gub.uy/mgap',
        },
      ],
    },
  });
  return `/guides/${data.id}`;
}

const editScenario: Scenario = {
  name: 'edit',
  path: buildPathFinder('guides', GUIDE_TITLE, '/edit'),
  account: 'moderator',
};

export const scenarios: Scenario[] = [
  { name: 'list', path: '/guides', account: 'member' },
  {
    name: 'no-results',
    path: '/guides',
    interact: (page) => page.getByRole('searchbox').fill('sailing'),
  },
  { name: 'detail', path: buildPathFinder('guides', GUIDE_TITLE), account: 'member' },
  {
    name: 'definition',
    path: buildPathFinder('guides', GUIDE_TITLE),
    interact: (page) => page.getByRole('link', { name: 'DNM', exact: true }).click(),
  },
  { name: 'checklist', path: '/checklist', account: 'member' },
  { name: 'checklist-visitor', path: '/checklist' },
  {
    name: 'tailoring',
    path: '/checklist',
    interact: (page) => pressButtons(page, /^Make it yours/),
  },
  { name: 'draft', path: createDraftPath, account: 'moderator' },
  {
    name: 'list-moderator',
    path: (context) => createDraftPath(context).then(() => '/guides'),
    account: 'moderator',
  },
  { name: 'new', path: '/guides/new', account: 'moderator' },
  {
    name: 'form-errors',
    path: '/guides/new',
    account: 'moderator',
    interact: (page) => pressButtons(page, 'Publish'),
  },
  editScenario,
  {
    ...editScenario,
    name: 'edit-steps',
    interact: async (page) => {
      await page.getByRole('button', { name: 'Link a question' }).scrollIntoViewIfNeeded();
      await pressButtons(page, /^Step 4:/);
    },
  },
  {
    ...editScenario,
    name: 'link-question',
    interact: async (page) => {
      await pressButtons(page, 'Link a question');
      await page.getByRole('searchbox').fill('bank');
    },
  },
];
