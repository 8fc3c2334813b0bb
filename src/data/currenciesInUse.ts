import type { Reader } from './store/reader';

/** In alphabetical order. */
export async function readCurrenciesInUse(reader: Reader): Promise<string[]> {
  const rows = await reader.rows<{ currency: string }>(
    `select reportingCurrency as currency from settings
     union select defaultCurrency from clients
     union select currency from projects
     union select currency from (select distinct currency from payments)
     union select base from manualRates
     union select quote from manualRates
     order by 1`,
  );
  return rows.map(({ currency }) => currency);
}
