import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { loadDemoContent } from '../demo';
import { repositoryDirectory } from '../server/paths';
import { buildServer, startScratchServer } from '../server/process';
import { type CaptureRun, captureScenario } from './capture';
import { writeContactSheets } from './contactSheet';
import { openPhone, type Phone } from './phone';
import { buildPreview, launchBrowser, servePreview } from './preview';
import { capturePublicPage, listPublicPages } from './publicPages';
import { routes } from './routes';
import type { Scenario } from './scenario';
import { getSelectedStates, isSelected, prefixes } from './selection';

const outputDirectory = path.join(repositoryDirectory, 'screenshots');
/** The "file/name" of each scenario that has run. */
const capturedNames: string[] = [];

function reportFailure(failure: string): void {
  console.error(failure.slice(0, 600));
  process.exitCode = 1;
}

async function saveGroupSheets(groupName: string, capturePaths: string[]): Promise<void> {
  const sheetPaths = await writeContactSheets(capturePaths, path.join(outputDirectory, groupName));
  sheetPaths.forEach((sheetPath) => console.log(sheetPath));
}

async function captureGroup(
  run: CaptureRun,
  createPhone: () => Promise<Phone>,
  groupName: string,
): Promise<void> {
  const { scenarios } = (await import(`./scenarios/${groupName}.ts`)) as { scenarios: Scenario[] };
  const capturePaths: string[] = [];
  let phone: Phone | undefined;
  for (const scenario of scenarios) {
    const name = `${groupName}/${scenario.name}`;
    if (!isSelected(name)) continue;
    capturedNames.push(name);
    phone ??= await createPhone();
    const { filePaths, failures } = await captureScenario(
      run,
      phone,
      scenario,
      path.join(outputDirectory, name),
    );
    capturePaths.push(...filePaths);
    failures.forEach(reportFailure);
    // What a scenario or a failed state has done to the tab must not reach the next scenario.
    if (scenario.prepare || failures.length > 0) {
      await phone.page.close();
      phone = undefined;
    } else {
      await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
      await phone.page.context().setOffline(false);
    }
  }
  await phone?.page.close();
  await saveGroupSheets(groupName, capturePaths);
}

async function capturePublicGroup(run: CaptureRun, browser: Browser): Promise<void> {
  const capturePaths: string[] = [];
  for (const publicPage of await listPublicPages(run.demo)) {
    const name = `public/${publicPage.name}`;
    if (!isSelected(name)) continue;
    capturedNames.push(name);
    const { filePaths, failures } = await capturePublicPage(
      run,
      browser,
      publicPage,
      path.join(outputDirectory, 'public'),
    );
    capturePaths.push(...filePaths);
    failures.forEach(reportFailure);
  }
  await saveGroupSheets('public', capturePaths);
}

function reportMissingScenarios({ capturedRoutes }: CaptureRun): void {
  for (const prefix of prefixes) {
    if (!capturedNames.some((name) => name.startsWith(prefix))) {
      reportFailure(`prefix "${prefix}" matches no scenario`);
    }
  }
  if (prefixes.length > 0) return;
  for (const route of routes) {
    if (!capturedRoutes.has(route)) {
      reportFailure(`route ${route} has no scenario without \`interact\``);
    }
  }
}

async function captureScreenshots(): Promise<void> {
  const states = getSelectedStates();
  buildServer();
  await buildPreview();
  const browser = await launchBrowser();
  const [server, preview] = await Promise.all([startScratchServer(), servePreview()]);
  try {
    const run = { demo: await loadDemoContent(server), states, capturedRoutes: new Set<string>() };
    for (const fileName of await readdir(path.join(__dirname, 'scenarios'))) {
      await captureGroup(
        run,
        () => openPhone(browser, preview.url, server.url),
        path.parse(fileName).name,
      );
    }
    await capturePublicGroup(run, browser);
    reportMissingScenarios(run);
  } finally {
    await browser.close();
    preview.stop();
    await server.stop();
  }
}

void captureScreenshots();
