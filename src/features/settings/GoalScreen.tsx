import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { readSettings, saveSettings } from '../../data/settings';
import { useBooks, useFirst } from '../../data/useLive';
import type { Settings } from '../../domain/records/settings';
import { DAY_MS } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { FormScreen } from '../../ui/form/FormScreen';
import { DurationField } from '../../ui/form/numberFields';
import { SwitchField } from '../../ui/form/pickedFields';
import { useEditForm } from '../../ui/form/useEditForm';
import { useAppNavigation } from '../navigation';

const withinADay = (seconds: number | null): string | undefined =>
  (seconds ?? 0) * 1000 > DAY_MS ? t('settings.goal.tooLong') : undefined;

export function GoalScreen(): ReactNode {
  const settings = useFirst(readSettings);
  return settings && <GoalForm {...settings} />;
}

function GoalForm({ goalSeconds, firstWeekday }: Settings): ReactNode {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { format } = useDevice();
  const initial = {
    everyDay: Math.max(...goalSeconds),
    byWeekday: new Set(goalSeconds).size > 1,
    days: goalSeconds,
  };
  const form = useEditForm(initial);
  const { control } = form;
  const byWeekday = useWatch({ control, name: 'byWeekday' });
  const hours = { control, required: true, check: withinADay };

  async function save({ everyDay, days }: typeof initial): Promise<void> {
    await saveSettings(books, { goalSeconds: byWeekday ? days : days.map(() => everyDay) });
    navigation.goBack();
  }

  return (
    <FormScreen title={t('settings.goal.title')} form={form} onSave={save}>
      <SwitchField
        control={control}
        name="byWeekday"
        label={t('settings.goal.byWeekday')}
        hint={t('settings.goal.dayOffHint')}
      />
      {byWeekday ? (
        goalSeconds
          .map((_, place) => (firstWeekday - 1 + place) % 7)
          .map((day) => (
            <DurationField key={day} {...hours} name={`days.${day}`} label={format.weekday(day + 1)} />
          ))
      ) : (
        <DurationField
          {...hours}
          name="everyDay"
          label={t('settings.goal.hours')}
          onEdit={(seconds) =>
            form.setValue(
              'days',
              goalSeconds.map(() => seconds ?? 0),
            )
          }
        />
      )}
    </FormScreen>
  );
}
