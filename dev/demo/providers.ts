import { applyModerationAction, createProvider, createReview } from '@/api/generated';

import type { DemoContext } from './context';
import { type DemoProvider, demoProviders } from './providerContent';
import { type DemoReview, demoReviews } from './reviewContent';

const REVIEW_INTERVAL_HOURS = 55;

async function loadProvider(
  context: DemoContext,
  { location, submitter, action, city = 'montevideo', ...fields }: DemoProvider,
  reviews: DemoReview[],
): Promise<void> {
  const { accounts } = context;
  const [address, neighborhood, lat, lng] = location;
  const { data: provider } = await createProvider({
    client: accounts[submitter].client,
    body: { ...fields, city, address, neighborhood, lat, lng },
  });
  if (!action) return;
  await applyModerationAction({
    client: accounts.moderator.client,
    body: { action, targetId: provider.id },
  });
  await context.server.fixtures.backdatePost(
    'providers',
    provider.id,
    (reviews.length + 1) * REVIEW_INTERVAL_HOURS,
  );
  await Promise.all(
    reviews.map(async ([author, stars, text], index) => {
      const { data: review } = await createReview({
        client: accounts[author].client,
        path: { id: provider.id },
        body: { stars, text },
      });
      await context.server.fixtures.backdatePost(
        'reviews',
        review.id,
        (index + 1) * REVIEW_INTERVAL_HOURS,
      );
    }),
  );
}

export async function loadProviders(context: DemoContext): Promise<void> {
  for (const name of Object.keys(demoProviders) as (keyof typeof demoProviders)[]) {
    await loadProvider(context, demoProviders[name], demoReviews[name]);
  }
}
