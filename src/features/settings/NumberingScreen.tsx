import type { ReactNode } from 'react';
import { readTakenNumbers } from '../../data/invoices/source';
import { readSettings, saveSettings } from '../../data/settings';
import { useBooks, useFirst } from '../../data/useLive';
import { proposeNumber, SEQ_TOKEN, type Numbering } from '../../domain/invoicing/numbering';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { FormScreen } from '../../ui/form/FormScreen';
import { CountField } from '../../ui/form/numberFields';
import { TextField } from '../../ui/form/TextField';
import { useEditForm, useValues } from '../../ui/form/useEditForm';
import { Notice } from '../../ui/notices';
import { useAppNavigation } from '../navigation';

export function NumberingScreen(): ReactNode {
  const settings = useFirst(readSettings);
  return settings && <NumberingForm invoicePattern={settings.invoicePattern} nextSeq={settings.nextSeq} />;
}

function NumberingForm(initial: Numbering): ReactNode {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { today } = useDevice();
  const taken = useFirst(readTakenNumbers);
  const form = useEditForm(initial);
  const values = useValues(form);

  async function save(numbering: Numbering): Promise<void> {
    await saveSettings(books, numbering);
    navigation.goBack();
  }

  return (
    <FormScreen title={t('invoices.numbering.title')} form={form} onSave={save}>
      <TextField
        control={form.control}
        name="invoicePattern"
        label={t('invoices.numbering.pattern')}
        hint={t('invoices.numbering.patternHint')}
        autoCapitalize="none"
        check={(pattern) => (SEQ_TOKEN.test(pattern) ? undefined : t('invoices.numbering.needsSeq'))}
      />
      <CountField
        control={form.control}
        name="nextSeq"
        label={t('invoices.numbering.nextSeq')}
        required
        min={1}
      />
      {taken && values.nextSeq > 0 && SEQ_TOKEN.test(values.invoicePattern) && (
        <Notice
          tone="primary"
          text={t('invoices.numbering.next', { number: proposeNumber(values, today, taken) })}
        />
      )}
    </FormScreen>
  );
}
