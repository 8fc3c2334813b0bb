import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { digitsOf } from '../../domain/money/currencies';
import type { Decimal, Minor } from '../../domain/money/exact';
import {
  MAX_TYPED_NUMBER,
  parseAmount,
  parseDecimal,
  type NumberProblem,
} from '../../domain/money/typedNumbers';
import type { Parsed } from '../../domain/parsed';
import { exactDuration, parseDuration } from '../../domain/time/durations';
import type { Format } from '../../i18n/format';
import { t } from '../../i18n/text';
import { useDevice } from '../Device';
import { ParsedField, type ParsedFieldProps } from './ParsedField';

interface Limits {
  decimals: number;
  min?: number;
  max?: number;
  aboveZero?: boolean;
}

function withinLimits<Value extends number | Decimal>(
  parsed: Parsed<Value, NumberProblem>,
  { decimals, min = 0, max, aboveZero }: Limits,
  format: Format,
): Parsed<Value, string> {
  const refuse = (problem: string) => ({ ok: false, problem }) as const;
  const tooLarge = t('common.errors.tooLarge', { max: format.count(max ?? MAX_TYPED_NUMBER) });
  if (parsed.ok) {
    const size = Number(parsed.value);
    if (aboveZero && size === 0) return refuse(t('common.errors.aboveZero'));
    if (size < min) return refuse(t('common.errors.tooSmall', { min }));
    return max !== undefined && size > max ? refuse(tooLarge) : parsed;
  }
  if (parsed.problem === 'tooLarge') return refuse(tooLarge);
  if (parsed.problem === 'negative')
    return refuse(aboveZero ? t('common.errors.aboveZero') : t('common.errors.tooSmall', { min }));
  if (decimals === 0) return refuse(t('common.errors.noDecimals'));
  if (parsed.problem === 'tooManyDecimals')
    return refuse(t('common.errors.tooManyDecimals', { max: decimals }));
  return refuse(t('common.errors.notANumber', { example: format.decimal('12.50') }));
}

export function AmountField<Values extends FieldValues>({
  currency,
  aboveZero,
  ...field
}: ParsedFieldProps<Values, Minor> & { currency: string; aboveZero?: boolean }): ReactNode {
  const { locale, format } = useDevice();
  const limits = { decimals: digitsOf(currency), aboveZero };
  return (
    <ParsedField<Values, Minor>
      suffix={currency}
      {...field}
      parse={(text) => withinLimits(parseAmount(text, currency, locale.decimalSeparator), limits, format)}
      print={(amount) => format.typedAmount(amount, currency)}
    />
  );
}

export function DecimalField<Values extends FieldValues>({
  decimals,
  max,
  aboveZero,
  ...field
}: ParsedFieldProps<Values, Decimal> & Omit<Limits, 'min'>): ReactNode {
  const { locale, format } = useDevice();
  return (
    <ParsedField<Values, Decimal>
      {...field}
      parse={(text) =>
        withinLimits(
          parseDecimal(text, locale.decimalSeparator, decimals),
          { decimals, max, aboveZero },
          format,
        )
      }
      print={format.decimal}
    />
  );
}

export function PercentField<Values extends FieldValues>(
  field: ParsedFieldProps<Values, Decimal>,
): ReactNode {
  return <DecimalField suffix="%" decimals={4} max={100} {...field} />;
}

export function CountField<Values extends FieldValues>({
  min,
  max,
  ...field
}: ParsedFieldProps<Values, number> & Pick<Limits, 'min' | 'max'>): ReactNode {
  const { locale, format } = useDevice();
  const parse = (text: string): Parsed<number, string> => {
    const parsed = withinLimits(
      parseDecimal(text, locale.decimalSeparator, 0),
      { decimals: 0, min, max },
      format,
    );
    return parsed.ok ? { ok: true, value: Number(parsed.value) } : parsed;
  };
  return <ParsedField<Values, number> inputMode="numeric" {...field} parse={parse} print={String} />;
}

/** The form holds seconds. */
export function DurationField<Values extends FieldValues>(
  field: ParsedFieldProps<Values, number>,
): ReactNode {
  const parse = (text: string): Parsed<number, string> => {
    const value = parseDuration(text);
    return value === null ? { ok: false, problem: t('common.errors.duration') } : { ok: true, value };
  };
  // A number pad has no colon.
  return <ParsedField<Values, number> inputMode="text" {...field} parse={parse} print={exactDuration} />;
}
