import type { NotificationKind } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';

export const kindStyles: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  answer_created: { icon: 'message-reply-text-outline', tone: 'question' },
  answer_accepted: { icon: 'check-circle-outline', tone: 'success' },
  question_created: { icon: 'hand-heart-outline', tone: 'guide' },
  event_changed: { icon: 'calendar-edit', tone: 'event' },
  event_cancelled: { icon: 'calendar-remove-outline', tone: 'event' },
  post_hidden: { icon: 'eye-off-outline', tone: 'news' },
  post_restored: { icon: 'eye-outline', tone: 'news' },
  provider_approved: { icon: 'briefcase-check-outline', tone: 'provider' },
  listing_matched: { icon: 'key-outline', tone: 'listing' },
  queue_item_added: { icon: 'shield-outline', tone: 'classified' },
};
