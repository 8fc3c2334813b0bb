import type { ReactNode } from 'react';
import { billingDayOf, getFirstBillingDates } from '../../../domain/billing/retainer';
import { lockedTerms } from '../../../domain/projects/terms';
import { billingModels, type Project } from '../../../domain/records/project';
import { dateAt } from '../../../domain/time/calendar';
import { t } from '../../../i18n/text';
import { Section } from '../../../ui/Card';
import { useDevice, type Device } from '../../../ui/Device';
import { DateField } from '../../../ui/form/dateFields';
import { AmountField, CountField } from '../../../ui/form/numberFields';
import { ChoiceField } from '../../../ui/form/pickedFields';
import { useValues } from '../../../ui/form/useEditForm';
import { Columns } from '../../../ui/layout';
import { Notice } from '../../../ui/notices';
import { dotted } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { CurrencyField } from '../../currencies/CurrencyField';
import { useAppNavigation } from '../../navigation';
import { asksFromWhen, type ProjectFieldsProps } from './projectValues';

const modelOptions = billingModels.map((value) => ({ value, label: t(`projects.models.${value}`) }));
const fromOptions = (['today', 'date', 'always'] as const).map((value) => ({
  value,
  label: t(`projects.form.from.${value}`),
}));

/** Such as "€80.00 · €95.00 from 1 Jul 2026". Nothing while there has been one amount only. */
function chargeHistory({ hourlyRates, monthlyFees, currency }: Project, { format, locale }: Device): string {
  const changes = [
    ...hourlyRates.map(({ from, rate }) => ({
      date: format.date(dateAt(from, locale.zone)),
      amount: format.money(rate, currency),
    })),
    ...monthlyFees.map(({ from, fee }) => ({ date: format.date(from), amount: format.money(fee, currency) })),
  ];
  return changes.length > 1
    ? dotted(
        ...changes.map((change, index) => (index === 0 ? change.amount : t('projects.form.since', change))),
      )
    : '';
}

export function BillingFields({ form, start }: ProjectFieldsProps): ReactNode {
  const { control } = form;
  const { project, history } = start;
  const navigation = useAppNavigation();
  const device = useDevice();
  const { format } = device;
  const values = useValues(form);
  const locked = lockedTerms(history);
  const lock = (term: (typeof locked)[number], hint: string) =>
    locked.includes(term) && { disabled: true, hint };
  const schedule = { startDate: values.startDate, billingDay: values.billingDay };
  const earlierCharges = chargeHistory(project, device);

  return (
    <>
      <ChoiceField
        control={control}
        name="billingModel"
        label={t('projects.form.billingModel')}
        options={modelOptions}
        {...lock('billingModel', t('projects.form.lockedByInvoice'))}
      />
      <Columns>
        <AmountField
          control={control}
          name="charge"
          label={t(`projects.form.charge.${values.billingModel}`)}
          currency={values.currency}
          required
          check={(charge) =>
            (charge ?? 0) < history.invoicedOfPrice
              ? t('projects.form.belowInvoiced', {
                  amount: format.money(history.invoicedOfPrice, project.currency),
                })
              : undefined
          }
        />
        <CurrencyField
          control={control}
          name="currency"
          label={t('common.fields.currency')}
          {...lock('currency', t('projects.form.lockedByMoney'))}
        />
      </Columns>
      {earlierCharges ? (
        <Text kind="caption" tone="quiet">
          {earlierCharges}
        </Text>
      ) : null}
      {asksFromWhen(start, values, device.today) && (
        <Section title={t('projects.form.fromWhen')}>
          <ChoiceField
            chips
            control={control}
            name="chargeFrom"
            label={t('projects.form.fromWhen')}
            options={fromOptions}
            hint={t('projects.form.fromHint')}
          />
          {values.chargeFrom === 'date' && (
            <DateField control={control} name="chargeDate" label={t('projects.form.fromDate')} required />
          )}
        </Section>
      )}
      {values.billingModel === 'retainer' && (
        <>
          <Columns>
            <DateField
              control={control}
              name="startDate"
              label={t('projects.form.startDate')}
              required
              {...lock('startDate', t('projects.form.lockedByInvoice'))}
            />
            <CountField
              control={control}
              name="billingDay"
              label={t('projects.form.billingDay')}
              min={1}
              max={28}
              placeholder={String(billingDayOf(schedule))}
              {...lock('billingDay', t('projects.form.lockedByInvoice'))}
            />
          </Columns>
          <Text kind="caption" tone="quiet">
            {t('projects.form.billingDates', {
              dates: dotted(
                ...getFirstBillingDates(schedule, start.project.settledThrough, 3).map((date) =>
                  format.date(date),
                ),
              ),
            })}
          </Text>
        </>
      )}
      {locked.length > 0 && (
        <Notice
          tone="primary"
          text={t('projects.form.lockedNotice')}
          action={{
            label: t('projects.actions.duplicate'),
            onPress: () => navigation.replace('ProjectForm', { copyOf: project.id }),
          }}
        />
      )}
    </>
  );
}
