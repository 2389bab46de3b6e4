import { fireEvent, screen } from '@testing-library/react-native';

import { isPersistable } from '@/api/cacheSerialization';
import { createProvider, geocodeAddress, getProvider, listMyPosts } from '@/api/generated';
import { queryClient } from '@/api/queryClient';

import type { Account } from '../dev/server/accounts';
import { fillField, launchApp, pressControl } from './support/app';
import { createMember, executeSql } from './support/server';

let member: Account;

beforeEach(async () => {
  member = await createMember('Lucía');
});

async function openForm() {
  await launchApp({ path: '/providers/new', account: member });
  await fillField('Name', 'Estudio Ceibo');
  await pressControl('Lawyer', 'radio');
}

function tapMap() {
  fireEvent(screen.getByLabelText('Map'), 'responderRelease', {
    nativeEvent: { locationX: 120, locationY: 260 },
  });
}

async function submitForm() {
  await pressControl('Send for approval');
  await screen.findByText(/^In review\./);
  const { client } = member;
  const { data: posts } = await listMyPosts({ client });
  return (await getProvider({ client, path: { id: posts.items[0].id } })).data;
}

async function locateAddress(q: string) {
  const { data } = await geocodeAddress({ client: member.client, query: { q } });
  return { lat: data.items[0].lat, lng: data.items[0].lng };
}

describe('a new post', () => {
  beforeEach(openForm);

  test('a typed address sets the pin and the neighborhood without a tap', async () => {
    await fillField('Address', 'Ellauri 350');
    await screen.findByText(/^Found in Punta Carretas/);

    expect(await submitForm()).toMatchObject({
      address: 'Ellauri 350',
      neighborhood: 'Punta Carretas',
      ...(await locateAddress('Ellauri 350')),
    });
  });

  test('a suggestion completes a half-typed street and states its precision', async () => {
    await fillField('Address', 'Av. Bras');

    await pressControl('Av. Brasil, Pocitos, Montevideo');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Av. Brasil');
    expect(screen.getByText(/^We found the street, but not the door/)).toBeVisible();
  });

  test('a pin that the user placed survives a change of the text', async () => {
    tapMap();

    await fillField('Address', 'Ellauri 350');
    await screen.findByText(/^The pin stays where it was/);

    expect(await submitForm()).not.toMatchObject(await locateAddress('Ellauri 350'));
  });

  test('a suggestion keeps the apartment number', async () => {
    tapMap();
    await fillField('Address', 'Ellauri 350 apto 12');

    await pressControl(/^José Ellauri 350/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Ellauri 350 apto 12');
  });

  test('an unknown address is saved with a pin placed by hand', async () => {
    await fillField('Address', 'Calle Falsa 123');
    await screen.findByText(/^We couldn’t find that address/);

    tapMap();

    expect(await submitForm()).toMatchObject({ address: 'Calle Falsa 123' });
  });

  test('a failed request does not block the save', async () => {
    await executeSql('DROP TABLE gazetteer_imports');
    await fillField('Address', 'Ellauri 350');
    await screen.findByText(/^We couldn’t look up the address/);

    tapMap();

    expect(await submitForm()).toMatchObject({ address: 'Ellauri 350' });
  });

  test('the pin of the previous address is not saved with an unknown one', async () => {
    await fillField('Address', 'Ellauri 350');
    await screen.findByText(/^Found in/);
    await fillField('Address', 'Calle Falsa 123');

    await pressControl('Send for approval');

    expect(await screen.findByText('Tap the map to place the pin for this address.')).toBeVisible();
  });

  test('an earlier match in another city does not steer the next one', async () => {
    await fillField('Address', 'Gorlero 800');
    await screen.findByText(/^Found in Península/);

    await fillField('Address', 'Sarandí 600');

    expect(await screen.findByText(/^Found in Ciudad Vieja/)).toBeVisible();
  });

  test('the query is left out of the stored cache', async () => {
    await fillField('Address', 'Ellauri 350');
    await screen.findByText(/^Found in/);

    const queries = queryClient
      .getQueryCache()
      .findAll({ queryKey: [{ query: { q: 'Ellauri 350' } }] });

    expect(queries.map(isPersistable)).toEqual([false]);
  });
});

describe('an edited post', () => {
  beforeEach(async () => {
    const { lat, lng } = await locateAddress('Ellauri 350');
    const { data } = await createProvider({
      client: member.client,
      body: {
        name: 'Estudio Ceibo',
        category: 'lawyer',
        city: 'montevideo',
        address: 'Ellauri 350',
        lat: lat + 0.0005,
        lng,
      },
    });
    await launchApp({ path: `/providers/${data.id}/edit`, account: member });
  });

  test('keeps its adjusted pin when an apartment number is added', async () => {
    await fillField('Address', 'Ellauri 350 apto 12');

    expect(await screen.findByText(/^The pin stays where it was/)).toBeVisible();
  });

  test('moves its pin to another address', async () => {
    await fillField('Address', 'Sarandí 600');

    expect(await screen.findByText(/^Found in Ciudad Vieja/)).toBeVisible();
  });
});
