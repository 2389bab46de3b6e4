import type { Guide } from '@/api/generated';
import { selectSteps } from '@/features/checklist/rules';
import { useChecklistStore, useCompletedCount } from '@/features/checklist/store';

/** Counts the steps that apply to the reader, or every step of a guide where none does. */
export function useGuideProgress(guide: Guide): { completedCount: number; stepCount: number } {
  const answers = useChecklistStore((state) => state.answers);
  const applicableSteps = selectSteps(guide, answers);
  const steps = applicableSteps.length > 0 ? applicableSteps : guide.steps;
  return { completedCount: useCompletedCount(steps), stepCount: steps.length };
}
