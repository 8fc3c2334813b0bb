/**
 * A rule said no, and nothing was changed. The reason is a fixed word, never a name or an amount,
 * because error text can end up in a crash report.
 */
export class Refusal<Reason extends string = string> extends Error {
  readonly reason: Reason;

  constructor(reason: Reason) {
    super(reason);
    this.name = 'Refusal';
    this.reason = reason;
  }
}
