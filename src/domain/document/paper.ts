const A4 = { width: 595, height: 842, margin: 42 };
const LETTER = { width: 612, height: 792, margin: 42 };

const letterCountries = /^(US|CA|MX|BZ|CL|CO|CR|DO|GT|NI|PA|PH|PR|SV|VE)$/;

/** The paper that printers hold in a country, in points. */
export function paperFor(country: string): typeof A4 {
  return letterCountries.test(country) ? LETTER : A4;
}
