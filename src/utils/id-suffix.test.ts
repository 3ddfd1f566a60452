import { getIdSuffix, getIdSuffixes, getSameNameSuffixes } from './id-suffix';

function createPerson(displayName: string, lastDigits: string) {
  return { displayName, installId: `00000000-0000-8000-8000-${lastDigits.padStart(12, '0')}` };
}

test('a suffix is the last four hex digits in upper case', () => {
  expect(getIdSuffix(createPerson('Deniz', 'ab4f2a').installId)).toBe('4F2A');
});

test('suffixes grow for the people who share both name and suffix', () => {
  const people = [
    createPerson('Alex', 'a79c1e'),
    createPerson('Alex', 'b79c1e'),
    createPerson('Alex', 'b07d'),
  ];

  expect([...getIdSuffixes(people).values()]).toEqual(['A79C1E', 'B79C1E', 'B07D']);
});

test('equal suffixes of different names do not grow', () => {
  const people = [createPerson('Alex', 'a9c1e'), createPerson('Elif', 'b9c1e')];

  expect([...getIdSuffixes(people).values()]).toEqual(['9C1E', '9C1E']);
});

test('only people whose names look alike get a same-name suffix', () => {
  const people = [createPerson('Alex', '3a6f'), createPerson('Elif', '71ac'), createPerson('alex', '52d0')];

  expect([...getSameNameSuffixes(people).values()]).toEqual(['3A6F', '52D0']);
});

test('a person who is listed twice gets no same-name suffix', () => {
  const person = createPerson('Alex', '3a6f');

  expect(getSameNameSuffixes([person, person]).size).toBe(0);
});
