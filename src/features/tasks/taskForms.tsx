import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { addTask, deleteTask, updateTask } from '../../data/projects/tasks';
import { useBooks } from '../../data/useLive';
import type { Task } from '../../domain/records/work';
import { t } from '../../i18n/text';
import { IconButton } from '../../ui/Button';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { Inline } from '../../ui/layout';
import { useAction, useOfferUndo } from '../../ui/useAction';

/** Stays focused after each task, so that a list can be typed in one go. */
export function NewTask({ projectId }: { projectId: string }): ReactNode {
  const books = useBooks();
  const { run } = useAction();
  const form = useForm({ defaultValues: { title: '' } });
  const add = (): Promise<void> =>
    run(async () => {
      if (!(await form.trigger())) return;
      await addTask(books, projectId, form.getValues('title'));
      form.setValue('title', '');
    });
  return (
    <Inline>
      <View style={styles.field}>
        <TextField
          control={form.control}
          name="title"
          label={t('projects.tasks.new')}
          required
          submitBehavior="submit"
          onSubmitEditing={add}
        />
      </View>
      <IconButton emphasis="medium" icon="plus" label={t('projects.tasks.add')} onPress={add} />
    </Inline>
  );
}

export function TaskSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const books = useBooks();
  const offerUndo = useOfferUndo();
  const form = useForm({ defaultValues: { title: task.title } });
  const remove = async (): Promise<void> =>
    offerUndo(t('projects.tasks.deleted'), await deleteTask(books, task.id));
  return (
    <FormSheet
      title={t('projects.tasks.edit')}
      form={form}
      onSave={(values) => updateTask(books, task.id, values)}
      remove={{ label: t('projects.tasks.delete'), onPress: remove }}
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label={t('projects.tasks.title')} required />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
