import { useState, type ReactNode } from 'react';
import { readInvoiceList, type ListedInvoice } from '../../data/invoices/list';
import { useLive } from '../../data/useLive';
import { hasTax } from '../../domain/invoicing/totals';
import { totalsByCurrency } from '../../domain/money/totals';
import { t } from '../../i18n/text';
import { Card, CardSlice } from '../../ui/Card';
import { ChipChoice } from '../../ui/choices';
import { useDevice } from '../../ui/Device';
import { Headline } from '../../ui/figures';
import { SidewaysScroll } from '../../ui/layout';
import { EmptyState } from '../../ui/notices';
import { Screen, ScreenList } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAppNavigation, type RouteProps } from '../navigation';
import { ProjectPicker } from '../projects/ProjectPicker';
import { invoiceFilters, isOwed, passes, type InvoiceFilter } from './invoiceFilters';
import { InvoiceRow } from './InvoiceRow';

const filterOptions = invoiceFilters.map((value) => ({
  value,
  label: value === 'all' ? t('invoices.list.all') : t(`invoices.standing.${value}`),
}));

export function InvoicesScreen({ route }: RouteProps<'Invoices'>): ReactNode {
  const { projectId, clientId } = route.params;
  const navigation = useAppNavigation();
  const invoices = useLive(readInvoiceList, useDevice().today, { projectId, clientId });
  const [filter, setFilter] = useState(route.params.filter ?? 'all');
  const [picking, setPicking] = useState(false);

  const build = (id: string): void => navigation.navigate('InvoiceBuilder', { projectId: id });
  const create = {
    label: t('invoices.create'),
    icon: 'plus',
    onPress: () => (projectId ? build(projectId) : setPicking(true)),
  } as const;
  const picker = picking && (
    <ProjectPicker
      title={create.label}
      clientId={clientId}
      onPick={build}
      onClose={() => setPicking(false)}
    />
  );
  if (!invoices?.length) {
    return (
      <Screen title={t('invoices.title')}>
        {invoices && (
          <EmptyState
            icon="file-document-outline"
            title={t('invoices.list.empty.title')}
            message={t('invoices.list.empty.message')}
            action={create}
          />
        )}
        {picker}
      </Screen>
    );
  }

  const shown = invoices.filter((invoice) => passes(invoice, filter));
  return (
    <Screen
      title={t('invoices.title')}
      subtitle={projectId ? invoices[0]?.projectName : clientId && invoices[0]?.clientName}
      pinned={
        <SidewaysScroll>
          <ChipChoice
            label={t('invoices.list.filter')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </SidewaysScroll>
      }
      fab={create}
      scrollsItself
    >
      <ScreenList
        data={shown}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<Totals invoices={shown} filter={filter} />}
        ListEmptyComponent={
          <Text tone="quiet" align="center">
            {t('invoices.list.noneMatch')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === shown.length - 1}>
            <InvoiceRow invoice={item} />
          </CardSlice>
        )}
      />
      {picker}
    </Screen>
  );
}

function Totals({
  invoices,
  filter,
}: {
  invoices: readonly ListedInvoice[];
  filter: InvoiceFilter;
}): ReactNode {
  const { format } = useDevice();
  const figure = filter === 'paid' ? 'paid' : filter === 'draft' || filter === 'void' ? 'total' : 'due';
  const counted = invoices.filter((invoice) => (figure === 'due' ? isOwed(invoice) : invoice.projectId));
  const totals = totalsByCurrency(counted, (invoice) => invoice[figure]);
  if (totals.length === 0) return null;
  const includesTax = counted.some(hasTax);
  return (
    <Card>
      <Headline
        minor={totals.length > 1}
        label={t(`invoices.list.${includesTax ? 'totalsWithTax' : 'totals'}.${figure}`)}
        value={format.moneys(totals, '\n')}
      />
    </Card>
  );
}
