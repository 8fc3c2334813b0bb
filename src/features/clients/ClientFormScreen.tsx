import { useMemo, type ReactNode } from 'react';
import { addClient, readClientDetails, updateClient, type ClientDetails } from '../../data/clients';
import { useBooks, useFirst } from '../../data/useLive';
import { allCountries } from '../../domain/countries';
import { MAX_TERMS_DAYS } from '../../domain/records/settings';
import { t } from '../../i18n/text';
import { Section } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { FormScreen, MoreOptions } from '../../ui/form/FormScreen';
import { CountField } from '../../ui/form/numberFields';
import { PickerField } from '../../ui/form/pickedFields';
import { TextField } from '../../ui/form/TextField';
import { useEditForm } from '../../ui/form/useEditForm';
import { CurrencyField } from '../currencies/CurrencyField';
import { useAppNavigation, type RouteProps } from '../navigation';
import { TaxFields } from './TaxFields';

export function ClientFormScreen({ route }: RouteProps<'ClientForm'>): ReactNode {
  const details = useFirst(readClientDetails, route.params.clientId);
  return details && <ClientForm clientId={route.params.clientId} details={details} />;
}

function ClientForm({ clientId, details }: { clientId?: string; details: ClientDetails }): ReactNode {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { clock } = useDevice().services;
  const initial = { ...details, taxes: details.defaultTaxes };
  const form = useEditForm(initial);
  const { control } = form;
  const countries = useMemo(
    () => [
      { value: null, label: t('common.none') },
      ...allCountries().map(({ code, name }) => ({ value: code, label: name })),
    ],
    [],
  );

  async function save({ taxes, ...values }: typeof initial): Promise<void> {
    const saved = { ...values, defaultTaxes: taxes };
    if (clientId) await updateClient(books, clientId, saved);
    else await addClient(books, saved, clock.now());
    navigation.goBack();
  }

  return (
    <FormScreen title={clientId ? t('clients.edit') : t('clients.new')} form={form} onSave={save}>
      <TextField
        control={control}
        name="name"
        label={t('common.fields.name')}
        required
        autoFocus={!clientId}
        autoCapitalize="words"
      />
      <TextField control={control} name="email" label={t('clients.fields.email')} inputMode="email" />
      <CurrencyField control={control} name="defaultCurrency" label={t('common.fields.currency')} />
      <MoreOptions
        control={control}
        fields={['company', 'phone', 'notes', 'address', 'taxId', 'termsDays', 'taxes', 'taxNote']}
      >
        <TextField
          control={control}
          name="company"
          label={t('clients.fields.company')}
          autoCapitalize="words"
        />
        <TextField control={control} name="phone" label={t('clients.fields.phone')} inputMode="tel" />
        <PickerField
          control={control}
          name="country"
          label={t('clients.fields.country')}
          options={countries}
        />
        <TextField control={control} name="notes" label={t('clients.fields.notes')} multiline />
        <Section title={t('clients.onInvoices')} />
        <TextField control={control} name="address" label={t('clients.fields.address')} multiline />
        <TextField
          control={control}
          name="taxId"
          label={t('clients.fields.taxId')}
          autoCapitalize="characters"
        />
        <CountField
          control={control}
          name="termsDays"
          label={t('business.fields.terms')}
          hint={t('clients.fields.termsHint')}
          suffix={t('business.fields.days')}
          max={MAX_TERMS_DAYS}
        />
        <TaxFields control={control} />
        <TextField
          control={control}
          name="taxNote"
          label={t('clients.fields.taxNote')}
          hint={t('clients.fields.taxNoteHint')}
          multiline
        />
      </MoreOptions>
    </FormScreen>
  );
}
