import { Refusal } from '../refusal';
import type { BackedUpTable } from './format';

export type FileProblem = 'tooLarge' | 'empty' | 'notABackup' | 'cutShort' | 'damaged' | 'newerVersion';

export type RecordProblem =
  | 'notARecord'
  | 'badField'
  | 'missingReference'
  | 'duplicate'
  | 'endNotAfterStart'
  | 'longerThanADay'
  | 'nestedTooDeep'
  | 'otherClientThanParent'
  | 'outOfOrder'
  | 'invoiceNotIssued'
  | 'otherProject'
  | 'otherCurrency'
  | 'wrongTotal'
  | 'aboveAmount'
  | 'overRefunded'
  | 'overAllocated'
  | 'overpaid';

export interface Flaw {
  problem: RecordProblem;
  /** The field's name in the file, such as `document.lines.0.amount`. */
  field: string;
}

export type BackupProblem =
  | { cause: FileProblem }
  | { cause: 'missingTable'; table: BackedUpTable }
  | ({ cause: 'wrongRecord'; table: BackedUpTable; position: number; label: string } & Flaw);

/** Why a file cannot be restored. The error's message is only the cause, and names nobody. */
export class BadBackup extends Refusal {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(problem.cause);
    this.problem = problem;
  }
}

const MAX_LABEL_LENGTH = 60;

/** Points at a record by its place, counted from 1, and by the best name that it has. */
export function wrongRecord(table: BackedUpTable, position: number, record: unknown, flaw: Flaw): BadBackup {
  const { name, title, number, id }: Record<string, unknown> = Object(record);
  const label = [name, title, number, id].find(
    (text): text is string => typeof text === 'string' && text !== '',
  );
  const place = { table, position, label: label?.slice(0, MAX_LABEL_LENGTH) ?? '' };
  return new BadBackup({ cause: 'wrongRecord', ...place, ...flaw });
}
