import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { queryClient } from '@/api/queryClient';
import { showSheet } from '@/components/ActionSheet';
import { Column } from '@/components/Stack';
import { fontAssets } from '@/theme/fonts';

import { loadDemoContent } from '../dev/demo';
import { findRoute, routes } from '../dev/screenshots/routes';
import { resolveLaunch, type Scenario, type ScenarioContext } from '../dev/screenshots/scenario';
import { type RunningServer, startScratchServer } from '../dev/server/process';
import { listControls, listTexts } from './support/accessibility';
import {
  APP_DIRECTORY,
  launchApp,
  type LaunchOptions,
  setUpDevice,
  tearDownDevice,
} from './support/device';

let server: RunningServer;
let launchOptionsByRoute: Map<string, LaunchOptions>;

/** Takes each route's path and account from its first screenshot scenario without `interact`. */
async function resolveLaunchOptions(demo: ScenarioContext) {
  const loadScenarioFile = getMockContext('./dev/screenshots/scenarios');
  const scenarios: Scenario[] = loadScenarioFile
    .keys()
    .flatMap((fileName) => loadScenarioFile(fileName).scenarios);
  const optionsByRoute = new Map<string, LaunchOptions>();
  for (const scenario of scenarios.filter(({ interact }) => !interact)) {
    const launch = await resolveLaunch(scenario, demo);
    const route = findRoute(launch.path);
    if (!optionsByRoute.has(route)) optionsByRoute.set(route, launch);
  }
  return optionsByRoute;
}

async function openRoute(route: string, overrides?: LaunchOptions) {
  const options = launchOptionsByRoute.get(route);
  if (!options) {
    throw new Error(`route ${route} has no scenario without \`interact\` in dev/screenshots`);
  }
  await setUpDevice(server.url);
  await launchApp({ ...options, ...overrides });
}

function findViolations() {
  return {
    unlabelledControls: listControls().filter(({ role, label }) => !role || !label),
    systemFontTexts: listTexts().filter(({ fontFamily }) => !(fontFamily in fontAssets)),
  };
}

beforeAll(async () => {
  server = await startScratchServer();
  launchOptionsByRoute = await resolveLaunchOptions(await loadDemoContent(server));
});

afterAll(() => server.stop());

describe.each(routes)('%s with the demo content', (route) => {
  const reportError = jest.fn();
  let violations: ReturnType<typeof findViolations>;

  beforeAll(async () => {
    await openRoute(route, { services: { crashReporter: { reportError } } });
    await waitFor(() => {
      expect(queryClient.isFetching()).toBe(0);
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    });
    violations = findViolations();
  });

  afterAll(tearDownDevice);

  test('renders without an error', () => {
    expect(reportError).not.toHaveBeenCalled();
  });

  test('gives every control a role and a label', () => {
    expect(violations.unlabelledControls).toEqual([]);
  });

  test('sets every text in a bundled font', () => {
    expect(violations.systemFontTexts).toEqual([]);
  });
});

test('findViolations detects a bare pressable view and a bare text', async () => {
  const BareScreen = () => (
    <Column onPress={jest.fn()}>
      <Text>Bare</Text>
    </Column>
  );

  await openRoute('/', { routeOverrides: { '(tabs)/index': BareScreen } });
  const violations = findViolations();
  await tearDownDevice();

  expect(violations).toMatchObject({
    unlabelledControls: [{ text: 'Bare' }],
    systemFontTexts: [{ text: 'Bare' }],
  });
});

describe('a rendering error', () => {
  const renderError = new Error('rendering failed');
  const reportError = jest.fn();
  let shouldThrow: boolean;

  function ThrowingContent() {
    if (shouldThrow) throw renderError;
    return <Text>Recovered</Text>;
  }

  function ThrowingScreen() {
    return useIsFocused() ? <ThrowingContent /> : null;
  }

  /** Opens `route` with the real layouts, and `ThrowingScreen` in place of every screen. */
  function openThrowingRoute(route: string) {
    const entries = getMockContext(APP_DIRECTORY)
      .keys()
      .filter((fileName) => !/_layout|\+native-intent/.test(fileName))
      .map((fileName) => [fileName.replace(/^\.\/|\.tsx$/g, ''), ThrowingScreen]);
    return openRoute(route, {
      routeOverrides: Object.fromEntries(entries),
      services: { crashReporter: { reportError } },
    });
  }

  beforeEach(() => {
    shouldThrow = true;
    reportError.mockClear();
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(async () => {
    await tearDownDevice();
    jest.mocked(console.error).mockRestore();
  });

  test.each(routes)('in %s offers a Retry that renders the screen again', async (route) => {
    await openThrowingRoute(route);
    shouldThrow = false;

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Recovered')).toBeVisible();
  });

  test.each(['/', '/glossary', '/sign-in'])('in %s reaches the crash reporter', async (route) => {
    await openThrowingRoute(route);

    expect(reportError).toHaveBeenCalledWith(renderError);
  });

  test('in a tab leaves the tab bar usable', async () => {
    await openThrowingRoute('/questions');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('in a sheet offers a Retry that closes the sheet', async () => {
    await openRoute('/', { services: { crashReporter: { reportError } } });
    act(() => showSheet({ title: 'Sheet', content: <ThrowingContent /> }));

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
