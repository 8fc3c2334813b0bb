import { deleteProject, readLoss } from '../../data/projects/deleting';
import { useBooks } from '../../data/useLive';
import { withStatus } from '../../domain/projects/terms';
import type { Project } from '../../domain/records/project';
import { t } from '../../i18n/text';
import type { Action } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { useFeedback } from '../../ui/Feedback';
import { useAttempt } from '../../ui/useAction';
import { useAppNavigation } from '../navigation';
import { useSaveProject } from './useSaveProject';

const statusIcons = {
  active: 'play-outline',
  paused: 'pause',
  completed: 'check',
  archived: 'archive-outline',
} as const;

export function useProjectActions(): (project: Project) => (Action | false)[] {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { today, format } = useDevice();
  const { ask } = useFeedback();
  const attempt = useAttempt();
  const saveProject = useSaveProject();

  async function askToDelete(project: Project): Promise<void> {
    const { counts, income, keptInvoices, subProjects } = await readLoss(books, project.id);
    const countLabels = (['entries', 'tasks', 'revisions', 'payments'] as const)
      .filter((kind) => counts[kind] > 0)
      .map((kind) => t(`projects.deleting.${kind}`, { count: counts[kind] }));
    const canArchive = project.status !== 'archived';
    const sentences = [
      countLabels.length > 0
        ? t('projects.deleting.counts', { list: countLabels.join(', ') })
        : t('projects.deleting.empty'),
      income.length > 0 && t('projects.deleting.income', { amount: format.moneys(income) }),
      keptInvoices > 0 && t('projects.deleting.invoices'),
      subProjects > 0 && t('projects.deleting.subProjects'),
      canArchive && t('projects.deleting.archiveInstead'),
    ];
    const answer = await ask({
      title: t('projects.deleting.title', { name: project.name }),
      message: sentences.filter(Boolean).join(' '),
      answers: [
        ...(canArchive ? [{ value: 'archive', label: t('projects.actions.become.archived') }] : []),
        { value: 'delete', label: t('common.delete'), danger: true },
      ],
    });
    if (answer === 'archive') await saveProject(withStatus(project, 'archived', today));
    if (answer === 'delete') await deleteProject(books, project.id, today);
  }

  return (project) => {
    const become = (status: Project['status']): Action | false =>
      project.status !== status && {
        label: t(`projects.actions.become.${status}`),
        icon: statusIcons[status],
        onPress: () => attempt(() => saveProject(withStatus(project, status, today))),
      };
    return [
      {
        label: t('projects.form.edit'),
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('ProjectForm', { projectId: project.id }),
      },
      {
        label: t('projects.actions.duplicate'),
        icon: 'content-copy',
        onPress: () => navigation.navigate('ProjectForm', { copyOf: project.id }),
      },
      !project.parentId && {
        label: t('projects.overview.addSubProject'),
        icon: 'file-tree-outline',
        onPress: () => navigation.navigate('ProjectForm', { parentId: project.id }),
      },
      become(project.status === 'active' ? 'paused' : 'active'),
      become('completed'),
      become('archived'),
      {
        label: t('projects.actions.delete'),
        icon: 'trash-can-outline',
        danger: true,
        onPress: () => attempt(() => askToDelete(project)),
      },
    ];
  };
}
