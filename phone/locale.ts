import * as device from 'react-native-localize';
import { isCurrency } from '../src/domain/money/currencies';
import type { LocaleSource } from '../src/services/locale';

export const locale: LocaleSource = {
  current() {
    // Hermes on iOS refuses some zones, Asia/Kolkata among them, until it has looked up the phone's own.
    new Intl.DateTimeFormat();
    return {
      // The library renames the region of Latin American Spanish, which Intl would then write as in Spain.
      tag: device.getLocales()[0]?.languageTag.replace(/-UN$/, '-419') ?? 'en-US',
      country: device.getCountry(),
      currency: device.getCurrencies().find(isCurrency) ?? 'USD',
      zone: device.getTimeZone(),
      uses24HourClock: device.uses24HourClock(),
      decimalSeparator: device.getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
    };
  },
};
