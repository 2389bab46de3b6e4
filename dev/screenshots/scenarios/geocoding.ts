import type { Scenario } from '../scenario';

function buildScenario(name: string, text: string): Scenario {
  return {
    name,
    path: '/listings/new',
    account: 'member',
    async interact(page) {
      const input = page.getByLabel('Address', { exact: true });
      await input.fill(text);
      await input.evaluate((element) => {
        element.style.scrollMarginTop = '80px';
        element.scrollIntoView();
      });
    },
  };
}

export const scenarios: Scenario[] = [
  buildScenario('empty', ''),
  buildScenario('suggestions', 'Pocit'),
  buildScenario('corner', 'Av. Brasil esq. Libertad'),
  buildScenario('street', 'Benito Blanco'),
  buildScenario('unknown', 'Calle Falsa 123'),
  {
    ...buildScenario('failed', 'Ellauri 350'),
    prepare: (page) => page.route(/\/v1\/geocode/, (route) => route.abort()),
  },
];
