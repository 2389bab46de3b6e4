import {
  listClassifieds,
  listEvents,
  listGuides,
  listListings,
  listNews,
  listProviders,
  listQuestions,
  type PostType,
} from '@/api/generated';
import { localizeGuide } from '@/features/guide/localization';
import { localizeNewsItem } from '@/features/news/localization';
import { buildPostPath } from '@/features/post/postTypes';

import type { DemoContext } from './context';

interface PostLink {
  type: PostType;
  path: string;
  /** All or part of the title that the post has in English. */
  text: string;
}

async function buildFirstLink<Item extends { id: string }>(
  type: PostType,
  request: Promise<{ data: { items: Item[] } }>,
  getText: (item: Item) => string,
): Promise<PostLink> {
  const [item] = (await request).data.items;
  if (!item) throw new Error(`the demo content has no ${type}`);
  return { type, path: buildPostPath({ type, id: item.id }), text: getText(item) };
}

/** Returns one demo post of each type that has a link. */
export function findPostLinks({ accounts }: DemoContext): Promise<PostLink[]> {
  const { client } = accounts.member;
  return Promise.all([
    buildFirstLink(
      'question',
      listQuestions({ client, query: { status: 'answered' } }),
      (item) => item.title,
    ),
    buildFirstLink('listing', listListings({ client }), (item) => item.neighborhood),
    buildFirstLink('classified', listClassifieds({ client }), (item) => item.title),
    buildFirstLink('event', listEvents({ client }), (item) => item.title),
    buildFirstLink('provider', listProviders({ client }), (item) => item.name),
    buildFirstLink('guide', listGuides({ client }), (item) => localizeGuide(item, 'en').title),
    buildFirstLink('news', listNews({ client }), (item) => localizeNewsItem(item, 'en').headline),
  ]);
}
