import type { ReactNode } from 'react';
import { addProject } from '../../../data/projects/projects';
import { readProjectStart, type ProjectStart } from '../../../data/projects/projectStart';
import { useBooks, useFirst } from '../../../data/useLive';
import { t } from '../../../i18n/text';
import { useDevice } from '../../../ui/Device';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useEditForm } from '../../../ui/form/useEditForm';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { useSaveProject } from '../useSaveProject';
import { BillingFields } from './BillingFields';
import { ClientField } from './ClientField';
import { FurtherFields } from './FurtherFields';
import { PlatformFields } from './PlatformFields';
import { getInitialValues, projectFrom, type ProjectValues } from './projectValues';

export function ProjectFormScreen({ route }: RouteProps<'ProjectForm'>): ReactNode {
  const start = useFirst(readProjectStart, route.params, useDevice().today);
  return start && <ProjectForm start={start} copyOf={route.params.copyOf} />;
}

function ProjectForm({ start, copyOf }: { start: ProjectStart; copyOf?: string }): ReactNode {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { today, locale, services } = useDevice();
  const saveProject = useSaveProject();
  const isNew = start.project.id === '';
  const newTitle = start.project.parentId ? t('projects.form.newSubProject') : t('projects.form.new');
  const name = copyOf ? t('projects.form.copyOf', { name: start.project.name }) : start.project.name;
  const form = useEditForm({ ...getInitialValues(start.project, today), name });

  async function save(values: ProjectValues): Promise<void> {
    const project = projectFrom(start, values, today, locale.zone);
    if (isNew) {
      const projectId = await addProject(books, { ...project, createdAt: services.clock.now() }, copyOf);
      navigation.replace('Project', { projectId });
    } else if (await saveProject(project)) navigation.goBack();
  }

  return (
    <FormScreen title={isNew ? newTitle : t('projects.form.edit')} form={form} onSave={save}>
      <TextField
        control={form.control}
        name="name"
        label={t('common.fields.name')}
        required
        autoFocus={isNew}
      />
      <ClientField form={form} start={start} takesDefaults={isNew && !copyOf} />
      <BillingFields form={form} start={start} />
      <PlatformFields form={form} start={start} />
      <FurtherFields form={form} start={start} />
    </FormScreen>
  );
}
