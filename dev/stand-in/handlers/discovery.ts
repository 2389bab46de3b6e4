import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { City, GeocodeResult, SearchType } from '@/api/generated';
import { vSearchType } from '@/api/generated/valibot.gen';

import { repositoryDirectory } from '../../server/paths';
import { matchesText, queryPosts, splitWords } from '../filters';
import { buildPage, type Handlers } from '../operation';
import { buildSummary } from '../views';

const CITIES_BY_TOWN: Record<string, City> = {
  Montevideo: 'montevideo',
  'Punta del Este': 'punta_del_este',
};

function readNeighborhoods(): GeocodeResult[] {
  const filePath = path.join(
    repositoryDirectory,
    'apps/server/internal/geocoding/data/neighborhoods.csv',
  );
  const [, ...rows] = readFileSync(filePath, 'utf8').trim().split('\n');
  return rows.map((row) => {
    const [names = '', town = '', center = ''] = row.split(',');
    const [neighborhood = ''] = names.split('|');
    const [lat = 0, lng = 0] = center.split(' ').map(Number);
    return {
      label: `${neighborhood}, ${town}`,
      lat,
      lng,
      precision: 'neighborhood',
      neighborhood,
      locality: town,
      department: town,
      city: CITIES_BY_TOWN[town] ?? 'other',
      partial: false,
    };
  });
}

export const discoveryHandlers: Handlers = {
  getHome: ({ query: { city }, viewer }) => ({
    news: queryPosts('news', { city }, viewer).slice(0, 5),
    events: queryPosts('event', { city, endsAfter: new Date().toISOString() }, viewer).slice(0, 3),
    questions: queryPosts('question', { city, status: 'open' }, viewer).slice(0, 3),
  }),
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
  geocodeAddress: ({ query: { q } }) => ({
    items: readNeighborhoods()
      .filter(
        ({ label, neighborhood }) => matchesText(label, q) || matchesText(String(q), neighborhood),
      )
      .slice(0, 5),
  }),
};
