import { en } from './en';
import { tr } from './tr';

function listEntries(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(locale: object) {
  return listEntries(locale).map(([key]) => key);
}

function getPlaceholdersByKey(locale: object) {
  return Object.fromEntries(listEntries(locale).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]));
}

test('Turkish has the keys of English', () => {
  expect(listKeys(tr).sort()).toEqual(listKeys(en).sort());
});

test('Turkish has the placeholders of English', () => {
  expect(getPlaceholdersByKey(tr)).toEqual(getPlaceholdersByKey(en));
});

test('Turkish attaches no suffix to a placeholder', () => {
  expect(listEntries(tr).filter(([, text]) => /\}\}['’]?\p{L}/u.test(text))).toEqual([]);
});

describe.each([
  ['English', en],
  ['Turkish', tr],
])('%s', (_language, locale) => {
  test('has both forms of every plural', () => {
    const listStems = (suffix: string) =>
      listKeys(locale)
        .filter((key) => key.endsWith(suffix))
        .map((key) => key.slice(0, -suffix.length));

    expect(listStems('_one')).toEqual(listStems('_other'));
  });

  test('has no empty text', () => {
    expect(listEntries(locale).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  // i18next leaves a nested key unresolved when an interpolated name contains `$t(…)`.
  test('nests no key in another', () => {
    expect(listEntries(locale).filter(([, text]) => text.includes('$t('))).toEqual([]);
  });
});
