import { findOverflowingTexts } from './overflow';
import type { Phone } from './phone';
import { findRoute } from './routes';
import type { Scenario, ScenarioContext } from './scenario';
import { contentStates, stateCaptures, type StateName } from './states';

export interface CaptureRun {
  demo: ScenarioContext;
  states: StateName[];
  /** The routes that have been put in `states`. */
  capturedRoutes: Set<string>;
}

export interface CaptureResult {
  filePaths: string[];
  faults: string[];
}

/** Writes `pathPrefix.png`, and `pathPrefix.STATE.png` if the scenario is its route's first. */
export async function captureScenario(
  { demo, states, capturedRoutes }: CaptureRun,
  phone: Phone,
  scenario: Scenario,
  pathPrefix: string,
): Promise<CaptureResult> {
  const filePaths: string[] = [];
  const faults: string[] = [];

  async function saveScreenshot(filePath: string): Promise<void> {
    await phone.page.screenshot({ path: filePath });
    filePaths.push(filePath);
    const overflows = (await findOverflowingTexts(phone.page)).map(
      (text) => `horizontal overflow: ${text}`,
    );
    faults.push(...[...phone.takeErrors(), ...overflows].map((fault) => `${filePath}: ${fault}`));
  }

  try {
    const path = typeof scenario.path === 'string' ? scenario.path : await scenario.path(demo);
    const launch = { path, account: scenario.account && demo.accounts[scenario.account] };
    await scenario.prepare?.(phone.page, demo);
    await phone.launchApp(launch);
    if (scenario.interact) {
      await scenario.interact(phone.page, demo);
      await phone.waitUntilIdle();
    }
    await saveScreenshot(`${pathPrefix}.png`);
    if (!scenario.interact && !capturedRoutes.has(findRoute(path))) {
      capturedRoutes.add(findRoute(path));
      for (const state of states) {
        const lacksContent =
          states.includes('loading') && !filePaths.includes(`${pathPrefix}.loading.png`);
        if (lacksContent && contentStates.includes(state)) continue;
        await stateCaptures[state]({
          phone,
          launch,
          saveScreenshot: () => saveScreenshot(`${pathPrefix}.${state}.png`),
        });
      }
    }
  } catch (error) {
    faults.push(`${pathPrefix}: ${String(error)}`);
    await saveScreenshot(`${pathPrefix}.failure.png`);
  }
  return { filePaths, faults };
}
