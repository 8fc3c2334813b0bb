import { countries, type TCountryCode } from 'countries-list';
import { isCurrency } from '../../src/domain/money/currencies';
import type { LocaleSource } from '../../src/services/locale';

export const locale: LocaleSource = {
  current() {
    // A browser under the C locale reports "en-US@posix", which Intl refuses.
    const tag = navigator.language.replace(/@.*/, '');
    const country = new Intl.Locale(tag).maximize().region ?? 'US';
    const { timeZone, hour12 } = new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions();
    return {
      tag,
      country,
      currency: countries[country as TCountryCode]?.currency.find(isCurrency) ?? 'USD',
      zone: timeZone,
      uses24HourClock: !hour12,
      decimalSeparator: (1.5).toLocaleString(tag).includes(',') ? ',' : '.',
    };
  },
};
