import { router } from 'expo-router';

/** Opens a guide with `stepId` expanded, or else its first open step. */
export function openGuide(id: string, stepId?: string): void {
  router.push(stepId ? `/guides/${id}?stepId=${stepId}` : `/guides/${id}`);
}
