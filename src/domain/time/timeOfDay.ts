export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Reads `9:30`, `930`, `9.30 pm` or `21`. Null if it is no time of day. */
export function parseTimeOfDay(typed: string): TimeOfDay | null {
  const match = /^(\d{1,2})(?:[:.,h]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/.exec(typed.trim().toLowerCase());
  if (!match) return null;
  const [, hours, minutes = 0, half] = match;
  const hour = Number(hours);
  if (half ? hour < 1 || hour > 12 : hour > 23) return null;
  return { hour: half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour, minute: Number(minutes) };
}
