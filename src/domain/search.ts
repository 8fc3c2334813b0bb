/** Text without case, Latin accents or outer spaces, for matching what people type. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

/** True when every word of the query is somewhere in the texts. */
export function matchesSearch(query: string, ...texts: (string | null | undefined)[]): boolean {
  if (query === '') return true;
  const searched = fold(texts.join(' '));
  return fold(query)
    .split(/\s+/)
    .every((word) => searched.includes(word));
}
