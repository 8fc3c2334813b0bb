type Channels = number[];

const READABLE_CONTRAST = 4.5;
/** A paler accent, such as yellow, would turn muddy before it could be read. */
const WORTH_DARKENING = 2;
const NEAR_BLACK = [26, 29, 33];

const channelsOf = (color: string): Channels => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

const colorOf = (channels: Channels): string =>
  `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();

/** Relative luminance, as WCAG defines it. */
function luminance(channels: Channels): number {
  const [red = 0, green = 0, blue = 0] = channels
    .map((value) => value / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `#0B6B5B` from `0b6b5b` or the like, and `#00AA88` from `#0a8`. */
export function parseColor(typed: string): string | null {
  const [, digits] = /^#?([0-9A-F]{6}|[0-9A-F]{3})$/.exec(typed.trim().toUpperCase()) ?? [];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** A pale wash of the accent colour, and the colour nearest to the accent that can be read on that wash. */
export function shadesOf(accent: string): { wash: string; ink: string } {
  const channels = channelsOf(accent);
  const wash = channels.map((value) => Math.round(255 - (255 - value) * 0.09));
  const contrastOf = (text: Channels): number => (luminance(wash) + 0.05) / (luminance(text) + 0.05);
  let ink = contrastOf(channels) < WORTH_DARKENING ? NEAR_BLACK : channels;
  while (contrastOf(ink) < READABLE_CONTRAST) ink = ink.map((value) => Math.floor(value * 0.95));
  return { wash: colorOf(wash), ink: colorOf(ink) };
}

/** Offered in the business profile, beside any colour that the user types. */
export const suggestedAccents = [
  { name: 'green', color: '#0B6B5B' },
  { name: 'blue', color: '#1F56C2' },
  { name: 'violet', color: '#6D3FB8' },
  { name: 'red', color: '#B8233F' },
  { name: 'orange', color: '#AE4C0E' },
  { name: 'black', color: '#22262B' },
] as const;
