import type { ReactNode } from 'react';
import { readLatestDraftId } from '../../../data/invoices/list';
import { useFirst } from '../../../data/useLive';
import { t } from '../../../i18n/text';
import { Notice } from '../../../ui/notices';
import { useAppNavigation } from '../../navigation';

export function ExistingDraftNotice({ projectId }: { projectId: string }): ReactNode {
  const navigation = useAppNavigation();
  const draftId = useFirst(readLatestDraftId, projectId);
  if (!draftId) return null;
  const openDraft = (): void => navigation.replace('InvoiceBuilder', { projectId, draftId });
  return (
    <Notice
      tone="primary"
      text={t('invoices.builder.hasDraft')}
      action={{ label: t('invoices.builder.openDraft'), onPress: openDraft }}
    />
  );
}
