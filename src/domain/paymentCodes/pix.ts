import type { Business } from '../records/business';
import { bareKey, parsePixKey } from './pixKey';
import { oneLine, utf8, withoutAccents } from './plainText';
import { plainAmount, type PaymentRequest } from './request';

/** The amount's field holds 13 characters. */
const MAX_CENTAVOS = 999_999_999_999;

const field = (id: string, value: string): string => id + String(value.length).padStart(2, '0') + value;

const ascii = (text: string, max: number): string =>
  oneLine(withoutAccents(text).replace(/[^\s!-~]/g, ''), max);

/** CRC-16 with polynomial 0x1021, from 0xFFFF, as four capital hex digits. */
export function pixChecksum(text: string): string {
  let crc = 0xffff;
  for (const byte of utf8(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

/** A static Pix code in reais, or null without a sound key. */
export function pixPayload(seller: Business, request: PaymentRequest): string | null {
  const key = parsePixKey(seller.pixKey);
  if (!key.ok || request.amount > MAX_CENTAVOS) return null;
  const fields = [
    field('00', '01'),
    field('26', field('00', 'br.gov.bcb.pix') + field('01', bareKey(key.value))),
    field('52', '0000'),
    field('53', '986'),
    field('54', plainAmount(request)),
    field('58', 'BR'),
    // Neither may be empty, as one in another script would be. The key alone decides who is paid.
    field('59', ascii(seller.name, 25) || 'Recebedor'),
    field('60', ascii(seller.pixCity, 15) || 'Brasil'),
    field('62', field('05', request.reference.replace(/[^A-Za-z0-9]/g, '').slice(-25) || '***')),
    '6304',
  ].join('');
  return fields + pixChecksum(fields);
}
