import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { EntryDetails } from '../../data/time/entries';
import { dateAt, type Instant } from '../../domain/time/calendar';
import { MAX_ENTRY_MS } from '../../domain/time/durations';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { InstantField } from '../../ui/form/dateFields';
import { DurationField } from '../../ui/form/numberFields';
import type { EditForm } from '../../ui/form/useEditForm';

export type EntryValues = Omit<EntryDetails, 'endedAt'> & { endedAt: Instant; seconds: number | null };

const truncateToMinute = (instant: Instant): Instant => instant - (instant % 60_000);

function durationError(seconds: number | null, { startedAt, endedAt }: EntryValues): string | undefined {
  // An end before the start is reported at the end's own field.
  if (!seconds) return endedAt < startedAt ? undefined : t('time.form.noLength');
  return seconds * 1000 > MAX_ENTRY_MS ? t('time.form.longerThanADay') : undefined;
}

/** Start, end and duration, kept in step. The end never rolls over to the next day by itself. */
export function SpanFields({ form, endsNow }: { form: EditForm<EntryValues>; endsNow: boolean }): ReactNode {
  const { control, getValues, setValue, trigger } = form;
  const { zone } = useDevice().locale;
  const startDate = dateAt(useWatch({ control, name: 'startedAt' }), zone);
  const [opensEmpty] = useState(() => getValues('seconds') === null);
  // What the user gave last decides which of the other two gives way.
  const [held, setHeld] = useState({ end: endsNow, duration: opensEmpty });

  function applyDuration(seconds: number | null): void {
    const { startedAt, endedAt } = getValues();
    const length = (seconds ?? 0) * 1000;
    setHeld({ ...held, duration: true });
    if (length > MAX_ENTRY_MS) return;
    if (held.end) setValue('startedAt', endedAt - length);
    else setValue('endedAt', startedAt + length, { shouldValidate: true });
  }

  /** The pickers show whole minutes, so a timer's hidden seconds are dropped once either end is edited. */
  function recalculateDuration(): void {
    const startedAt = truncateToMinute(getValues('startedAt'));
    const endedAt = truncateToMinute(getValues('endedAt'));
    setValue('startedAt', startedAt);
    setValue('endedAt', endedAt);
    setHeld({ end: false, duration: false });
    setValue('seconds', endedAt > startedAt ? (endedAt - startedAt) / 1000 : null);
    void trigger(['endedAt', 'seconds']);
  }

  function moveStart(startedAt: Instant): void {
    // Another date moves the whole entry, while another time alone corrects its length.
    if (!held.duration && dateAt(startedAt, zone) === startDate) return recalculateDuration();
    setHeld({ ...held, end: false });
    setValue('endedAt', startedAt + (getValues('seconds') ?? 0) * 1000, { shouldValidate: true });
  }

  return (
    <>
      <DurationField
        control={control}
        name="seconds"
        label={t('time.form.duration')}
        placeholder={t('time.form.durationExample')}
        autoFocus={opensEmpty}
        check={durationError}
        onEdit={applyDuration}
      />
      <InstantField
        control={control}
        name="startedAt"
        label={t('time.form.startDate')}
        timeLabel={t('time.form.startTime')}
        onEdit={moveStart}
      />
      <InstantField
        control={control}
        name="endedAt"
        label={t('time.form.endDate')}
        timeLabel={t('time.form.endTime')}
        check={(end, { startedAt }) => (end < startedAt ? t('time.form.endNotAfterStart') : undefined)}
        onEdit={recalculateDuration}
      />
    </>
  );
}
