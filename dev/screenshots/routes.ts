import { readdirSync } from 'node:fs';
import path from 'node:path';

import { repositoryDirectory } from '../server/paths';

const NOT_FOUND_ROUTE = '/+not-found';

/** The app's routes, such as `/questions/[id]/edit`. */
export const routes = readdirSync(path.join(repositoryDirectory, 'apps/mobile/src/app'), {
  recursive: true,
  encoding: 'utf8',
})
  .filter(
    (filePath) => filePath.endsWith('.tsx') && !/(_layout|\+native-intent)\.tsx$/.test(filePath),
  )
  .map((filePath) => filePath.replace('.tsx', '').split(path.sep))
  .map(
    (segments) =>
      `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`,
  );

export function findRoute(urlPath: string): string {
  const { pathname } = new URL(urlPath, 'rambla://app');
  return (
    routes.find((route) => route === pathname) ??
    routes.find((route) => new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname)) ??
    NOT_FOUND_ROUTE
  );
}
