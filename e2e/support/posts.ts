/** Posts through the API. Each `post` function has a valid default for every required field. */
import { addHours } from 'date-fns/addHours';

import {
  type ClassifiedInput,
  createAnswer,
  createClassified,
  createEvent,
  createGuide,
  createListing,
  createNewsItem,
  createQuestion,
  type EventInput,
  type GuideInput,
  listClassifieds,
  type ListingInput,
  type NewsInput,
  type QuestionInput,
} from '@/api/generated';

import { uploadIllustration } from '../../dev/demo/photos';
import { buildSvg } from '../../dev/demo/svg';
import type { Account } from '../../dev/server/accounts';

export const QUESTION_TITLE = 'Can I open a bank account with a passport?';

export function uploadBlankPhoto(account: Account) {
  return uploadIllustration(account, buildSvg(''));
}

export async function postQuestion({ client }: Account, overrides: Partial<QuestionInput> = {}) {
  const body: QuestionInput = {
    title: QUESTION_TITLE,
    topic: 'banks',
    city: 'montevideo',
    ...overrides,
  };
  return (await createQuestion({ client, body })).data;
}

export async function postAnswer({ client }: Account, questionId: string, body: string) {
  return (await createAnswer({ client, path: { id: questionId }, body: { body } })).data;
}

export async function postAd({ client }: Account, overrides: Partial<ClassifiedInput> = {}) {
  const body: ClassifiedInput = {
    title: 'Green sofa',
    category: 'furniture',
    condition: 'used',
    price: 9500,
    currency: 'UYU',
    city: 'montevideo',
    contactPhone: '099 123 456',
    ...overrides,
  };
  return (await createClassified({ client, body })).data;
}

export async function fetchNewestAd({ client }: Account) {
  return (await listClassifieds({ client })).data.items[0];
}

export async function postRental(owner: Account, overrides: ListingInput = {}) {
  const body: ListingInput = {
    dealType: 'rent',
    kind: 'apartment',
    price: 900,
    currency: 'USD',
    city: 'montevideo',
    neighborhood: 'Pocitos',
    address: 'Av. Brasil 2800',
    lat: -34.909,
    lng: -56.153,
    contactPhone: '099 123 456',
    photoKeys: [await uploadIllustration(owner, buildSvg(''))],
    ...overrides,
  };
  return (await createListing({ client: owner.client, body })).data;
}

export async function postEvent({ client }: Account, overrides: Partial<EventInput> = {}) {
  const startAt = overrides.startAt ?? addHours(new Date(), 24).toISOString();
  const body: EventInput = {
    title: 'Mate by the water',
    venue: 'Parque Batlle',
    city: 'montevideo',
    lat: -34.894,
    lng: -56.151,
    startAt,
    endAt: addHours(startAt, 2).toISOString(),
    ...overrides,
  };
  return (await createEvent({ client, body })).data;
}

export async function postGuide({ client }: Account, overrides: Partial<GuideInput> = {}) {
  const body: GuideInput = {
    topic: 'cedula',
    language: 'en',
    phase: 'first_month',
    title: 'Get your card',
    steps: [
      { title: 'Book', body: 'Choose a DNIC office.', agency: 'DNIC', website: 'gub.uy/tramites' },
      { title: 'Attend', body: 'Bring your passport.' },
      { title: 'Collect', body: 'Return with the receipt.' },
    ],
    ...overrides,
  };
  return (await createGuide({ client, body })).data;
}

export async function postNewsItem({ client }: Account, overrides: Partial<NewsInput> = {}) {
  const body: NewsInput = {
    headline: 'Beaches open',
    body: 'The story.',
    language: 'en',
    ...overrides,
  };
  return (await createNewsItem({ client, body })).data;
}
