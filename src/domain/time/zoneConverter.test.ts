import fc from 'fast-check';
import { DateTime } from 'luxon';
import { at } from '../../../test/support/records';
import { dateAt } from './calendar';
import { createZoneConverter } from './zoneConverter';

describe.each([
  ['Europe/Berlin', '2026-03-29'],
  ['Europe/Berlin', '2026-10-25'],
  ['America/Santiago', '2026-04-05'],
  ['America/Santiago', '2026-09-06'],
  ['America/Los_Angeles', '2026-11-01'],
  ['Australia/Lord_Howe', '2026-04-05'],
  ['Pacific/Auckland', '2026-09-27'],
])('%s around the DST transition on %s', (zone, transitionDate) => {
  const converter = createZoneConverter(zone);
  const timestamps = fc
    .integer({ min: -300, max: 300 })
    .map((quarterHours) => at(`${transitionDate}T02:00`) + quarterHours * 900_000);

  test('toInstant matches luxon', () => {
    fc.assert(
      fc.property(timestamps, (localTime) => {
        const zoned = DateTime.fromMillis(localTime, { zone: 'utc' }).setZone(zone, { keepLocalTime: true });
        expect(converter.toInstant(localTime)).toBe(Math.min(...zoned.getPossibleOffsets().map(Number)));
      }),
    );
  });

  test('toDate matches dateAt', () => {
    fc.assert(
      fc.property(timestamps, (instant) => {
        expect(converter.toDate(instant)).toBe(dateAt(instant, zone));
      }),
    );
  });
});
