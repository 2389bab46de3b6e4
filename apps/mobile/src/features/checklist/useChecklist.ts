import type { Guide, GuideStep } from '@/api/generated';
import { useCurrentMinute } from '@/format/useCurrentMinute';
import { useCurrentUser } from '@/session/store';

import { buildChecklist, countMonthsSinceArrival, listStepsByPriority } from './rules';
import { isStepCompleted, useChecklistStore, useCompletedCount } from './store';

export interface Arrival {
  /** As YYYY-MM. */
  month: string;
  monthsSinceArrival: number;
}

export function useArrival(): Arrival | undefined {
  const now = useCurrentMinute();
  const answeredMonth = useChecklistStore((state) => state.answers.arrivalMonth);
  const month = useCurrentUser()?.arrivalMonth ?? answeredMonth;
  return month ? { month, monthsSinceArrival: countMonthsSinceArrival(month, now) } : undefined;
}

export function useChecklist(guides: Guide[]): Guide[] {
  const answers = useChecklistStore((state) => state.answers);
  return buildChecklist(guides, answers);
}

interface ChecklistSummary {
  completedCount: number;
  stepCount: number;
  /** Absent once every step is completed. */
  next: { guide: Guide; step: GuideStep } | undefined;
}

export function useChecklistSummary(checklist: Guide[]): ChecklistSummary {
  const arrival = useArrival();
  // During the arrival month, the trip may still be ahead.
  const hasArrived = arrival !== undefined && arrival.monthsSinceArrival > 0;
  const steps = listStepsByPriority(checklist, hasArrived);
  const step = useChecklistStore((state) => steps.find(({ id }) => !isStepCompleted(state, id)));
  const guide = step && checklist.find((candidate) => candidate.steps.includes(step));
  return {
    completedCount: useCompletedCount(steps),
    stepCount: steps.length,
    next: guide && { guide, step },
  };
}
