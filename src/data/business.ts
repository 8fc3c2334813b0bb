import type { Picture } from '../domain/document/logos';
import type { Business } from '../domain/records/business';
import { SETTINGS_ID } from '../domain/records/settings';
import { readSettings } from './settings';
import type { Books } from './store/books';
import type { Reader } from './store/reader';
import { newId } from './store/transaction';

export interface BusinessProfile {
  business: Business;
  logo: Picture | null;
  termsDays: number;
}

export async function readLogo(reader: Reader, logoId: string | null): Promise<Picture | null> {
  return logoId === null ? null : reader.find('logos', logoId);
}

export async function readBusinessProfile(reader: Reader): Promise<BusinessProfile> {
  const { business, logoId, termsDays } = await readSettings(reader);
  return { business, logo: await readLogo(reader, logoId), termsDays };
}

/** A new logo is a new row, because invoices keep the one that they were issued with. */
export function saveBusinessProfile(books: Books, { logo, ...details }: BusinessProfile): Promise<void> {
  return books.write(async (transaction) => {
    const before = await readBusinessProfile(transaction);
    transaction.update('settings', SETTINGS_ID, details);
    if (logo?.base64 !== before.logo?.base64) {
      const row = logo && { ...logo, id: newId() };
      if (row) transaction.insert('logos', row);
      transaction.update('settings', SETTINGS_ID, { logoId: row?.id ?? null });
    }
    transaction.removeAll(
      'logos',
      `where id not in (select logoId from settings where logoId is not null
                        union select logoId from invoices where logoId is not null)`,
    );
  });
}
