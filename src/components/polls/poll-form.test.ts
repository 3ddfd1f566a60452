import { pollFormSchema } from './poll-form';

function parseForm(labels: string[], question = 'When?') {
  return pollFormSchema.safeParse({ question, options: labels.map((label) => ({ label })), multi: false });
}

function listIssues(labels: string[], question?: string) {
  return (
    parseForm(labels, question).error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? []
  );
}

test('omits blank options from the poll', () => {
  expect(parseForm(['Sunrise', ' ', 'Noon', '']).data?.options).toEqual(['Sunrise', 'Noon']);
});

test('reports missing options only at the first blank one', () => {
  expect(listIssues(['', '', ''])).toEqual(['options.0.label required']);
});

test('reports the question and the options together', () => {
  expect(listIssues(['Noon', ''], ' ')).toEqual(['question required', 'options.1.label required']);
});

test.each([
  ['Sunrise', ' sunrise '],
  ['İzmir', 'izmir'],
  ['caf\u00E9', 'cafe\u0301'],
])('treats "%s" and "%s" as duplicates', (first, second) => {
  expect(listIssues([first, second])).toEqual(['options.1.label duplicate']);
});

test('accepts options that differ only in a diacritic', () => {
  expect(listIssues(['on', 'ön'])).toEqual([]);
});

test('limits an option to 80 graphemes', () => {
  expect(listIssues(['👍🏽'.repeat(80), 'a'.repeat(81)])).toEqual(['options.1.label tooLong']);
});
