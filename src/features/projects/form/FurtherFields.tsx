import type { ReactNode } from 'react';
import { readProjectNames, readWorkSources } from '../../../data/projects/projectNames';
import { useLive } from '../../../data/useLive';
import { t } from '../../../i18n/text';
import { Chip } from '../../../ui/choices';
import { DateField } from '../../../ui/form/dateFields';
import { MoreOptions } from '../../../ui/form/FormScreen';
import { AmountField, CountField, DurationField } from '../../../ui/form/numberFields';
import { PickerField } from '../../../ui/form/pickedFields';
import { TextField } from '../../../ui/form/TextField';
import { useValues } from '../../../ui/form/useEditForm';
import { Columns, Inline } from '../../../ui/layout';
import { statusOptions } from '../projectWords';
import type { ProjectFieldsProps } from './projectValues';

export function FurtherFields({ form, start: { project, history } }: ProjectFieldsProps): ReactNode {
  const { control } = form;
  const { clientId, currency, billingModel, status, workSource } = useValues(form);
  const sources = useLive(readWorkSources) ?? [];
  const parents =
    useLive(readProjectNames)?.filter(
      (other) => other.clientId === clientId && !other.parentId && other.id !== project.id,
    ) ?? [];

  return (
    <MoreOptions
      control={control}
      fields={['budget', 'includedRevisions', 'revisionCharge', 'includedSeconds', 'workSource']}
    >
      <Columns>
        <AmountField
          control={control}
          name="budget"
          label={t('projects.form.budget')}
          currency={currency}
          aboveZero
        />
        <DateField control={control} name="deadline" label={t('projects.form.deadline')} />
      </Columns>
      <Columns>
        <CountField
          control={control}
          name="includedRevisions"
          label={t('projects.form.includedRevisions')}
          max={999}
        />
        <AmountField
          control={control}
          name="revisionCharge"
          label={t('projects.form.revisionCharge')}
          currency={currency}
        />
      </Columns>
      {billingModel === 'retainer' ? (
        <DurationField control={control} name="includedSeconds" label={t('projects.form.includedHours')} />
      ) : (
        <DateField
          control={control}
          name="startDate"
          label={t('projects.form.startDate')}
          required
          {...(history.hasInvoices && { disabled: true, hint: t('projects.form.lockedByInvoice') })}
        />
      )}
      <TextField
        control={control}
        name="workSource"
        label={t('projects.form.workSource')}
        placeholder={t('projects.form.workSourceExample')}
      />
      {workSource === '' && sources.length > 0 && (
        <Inline>
          {sources.map((source) => (
            <Chip
              key={source}
              label={source}
              onPress={() => form.setValue('workSource', source, { shouldDirty: true })}
            />
          ))}
        </Inline>
      )}
      <PickerField
        control={control}
        name="parentId"
        label={t('projects.form.parent')}
        options={[
          { value: null, label: t('common.none') },
          ...parents.map(({ id, name, color }) => ({ value: id, label: name, color })),
        ]}
        {...(history.hasSubProjects && { disabled: true, hint: t('projects.form.hasSubProjects') })}
      />
      <Columns>
        <PickerField
          control={control}
          name="status"
          label={t('projects.form.status')}
          options={statusOptions}
        />
        {status !== project.status && (
          <DateField control={control} name="statusOn" label={t('projects.form.statusOn')} required />
        )}
      </Columns>
    </MoreOptions>
  );
}
