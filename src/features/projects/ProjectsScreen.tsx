import { useState, type ReactNode } from 'react';
import type { BilledProject } from '../../data/billing/billedProjects';
import { readClientsAndProjects } from '../../data/projects/projectList';
import { useLive } from '../../data/useLive';
import type { Project } from '../../domain/records/project';
import { matchesSearch } from '../../domain/search';
import { t } from '../../i18n/text';
import { Button, CollapsibleButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, ChipChoice } from '../../ui/choices';
import { useDevice } from '../../ui/Device';
import { SidewaysScroll } from '../../ui/layout';
import { EmptyState } from '../../ui/notices';
import { PickerSheet } from '../../ui/PickerSheet';
import { dotted } from '../../ui/Row';
import { Screen, ScreenList } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useSearch } from '../../ui/useSearch';
import { NewClientSheet } from '../clients/NewClientSheet';
import { useAppNavigation } from '../navigation';
import { ProjectRow } from './ProjectRow';
import { statusOptions } from './projectWords';

export function ProjectsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [clients, projects] = useLive(readClientsAndProjects, useDevice().today) ?? [];
  const search = useSearch();
  const [status, setStatus] = useState<Project['status']>('active');
  const [clientId, setClientId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<'filter' | 'newClient' | null>(null);

  const title = t('common.tabs.Projects');
  const add = {
    label: t('projects.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ProjectForm', {}),
  } as const;
  const invoicesButton = (
    <CollapsibleButton
      emphasis="low"
      labelBreakpoint={270}
      icon="file-document-outline"
      label={t('invoices.title')}
      onPress={() => navigation.navigate('Invoices', {})}
    />
  );
  if (!projects || !clients) return <Screen kind="tab" title={title} />;

  if (projects.length === 0) {
    const addClient = { ...add, label: t('clients.add'), onPress: () => setSheet('newClient') };
    const state = clients.length > 0 ? 'empty' : 'noClients';
    return (
      <Screen kind="tab" title={title} actions={invoicesButton}>
        <EmptyState
          icon="briefcase-outline"
          title={t('projects.list.none')}
          message={t(`projects.list.${state}`)}
          action={state === 'empty' ? add : addClient}
        />
        <Button
          emphasis="low"
          icon="file-import-outline"
          label={t('projects.list.importHistory')}
          onPress={() => navigation.navigate('Import')}
        />
        {sheet && <NewClientSheet onAdded={add.onPress} onClose={() => setSheet(null)} />}
      </Screen>
    );
  }

  const client = clients.find(({ id }) => id === clientId);
  const names = new Map(projects.map(({ project }) => [project.id, project.name]));
  // A search looks through every project, since nobody remembers which status an old one has.
  const shown = projects.filter(({ project, clientName }) =>
    search.query
      ? matchesSearch(search.query, project.name, clientName)
      : project.status === status && (!client || project.clientId === client.id),
  );
  const contextOf = ({ project, clientName }: BilledProject): string =>
    dotted(
      project.parentId ? t('projects.list.partOf', { name: names.get(project.parentId) ?? '' }) : clientName,
      project.status !== status && t(`projects.statuses.${project.status}`),
    );
  const filters = (
    <SidewaysScroll>
      <Chip
        dropdown
        label={client?.name ?? t('common.fields.client')}
        selected={Boolean(client)}
        onPress={() => setSheet('filter')}
      />
      <ChipChoice
        label={t('projects.form.status')}
        options={statusOptions}
        value={status}
        onChange={setStatus}
      />
    </SidewaysScroll>
  );

  return (
    <Screen
      kind="tab"
      title={title}
      actions={
        <>
          {search.button}
          {invoicesButton}
        </>
      }
      pinned={search.box || filters}
      fab={add}
      scrollsItself
    >
      <ScreenList
        spaced
        data={shown}
        keyExtractor={({ project }) => project.id}
        ListEmptyComponent={
          search.query ? (
            search.noMatches
          ) : (
            <Text tone="quiet" align="center">
              {t('projects.list.noneMatch')}
            </Text>
          )
        }
        renderItem={({ item }) => (
          <Card rows>
            <ProjectRow billed={item} context={contextOf(item)} />
          </Card>
        )}
      />
      {sheet === 'filter' && (
        <PickerSheet
          title={t('common.fields.client')}
          options={[
            { value: null, label: t('projects.list.allClients') },
            ...clients.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={client?.id ?? null}
          onPick={setClientId}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
