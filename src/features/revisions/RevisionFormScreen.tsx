import type { ReactNode } from 'react';
import {
  addRevision,
  deleteRevision,
  readRevisions,
  updateRevision,
  type RevisionDetails,
} from '../../data/projects/revisions';
import type { Reader } from '../../data/store/reader';
import { useBooks, useFirst } from '../../data/useLive';
import type { Minor } from '../../domain/money/exact';
import { nextRevisionCharge } from '../../domain/projects/terms';
import type { Project } from '../../domain/records/project';
import { revisionStatuses, type Revision } from '../../domain/records/work';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { DateField } from '../../ui/form/dateFields';
import { FormScreen } from '../../ui/form/FormScreen';
import { AmountField } from '../../ui/form/numberFields';
import { ChoiceField } from '../../ui/form/pickedFields';
import { TextField } from '../../ui/form/TextField';
import { useEditForm } from '../../ui/form/useEditForm';
import { Columns } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { useAppNavigation, type RouteProps } from '../navigation';
import { scopeText } from '../projects/projectWords';

type Values = Omit<RevisionDetails, 'extraCharge'> & { extraCharge: Minor | null };

const statusOptions = revisionStatuses.map((value) => ({
  value,
  label: t(`projects.revisions.statuses.${value}`),
}));

function readStart(reader: Reader, projectId: string): Promise<[Project, Revision[]]> {
  return Promise.all([reader.get('projects', projectId), readRevisions(reader, projectId)]);
}

export function RevisionFormScreen({ route: { params } }: RouteProps<'RevisionForm'>): ReactNode {
  const [project, revisions = []] = useFirst(readStart, params.projectId) ?? [];
  return (
    project && (
      <RevisionForm
        project={project}
        soFar={revisions.length}
        stored={revisions.find(({ id }) => id === params.revisionId)}
      />
    )
  );
}

function RevisionForm({
  project,
  soFar,
  stored,
}: {
  project: Project;
  soFar: number;
  stored?: Revision;
}): ReactNode {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { today, services } = useDevice();
  const form = useEditForm<Values>({
    title: stored?.title ?? '',
    requestedOn: stored?.requestedOn ?? today,
    status: stored?.status ?? 'requested',
    extraCharge: (stored?.extraCharge ?? nextRevisionCharge(project, soFar)) || null,
  });
  const { control } = form;

  async function save(values: Values): Promise<void> {
    const details = { ...values, extraCharge: values.extraCharge ?? 0 };
    if (stored) await updateRevision(books, stored.id, details);
    else await addRevision(books, project.id, details, services.clock.now());
    navigation.goBack();
  }

  return (
    <FormScreen
      title={stored ? t('projects.revisions.edit') : t('projects.revisions.new')}
      subtitle={project.name}
      form={form}
      onSave={save}
      remove={
        stored && {
          label: t('projects.revisions.delete'),
          doneText: t('projects.revisions.deleted'),
          run: () => deleteRevision(books, stored.id),
        }
      }
    >
      {stored?.invoiceId ? <Notice text={t('invoices.unchanged')} /> : null}
      {!stored && project.includedRevisions ? (
        <Notice
          tone={soFar < project.includedRevisions ? 'primary' : 'warning'}
          text={t('projects.revisions.withThis', {
            scope: scopeText(project, { count: soFar + 1, charged: 0 }),
          })}
        />
      ) : null}
      <TextField
        control={control}
        name="title"
        label={t('common.fields.name')}
        placeholder={t('projects.revisions.title')}
        required
        autoFocus={!stored}
      />
      <Columns>
        <AmountField
          control={control}
          name="extraCharge"
          label={t('projects.revisions.extraCharge')}
          currency={project.currency}
          placeholder="0"
          hint={t('projects.revisions.billedWhenDone')}
        />
        <DateField
          control={control}
          name="requestedOn"
          label={t('projects.revisions.requestedOn')}
          required
        />
      </Columns>
      <ChoiceField
        control={control}
        name="status"
        label={t('projects.form.status')}
        options={statusOptions}
      />
    </FormScreen>
  );
}
