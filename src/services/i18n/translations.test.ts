import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { i18n } from './translations';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** `count` is excluded: a singular may spell its number out. */
function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{(?!count})\w+}}/g))].sort(),
    ]),
  );
}

function readShippedSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name) && !/\.test\.|locales/.test(name))
    .map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
}

/** One pattern for each key literal in `source`. A template's `${…}` matches one key segment. */
function findKeyPatterns(source) {
  const literals = source.matchAll(/['`](\w+\.(?:[\w.-]|\$\{[^}]+\})+)['`]/g);
  return [...literals].map(
    ([, literal]) => new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '[\\w-]+')}(_[a-z]+|\\..+)?$`),
  );
}

test.each([
  ['Spanish', es],
  ['French', fr],
])('%s has the keys and placeholders of English', (_language, messages) => {
  expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(en));
});

test('the source uses every key', () => {
  const patterns = findKeyPatterns(readShippedSource());
  const keys = flattenMessages(en).map(([key]) => key);
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('no message has a character that the bundled fonts lack', () => {
  const messages = flattenMessages({ en, es, fr });
  expect(messages.filter(([, text]) => /[▲▼✓→₂₃⅓⅔\u202f]/.test(text))).toEqual([]);
});

test('French treats zero as singular', () => {
  expect(i18n.getFixedT('fr')('time.days', { count: 0 })).toBe('0 jour');
});
