import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en';
import { es } from './es';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function flattenTexts(tree: object, prefix: string): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Maps `namespace:key` to its text. */
function indexTexts(resources: object): Map<string, string> {
  return new Map(
    Object.entries(resources).flatMap(([namespace, tree]) => flattenTexts(tree, `${namespace}:`)),
  );
}

function readSources(relativeDirectory: string, filePattern: RegExp): string[] {
  const directory = path.join(__dirname, relativeDirectory);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePattern.test(filePath) && !/[._](test|gen)\./.test(filePath))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'));
}

/** Returns the distinct values of the first capture group, sorted. */
function extractMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))].sort();
}

const englishTexts = indexTexts(en);
const spanishTexts = indexTexts(es);
const keys = [...new Set([...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))];

// The public pages translate their own codes, which never reach the app.
const goSource = readSources('../../../server/internal', /^(?!publicpage).*\.go$/).join('\n');
// The app shows `errors.unreachable` for any 503, whatever its code.
const errorCodes = extractMatches(
  goSource,
  /(?:\bNew\(\s*http\.Status(?!ServiceUnavailable)\w+,|\bNew(?:Forbidden|Conflict)\(|\bError\{[^}]*Code:)\s*"(\w+)"/g,
);
const fieldErrorCodes = [
  ...extractMatches(goSource, /(?:\.NewInvalidField\(\s*.+?,|FieldError\{[^}]*Code:)\s*"(\w+)"/g),
  ...extractMatches(/^func classifySchemaError.*?^\}/ms.exec(goSource)![0], /return "(\w+)"/g),
];
const serverKeys = [
  ...errorCodes.map((code) => `errors.${code}`),
  ...fieldErrorCodes.map((code) => `fieldErrors.${code}`),
];

/** The string literals of each app file. An expression in a template stands for one key segment. */
const appFiles = readSources('..', /\.tsx?$/).map((source) => ({
  literals: new Set(extractMatches(source, /'([\w.:]+)'/g)),
  templates: extractMatches(source, /`(\w+[.:](?:[\w.]|\$\{[^}]+\})+)`/g).map(
    (template) =>
      new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  ),
}));

function isReferencedIn({ literals, templates }: (typeof appFiles)[number], fullKey: string) {
  const hasText = (text: string) => literals.has(text) || templates.some((item) => item.test(text));
  const [namespace, key] = fullKey.split(':');
  const [keyPrefix, ...segments] = key.split('.');
  const hasSuffix = hasText(segments.join('.'));
  if (hasText(fullKey) || (['errors', 'fieldErrors'].includes(keyPrefix) && hasSuffix)) return true;
  const hasNamespace = namespace === 'common' || literals.has(namespace);
  return hasNamespace && (hasText(key) || (literals.has(keyPrefix) && hasSuffix));
}

test('both languages have the same keys and plural forms', () => {
  expect([...spanishTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
});

test('both languages have the same placeholders in each text', () => {
  const indexPlaceholders = (texts: Map<string, string>) =>
    Object.fromEntries(
      [...texts].map(([key, text]) => [key, extractMatches(text, /\{\{(.*?)\}\}/g)]),
    );

  expect(indexPlaceholders(spanishTexts)).toEqual(indexPlaceholders(englishTexts));
});

test('each plural has a `one` and an `other` form', () => {
  const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
    ['_one', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)),
  );

  expect(expectedKeys.filter((key) => !englishTexts.has(key))).toEqual([]);
});

test('each key is referenced by the app or is a server code', () => {
  const unusedKeys = keys.filter(
    (key) =>
      !serverKeys.includes(key.split(':')[1]) &&
      !appFiles.some((file) => isReferencedIn(file, key)),
  );

  expect(unusedKeys).toEqual([]);
});

test('the scan of the Go source finds a code of each constructor', () => {
  expect(serverKeys).toEqual(
    expect.arrayContaining([
      'errors.rate_limited',
      'errors.banned',
      'errors.email_taken',
      'errors.invalid_input',
      'errors.not_found',
      'fieldErrors.invalid_phone',
      'fieldErrors.too_long',
    ]),
  );
});

test('each error code and field error code of the server has one translation', () => {
  const countTranslations = (serverKey: string) =>
    keys.filter((key) => key.endsWith(`:${serverKey}`)).length;

  expect(serverKeys.filter((serverKey) => countTranslations(serverKey) !== 1)).toEqual([]);
});
