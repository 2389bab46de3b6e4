import type { Handlers } from '../operation';
import { ProblemError } from '../problem';
import { accountHandlers } from './accounts';
import { contentHandlers } from './content';
import { geocodingHandlers } from './geocoding';
import { guideHandlers } from './guides';
import { homeHandlers } from './home';
import { moderationHandlers } from './moderation';
import { notificationHandlers } from './notifications';
import { photoHandlers } from './photos';
import { questionHandlers } from './questions';
import { savedHandlers } from './saved';
import { searchHandlers } from './search';

export const handlers: Handlers = {
  ...accountHandlers,
  ...contentHandlers,
  ...geocodingHandlers,
  ...guideHandlers,
  ...homeHandlers,
  ...moderationHandlers,
  ...notificationHandlers,
  ...photoHandlers,
  ...questionHandlers,
  ...savedHandlers,
  ...searchHandlers,
  getOperator: () => ({ name: 'Rambla', contactEmail: 'hola@rambla.example' }),
  // A handshake goes to `acceptSockets` and does not reach this handler.
  openSocket() {
    throw new ProblemError(426, 'upgrade_required', 'request is not a WebSocket handshake');
  },
};
