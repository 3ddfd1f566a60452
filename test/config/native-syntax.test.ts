import { listSyntaxErrorLines } from '../../scripts/native-syntax';

describe.each([
  { language: 'swift', source: 'func send() {\n  let count = 1\n  print(count)\n}\n' },
  { language: 'kotlin', source: 'fun send() {\n  val count = 1\n  print(count)\n}\n' },
] as const)('$language', ({ language, source }) => {
  test('accepts valid source', () => {
    expect(listSyntaxErrorLines(language, source)).toEqual([]);
  });

  test('reports the line of an unexpected token', () => {
    expect(listSyntaxErrorLines(language, source.replace('= 1', '= ] 1'))).toContain(2);
  });

  test('reports a missing closing parenthesis', () => {
    expect(listSyntaxErrorLines(language, source.replace('(count)', '(count'))).not.toEqual([]);
  });

  test('reports a missing closing brace', () => {
    expect(listSyntaxErrorLines(language, source.replace('}', ''))).not.toEqual([]);
  });
});
