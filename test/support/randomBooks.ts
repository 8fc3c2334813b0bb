import fc from 'fast-check';
import * as v from 'valibot';
import { referencedTable } from '../../src/data/backup/keyRules';
import { columns } from '../../src/data/store/columns';
import { sumOf } from '../../src/domain/collections';
import { currencies } from '../../src/domain/money/currencies';
import { tableNames, tables } from '../../src/domain/records/tables';
import { addDays } from '../../src/domain/time/calendar';
import type { Records } from './books';

const awkwardTexts = [
  '007',
  'null',
  '1e3',
  `'); drop table entries; --`,
  '"\\\r\n\u2028\ufeff',
  '},"complete":true}',
];

const simpleValues = [
  fc.string({ unit: 'binary' }),
  fc.constantFrom(...awkwardTexts),
  fc.constantFrom(...currencies.map(({ code }) => code)),
  fc.nat(20_000).map((days) => addDays('2000-01-01', days)),
  fc.nat(10_000).map((hundredths) => (hundredths / 100).toFixed(2)),
  fc.nat(7),
  fc.maxSafeNat().map((value) => value % 1e13),
  fc.nat().map((seconds) => seconds * 1000),
  fc.boolean(),
];

/** Follows the schema, so a new field gets random values with no change here. */
function valuesOf(schema): fc.Arbitrary<unknown> {
  const requirements = (type: string) =>
    (schema.pipe ?? []).filter((step) => step.type === type).map((step) => step.requirement);
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(Object.entries(schema.entries).map(([name, field]) => [name, valuesOf(field)])),
      );
    case 'array': {
      const [length] = requirements('length');
      return fc.array(valuesOf(schema.item), { minLength: length ?? 0, maxLength: length ?? 3 });
    }
    case 'nullable':
      return fc.option(valuesOf(schema.wrapped), { freq: 3 });
    case 'variant':
      return fc.oneof(...schema.options.map(valuesOf));
    case 'picklist':
      return fc.constantFrom(...schema.options);
    case 'literal':
      return fc.constant(schema.literal);
    default: {
      const fits = (value: unknown) => v.is(schema, value);
      const sources = [...simpleValues, ...requirements('regex').map((regex) => fc.stringMatching(regex))];
      return fc.oneof(...sources.filter((source) => fc.sample(source, 20).some(fits))).filter(fits);
    }
  }
}

function link(books: Required<Records>, pick: () => number) {
  for (const table of tableNames.filter((name) => name !== 'settings')) {
    books[table].forEach((record, index) => (record.id = `${record.id.slice(0, 30)}${index}`));
  }
  for (const table of tableNames) {
    for (const column of columns[table]) {
      const targets = books[referencedTable(column)!];
      if (!targets) continue;
      for (const record of books[table]) record[column.name] &&= targets[pick() % targets.length].id;
    }
  }
}

const totalOf = (items: { amount: number }[]) => sumOf(items, ({ amount }) => amount);

/** Bends the random values just far enough for the records to agree with each other. */
function reconcile(books: Required<Records>) {
  const [parent] = books.projects;
  for (const project of books.projects) {
    project.parentId &&= project === parent ? null : parent.id;
    if (project.parentId) project.clientId = parent.clientId;
    project.hourlyRates.sort((a, b) => a.from - b.from);
    project.monthlyFees.sort((a, b) => a.from.localeCompare(b.from));
    project.statusChanges.sort((a, b) => a.on.localeCompare(b.on));
  }
  const [issued] = books.invoices;
  Object.assign(issued, { status: 'issued', projectId: issued.projectId ?? parent.id });
  books.invoices.forEach((invoice, index) => {
    const { document } = invoice;
    invoice.number += index;
    invoice.numberKey = invoice.status === 'draft' ? null : invoice.number.trim().toLowerCase();
    invoice.currency =
      books.projects.find(({ id }) => id === invoice.projectId)?.currency ?? invoice.currency;
    document.subtotal = totalOf(document.lines);
    document.discountAmount %= document.subtotal + 1;
    invoice.refundCredit %= document.subtotal - document.discountAmount + 1;
    invoice.preTax = document.subtotal - document.discountAmount - invoice.refundCredit;
    invoice.total = invoice.preTax + totalOf(document.taxes);
    if (!invoice.detached) return;
    invoice.detached.paid %= invoice.total + 1;
    invoice.detached.writtenOff %= invoice.total - invoice.detached.paid + 1;
  });
  for (const work of [...books.entries, ...books.revisions, ...books.closedPeriods]) {
    if (work.invoiceId) Object.assign(work, { invoiceId: issued.id, projectId: issued.projectId });
  }
  books.entries.forEach((entry, index) => {
    if (index > 0 || entry.endedAt !== null)
      entry.endedAt = entry.startedAt + 86_400_000 - ((entry.endedAt ?? 0) % 86_400_000);
  });
  books.closedPeriods.forEach(
    (period, index) => (period.startsOn = addDays(books.closedPeriods[0].startsOn, index)),
  );
  books.referenceRates.length = 1;
  books.manualRates = books.manualRates.filter(({ base, quote }) => base !== quote);

  const [paid] = books.payments;
  Object.assign(paid, { kind: 'partial', projectId: issued.projectId, amount: totalOf(books.payments) });
  for (const payment of books.payments) {
    payment.commission %= payment.amount + 1;
    payment.tax %= payment.amount + 1;
    payment.settlesTax %= (payment.settles ?? 0) + 1;
    payment.refundOf = payment.kind === 'refund' ? paid.id : null;
    if (payment.refundOf) payment.projectId = paid.projectId;
  }
  const amount = Math.min(issued.total, paid.settles ?? 0);
  const allocation = {
    ...books.allocations[0],
    projectId: paid.projectId,
    paymentId: paid.id,
    invoiceId: issued.id,
    amount,
  };
  books.allocations = amount > 0 ? [allocation] : [];
}

const unrelatedRecords = fc.record(
  Object.fromEntries(
    tableNames.map((table) => [
      table,
      fc.array(valuesOf(tables[table]), { minLength: 1, maxLength: table === 'settings' ? 1 : 6 }),
    ]),
  ),
);

/** Valid books with random values in every field of every table. */
export const randomBooks = fc
  .tuple(unrelatedRecords, fc.array(fc.nat(), { minLength: 7 }))
  .map(([records, picks]) => {
    const books: Required<Records> = JSON.parse(JSON.stringify(records));
    let picked = 0;
    link(books, () => picks[picked++ % picks.length]);
    reconcile(books);
    return books;
  });
