import type { ReactNode } from 'react';
import type { BilledProject } from '../../data/billing/billedProjects';
import { readClientsAndProjects } from '../../data/projects/projectList';
import { useLive } from '../../data/useLive';
import { groupBy } from '../../domain/collections';
import { totalsByCurrency } from '../../domain/money/totals';
import type { Client } from '../../domain/records/client';
import { matchesSearch } from '../../domain/search';
import { t } from '../../i18n/text';
import { CardSlice } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { EmptyState } from '../../ui/notices';
import { dotted, Row } from '../../ui/Row';
import { Screen, ScreenList } from '../../ui/Screen';
import { useSearch } from '../../ui/useSearch';
import { useAppNavigation } from '../navigation';

export function ClientsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [clients, projectList = []] = useLive(readClientsAndProjects, useDevice().today) ?? [];
  const projects = groupBy(projectList, ({ project }) => project.clientId);
  const search = useSearch();
  const add = {
    label: t('clients.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ClientForm', {}),
  } as const;
  const title = t('common.tabs.Clients');

  if (!clients?.length) {
    return (
      <Screen kind="tab" title={title}>
        {clients && (
          <EmptyState
            icon="account-multiple-outline"
            title={t('clients.empty.title')}
            message={t('clients.empty.message')}
            action={add}
          />
        )}
      </Screen>
    );
  }
  const shown = clients.filter(({ name, company, email }) =>
    matchesSearch(search.query, name, company, email),
  );
  return (
    <Screen kind="tab" title={title} actions={search.button} pinned={search.box} fab={add} scrollsItself>
      <ScreenList
        data={shown}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={search.noMatches}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === shown.length - 1}>
            <ClientRow client={item} projects={projects.get(item.id) ?? []} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

function ClientRow({ client, projects }: { client: Client; projects: BilledProject[] }): ReactNode {
  const navigation = useAppNavigation();
  const { format } = useDevice();
  const owed = totalsByCurrency(
    projects.map(({ figures }) => figures),
    ({ outstanding }) => outstanding,
  );
  return (
    <Row
      title={client.name}
      subtitle={dotted(
        client.company,
        projects.length > 0 && t('clients.projects', { count: projects.length }),
      )}
      {...(owed.length > 0 && { value: format.moneys(owed, '\n'), caption: t('clients.outstanding') })}
      onPress={() => navigation.navigate('Client', { clientId: client.id })}
    />
  );
}
