import { Linking } from 'react-native';
import { links } from '../../../phone/links';
import { locale } from '../../../phone/locale';
import { formatFor } from '../../../src/i18n/format';
import { native } from './nativeModules';

test('the locale is read afresh each time', () => {
  expect(locale.current()).toEqual({
    tag: 'de-DE',
    country: 'DE',
    currency: 'EUR',
    zone: 'Europe/Berlin',
    uses24HourClock: true,
    decimalSeparator: ',',
  });

  native.RNLocalize.getLocales.mockReturnValueOnce([{ languageTag: 'es-UN' }]);
  expect(formatFor(locale.current()).amount(1_234_550, 'USD')).toBe('12,345.50');
});

test('a currency or a separator that the app cannot use falls back', () => {
  native.RNLocalize.getCurrencies.mockReturnValueOnce(['XXX']);
  native.RNLocalize.getNumberFormatSettings.mockReturnValueOnce({ decimalSeparator: '٫' });
  expect(locale.current()).toMatchObject({ currency: 'USD', decimalSeparator: '.' });
});

test('links are heard until the listener leaves', () => {
  const remove = jest.fn();
  const heard = jest.fn();
  jest.mocked(Linking.addEventListener).mockReturnValueOnce({ remove });
  const stop = links.subscribe(heard);
  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: 'freelancertracker://today' });
  stop();

  expect(heard.mock.calls).toEqual([['freelancertracker://today']]);
  expect(remove).toHaveBeenCalled();
});

test('opening an address fails when the phone has no app for it', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity'));
  await expect(links.open('tel:1')).rejects.toThrow('No activity');
});
