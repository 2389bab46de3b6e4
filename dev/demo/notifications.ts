import { createAlert, updateNotificationSettings } from '@/api/generated';

import type { DemoContext } from './context';

/** Runs before the other loaders, so that their posts fill the test logins' inboxes. */
export async function loadSubscriptions({
  accounts: { member, resident },
}: DemoContext): Promise<void> {
  await createAlert({
    client: member.client,
    body: {
      filters: {
        city: 'montevideo',
        neighborhood: 'Pocitos',
        dealType: 'rent',
        currency: 'USD',
        maxPrice: 1000,
      },
    },
  });
  await createAlert({
    client: member.client,
    body: { filters: { city: 'punta_del_este', leaseTerm: 'winter', furnished: true } },
  });
  await updateNotificationSettings({
    client: resident.client,
    body: { helpTopics: ['banks', 'healthcare'], helpCities: ['montevideo'] },
  });
}
