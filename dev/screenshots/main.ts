// Usage: npm run screenshots -- [--variant STATE]... [PREFIX]...
// PREFIX selects scenarios by "file/name", such as "question" or "question/thread".
// STATE is one of `stateNames`, or "light" for the scenarios alone. The default is all of them.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { loadDemoContent } from '../demo';
import { repositoryDirectory } from '../server/paths';
import { buildServer, startScratchServer } from '../server/process';
import { type CaptureRun, captureScenario } from './capture';
import { writeContactSheets } from './contactSheet';
import { openPhone, type Phone } from './phone';
import { buildPreview, launchBrowser, servePreview } from './preview';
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

async function captureGroup(
  run: CaptureRun,
  createPhone: () => Promise<Phone>,
  groupName: string,
): Promise<void> {
  const { scenarios } = (await import(`./scenarios/${groupName}.ts`)) as { scenarios: Scenario[] };
  const capturePaths: string[] = [];
  let phone: Phone | undefined;
  for (const scenario of scenarios) {
    if (
      prefixes.length > 0 &&
      !prefixes.some((prefix) => `${groupName}/${scenario.name}`.startsWith(prefix))
    )
      continue;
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
  for (const sheetPath of await writeContactSheets(
    capturePaths,
    path.join(outputDirectory, groupName),
  )) {
    console.log(sheetPath);
  }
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
