import type { Parsed } from '../parsed';

const MAX_KEY_LENGTH = 77;

const email = /^[a-z0-9.!#$&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const random = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const mobile = /^(?:\+?55[ -]?)?\(?([1-9]{2})\)?[ -]?(9) ?(\d{4})[ -]?(\d{4})$/;
const cpf = /^(\d{3})[. ]?(\d{3})[. ]?(\d{3})[-. ]?(\d{2})$/;
const cnpj = /^([0-9a-z]{2})\.?([0-9a-z]{3})\.?([0-9a-z]{3})\/?([0-9a-z]{4})-?(\d{2})$/;

/** A CPF and a CNPJ both end in two modulo-11 digits, weighted 2, 3, ... `topWeight` from the right. */
function checksOut(taxNumber: string, topWeight: number): boolean {
  const values = Array.from(taxNumber.toUpperCase().replace(/\W/g, ''), (sign) => sign.charCodeAt(0) - 48);
  const holdsAt = (place: number): boolean => {
    const before = values.slice(0, place).reverse();
    const rest = before.reduce((sum, value, index) => sum + value * (2 + (index % (topWeight - 1))), 0) % 11;
    return values[place] === (rest < 2 ? 0 : 11 - rest);
  };
  return new Set(values).size > 1 && holdsAt(values.length - 2) && holdsAt(values.length - 1);
}

/** The key as Brazilians write it. Eleven bare digits can be both a CPF and a mobile number. */
export function parsePixKey(typed: string): Parsed<string, 'invalid' | 'ambiguous'> {
  const text = typed.trim().toLowerCase();
  const readings = [
    text.length <= MAX_KEY_LENGTH && (email.test(text) || random.test(text)) && text,
    mobile.test(text) && text.replace(mobile, '+55$1$2$3$4'),
    cpf.test(text) && checksOut(text, 11) && text.replace(cpf, '$1.$2.$3-$4'),
    cnpj.test(text) && checksOut(text, 9) && text.replace(cnpj, '$1.$2.$3/$4-$5').toUpperCase(),
  ].filter((reading) => reading !== false);
  const [value, other] = readings;
  return value && !other ? { ok: true, value } : { ok: false, problem: other ? 'ambiguous' : 'invalid' };
}

/** A parsed key as banks look it up: a CPF or CNPJ loses its punctuation. */
export function bareKey(key: string): string {
  return cpf.test(key) || cnpj.test(key.toLowerCase()) ? key.replace(/\W/g, '') : key;
}
