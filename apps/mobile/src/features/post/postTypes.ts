import type { Author, PostType } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';

/** `path` is the route of the screen that shows the post: its parent's for an answer or a review. */
export const postTypes: Record<PostType, { path: string; icon: IconName; tone: Tone }> = {
  question: { path: '/questions', icon: 'forum-outline', tone: 'question' },
  answer: { path: '/questions', icon: 'message-reply-text-outline', tone: 'question' },
  provider: { path: '/providers', icon: 'briefcase-outline', tone: 'provider' },
  review: { path: '/providers', icon: 'star-outline', tone: 'provider' },
  listing: { path: '/listings', icon: 'key-outline', tone: 'listing' },
  classified: { path: '/classifieds', icon: 'tag-outline', tone: 'classified' },
  event: { path: '/events', icon: 'calendar-blank-outline', tone: 'event' },
  news: { path: '/news', icon: 'newspaper-variant-outline', tone: 'news' },
  guide: { path: '/guides', icon: 'book-open-page-variant-outline', tone: 'guide' },
};

/** What the shared actions need to know about a post of any type. */
export interface PostReference {
  id: string;
  type: PostType;
  parentId?: string;
  title: string;
  status: string;
  author: Author;
}

/** The post's route in the app, which is also the path of its public page. */
export function buildPostPath(post: Pick<PostReference, 'id' | 'type' | 'parentId'>): string {
  return `${postTypes[post.type].path}/${post.parentId ?? post.id}`;
}

/** News and guides belong to the moderators instead of their author. */
export function isEditorial({ type }: PostReference): boolean {
  return type === 'news' || type === 'guide';
}
