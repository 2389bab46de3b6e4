import type { Guide, GuideAudience, GuidePhase } from '@/api/generated';

import {
  buildChecklist,
  type ChecklistAnswers,
  countMonthsSinceArrival,
  findCurrentPhase,
  listStepsByPriority,
} from './rules';

function buildGuide(
  phase: GuidePhase,
  audiencesByStepId: Record<string, GuideAudience>,
  audience: GuideAudience = 'everyone',
) {
  const steps = Object.entries(audiencesByStepId).map(([id, stepAudience]) => ({
    id,
    audience: stepAudience,
  }));
  return { phase, audience, steps } as Guide;
}

const guides = [
  buildGuide('first_month', { mercosurRoute: 'mercosur', generalRoute: 'non_mercosur' }),
  buildGuide('none', { pets: 'everyone' }),
  buildGuide('first_three_months', { tax: 'everyone' }, 'workers'),
  buildGuide('first_week', { license: 'drivers' }),
  buildGuide('before_travel', { apostille: 'everyone', schoolRecords: 'parents' }),
];

function listStepIds(answers: ChecklistAnswers, hasArrived = false) {
  return listStepsByPriority(buildChecklist(guides, answers), hasArrived).map((step) => step.id);
}

test('with no answers, every guide that has a phase is listed in phase order', () => {
  expect(listStepIds({})).toEqual([
    'apostille',
    'schoolRecords',
    'license',
    'mercosurRoute',
    'generalRoute',
    'tax',
  ]);
});

test.each([
  [{ hasMercosurPassport: true }, 'generalRoute'],
  [{ hasMercosurPassport: false }, 'mercosurRoute'],
  [{ hasChildren: false, willDrive: true }, 'schoolRecords'],
  [{ willDrive: false, willWork: true }, 'license'],
  [{ willWork: false, hasChildren: true }, 'tax'],
])('the answers %j remove only %s', (answers, removedId) => {
  expect(listStepIds(answers)).toEqual(listStepIds({}).filter((id) => id !== removedId));
});

test('a guide with no applicable step is left out', () => {
  expect(buildChecklist([guides[3]], { willDrive: false })).toEqual([]);
});

test('after arrival, the preparations for travel are suggested last', () => {
  expect(listStepIds({}, true).slice(-2)).toEqual(['apostille', 'schoolRecords']);
});

test.each([
  ['2027-02', 'before_travel'],
  ['2027-01', 'first_week'],
  ['2026-12', 'first_month'],
  ['2026-10', 'first_three_months'],
  ['2026-09', undefined],
])('on 31 January 2027, an arrival in %s is in phase %s', (arrivalMonth, expectedPhase) => {
  const now = new Date(2027, 0, 31, 23, 59).getTime();

  expect(findCurrentPhase(countMonthsSinceArrival(arrivalMonth, now))).toBe(expectedPhase);
});
