import { listGuides, listQuestions, updateChecklistProgress, updateGuide } from '@/api/generated';

import type { DemoContext } from './context';

/** Selects, by title, the demo questions to link from each starter guide. */
const questionPatterns: Record<string, RegExp> = {
  'Papers to bring': /birth certificate/,
  'Choose a neighborhood': /Malvín or Buceo|too quiet/,
  'Phone and utilities': /internet|heat a flat/,
  'Buses and driving': /bus card/,
  'Get your cédula': /demoró tu cédula|birth certificate/,
  'Get health cover': /mutualista|FONASA/,
  'Enroll your children in school': /inscribir|liceo/,
  'Open a bank account': /bank account/,
  'Rent a home': /guarantor/,
  'Work and tax numbers': /revalidó/,
};

/** Publishes the starter guides, and completes the checklist of `member` up to step 2 of the cédula guide. */
export async function loadGuides({ accounts }: DemoContext): Promise<void> {
  const { client } = accounts.moderator;
  const { data: drafts } = await listGuides({ client, query: { status: 'draft' } });
  const { data: questions } = await listQuestions({ client, query: { limit: 100 } });
  await Promise.all(
    drafts.items.map(({ id, title }) => {
      const relatedQuestionIds = questions.items
        .filter((question) => questionPatterns[title]?.test(question.title))
        .map((question) => question.id);
      return updateGuide({
        client,
        path: { id },
        body: { status: 'published', relatedQuestionIds },
      });
    }),
  );
  const currentIndex = drafts.items.findIndex(({ title }) => title === 'Get your cédula');
  const completedStepIds = drafts.items
    .slice(0, currentIndex + 1)
    .flatMap(({ steps }, index) => (index === currentIndex ? steps.slice(0, 2) : steps))
    .map((step) => step.id);
  await updateChecklistProgress({ client: accounts.member.client, body: { completedStepIds } });
}
