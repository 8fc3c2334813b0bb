import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { readCurrenciesInUse } from '../../data/currenciesInUse';
import { coveredCurrencies } from '../../data/rates/bundledRates';
import { loadReferenceRates, readNewestReferenceRates } from '../../data/rates/loadReferenceRates';
import { readManualRates } from '../../data/rates/manualRates';
import { readSettings } from '../../data/settings';
import type { Reader } from '../../data/store/reader';
import { useBooks, useLive } from '../../data/useLive';
import { currencyName } from '../../domain/money/currencies';
import { historiesOf } from '../../domain/rates/manualRates';
import { EURO } from '../../domain/rates/rate';
import { localAndMajorCurrencies } from '../../domain/rates/shownCurrencies';
import type { ManualRate, ReferenceRate } from '../../domain/records/exchangeRate';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Footnote } from '../../ui/Footnote';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/notices';
import { dotted, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ShortList } from '../../ui/ShortList';
import { Text } from '../../ui/Text';
import { useAttempt } from '../../ui/useAction';
import { useAppNavigation } from '../navigation';
import { rateEquation } from './rateEquation';

async function readRates(reader: Reader) {
  const { reportingCurrency } = await readSettings(reader);
  const manual = await readManualRates(reader);
  const rated = new Set([...coveredCurrencies, ...manual.flatMap(({ base, quote }) => [base, quote])]);
  const base = coveredCurrencies.has(reportingCurrency) ? reportingCurrency : 'USD';
  const needed = (await readCurrenciesInUse(reader))
    .filter((currency) => !rated.has(currency))
    .map((quote) => ({ base, quote }));
  const likeliest = needed[0] ?? manual[0] ?? { base: base === 'USD' ? EURO : 'USD', quote: base };
  return { manual, needed, likeliest, reference: await readNewestReferenceRates(reader) };
}

export function ExchangeRatesScreen(): ReactNode {
  const books = useBooks();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const { services, locale, today } = useDevice();
  const rates = useLive(readRates);

  const refresh = useEffectEvent(() =>
    attempt(() => loadReferenceRates(books, services.rates, localAndMajorCurrencies(locale.currency))),
  );
  useEffect(() => void refresh(), []);

  if (!rates) return <Screen title={t('insights.rates.title')} />;
  const adding = ({ base, quote }: typeof rates.likeliest) => ({
    label: t('insights.rates.add'),
    onPress: () => navigation.navigate('RateForm', { base, quote, date: today }),
  });
  return (
    <Screen title={t('insights.rates.title')} footer={<Button grow {...adding(rates.likeliest)} />}>
      {rates.needed.map((pair) => (
        <Notice
          key={pair.quote}
          text={t('insights.rates.needed', { currency: pair.quote })}
          action={adding(pair)}
        />
      ))}
      <ReferenceRates rates={rates.reference} />
      <ManualRates rates={rates.manual} />
    </Screen>
  );
}

function ReferenceRates({ rates }: { rates: Omit<ReferenceRate, 'id'>[] }): ReactNode {
  const { format } = useDevice();
  const newest = rates
    .map(({ date }) => date)
    .sort()
    .at(-1);
  if (!newest) return null;
  return (
    <Section title={t('insights.rates.from', { date: format.date(newest) })}>
      <Card rows>
        {rates.map(({ currency, perEur, date }) => (
          <Row
            key={currency}
            title={rateEquation({ base: EURO, quote: currency, rate: perEur }, format)}
            subtitle={dotted(currencyName(currency), date !== newest && format.date(date))}
          />
        ))}
      </Card>
      <Footnote>{t('insights.rates.credit')}</Footnote>
      <Footnote>{t('insights.rates.about', { number: coveredCurrencies.size })}</Footnote>
    </Section>
  );
}

function ManualRates({ rates }: { rates: ManualRate[] }): ReactNode {
  const navigation = useAppNavigation();
  const { format } = useDevice();
  return (
    <Section title={t('insights.rates.manual')}>
      {rates.length === 0 && (
        <Card>
          <Text kind="small" tone="quiet">
            {t('insights.rates.noManual')}
          </Text>
        </Card>
      )}
      {historiesOf(rates).map((history) => (
        <ShortList key={history[0]?.id} items={history} first={3}>
          {(rate) => (
            <Row
              key={rate.id}
              title={rateEquation(rate, format)}
              tone={rate === history[0] ? 'plain' : 'quiet'}
              subtitle={t('insights.rates.since', { date: format.date(rate.date) })}
              value={<Icon name="chevron-right" size={20} />}
              onPress={() => navigation.navigate('RateForm', rate)}
            />
          )}
        </ShortList>
      ))}
    </Section>
  );
}
