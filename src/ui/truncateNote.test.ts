import { truncateNote } from './truncateNote';

test('truncateNote keeps a note of 60 characters', () => {
  expect(truncateNote('a'.repeat(60))).toBe('a'.repeat(60));
});

test('truncateNote replaces line breaks with a space', () => {
  expect(truncateNote('Sketches\n\nSent for review')).toBe('Sketches Sent for review');
});

test('truncateNote truncates at a word boundary', () => {
  expect(truncateNote(`${'a'.repeat(55)} retopology`)).toBe(`${'a'.repeat(55)}…`);
});

test('truncateNote does not split a surrogate pair', () => {
  expect(truncateNote(`a${'🎨'.repeat(60)}`)).toBe(`a${'🎨'.repeat(59)}…`);
});
