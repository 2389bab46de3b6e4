import { presetStorageItem } from '../interactions';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'member', path: '/', account: 'member' },
  {
    name: 'nearby',
    path: '/',
    account: 'tom',
    prepare: (page) => presetStorageItem(page, 'dev/location', 'granted'),
  },
  { name: 'visitor', path: '/' },
  {
    name: 'news',
    path: '/',
    interact: (page) => page.getByText('Word of the day').scrollIntoViewIfNeeded(),
  },
  {
    name: 'empty',
    path: '/',
    account: 'member',
    prepare: (page) =>
      page.route('**/v1/home*', (route) =>
        route.fulfill({ json: { news: [], events: [], questions: [], areEventsNearby: false } }),
      ),
  },
];
