// Shared by the screens and scripts/importPreview.ts, so this module must not import React.
import {
  MAX_FILE_MEGABYTES,
  MAX_ROW_HOURS,
  MAX_ROWS,
  type FileError,
  type SkippedRow,
} from '../../domain/csv/importErrors';
import type { FallbackNames } from '../../domain/csv/names';
import type { RequiredField } from '../../domain/csv/parseTimeFile';
import { t } from '../../i18n/text';

export function createFallbackNames(): FallbackNames {
  return {
    custom: { client: '', project: '' },
    defaults: { client: t('csv.import.fallback.client'), project: t('csv.import.fallback.project') },
  };
}

export function formatFileError({ error, line = 0 }: FileError): string {
  return t(`csv.import.errors.${error}`, { line, megabytes: MAX_FILE_MEGABYTES, rows: MAX_ROWS });
}

export function formatMissingFields(fields: RequiredField[]): string {
  if (!fields.includes('date')) return t('csv.import.missing.duration');
  return fields.includes('duration') ? t('csv.import.missing.both') : t('csv.import.missing.date');
}

export function formatSkipReason({ reason, value }: SkippedRow): string {
  return t(`csv.import.skipped.reasons.${reason}`, { value, hours: MAX_ROW_HOURS });
}
