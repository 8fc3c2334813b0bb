import type { ReactNode } from 'react';
import { readBusinessProfile, saveBusinessProfile, type BusinessProfile } from '../../data/business';
import { useBooks, useLive } from '../../data/useLive';
import { MAX_TERMS_DAYS } from '../../domain/records/settings';
import { t } from '../../i18n/text';
import { Section } from '../../ui/Card';
import { FormScreen } from '../../ui/form/FormScreen';
import { CountField } from '../../ui/form/numberFields';
import { TextField } from '../../ui/form/TextField';
import { useEditForm } from '../../ui/form/useEditForm';
import { useAppNavigation } from '../navigation';
import { AccentField } from './AccentField';
import { LogoField } from './LogoField';
import { PaymentFields } from './PaymentFields';
import { profileOf, valuesOf, type ProfileValues } from './profileValues';

export function BusinessProfileScreen(): ReactNode {
  const profile = useLive(readBusinessProfile);
  return profile && <ProfileForm profile={profile} />;
}

function ProfileForm({ profile }: { profile: BusinessProfile }): ReactNode {
  const books = useBooks();
  const navigation = useAppNavigation();
  const form = useEditForm(valuesOf(profile));
  const { control } = form;

  async function save(values: ProfileValues): Promise<void> {
    await saveBusinessProfile(books, profileOf(values));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('business.title')} subtitle={t('business.subtitle')} form={form} onSave={save}>
      <TextField control={control} name="name" label={t('business.fields.name')} autoCapitalize="words" />
      <TextField control={control} name="address" label={t('business.fields.address')} multiline />
      <TextField
        control={control}
        name="taxId"
        label={t('business.fields.taxId')}
        autoCapitalize="characters"
      />
      <TextField control={control} name="email" label={t('business.fields.email')} inputMode="email" />
      <TextField control={control} name="phone" label={t('business.fields.phone')} inputMode="tel" />

      <Section title={t('business.sections.look')} />
      <LogoField control={control} />
      <AccentField form={form} />

      <Section title={t('business.sections.gettingPaid')} />
      <CountField
        control={control}
        name="termsDays"
        label={t('business.fields.terms')}
        hint={t('business.hints.terms')}
        suffix={t('business.fields.days')}
        max={MAX_TERMS_DAYS}
        required
      />
      <TextField
        control={control}
        name="paymentInstructions"
        label={t('business.fields.paymentInstructions')}
        hint={t('business.hints.paymentInstructions')}
        multiline
      />
      <PaymentFields control={control} saved={profile.business} />
    </FormScreen>
  );
}
