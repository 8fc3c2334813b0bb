import type { ReactNode } from 'react';
import { readClients } from '../../data/clients';
import { useLive } from '../../data/useLive';
import { matchesSearch } from '../../domain/search';
import { t } from '../../i18n/text';
import { CardSlice } from '../../ui/Card';
import { EmptyState } from '../../ui/notices';
import { dotted, Row } from '../../ui/Row';
import { Screen, ScreenList } from '../../ui/Screen';
import { useSearch } from '../../ui/useSearch';
import { useAppNavigation } from '../navigation';

export function ClientsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const clients = useLive(readClients);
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
            <Row
              title={item.name}
              subtitle={dotted(item.company, item.email)}
              onPress={() => navigation.navigate('ClientForm', { clientId: item.id })}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
