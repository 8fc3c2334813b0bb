import type { BusinessProfile } from '../../data/business';
import type { Business } from '../../domain/records/business';

export type PaymentDetail = 'iban' | 'bic' | 'pixKey' | 'upiId' | 'paymentLink';

/** A parsed field holds null where the record holds empty text. */
export type ProfileValues = Omit<BusinessProfile, 'business'> &
  Omit<Business, PaymentDetail> &
  Record<PaymentDetail, string | null>;

function withEmptyAs<Empty>(
  empty: Empty,
  { iban, bic, pixKey, upiId, paymentLink }: Pick<ProfileValues, PaymentDetail>,
): Record<PaymentDetail, string | Empty> {
  return {
    iban: iban || empty,
    bic: bic || empty,
    pixKey: pixKey || empty,
    upiId: upiId || empty,
    paymentLink: paymentLink || empty,
  };
}

export function valuesOf({ business, ...rest }: BusinessProfile): ProfileValues {
  return { ...rest, ...business, ...withEmptyAs(null, business) };
}

export function profileOf({ logo, termsDays, ...business }: ProfileValues): BusinessProfile {
  return { logo, termsDays, business: { ...business, ...withEmptyAs('', business) } };
}
