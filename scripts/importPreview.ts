// Prints, as JSON, the preview of importing a file into an empty database.
import { DateTime, Info } from 'luxon';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { assignColumn, importFields, type ColumnMap } from '../src/domain/csv/columns';
import { detectTable, type CsvTable } from '../src/domain/csv/csvTable';
import { deriveHourlyRates } from '../src/domain/csv/deriveHourlyRates';
import { MAX_FILE_BYTES } from '../src/domain/csv/importErrors';
import { planImport, type PlannedProject } from '../src/domain/csv/importPlan';
import { dateOrders } from '../src/domain/csv/parseDateTime';
import { durationUnits } from '../src/domain/csv/parseDurationCell';
import { parseTimeFile, type ParseOptions, type ParseResult } from '../src/domain/csv/parseTimeFile';
import { digitsOf } from '../src/domain/money/currencies';
import { toPlainNumber } from '../src/domain/money/exact';
import {
  createFallbackNames,
  formatFileError,
  formatMissingFields,
  formatSkipReason,
} from '../src/features/csv/importMessages';
import { t } from '../src/i18n/text';

const FLAGS = {
  zone: '--zone ZONE',
  year: '--year YYYY',
  dateOrder: `--order ${dateOrders.join('|')}`,
  durationUnit: `--unit ${durationUnits.join('|')}`,
  column: '--column FIELD=NUMBER',
  fillDates: '--fill-dates',
};
const USAGE = `Usage: npm run -s import:preview -- FILE [${Object.values(FLAGS).join('] [')}]`;
const MAX_REPORTED_ROWS = 10;

function parseChoice<Choice extends string>(value: string, choices: readonly Choice[]): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (!choice) throw new Error(`"${value}" is not one of ${choices.join(', ')}.`);
  return choice;
}

function parseYear(value: string): number {
  if (!/^(19[89]|20\d)\d$/.test(value)) throw new Error(`--year must be from 1980 to 2099, got "${value}".`);
  return Number(value);
}

/** Each of `overrides` has the form FIELD=NUMBER, with a 1-based column number. */
function applyColumnOverrides({ header, columns }: CsvTable, overrides: string[]): ColumnMap {
  const columnNumbers = header.map((_, index) => String(index + 1));
  return overrides.reduce((result, override) => {
    const [field = '', columnNumber = ''] = override.split('=');
    return assignColumn(
      result,
      parseChoice(field, importFields),
      Number(parseChoice(columnNumber, columnNumbers)) - 1,
    );
  }, columns);
}

async function readTable(filePath: string): Promise<CsvTable> {
  if ((await stat(filePath)).size > MAX_FILE_BYTES) throw new Error(formatFileError({ error: 'tooLarge' }));
  const table = detectTable(await readFile(filePath, 'utf8'));
  if ('error' in table) throw new Error(formatFileError(table));
  return table;
}

function explainEmptyResult(
  { isComplete, missingFields, ambiguities, skipped }: ParseResult,
  options: ParseOptions,
): string[] {
  if (missingFields.length > 0) return [`${formatMissingFields(missingFields)} (${FLAGS.column})`];
  if (isComplete) {
    const reasons = skipped
      .slice(0, MAX_REPORTED_ROWS)
      .map((row) => `${t('csv.import.skipped.line', { line: row.line })}: ${formatSkipReason(row)}`);
    return [t('csv.import.noValidRows'), ...reasons];
  }
  return (['year', 'dateOrder', 'durationUnit'] as const).flatMap((option) => {
    const ambiguity = ambiguities[option];
    if (!ambiguity || options[option]) return [];
    const cause = t(`csv.import.${option}.cause`, { line: ambiguity.line, value: ambiguity.value });
    return `${cause} ${t(`csv.import.${option}.question`)} (${FLAGS[option]})`;
  });
}

function summarizeProject(plannedProject: PlannedProject): object {
  const { client, project, entries, seconds, currency } = plannedProject;
  const rate = deriveHourlyRates(plannedProject, null).pop()?.rate;
  const hourlyRate = rate ? toPlainNumber(rate, digitsOf(currency)) : null;
  return { client, project, entries: entries.length, seconds, currency, hourlyRate };
}

async function createPreview(): Promise<object> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      zone: { type: 'string', default: DateTime.local().zoneName },
      year: { type: 'string' },
      order: { type: 'string' },
      unit: { type: 'string' },
      column: { type: 'string', multiple: true, default: [] },
      'fill-dates': { type: 'boolean' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const { zone } = values;
  if (!Info.isValidIANAZone(zone)) throw new Error(`"${zone}" is not a time zone such as Europe/Berlin.`);

  // npm changes to the project root, and passes the caller's directory in INIT_CWD.
  const table = await readTable(path.resolve(process.env.INIT_CWD ?? '', ...positionals));
  const options: ParseOptions = {
    zone,
    columns: applyColumnOverrides(table, values.column),
    year: values.year === undefined ? undefined : parseYear(values.year),
    dateOrder: values.order === undefined ? undefined : parseChoice(values.order, dateOrders),
    durationUnit: values.unit === undefined ? undefined : parseChoice(values.unit, durationUnits),
    fillDates: values['fill-dates'],
  };
  const parsed = await parseTimeFile(table, options);
  if ('error' in parsed) throw new Error(formatFileError(parsed));
  if (parsed.entries.length === 0) throw new Error(explainEmptyResult(parsed, options).join('\n'));

  const emptyDatabase = { clients: [], projects: [], entries: [], reportingCurrency: 'USD' };
  const { totals, projects } = await planImport(parsed.entries, emptyDatabase, createFallbackNames());
  return {
    entries: totals.entryCount,
    seconds: totals.seconds,
    firstDay: totals.dateRange?.first,
    lastDay: totals.dateRange?.last,
    zone,
    fields: importFields.filter((field) => options.columns[field] !== null),
    projects: projects.map(summarizeProject),
    adjustments: parsed.adjustments,
    skipped: parsed.skipped.map((row) => ({ line: row.line, reason: formatSkipReason(row) })),
  };
}

createPreview().then(
  (preview) => console.log(JSON.stringify(preview, null, 2)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
