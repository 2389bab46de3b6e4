import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { loadDemoContent } from '../dev/demo';
import { findPostLinks } from '../dev/demo/postLinks';
import { launchApp, pressControl } from './support/app';
import { postQuestion } from './support/posts';
import { createMember, server } from './support/server';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

const linkPrefixes = ['https://rambla.example', 'rambla:/'];

/** Starts the app as the system does for a link. The router asks each platform in its own way. */
async function launchFromLink(url: string) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  jest.mocked(Linking.addEventListener).mockClear();
  await launchApp({ path: null });
}

async function sendLinkToRunningApp(url: string) {
  const subscriptions = jest.mocked(Linking.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener({ url })));
}

async function createQuestionPath(title: string) {
  const { id } = await postQuestion(await createMember('Ana'), { title });
  return `/questions/${id}`;
}

test('the link of each type of post opens it from a cold start, above Home', async () => {
  for (const { path, text } of await findPostLinks(await loadDemoContent(server))) {
    await launchFromLink(`https://rambla.example${path}?lang=es`);
    expect((await screen.findAllByText(text, { exact: false }))[0]).toBeVisible();

    await pressControl('Back');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  }
});

test('the button of a public page opens its post from a cold start, above Home', async () => {
  const path = await createQuestionPath('Which bank takes a passport?');
  const { data: html } = await axios.get<string>(server.url + path);

  await launchFromLink(String(/rambla:\/\/[^"]+/.exec(html)));
  expect(
    await screen.findByRole('heading', { name: 'Which bank takes a passport?' }),
  ).toBeVisible();
  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test.each(linkPrefixes)('Back from a %s link returns to the post that was open', async (prefix) => {
  const firstPath = await createQuestionPath('Which bank takes a passport?');
  const secondPath = await createQuestionPath('Which bank has no monthly fee?');
  await launchFromLink(prefix + firstPath);
  await screen.findByRole('heading', { name: 'Which bank takes a passport?' });

  await sendLinkToRunningApp(prefix + secondPath);
  expect(
    await screen.findByRole('heading', { name: 'Which bank has no monthly fee?' }),
  ).toBeVisible();
  await pressControl('Back');

  expect(
    await screen.findByRole('heading', { name: 'Which bank takes a passport?' }),
  ).toBeVisible();
});

test.each(['00000000-0000-4000-8000-000000000000', '00000000-0000'])(
  'a link to the unknown ID %s says that the post is not available',
  async (id) => {
    await launchFromLink(`https://rambla.example/listings/${id}`);

    expect(await screen.findByText('This isn’t here anymore')).toBeVisible();
  },
);
