import type { PostType } from '@/api/generated';

import { hasRelation, type Post, store, type StoredUser } from './store';

const PRIVATE_STATUSES = ['draft', 'pending', 'hidden'];
const EXCERPT_LENGTH = 200;

function listVisibleChildren({ id }: Post): Post[] {
  return store.posts.findAll({ parentId: id, hiddenReason: undefined });
}

function deriveRating(provider: Post, viewer?: StoredUser): object {
  const stars = listVisibleChildren(provider).map((review) => Number(review.stars));
  const starTotal = stars.reduce((total, value) => total + value, 0);
  const ownReview = viewer && store.posts.findOne({ parentId: provider.id, authorId: viewer.id });
  return {
    ratingCount: stars.length,
    ratingAvg: stars.length > 0 ? Number((starTotal / stars.length).toFixed(1)) : null,
    starCounts: [1, 2, 3, 4, 5].map((count) => stars.filter((value) => value === count).length),
    ownReview: ownReview && buildView(ownReview),
  };
}

const fieldDerivers: Partial<Record<PostType, (post: Post, viewer?: StoredUser) => object>> = {
  question: (post) => ({
    answerCount: listVisibleChildren(post).length,
    status: post.acceptedAnswerId ? 'answered' : post.status,
  }),
  answer: (post, viewer) => ({
    questionId: post.parentId,
    authorIsResident: store.users.findById(post.authorId)?.isResident,
    upvotes: store.relations.findAll({ kind: 'upvote', targetId: post.id }).length,
    isUpvoted: viewer && hasRelation('upvote', viewer, post.id),
  }),
  provider: deriveRating,
  listing: (post) => ({
    pricePeriod: post.dealType === 'rent' ? (post.pricePeriod ?? 'month') : null,
  }),
  review: (post) => ({ providerId: post.parentId }),
  event: (post, viewer) => ({
    goingCount: store.relations.findAll({ kind: 'attendance', targetId: post.id }).length,
    isGoing: hasRelation('attendance', viewer, post.id),
  }),
  guide: (post) => ({ relatedQuestions: listSummaries(post.relatedQuestionIds ?? []) }),
};

/** The post as `viewer` reads it: its stored fields and the ones derived from other records. */
export function buildView(post: Post, viewer?: StoredUser): Post {
  return {
    ...post,
    author: store.users.findById(post.authorId),
    publishedAt: post.createdAt,
    updatedAt: post.editedAt ?? post.createdAt,
    ...fieldDerivers[post.type]?.(post, viewer),
    ...(post.hiddenReason && { status: 'hidden' }),
  };
}

export function isVisible(view: Post, viewer?: StoredUser): boolean {
  const isAuthor = viewer !== undefined && viewer.id === view.authorId;
  return !PRIVATE_STATUSES.includes(view.status) || isAuthor || viewer?.role === 'moderator';
}

/** The fields of a `PostSummary`. */
export function buildSummary(post: Post): Post {
  const { title, name, headline, neighborhood } = store.posts.findById(post.parentId) ?? post;
  const text = post.body ?? post.description ?? post.text ?? post.summary ?? '';
  return {
    ...buildView(post),
    title: title ?? name ?? headline ?? neighborhood,
    excerpt: [...String(text)].slice(0, EXCERPT_LENGTH).join(''),
    category: post.topic ?? post.kind ?? post.category,
    photoKey: post.photoKeys?.[0] ?? post.imageKey,
  };
}

/** Skips the IDs of deleted posts. */
export function listSummaries(ids: string[]): Post[] {
  return ids.flatMap((id) => store.posts.findById(id) ?? []).map(buildSummary);
}
