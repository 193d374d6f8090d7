const MAX_FILE_MIB = 25;
export const MAX_FILE_BYTES = MAX_FILE_MIB * 1024 * 1024;
export const MAX_DIVES = 20_000;
/** Counts empty rows too, so it exceeds the 1,048,576 that a spreadsheet can save. */
export const MAX_ROWS = 1_100_000;

export type RefusalReason =
  | 'empty'
  | 'notText'
  | 'notCsv'
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyDives'
  | 'brokenQuotes'
  | 'noDiveTable'
  | 'noDives';

/** The file as a whole cannot be imported. */
export class FileRefusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`File refused: ${reason}`);
    this.reason = reason;
  }
}

/** The figures that the refusal messages quote. */
export const STATED_LIMITS = {
  megabytes: MAX_FILE_MIB,
  dives: MAX_DIVES,
  rows: MAX_ROWS,
};
