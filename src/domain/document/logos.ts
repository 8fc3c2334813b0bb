import type { Parsed } from '../parsed';
import { MAX_LOGO_BASE64_LENGTH, type Logo } from '../records/business';

export type Picture = Omit<Logo, 'id'>;

const signatures: [Logo['mimeType'], RegExp][] = [
  ['image/png', /^\x89PNG/],
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/gif', /^GIF8[79]a/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
];

/** The type is read from the first bytes, because iOS labels any format that it does not know as JPEG. */
export function parsePicture(base64: string): Parsed<Picture, 'tooLarge' | 'unknownType'> {
  if (base64.length > MAX_LOGO_BASE64_LENGTH) return { ok: false, problem: 'tooLarge' };
  const firstBytes = atob(base64.slice(0, 16));
  const [mimeType] = signatures.find(([, signature]) => signature.test(firstBytes)) ?? [];
  return mimeType ? { ok: true, value: { mimeType, base64 } } : { ok: false, problem: 'unknownType' };
}

export function dataUriOf({ mimeType, base64 }: Picture): string {
  return `data:${mimeType};base64,${base64}`;
}
