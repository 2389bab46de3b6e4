import { createAccount } from '../server/accounts';
import type { ApiServer } from '../server/fixtures';
import { type DemoAccounts, demoAccounts } from './accounts';
import { loadClassifieds } from './classifieds';
import type { DemoContext } from './context';
import { loadEvents } from './events';
import { loadGuides } from './guides';
import { loadListings } from './listings';
import { loadModeration } from './moderation';
import { loadNews } from './news';
import { loadSubscriptions } from './notifications';
import { loadProviders } from './providers';
import { loadQuestions } from './questions';

/** They run in order, so a loader can use what the ones before it created. */
const contentLoaders: ((context: DemoContext) => Promise<void>)[] = [
  loadSubscriptions,
  loadQuestions,
  loadClassifieds,
  loadListings,
  loadProviders,
  loadEvents,
  loadGuides,
  loadNews,
  loadModeration,
];

/** Fills an empty server through the API. All of the content is fictional and model-written. */
export async function loadDemoContent<Server extends ApiServer>(
  server: Server,
): Promise<DemoContext<Server>> {
  const entries = await Promise.all(
    Object.entries(demoAccounts).map(async ([name, definition]) => [
      name,
      await createAccount(server, definition),
    ]),
  );
  const context = { server, accounts: Object.fromEntries(entries) as DemoAccounts };
  for (const loadContent of contentLoaders) {
    await loadContent(context);
  }
  return context;
}
