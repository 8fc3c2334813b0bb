import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { addClient, readClientDetails, type ClientDetails } from '../../data/clients';
import { useBooks, useFirst } from '../../data/useLive';
import type { Client } from '../../domain/records/client';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { CurrencyField } from '../currencies/CurrencyField';

interface Props {
  onAdded: (client: Client) => unknown;
  onClose: () => void;
}

/** Adds a client in passing, on the way to a project. */
export function NewClientSheet(props: Props): ReactNode {
  const blank = useFirst(readClientDetails);
  return blank && <NewClient blank={blank} {...props} />;
}

function NewClient({ blank, onAdded, onClose }: Props & { blank: ClientDetails }): ReactNode {
  const books = useBooks();
  const { clock } = useDevice().services;
  const form = useForm({ defaultValues: blank });
  return (
    <FormSheet
      title={t('clients.new')}
      form={form}
      onSave={async (details) => onAdded(await addClient(books, details, clock.now()))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('common.fields.name')}
        required
        autoFocus
        autoCapitalize="words"
      />
      <CurrencyField control={form.control} name="defaultCurrency" label={t('common.fields.currency')} />
    </FormSheet>
  );
}
