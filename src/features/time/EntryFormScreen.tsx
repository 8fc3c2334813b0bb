import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { readProjectNames } from '../../data/projects/projectNames';
import { readTasks } from '../../data/projects/tasks';
import { addEntry, deleteEntry, updateEntry } from '../../data/time/entries';
import { readEntryStart, type EntryStart } from '../../data/time/entryStart';
import { useBooks, useFirst, useLive } from '../../data/useLive';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { InstantField } from '../../ui/form/dateFields';
import { FormScreen } from '../../ui/form/FormScreen';
import { PickerField, SwitchField } from '../../ui/form/pickedFields';
import { TextField } from '../../ui/form/TextField';
import { useEditForm } from '../../ui/form/useEditForm';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { useAppNavigation, type RouteProps } from '../navigation';
import { projectOption } from '../projects/ProjectPicker';
import { SpanFields, type EntryValues } from './SpanFields';
import { useNow } from './useNow';

export function EntryFormScreen({ route }: RouteProps<'EntryForm'>): ReactNode {
  const { zone } = useDevice().locale;
  const start = useFirst(readEntryStart, route.params, useNow(false), zone);
  return start && <EntryForm {...start} />;
}

function EntryForm({ stored, details, endsNow }: EntryStart): ReactNode {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { clock } = useDevice().services;
  const isRunning = details.endedAt === null;
  const endedAt = details.endedAt ?? details.startedAt;
  const form = useEditForm<EntryValues>({
    ...details,
    endedAt,
    seconds: (endedAt - details.startedAt) / 1000 || null,
  });
  const { control } = form;
  const projectId = useWatch({ control, name: 'projectId' });
  const projects = useLive(readProjectNames) ?? [];
  const tasks = useLive(readTasks, projectId) ?? [];

  async function save({ seconds, ...values }: EntryValues): Promise<void> {
    if (stored) await updateEntry(books, stored.id, isRunning ? { ...values, endedAt: null } : values);
    else await addEntry(books, values);
    navigation.goBack();
  }

  const note = (
    <TextField
      control={control}
      name="note"
      label={t('common.fields.note')}
      multiline
      autoFocus={isRunning}
    />
  );
  return (
    <FormScreen
      title={isRunning ? t('time.form.running') : stored ? t('time.form.edit') : t('time.form.new')}
      form={form}
      onSave={save}
      remove={
        stored && {
          label: t('time.form.delete'),
          doneText: t('time.form.deleted'),
          run: () => deleteEntry(books, stored.id),
        }
      }
    >
      {stored?.invoiceId ? <Notice text={t('invoices.unchanged')} /> : null}
      {isRunning && note}
      <PickerField
        control={control}
        name="projectId"
        label={t('common.fields.project')}
        options={projects.map(projectOption)}
        disabled={Boolean(stored?.invoiceId)}
        check={(id) => {
          const project = projects.find((named) => named.id === id);
          if (!project) return t('common.errors.choose');
          return isRunning && project.running && id !== details.projectId
            ? t('time.alreadyRunning')
            : undefined;
        }}
        action={{ label: t('projects.add'), onPress: () => navigation.navigate('ProjectForm', {}) }}
        onEdit={(id) => id !== projectId && form.setValue('taskId', null)}
      />
      {isRunning ? (
        <InstantField
          control={control}
          name="startedAt"
          label={t('time.form.startDate')}
          timeLabel={t('time.form.startTime')}
          check={(start) =>
            start !== details.startedAt && start > clock.now() ? t('time.form.startInFuture') : undefined
          }
        />
      ) : (
        <SpanFields form={form} endsNow={endsNow} />
      )}
      {tasks.length > 0 && (
        <PickerField
          control={control}
          name="taskId"
          label={t('time.form.task')}
          options={[
            { value: null, label: t('common.none') },
            ...tasks.map(({ id, title }) => ({ value: id, label: title })),
          ]}
        />
      )}
      {!isRunning && note}
      <SwitchField
        control={control}
        name="billable"
        label={t('time.form.billable')}
        hint={stored?.settled ? t('time.settled') : undefined}
      />
      {isRunning && (
        <Inline>
          <Button
            emphasis="low"
            icon="plus"
            label={t('projects.revisions.add')}
            onPress={() => navigation.navigate('RevisionForm', { projectId })}
          />
          <Button
            emphasis="low"
            icon="briefcase-outline"
            label={t('projects.open')}
            onPress={() => navigation.navigate('Project', { projectId })}
          />
        </Inline>
      )}
    </FormScreen>
  );
}
