import { formatInstallId } from './format-install-id';

test('keeps every digit, in two lines of four groups', () => {
  expect(formatInstallId('0123abcd-4567-89ef-a1b2-c3d4e5f64f2a')).toBe(
    '0123 ABCD 4567 89EF\nA1B2 C3D4 E5F6 4F2A',
  );
});
