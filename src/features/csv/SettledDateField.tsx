import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { readSettledDates } from '../../data/csv/settledDates';
import { useLive } from '../../data/useLive';
import type { ImportPlan } from '../../domain/csv/importPlan';
import type { PlainDate } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { DateField } from '../../ui/form/dateFields';
import { Notice } from '../../ui/notices';

interface Props {
  plan: ImportPlan;
  value: PlainDate | null;
  onChange: (date: PlainDate | null) => void;
}

export function SettledDateField({ plan, value, onChange }: Props): ReactNode {
  const { today, locale, format } = useDevice();
  const { control } = useForm({ values: { settledThrough: value } });
  const projectIds = plan.projects.flatMap(({ existingProject }) => existingProject?.id ?? []);
  const settledDates = useLive(readSettledDates, {
    projectIds,
    requestedDate: value,
    today,
    zone: locale.zone,
  });
  const limitedNames = (settledDates ?? [])
    .filter(({ isLimited }) => isLimited)
    .map(({ project }) => project.name);
  return (
    <>
      <DateField
        control={control}
        name="settledThrough"
        label={t('csv.import.settled.label')}
        hint={value ? t('csv.import.settled.hint') : t('csv.import.settled.noneHint')}
        onEdit={onChange}
      />
      {settledDates
        ?.filter(({ reclassifiedAmount }) => reclassifiedAmount > 0)
        .map(({ project, reclassifiedAmount }) => (
          <Notice
            key={project.id}
            text={t('csv.import.settled.reclassified', {
              amount: format.money(reclassifiedAmount, project.currency),
              project: project.name,
            })}
          />
        ))}
      {limitedNames.length > 0 && (
        <Notice
          tone="primary"
          text={t('csv.import.settled.limited', { projects: limitedNames.join(', ') })}
        />
      )}
    </>
  );
}
