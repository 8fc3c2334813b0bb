import type { Payment } from '../../domain/records/payment';
import type { DateRange } from '../../domain/time/calendar';
import { readConversion } from '../rates/conversion';
import type { Reader } from '../store/reader';

/** The period's first payment that was saved with no rate to its project's currency, and so settles nothing. */
export async function readUnsettledPayment(
  reader: Reader,
  { first, last }: DateRange,
): Promise<(Payment & { rateMissing: boolean }) | null> {
  const [payment] = await reader.list(
    'payments',
    `where receivedOn between ? and ? and settles is null and kind <> 'refund' order by receivedOn limit 1`,
    [first, last],
  );
  const project = payment && (await reader.find('projects', payment.projectId));
  if (!project) return null;
  const conversion = await readConversion(reader, payment, project.currency, payment.receivedOn);
  return { ...payment, rateMissing: conversion === null };
}
