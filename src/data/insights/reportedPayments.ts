import type { ReportedPayment } from '../../domain/insights/incomeReport';
import type { DateRange } from '../../domain/time/calendar';
import type { Reader } from '../store/reader';

/** Write-offs are not income. */
export const INCOME_BETWEEN = `where receivedOn between ? and ? and kind <> 'writeOff'`;

/** What totals need of a period's payments, oldest first. */
export async function readReportedPayments(
  reader: Reader,
  { first, last }: DateRange,
): Promise<ReportedPayment[]> {
  // Fetching costs by the column, so each payment comes as one. None of these values can hold a comma.
  const rows = await reader.rows<{ joined: string }>(
    `select printf('%s,%s,%s,%s,%d,%d,%d,%s,%s,%s',
       projectId, kind, receivedOn, currency, amount, commission, tax, rateToReporting, rateCurrency,
       case when refundOf is not null then
         (select kind || ',' || receivedOn from payments original where original.id = payments.refundOf)
       end) as joined
     from payments ${INCOME_BETWEEN} order by receivedOn`,
    [first, last],
  );
  return rows.map(({ joined }) => {
    const values = joined.split(',');
    return {
      projectId: values[0],
      kind: values[1],
      receivedOn: values[2],
      currency: values[3],
      amount: Number(values[4]),
      commission: Number(values[5]),
      tax: Number(values[6]),
      rateToReporting: values[7] || null,
      rateCurrency: values[8] || null,
      refundedPayment: values[9] ? { kind: values[9], receivedOn: values[10] } : null,
    } as ReportedPayment;
  });
}
