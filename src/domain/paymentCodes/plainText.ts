export function utf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Text as one field of a code holds it: on one line, in whole characters, and at most `max` of them. */
export function oneLine(text: string, max: number): string {
  const flat = text.replace(/[^!-~\u00a1-\ud7ff\ue000-\u{10ffff}]/gu, ' ').replace(/\s+/g, ' ');
  return Array.from(flat.trim()).slice(0, max).join('').trim();
}

export function withoutAccents(text: string): string {
  return text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}
