import type { ReactNode } from 'react';
import { readProjectNames, type NamedProject } from '../../data/projects/projectNames';
import { useLive } from '../../data/useLive';
import { endsWork } from '../../domain/projects/terms';
import { t } from '../../i18n/text';
import { PickerSheet, type PickerOption } from '../../ui/PickerSheet';
import { dotted } from '../../ui/Row';
import { useAppNavigation } from '../navigation';

export function projectOption({
  id,
  name,
  color,
  clientName,
  status,
  running,
}: NamedProject): PickerOption<string> {
  const detail = dotted(
    clientName,
    status !== 'active' && t(`projects.statuses.${status}`),
    running > 0 && t('time.running'),
  );
  return { value: id, label: name, color, detail };
}

interface Props {
  title: string;
  /** Leaves out finished projects, and disables those whose timer runs. */
  forTimer?: boolean;
  clientId?: string;
  onPick: (projectId: string) => void;
  onClose: () => void;
}

export function ProjectPicker({ forTimer, clientId, ...sheet }: Props): ReactNode {
  const navigation = useAppNavigation();
  const options = useLive(readProjectNames)
    ?.filter(
      (project) =>
        !(forTimer && endsWork(project.status)) && project.clientId === (clientId ?? project.clientId),
    )
    .map((project) => ({ ...projectOption(project), disabled: forTimer && project.running > 0 }));
  const add = { label: t('projects.add'), onPress: () => navigation.navigate('ProjectForm', { clientId }) };
  return options && <PickerSheet options={options} action={add} {...sheet} />;
}
