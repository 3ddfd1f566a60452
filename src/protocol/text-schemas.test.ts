import fc from 'fast-check';

import { unicodeText } from '../../test/helpers/unicode-text';
import {
  displayNameSchema,
  fileNameSchema,
  groupDescriptionSchema,
  groupNameSchema,
  messageTextSchema,
  pollOptionLabelSchema,
  pollQuestionSchema,
} from './text-schemas';

const LIMITED_SCHEMAS = [
  { name: 'display name', schema: displayNameSchema, maxLength: 30 },
  { name: 'group name', schema: groupNameSchema, maxLength: 60 },
  { name: 'group description', schema: groupDescriptionSchema, maxLength: 300 },
  { name: 'poll question', schema: pollQuestionSchema, maxLength: 200 },
  { name: 'poll option', schema: pollOptionLabelSchema, maxLength: 80 },
  { name: 'message text', schema: messageTextSchema, maxLength: 10_000 },
];

function listIssues(schema: typeof displayNameSchema, text: string) {
  return schema.safeParse(text).error?.issues.map(({ message }) => message) ?? [];
}

test.each(LIMITED_SCHEMAS)('limits a $name to $maxLength graphemes', ({ schema, maxLength }) => {
  expect(listIssues(schema, 'e\u0301'.repeat(maxLength))).toEqual([]);
  expect(listIssues(schema, 'e'.repeat(maxLength + 1))).toEqual(['tooLong']);
});

test.each(LIMITED_SCHEMAS)('limits the bytes of a $name that is one grapheme', ({ schema }) => {
  expect(listIssues(schema, `e${'\u0301'.repeat(30_000)}`)).toEqual(['tooLong']);
});

test.each([...LIMITED_SCHEMAS, { name: 'file name', schema: fileNameSchema }])(
  'a receiver accepts unchanged every $name that a sender accepts',
  ({ schema }) => {
    fc.assert(
      fc.property(unicodeText, (text) => {
        const { success, data } = schema.safeParse(text);
        fc.pre(success);
        expect(schema.parse(new TextDecoder().decode(new TextEncoder().encode(data)))).toBe(data);
      }),
      { numRuns: 500 },
    );
  },
);

test('counts the JSON escapes of a message text', () => {
  expect(listIssues(messageTextSchema, '\u0001'.repeat(10_000))).toEqual(['tooLong']);
});

test.each(['', ' \n', '\u202E', '\u200B', '\u3164'])(
  'requires a visible character in the name %j',
  (name) => {
    expect(listIssues(displayNameSchema, name)).toEqual(['required']);
  },
);
