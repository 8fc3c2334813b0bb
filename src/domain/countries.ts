import { getCountryDataList } from 'countries-list';

export interface Country {
  code: string;
  name: string;
}

export function allCountries(): Country[] {
  return getCountryDataList()
    .map(({ iso2, name }) => ({ code: iso2, name }))
    .sort((a, b) => (a.name < b.name ? -1 : 1));
}

export function countryName(code: string | null): string {
  return allCountries().find((country) => country.code === code)?.name ?? '';
}
