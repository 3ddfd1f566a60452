import fc from 'fast-check';

import { fileNameSchema } from '@/protocol/text-schemas';
import { countUtf8Bytes } from '@/utils/text';

import { unicodeText } from '../../../test/helpers/unicode-text';
import { createSafeFileName, normalizeFileName } from './file-name';

const pickedNames = fc.tuple(unicodeText, fc.nat(20)).map(([text, repeatCount]) => text.repeat(repeatCount));

test('makes every picked name acceptable to the receiver', () => {
  fc.assert(
    fc.property(pickedNames, (name) => {
      expect(fileNameSchema.safeParse(normalizeFileName(name)).success).toBe(true);
    }),
  );
});

test('makes every received name one path component', () => {
  fc.assert(
    fc.property(pickedNames.map(normalizeFileName), (name) => {
      const safeName = createSafeFileName(name);
      expect(safeName).not.toMatch(/^\.*$|[/\\]/);
      expect(countUtf8Bytes(safeName)).toBeLessThanOrEqual(255);
    }),
  );
});
