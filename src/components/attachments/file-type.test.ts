import { getFileIcon, getFileType } from './file-type';

test.each([
  ['map.pdf', 'PDF'],
  ['İzmir günlüğü.zip', 'ZIP'],
  ['photos.tar.gz', 'GZ'],
  ['README', null],
  ['.profile', null],
  ['../../x', null],
])('the type of %s is %s', (fileName, expectedType) => {
  expect(getFileType(fileName)).toBe(expectedType);
});

test.each([
  ['video/quicktime', 'film'],
  ['text/csv', 'grid'],
  ['application/octet-stream', 'document'],
])('the icon of %s is %s', (mime, expectedIcon) => {
  expect(getFileIcon(mime)).toBe(expectedIcon);
});
