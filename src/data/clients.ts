import { clientDefaults, type Client } from '../domain/records/client';
import { Refusal } from '../domain/refusal';
import type { Instant } from '../domain/time/calendar';
import { readSettings } from './settings';
import type { Books } from './store/books';
import type { Reader } from './store/reader';
import { newId } from './store/transaction';

export type ClientDetails = Omit<Client, 'id' | 'createdAt'>;

export function readClients(reader: Reader): Promise<Client[]> {
  return reader.list('clients', 'order by name collate nocase');
}

export async function addClient(books: Books, details: ClientDetails, now: Instant): Promise<Client> {
  const client = { ...details, id: newId(), createdAt: now };
  await books.write((transaction) => transaction.insert('clients', client));
  return client;
}

export function updateClient(books: Books, id: string, details: Partial<ClientDetails>): Promise<void> {
  return books.write((transaction) => transaction.update('clients', id, details));
}

export function deleteClient(books: Books, id: string): Promise<void> {
  return books.write(async (transaction) => {
    if ((await transaction.count('projects', 'where clientId = ?', [id])) > 0)
      throw new Refusal('clientHasProjects');
    transaction.remove('clients', id);
  });
}

/** A stored client or, with no id, a blank one in the currency of the last client added. */
export async function readClientDetails(reader: Reader, clientId?: string): Promise<ClientDetails | null> {
  if (clientId) return reader.find('clients', clientId);
  const [[last], settings] = await Promise.all([
    reader.list('clients', 'order by createdAt desc limit 1'),
    readSettings(reader),
  ]);
  return {
    ...clientDefaults,
    name: '',
    defaultCurrency: last?.defaultCurrency ?? settings.reportingCurrency,
  };
}
