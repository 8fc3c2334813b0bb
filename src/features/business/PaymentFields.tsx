import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { parseBic, parseIban, isInSepa } from '../../domain/paymentCodes/epc';
import { MAX_LINK_LENGTH, parsePaymentLink } from '../../domain/paymentCodes/link';
import { parsePixKey } from '../../domain/paymentCodes/pixKey';
import { parseUpiId } from '../../domain/paymentCodes/upi';
import type { Business } from '../../domain/records/business';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { MoreOptions } from '../../ui/form/FormScreen';
import { ParsedField } from '../../ui/form/ParsedField';
import { TextField } from '../../ui/form/TextField';
import { asTyped, CodeField } from './CodeField';
import type { PaymentDetail, ProfileValues } from './profileValues';

interface Props {
  control: Control<ProfileValues>;
}

function worded(name: PaymentDetail): { name: PaymentDetail; label: string; hint: string } {
  return { name, label: t(`business.fields.${name}`), hint: t(`business.hints.${name}`) };
}

function IbanFields({ control }: Props): ReactNode {
  const iban = useWatch({ control, name: 'iban' });
  return (
    <>
      <CodeField
        control={control}
        {...worded('iban')}
        {...(iban && !isInSepa(iban.slice(0, 2)) && { hint: t('business.hints.ibanOutsideSepa') })}
        parse={parseIban}
        problem={t('business.errors.iban')}
      />
      <CodeField control={control} {...worded('bic')} parse={parseBic} problem={t('business.errors.bic')} />
    </>
  );
}

function PixFields({ control }: Props): ReactNode {
  return (
    <>
      <ParsedField<ProfileValues, string>
        control={control}
        {...worded('pixKey')}
        {...asTyped}
        print={String}
        parse={(typed) => {
          const key = parsePixKey(typed);
          return key.ok ? key : { ok: false, problem: t(`business.errors.pixKey.${key.problem}`) };
        }}
      />
      <TextField
        control={control}
        name="pixCity"
        label={t('business.fields.pixCity')}
        autoCapitalize="words"
        check={(city, { pixKey }) => (pixKey && !city ? t('business.errors.pixCity') : undefined)}
      />
    </>
  );
}

function UpiField({ control }: Props): ReactNode {
  return (
    <CodeField
      control={control}
      {...worded('upiId')}
      inputMode="email"
      parse={parseUpiId}
      problem={t('business.errors.upiId')}
    />
  );
}

/** The schemes of the user's country, and those that they use, are in view. The rest are folded. */
export function PaymentFields({ control, saved }: Props & { saved: Business }): ReactNode {
  const { country } = useDevice().locale;
  const schemes = [
    { Fields: IbanFields, inView: isInSepa(country) || saved.iban !== '' },
    { Fields: PixFields, inView: country === 'BR' || saved.pixKey !== '' },
    { Fields: UpiField, inView: country === 'IN' || saved.upiId !== '' },
  ];
  const fields = (shown: boolean): ReactNode =>
    schemes.map(({ Fields, inView }, index) => inView === shown && <Fields key={index} control={control} />);
  return (
    <>
      {fields(true)}
      <CodeField
        control={control}
        {...worded('paymentLink')}
        inputMode="url"
        parse={parsePaymentLink}
        problem={t('business.errors.paymentLink', { max: MAX_LINK_LENGTH })}
      />
      {schemes.some(({ inView }) => !inView) && (
        <MoreOptions control={control} fields={['iban', 'bic', 'pixKey', 'pixCity', 'upiId']}>
          {fields(false)}
        </MoreOptions>
      )}
    </>
  );
}
