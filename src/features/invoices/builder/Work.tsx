import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { readTimerOf } from '../../../data/time/timers';
import { useLive } from '../../../data/useLive';
import type { Offer } from '../../../domain/invoicing/offers';
import { timeLayout } from '../../../domain/records/invoiceChoices';
import { exactDuration } from '../../../domain/time/durations';
import { t } from '../../../i18n/text';
import { Section } from '../../../ui/Card';
import { Chip } from '../../../ui/choices';
import { useDevice } from '../../../ui/Device';
import { Notice } from '../../../ui/notices';
import { PickerSheet } from '../../../ui/PickerSheet';
import { dotted, Row } from '../../../ui/Row';
import { ShortList } from '../../../ui/ShortList';
import type { BuilderProps } from './builderValues';
import { PortionFields } from './PortionFields';

/** The project's unbilled work, as lines to tick. */
export function Work({ form, source, composition }: BuilderProps): ReactNode {
  const { project, priceLeft } = source;
  const { format } = useDevice();
  const [leftOut, grouping] = useWatch({ control: form.control, name: ['leftOut', 'grouping'] });
  const timer = useLive(readTimerOf, project.id);
  const [regrouping, setRegrouping] = useState(false);
  const money = (amount: number): string => format.money(amount, project.currency);
  const hasTime = source.entries.length > 0;

  function toggle(key: string): void {
    form.setValue(
      'leftOut',
      leftOut.includes(key) ? leftOut.filter((other) => other !== key) : [...leftOut, key],
      { shouldDirty: true },
    );
  }

  function listOf(kind: Offer['kind']): ReactNode {
    const offers = composition.offers.filter((offer) => offer.kind === kind);
    return (
      offers.length > 0 && (
        <ShortList items={offers} first={12}>
          {({ key, line }) => (
            <Row
              key={key}
              checked={!leftOut.includes(key)}
              title={line.label}
              subtitle={dotted(
                line.kind === 'time' && `${exactDuration(line.seconds)} × ${money(line.unitPrice)}`,
                line.detail,
              )}
              value={money(line.amount)}
              onPress={() => toggle(key)}
            />
          )}
        </ShortList>
      )
    );
  }

  return (
    <>
      {composition.offers.length === 0 && !hasTime && (
        <Notice tone="primary" text={t('invoices.builder.nothingUnbilled')} />
      )}
      {timer && project.billingModel === 'hourly' && <Notice text={t('invoices.builder.timerRunning')} />}
      {priceLeft > 0 && (
        <Section title={t('invoices.builder.sections.price')}>
          {listOf('price')}
          {!leftOut.includes('price') && (
            <PortionFields
              form={form}
              name="slice"
              currency={project.currency}
              tooLarge={
                composition.problems.includes('sliceTooLarge') &&
                t('invoices.builder.problems.sliceTooLarge', { left: money(priceLeft) })
              }
            />
          )}
        </Section>
      )}
      {hasTime && (
        <Section
          title={t('invoices.builder.sections.time')}
          aside={
            <Chip
              dropdown
              label={t(`invoices.builder.grouping.${grouping}`)}
              onPress={() => setRegrouping(true)}
            />
          }
        >
          {listOf('time') || <Notice tone="primary" text={t('invoices.builder.noTimeInRange')} />}
        </Section>
      )}
      {source.periods.length > 0 && (
        <Section title={t('invoices.builder.sections.period')}>{listOf('period')}</Section>
      )}
      {source.revisions.length > 0 && (
        <Section title={t('invoices.builder.sections.revision')}>{listOf('revision')}</Section>
      )}
      {regrouping && (
        <PickerSheet
          title={t('invoices.builder.groupBy')}
          options={timeLayout.entries.grouping.options.map((value) => ({
            value,
            label: t(`invoices.builder.grouping.${value}`),
          }))}
          value={grouping}
          onPick={(picked) => form.setValue('grouping', picked, { shouldDirty: true })}
          onClose={() => setRegrouping(false)}
        />
      )}
    </>
  );
}
