import { groupBy, sumOf } from '../collections';
import { numberKeyOf } from '../invoicing/numbering';
import type { RecordOf } from '../records/tables';
import { spanProblem } from '../time/entries';
import type { BackedUpTable, Contents } from './format';
import type { Flaw, RecordProblem } from './problems';

export type Rule<Item> = (record: Item) => Flaw | null;
type Rules = { [Name in BackedUpTable]?: Rule<RecordOf<Name>>[] };

function rule<Item>(
  problem: RecordProblem,
  field: keyof Item & string,
  holds: (record: Item) => boolean,
): Rule<Item> {
  return (record) => (holds(record) ? null : { problem, field });
}

function finder<Item extends { id: string }>(records: Item[]): (id: string | null) => Item | undefined {
  const byId = new Map<string | null, Item>(records.map((record) => [record.id, record]));
  return (id) => byId.get(id);
}

function totalsBy<Item extends { amount: number }>(
  records: Item[],
  field: keyof Item,
): (id: string) => number {
  const groups = groupBy<Item, unknown>(records, (record) => record[field]);
  return (id) => totalOf(groups.get(id) ?? []);
}

const totalOf = (items: { amount: number }[]): number => sumOf(items, ({ amount }) => amount);

function isSortedBy<Item>(field: keyof Item, items: Item[]): boolean {
  return items.every((item, index) => item[field] >= (items[index - 1] ?? item)[field]);
}

/**
 * What no single field shows, and what screens and totals rely on. Each rule holds after every write
 * that the app can make: a stricter one would lock someone out of their own backup.
 */
export function consistencyRules({ projects, invoices, payments, allocations }: Contents): Rules {
  const project = finder(projects);
  const invoice = finder(invoices);
  const payment = finder(payments);
  const refunded = totalsBy(payments, 'refundOf');
  const allocatedFrom = totalsBy(allocations, 'paymentId');
  const allocatedTo = totalsBy(allocations, 'invoiceId');

  const invoiceLink: Rule<{ projectId: string; invoiceId: string | null }>[] = [
    rule(
      'invoiceNotIssued',
      'invoiceId',
      ({ invoiceId }) => !invoiceId || invoice(invoiceId)?.status === 'issued',
    ),
    rule(
      'otherProject',
      'invoiceId',
      ({ invoiceId, projectId }) => !invoiceId || invoice(invoiceId)?.projectId === projectId,
    ),
  ];

  return {
    projects: [
      rule('nestedTooDeep', 'parentId', ({ parentId }) => !project(parentId)?.parentId),
      rule(
        'otherClientThanParent',
        'clientId',
        ({ parentId, clientId }) => parentId === null || project(parentId)?.clientId === clientId,
      ),
      // Retainer periods are counted in years of four digits.
      rule(
        'badField',
        'startDate',
        ({ billingModel, startDate }) => billingModel !== 'retainer' || startDate >= '1000',
      ),
      rule('outOfOrder', 'hourlyRates', ({ hourlyRates }) => isSortedBy('from', hourlyRates)),
      rule('outOfOrder', 'monthlyFees', ({ monthlyFees }) => isSortedBy('from', monthlyFees)),
      rule('outOfOrder', 'statusChanges', ({ statusChanges }) => isSortedBy('on', statusChanges)),
    ],
    entries: [
      ({ startedAt, endedAt }) => {
        const problem = endedAt === null ? null : spanProblem({ start: startedAt, end: endedAt });
        return problem && { problem, field: 'endedAt' };
      },
      ...invoiceLink,
    ],
    revisions: invoiceLink,
    closedPeriods: invoiceLink,
    invoices: [
      rule(
        'badField',
        'numberKey',
        ({ status, number, numberKey }) => numberKey === (status === 'draft' ? null : numberKeyOf(number)),
      ),
      rule(
        'otherCurrency',
        'currency',
        ({ status, projectId, currency }) =>
          status !== 'issued' || projectId === null || project(projectId)?.currency === currency,
      ),
      rule('wrongTotal', 'document', ({ document }) => document.subtotal === totalOf(document.lines)),
      rule(
        'wrongTotal',
        'preTax',
        ({ document, refundCredit, preTax }) =>
          preTax === document.subtotal - document.discountAmount - refundCredit,
      ),
      rule(
        'wrongTotal',
        'total',
        ({ document, preTax, total }) => total === preTax + totalOf(document.taxes),
      ),
      rule('overpaid', 'total', ({ id, total }) => allocatedTo(id) <= total),
      rule(
        'overpaid',
        'detached',
        ({ detached, total }) => !detached || detached.paid + detached.writtenOff <= total,
      ),
    ],
    payments: [
      rule('aboveAmount', 'commission', ({ commission, amount }) => commission <= amount),
      // A tiny refund in a weak currency can take back a whole cent's worth of tax.
      rule('aboveAmount', 'tax', ({ kind, tax, amount }) => kind === 'refund' || tax <= amount),
      rule('aboveAmount', 'settlesTax', ({ settlesTax, settles }) => settlesTax <= (settles ?? 0)),
      rule('badField', 'refundOf', ({ kind, refundOf }) => (kind === 'refund') === (refundOf !== null)),
      rule('badField', 'refundOf', ({ refundOf }) => !payment(refundOf)?.refundOf),
      rule(
        'otherProject',
        'refundOf',
        ({ refundOf, projectId }) => refundOf === null || payment(refundOf)?.projectId === projectId,
      ),
      rule('overRefunded', 'amount', ({ id, amount }) => refunded(id) <= amount),
      rule('overAllocated', 'settles', ({ id, settles }) => allocatedFrom(id) <= (settles ?? 0)),
    ],
    allocations: [
      rule(
        'otherProject',
        'paymentId',
        ({ paymentId, projectId }) => payment(paymentId)?.projectId === projectId,
      ),
      ...invoiceLink,
    ],
    manualRates: [rule('badField', 'quote', ({ base, quote }) => base !== quote)],
  };
}
