import type { Handlers } from '../operation';
import { ProblemError } from '../problem';
import { accountHandlers } from './accounts';
import { contentHandlers } from './content';
import { discoveryHandlers } from './discovery';
import { guideHandlers } from './guides';
import { moderationHandlers } from './moderation';
import { notificationHandlers } from './notifications';
import { photoHandlers } from './photos';
import { questionHandlers } from './questions';

export const handlers: Handlers = {
  ...accountHandlers,
  ...contentHandlers,
  ...discoveryHandlers,
  ...guideHandlers,
  ...moderationHandlers,
  ...notificationHandlers,
  ...photoHandlers,
  ...questionHandlers,
  getOperator: () => ({ name: 'Rambla', contactEmail: 'hola@rambla.example' }),
  // A handshake goes to `acceptSockets` and does not reach this handler.
  openSocket() {
    throw new ProblemError(426, 'upgrade_required', 'request is not a WebSocket handshake');
  },
};
