import type { ReactNode } from 'react';
import { deleteClient, readClientDetails } from '../../data/clients';
import { readClientProjects } from '../../data/projects/projectList';
import { useBooks, useLive } from '../../data/useLive';
import { addBalances } from '../../domain/billing/figures';
import { countryName } from '../../domain/countries';
import { t } from '../../i18n/text';
import { ActionMenu } from '../../ui/ActionMenu';
import { Card, Section } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { useFeedback } from '../../ui/Feedback';
import { Figure, Headline } from '../../ui/figures';
import { LinkRow } from '../../ui/LinkRow';
import { EmptyState } from '../../ui/notices';
import { dotted } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ShortList } from '../../ui/ShortList';
import { Text } from '../../ui/Text';
import { useAttempt } from '../../ui/useAction';
import { Gone } from '../Gone';
import { useAppNavigation, type RouteProps } from '../navigation';
import { ProjectRow } from '../projects/ProjectRow';

export function ClientScreen({ route }: RouteProps<'Client'>): ReactNode {
  const { clientId } = route.params;
  const books = useBooks();
  const navigation = useAppNavigation();
  const { today, format, services } = useDevice();
  const { ask, confirm } = useFeedback();
  const attempt = useAttempt();
  const client = useLive(readClientDetails, clientId);
  const projects = useLive(readClientProjects, clientId, today);
  if (!client || !projects) return client === null && <Gone />;

  const { name, email, phone, notes } = client;
  const hasProjects = projects.length > 0;
  const addProject = {
    label: t('projects.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ProjectForm', { clientId }),
  } as const;
  const open = (url: string): Promise<void> => attempt(() => services.links.open(url), t('clients.noApp'));

  async function remove(): Promise<void> {
    if (hasProjects) {
      await ask({
        title: t('clients.cannotDelete'),
        message: t('clients.cannotDeleteMessage'),
        answers: [],
        cancelLabel: t('common.ok'),
      });
    } else if (
      await confirm({
        title: t('clients.deleteTitle', { name }),
        message: t('clients.deleteMessage'),
        label: t('common.delete'),
        danger: true,
      })
    ) {
      await deleteClient(books, clientId);
    }
  }

  return (
    <Screen
      title={name}
      subtitle={dotted(client.company, countryName(client.country))}
      fab={hasProjects ? addProject : undefined}
      actions={
        <ActionMenu
          title={name}
          actions={[
            {
              label: t('clients.edit'),
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('ClientForm', { clientId }),
            },
            {
              label: t('clients.delete'),
              icon: 'trash-can-outline',
              danger: true,
              onPress: () => attempt(remove),
            },
          ]}
        />
      }
    >
      {addBalances(projects.map(({ figures }) => figures)).map(({ currency, ...balance }) => (
        <Card key={currency}>
          <Headline
            label={t('common.figures.outstanding')}
            value={format.money(balance.outstanding, currency)}
          />
          {balance.overpaid > 0 && (
            <Figure
              strong
              tone="primary"
              label={t('common.figures.overpaid')}
              value={format.money(balance.overpaid, currency)}
            />
          )}
          <Figure label={t('common.figures.billed')} value={format.money(balance.billed, currency)} />
          <Figure label={t('common.figures.paid')} value={format.money(balance.paid, currency)} />
        </Card>
      ))}
      {hasProjects || email || phone ? (
        <Card rows>
          {hasProjects && (
            <LinkRow
              icon="file-document-outline"
              title={t('invoices.title')}
              onPress={() => navigation.navigate('Invoices', { clientId })}
            />
          )}
          {email ? (
            <LinkRow
              icon="email-outline"
              title={t('clients.fields.email')}
              subtitle={email}
              onPress={() => open(`mailto:${encodeURIComponent(email).replace('%40', '@')}`)}
            />
          ) : null}
          {phone ? (
            <LinkRow
              icon="phone-outline"
              title={t('clients.fields.phone')}
              subtitle={phone}
              onPress={() => open(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`)}
            />
          ) : null}
        </Card>
      ) : null}
      {hasProjects ? (
        <Section title={t('common.tabs.Projects')}>
          <ShortList items={projects} first={8}>
            {(billed) => (
              // Each project's own figures, so that the rows add up to the balance.
              <ProjectRow
                key={billed.project.id}
                billed={{ ...billed, totals: [billed.figures] }}
                context={t(`projects.statuses.${billed.project.status}`)}
              />
            )}
          </ShortList>
        </Section>
      ) : (
        <EmptyState
          icon="briefcase-outline"
          title={t('projects.list.none')}
          message={t('clients.noProjects')}
          action={addProject}
        />
      )}
      {notes ? (
        <Section title={t('clients.fields.notes')}>
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      ) : null}
    </Screen>
  );
}
