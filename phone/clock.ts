import type { Clock } from '../src/services/clock';

export const clock: Clock = { now: () => Date.now() };
