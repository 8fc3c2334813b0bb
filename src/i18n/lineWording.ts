import type { LineWording } from '../domain/invoicing/offers';
import { exactDuration } from '../domain/time/durations';
import type { Format } from './format';
import { t } from './text';

export function lineWording(format: Format): LineWording {
  return {
    days: format.dateRange,
    period: (range) => t('invoices.lines.period', { days: format.dateRange(range) }),
    revision: (requestedOn) => t('invoices.lines.revision', { date: format.date(requestedOn) }),
    describeRounding: (workedSeconds, rounding) =>
      t('invoices.lines.rounded', {
        time: exactDuration(workedSeconds),
        rule: t(`invoices.builder.rounding.${rounding}`).toLowerCase(),
      }),
    price(part) {
      if (typeof part === 'string') return t(`invoices.lines.${part}`);
      return part.kind === 'percent'
        ? t('invoices.lines.percent', { percent: format.percent(part.percent) })
        : t('invoices.lines.part');
    },
  };
}
