import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { create } from 'axios';
import { WebSocket } from 'ws';

import { getHome, listListings, searchPosts } from '@/api/generated';

import { loadDemoContent } from '../demo';
import { uploadIllustration } from '../demo/photos';
import { buildSvg } from '../demo/svg';
import { type Account, createAccount, TEST_PASSWORD } from '../server/accounts';
import type { OperationId } from './operation';
import { type StandInServer, startStandInServer } from './process';

const contractText = readFileSync('apps/server/openapi.yaml', 'utf8');
const credentials = { email: 'moderator@example.com', password: TEST_PASSWORD };
const location = { city: 'montevideo', address: 'Sarandí 500', lat: -34.9, lng: -56.2 };
const http = create({ proxy: false, validateStatus: null });

let server: StandInServer;
let moderator: Account;
/** The ID of one record, by the path segment that precedes its parameter. */
let ids: Record<string, string>;

beforeAll(async () => {
  server = await startStandInServer();
});
afterAll(() => server.stop());

function buildBody(operationId: OperationId) {
  const bodies: Partial<Record<OperationId, object>> = {
    signUp: { ...credentials, email: 'new@example.com' },
    signIn: credentials,
    signInWithGoogle: { idToken: 'stand-in:google@example.com' },
    requestPasswordReset: { email: credentials.email },
    confirmPasswordReset: { ...credentials, code: '123456' },
    changePassword: { currentPassword: TEST_PASSWORD, newPassword: 'another-password' },
    confirmEmail: { code: '123456' },
    createQuestion: { title: 'Where do I get a bus card?', topic: 'everyday', city: 'montevideo' },
    createAnswer: { body: 'At any Abitab.' },
    updateAnswer: { body: 'At any Redpagos.' },
    acceptAnswer: { answerId: ids.answers },
    createClassified: { title: 'Sofa', category: 'furniture', condition: 'used', city: 'other' },
    createListing: { ...location, price: null, leaseTerm: 'annual' },
    createProvider: { ...location, name: 'Estudio Sur', category: 'lawyer' },
    createReview: { stars: 4 },
    createEvent: {
      ...location,
      title: 'Picnic',
      venue: 'Parque Rodó',
      startAt: '2099-01-01T12:00:00Z',
      endAt: '2099-01-01T15:00:00Z',
    },
    createNewsItem: { headline: 'Fares change', body: 'From Monday.' },
    createGuide: { topic: 'banks', title: 'Banks', steps: [{ title: 'Choose', body: 'Compare.' }] },
    createAlert: { filters: { city: 'montevideo' } },
    createReport: { targetType: 'question', targetId: ids.questions, reason: 'spam' },
    applyModerationAction: { action: 'approve', targetId: ids.providers },
  };
  return bodies[operationId];
}

/** Calls an operation as the moderator, with a valid body and the ID of an existing record. */
async function callOperation(operationId: OperationId, body = buildBody(operationId)) {
  const { method, path } = await server.getOperation(operationId);
  return http.request({
    method,
    url: `${server.url}/v1${path.replace(/(\w+)\/\{\w+\}/, (_, name) => `${name}/${ids[name]}`)}`,
    params: operationId === 'geocodeAddress' ? { q: 'Pocitos' } : undefined,
    headers: { Authorization: `Bearer ${moderator.token}` },
    data: body ?? (method === 'patch' ? {} : undefined),
  });
}

async function createRecords() {
  ids = {};
  for (const [name, operationId] of Object.entries<OperationId>({
    questions: 'createQuestion',
    answers: 'createAnswer',
    classifieds: 'createClassified',
    listings: 'createListing',
    providers: 'createProvider',
    reviews: 'createReview',
    events: 'createEvent',
    news: 'createNewsItem',
    guides: 'createGuide',
    alerts: 'createAlert',
  })) {
    ids[name] = (await callOperation(operationId)).data.id;
  }
  ids.notifications = (await callOperation('listNotifications')).data.items[0].id;
  ids.photos = await uploadIllustration(moderator, buildSvg(''));
  ids.saved = ids.questions;
  ids.blocks = (
    await createAccount(server, { email: 'a@example.com', displayName: 'Rocco', banned: true })
  ).user.id;
  for (const operationId of [
    'createReport',
    'applyModerationAction',
    'savePost',
    'blockMember',
  ] as const) {
    await callOperation(operationId);
  }
}

