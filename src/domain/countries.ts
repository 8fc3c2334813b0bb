import { countries, type TCountryCode } from 'countries-list';

export function allCountries(): { code: string; name: string }[] {
  return Object.entries(countries)
    .map(([code, { name }]) => ({ code, name }))
    .sort((a, b) => (a.name < b.name ? -1 : 1));
}

export function countryName(code: string | null): string {
  return countries[code as TCountryCode]?.name ?? '';
}
