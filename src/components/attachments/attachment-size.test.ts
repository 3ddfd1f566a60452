import { getPhotoBubbleSize } from './attachment-size';

test.each([
  ['keeps the ratio of a landscape photo', { width: 2048, height: 1536 }, { width: 272, height: 204 }],
  ['keeps the ratio of a portrait photo', { width: 1536, height: 2048 }, { width: 255, height: 340 }],
  ['crops a panorama', { width: 2048, height: 1 }, { width: 272, height: 91 }],
  ['crops a long screenshot', { width: 1, height: 2048 }, { width: 191, height: 340 }],
  ['is square without dimensions', {}, { width: 272, height: 272 }],
])('a photo bubble %s', (_name, photo, expectedSize) => {
  expect(getPhotoBubbleSize(photo, 390)).toEqual(expectedSize);
});

test('a photo bubble shrinks on a narrow phone', () => {
  expect(getPhotoBubbleSize({ width: 800, height: 600 }, 320)).toEqual({ width: 228, height: 171 });
});
