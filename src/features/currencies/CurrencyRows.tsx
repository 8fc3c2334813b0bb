import { useState, type ReactNode } from 'react';
import { readSettings, saveSettings } from '../../data/settings';
import { useBooks, useLive } from '../../data/useLive';
import { currencyName } from '../../domain/money/currencies';
import { t } from '../../i18n/text';
import { LinkRow } from '../../ui/LinkRow';
import { PickerSheet } from '../../ui/PickerSheet';
import { dotted } from '../../ui/Row';
import { useAttempt } from '../../ui/useAction';
import { useAppNavigation } from '../navigation';
import { useCurrencyOptions } from './CurrencyField';

export function CurrencyRows(): ReactNode {
  const books = useBooks();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const options = useCurrencyOptions();
  const current = useLive(readSettings)?.reportingCurrency;
  const [picking, setPicking] = useState(false);
  return (
    <>
      <LinkRow
        icon="cash-multiple"
        title={t('insights.reportingCurrency')}
        subtitle={current && dotted(current, currencyName(current))}
        onPress={() => setPicking(true)}
      />
      <LinkRow
        icon="swap-horizontal"
        title={t('insights.rates.title')}
        subtitle={t('insights.rates.summary')}
        onPress={() => navigation.navigate('ExchangeRates')}
      />
      {picking && (
        <PickerSheet
          title={t('insights.reportingCurrency')}
          options={options}
          value={current}
          onPick={(reportingCurrency) => attempt(() => saveSettings(books, { reportingCurrency }))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
