import { convertDecibelsToLevel, resampleLevels } from './voice-levels';

test.each([
  [-160, 0],
  [-Infinity, 0],
  [NaN, 0],
  [-25, 50],
  [0, 100],
  [3, 100],
])('converts %d dBFS to level %d', (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

test('samples a long recording evenly', () => {
  expect(resampleLevels([1, 2, 3, 4, 5, 6, 7, 8, 9], 3)).toEqual([2, 5, 8]);
});

test('repeats the levels of a short recording', () => {
  expect(resampleLevels([10, 90], 4)).toEqual([10, 10, 90, 90]);
});

test('returns silence for a recording without levels', () => {
  expect(resampleLevels([], 2)).toEqual([0, 0]);
});
