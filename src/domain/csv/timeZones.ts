import { countryName } from '../countries';
import zonesByCountry from './zonesByCountry.json';

/**
 * Hermes has no `Intl.supportedValuesOf`, so the zones are bundled. zonesByCountry.json holds the country and
 * zone columns of `zone.tab` in the IANA tz database (2025b, public domain), without Antarctica.
 */
export function listTimeZones(): { zone: string; country: string }[] {
  const zones = Object.entries(zonesByCountry).flatMap(([countryCode, zoneNames]) => {
    const country = countryName(countryCode);
    return zoneNames.split(' ').map((zone) => ({ zone, country }));
  });
  return zones.sort((a, b) => (a.zone < b.zone ? -1 : 1));
}
