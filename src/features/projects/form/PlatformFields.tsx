import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { readPlatforms } from '../../../data/platforms';
import { useLive } from '../../../data/useLive';
import type { Platform } from '../../../domain/records/platform';
import { t } from '../../../i18n/text';
import { useDevice } from '../../../ui/Device';
import { PercentField } from '../../../ui/form/numberFields';
import { PickerField } from '../../../ui/form/pickedFields';
import { Columns } from '../../../ui/layout';
import { PlatformSheet } from '../../platforms/PlatformSheet';
import type { ProjectFieldsProps } from './projectValues';

export function PlatformFields({ form, start }: ProjectFieldsProps): ReactNode {
  const { control } = form;
  const { format } = useDevice();
  const [chosenId, percent] = useWatch({ control, name: ['platformId', 'commissionPct'] });
  const platforms = useLive(readPlatforms)?.filter(({ id, removed }) => !removed || id === chosenId) ?? [];
  const [adding, setAdding] = useState(false);

  function choose(platform: Platform | undefined): void {
    form.setValue('platformId', platform?.id ?? null, { shouldDirty: true });
    form.setValue('commissionPct', platform?.defaultCommissionPct ?? null, { shouldValidate: true });
  }

  return (
    <>
      <Columns>
        <PickerField
          control={control}
          name="platformId"
          label={t('projects.form.platform')}
          options={[
            { value: null, label: t('common.none') },
            ...platforms.map(({ id, name, defaultCommissionPct }) => ({
              value: id,
              label: name,
              detail: format.percent(defaultCommissionPct),
            })),
          ]}
          action={{ label: t('projects.platforms.add'), onPress: () => setAdding(true) }}
          onEdit={(picked) => picked !== chosenId && choose(platforms.find(({ id }) => id === picked))}
        />
        <PercentField
          control={control}
          name="commissionPct"
          label={t('projects.form.commission')}
          placeholder="0"
          hint={
            start.history.hasPayments && (percent ?? '0') !== start.project.commissionPct
              ? t('projects.form.commissionHint')
              : undefined
          }
        />
      </Columns>
      {adding && <PlatformSheet onSaved={choose} onClose={() => setAdding(false)} />}
    </>
  );
}
