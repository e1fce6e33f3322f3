import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

function findMessages(messages, pattern) {
  if (typeof messages === 'string') return pattern.test(messages) ? [messages] : [];
  return Object.values(messages).flatMap((value) => findMessages(value, pattern));
}

test('English has US spelling', () => {
  const britishSpelling = /litre|metre|colour|fibre|cancelled|labelled|[a-z]{3}iser|sulph|towards/i;
  expect(findMessages(en, britishSpelling)).toEqual([]);
});

test('French has a no-break space before high punctuation and inside guillemets', () => {
  expect(findMessages(fr, /[^\u00a0(][:;?!%»]|«[^\u00a0]/)).toEqual([]);
});

test('every apostrophe is typographic', () => {
  expect(findMessages({ en, es, fr }, /'/)).toEqual([]);
});

// A parameter is interpolated with its article: "de {{name}}" would give "de le pH".
test('French puts no contracting preposition before a name', () => {
  expect(findMessages(fr, / (de|à) {{names?}}/)).toEqual([]);
});

test('Spanish puts a contracting preposition only before a pool name', () => {
  expect(findMessages(es, / (de|a) {{names?}}/)).toEqual([es.testEditor.entry.moved]);
});
