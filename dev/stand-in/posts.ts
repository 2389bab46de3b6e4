import { randomUUID } from 'node:crypto';

import type { PostType } from '@/api/generated';

import { queryPosts } from './filters';
import { type AccountRequest, buildPage, type Handler, type OperationRequest } from './operation';
import { ProblemError } from './problem';
import { publishChange } from './sockets';
import { type Post, type PostFields, store } from './store';
import { buildView, isVisible } from './views';

const defaultFields: Record<PostType, { status: string; [name: string]: unknown }> = {
  question: { status: 'open' },
  answer: { status: 'visible' },
  provider: { status: 'pending' },
  review: { status: 'visible' },
  listing: { status: 'active', commonExpensesCurrency: 'UYU' },
  classified: { status: 'active', currency: 'UYU' },
  event: { status: 'active' },
  news: { status: 'published', language: 'es' },
  guide: { status: 'published', language: 'es', phase: 'none', audience: 'everyone', version: 1 },
};

function assignFields(post: Post, fields: object): Post {
  Object.assign(post, fields);
  post.steps = post.steps?.map((step) => ({ id: randomUUID(), audience: 'everyone', ...step }));
  return post;
}

export function insertPost(type: PostType, fields: object): Post {
  const insertionIndex = store.posts.findAll().length;
  return assignFields(store.posts.insert({ type, insertionIndex, ...defaultFields[type] }), fields);
}

export function changePost(id: string, fields: Partial<PostFields>): Post {
  const post = assignFields(store.posts.getById(id), fields);
  publishChange(post);
  return post;
}

/** The path parameter, if there is one, is the ID of the parent post. */
export function createPost(
  type: PostType,
  { id, body, viewer, idempotencyKey }: AccountRequest,
): Post {
  const identity = { authorId: viewer.id, idempotencyKey };
  const existingPost = idempotencyKey && store.posts.findOne(identity);
  if (existingPost) return buildView(existingPost, viewer);
  const post = insertPost(type, {
    ...body,
    ...identity,
    parentId: id && store.posts.getById(id).id,
  });
  publishChange(post, 'created');
  return buildView(post, viewer);
}

export function getPost({ id, viewer }: OperationRequest): Post {
  const view = buildView(store.posts.getById(id), viewer);
  if (!isVisible(view, viewer))
    throw new ProblemError(404, 'not_found', `post ${id} is not public`);
  return view;
}

export function updatePost({ id, body, viewer }: AccountRequest): Post {
  return buildView(changePost(id, { ...body, editedAt: new Date().toISOString() }), viewer);
}

export function deletePost({ id }: { id: string }): void {
  const post = store.posts.getById(id);
  store.posts.deleteAll({ id });
  store.posts.deleteAll({ parentId: id });
  store.reports.deleteAll({ targetId: id });
  for (const question of store.posts.findAll({ acceptedAnswerId: id })) {
    question.acceptedAnswerId = null;
  }
  publishChange(post);
}

export function buildListHandler(type: PostType): Handler {
  return ({ id, query, viewer }) =>
    buildPage(queryPosts(type, { ...query, parentId: id }, viewer), query);
}

/** Returns every match as a pin, with no clusters. */
export function buildMapHandler(type: PostType): Handler {
  return ({ query, viewer }) => {
    const pins = queryPosts(type, query, viewer).map((post) => ({ title: post.name, ...post }));
    return { total: pins.length, pins };
  };
}
