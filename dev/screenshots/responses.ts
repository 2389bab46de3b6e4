import type { Page, Route } from 'playwright-core';

/** Every read that fills a screen: not photos, nor the session and its saved IDs. */
const CONTENT_URL_PATTERN = /\/v1\/(?!photos\/|me$|me\/saved\/ids)/;

const LONG_TEXT =
  'Electroencefalografista https://example.com/un-enlace-muy-largo-sin-espacios-que-no-cabe-en-una-linea y más texto. ';
const maxLengthsByField: Record<string, number> = {
  displayName: 40,
  title: 150,
  headline: 150,
  name: 100,
  venue: 100,
  neighborhood: 80,
  address: 200,
  excerpt: 200,
  text: 1000,
  description: 2000,
  body: 3000,
};

type Json = Record<string, unknown>;

export async function interceptContent(
  page: Page,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  await page.route(CONTENT_URL_PATTERN, handleRoute);
}

export function rewriteContent(page: Page, rewriteBody: (body: Json) => unknown): Promise<void> {
  return interceptContent(page, async (route) => {
    const response = await route.fetch();
    await route.fulfill(
      response.status() === 200
        ? { response, json: rewriteBody(await response.json()) }
        : { response },
    );
  });
}

export function emptyLists(body: Json): Json {
  const entries = Object.entries(body).map(([field, value]) => {
    if (Array.isArray(value)) return [field, []];
    return [field, typeof value === 'number' ? 0 : value];
  });
  return { ...Object.fromEntries(entries), nextCursor: null };
}

export function hideRecord(body: Json): Json {
  return 'author' in body ? { ...body, status: 'hidden', hiddenReason: 'scam' } : body;
}

export function lengthenTexts(body: Json): Json {
  return JSON.parse(JSON.stringify(body), (field, value: unknown) => {
    const maxLength = maxLengthsByField[field];
    return maxLength && typeof value === 'string' ? ''.padEnd(maxLength, LONG_TEXT) : value;
  });
}
