import {pick} from '../collections';
import {fold} from '../text';
import type {DiveData} from './dive';
import {withoutRepeats} from './labels';

/** What can be changed on several dives at once. */
export const BULK_FIELDS = {
  suit: ['suitType', 'suitThicknessMm'],
  lead: ['leadKg'],
  tank: ['tankMaterial', 'tankLitres'],
  buddy: ['buddy'],
  location: ['location'],
  tags: ['tags'],
} as const satisfies Record<string, ReadonlyArray<keyof DiveData>>;
export type BulkPart = keyof typeof BULK_FIELDS;

export const TAG_MODES = ['add', 'remove', 'replace'] as const;
export type TagMode = (typeof TAG_MODES)[number];

export interface BulkChange {
  parts: readonly BulkPart[];
  values: DiveData;
  tagMode: TagMode;
}

function changeTags(
  current: string[],
  named: string[],
  mode: TagMode,
): string[] {
  switch (mode) {
    case 'add':
      return withoutRepeats([...current, ...named]);
    case 'remove':
      return current.filter(tag => !named.map(fold).includes(fold(tag)));
    case 'replace':
      return named;
  }
}

export function bulkPatch(
  dive: DiveData,
  {parts, values, tagMode}: BulkChange,
): Partial<DiveData> {
  const changed = {
    ...values,
    tags: changeTags(dive.tags, values.tags, tagMode),
  };
  return pick(
    changed,
    parts.flatMap(part => BULK_FIELDS[part]),
  );
}
