import { appendFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import type { Measurement } from '../../dev/benchmark/measurement';
import { waitForRequests } from './requests';

type Element = ReturnType<typeof screen.getByText>;

/** Also reports the measurement to `npm run benchmark:app`, which sets MEASUREMENTS_PATH. */
export function expectWithinBudget(name: string, value: number, limit: number) {
  if (process.env.MEASUREMENTS_PATH) {
    const measurement: Measurement = { name, value, limit };
    appendFileSync(process.env.MEASUREMENTS_PATH, `${JSON.stringify(measurement)}\n`);
  }
  expect(value).toBeLessThanOrEqual(limit);
}

function listNativeProps(root: Element) {
  return root.findAll(({ type }) => typeof type === 'string').map(({ props }) => props);
}

/**
 * Counts the elements from `findElements` that render during `runAction`. A render gives a native
 * view a new props object, even if the values are equal.
 */
export async function countRenderedElements(
  findElements: () => Element[],
  runAction: () => Promise<unknown>,
) {
  await waitForRequests();
  const previousProps = new Set(findElements().flatMap(listNativeProps));
  await runAction();
  await waitForRequests();
  const elements = findElements();
  expect(elements.length).toBeGreaterThan(1);
  return elements.filter((element) =>
    listNativeProps(element).some((props) => !previousProps.has(props)),
  ).length;
}
