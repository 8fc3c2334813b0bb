import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { readClients } from '../../../data/clients';
import { readClientTerms } from '../../../data/projects/projectStart';
import { useBooks, useLive } from '../../../data/useLive';
import { t } from '../../../i18n/text';
import { PickerField } from '../../../ui/form/pickedFields';
import { useAttempt } from '../../../ui/useAction';
import { NewClientSheet } from '../../clients/NewClientSheet';
import type { ProjectFieldsProps } from './projectValues';

/** With `takesDefaults`, choosing a client fills in those of their usual terms that the user has not touched. */
export function ClientField({
  form,
  start,
  takesDefaults,
}: ProjectFieldsProps & { takesDefaults: boolean }): ReactNode {
  const books = useBooks();
  const attempt = useAttempt();
  const clients = useLive(readClients) ?? [];
  const current = useWatch({ control: form.control, name: 'clientId' });
  const movesInvoices = start.history.hasInvoices && current !== start.project.clientId;
  const [adding, setAdding] = useState(false);

  async function choose(clientId: string): Promise<void> {
    if (clientId === current) return;
    form.setValue('clientId', clientId, { shouldDirty: true, shouldValidate: true });
    form.setValue('parentId', null);
    if (!takesDefaults) return;
    const terms = await readClientTerms(books, clientId);
    const replaced = await readClientTerms(books, current);
    for (const name of ['currency', 'platformId', 'commissionPct', 'workSource'] as const) {
      const untouched = (form.getValues(name) ?? (name === 'commissionPct' ? '0' : null)) === replaced[name];
      if (untouched && terms[name] !== replaced[name]) form.setValue(name, terms[name]);
    }
  }

  return (
    <>
      <PickerField
        control={form.control}
        name="clientId"
        label={t('common.fields.client')}
        options={clients.map(({ id, name, company }) => ({ value: id, label: name, detail: company }))}
        required
        hint={movesInvoices ? t('projects.form.movesInvoices') : undefined}
        action={{ label: t('clients.add'), onPress: () => setAdding(true) }}
        onEdit={(id) => id && attempt(() => choose(id))}
      />
      {adding && <NewClientSheet onAdded={({ id }) => choose(id)} onClose={() => setAdding(false)} />}
    </>
  );
}
