import { sumOf } from '../../src/domain/collections';
import { scale, valueOfTime } from '../../src/domain/money/exact';
import { nextRevisionCharge, withCharge, withStatus } from '../../src/domain/projects/terms';
import { clientDefaults } from '../../src/domain/records/client';
import { projectDefaults, type Project } from '../../src/domain/records/project';
import { firstSettings } from '../../src/domain/records/settings';
import {
  addDays,
  dateAt,
  startOfDay,
  weekdayOf,
  type Instant,
  type PlainDate,
} from '../../src/domain/time/calendar';
import { formatFor } from '../../src/i18n/format';
import { lineWording } from '../../src/i18n/lineWording';
import type { DeviceLocale } from '../../src/services/locale';
import { business, clients, engagements, notes, platforms, revisionRequests, type Engagement } from './cast';
import { seededChance } from './chance';
import { MadeUpBooks, type Job } from './madeUpBooks';

const MINUTE = 60_000;
const TIME_LAYOUT = { grouping: 'task', rounding: 'exact', timesheet: false } as const;

/** Two years of a freelancer's work in five currencies, up to now. */
export function sampleBooks(now: Instant, locale: DeviceLocale): MadeUpBooks {
  const { zone } = locale;
  const today = dateAt(now, zone);
  const ago = (days: number): PlainDate => addDays(today, -days);
  const chance = seededChance(7);
  const settings = firstSettings('EUR', 'DE');
  const made = new MadeUpBooks(
    {
      ...settings,
      goalSeconds: [6, 6, 6, 6, 6, 0, 0].map((hours) => hours * 3600),
      business: { ...settings.business, ...business },
    },
    lineWording(formatFor(locale)),
  );
  made.records.platforms.push(...platforms);
  made.records.clients.push(
    ...clients.map((client) => ({
      ...clientDefaults,
      ...client,
      timeLayout: TIME_LAYOUT,
      createdAt: Date.parse(ago(730)),
    })),
  );

  const jobs = engagements.flatMap((engagement, color) => {
    const { charge, began, ended, deadline, tasks, terms, ...names } = engagement;
    const client = made.records.clients.find(({ id }) => id === names.clientId);
    if (!client) return [];
    const dates = {
      startDate: ago(began),
      createdAt: Date.parse(ago(began)),
      deadline: deadline ? ago(-deadline) : null,
    };
    let project: Project = withCharge(
      { ...projectDefaults, ...names, ...dates, ...terms, color, currency: client.defaultCurrency },
      charge,
      null,
      zone,
    );
    if (project.id === 'booking') project = withCharge(project, 9500, ago(190), zone);
    if (ended) project = withStatus(project, 'completed', ago(ended));
    return [{ ...engagement, job: made.addJob(project, client, tasks) }];
  });

  function work(date: PlainDate, open: Job[]): void {
    let startedAt = startOfDay(date, zone) + chance.between(96, 112) * 5 * MINUTE;
    for (let session = chance.between(2, 4); session > 0; session--) {
      const job = chance.oneOf(open);
      const minutes = chance.between(9, 30) * 5;
      if (!job || startedAt + minutes * MINUTE > now) return;
      made.log(job, {
        startedAt,
        date,
        seconds: minutes * 60,
        task: chance.oneOf(job.tasks),
        note: chance.oneOf(notes) ?? '',
        billable: chance.between(1, 14) > 1,
      });
      startedAt += (minutes + chance.between(2, 9) * 5) * MINUTE;
    }
  }

  /** Marketplaces pay with no invoice. Other clients get one, and pay it within a month. */
  function charge(
    { job, charge: rate }: Engagement & { job: Job },
    date: PlainDate,
    kind: 'deposit' | 'final',
  ): void {
    const { platformId, price, id } = job.project;
    if (platformId) {
      const extras = sumOf(made.records.revisions, ({ projectId, extraCharge }) =>
        projectId === id ? extraCharge : 0,
      );
      const amount = price
        ? scale(price, 1, 2) + extras
        : valueOfTime(
            sumOf(job.unbilled.splice(0), ({ seconds }) => seconds),
            rate,
          );
      if (amount > 0)
        made.pay(job, { kind: price ? kind : 'partial', amount, receivedOn: date, invoiceId: null });
      if (price && kind === 'final')
        made.pay(job, { kind: 'tip', amount: 3000, receivedOn: date, invoiceId: null });
      return;
    }
    const invoice = made.invoice(
      job,
      date,
      kind === 'deposit' ? { slice: { kind: 'percent', percent: '50' } } : {},
    );
    const receivedOn = addDays(date, id === 'teaser' ? 40 : chance.between(4, 24));
    if (invoice && receivedOn <= today)
      made.pay(job, { kind, amount: invoice.total, receivedOn, invoiceId: invoice.id });
  }

  function revise({ project }: Job, date: PlainDate, soFar: number): void {
    const title = revisionRequests[soFar];
    if (!title || project.includedRevisions === null) return;
    const status = date > ago(4) ? 'requested' : 'done';
    made.records.revisions.push({
      id: made.newId(),
      projectId: project.id,
      title,
      requestedOn: date,
      status,
      extraCharge: nextRevisionCharge(project, soFar),
      invoiceId: null,
      createdAt: Date.parse(date),
    });
  }

  for (let days = 730; days >= 0; days--) {
    const date = ago(days);
    const open = jobs.filter(({ began, ended = 0 }) => began >= days && days >= ended);
    for (const engagement of open) {
      const age = engagement.began - days;
      if (age % 4 === 0) revise(engagement.job, date, age / 4 - 1);
      if (engagement.billingModel === 'fixed' && age === 0) charge(engagement, date, 'deposit');
      else if (days === engagement.ended || (engagement.billingModel !== 'fixed' && date.endsWith('-01')))
        charge(engagement, date, 'final');
    }
    if (weekdayOf(date) < 6 || days === 0)
      work(
        date,
        open.filter(({ ended }) => ended !== days).map(({ job }) => job),
      );
  }
  return made;
}
