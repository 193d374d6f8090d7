/** An answer is lines of plain text, with these two marks and numbered items. */
export const BOLD = '**';
export const BULLET = '•';

const LIST_ITEM = new RegExp(`^(${BULLET}|\\d{1,2}\\.) (.*)`);

export interface AnswerLine {
  /** The bullet or number of a list item. */
  marker: string | null;
  runs: Array<{text: string; isBold: boolean}>;
}

export function linesOf(answer: string): AnswerLine[] {
  return answer
    .split('\n')
    .filter(Boolean)
    .map(line => {
      const [, marker = null, rest = line] = line.match(LIST_ITEM) ?? [];
      const runs = rest
        .split(BOLD)
        .map((text, index) => ({text, isBold: index % 2 === 1}));
      return {marker, runs: runs.filter(run => run.text)};
    });
}
