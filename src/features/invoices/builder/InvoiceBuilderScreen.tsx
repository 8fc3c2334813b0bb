import { useState, type ReactNode } from 'react';
import { issueInvoice, saveDraft, type InvoiceOrder } from '../../../data/invoices/issuing';
import { readInvoiceSource } from '../../../data/invoices/source';
import { deleteInvoice } from '../../../data/invoices/withdrawing';
import type { Reader } from '../../../data/store/reader';
import { useBooks, useFirst } from '../../../data/useLive';
import { composeInvoice, MAX_INVOICE_LINES, type InvoiceProblem } from '../../../domain/invoicing/compose';
import type { Invoice } from '../../../domain/records/invoice';
import { dateAt, type PlainDate } from '../../../domain/time/calendar';
import { lineWording } from '../../../i18n/lineWording';
import { t } from '../../../i18n/text';
import { ActionMenu } from '../../../ui/ActionMenu';
import { Button } from '../../../ui/Button';
import { useDevice } from '../../../ui/Device';
import { useFeedback } from '../../../ui/Feedback';
import { useEditForm, useValues } from '../../../ui/form/useEditForm';
import { dotted } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { useAppNavigation, type RouteProps, type Routes } from '../../navigation';
import { taxShiftText } from '../taxShiftText';
import { firstValues, requestFrom, type BuilderProps } from './builderValues';
import { ExistingDraftNotice } from './ExistingDraftNotice';
import { Extras } from './Extras';
import { Heading } from './Heading';
import { LayoutOptions } from './LayoutOptions';
import { OverageNotices } from './OverageNotices';
import { PreviewSheet } from './PreviewSheet';
import { Sums } from './Sums';
import { useLedgerPreview } from './useLedgerPreview';
import { Work } from './Work';

type Start = [source: BuilderProps['source'], draft: Invoice | null];

function readStart(
  reader: Reader,
  { projectId, draftId }: Routes['InvoiceBuilder'],
  today: PlainDate,
  zone: string,
): Promise<Start> {
  return Promise.all([
    readInvoiceSource(reader, projectId, today, zone),
    draftId ? reader.find('invoices', draftId) : null,
  ]);
}

export function InvoiceBuilderScreen({ route }: RouteProps<'InvoiceBuilder'>): ReactNode {
  const { today, locale } = useDevice();
  const start = useFirst(readStart, route.params, today, locale.zone);
  return start && <InvoiceBuilder start={start} />;
}

function InvoiceBuilder({ start: [source, draft] }: { start: Start }): ReactNode {
  const { project, client, ledger } = source;
  const books = useBooks();
  const navigation = useAppNavigation();
  const {
    today,
    format,
    locale: { zone },
    services,
  } = useDevice();
  const { confirm, notify } = useFeedback();
  const [previewing, setPreviewing] = useState(false);
  const [initial] = useState(() => firstValues(source, draft, dateAt(draft?.createdAt ?? 0, zone), today));
  const form = useEditForm(initial);

  const request = requestFrom(useValues(form));
  const wording = lineWording(format);
  const composition = composeInvoice(source, request, wording);
  const invoice = { ...composition.invoice, id: '', createdAt: 0 };
  const { ledgerAfter, balance } = useLedgerPreview(ledger, composition);
  const order = (): InvoiceOrder => ({
    projectId: project.id,
    draftId: draft?.id,
    request,
    wording,
    now: services.clock.now(),
    zone,
  });

  /** Problems that have a field are shown there. This tells of the rest. */
  const ifSound = (act: () => unknown, allowed?: InvoiceProblem) => (): Promise<void> =>
    form.submit(() => {
      const problem = composition.problems.find((found) => found !== allowed);
      if (problem === 'noLines' || problem === 'tooLong' || problem === 'totalTooLarge')
        return notify(t(`invoices.builder.problems.${problem}`, { max: format.count(MAX_INVOICE_LINES) }));
      return act();
    });

  async function issue(): Promise<void> {
    const message = taxShiftText(ledger, ledgerAfter, project.currency, format);
    if (
      message &&
      !(await confirm({ title: t('invoices.taxShift.title'), message, label: t('invoices.builder.issue') }))
    )
      return;
    const invoiceId = await issueInvoice(books, order());
    services.monitoring.breadcrumb('invoice_issued');
    navigation.replace('Invoice', { invoiceId, share: true });
  }

  async function keepAsDraft(): Promise<void> {
    await saveDraft(books, order());
    notify(t('invoices.builder.draftSaved'));
    navigation.goBack();
  }

  async function deleteDraft({ id }: Invoice): Promise<void> {
    const label = t('invoices.builder.deleteDraft');
    if (
      !(await confirm({
        title: label,
        message: t('invoices.detail.delete.message'),
        label: t('common.delete'),
        danger: true,
      }))
    )
      return;
    await deleteInvoice(books, id, today);
    navigation.goBack();
  }

  const title = draft ? t('invoices.builder.draftTitle') : t('invoices.builder.title');
  const issueButton = (
    <Button grow label={t('invoices.builder.issue')} busy={form.busy} onPress={ifSound(issue)} />
  );
  const parts = { form, source, composition };
  return (
    <Screen
      kind="form"
      title={title}
      subtitle={dotted(client.name, project.name)}
      actions={
        <ActionMenu
          title={title}
          actions={[
            {
              label: t('invoices.builder.saveDraft'),
              icon: 'content-save-outline',
              onPress: ifSound(keepAsDraft, 'noLines'),
            },
            draft !== null && {
              label: t('invoices.builder.deleteDraft'),
              icon: 'trash-can-outline',
              danger: true,
              onPress: () => form.run(() => deleteDraft(draft)),
            },
          ]}
        />
      }
      footer={
        <>
          <Button
            grow
            emphasis="medium"
            label={t('invoices.builder.preview')}
            onPress={ifSound(() => setPreviewing(true))}
          />
          {issueButton}
        </>
      }
    >
      {!draft && <ExistingDraftNotice projectId={project.id} />}
      <Heading {...parts} />
      <Work {...parts} />
      <OverageNotices project={project} />
      <Extras {...parts} />
      <Sums {...parts} balance={balance} />
      <LayoutOptions {...parts} />
      {previewing && (
        <PreviewSheet
          invoice={invoice}
          balance={balance}
          footer={issueButton}
          onClose={() => setPreviewing(false)}
        />
      )}
    </Screen>
  );
}
