import type {DiveData} from '../dives/dive';
import type {ImportField} from './fields';

type Essential = 'date' | 'maxDepthM' | 'bottomTimeMin';

/** A dive as far as its row could be read. */
export type ReadDive = Omit<DiveData, Essential | 'dayPosition' | 'source'> & {
  [Field in Essential]: DiveData[Field] | null;
};

export type ProblemKind =
  | 'missing'
  | 'unreadable'
  | 'outOfRange'
  | 'inFuture'
  | 'tooLong'
  | 'brokenLetters';

export type Problem =
  {kind: ProblemKind; field: ImportField; cell: string} | {kind: 'misshapen'};

/** One dive of a file, on its way to the review. */
export interface Candidate {
  /** Its row in the file, which also identifies it. */
  line: number;
  /** The file's own dive number. */
  number: number | null;
  dive: ReadDive;
  problems: Problem[];
  duplicateOf: 'logbook' | 'file' | null;
}

export const STATUSES = ['ready', 'flagged', 'duplicate'] as const;
export type Status = (typeof STATUSES)[number];

export function statusOf({problems, duplicateOf}: Candidate): Status {
  if (duplicateOf) {
    return 'duplicate';
  }
  return problems.length > 0 ? 'flagged' : 'ready';
}
