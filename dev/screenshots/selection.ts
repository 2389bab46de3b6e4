// Usage: npm run screenshots -- [--variant STATE]... [PREFIX]...
// PREFIX selects scenarios by "file/name", such as "question" or "question/thread".
// STATE is one of `stateNames`, or "light" for the scenarios alone. The default is all of them.
import { parseArgs } from 'node:util';

import { type StateName, stateNames } from './states';

const variantNames = ['light', ...stateNames];

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: { variant: { type: 'string', multiple: true, default: variantNames } },
});

export const prefixes = positionals;

export function isSelected(name: string): boolean {
  return prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix));
}

export function getSelectedStates(): StateName[] {
  for (const variant of flags.variant) {
    if (!variantNames.includes(variant)) {
      throw new Error(`--variant "${variant}" is not one of ${variantNames.join(', ')}`);
    }
  }
  return stateNames.filter((state) => flags.variant.includes(state));
}
