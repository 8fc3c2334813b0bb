const MAX_NOTE_LENGTH = 60;

/** Collapses whitespace in `note` and truncates it to `MAX_NOTE_LENGTH` characters, at a word boundary if one is near. */
export function truncateNote(note: string): string {
  const characters = [...note.replace(/\s+/g, ' ')];
  const prefix = characters.slice(0, MAX_NOTE_LENGTH).join('');
  return characters.length <= MAX_NOTE_LENGTH ? prefix : `${prefix.replace(/ \S{0,15}$/, '')}…`;
}