beforeEach(() => server.resetState());

test('the demo loaders fill Home', async () => {
  const { accounts } = await loadDemoContent(server);

  const { data } = await getHome({
    client: accounts.member.client,
    query: { city: 'montevideo' },
  });

  expect([data.news, data.events, data.questions].map(({ length }) => length)).toEqual([5, 3, 3]);
});

describe('with one record of each type', () => {
  beforeEach(async () => {
    moderator = await createAccount(server, {
      email: credentials.email,
      displayName: 'Martín',
      role: 'moderator',
    });
    await createRecords();
  });

  // `createRecords` calls uploadPhoto, and the socket test below covers openSocket.
  const operationIds = (contractText.match(/(?<=operationId: )\w+/g) as OperationId[]).filter(
    (id) => id !== 'uploadPhoto' && id !== 'openSocket',
  );

  // An operation with no handler returns 501, and a response that breaks the contract becomes a 500.
  test.each(operationIds)('%s returns a valid success response', async (operationId) => {
    const { status, data } = await callOperation(operationId);

    expect(data.detail).toBeUndefined();
    expect(status).toBeLessThan(300);
  });

  test('a response that breaks the contract is refused', async () => {
    await http.patch(`${server.url}/stand-in/records/${ids.questions}`, { topic: 'weather' });

    expect((await callOperation('getQuestion')).data.code).toBe('invalid_response');
  });

  test('a request that breaks the contract is refused', async () => {
    expect((await callOperation('createReview', { stars: 6 })).data.code).toBe('invalid_input');
  });

  test('a write is kept', async () => {
    await callOperation('updateClassified', { title: 'Leather sofa' });

    expect((await callOperation('listClassifieds')).data.items).toMatchObject([
      { title: 'Leather sofa' },
    ]);
  });

  test('a list applies its filters', async () => {
    const { client } = moderator;
    await callOperation('createListing', { price: 900, currency: 'USD', furnished: true });
    await callOperation('createListing', { price: 1500, currency: 'USD', furnished: true });

    const { data } = await listListings({ client, query: { maxPrice: 1000, furnished: true } });

    expect(data.items).toMatchObject([{ price: 900 }]);
  });

  test('a search can be limited to one type', async () => {
    const { data } = await searchPosts({
      client: moderator.client,
      query: { q: 'SOFÁ', type: ['classified'] },
    });

    expect(data.items).toMatchObject([{ id: ids.classifieds }]);
  });

  test('a subscriber receives the three thread events', async () => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/v1/ws`);
    const messageTypes = new Set<string>();
    socket.on('message', (frame) => messageTypes.add(JSON.parse(String(frame)).type));
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'subscribe', questionId: ids.questions }));
    await once(socket, 'message');

    await callOperation('createAnswer');
    await callOperation('addUpvote');
    socket.close();
    await once(socket, 'close');

    expect([...messageTypes]).toEqual([
      'subscribed',
      'answer.created',
      'question.updated',
      'answer.updated',
    ]);
  });
});

test('a malformed ID in the path is a 404, as on the server', async () => {
  expect((await http.get(`${server.url}/v1/questions/abc`)).status).toBe(404);
});

describe('faults', () => {
  async function fetchStatus(path: string) {
    return (await http.get(server.url + path)).status;
  }

  test('a fault applies only to its operation', async () => {
    await server.setFault('getHome', { status: 500 });

    expect([await fetchStatus('/v1/home'), await fetchStatus('/v1/news')]).toEqual([500, 200]);
  });

  test('a fault ends after `count` requests', async () => {
    await server.setFault('all', { status: 503, count: 1 });

    expect([await fetchStatus('/readyz'), await fetchStatus('/readyz')]).toEqual([503, 200]);
  });

  test.each([
    ['getHouse', { status: 500 }, 404],
    ['getHome', { delay: 500 }, 400],
  ])('a mistyped fault is refused: %s %j', async (target, fault, expectedStatus) => {
    const { status } = await http.put(`${server.url}/stand-in/faults/${target}`, fault);

    expect(status).toBe(expectedStatus);
  });
});
