import type { SearchType } from '@/api/generated';
import { vSearchType } from '@/api/generated/valibot.gen';

import { queryPosts } from '../filters';
import { buildPage, type Handlers } from '../operation';
import { splitWords } from '../textSearch';
import { buildSummary } from '../views';

export const searchHandlers: Handlers = {
  searchPosts({ query: { type = vSearchType.options, ...query }, viewer }) {
    const sections = (type as SearchType[]).map((postType) => ({
      postType,
      ...buildPage(queryPosts(postType, query, viewer).map(buildSummary), query),
    }));
    const highlights = splitWords(query.q ?? '');
    return {
      items: sections.flatMap(({ items }) => items).map((post) => ({ ...post, post, highlights })),
      nextCursor: sections.length === 1 ? sections[0]?.nextCursor : null,
      truncatedTypes: sections
        .filter(({ nextCursor }) => nextCursor)
        .map(({ postType }) => postType),
    };
  },
};
