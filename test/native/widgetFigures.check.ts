import fc from 'fast-check';
import { writeFileSync } from 'node:fs';
import { dateAt, spanOfDay } from '../../src/domain/time/calendar';
import { hoursAndMinutes } from '../../src/domain/time/durations';
import { widgetFigures } from '../../src/domain/time/widget';
import { at, HOUR } from '../support/records';
import { scratchFolder } from '../support/services';
import { widgetCases } from '../support/widgetCases';
import { KOTLIN, rule, run } from './sources';

const FIGURES = `${KOTLIN}/widget/WidgetFigures.kt`;

/** Zones, each with a day on which its clocks change or its offset is unusual. */
const awkwardDays = fc.constantFrom(
  ['Europe/Berlin', '2025-10-26'],
  ['Europe/London', '2024-03-31'],
  ['America/Santiago', '2025-09-07'],
  ['America/Santiago', '2025-04-06'],
  ['Australia/Lord_Howe', '2025-10-05'],
  ['Asia/Kathmandu', '2025-01-01'],
  ['Pacific/Kiritimati', '2024-02-29'],
);
const withinTwoDays = fc.noBias(fc.integer({ min: -48 * HOUR, max: 48 * HOUR }));
const stretches = fc.array(fc.tuple(withinTwoDays, fc.option(fc.nat(24 * HOUR), { freq: 3 })));
const goals = fc.array(
  fc.nat(48).map((halfHours) => halfHours * 1800),
  { minLength: 7, maxLength: 7 },
);

const anyCase = fc
  .tuple(awkwardDays, withinTwoDays, stretches, goals)
  .map(([[zone, date], offset, times, goalSeconds]) => {
    const now = at(`${date}T00:00`) + offset;
    const work = times.map(([start, length]) => ({
      startedAt: now + start,
      endedAt: length === null ? null : now + start + length,
    }));
    const startedAt = work.find(({ endedAt }) => endedAt === null)?.startedAt ?? null;
    return { now, zone, facts: { activeProject: null, startedAt, goalSeconds, work } };
  });

const cases = [...widgetCases, ...fc.sample(anyCase, 2000)];

function asLine({ now, zone, facts: { startedAt, goalSeconds, work } }) {
  return `${now};${zone};${startedAt};${goalSeconds};${work.map((part) => `${part.startedAt},${part.endedAt}`)}`;
}

function fromTypeScript({ facts, now, zone }) {
  const figures = widgetFigures(facts, now, zone);
  const midnight = spanOfDay(dateAt(now, zone), zone).end;
  const redrawAt = facts.startedAt === null ? midnight : Math.min(midnight, now + 5 * 60_000);
  return { ...figures, redrawAt, hours: hoursAndMinutes(figures.todaySeconds) };
}

rule(
  'the Kotlin gives the same figures as the TypeScript',
  (sources) => {
    const folder = scratchFolder();
    writeFileSync(`${folder}/WidgetFigures.kt`, sources.read(FIGURES));
    run('kotlinc', [`${folder}/WidgetFigures.kt`, 'test/native/PrintFigures.kt', '-d', folder]);
    const printed = run(
      'kotlin',
      ['-classpath', folder, 'PrintFiguresKt'],
      cases.map(asLine).join('\n'),
    ).split('\n');
    cases.forEach((given, index) => {
      expect([asLine(given), JSON.parse(printed[index])]).toEqual([asLine(given), fromTypeScript(given)]);
    });
  },
  [[FIGURES, /today\.plusDays\(1\).*/, 'dayStart + 86_400_000']],
);
