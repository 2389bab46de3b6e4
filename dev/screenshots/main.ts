// Usage: npm run screenshots -- [--variant NAME]... [PREFIX]...
// PREFIX selects scenarios by "file/name", such as "question" or "question/thread".
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { loadDemoContent } from '../demo';
import { repositoryDirectory } from '../server/paths';
import { buildServer, startScratchServer } from '../server/process';
import { type CaptureEnvironment, captureScenario, type VariantName, variants } from './capture';
import { writeContactSheets } from './contactSheet';
import { buildPreview, launchBrowser, servePreview } from './preview';
import type { Scenario } from './scenario';

const outputDirectory = path.join(repositoryDirectory, 'screenshots');
const scenarioDirectory = path.join(__dirname, 'scenarios');

const { values: flags, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: { variant: { type: 'string', multiple: true, default: Object.keys(variants) } },
});

async function captureGroup(environment: CaptureEnvironment, groupName: string): Promise<void> {
  const { scenarios } = (await import(`./scenarios/${groupName}.ts`)) as { scenarios: Scenario[] };
  const selectedScenarios = scenarios.filter(
    ({ name }) =>
      prefixes.length === 0 || prefixes.some((prefix) => `${groupName}/${name}`.startsWith(prefix)),
  );
  const capturePaths: string[] = [];
  for (const variant of flags.variant as VariantName[]) {
    for (const scenario of selectedScenarios) {
      // The other variants show the loaded state only.
      if (variant !== 'light' && (scenario.prepare || scenario.interact)) continue;
      const filePath = path.join(outputDirectory, groupName, `${scenario.name}.${variant}.png`);
      for (const fault of await captureScenario(environment, scenario, variant, filePath)) {
        console.error(`${groupName}/${scenario.name} (${variant}): ${fault.slice(0, 600)}`);
        process.exitCode = 1;
      }
      capturePaths.push(filePath);
    }
  }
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
  await mkdir(outputDirectory, { recursive: true });
  const browser = await launchBrowser();
  const [server, preview] = await Promise.all([startScratchServer(), servePreview()]);
  try {
    const environment = { browser, previewUrl: preview.url, demo: await loadDemoContent(server) };
    for (const fileName of await readdir(scenarioDirectory)) {
      await captureGroup(environment, path.parse(fileName).name);
    }
  } finally {
    await browser.close();
    preview.stop();
    await server.stop();
  }
}

void captureScreenshots();
