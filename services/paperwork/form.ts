/** A printed form as data: what it says, and nothing about where. */
export interface Form {
  title: string;
  subtitle: string;
  sections: Section[];
  /** Repeated on each page, so that a loose sheet finds its diver. */
  footer: string;
  pageLabel(page: number, pageCount: number): string;
}

export interface Section {
  heading: string;
  blocks: Block[];
}

export interface Field {
  label: string;
  /** Null prints a ruled line to fill in by hand. */
  value: string | null;
  /** Columns of the page's grid. */
  span: number;
}

export const GRID_COLUMNS = 12;

interface CardSide {
  caption: string;
  photoId: string;
}

export type Block =
  | {kind: 'fields'; fields: Field[]}
  | {kind: 'figures'; fields: Field[]}
  /** Rows of the same fields, whose labels head the columns. */
  | {kind: 'table'; rows: Field[][]}
  | {kind: 'note'; text: string}
  | {kind: 'card'; title: string; sides: CardSide[]}
  | {kind: 'signature'; statement: string; labels: string[]};
