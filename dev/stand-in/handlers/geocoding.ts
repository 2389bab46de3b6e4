import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { City, GeocodeResult } from '@/api/generated';

import { repositoryDirectory } from '../../server/paths';
import type { Handlers } from '../operation';
import { matchesText } from '../textSearch';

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

export const geocodingHandlers: Handlers = {
  geocodeAddress: ({ query: { q } }) => ({
    items: readNeighborhoods()
      .filter(
        ({ label, neighborhood }) => matchesText(label, q) || matchesText(String(q), neighborhood),
      )
      .slice(0, 5),
  }),
};
