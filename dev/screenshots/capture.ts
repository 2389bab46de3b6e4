import { findOverflowingTexts } from './overflow';
import type { Phone } from './phone';
import { findRoute } from './routes';
import { resolveLaunch, type Scenario, type ScenarioContext } from './scenario';
import { contentStates, stateCaptures, type StateName } from './states';

export interface CaptureRun {
  demo: ScenarioContext;
  states: StateName[];
  /** The routes that have been put in `states`. */
  capturedRoutes: Set<string>;
}

export interface CaptureResult {
  filePaths: string[];
  failures: string[];
}

/** Writes `pathPrefix.png`, and `pathPrefix.STATE.png` if the scenario is its route's first. */
export async function captureScenario(
  { demo, states, capturedRoutes }: CaptureRun,
  phone: Phone,
  scenario: Scenario,
  pathPrefix: string,
): Promise<CaptureResult> {
  const filePaths: string[] = [];
  const failures: string[] = [];

  async function saveScreenshot(filePath: string): Promise<void> {
    await phone.page.screenshot({ path: filePath });
    filePaths.push(filePath);
    const overflows = (await findOverflowingTexts(phone.page)).map(
      (text) => `horizontal overflow: ${text}`,
    );
    failures.push(
      ...[...phone.takeErrors(), ...overflows].map((failure) => `${filePath}: ${failure}`),
    );
  }

  try {
    const launch = await resolveLaunch(scenario, demo);
    const route = findRoute(launch.path);
    await scenario.prepare?.(phone.page, demo);
    await phone.launchApp(launch);
    if (scenario.interact) {
      await scenario.interact(phone.page, demo);
      await phone.waitUntilIdle();
    }
    await saveScreenshot(`${pathPrefix}.png`);
    if (!scenario.interact && !capturedRoutes.has(route)) {
      capturedRoutes.add(route);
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
    failures.push(`${pathPrefix}: ${String(error)}`);
    await saveScreenshot(`${pathPrefix}.failure.png`);
  }
  return { filePaths, failures };
}
