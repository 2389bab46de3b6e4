// Usage: npm run screenshots -- [--variant STATE]... [PREFIX]...
// PREFIX selects scenarios by "file/name", such as "question" or "question/thread".
// STATE is one of `stateNames`, or "light" for the scenarios alone. The default is all of them.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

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
import { stateNames } from './states';

const outputDirectory = path.join(repositoryDirectory, 'screenshots');

const { values: flags, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: { variant: { type: 'string', multiple: true, default: [...stateNames] } },
});

function reportFault(fault: string): void {
  console.error(fault.slice(0, 600));
  process.exitCode = 1;
}

function isSelected(name: string): boolean {
  return prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix));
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
    if (!isSelected(`${groupName}/${scenario.name}`)) continue;
    phone ??= await createPhone();
    const { filePaths, faults } = await captureScenario(
      run,
      phone,
      scenario,
      path.join(outputDirectory, groupName, scenario.name),
    );
    capturePaths.push(...filePaths);
    faults.forEach(reportFault);
    // What a scenario or a failed state has done to the tab must not reach the next scenario.
    if (scenario.prepare || faults.length > 0) {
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
    if (!isSelected(`public/${publicPage.name}`)) continue;
    const { filePaths, faults } = await capturePublicPage(
      run,
      browser,
      publicPage,
      path.join(outputDirectory, 'public'),
    );
    capturePaths.push(...filePaths);
    faults.forEach(reportFault);
  }
  await saveGroupSheets('public', capturePaths);
}

async function captureScreenshots(): Promise<void> {
  buildServer();
  await buildPreview();
  const browser = await launchBrowser();
  const [server, preview] = await Promise.all([startScratchServer(), servePreview()]);
  try {
    const states = stateNames.filter((state) => flags.variant.includes(state));
    const run = { demo: await loadDemoContent(server), states, capturedRoutes: new Set<string>() };
    for (const fileName of await readdir(path.join(__dirname, 'scenarios'))) {
      await captureGroup(
        run,
        () => openPhone(browser, preview.url, server.url),
        path.parse(fileName).name,
      );
    }
    await capturePublicGroup(run, browser);
    for (const route of prefixes.length === 0 ? routes : []) {
      if (!run.capturedRoutes.has(route))
        reportFault(`route ${route} has no scenario without \`interact\``);
    }
  } finally {
    await browser.close();
    preview.stop();
    await server.stop();
  }
}

void captureScreenshots();
