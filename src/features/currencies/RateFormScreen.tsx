import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { deleteManualRate, saveManualRate } from '../../data/rates/manualRates';
import { newId } from '../../data/store/transaction';
import { useBooks } from '../../data/useLive';
import { parseFraction, type Decimal } from '../../domain/money/exact';
import { toDecimal } from '../../domain/rates/rate';
import type { ManualRate } from '../../domain/records/exchangeRate';
import type { Format } from '../../i18n/format';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { DateField } from '../../ui/form/dateFields';
import { FormScreen } from '../../ui/form/FormScreen';
import { DecimalField } from '../../ui/form/numberFields';
import { useEditForm } from '../../ui/form/useEditForm';
import { Columns, Inline } from '../../ui/layout';
import { dotted } from '../../ui/Row';
import type { RouteProps } from '../navigation';
import { CurrencyField } from './CurrencyField';
import { rateEquation } from './rateEquation';

type Values = Omit<ManualRate, 'id' | 'rate'> & { rate: Decimal | null };

/** Shows a rate both ways, so that one typed the wrong way round stands out. */
function rateHint({ base, quote, rate }: Omit<Values, 'date'>, format: Format): string {
  if (!rate) return t('insights.rates.rateHint', { base, quote });
  const { numerator, denominator } = parseFraction(rate);
  const back = toDecimal({ numerator: denominator, denominator: numerator }, 5);
  return dotted(
    rateEquation({ base, quote, rate }, format),
    rateEquation({ base: quote, quote: base, rate: back }, format),
  );
}

export function RateFormScreen({ route: { params }, navigation }: RouteProps<'RateForm'>): ReactNode {
  const books = useBooks();
  const { format } = useDevice();
  const saved = 'id' in params ? params : null;
  const form = useEditForm<Values>({ rate: null, ...params });
  const { control } = form;
  const [base, quote, rate] = useWatch({ control, name: ['base', 'quote', 'rate'] });

  async function save(values: Values): Promise<void> {
    const typed = { ...values, id: saved?.id ?? newId(), rate: values.rate as Decimal };
    if ((await saveManualRate(books, typed)) === 'saved') navigation.goBack();
    else form.setError('date', { message: t('insights.rates.taken') });
  }

  function swap(): void {
    form.setValue('base', quote, { shouldDirty: true });
    form.setValue('quote', base, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={saved ? t('insights.rates.edit') : t('insights.rates.new')}
      form={form}
      onSave={save}
      remove={
        saved && {
          label: t('insights.rates.delete'),
          doneText: t('insights.rates.deleted'),
          run: () => deleteManualRate(books, saved),
        }
      }
    >
      <Columns>
        <CurrencyField control={control} name="base" label={t('insights.rates.base')} />
        <CurrencyField
          control={control}
          name="quote"
          label={t('insights.rates.quote')}
          check={(picked, values) => (picked === values.base ? t('insights.rates.sameCurrency') : undefined)}
        />
      </Columns>
      <Inline>
        <Button emphasis="low" icon="swap-horizontal" label={t('insights.rates.swap')} onPress={swap} />
      </Inline>
      <DecimalField
        control={control}
        name="rate"
        label={t('insights.rates.rate')}
        hint={rateHint({ base, quote, rate }, format)}
        suffix={quote}
        decimals={12}
        aboveZero
        required
        autoFocus={!saved}
      />
      <DateField
        control={control}
        name="date"
        label={t('common.fields.date')}
        hint={t('insights.rates.dateHint')}
        required
      />
    </FormScreen>
  );
}
