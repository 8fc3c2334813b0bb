import { normalizeText } from './normalizeText';

/**
 * Each field's headings, in order of priority. Matching ignores case, accents, spaces and punctuation, and
 * tries a file's heading first in full and then without its bracketed suffix.
 */
const headingsByField = {
  date: `start date, date, work date, spent date, date worked, date of work, datum, startdatum, fecha de inicio,
    fecha, data de inicio, data, date de debut, дата начала, дата, day`,
  start: `start time, time started, start, started, started at, from, begin, time in, clock in, in, startzeit,
    von, beginn, anfang, hora de inicio, inicio, desde, entrada, heure de debut, debut, время начала, начало`,
  endDate: `end date, stop date, enddatum, fecha de finalizacion, data final, data de termino, date de fin,
    дата окончания`,
  end: `end time, stop time, time ended, finish time, end, ended, ended at, stop, finish, to, until, time out,
    clock out, out, endzeit, bis, ende, hora de finalizacion, hasta, salida, hora de termino, termino, fim,
    saida, heure de fin, fin, время окончания, конец`,
  duration: `duration (h), dauer (h), duracion (h), duracao (h), duree (h), time (h), duration, dauer, duracion,
    duracao, duree, продолжительность, длительность, hours, hours worked, worked hours, hours spent, hrs,
    time spent, time worked, stunden, arbeitszeit, horas, heures, часы, time (decimal), time (hours),
    decimal hours, duration hours, duration minutes, minutes, mins, minuten, minutos, time (min),
    time (minutes), duration seconds, seconds, total hours, total time, no of hours, number of hours, std`,
  break: `break, breaks, break time, break minutes, break hours, unpaid break, lunch, lunch break, pause, pausa,
    descanso, intervalo`,
  client: 'client, client name, customer, customer name, kunde, cliente, клиент, company',
  project: 'project, project name, activity name, projekt, proyecto, projeto, projet, проект, job',
  task: `task, task name, activity, aufgabe, tatigkeit, tarea, actividad, tarefa, atividade, tache, activite,
    задача`,
  note: `description, note, notes, comment, comments, details, work done, work description, task description,
    memo, beschreibung, notiz, bemerkung, kommentar, descripcion, descricao, notas, описание,
    work, what, what i did, tasks, activities, topic, summary, leistung, was`,
  billable: 'billable, abrechenbar, facturable, faturavel, оплачиваемый',
  rate: `hourly rate, hourly price, billable rate, rate per hour, stundensatz, preis pro stunde,
    abrechenbarer tarif, tarifa facturable, tarifa, taxa faturavel, valor por hora, taux horaire, rate`,
  amount: 'billable amount, amount, price, betrag, importe, montant',
  currency: 'currency, wahrung, moneda, moeda, devise, валюта',
  offset: 'utc offset',
};

export type ImportField = keyof typeof headingsByField;
export const importFields = Object.keys(headingsByField) as ImportField[];

/** Each field's column index, or null if the file has no such column. */
export type ColumnMap = Record<ImportField, number | null>;

const normalizeHeading = (heading: string): string => normalizeText(heading).replace(/[^a-z0-9а-я]/g, '');

const fieldAliases = importFields.map((field) => ({
  field,
  aliases: headingsByField[field].split(',').map(normalizeHeading),
}));

export function matchColumns(header: readonly string[]): ColumnMap {
  const fullHeadings = header.map(normalizeHeading);
  const shortHeadings = header.map((heading) =>
    normalizeHeading(normalizeText(heading).replace(/[([].*/, '')),
  );
  const findColumnIndex = (aliases: string[]): number | null =>
    aliases
      .flatMap((alias) => [fullHeadings.indexOf(alias), shortHeadings.indexOf(alias)])
      .find((index) => index >= 0) ?? null;
  return Object.fromEntries(
    fieldAliases.map(({ field, aliases }) => [field, findColumnIndex(aliases)]),
  ) as ColumnMap;
}

/** Maps `field` to the column at `index`, and unmaps the field that had that column before. */
export function assignColumn(columns: ColumnMap, field: ImportField, index: number | null): ColumnMap {
  const previousField = importFields.find((other) => columns[other] === index) ?? field;
  return { ...columns, [previousField]: null, [field]: index };
}
