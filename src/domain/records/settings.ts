import * as v from 'valibot';
import { SEQ_TOKEN } from '../invoicing/numbering';
import { business } from './business';
import { count, currency, idIn, name, positive } from './fields';

export const MAX_TERMS_DAYS = 365;

export const SETTINGS_ID = 'settings';

export const settings = v.object({
  id: v.literal(SETTINGS_ID),
  business,
  logoId: v.nullable(idIn('logos')),
  termsDays: count,
  invoicePattern: v.pipe(name, v.regex(SEQ_TOKEN)),
  nextSeq: positive,
  reportingCurrency: currency,
  /** Monday first. 0 is a day off. */
  goalSeconds: v.pipe(v.array(v.pipe(count, v.maxValue(86_400))), v.length(7)),
  /** 1 for Monday to 7 for Sunday. */
  firstWeekday: v.pipe(positive, v.maxValue(7)),
  timerNotifications: v.boolean(),
  /** Remind when a timer has run this long. Null is never. */
  reminderHours: v.nullable(v.pipe(positive, v.maxValue(24))),
});
export type Settings = v.InferOutput<typeof settings>;

/** The larger countries whose calendars begin the week on Sunday. */
const sundayFirst = /^(US|CA|MX|BR|CO|PE|JP|KR|TW|HK|PH|IN|PK|IL|SA|ZA|KE)$/;

export function firstSettings(reportingCurrency: string, country: string): Settings {
  return {
    id: SETTINGS_ID,
    business: {
      name: '',
      address: '',
      taxId: '',
      email: '',
      phone: '',
      accentColor: '#0B6B5B',
      paymentInstructions: '',
      iban: '',
      bic: '',
      pixKey: '',
      pixCity: '',
      upiId: '',
      paymentLink: '',
    },
    logoId: null,
    termsDays: 14,
    invoicePattern: 'INV-{YYYY}-{seq}',
    nextSeq: 1,
    reportingCurrency,
    goalSeconds: Array<number>(7).fill(8 * 3600),
    firstWeekday: sundayFirst.test(country) ? 7 : 1,
    timerNotifications: true,
    reminderHours: 8,
  };
}
