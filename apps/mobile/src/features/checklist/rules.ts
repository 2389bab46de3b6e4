import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';

import type { Guide, GuideAudience, GuidePhase, GuideStep } from '@/api/generated';

export type ChecklistPhase = Exclude<GuidePhase, 'none'>;

export const checklistPhases: ChecklistPhase[] = [
  'before_travel',
  'first_week',
  'first_month',
  'first_three_months',
];

export const personalizationQuestions = [
  'hasMercosurPassport',
  'hasChildren',
  'willDrive',
  'willWork',
] as const;

type PersonalizationQuestion = (typeof personalizationQuestions)[number];

export interface ChecklistAnswers extends Partial<Record<PersonalizationQuestion, boolean>> {
  /** As YYYY-MM. It is asked only of someone whose profile has none. */
  arrivalMonth?: string;
}

/** An unanswered question excludes nothing. */
function isInAudience(audience: GuideAudience, answers: ChecklistAnswers): boolean {
  return {
    everyone: true,
    mercosur: answers.hasMercosurPassport !== false,
    non_mercosur: answers.hasMercosurPassport !== true,
    parents: answers.hasChildren !== false,
    drivers: answers.willDrive !== false,
    workers: answers.willWork !== false,
  }[audience];
}

export function selectSteps(guide: Guide, answers: ChecklistAnswers): GuideStep[] {
  return guide.steps.filter((step) => isInAudience(step.audience, answers));
}

/** Returns the guides that apply, in phase order, each with only the steps that apply. */
export function buildChecklist(guides: Guide[], answers: ChecklistAnswers): Guide[] {
  return checklistPhases
    .flatMap((phase) => guides.filter((guide) => guide.phase === phase))
    .filter((guide) => isInAudience(guide.audience, answers))
    .map((guide) => ({ ...guide, steps: selectSteps(guide, answers) }))
    .filter((guide) => guide.steps.length > 0);
}

/** Zero in the arrival month, and negative before it. */
export function countMonthsSinceArrival(arrivalMonth: string, now: number): number {
  return differenceInCalendarMonths(now, parseISO(arrivalMonth));
}

export function findCurrentPhase(monthsSinceArrival: number): ChecklistPhase | undefined {
  if (monthsSinceArrival < 0) return 'before_travel';
  if (monthsSinceArrival === 0) return 'first_week';
  if (monthsSinceArrival === 1) return 'first_month';
  return monthsSinceArrival <= 3 ? 'first_three_months' : undefined;
}

/** Lists the steps in the order to suggest them. After arrival, the preparations for travel come last. */
export function listStepsByPriority(checklist: Guide[], hasArrived: boolean): GuideStep[] {
  const isDeferred = (guide: Guide): boolean => hasArrived && guide.phase === 'before_travel';
  return [
    ...checklist.filter((guide) => !isDeferred(guide)),
    ...checklist.filter(isDeferred),
  ].flatMap((guide) => guide.steps);
}
