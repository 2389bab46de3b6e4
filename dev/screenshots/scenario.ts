import type { Page } from 'playwright-core';

import type { DemoAccountName } from '../demo/accounts';
import type { DemoContext } from '../demo/context';
import type { RunningServer } from '../server/process';
import type { Launch } from './phone';

export type ScenarioContext = DemoContext<RunningServer>;

/**
 * One screen in one state. Each file in `scenarios/` exports an array of them as `scenarios`.
 * A route's first scenario without `interact` is also put in each state of `states.ts`.
 */
export interface Scenario {
  /** Unique in its file. */
  name: string;
  /** The URL path to open, or a function that finds it or sets it up through the API. */
  path: string | ((context: ScenarioContext) => Promise<string>);
  /** Signed out if absent. */
  account?: DemoAccountName;
  /** Runs before the page loads, for example to intercept a request. */
  prepare?(page: Page, context: ScenarioContext): Promise<unknown>;
  /** Runs after the page has loaded. It finds controls by their English labels. */
  interact?(page: Page, context: ScenarioContext): Promise<unknown>;
}

export async function resolveLaunch(
  { path, account }: Scenario,
  context: ScenarioContext,
): Promise<Launch> {
  return {
    path: typeof path === 'string' ? path : await path(context),
    account: account && context.accounts[account],
  };
}
